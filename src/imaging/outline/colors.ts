// Everything that is worked out for each pixel or candidate is a whole number, which is twice as quick without a JIT.

/** The whole number that stands for 1 in a fraction. */
export const ONE = 64

/**
 * Light is on a logarithmic scale and the two tints are divided by brightness. A shadow then changes neither the tints
 * nor the height of a step in light. The tables are indexed by red + 2 × green + blue.
 */
const LEVELS = 4 * 255 + 1
const DARKNESS = 100
export const LIGHT = Int16Array.from({ length: LEVELS }, (_, level) => 200 * Math.log(1 + level / DARKNESS))
/** In 4096ths, for a difference of channels that is summed over four pixels. */
export const TINT_SCALE = Int16Array.from({ length: LEVELS }, (_, level) => (4096 * 140) / (level + 1.6 * DARKNESS))

const BINS = 20
/** No tint is stronger. */
export const TINT_LIMIT = 512

// A colour's bin is the sum of one entry of each table. Bins are narrow near grey, where paper and pale tables differ little.
const tintBins = (stride: number): Int16Array =>
  Int16Array.from({ length: 2 * TINT_LIMIT }, (_, index) => {
    const strength = Math.asinh((index - TINT_LIMIT) / 14) / Math.asinh(TINT_LIMIT / 14)
    return stride * Math.round((BINS - 1) / 2 + ((BINS - 3) / 2) * strength)
  })
export const RED_BINS = tintBins(BINS * BINS)
export const BLUE_BINS = tintBins(BINS)
export const LIGHT_BINS = LIGHT.map((light) => 1 + Math.round((BINS - 3) * (light / LIGHT[LEVELS - 1]) ** 1.4))

export interface Histogram {
  counts: Int32Array
  total: number
  /** The bins that aren't empty. */
  used: number[]
}

/** Of the cells in every `rowLength` that lie from `first` up to `last`. */
export const histogramOf = (bins: Int16Array, rowLength = bins.length, first = 0, last = rowLength): Histogram => {
  const counts = new Int32Array(BINS ** 3)
  const used: number[] = []
  for (let start = 0; start < bins.length; start += rowLength) {
    for (let index = start + first, end = start + last; index < end; index++) {
      if (counts[bins[index]]++ === 0) used.push(bins[index])
    }
  }
  return { counts, total: (bins.length / rowLength) * (last - first), used }
}

const countNear = (counts: Int32Array, bin: number): number =>
  6 * counts[bin] +
  2 * (counts[bin - 1] + counts[bin + 1]) +
  counts[bin - BINS] +
  counts[bin + BINS] +
  counts[bin - BINS * BINS] +
  counts[bin + BINS * BINS]

/** For each colour of `whole`, from 0 where `part` lacks it to ONE where it is twice as common in `part` as in the whole. */
export const typicality = (part: Histogram, whole: Histogram): Uint8Array => {
  const table = new Uint8Array(BINS ** 3)
  const scale = whole.total / part.total / 2
  for (const bin of whole.used) {
    const count = countNear(part.counts, bin)
    if (count > 0) table[bin] = ONE * Math.min(1, Math.sqrt((scale * count) / countNear(whole.counts, bin)))
  }
  return table
}
