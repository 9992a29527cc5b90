import type { Corners, Point } from "@/types"
import { areaOf, clampToPhoto, mapCorners, scalePoint } from "@/utils/shape/geometry"
import { SMALLEST_AREA } from "@/utils/shape/outline"
import { confirmsCorners, heldToCorners } from "./cornersLine"
import { scaled, sizeOfBib } from "./curves"
import { searchEdge, type FoundEdge } from "./edgeSearch"
import { finishEdge, normalised } from "./finishEdge"
import { standoutOval, type Overview } from "./overview"
import { joined } from "./stretches"

/** As fractions of the bib's size. */
export const REACHES = { wide: 0.3, near: 0.11 }
/** An outline's score is its support, less the costs below. With ample of both, no other guess is tried. */
const AMPLE_SUPPORT = 0.95
const AMPLE_SCORE = 0.75
const LEAST_SCORE = 0.5
/** The corner detector's answer is evidence too. This is the cost of having none, or of being quite unlike it. */
const UNAIDED_COST = 0.3
/** For each fraction of the corners' area that an outline lacks, and that it adds. Print is likelier to mislead than surface. */
const SHRINKING_COST = 0.5
const GROWING_COST = 0.1
/** Areas that differ by less than this fraction are one outline. */
const SAME_AREA = 0.02
/** A guess this much larger than an outline finds a band that the outline has left out. */
const SWELLING = 1.1
/** Of the photo's area. No smaller guess grows into an outline that is large enough. */
const SMALLEST_GUESS = 0.6 * SMALLEST_AREA

const searchFrom = (overview: Overview, points: Point[], kind: keyof typeof REACHES): Generator<void, FoundEdge> =>
  searchEdge(overview, { points, isClosed: true }, kind, REACHES[kind] * sizeOfBib(points))

function* widened(overview: Overview, points: Point[]): Generator<void, Point[]> {
  return joined(yield* searchFrom(overview, points, "wide")).points
}

function* outlineFrom(overview: Overview, corners: Corners | null): Generator<void, Point[] | null> {
  const quad = corners && mapCorners(corners, (corner) => scalePoint(clampToPhoto(corner), overview))
  const besideQuad = quad && (yield* searchFrom(overview, quad, "near"))
  const isSure = besideQuad && confirmsCorners(besideQuad, quad)

  let best = { points: [] as Point[], score: 0, support: 0 }
  const weigh = (found: FoundEdge): void => {
    const edge = isSure ? heldToCorners(found, quad) : found
    const { points } = joined(edge)
    const growth = quad ? areaOf(points) / areaOf(quad) - 1 : Infinity
    const score = edge.support - Math.min(UNAIDED_COST, Math.max(GROWING_COST * growth, -SHRINKING_COST * growth))
    if (score > best.score) best = { points, score, support: edge.support }
  }
  function* tryGuess(guess: Point[]): Generator<void, void> {
    if (areaOf(guess) >= SMALLEST_GUESS * overview.width * overview.height) weigh(yield* searchFrom(overview, guess, "near"))
  }
  const isSettled = (): boolean => best.support >= AMPLE_SUPPORT && best.score >= AMPLE_SCORE

  if (besideQuad) weigh(besideQuad)
  if (quad && !(isSure && isSettled())) {
    const wider = yield* widened(overview, quad)
    if (!isSettled() || Math.abs(areaOf(wider) / areaOf(best.points) - 1) > SAME_AREA) yield* tryGuess(wider)
  }
  // Beside sure corners, a search further afield would only find a ribbon.
  const mayLieElsewhere = (): boolean => !isSettled() && !(isSure && best.score >= AMPLE_SCORE)
  const oval = mayLieElsewhere() && standoutOval(overview)
  if (oval) yield* tryGuess(yield* widened(overview, yield* widened(overview, oval)))
  if (best.score < LEAST_SCORE) return null

  if (mayLieElsewhere()) yield* tryGuess(yield* widened(overview, scaled(best.points, SWELLING)))
  // Rays from an outline meet a notch or a tip more squarely than those from a guess did.
  if (!isSettled()) yield* tryGuess(best.points)
  const { points } = best
  const finished = yield* finishEdge(overview, { points, isClosed: true }, REACHES.near * sizeOfBib(points))
  const outline = normalised(finished, true, overview)
  return areaOf(outline) < SMALLEST_AREA ? null : outline
}

/**
 * The bib's outline from 0 to 1, clockwise, or null when unsure or too small. `corners` are the corner detector's. Nothing
 * stands out from a busy surface, so without them its `guessCorners` is the last resort.
 */
export function* findOutline(
  overview: Overview,
  corners: Corners | null,
  guessCorners: () => Generator<void, Corners | null>,
): Generator<void, Point[] | null> {
  const outline = yield* outlineFrom(overview, corners)
  if (outline || corners) return outline
  const guess = yield* guessCorners()
  return guess && (yield* outlineFrom(overview, guess))
}
