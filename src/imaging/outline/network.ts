import { ONE } from "./colors"

/** Weights are whole numbers, in 256ths. */
export const WEIGHT_BITS = 8

/** For each unit, a weight for each input and then its bias. */
type Layer = number[][]

/** Hidden layers of rectified units, in multiples of four, and a last layer of one unit. */
export type Network = Layer[]

/** Four units at a time, which is nearly twice as quick without a JIT. */
const activate = (layer: Layer, inputs: number[]): number[] => {
  const outputs: number[] = []
  const count = inputs.length
  const one = ONE
  const bits = WEIGHT_BITS
  for (let unit = 0; unit < layer.length; unit += 4) {
    const first = layer[unit]
    const second = layer[unit + 1]
    const third = layer[unit + 2]
    const fourth = layer[unit + 3]
    let a = first[count] * one
    let b = second[count] * one
    let c = third[count] * one
    let d = fourth[count] * one
    for (let index = 0; index < count; index++) {
      const input = inputs[index]
      if (input === 0) continue
      a += first[index] * input
      b += second[index] * input
      c += third[index] * input
      d += fourth[index] * input
    }
    outputs.push(a > 0 ? a >> bits : 0, b > 0 ? b >> bits : 0, c > 0 ? c >> bits : 0, d > 0 ? d >> bits : 0)
  }
  return outputs
}

/** The log odds of a candidate against its ray having no edge of the bib at all. */
export const logOdds = (network: Network, features: number[]): number => {
  let values = features
  for (let layer = 0; layer < network.length - 1; layer++) values = activate(network[layer], values)
  const weights = network[network.length - 1][0]
  let sum = weights[values.length] * ONE
  for (let index = 0; index < values.length; index++) sum += weights[index] * values[index]
  return sum / (ONE << WEIGHT_BITS)
}

/** A ray crosses the bib's outer edge once at most, so its candidates compete. */
export const probabilitiesOf = (scores: number[]): number[] => {
  const odds = scores.map((score) => Math.exp(Math.min(score, 30)))
  const total = odds.reduce((sum, value) => sum + value, 1)
  return odds.map((value) => value / total)
}
