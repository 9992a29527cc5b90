import { ONE } from "@/imaging/outline/colors"
import { probabilitiesOf, WEIGHT_BITS, type Network } from "@/imaging/outline/network"
import { randomFrom } from "@training/scenes/random"

const BATCH = 64
const FIRST_RATE = 0.008
/** Small weights and noisy features keep the network from learning the renderer's habits. */
const DECAY = 0.00005
const FEATURE_NOISE = 0.08
const MOST_CANDIDATES = 8

/** One ray: the features of its candidates one after another, and which is on the bib's edge, or -1. */
export interface Example {
  features: Int8Array
  candidates: number
  answer: number
}

/** Each unit's weights lie in a row, and end with its bias. */
interface Layer {
  inputs: number
  units: number
  weights: Float64Array
  slopes: Float64Array
  momentum: Float64Array
  variance: Float64Array
}

const forward = ({ inputs, units, weights }: Layer, from: Float64Array, to: Float64Array, isLast: boolean): void => {
  for (let unit = 0, at = 0; unit < units; unit++) {
    let sum = 0
    for (let index = 0; index <= inputs; index++) sum += weights[at++] * from[index]
    to[unit] = isLast || sum > 0 ? sum : 0
  }
}

/** Adds to the layer's slopes, and leaves in `earlier` the errors of the layer before. */
const backward = (
  { inputs, units, weights, slopes }: Layer,
  from: Float64Array,
  errors: Float64Array,
  earlier: Float64Array,
): void => {
  earlier.fill(0)
  for (let unit = 0; unit < units; unit++) {
    const error = errors[unit]
    if (error === 0) continue
    for (let index = 0, at = unit * (inputs + 1); index <= inputs; index++, at++) {
      slopes[at] += error * from[index]
      if (from[index] > 0) earlier[index] += error * weights[at]
    }
  }
}

const descend = ({ weights, slopes, momentum, variance }: Layer, rate: number): void => {
  for (let at = 0; at < weights.length; at++) {
    const pull = slopes[at] + DECAY * weights[at]
    momentum[at] += 0.1 * (pull - momentum[at])
    variance[at] += 0.005 * (pull * pull - variance[at])
    weights[at] -= (rate * momentum[at]) / (Math.sqrt(variance[at]) + 1e-7)
  }
  slopes.fill(0)
}

/** Minimises the cross-entropy of each ray's choice, with Adam's step sizes. The same examples always give the same network. */
export const fitNetwork = (examples: Example[], hiddenUnits: number[], steps: number): Network => {
  const random = randomFrom(1)
  const width = examples[0].features.length / examples[0].candidates
  const sizes = [width, ...hiddenUnits, 1]
  const layers = sizes.slice(1).map((units, layer): Layer => {
    const filled = (value: () => number) => new Float64Array(units * (sizes[layer] + 1)).map(value)
    const weights = filled(() => random.around(2.5 / Math.sqrt(sizes[layer])))
    return {
      inputs: sizes[layer],
      units,
      weights,
      slopes: filled(() => 0),
      momentum: filled(() => 0),
      variance: filled(() => 0.01),
    }
  })
  const newValues = () => sizes.map((size) => new Float64Array(size + 1).fill(1))
  const [errors, ...values] = Array.from({ length: MOST_CANDIDATES + 1 }, newValues)
  const noise = new Float64Array(10_000).map(() => random.around(FEATURE_NOISE))

  for (let step = 0; step < steps; step++) {
    for (let count = 0; count < BATCH; count++) {
      const { features, candidates, answer } = random.pick(examples)
      const shift = Math.floor(random.between(0, noise.length - width))
      const scores = values.slice(0, candidates).map((own, candidate) => {
        for (let index = 0; index < width; index++)
          own[0][index] = features[candidate * width + index] / ONE + noise[shift + index]
        layers.forEach((layer, depth) => forward(layer, own[depth], own[depth + 1], depth === hiddenUnits.length))
        return own[layers.length][0]
      })
      probabilitiesOf(scores).forEach((probability, candidate) => {
        const error = probability - (candidate === answer ? 1 : 0)
        if (Math.abs(error) < 0.003) return
        errors[layers.length][0] = error / BATCH
        for (let depth = hiddenUnits.length; depth >= 0; depth--)
          backward(layers[depth], values[candidate][depth], errors[depth + 1], errors[depth])
      })
    }
    for (const layer of layers) descend(layer, FIRST_RATE * (1 - step / steps))
  }
  return layers.map(({ inputs, units, weights }) =>
    Array.from({ length: units }, (_, unit) =>
      Array.from(
        weights.subarray(unit * (inputs + 1), (unit + 1) * (inputs + 1)),
        (weight) => Math.round(weight * 2 ** WEIGHT_BITS) || 1,
      ),
    ),
  )
}
