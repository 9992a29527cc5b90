import { blur, pointAt, type Curve } from "@/utils/shape/smoothing"
import { sampleBand, type Band, type Ray } from "./band"
import { candidatesOn, CONTEXT_CELLS, slopesOf, type Candidate } from "./candidates"
import { directionBetween, curveLength, resample } from "./curves"
import { describer } from "./features"
import { addNeighbours } from "./neighbours"
import { logOdds, probabilitiesOf, type Network } from "./network"
import fitted from "./networks.json"
import type { Overview } from "./overview"
import { bestRoute } from "./route"

/** For each kind: cells within reach on either side, cells between rays, candidates on a ray, and what a radian of turn costs. */
export const SEARCHES = {
  /** From a rough guess at the bib. */
  wide: { cells: 24, spacing: 2.8, candidates: 7, turnCost: 0.6 },
  /** From a finger's path, or a good guess. */
  near: { cells: 22, spacing: 3.6, candidates: 7, turnCost: 1.3 },
  /** From a found edge, to the pixel. */
  fine: { cells: 8, spacing: 3.2, candidates: 4, turnCost: 1.6 },
}
export type SearchKind = keyof typeof SEARCHES

/** A tiny network makes a shortlist, and a larger one chooses from it. */
export const NETWORKS: Record<SearchKind, { shortlist: Network; choice: Network }> = fitted

const MOST_RAYS = 480
/** Finer cells would only see the same pixels. */
const LEAST_STEP = 0.8
const SHORTLIST_PROBABILITY = 0.02
const RAYS_PER_PAUSE = 16

export interface Probe {
  band: Band
  /** Pixels between rays. */
  spacing: number
  /** For each ray. */
  candidates: Candidate[][]
}

/** Lays rays across the guide, and describes the places on them that the bib's edge may pass through. */
export function* probe(overview: Overview, guide: Curve, kind: SearchKind, reach: number): Generator<void, Probe> {
  const search = SEARCHES[kind]
  const step = Math.max(LEAST_STEP, reach / search.cells)
  const spacing = Math.max(search.spacing * step, curveLength(guide) / MOST_RAYS)
  const even = resample(guide, spacing)
  // Rays fan out gradually round a corner, or they would cross within reach.
  const course = blur(even, Math.ceil((0.7 * search.cells) / search.spacing))
  const rays = even.points.map((middle, index): Ray => {
    const along = directionBetween(pointAt(course, index - 1), pointAt(course, index + 1))
    return { middle, outward: [along[1], -along[0]] }
  })
  const band = yield* sampleBand(overview.pyramid, rays, 2 * (search.cells + CONTEXT_CELLS) + 1, step, 2.6 * step)
  const slopes = slopesOf(band)
  yield
  const describe = yield* describer(overview, band, slopes)
  const candidates: Candidate[][] = []
  for (let ray = 0; ray < rays.length; ray++) {
    candidates.push(candidatesOn(band, slopes, ray, overview, search.candidates))
    for (const candidate of candidates[ray]) candidate.features = describe(candidate)
    if (ray % RAYS_PER_PAUSE === 0) yield
  }
  return { band, spacing, candidates }
}

function* weighUp(candidates: Candidate[][], network: Network): Generator<void, void> {
  for (let ray = 0; ray < candidates.length; ray++) {
    const scores = candidates[ray].map(({ features }) => logOdds(network, features))
    probabilitiesOf(scores).forEach((probability, index) => (candidates[ray][index].probability = probability))
    if (ray % RAYS_PER_PAUSE === 0) yield
  }
}

/** Keeps the likelier candidates, and tells each about its neighbours. */
export function* shortlist({ band, candidates }: Probe, kind: SearchKind): Generator<void, Candidate[][]> {
  yield* weighUp(candidates, NETWORKS[kind].shortlist)
  const kept = candidates.map((onRay) => onRay.filter(({ probability }) => probability > SHORTLIST_PROBABILITY))
  yield* addNeighbours(band, kept)
  return kept
}

export interface FoundEdge {
  /** With a point for each ray. */
  guide: Curve
  reach: number
  route: Candidate[]
  /** From 0 to 1: how much of the guide surely has the bib's edge beside it. */
  support: number
}

export const supportOf = (route: Candidate[], rays: number): number =>
  route.reduce((sum, { probability }) => sum + probability, 0) / rays

/** The bib's outer edge, wherever it lies within `reach` pixels of the guide. */
export function* searchEdge(overview: Overview, guide: Curve, kind: SearchKind, reach: number): Generator<void, FoundEdge> {
  const probed = yield* probe(overview, guide, kind, reach)
  const candidates = yield* shortlist(probed, kind)
  yield* weighUp(candidates, NETWORKS[kind].choice)
  const route = yield* bestRoute(candidates, guide.isClosed, probed.spacing, SEARCHES[kind].turnCost)
  const support = supportOf(route, candidates.length)
  return { guide: { ...guide, points: probed.band.rays.map(({ middle }) => middle) }, reach, route, support }
}
