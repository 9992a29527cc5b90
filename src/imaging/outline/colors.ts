/**
 * Light is on a logarithmic scale and the two tints are divided by brightness. A shadow then changes neither the tints
 * nor the height of a step in light. The tables are indexed by red + 2 × green + blue.
 */
const LEVELS = 4 * 255 + 1
const DARKNESS = 100
export const LIGHT = Float32Array.from({ length: LEVELS }, (_, level) => 100 * Math.log(1 + level / DARKNESS))
export const TINT_SCALE = Float32Array.from({ length: LEVELS }, (_, level) => 280 / (level + 1.6 * DARKNESS))

const BINS = 20
export const COLOR_BINS = BINS ** 3
/** No tint is stronger. */
export const TINT_LIMIT = 256

// A colour's bin is the sum of one entry of each table. Bins are narrow near grey, where paper and pale tables differ little.
const tintBins = (stride: number): Int16Array =>
  Int16Array.from({ length: 2 * TINT_LIMIT }, (_, index) => {
    const strength = Math.asinh((index - TINT_LIMIT) / 7) / Math.asinh(TINT_LIMIT / 7)
    return stride * Math.round((BINS - 1) / 2 + ((BINS - 3) / 2) * strength)
  })
export const RED_BINS = tintBins(BINS * BINS)
export const BLUE_BINS = tintBins(BINS)
export const LIGHT_BINS = Int16Array.from(LIGHT, (light) => 1 + Math.round((BINS - 3) * (light / LIGHT[LEVELS - 1]) ** 1.4))

export interface Histogram {
  counts: Int32Array
  total: number
}

export const emptyHistogram = (): Histogram => ({ counts: new Int32Array(COLOR_BINS), total: 0 })

const densityAt = ({ counts, total }: Histogram, bin: number): number =>
  (6 * counts[bin] +
    2 * (counts[bin - 1] + counts[bin + 1]) +
    counts[bin - BINS] +
    counts[bin + BINS] +
    counts[bin - BINS * BINS] +
    counts[bin + BINS * BINS]) /
  (total + 1)

/** For each colour of `whole`, from 0 where `part` lacks it to 1 where it is commoner in `part` than in the whole. */
export const typicality = (part: Histogram, whole: Histogram): Float32Array => {
  const table = new Float32Array(COLOR_BINS)
  const { counts } = whole
  for (let bin = 0, bins = COLOR_BINS; bin < bins; bin++) {
    if (counts[bin] > 0) table[bin] = Math.min(1, Math.sqrt(densityAt(part, bin) / densityAt(whole, bin) / 2))
  }
  return table
}
