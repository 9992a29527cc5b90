import type { Point } from "@/types"
import { areaOf, meanOf, turnOf } from "@/utils/shape/geometry"
import { spreadAround } from "@/utils/shape/outline"

/** A straight part of an outline's convex hull. Its direction runs clockwise round the outline. */
export interface Side {
  through: Point
  angle: number
  /** In bib sizes: the square root of the bib's area. */
  length: number
  /** False where it only bridges a hollow, waves or a tear. */
  isSolid: boolean
}

const SAMPLES = 160
// In bib sizes. No part of an oval stays this straight for this long.
const STRAIGHTNESS = 0.01
const SHORTEST_SIDE = 0.38
const CREASE_DEPTH = 0.025
const SOLID_FRACTION = 0.75
const SMALLEST_TURN = 0.75

const convexHull = (points: Point[]): Point[] => {
  const sorted = [...points].sort((one, other) => one[0] - other[0] || one[1] - other[1])
  const half = (list: Point[]): Point[] => {
    const chain: Point[] = []
    for (const point of list) {
      while (chain.length > 1 && turnOf(chain[chain.length - 2], chain[chain.length - 1], point) <= 0) chain.pop()
      chain.push(point)
    }
    return chain.slice(0, -1)
  }
  return [...half(sorted), ...half(sorted.reverse())]
}

/** The line along which points spread the most. `along` is their variance in that direction. */
const mainAxis = (points: Point[]): { through: Point; angle: number; along: number } => {
  const through = meanOf(points)
  const meanProduct = (one: number, other: number): number =>
    points.reduce((sum, point) => sum + (point[one] - through[one]) * (point[other] - through[other]), 0) / points.length
  const [xx, xy, yy] = [meanProduct(0, 0), meanProduct(0, 1), meanProduct(1, 1)]
  return { through, angle: Math.atan2(2 * xy, xx - yy) / 2, along: (xx + yy + Math.hypot(xx - yy, 2 * xy)) / 2 }
}

/** A point as its distances along a line and to the right of it. */
export const seenFrom = ({ through, angle }: { through: Point; angle: number }): ((point: Point) => Point) => {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)]
  return ([x, y]) => [(x - through[0]) * cos + (y - through[1]) * sin, (y - through[1]) * cos - (x - through[0]) * sin]
}

/** The straight sides of an outline in pixels, the surest first, no two in the same direction. */
export const straightSides = (outline: Point[]): Side[] => {
  const hull = spreadAround(convexHull(outline), SAMPLES)
  const edge = spreadAround(outline, SAMPLES)
  const bibSize = Math.sqrt(areaOf(hull))
  const near = (points: Point[], line: { through: Point; angle: number }, depth: number): Point[] => {
    // Without `seenFrom`, whose arrays would cost more than the arithmetic on a phone.
    const [cos, sin] = [Math.cos(line.angle), Math.sin(line.angle)]
    const offset = line.through[1] * cos - line.through[0] * sin
    const [least, most] = [offset - depth * bibSize, offset + depth * bibSize]
    return points.filter((point) => {
      const across = point[1] * cos - point[0] * sin
      return across > least && across < most
    })
  }

  const candidates = hull.flatMap((through, index) => {
    const next = hull[(index + 1) % hull.length]
    const line = { through, angle: Math.atan2(next[1] - through[1], next[0] - through[0]) }
    const touching = near(hull, line, STRAIGHTNESS)
    const { along } = mainAxis(touching)
    // Evenly spread points have a variance of a twelfth of their length squared.
    const length = Math.sqrt(12 * along) / bibSize
    if (!(length >= SHORTEST_SIDE)) return []

    const isSolid = near(edge, line, CREASE_DEPTH).length >= SOLID_FRACTION * touching.length
    const fitted = mainAxis(isSolid ? near(hull, mainAxis(touching), STRAIGHTNESS) : touching)
    const angle = Math.cos(fitted.angle - line.angle) > 0 ? fitted.angle : fitted.angle + Math.PI
    return [{ through: fitted.through, angle, length, isSolid }]
  })

  const sureness = ({ length, isSolid }: Side): number => length * (isSolid ? 2 : 1)
  const sides: Side[] = []
  for (const candidate of candidates.sort((one, other) => sureness(other) - sureness(one)))
    if (sides.every(({ angle }) => Math.cos(angle - candidate.angle) < Math.cos(SMALLEST_TURN))) sides.push(candidate)
  return sides
}
