import type { Point, Size } from "@/types"
import { clampToPhoto, normalisePoint } from "@/utils/shape/geometry"
import { closePath } from "@/utils/shape/outline"
import type { Curve } from "@/utils/shape/smoothing"
import { searchEdge, SEARCHES } from "./edgeSearch"
import type { Overview } from "./overview"
import { scissorLine } from "./scissors"
import { joined } from "./stretches"

/** As a fraction of the reach of the search before. */
export const FINE_REACH = 0.24

/** Moves an edge that a search with this reach has found onto the very pixels, and smooths it. */
export function* finishEdge(overview: Overview, rough: Curve, reach: number): Generator<void, Point[]> {
  const edge = yield* searchEdge(overview, rough, "fine", FINE_REACH * reach)
  const step = Math.max(1, edge.reach / SEARCHES.fine.cells)
  yield
  return scissorLine(joined(edge), 2 * step, 0.5 * step)
}

/** From pixels to 0..1. A closed outline loses any loop that it has made. */
export const normalised = (points: Point[], isClosed: boolean, photo: Size): Point[] => {
  const fractions = points.map((point) => clampToPhoto(normalisePoint(point, photo)))
  return isClosed ? closePath(fractions) : fractions
}
