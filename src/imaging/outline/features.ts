import { colorDistance, type Band } from "./band"
import { CONTEXT_CELLS, type Candidate } from "./candidates"
import { histogramOf, ONE, TINT_LIMIT, typicality } from "./colors"
import { depthAt, type Overview } from "./overview"

/** No difference of colour is larger. */
const ZERO = 6 * TINT_LIMIT

/** Indexed from ZERO, and running from minus ONE to ONE. A faint edge then counts nearly as much as bold print. */
const squashing = (half: number): Int8Array =>
  new Int8Array(2 * ZERO).map((_, index) => (ONE * (index - ZERO)) / (Math.abs(index - ZERO) + half))
const FAINT = squashing(16)
const BOLD = squashing(60)

/** Running totals along the band, so that the mean of any stretch of a ray takes two look-ups. */
const runningTotals = ({ bins }: Band, slopes: Int16Array, likeOuter: Uint8Array, likeBorder: Uint8Array): Int32Array[] => {
  const [roughness, outer, border] = [0, 1, 2].map(() => new Int32Array(bins.length + 1))
  for (let index = 0, a = 0, b = 0, c = 0, end = bins.length; index < end;) {
    const bin = bins[index]
    a += slopes[index++]
    roughness[index] = a
    outer[index] = b += likeOuter[bin]
    border[index] = c += likeBorder[bin]
  }
  return [roughness, outer, border]
}

/** Where the surface near a candidate is sampled: rays to its side, and eighths of the way to their outer end. */
const SURFACE_RAYS = [-5, -2, 0, 2, 5]
const SURFACE_CELLS = [2, 8, 5, 1, 7]

/** Gives each candidate's features, by what lies on its own ray. Any change needs a new fit: see docs/outline-finding.md. */
export function* describer(
  overview: Overview,
  band: Band,
  slopes: Int16Array,
): Generator<void, (candidate: Candidate) => number[]> {
  const { rays, cells, step, bins, light, redness, blueness } = band
  const endCells = CONTEXT_CELLS + (cells >> 4)
  const whole = histogramOf(bins)
  const likeInner = typicality(histogramOf(bins, cells, 0, 2 * endCells), whole)
  const likeOuter = typicality(histogramOf(bins, cells, cells - endCells), whole)
  yield
  const [roughness, outer, border] = runningTotals(band, slopes, likeOuter, overview.likeBorder)
  yield
  const half = cells >> 1
  const overRays = (valueOf: (ray: number) => number): number =>
    (rays.reduce((sum, _, ray) => sum + valueOf(ray), 0) / rays.length) | 0
  const atEnd = (totals: Int32Array, first: number): number =>
    overRays((ray) => (totals[ray * cells + first + 4] - totals[ray * cells + first]) >> 2)
  const outerDepth = overRays((ray) => {
    const { middle, outward } = rays[ray]
    return depthAt(overview, middle[0] + outward[0] * half * step, middle[1] + outward[1] * half * step)
  })
  const outerLikeBorder = atEnd(border, cells - 5)
  const outerRoughness = FAINT[ZERO + atEnd(roughness, cells - 5)]
  const innerLikeOuter = atEnd(outer, 0)
  const grain = FAINT[ZERO + overview.grain]
  const depthStep = 1.5 * overview.grid.step
  const [faint, bold, zero] = [FAINT, BOLD, ZERO]

  return ({ ray, cell, point, isPhotoBorder }) => {
    const start = ray * cells
    const at = start + cell
    const end = start + cells
    const beyond = end - at - 6
    let innerToSurface = 999
    let outerToSurface = 999
    for (let sample = 0; sample < 5; sample++) {
      const surface = at + SURFACE_RAYS[sample] * cells + 5 + ((beyond * SURFACE_CELLS[sample]) >> 3)
      if (surface < 0 || surface >= bins.length) continue
      const fromInner = colorDistance(band, at - 2, surface)
      const fromOuter = colorDistance(band, at + 2, surface)
      if (fromInner < innerToSurface) innerToSurface = fromInner
      if (fromOuter < outerToSurface) outerToSurface = fromOuter
    }
    const outX = rays[ray].outward[0] * depthStep
    const outY = rays[ray].outward[1] * depthStep
    const offset = ((ONE * (cell - half)) / (half - CONTEXT_CELLS)) | 0
    const flanks = slopes[at - 2] + slopes[at + 2]
    const before = ray > 0 ? at - cells : at + cells
    const after = ray < rays.length - 1 ? at + cells : at - cells
    return [
      isPhotoBorder ? ONE : 0,
      offset,
      offset < 0 ? -offset : offset,
      // The edge itself: its height, how sharp it is, and whether a line of shadow runs along it.
      faint[zero + slopes[at]],
      bold[zero + slopes[at]],
      ((ONE * flanks) / (2 * slopes[at] + flanks + 2)) | 0,
      faint[zero + light[at - 1] - light[at + 1]],
      faint[zero + light[at - 3] - light[at + 3]],
      faint[zero + light[at + 1] - light[at + 3]],
      faint[zero + light[at + 3] - light[at + 6]],
      faint[zero + light[at - 1] - light[at - 3]],
      faint[zero + Math.abs(redness[at - 2] - redness[at + 2]) + Math.abs(blueness[at - 2] - blueness[at + 2])],
      // Paper is mostly light and grey.
      (light[at - 2] >> 2) - ONE,
      (light[at + 2] >> 2) - ONE,
      bold[zero + Math.abs(redness[at - 2]) + Math.abs(blueness[at - 2])],
      bold[zero + Math.abs(redness[at + 2]) + Math.abs(blueness[at + 2])],
      // A pattern changes along the edge as well as across it, and a margin doesn't.
      faint[zero + slopes[at - 2]],
      faint[zero + slopes[at + 2]],
      faint[zero + Math.min(colorDistance(band, at - 2, before - 3), colorDistance(band, at - 2, after - 3))],
      faint[zero + Math.min(colorDistance(band, at + 2, before + 3), colorDistance(band, at + 2, after + 3))],
      // Outside the outer edge, there is only surface.
      faint[zero + innerToSurface],
      faint[zero + outerToSurface],
      bold[zero + colorDistance(band, at + 1, end - 2)],
      bold[zero + colorDistance(band, at - 1, end - 2)],
      faint[zero + ((roughness[at - 2] - roughness[at - 6]) >> 2)],
      faint[zero + ((roughness[at + 6] - roughness[at + 2]) >> 2)],
      faint[zero + (((roughness[end - 1] - roughness[at + 5]) / beyond) | 0)],
      (outer[at - 2] - outer[at - 6]) >> 2,
      (outer[at] - outer[at - 2]) >> 1,
      (outer[at + 3] - outer[at + 1]) >> 1,
      (outer[at + 7] - outer[at + 3]) >> 2,
      ((outer[end] - outer[at + 6]) / beyond) | 0,
      ((outer[at - 2] - outer[start]) / (cell - 2)) | 0,
      likeInner[bins[at - 2]],
      likeInner[bins[at + 3]],
      (border[at - 1] - border[at - 5]) >> 2,
      (border[at + 4] - border[at + 2]) >> 1,
      ((border[end] - border[at + 6]) / beyond) | 0,
      depthAt(overview, point[0] - outX, point[1] - outY),
      depthAt(overview, point[0] + outX, point[1] + outY),
      // A path drawn across the bib has more bib outside it.
      outerDepth,
      outerLikeBorder,
      innerLikeOuter,
      outerRoughness,
      grain,
    ]
  }
}
