import type { Point } from "@/types"
import { areaOf, distanceBetween, distanceToSegment, meanOf, pointBetween, turnOf } from "@/utils/shape/geometry"
import { lengthOf, spreadAround, spreadEvenly } from "@/utils/shape/outline"
import { blur, type Curve } from "@/utils/shape/smoothing"

// Curves are in the photo's pixels. The bib lies on the right of the way that one runs, so a closed one is clockwise.

const endToEnd = ({ points, isClosed }: Curve): Point[] => (isClosed ? [...points, points[0]] : points)

export const curveLength = (curve: Curve): number => lengthOf(endToEnd(curve))

/** The root of its area. */
export const sizeOfBib = (outline: Point[]): number => Math.sqrt(areaOf(outline))

/** About its middle. */
export const scaled = (points: Point[], factor: number): Point[] => {
  const middle = meanOf(points)
  return points.map((point) => pointBetween(middle, point, factor))
}

export const isClockwise = (points: Point[]): boolean =>
  points.reduce((sum, point, index) => sum + turnOf(points[0], point, points[(index + 1) % points.length]), 0) > 0

export const reversed = (curve: Curve): Curve => ({ ...curve, points: [...curve.points].reverse() })

/** Of length 1, or 0 where the points are the same. */
export const directionBetween = (from: Point, to: Point): Point => {
  const length = distanceBetween(from, to) || 1
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length]
}

/** Points at even steps of about `spacing`. An open curve keeps its ends. */
export const resample = (curve: Curve, spacing: number): Curve => {
  const steps = Math.max(3, Math.round(curveLength(curve) / spacing))
  return { ...curve, points: (curve.isClosed ? spreadAround : spreadEvenly)(curve.points, steps) }
}

/** Blurs, and gives back what blurring takes off a bend, so that a round shape keeps its size. */
export const smooth = (curve: Curve, radius: number): Curve => {
  const once = blur(curve, radius)
  const twice = blur(once, radius).points
  return { ...curve, points: once.points.map((point, index) => pointBetween(twice[index], point, 2)) }
}

const keepFarthest = (points: Point[], first: number, last: number, tolerance: number): Point[] => {
  let farthest = -1
  for (let index = first + 1, most = tolerance; index < last; index++) {
    const distance = distanceToSegment(points[index], points[first], points[last])
    if (distance <= most) continue
    most = distance
    farthest = index
  }
  if (farthest < 0) return [points[last]]
  return [...keepFarthest(points, first, farthest, tolerance), ...keepFarthest(points, farthest, last, tolerance)]
}

/** Drops the points that the curve can do without, by Douglas and Peucker's method. */
export const simplify = (curve: Curve, tolerance: number): Point[] => {
  const path = endToEnd(curve)
  const kept = [path[0], ...keepFarthest(path, 0, path.length - 1, tolerance)]
  return curve.isClosed ? kept.slice(0, -1) : kept
}
