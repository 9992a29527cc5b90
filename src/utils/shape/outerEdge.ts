import type { Point } from "@/types"
import { pointBetween, turnOf } from "@/utils/shape/geometry"

/** A vertex, or one strand's pass through a crossing. */
interface Stop {
  point: Point
  segment: number
  /** From 0 to 1 along the segment. */
  along: number
  /** At a crossing: the other strand's stop. */
  twin?: Stop
}

// Far less than a pixel, and enough that no two segments overlap or meet at an end, as they do along a photo's border.
const NUDGE = 1e-7

const nudged = ([x, y]: Point, index: number): Point => [
  x + NUDGE * Math.sin(index * index + 1),
  y + NUDGE * Math.sin(index ** 3 + 2),
]

const stopsAlong = (ring: Point[]): Stop[] => {
  const stops: Stop[] = ring.map((point, segment) => ({ point, segment, along: 0 }))
  for (let first = 0; first < ring.length; first++) {
    const a = ring[first]
    const b = ring[(first + 1) % ring.length]
    for (let second = first + 2; second < ring.length - (first === 0 ? 1 : 0); second++) {
      const c = ring[second]
      const d = ring[(second + 1) % ring.length]
      const sideOfC = turnOf(a, b, c)
      const sideOfD = turnOf(a, b, d)
      if (sideOfC * sideOfD >= 0) continue
      const sideOfA = turnOf(c, d, a)
      const sideOfB = turnOf(c, d, b)
      if (sideOfA * sideOfB >= 0) continue

      const along = sideOfA / (sideOfA - sideOfB)
      const stop: Stop = { point: pointBetween(a, b, along), segment: first, along }
      stop.twin = { point: stop.point, segment: second, along: sideOfC / (sideOfC - sideOfD), twin: stop }
      stops.push(stop, stop.twin)
    }
  }
  return stops.sort((one, other) => one.segment - other.segment || one.along - other.along)
}

/** The outside of a closed path that may cross itself: a walk round it, clockwise, that turns outwards at each crossing. */
export const outerEdge = (path: Point[]): Point[] => {
  const ring = path.map(nudged)
  const stops = stopsAlong(ring)
  const places = new Map(stops.map((stop, place) => [stop, place]))
  const vertex = (index: number): Point => ring[(index + ring.length) % ring.length]

  const leftmost = ring.reduce((best, [x], index) => (x < ring[best][0] ? index : best), 0)
  const start = stops.findIndex(({ segment }) => segment === leftmost)
  let direction = turnOf(vertex(leftmost - 1), vertex(leftmost), vertex(leftmost + 1)) > 0 ? 1 : -1

  const edge: Point[] = []
  let place = start
  do {
    const { point, segment, twin } = stops[place]
    edge.push(point)
    if (twin) {
      const twinRunsInwards = direction * turnOf(vertex(segment), vertex(segment + 1), vertex(twin.segment + 1)) > 0
      direction = twinRunsInwards ? -1 : 1
      place = places.get(twin) ?? place
    }
    place = (place + direction + stops.length) % stops.length
  } while (place !== start)
  return edge
}
