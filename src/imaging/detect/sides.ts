import type { Corners, Point } from "@/types"
import { quadBetween, sideOf, SIDES, type Line } from "./geometry"
import { CELLS, OUTPUTS } from "./network"

const BINS_PER_CELL = 4
const BINS = BINS_PER_CELL * CELLS
/** A side may slope by this many bins from one cell to the next. */
const SLOPES = Array.from({ length: 15 }, (_, step) => (step - 7) * 0.18)
/** No one cell can veto a line, since a medal may hide the side there. */
const LEAST_PROBABILITY = 0.01
const NEAR_BINS = 2

/** A place along a side, where the side crosses it, and how much to trust that. */
export interface Crossing {
  along: number
  across: number
  weight: number
}

/** Weighted least squares. Gives `across` for any `along`. */
export const lineThrough = (crossings: Crossing[]): ((along: number) => number) => {
  const total = (term: (crossing: Crossing) => number): number => crossings.reduce((sum, one) => sum + one.weight * term(one), 0)
  const [meanAlong, meanAcross] = [total(({ along }) => along) / total(() => 1), total(({ across }) => across) / total(() => 1)]
  const slope = total(({ along, across }) => (along - meanAlong) * across) / total(({ along }) => (along - meanAlong) ** 2)
  return (along) => meanAcross + slope * (along - meanAlong)
}

/** The probability that a side crosses this column of cells, or this row, in each bin. */
const probabilitiesAt = (output: Float32Array, side: number, station: number): number[] => {
  const odds: number[] = []
  let total = 0
  for (let step = 0; step < CELLS; step++) {
    const first = (side % 2 === 0 ? step * CELLS + station : station * CELLS + step) * OUTPUTS + BINS_PER_CELL * side
    for (let bin = 0; bin < BINS_PER_CELL; bin++) total += odds[odds.push(Math.exp(output[first + bin])) - 1]
  }
  return odds.map((value) => value / total)
}

const fitSide = (output: Float32Array, side: number, [from, to]: Line): { line: Line; certainty: number } => {
  const axis = side % 2
  const middle = Math.min(CELLS - 2.5, Math.max(1.5, ((from[axis] + to[axis]) / 2) * CELLS - 0.5))
  const reach = Math.max(1.5, (Math.abs(to[axis] - from[axis]) / 2) * CELLS)
  const stations = Array.from({ length: CELLS }, (_, station) => station).filter((station) => Math.abs(station - middle) <= reach)
  const probabilities = stations.map((station) => probabilitiesAt(output, side, station))
  const logs = probabilities.map((bins) => bins.map((probability) => Math.log(1 + probability / LEAST_PROBABILITY)))

  let best = { score: -1, bins: stations }
  for (const slope of SLOPES) {
    const shifts = stations.map((station) => Math.round(slope * (station - middle)))
    for (let bin = 0; bin < BINS; bin++) {
      let score = 0
      for (let at = 0; at < shifts.length; at++) score += logs[at][bin + shifts[at]] ?? 0
      if (score > best.score) best = { score, bins: shifts.map((shift) => bin + shift) }
    }
  }

  const crossings = stations.map((station, at): Crossing => {
    let [weight, moment] = [1e-6, 0]
    for (let step = -NEAR_BINS; step <= NEAR_BINS; step++) {
      const probability = probabilities[at][best.bins[at] + step] ?? 0
      weight += probability
      moment += probability * step
    }
    return { along: (station + 0.5) / CELLS, across: (best.bins[at] + 0.5 + moment / weight) / BINS, weight }
  })
  const acrossAt = lineThrough(crossings)
  const pointAt = (along: number): Point => (axis === 0 ? [along, acrossAt(along)] : [acrossAt(along), along])
  return { line: [pointAt(0), pointAt(1)], certainty: crossings.reduce((sum, { weight }) => sum + weight, 0) / crossings.length }
}

/** The likeliest straight sides in a view around a guess, and the probability that a side lies about there. All is from 0 to 1. */
export const fitSides = (output: Float32Array, guess: Corners): { quad: Corners; certainty: number } => {
  const fits = SIDES.map((side) => fitSide(output, side, sideOf(guess, side)))
  return {
    quad: quadBetween(fits.map(({ line }) => line)),
    certainty: fits.reduce((product, fit) => product * fit.certainty, 1) ** 0.25,
  }
}
