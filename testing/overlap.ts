import { sideOf, SIDES } from "@/imaging/detect/geometry"
import type { Corners, Point } from "@/types"
import { areaOf, turnOf } from "@/utils/shape/geometry"

export const FOUND_OVERLAP = 0.9
const WRONG_OVERLAP = 0.5

/** Intersection over union of two convex, clockwise quadrilaterals. */
export const overlap = (a: Corners, b: Corners): number => {
  let common: Point[] = a
  for (const side of SIDES) {
    const [from, to] = sideOf(b, side)
    const inside: Point[] = []
    for (const [index, point] of common.entries()) {
      const next = common[(index + 1) % common.length]
      const [depth, nextDepth] = [turnOf(from, to, point), turnOf(from, to, next)]
      if (depth > 0) inside.push(point)
      if (depth > 0 === nextDepth > 0) continue
      const share = depth / (depth - nextDepth)
      inside.push([point[0] + (next[0] - point[0]) * share, point[1] + (next[1] - point[1]) * share])
    }
    common = inside
  }
  return areaOf(common) / (areaOf(a) + areaOf(b) - areaOf(common))
}

export interface Attempt {
  truth: Corners
  answer: Corners | null
}

/** The rest, neither found nor wrong nor declined, are near misses that need a handle or two moved. */
export const tally = (attempts: Attempt[]): Record<"found %" | "wrong %" | "declined %", number> => {
  const overlaps = attempts.flatMap(({ truth, answer }) => (answer ? [overlap(answer, truth)] : []))
  const percent = (count: number): number => Number(((100 * count) / attempts.length).toFixed(1))
  return {
    "found %": percent(overlaps.filter((share) => share >= FOUND_OVERLAP).length),
    "wrong %": percent(overlaps.filter((share) => share < WRONG_OVERLAP).length),
    "declined %": percent(attempts.length - overlaps.length),
  }
}
