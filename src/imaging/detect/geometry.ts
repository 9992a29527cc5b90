import type { Corners, Point } from "@/types"
import { distanceBetween, pointBetween, turnOf } from "@/utils/shape/geometry"

export type Line = [from: Point, to: Point]

export const SIDES = [0, 1, 2, 3]

export const sideOf = (quad: Corners, side: number): Line => [quad[side % 4], quad[(side + 1) % 4]]

/** Of length 1, and pointing out of a clockwise polygon. */
export const normalOf = ([from, to]: Line): Point => {
  const length = distanceBetween(from, to)
  return [(to[1] - from[1]) / length, (from[0] - to[0]) / length]
}

export const crossing = ([a, b]: Line, [c, d]: Line): Point =>
  pointBetween(a, b, turnOf(c, d, a) / (turnOf(c, d, a) - turnOf(c, d, b)))

export const quadBetween = (sides: Line[]): Corners =>
  SIDES.map((side) => crossing(sides[(side + 3) % 4], sides[side])) as Corners

const SHORTEST_SIDE = 8
const SHARPEST_CORNER_SINE = 0.5

/** Convex, clockwise, and not too thin or slanted to be a rectangle in perspective. */
export const isSound = (quad: Corners): boolean =>
  quad.every((corner, index) => {
    const before = quad[(index + 3) % 4]
    const after = quad[(index + 1) % 4]
    const length = distanceBetween(corner, after)
    return (
      length >= SHORTEST_SIDE && turnOf(before, corner, after) >= SHARPEST_CORNER_SINE * length * distanceBetween(before, corner)
    )
  })

/** The same corners the other way round, as a mirror shows them. */
export const mirrored = ([a, b, c, d]: Corners): Corners => [b, a, d, c]
