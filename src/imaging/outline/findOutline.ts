import type { Corners, Point } from "@/types"
import { areaOf, scalePoint } from "@/utils/shape/geometry"
import type { Curve } from "./curves"
import { searchEdge, type FoundEdge, type SearchKind } from "./edgeSearch"
import { finishEdge, normalised } from "./finishEdge"
import { standoutOval, type Overview } from "./overview"
import { joined } from "./stretches"

/** As fractions of the bib's size, which is the root of its area. */
export const REACHES = { wide: 0.3, near: 0.11 }
/** With this much support, no other guess is tried. */
const AMPLE_SUPPORT = 0.93
const LEAST_SCORE = 0.55
/** The corner detector's answer is evidence too. Without it, an outline needs this much more support. */
const UNAIDED_COST = 0.25
/** So does one that has twice or half the area of the corners. */
const AREA_COST = 0.3
const WIDE_COST = 0.02
/** Of the photo's area. Anything smaller is more often a digit or a logo. */
const SMALLEST_AREA = 0.03

export const sizeOfBib = (points: Point[]): number => Math.sqrt(areaOf(points))

/** Each search starts from what the one before it found. */
function* searchFrom(overview: Overview, points: Point[], kinds: Exclude<SearchKind, "fine">[]): Generator<void, FoundEdge> {
  const [kind, ...later] = kinds
  const guide: Curve = { points, isClosed: true }
  const edge = yield* searchEdge(overview, guide, kind, REACHES[kind] * sizeOfBib(points))
  return later.length > 0 ? yield* searchFrom(overview, joined(edge).points, later) : edge
}

/** The bib's outline from 0 to 1, clockwise, or null when unsure. `corners` are the corner detector's. */
export function* findOutline(overview: Overview, corners: Corners | null): Generator<void, Point[] | null> {
  const quad = corners?.map((corner) => scalePoint(corner, overview))
  const attempts = [
    { guess: () => quad, kinds: ["near"] as const, cost: 0 },
    { guess: () => quad, kinds: ["wide", "near"] as const, cost: WIDE_COST },
    { guess: () => standoutOval(overview), kinds: ["wide", "wide", "near"] as const, cost: quad ? 2 * WIDE_COST : UNAIDED_COST },
  ]
  let best: { curve: Curve; score: number } | null = null
  for (const { guess, kinds, cost } of attempts) {
    const points = guess()
    if (!points) continue
    const edge = yield* searchFrom(overview, points, [...kinds])
    const curve = joined(edge)
    const area = areaOf(curve.points)
    if (area < SMALLEST_AREA * overview.width * overview.height) continue
    const score = edge.support - cost - (quad ? AREA_COST * Math.abs(Math.log2(area / areaOf(quad))) : 0)
    if (score > (best?.score ?? LEAST_SCORE)) best = { curve, score }
    if (edge.support >= AMPLE_SUPPORT) break
  }
  return best && normalised(yield* finishEdge(overview, best.curve, REACHES.near * sizeOfBib(best.curve.points)), true, overview)
}
