import { findEdges, type Edges } from "./edges"
import { findPatches, type Patchwork } from "./patches"
import { halve, planesOf, type Pixels, type Planes } from "./planes"
import { studySurface, type Surface } from "./surface"

/** All that is known about the photo. Edges are in pixels, and the rest in cells of 2 by 2 pixels. */
export interface Evidence {
  edges: Edges
  cells: Planes
  patchwork: Patchwork
  surface: Surface
}

export function* gatherEvidence(pixels: Pixels): Generator<void, Evidence> {
  const planes = planesOf(pixels)
  const cells = halve(planes)
  yield
  const edges = yield* findEdges(planes)
  yield
  const patchwork = yield* findPatches(cells)
  yield
  return { edges, cells, patchwork, surface: studySurface(cells, patchwork) }
}

/** The index of the nearest pixel in the photo. */
export const pixelAt = (width: number, height: number, x: number, y: number): number =>
  (y < 0 ? 0 : y > height - 1 ? height - 1 : (y + 0.5) | 0) * width + (x < 0 ? 0 : x > width - 1 ? width - 1 : (x + 0.5) | 0)

/** The index of the nearest cell to a point given in pixels. `width` and `height` are in cells. */
export const cellAt = (width: number, height: number, x: number, y: number): number =>
  (y < 0 ? 0 : y >> 1 >= height ? height - 1 : y >> 1) * width + (x < 0 ? 0 : x >> 1 >= width ? width - 1 : x >> 1)
