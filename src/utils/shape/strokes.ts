import type { Point } from "@/types"
import { areaOf, distanceBetween, nearestOnSegment } from "@/utils/shape/geometry"
import { lengthOf, spreadEvenly } from "@/utils/shape/outline"

// The geometry of a finger's strokes. Points are in pixels, and `reach` is a fingertip in the same pixels.

const STRETCH_POINTS = 90

export const endsOf = (path: Point[]): [Point, Point] => [path[0], path[path.length - 1]]

/** Whether the stroke comes back to its own start, or runs past it. */
export const isLoop = (stroke: Point[], reach: number): boolean => {
  let travelled = 0
  const length = lengthOf(stroke)
  return stroke.some((point, index) => {
    travelled += index && distanceBetween(stroke[index - 1], point)
    return travelled > length / 2 && distanceBetween(point, stroke[0]) < Math.min(2 * reach, travelled / 5)
  })
}

/** How far round the centre the path goes, in whole turns. */
export const turnsAround = (path: Point[], [centreX, centreY]: Point): number => {
  const angles = path.map(([x, y]) => Math.atan2(y - centreY, x - centreX) / (2 * Math.PI))
  const steps = angles.slice(1).map((angle, index) => angle - angles[index])
  return Math.abs(steps.reduce((sum, step) => sum + step - Math.round(step), 0))
}

/** Joins strokes into one path, the two nearest ends first. The last of the `gaps` is the one that closes the path. */
export const joinStrokes = (strokes: Point[][]): { path: Point[]; gaps: number[] } => {
  let paths = strokes
  const gaps: number[] = []
  while (paths.length > 1) {
    const ends = paths.flatMap((path) => endsOf(path).map((point, side) => ({ path, point, isStart: side === 0 })))
    const { from, to, gap } = ends
      .flatMap((from) => ends.map((to) => ({ from, to, gap: distanceBetween(from.point, to.point) })))
      .filter((pair) => pair.from.path !== pair.to.path)
      .reduce((nearest, pair) => (pair.gap < nearest.gap ? pair : nearest))
    const joined = [...(from.isStart ? [...from.path].reverse() : from.path), ...(to.isStart ? to.path : [...to.path].reverse())]
    paths = [...paths.filter((path) => path !== from.path && path !== to.path), joined]
    gaps.push(gap)
  }
  return { path: paths[0], gaps: [...gaps, distanceBetween(...endsOf(paths[0]))] }
}

/** A place on an outline: `at` lies on the segment that starts at `index`. */
export interface Place {
  index: number
  at: Point
  distance: number
}

export const nearestPlace = (ring: Point[], point: Point): Place =>
  ring
    .map((from, index) => {
      const at = nearestOnSegment(point, from, ring[(index + 1) % ring.length])
      return { index, at, distance: distanceBetween(at, point) }
    })
    .reduce((nearest, place) => (place.distance < nearest.distance ? place : nearest))

/** The stroke with its ends eased over to two points nearby, so that it meets the outline without a step. */
export const easeEnds = (stroke: Point[], targets: [Point, Point], reach: number): Point[] => {
  const ends = endsOf(stroke)
  const easedPart = Math.min(0.5, (2 * reach) / lengthOf(stroke))
  return spreadEvenly(stroke, STRETCH_POINTS).map(([x, y], index) => {
    const side = index < STRETCH_POINTS / 2 ? 0 : 1
    const pull = Math.max(0, 1 - Math.abs(index / STRETCH_POINTS - side) / easedPart)
    return [x + pull * (targets[side][0] - ends[side][0]), y + pull * (targets[side][1] - ends[side][1])]
  })
}

/** The ring with the stretch from one place to another replaced. Of the two ways round, the one that keeps more is kept. */
export const replaceStretch = (ring: Point[], stretch: Point[], from: Place, to: Place): Point[] => {
  const pointsBetween = (start: Place, end: Place): Point[] => {
    const isAhead = distanceBetween(ring[start.index], end.at) > distanceBetween(ring[start.index], start.at)
    const count = (end.index - start.index + ring.length) % ring.length || (isAhead ? 0 : ring.length)
    return Array.from({ length: count }, (_, step) => ring[(start.index + 1 + step) % ring.length])
  }
  const onwards = [...stretch, ...pointsBetween(to, from)]
  const backwards = [...stretch, ...pointsBetween(from, to).reverse()]
  return areaOf(onwards) > areaOf(backwards) ? onwards : backwards
}
