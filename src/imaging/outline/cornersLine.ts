import type { Corners, Point } from "@/types"
import { isWithinCorners } from "@/utils/shape/corners"
import { distanceBetween, distanceToSegment, nearestOnSegment, turnOf } from "@/utils/shape/geometry"
import { sizeOfBib } from "./curves"
import { supportOf, type FoundEdge } from "./edgeSearch"

/** As fractions of the bib's size: how near a side an edge lies that follows it, and how far beyond it paper may bow. */
const ON_SIDE = 0.015
const BOWING = 0.025
/** Corners are sure where each side has this much support. */
const LEAST_SIDE_SUPPORT = 0.3
/** In candidates. A detour that carries a side straight on for so long goes round a tag or a band of the bib's own. */
const SHORTEST_TAG = 5
/** A detour this near a corner, which stays close beside the line for as long as a tag, is the bib's own flared tip. */
const NEAR_CORNER = 0.05

type Side = [from: Point, to: Point]

const sidesOf = (quad: Corners): Side[] => quad.map((from, index) => [from, quad[(index + 1) % 4]])

/** The point, or where it lies outside the corners, the nearest one on their line. */
const broughtWithin = (quad: Corners, point: Point): Point =>
  isWithinCorners(quad, point)
    ? point
    : sidesOf(quad)
        .map((side) => nearestOnSegment(point, ...side))
        .reduce((best, other) => (distanceBetween(point, other) < distanceBetween(point, best) ? other : best))

/** Whether the edge runs along all four sides. The corners are in pixels. */
export const confirmsCorners = ({ guide, route }: FoundEdge, quad: Corners): boolean => {
  const near = ON_SIDE * sizeOfBib(quad)
  const spacing = distanceBetween(guide.points[0], guide.points[1])
  return sidesOf(quad).every((side) => {
    const along = route.filter(({ point }) => distanceToSegment(point, ...side) < near)
    return supportOf(along, distanceBetween(...side) / spacing) > LEAST_SIDE_SUPPORT
  })
}

/** The edge without its detours outside sure corners, round a ribbon or a medal. */
export const heldToCorners = (edge: FoundEdge, quad: Corners): FoundEdge => {
  const { guide, route } = edge
  const [sides, size] = [sidesOf(quad), sizeOfBib(quad)]
  const isInLine = (point: Point): boolean =>
    sides.some((side) => Math.abs(turnOf(...side, point)) / distanceBetween(...side) < ON_SIDE * size)
  const beyond = (point: Point): number => distanceBetween(point, broughtWithin(quad, point)) / size
  const within = route.flatMap(({ point }, index) => (beyond(point) < BOWING ? [index] : []))
  const kept = within.flatMap((from, place) => {
    const to = within[(place + 1) % within.length]
    const detour = to > from ? route.slice(from + 1, to) : [...route.slice(from + 1), ...route.slice(0, to)]
    const isTag = detour.filter(({ point }) => isInLine(point)).length >= SHORTEST_TAG
    const isTip =
      detour.some(({ point }) => quad.some((corner) => distanceBetween(point, corner) < NEAR_CORNER * size)) &&
      detour.filter(({ point }) => beyond(point) < 2 * BOWING).length >= SHORTEST_TAG
    return isTag || isTip ? [route[from], ...detour] : [route[from]]
  })
  // Gaps in the route follow the guide, which may make the same detour.
  const points = guide.points.map((point) => broughtWithin(quad, point))
  return { ...edge, guide: { ...guide, points }, route: kept, support: supportOf(kept, points.length) }
}
