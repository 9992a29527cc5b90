import { sideOf, SIDES } from "@/imaging/detect/geometry"
import type { Corners, Point } from "@/types"
import { areaOf, pointBetween, turnOf } from "@/utils/shape/geometry"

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
      inside.push(pointBetween(point, next, depth / (depth - nextDepth)))
    }
    common = inside
  }
  return areaOf(common) / (areaOf(a) + areaOf(b) - areaOf(common))
}

export interface Attempt {
  truth: Corners
  answer: Corners | null
}

export const isFound = ({ truth, answer }: Attempt): boolean => answer !== null && overlap(answer, truth) >= FOUND_OVERLAP

/** "Near" is another outline, between found and wrong, that needs a handle or two moved. */
export const tally = (attempts: Attempt[]): Record<"found %" | "near %" | "wrong %" | "declined %", number> => {
  const overlaps = attempts.flatMap(({ truth, answer }) => (answer ? [overlap(answer, truth)] : []))
  const percent = (count: number): number => Number(((100 * count) / attempts.length).toFixed(1))
  const found = attempts.filter(isFound).length
  const wrong = overlaps.filter((fraction) => fraction < WRONG_OVERLAP).length
  return {
    "found %": percent(found),
    "near %": percent(overlaps.length - found - wrong),
    "wrong %": percent(wrong),
    "declined %": percent(attempts.length - overlaps.length),
  }
}
