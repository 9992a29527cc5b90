import { Buffer } from "buffer"
import * as fc from "fast-check"
import { convolve, emptyFeatures, loadLayer } from "@/imaging/detect/convolution"
import { runAtOnce } from "@testing/runAtOnce"
import { randomFrom } from "@training/scenes/random"

const [SIDE, INPUTS, OUTPUTS] = [4, 3, 48]

describe("convolve", () => {
  it("gives exactly what a plain convolution gives, although three sums share each number", () => {
    const shapes = fc.constantFrom([3, 1, 1, 1], [3, 2, 1, 1], [3, 1, 2, 2], [4, 4, 1, 0], [1, 1, 1, 0])
    fc.assert(
      fc.property(shapes, fc.nat(), fc.constantFrom(0, -Infinity), ([kernel, stride, dilation, padding], seed, floor) => {
        const random = randomFrom(seed)
        const weights = Int8Array.from({ length: kernel * kernel * INPUTS * OUTPUTS }, () => random.between(-127, 127))
        const biases = Array.from({ length: OUTPUTS }, () => Math.round(random.around(50)))
        const input = emptyFeatures(SIDE, INPUTS)
        input.values.set(input.values.map(() => random.around(20)))
        input.channels.set(input.channels.map((_, at) => at % INPUTS))
        input.starts.set(input.starts.map((_, cell) => cell * INPUTS))
        const saved = {
          kernel,
          stride,
          dilation,
          biases,
          gains: biases.map(() => 1),
          weights: Buffer.from(weights.buffer).toString("base64"),
        }
        const { side, starts, channels, values } = runAtOnce(convolve(input, loadLayer(saved), floor))

        for (let cell = 0; cell < side * side; cell++) {
          const expected = [...biases]
          weights.forEach((weight, at) => {
            const place = Math.floor(at / OUTPUTS / INPUTS)
            const x = (cell % side) * stride - padding + (place % kernel) * dilation
            const y = Math.floor(cell / side) * stride - padding + Math.floor(place / kernel) * dilation
            if (Math.min(x, y) < 0 || Math.max(x, y) >= SIDE) return
            expected[at % OUTPUTS] += weight * input.values[(y * SIDE + x) * INPUTS + (Math.floor(at / OUTPUTS) % INPUTS)]
          })
          const actual = biases.map(() => 0)
          for (let entry = starts[cell]; entry < starts[cell + 1]; entry++) actual[channels[entry]] = values[entry]
          expect(actual).toEqual(expected.map((value) => Math.max(floor, value)))
        }
      }),
      { numRuns: 20 },
    )
  })
})
