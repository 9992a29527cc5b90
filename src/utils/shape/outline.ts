import type { Point } from "@/types"
import { areaOf, distanceBetween, pointBetween } from "@/utils/shape/geometry"
import { clamp } from "@/utils/numbers"
import { outerEdge } from "@/utils/shape/outerEdge"

const FEWEST_POINTS = 8
const SMALLEST_AREA = 0.05
const EVEN_POINTS = 360
const SMOOTHING_PASSES = 8

/** Points at even steps round the closed path, so that a slow finger and a quick one are smoothed alike. */
const spreadEvenly = (path: Point[]): Point[] => {
  const lengths = path.map((point, index) => distanceBetween(point, path[(index + 1) % path.length]))
  const step = lengths.reduce((sum, length) => sum + length, 0) / EVEN_POINTS
  const even: Point[] = []
  let travelled = 0
  lengths.forEach((length, index) => {
    while (even.length < EVEN_POINTS && even.length * step < travelled + length) {
      even.push(pointBetween(path[index], path[(index + 1) % path.length], (even.length * step - travelled) / length))
    }
    travelled += length
  })
  return even
}

const relax = (ring: Point[]): Point[] =>
  ring.map((point, index) =>
    pointBetween(point, pointBetween(ring[(index + ring.length - 1) % ring.length], ring[(index + 1) % ring.length], 0.5), 0.5),
  )

const stored = (value: number): number => clamp(Math.round(value * 10_000) / 10_000, 0, 1)

/** A finger's path, smoothed and closed, keeping everything inside its outer edge. */
export const outlineOf = (trace: Point[]): Point[] => {
  let ring = spreadEvenly(trace)
  if (ring.length < 3) return []
  for (let pass = 0; pass < SMOOTHING_PASSES; pass++) ring = relax(ring)
  return outerEdge(ring).map(([x, y]) => [stored(x), stored(y)])
}

export const isOutlineTooSmall = (trace: Point[], outline: Point[]): boolean =>
  trace.length < FEWEST_POINTS || areaOf(outline) < SMALLEST_AREA
