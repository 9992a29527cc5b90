import type { Point, Size } from "@/types"
import { pointOnRay, type Band } from "./band"

/** Cells at either end of a ray that only give context. */
export const CONTEXT_CELLS = 7
const FAINTEST_SLOPE = 3

/** A place on a ray where the colour changes, and so where the bib may end. */
export interface Candidate {
  ray: number
  cell: number
  point: Point
  /** The bib may also run out of the photo. */
  isPhotoBorder: boolean
  /** What the networks are told about it. */
  features: number[]
  /** That the bib's outer edge is here. */
  probability: number
}

/** For each cell, the change of colour from the cell before it to the one after. */
export const slopesOf = ({ light, redness, blueness }: Band): Int16Array => {
  const slopes = new Int16Array(light.length)
  for (let index = 1, end = light.length - 1; index < end; index++) {
    const l = light[index + 1] - light[index - 1]
    const r = redness[index + 1] - redness[index - 1]
    const b = blueness[index + 1] - blueness[index - 1]
    slopes[index] = (l < 0 ? -l : l) + ((((r < 0 ? -r : r) + (b < 0 ? -b : b)) * 3) >> 2)
  }
  return slopes
}

/** The cell, with its fraction, at which a ray leaves the photo. */
const exitCell = (band: Band, ray: number, { width, height }: Size): number => {
  const { middle, outward } = band.rays[ray]
  const room = (axis: number, extent: number): number =>
    (outward[axis] > 0 ? extent - middle[axis] : middle[axis]) / Math.abs(outward[axis])
  return (band.cells - 1) / 2 + Math.min(room(0, width), room(1, height)) / band.step
}

/** The `most` peaks of a ray's slope that stand out best from their calmer side: the table, or on a carpet the paper. */
export const candidatesOn = (band: Band, slopes: Int16Array, ray: number, photo: Size, most: number): Candidate[] => {
  const start = ray * band.cells
  const exit = exitCell(band, ray, photo)
  const end = band.cells - CONTEXT_CELLS
  const peaks: { at: number; prominence: number }[] = []
  for (let index = start + CONTEXT_CELLS, last = start + Math.min(end, exit - 1); index < last; index++) {
    const slope = slopes[index]
    const inner = slopes[index - 1]
    const outer = slopes[index + 1]
    if (slope <= inner || slope < outer || slope < FAINTEST_SLOPE) continue
    const shift = (outer - inner) / (2 * (slope - (inner < outer ? inner : outer)))
    const inside = slopes[index - 2] + slopes[index - 3] + slopes[index - 4] + slopes[index - 5]
    const outside = slopes[index + 3] + slopes[index + 4] + slopes[index + 5] + slopes[index + 6]
    peaks.push({ at: index - start + shift, prominence: slope / ((inside < outside ? inside : outside) + 48) })
  }
  const places = peaks
    .sort((a, b) => b.prominence - a.prominence)
    .slice(0, most)
    .map(({ at }) => at)
  if (exit >= CONTEXT_CELLS && exit <= end - 1) places.push(exit)
  return places.map((at) => ({
    ray,
    cell: Math.round(at),
    point: pointOnRay(band, ray, at),
    isPhotoBorder: at === exit,
    features: [],
    probability: 0,
  }))
}
