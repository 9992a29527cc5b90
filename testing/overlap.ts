import { areaOf, sideOf, SIDES, turn } from "@/imaging/detect/geometry"
import type { Corners, Point } from "@/types"

export const FOUND_OVERLAP = 0.9
export const WRONG_OVERLAP = 0.5

/** Intersection over union of two convex, clockwise quadrilaterals. */
export const overlap = (a: Corners, b: Corners): number => {
  let common: Point[] = a
  for (const side of SIDES) {
    const [from, to] = sideOf(b, side)
    const inside: Point[] = []
    for (const [index, point] of common.entries()) {
      const next = common[(index + 1) % common.length]
      const [depth, nextDepth] = [turn(from, to, point), turn(from, to, next)]
      if (depth > 0) inside.push(point)
      if (depth > 0 === nextDepth > 0) continue
      const share = depth / (depth - nextDepth)
      inside.push([point[0] + (next[0] - point[0]) * share, point[1] + (next[1] - point[1]) * share])
    }
    common = inside
  }
  return areaOf(common) / (areaOf(a) + areaOf(b) - areaOf(common))
}
