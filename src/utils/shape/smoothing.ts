import type { Point } from "@/types"
import { clamp } from "@/utils/numbers"
import { pointBetween } from "@/utils/shape/geometry"
import { spreadAround, spreadEvenly } from "@/utils/shape/outline"

export interface Curve {
  points: Point[]
  isClosed: boolean
}

const EVEN_POINTS = 360
const FINGER_BLUR = 2

/** Counts round a closed curve, and stops at the ends of an open one. */
export const pointAt = ({ points, isClosed }: Curve, index: number): Point => {
  const count = points.length
  return points[isClosed ? ((index % count) + count) % count : clamp(index, 0, count - 1)]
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

/** A finger's path. Even steps come first, so that a slow finger and a quick one are smoothed alike. */
export const smoothPath = (path: Point[], isClosed: boolean): Point[] => {
  // An open path is at most half of an outline.
  const points = isClosed ? spreadAround(path, EVEN_POINTS) : spreadEvenly(path, EVEN_POINTS / 4)
  return blur({ points, isClosed }, FINGER_BLUR).points
}
