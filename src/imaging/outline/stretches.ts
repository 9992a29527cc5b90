import type { Point } from "@/types"
import { distanceBetween, distanceToSegment, pointBetween } from "@/utils/shape/geometry"
import { pointAt, type Curve } from "@/utils/shape/smoothing"
import type { Candidate } from "./candidates"
import { directionBetween } from "./curves"
import type { FoundEdge } from "./edgeSearch"

/** A guide that strays less than this fraction of the reach from a bridge was only unsteady. */
const BRIDGE_TOLERANCE = 0.5
/** Candidates that give the edge's direction beside a gap. */
const HEADING_SPAN = 4
/** In rays. Gaps this short are always bridged, and so many at a stroke's end are left off. */
const SHORT_GAP = 5
const LOOSE_END = 1
/** A longer gap is a cut across the bib, however straight. */
const LONGEST_GAP = 30
/** Of the reach. A finger that gains this much distance from one ray to the next is leaving the edge. */
const LEAVING_STEP = 0.04
/** In certain candidates, of which about six span a fingertip. */
const LEAST_RUN = 3
const LEAST_LONE_RUN = 15
/** With this much support, a path is meant to follow the bib. */
export const TRACING_SUPPORT = 0.25

/** A part of a path that either lies on the bib's edge or follows the guide. */
export interface Stretch {
  points: Point[]
  isOnEdge: boolean
}

/** Where the line from a through b meets the one from d through c, if they make a clear corner ahead of both. */
export const cornerBetween = (a: Point, b: Point, c: Point, d: Point): Point | null => {
  const [[inX, inY], [outX, outY]] = [directionBetween(a, b), directionBetween(c, d)]
  const sine = inX * outY - inY * outX
  if (Math.abs(sine) < 0.4) return null
  const ahead = ((c[0] - b[0]) * outY - (c[1] - b[1]) * outX) / sine
  const behind = (inX * (c[1] - b[1]) - inY * (c[0] - b[0])) / sine
  return ahead > 0 && behind > 0 ? [b[0] + inX * ahead, b[1] + inY * ahead] : null
}

const strayOf = (passed: Point[], bridge: Point[]): number =>
  Math.max(
    0,
    ...passed.map((point) => Math.min(...bridge.slice(1).map((to, index) => distanceToSegment(point, bridge[index], to)))),
  )

/** The guide's points on the rays between a candidate of the route and the next, or the end. */
const passedAfter = ({ guide, route }: FoundEdge, index: number): Point[] => {
  const rays = guide.points.length
  const next = route[index + 1]?.ray ?? (guide.isClosed ? route[0].ray : rays)
  const first = route[index].ray + 1
  return Array.from({ length: (next - first + rays) % rays }, (_, step) => pointAt(guide, first + step))
}

/**
 * Where the edge is hidden or too faint for a while, it is carried on straight or to its corner. This gives the points to
 * add after a candidate, or null where the guide goes its own way.
 */
const bridgeAfter = (edge: FoundEdge, index: number): Point[] | null => {
  const { guide, route, reach } = edge
  const passed = passedAfter(edge, index)
  if (!guide.isClosed && index === route.length - 1) return passed.length > LOOSE_END ? null : []
  if (passed.length === 0) return []
  if (passed.length > LONGEST_GAP) return null

  const found: Curve = { ...guide, points: route.map(({ point }) => point) }
  // The candidates right beside a gap may already be bending into whatever hides the edge.
  const [a, b, from, to, c, d] = [-HEADING_SPAN - 1, -1, 0, 1, 2, HEADING_SPAN + 2].map((step) => pointAt(found, index + step))
  const corner = cornerBetween(a, b, c, d)
  const isNear = corner && passed.some((point) => distanceBetween(point, corner) < reach)
  const bridge = isNear && distanceToSegment(corner, from, to) < distanceBetween(from, to) ? [corner] : []
  const endStray = Math.min(distanceBetween(from, passed[0]), distanceBetween(to, passed[passed.length - 1]))
  return passed.length <= SHORT_GAP || strayOf(passed, [from, ...bridge, to]) < Math.max(BRIDGE_TOLERANCE * reach, endStray)
    ? bridge
    : null
}

export const stretchesOf = (edge: FoundEdge): Stretch[] => {
  const { guide, route } = edge
  if (route.length === 0) return [{ points: guide.points, isOnEdge: false }]
  const stretches: Stretch[] = []
  const add = (points: Point[], isOnEdge: boolean): void => {
    const last = stretches.at(-1)
    if (last?.isOnEdge === isOnEdge) last.points.push(...points)
    else stretches.push({ points, isOnEdge })
  }
  if (!guide.isClosed && route[0].ray > LOOSE_END) add(guide.points.slice(0, route[0].ray), false)
  route.forEach(({ point }, index) => {
    const bridge = bridgeAfter(edge, index)
    add([point, ...(bridge ?? [])], true)
    if (!bridge) add(passedAfter(edge, index), false)
  })
  return stretches
}

/** Lets go of the edge where a finger starts to leave it, and of scraps of edge, such as a digit's, that it only passes. */
export const withoutScraps = (edge: FoundEdge): FoundEdge => {
  const { guide, route } = edge
  const ends = route.flatMap((_, index) => (bridgeAfter(edge, index) ? [] : [index + 1]))
  const startsAway = guide.isClosed ? ends.length > 0 : route[0]?.ray > LOOSE_END
  if (!startsAway && ends.length === 0) return edge

  const runs = [0, ...ends].map((start, index) => route.slice(start, ends[index]))
  if (guide.isClosed) runs[0].unshift(...(runs.pop() ?? []))
  const strayAt = ({ point, ray }: Candidate): number => distanceBetween(point, guide.points[ray])
  const isLeaving = (last: Candidate, before: Candidate): boolean => strayAt(last) - strayAt(before) > LEAVING_STEP * edge.reach
  const leastRun = edge.support < TRACING_SUPPORT ? LEAST_LONE_RUN : LEAST_RUN
  const kept = runs.flatMap((run, index) => {
    while (run.length > 1 && (index > 0 || startsAway) && isLeaving(run[0], run[1])) run.shift()
    while (run.length > 1 && index < ends.length && isLeaving(run[run.length - 1], run[run.length - 2])) run.pop()
    return run.reduce((sum, { probability }) => sum + probability, 0) < leastRun ? [] : run
  })
  return { ...edge, route: kept }
}

export const joined = (edge: FoundEdge): Curve => ({ ...edge.guide, points: stretchesOf(edge).flatMap(({ points }) => points) })

/** Bends the start of a drawn stretch to `from` and its end to `to`, over about `ease` pixels, so that no step shows. */
export const easedBetween = (points: Point[], from: Point, to: Point, ease: number): Point[] => {
  const pull = (path: Point[], target: Point): Point[] => {
    let travelled = 0
    return path.map((point, index) => {
      travelled += distanceBetween(point, path[Math.max(0, index - 1)])
      const moved: Point = [point[0] + target[0] - path[0][0], point[1] + target[1] - path[0][1]]
      return pointBetween(point, moved, Math.max(0, 1 - travelled / ease) ** 2)
    })
  }
  return pull(pull(points, from).reverse(), to).reverse()
}
