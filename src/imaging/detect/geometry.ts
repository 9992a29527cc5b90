import type { Corners, Point, Size } from "@/types"
import { distanceBetween, turnOf } from "@/utils/shape/geometry"

export type Line = [from: Point, to: Point]

export const SIDES = [0, 1, 2, 3]

export const sideOf = (quad: Corners, side: number): Line => [quad[side % 4], quad[(side + 1) % 4]]

/** Of length 1, and pointing out of a clockwise polygon. */
export const normalOf = ([from, to]: Line): Point => {
  const length = distanceBetween(from, to)
  return [(to[1] - from[1]) / length, (from[0] - to[0]) / length]
}

export const crossing = ([a, b]: Line, [c, d]: Line): Point => {
  const fraction = turnOf(c, d, a) / (turnOf(c, d, a) - turnOf(c, d, b))
  return [a[0] + (b[0] - a[0]) * fraction, a[1] + (b[1] - a[1]) * fraction]
}

export const quadBetween = (sides: Line[]): Corners =>
  SIDES.map((side) => crossing(sides[(side + 3) % 4], sides[side])) as Corners

export const withSide = (quad: Corners, side: number, line: Line): Corners =>
  quadBetween(SIDES.map((other) => (other === side ? line : sideOf(quad, other))))

const SHORTEST_SIDE = 8
const SHARPEST_CORNER_SINE = 0.6
/** A corner may be cut off by the frame, by this fraction of the photo. */
const OVERHANG = 0.08

/** Convex, clockwise, in the photo, and not too thin or slanted to be a rectangle in perspective. */
export const isSound = (quad: Corners, { width, height }: Size): boolean =>
  quad.every((corner, index) => {
    const before = quad[(index + 3) % 4]
    const after = quad[(index + 1) % 4]
    const length = distanceBetween(corner, after)
    return (
      length >= SHORTEST_SIDE &&
      turnOf(before, corner, after) >= SHARPEST_CORNER_SINE * length * distanceBetween(before, corner) &&
      Math.abs(corner[0] / width - 0.5) <= 0.5 + OVERHANG &&
      Math.abs(corner[1] / height - 0.5) <= 0.5 + OVERHANG
    )
  })

/** Starts the corners at the side that faces up the most. */
export const fromTopLeft = (quad: Corners): Corners => {
  const downwardness = SIDES.map((side) => normalOf(sideOf(quad, side))[1])
  const top = downwardness.indexOf(Math.min(...downwardness))
  return SIDES.map((side) => quad[(top + side) % 4]) as Corners
}

export const isNear = (a: Corners, b: Corners, reach: number): boolean => {
  for (let corner = 0; corner < 4; corner++) {
    const x = a[corner][0] - b[corner][0]
    const y = a[corner][1] - b[corner][1]
    if (x * x + y * y > reach * reach) return false
  }
  return true
}

/** The convex hull of a shape, from its right outline going down and its left outline going up. */
export const hullOf = (rightGoingDown: Point[], leftGoingUp: Point[]): Point[] =>
  [rightGoingDown, leftGoingUp].flatMap((outline) => {
    const chain: Point[] = []
    for (const point of outline) {
      while (chain.length > 1 && turnOf(chain[chain.length - 2], chain[chain.length - 1], point) <= 0) chain.pop()
      chain.push(point)
    }
    return chain
  })

/**
 * Reduces a hull to four corners, each time by the step that changes its area least: cutting off a corner, which sheds
 * a medal or a finger, or extending two sides until they meet, which restores a rounded or hidden corner.
 */
export const quadAround = (hull: Point[]): Corners | null => {
  const points = [...hull]
  while (points.length > 4) {
    const count = points.length
    let leastChange = Infinity
    let chosen = 0
    let isCut = true
    for (let index = 0; index < count; index++) {
      const a = points[(index + count - 1) % count]
      const b = points[index]
      const c = points[(index + 1) % count]
      const d = points[(index + 2) % count]
      const cut = turnOf(a, b, c)
      const convergence = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0])
      const added = convergence > 0 ? (cut * turnOf(b, c, d)) / convergence : Infinity
      if (cut >= leastChange && added >= leastChange) continue
      isCut = cut <= added
      leastChange = isCut ? cut : added
      chosen = index
    }
    const at = (step: number): Point => points[(chosen + step + count) % count]
    if (!isCut) points[(chosen + 1) % count] = crossing([at(-1), at(0)], [at(1), at(2)])
    points.splice(chosen, 1)
  }
  return points.length === 4 ? (points as Corners) : null
}
