import { colorDistance, type Band } from "./band"
import { CONTEXT_CELLS, type Candidate } from "./candidates"
import { emptyHistogram, typicality } from "./colors"
import { depthAt, type Overview } from "./overview"

/** Running totals, so that the mean of any stretch of a ray takes two look-ups. */
const totalsOf = (values: Float32Array): Float64Array => {
  const totals = new Float64Array(values.length + 1)
  for (let index = 0, total = 0, end = values.length; index < end; index++) totals[index + 1] = total += values[index]
  return totals
}

const totalsByColor = (bins: Int16Array, table: Float32Array): Float64Array => {
  const totals = new Float64Array(bins.length + 1)
  for (let index = 0, total = 0, end = bins.length; index < end; index++) totals[index + 1] = total += table[bins[index]]
  return totals
}

/** For each colour, how typical it is of the band's inner end and of its outer end. */
const endColors = ({ rays, cells, bins }: Band): Float32Array[] => {
  const depth = CONTEXT_CELLS + (cells >> 4)
  const histogram = (first: number, last: number) => {
    const { counts } = emptyHistogram()
    for (let start = 0; start < bins.length; start += cells) {
      for (let index = start + first, end = start + last; index < end; index++) counts[bins[index]]++
    }
    return { counts, total: rays.length * (last - first) }
  }
  const whole = histogram(0, cells)
  return [histogram(0, 2 * depth), histogram(cells - depth, cells)].map((end) => typicality(end, whole))
}

/** From -1 to 1, and a half at `half`. A faint edge then counts nearly as much as bold print. */
const squash = (value: number, half: number): number => value / ((value < 0 ? -value : value) + half)

/** Where the surface near a candidate is sampled: rays to its side, and fractions of the way to their outer end. */
const SURFACE_RAYS = [-7, -4, -2, 0, 2, 4, 7]
const SURFACE_CELLS = [0.2, 1, 0.5, 0.8, 0.1, 0.6, 0.9]

export type Describe = (candidate: Candidate) => number[]

/** Gives what the network is told about each candidate. Any change here needs a new fit: see docs/outline-finding.md. */
export function* describer(overview: Overview, band: Band, slopes: Float32Array): Generator<void, Describe> {
  const { rays, cells, bins, light, redness, blueness } = band
  const [likeInner, likeOuter] = endColors(band)
  yield
  const [inner, outer, border] = [likeInner, likeOuter, overview.likeBorder].map((table) => totalsByColor(bins, table))
  const roughness = totalsOf(slopes)
  yield
  const half = (cells - 1) / 2
  const overall = (totals: Float64Array, first: number, last: number): number =>
    rays.reduce((sum, _, ray) => sum + totals[ray * cells + last] - totals[ray * cells + first], 0) / rays.length / (last - first)
  const outerDepth =
    rays.reduce(
      (sum, { middle: [x, y], outward }) =>
        sum + depthAt(overview, x + outward[0] * half * band.step, y + outward[1] * half * band.step),
      0,
    ) / rays.length
  const outerLikeBorder = overall(border, cells - CONTEXT_CELLS, cells)
  const innerLikeOuter = overall(outer, 0, CONTEXT_CELLS)
  const outerRoughness = squash(overall(roughness, cells - CONTEXT_CELLS, cells - 1), 8)
  const depthStep = 1.5 * overview.grid.step

  return ({ ray, cell, point, isPhotoBorder, before, after }) => {
    const start = ray * cells
    const at = start + cell
    const end = start + cells
    const beyond = end - at - 6
    let innerToSurface = 999
    let outerToSurface = 999
    for (let sample = 0; sample < 7; sample++) {
      const other = ray + SURFACE_RAYS[sample]
      if (other < 0 || other >= rays.length) continue
      const surface = other * cells + cell + 5 + ((beyond * SURFACE_CELLS[sample]) | 0)
      const fromInner = colorDistance(band, at - 2, surface)
      const fromOuter = colorDistance(band, at + 2, surface)
      if (fromInner < innerToSurface) innerToSurface = fromInner
      if (fromOuter < outerToSurface) outerToSurface = fromOuter
    }
    const outX = rays[ray].outward[0] * depthStep
    const outY = rays[ray].outward[1] * depthStep
    const offset = (cell - half) / (half - CONTEXT_CELLS)
    return [
      isPhotoBorder ? 1 : 0,
      offset,
      offset < 0 ? -offset : offset,
      4 / (4 + (cell - half) * (cell - half)),
      // The edge itself: its height, how sharp it is, and whether a line of shadow runs along it.
      squash(slopes[at], 6),
      squash(slopes[at], 50),
      (slopes[at - 2] + slopes[at + 2]) / (2 * slopes[at] + slopes[at - 2] + slopes[at + 2] + 1),
      squash(light[at - 1] - light[at + 1], 10),
      squash(light[at - 3] - light[at + 3], 10),
      squash(light[at + 1] - light[at + 3], 8),
      squash(light[at + 3] - light[at + 6], 8),
      squash(light[at - 1] - light[at - 3], 8),
      squash(Math.abs(redness[at - 2] - redness[at + 2]) + Math.abs(blueness[at - 2] - blueness[at + 2]), 10),
      squash(colorDistance(band, at - 5, at + 5), 20),
      squash(before < after ? before : after, 3),
      squash(before + after, 10),
      // Paper is mostly light and grey.
      light[at - 2] / 120 - 1,
      light[at + 2] / 120 - 1,
      squash(Math.abs(redness[at - 2]) + Math.abs(blueness[at - 2]), 25),
      squash(Math.abs(redness[at + 2]) + Math.abs(blueness[at + 2]), 25),
      // Outside the outer edge, there is only surface.
      squash(innerToSurface, 12),
      squash(outerToSurface, 12),
      squash(colorDistance(band, at + 1, end - 2), 20),
      squash(colorDistance(band, at - 1, end - 2), 20),
      squash(roughness[at - 1] - roughness[at - 6], 30),
      squash(roughness[at + 7] - roughness[at + 2], 30),
      squash((roughness[end - 1] - roughness[at + 6] + 1) / beyond, 6),
      (outer[at - 2] - outer[at - 7]) / 5,
      (outer[at] - outer[at - 2]) / 2,
      (outer[at + 3] - outer[at + 1]) / 2,
      (outer[at + 7] - outer[at + 3]) / 4,
      (outer[end] - outer[at + 6]) / beyond,
      (outer[at - 2] - outer[start]) / (cell - 2),
      (inner[at - 1] - inner[at - 4]) / 3,
      (inner[at + 5] - inner[at + 2]) / 3,
      (inner[end] - inner[at + 6]) / beyond,
      (border[at - 1] - border[at - 4]) / 3,
      (border[at + 4] - border[at + 2]) / 2,
      (border[end] - border[at + 6]) / beyond,
      depthAt(overview, point[0] - outX, point[1] - outY),
      depthAt(overview, point[0] + outX, point[1] + outY),
      depthAt(overview, point[0] + 3 * outX, point[1] + 3 * outY),
      // A path drawn across the bib has more bib outside it.
      outerDepth,
      outerLikeBorder,
      innerLikeOuter,
      outerRoughness,
    ]
  }
}
