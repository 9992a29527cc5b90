import { sampleBand, type Band, type Ray } from "./band"
import { candidatesOn, CONTEXT_CELLS, measureRuns, slopesOf, type Candidate } from "./candidates"
import { blur, directionBetween, lengthOf, pointAt, resample, type Curve } from "./curves"
import { describer, type Describe } from "./features"
import { logOdds, probabilitiesOf, type Network } from "./network"
import fitted from "./networks.json"
import type { Overview } from "./overview"
import { bestRoute } from "./route"

/** How each kind of search samples: cells within reach on either side, cells between rays, and candidates on a ray. */
export const SEARCHES = {
  /** From a rough guess at the bib. */
  wide: { cells: 26, spacing: 2.8, candidates: 6 },
  /** From a finger's path, or a good guess. */
  near: { cells: 24, spacing: 2.6, candidates: 6 },
  /** From a found edge, to the pixel. */
  fine: { cells: 11, spacing: 2.8, candidates: 3 },
}
export type SearchKind = keyof typeof SEARCHES

export const NETWORKS: Record<SearchKind, Network> = fitted

const MOST_RAYS = 600
/** Finer cells would only see the same pixels. */
const LEAST_STEP = 0.8

export interface Probe {
  band: Band
  /** Pixels between rays. */
  spacing: number
  candidates: Candidate[][]
  describe: Describe
}

/** Lays rays across the guide, and finds the places on them that the bib's edge may pass through. */
export function* probe(overview: Overview, guide: Curve, kind: SearchKind, reach: number): Generator<void, Probe> {
  const search = SEARCHES[kind]
  const step = Math.max(LEAST_STEP, reach / search.cells)
  const spacing = Math.max(search.spacing * step, lengthOf(guide) / MOST_RAYS)
  const even = resample(guide, spacing)
  // Rays fan out gradually round a corner, or they would cross within reach.
  const course = blur(even, Math.ceil((0.7 * search.cells) / search.spacing))
  const rays = blur(even, 1).points.map((middle, index): Ray => {
    const [x, y] = directionBetween(pointAt(course, index - 1), pointAt(course, index + 1))
    return { middle, outward: [y, -x] }
  })
  const band = yield* sampleBand(overview.pyramid, rays, 2 * (search.cells + CONTEXT_CELLS) + 1, step, search.spacing * step)
  const slopes = slopesOf(band)
  yield
  const candidates = rays.map((_, ray) => candidatesOn(band, slopes, ray, overview, search.candidates))
  yield
  measureRuns(band, candidates, "before")
  measureRuns(band, candidates, "after")
  yield
  return { band, spacing, candidates, describe: yield* describer(overview, band, slopes) }
}

export interface FoundEdge {
  /** With a point for each ray. */
  guide: Curve
  reach: number
  route: Candidate[]
  /** From 0 to 1: how much of the guide surely has the bib's edge beside it. */
  support: number
}

/** The bib's outer edge, wherever it lies within `reach` pixels of the guide. */
export function* searchEdge(overview: Overview, guide: Curve, kind: SearchKind, reach: number): Generator<void, FoundEdge> {
  const { band, spacing, candidates, describe } = yield* probe(overview, guide, kind, reach)
  for (const [ray, onRay] of candidates.entries()) {
    const scores = onRay.map((candidate) => logOdds(NETWORKS[kind], describe(candidate)))
    probabilitiesOf(scores).forEach((probability, index) => (onRay[index].probability = probability))
    if (ray % 8 === 0) yield
  }
  const route = yield* bestRoute(candidates, guide.isClosed, spacing)
  const support = route.reduce((sum, { probability }) => sum + probability, 0) / candidates.length
  return { guide: { ...guide, points: band.rays.map(({ middle }) => middle) }, reach, route, support }
}
