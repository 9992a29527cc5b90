import { activate, probabilitiesOf, weigh, type Network } from "@/imaging/outline/network"
import { randomFrom } from "@testing/scenes/random"

const HIDDEN_UNITS = [20, 12]
const STEPS = 24_000
const BATCH = 64
const FIRST_RATE = 0.008
/** Small weights and noisy features keep the network from learning the renderer's habits. */
const DECAY = 0.00008
const FEATURE_NOISE = 0.08

/** One ray: the features of its candidates one after another, and which is on the bib's edge, or -1. */
export interface Example {
  features: Float32Array
  candidates: number
  answer: number
}

const alike = (network: Network, value: number): Network => network.map((layer) => layer.map((unit) => unit.map(() => value)))

const addGradient = (gradient: Network, network: Network, inputs: number[][], error: number): void => {
  let errors = [error]
  for (let layer = network.length - 1; layer >= 0; layer--) {
    const values = inputs[layer]
    const earlier = values.map(() => 0)
    errors.forEach((blame, unit) => {
      if (blame === 0) return
      const [weights, slopes] = [network[layer][unit], gradient[layer][unit]]
      for (let index = 0; index < values.length; index++) {
        slopes[index] += blame * values[index]
        if (layer > 0 && values[index] > 0) earlier[index] += blame * weights[index]
      }
      slopes[values.length] += blame
    })
    errors = earlier
  }
}

/** Minimises the cross-entropy of each ray's choice, with Adam's step sizes. The same examples always give the same network. */
export const fitNetwork = (examples: Example[]): Network => {
  const random = randomFrom(1)
  const width = examples[0].features.length / examples[0].candidates
  const sizes = [width, ...HIDDEN_UNITS, 1]
  const network = sizes
    .slice(1)
    .map((units, layer) =>
      Array.from({ length: units }, () =>
        Array.from({ length: sizes[layer] + 1 }, () => random.around(2.5 / Math.sqrt(sizes[layer]))),
      ),
    )
  const [momentum, variance] = [alike(network, 0), alike(network, 0.01)]
  for (let step = 0; step < STEPS; step++) {
    const gradient = alike(network, 1e-12)
    for (let count = 0; count < BATCH; count++) {
      const { features, candidates, answer } = random.pick(examples)
      const shifts = Array.from({ length: width }, () => random.around(FEATURE_NOISE))
      const passes = Array.from({ length: candidates }, (_, candidate) => {
        const inputs = [shifts.map((shift, index) => shift + features[candidate * width + index])]
        HIDDEN_UNITS.forEach((__, layer) => inputs.push(activate(network[layer], inputs[layer])))
        return inputs
      })
      const scores = passes.map((inputs) => weigh(network[HIDDEN_UNITS.length][0], inputs[HIDDEN_UNITS.length]))
      probabilitiesOf(scores).forEach((probability, candidate) => {
        const error = probability - (candidate === answer ? 1 : 0)
        if (Math.abs(error) > 0.003) addGradient(gradient, network, passes[candidate], error / BATCH)
      })
    }
    const rate = FIRST_RATE * (1 - step / STEPS)
    network.forEach((units, layer) =>
      units.forEach((weights, unit) => {
        const [slopes, means, squares] = [gradient[layer][unit], momentum[layer][unit], variance[layer][unit]]
        for (let index = 0; index < weights.length; index++) {
          const pull = slopes[index] + DECAY * weights[index]
          means[index] += 0.1 * (pull - means[index])
          squares[index] += 0.005 * (pull * pull - squares[index])
          weights[index] -= (rate * means[index]) / (Math.sqrt(squares[index]) + 1e-7)
        }
      }),
    )
  }
  return network.map((layer) => layer.map((unit) => unit.map((weight) => Number(weight.toFixed(3)))))
}
