/** For each unit, a weight for each input and then its bias. */
export type Layer = number[][]

/** Hidden layers of rectified units, in multiples of four, and a last layer of one unit. */
export type Network = Layer[]

/** Four units at a time, which is nearly twice as quick without a JIT. */
export const activate = (layer: Layer, inputs: number[]): number[] => {
  const outputs: number[] = []
  const count = inputs.length
  for (let unit = 0; unit < layer.length; unit += 4) {
    const first = layer[unit]
    const second = layer[unit + 1]
    const third = layer[unit + 2]
    const fourth = layer[unit + 3]
    let a = first[count]
    let b = second[count]
    let c = third[count]
    let d = fourth[count]
    for (let index = 0; index < count; index++) {
      const input = inputs[index]
      if (input === 0) continue
      a += first[index] * input
      b += second[index] * input
      c += third[index] * input
      d += fourth[index] * input
    }
    outputs.push(a > 0 ? a : 0, b > 0 ? b : 0, c > 0 ? c : 0, d > 0 ? d : 0)
  }
  return outputs
}

export const weigh = (weights: number[], inputs: number[]): number =>
  inputs.reduce((sum, input, index) => sum + input * weights[index], weights[inputs.length])

/** The log odds of a candidate against its ray having no edge of the bib at all. */
export const logOdds = (network: Network, features: number[]): number => {
  let values = features
  for (let layer = 0; layer < network.length - 1; layer++) values = activate(network[layer], values)
  return weigh(network[network.length - 1][0], values)
}

/** A ray crosses the bib's outer edge once at most, so its candidates compete. */
export const probabilitiesOf = (scores: number[]): number[] => {
  const odds = scores.map((score) => Math.exp(Math.min(score, 30)))
  const total = odds.reduce((sum, value) => sum + value, 1)
  return odds.map((value) => value / total)
}
