import type { Point } from "@/types"
import { scalePoint } from "@/utils/shape/geometry"
import type { Curve } from "@/utils/shape/smoothing"
import { isClockwise, curveLength, reversed, sizeOfBib } from "./curves"
import { searchEdge } from "./edgeSearch"
import { finishEdge, normalised } from "./finishEdge"
import type { Overview } from "./overview"
import { scissorLine } from "./scissors"
import { easedBetween, joined, stretchesOf, TRACING_SUPPORT, withoutScraps, type Stretch } from "./stretches"

export interface SnapOptions {
  /** A fingertip, as a fraction of the photo's long edge. */
  reach: number
  isClosed: boolean
}

/** Of a loop's size. Rays that reach further cross in its middle. */
const LONGEST_REACH = 0.2
/** With less support, a second search from the result is worth its time. */
const CLEAR_SUPPORT = 0.94
/** Of the first search's. */
const SECOND_REACH = 0.7

/** A loop that is cut open inside a stretch has that stretch at both ends. */
const rejoined = (stretches: Stretch[]): Stretch[] => {
  const [first, last] = [stretches[0], stretches[stretches.length - 1]]
  if (first === last || first.isOnEdge !== last.isOnEdge) return stretches
  return [{ ...first, points: [...last.points, ...first.points] }, ...stretches.slice(1, -1)]
}

/** A finger's path from 0 to 1, on the bib's outer edge where that is within reach, and smoothed elsewhere. */
export function* snapPath(overview: Overview, path: Point[], options: SnapOptions): Generator<void, Point[]> {
  const { isClosed } = options
  const drawn: Curve = { points: path.map((point) => scalePoint(point, overview)), isClosed }
  const fingertip = options.reach * Math.max(overview.width, overview.height)
  if (path.length < 2 || curveLength(drawn) < fingertip) return path
  const reach = isClosed ? Math.min(fingertip, Math.max(LONGEST_REACH * sizeOfBib(drawn.points), fingertip / 2)) : fingertip

  // The bib may lie on either side of an open stroke.
  const guide = isClosed && !isClockwise(drawn.points) ? reversed(drawn) : drawn
  const forwards = yield* searchEdge(overview, guide, "near", reach)
  const backwards = isClosed ? forwards : yield* searchEdge(overview, reversed(guide), "near", reach)
  const isBackwards = backwards.support > forwards.support
  const first = withoutScraps(isBackwards ? backwards : forwards)
  // Rays from a first result meet the edge more squarely, and see the colours on its two sides apart.
  const isUnclear = first.support >= TRACING_SUPPORT && first.support < CLEAR_SUPPORT
  const found = stretchesOf(
    isUnclear ? withoutScraps(yield* searchEdge(overview, joined(first), "near", SECOND_REACH * reach)) : first,
  )
  const stretches = isClosed ? rejoined(found) : found
  const isLoop = isClosed && stretches.length === 1

  for (const stretch of stretches) {
    if (stretch.isOnEdge) stretch.points = yield* finishEdge(overview, { points: stretch.points, isClosed: isLoop }, reach)
  }
  const neighbour = (index: number): Stretch | undefined =>
    isClosed && !isLoop ? stretches.at(index % stretches.length) : stretches[index]
  const points = stretches.flatMap(({ points: own, isOnEdge }, index) => {
    if (isOnEdge) return own
    const [from, to] = [neighbour(index - 1)?.points.at(-1) ?? own[0], neighbour(index + 1)?.points[0] ?? own[own.length - 1]]
    return scissorLine({ points: easedBetween(own, from, to, reach), isClosed: isLoop }, reach / 9, reach / 12)
  })
  return normalised(isBackwards ? points.reverse() : points, isClosed, overview)
}
