import type { Corners, Point } from "@/types"
import { isWithinCorners } from "@/utils/shape/corners"
import { CELLS, OUTPUTS } from "./network"

const SIDE = 2 * CELLS
const FIRST_MASK_OUTPUT = 16
const SMALLEST_REGION = 6
const LEAST_PEAK = 0.1
const CENTRES = Array.from({ length: SIDE * SIDE }, (_, square): Point => [
  ((square % SIDE) + 0.5) / SIDE,
  (Math.floor(square / SIDE) + 0.5) / SIDE,
])

/** For each square of a 24 by 24 grid over the view, the probability that it is bib. */
export type Mask = Float32Array

export const maskOf = (output: Float32Array): Mask =>
  Float32Array.from({ length: SIDE * SIDE }, (_, square) => {
    const [x, y] = [square % SIDE, Math.floor(square / SIDE)]
    const logOdds = output[((y >> 1) * CELLS + (x >> 1)) * OUTPUTS + FIRST_MASK_OUTPUT + 2 * (y & 1) + (x & 1)]
    return 1 / (1 + Math.exp(-logOdds))
  })

/** The touching squares at or over the threshold, which it clears in `left`. */
const takeRegion = (left: Mask, first: number, threshold: number): number[] => {
  const region = [first]
  left[first] = 0
  for (const square of region) {
    const x = square % SIDE
    for (const next of [square - SIDE, square + SIDE, x > 0 ? square - 1 : -1, x < SIDE - 1 ? square + 1 : -1]) {
      if (!(left[next] >= threshold)) continue
      left[next] = 0
      region.push(next)
    }
  }
  return region
}

/** Each region that may be a bib, as points from 0 to 1 in the view. The likeliest is first. */
export const regionsOf = (mask: Mask): Point[][] => {
  const threshold = Math.max(LEAST_PEAK, Math.max(...mask) / 2)
  const left = mask.slice()
  const regions: number[][] = []
  left.forEach((probability, square) => {
    if (probability >= threshold) regions.push(takeRegion(left, square, threshold))
  })
  const weightOf = (region: number[]): number => region.reduce((sum, square) => sum + mask[square] ** 2, 0)
  return regions
    .filter((region) => region.length >= SMALLEST_REGION)
    .sort((a, b) => weightOf(b) - weightOf(a))
    .map((region) => region.map((square) => CENTRES[square]))
}

/** The overlap, as intersection over union, of the mask and a quadrilateral in the view. */
export const agreement = (mask: Mask, quad: Corners): number => {
  let [common, either] = [0, 0]
  mask.forEach((probability, square) => {
    const isInside = isWithinCorners(quad, CENTRES[square])
    common += isInside ? probability : 0
    either += isInside ? 1 : probability
  })
  return common / (either || 1)
}
