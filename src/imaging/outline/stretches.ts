import type { Point } from "@/types"
import { distanceBetween, pointBetween } from "@/utils/shape/geometry"
import { directionBetween, distanceToSegment, pointAt, type Curve } from "./curves"
import type { FoundEdge } from "./edgeSearch"

/** A guide that strays less than this fraction of the reach from a bridge was only unsteady. */
const BRIDGE_TOLERANCE = 0.5
/** Candidates that give the edge's direction beside a gap. */
const HEADING_SPAN = 4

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

/**
 * Splits a search's result into stretches. Where the edge is hidden or too faint for a while, it is carried on straight
 * or to its corner, as long as the guide goes that way too.
 */
export const stretchesOf = ({ guide, reach, route }: FoundEdge): Stretch[] => {
  if (route.length === 0) return [{ points: guide.points, isOnEdge: false }]
  const rays = guide.points.length
  const edge: Curve = { points: route.map(({ point }) => point), isClosed: guide.isClosed }
  const stretches: Stretch[] = []
  const add = (points: Point[], isOnEdge: boolean): void => {
    const last = stretches.at(-1)
    if (last?.isOnEdge === isOnEdge) last.points.push(...points)
    else if (points.length > 0) stretches.push({ points, isOnEdge })
  }

  if (!guide.isClosed) add(guide.points.slice(0, route[0].ray), false)
  route.forEach(({ ray, point }, index) => {
    add([point], true)
    if (!guide.isClosed && index === route.length - 1) return add(guide.points.slice(ray + 1), false)
    const next = route[(index + 1) % route.length]
    const passed = Array.from({ length: (next.ray - ray - 1 + rays) % rays }, (_, step) => pointAt(guide, ray + 1 + step))
    if (passed.length < 2) return

    // The candidates right beside a gap may already be bending into whatever hides the edge.
    const [a, b, c, d] = [-HEADING_SPAN - 1, -1, 2, HEADING_SPAN + 2].map((step) => pointAt(edge, index + step))
    const corner = cornerBetween(a, b, c, d)
    const isNear = corner && Math.min(...passed.map((other) => distanceBetween(other, corner))) < reach
    const bridge = isNear && distanceToSegment(corner, point, next.point) < distanceBetween(point, next.point) ? [corner] : []
    const endStray = Math.min(distanceBetween(point, guide.points[ray]), distanceBetween(next.point, guide.points[next.ray]))
    const isBridged =
      strayOf(passed, [point, ...bridge, next.point]) < Math.max(BRIDGE_TOLERANCE * reach, endStray) || passed.length < 8
    add(isBridged ? bridge : passed, isBridged)
  })
  return stretches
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
