import type { Point, Size } from "@/types"
import { areaOf, clampToPhoto, distanceBetween, pointBetween, WHOLE_FRAME } from "@/utils/shape/geometry"
import { outerEdge } from "@/utils/shape/outerEdge"

const FEWEST_POINTS = 8
/** Of the photo. */
export const SMALLEST_AREA = 0.05
/** Finding where a path crosses itself takes the square of its points. */
const MOST_POINTS = 1200

export const lengthOf = (path: Point[]): number =>
  path.reduce((sum, point, index) => sum + (index && distanceBetween(path[index - 1], point)), 0)

/** `count` points at even steps from the path's start, and then its end. */
export const spreadEvenly = (path: Point[], count: number): Point[] => {
  const step = lengthOf(path) / count
  const even: Point[] = []
  let travelled = 0
  for (let index = 1; index < path.length; index++) {
    const length = distanceBetween(path[index - 1], path[index])
    while (even.length < count && even.length * step < travelled + length)
      even.push(pointBetween(path[index - 1], path[index], (even.length * step - travelled) / length))
    travelled += length
  }
  return [...even, path[path.length - 1]]
}

export const spreadAround = (ring: Point[], count: number): Point[] => spreadEvenly([...ring, ring[0]], count).slice(0, -1)

const rounded = (value: number): number => Math.round(value * 10_000) / 10_000

/** A point to the precision that is stored. */
export const roundPoint = ([x, y]: Point): Point => [rounded(x), rounded(y)]

/** A path closed into an outline that keeps everything inside its outer edge. */
export const closePath = (path: Point[]): Point[] => {
  const ring = path.length > MOST_POINTS ? spreadAround(path, MOST_POINTS) : path
  return ring.length < 3 ? [] : outerEdge(ring).map((point) => roundPoint(clampToPhoto(point)))
}

/** `whole` is the part of the photo to measure against. */
export const isOutlineTooSmall = (pointCount: number, outline: Point[], whole: Size = WHOLE_FRAME): boolean =>
  pointCount < FEWEST_POINTS || areaOf(outline) < SMALLEST_AREA * whole.width * whole.height
