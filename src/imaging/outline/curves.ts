import type { Point } from "@/types"
import { clamp } from "@/utils/numbers"
import { distanceBetween, fractionAlong, pointBetween, turnOf } from "@/utils/shape/geometry"
import { lengthOf, spreadAround, spreadEvenly } from "@/utils/shape/outline"

/** In the photo's pixels. The bib lies on the right of the way that it runs, so a closed one is clockwise. */
export interface Curve {
  points: Point[]
  isClosed: boolean
}

/** Counts round a closed curve, and stops at the ends of an open one. */
export const pointAt = ({ points, isClosed }: Curve, index: number): Point => {
  const count = points.length
  return points[isClosed ? ((index % count) + count) % count : clamp(index, 0, count - 1)]
}

const endToEnd = ({ points, isClosed }: Curve): Point[] => (isClosed ? [...points, points[0]] : points)

export const curveLength = (curve: Curve): number => lengthOf(endToEnd(curve))

export const isClockwise = (points: Point[]): boolean =>
  points.reduce((sum, point, index) => sum + turnOf(points[0], point, points[(index + 1) % points.length]), 0) > 0

export const reversed = (curve: Curve): Curve => ({ ...curve, points: [...curve.points].reverse() })

/** Of length 1, or 0 where the points are the same. */
export const directionBetween = (from: Point, to: Point): Point => {
  const length = distanceBetween(from, to) || 1
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length]
}

export const distanceToSegment = (point: Point, from: Point, to: Point): number =>
  distanceBetween(point, pointBetween(from, to, fractionAlong(point, from, to)))

/** Points at even steps of about `spacing`. An open curve keeps its ends. */
export const resample = (curve: Curve, spacing: number): Curve => {
  const steps = Math.max(3, Math.round(curveLength(curve) / spacing))
  return { ...curve, points: (curve.isClosed ? spreadAround : spreadEvenly)(curve.points, steps) }
}

/** Averages each point with `radius` neighbours on either side. An open curve is mirrored through its ends, which then stay. */
const boxBlur = (curve: Curve, radius: number): Curve => {
  const { points, isClosed } = curve
  const padding = (index: number, end: number): Point =>
    isClosed ? pointAt(curve, index) : pointBetween(pointAt(curve, 2 * end - index), points[end], 2)
  const padded = [
    ...Array.from({ length: radius }, (_, step) => padding(step - radius, 0)),
    ...points,
    ...Array.from({ length: radius }, (_, step) => padding(points.length + step, points.length - 1)),
  ]
  const span = 2 * radius + 1
  const blurred: Point[] = []
  for (let index = 0, x = 0, y = 0; index < padded.length; index++) {
    x += padded[index][0]
    y += padded[index][1]
    if (index < span - 1) continue
    blurred.push([x / span, y / span])
    x -= padded[index - span + 1][0]
    y -= padded[index - span + 1][1]
  }
  return { isClosed, points: blurred }
}

export const blur = (curve: Curve, radius: number): Curve => boxBlur(boxBlur(curve, radius), radius)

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
