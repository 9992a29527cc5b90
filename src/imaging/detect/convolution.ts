import { Buffer } from "buffer"

// Without a JIT every operation costs about the same, so this does as few as it can. It visits only the inputs that aren't
// zero, which are about a third, and one multiplication serves three outputs, whose whole-number sums share a double.

/** The range of one sum. Three of them fit in a double's 53 bits, and training scales the weights to stay within it. */
const LANE = 200_000
const LANES = 3
/** The doubles that one pass over the inputs adds to. */
const SUMS = 8
const OUTPUTS_PER_PASS = LANES * SUMS
const ALL_LANES_AT_ZERO = (LANE / 2) * (1 + LANE + LANE * LANE)

/** A layer as training saves it. */
export interface SavedLayer {
  kernel: number
  stride: number
  dilation: number
  gains: number[]
  biases: number[]
  /** Signed bytes in base 64, by kernel row, kernel column, input and output. */
  weights: string
}

export interface Layer extends Omit<SavedLayer, "weights"> {
  inputs: number
  /** For each pass, the packed weights of each place in the kernel and each input. */
  passes: Float64Array[]
}

/** A square of cells that lists only its values other than zero. Those of cell n are from `starts[n]` to `starts[n + 1]`. */
export interface Features {
  side: number
  depth: number
  starts: Int32Array
  channels: Uint8Array
  values: Int16Array
}

export const emptyFeatures = (side: number, depth: number): Features => ({
  side,
  depth,
  starts: new Int32Array(side * side + 1),
  channels: new Uint8Array(side * side * depth),
  values: new Int16Array(side * side * depth),
})

export const loadLayer = ({ weights, ...layer }: SavedLayer): Layer => {
  const bytes = new Int8Array(Buffer.from(weights, "base64"))
  const outputs = layer.gains.length
  const rows = bytes.length / outputs
  const passes = Array.from({ length: outputs / OUTPUTS_PER_PASS }, (_, pass) => {
    const packed = new Float64Array(rows * SUMS)
    for (let row = 0, at = 0; row < rows; row++) {
      for (let byte = row * outputs + pass * OUTPUTS_PER_PASS, end = at + SUMS; at < end; at++, byte += LANES) {
        packed[at] = (bytes[byte] * LANE + bytes[byte + 1]) * LANE + bytes[byte + 2]
      }
    }
    return packed
  })
  return { ...layer, inputs: rows / layer.kernel ** 2, passes }
}

/** Keeps the outputs above `floor`: 0 rectifies them, and minus infinity keeps them all. */
export function* convolve({ side, starts, channels, values }: Features, layer: Layer, floor: number): Generator<void, Features> {
  const { kernel, stride, dilation, inputs, passes, gains, biases } = layer
  const output = emptyFeatures(side / stride, gains.length)
  const { channels: outputChannels, values: outputValues } = output
  const padding = kernel === stride ? 0 : dilation * (kernel >> 1)
  const sums = new Float64Array(SUMS)
  const lane = LANE
  const twoLanes = LANE * LANE
  const offsets = biases.map((bias, channel) => bias - (gains[channel] * LANE) / 2)
  let count = 0

  const computeCell = (top: number, left: number): void => {
    for (let pass = 0, channel = 0; pass < passes.length; pass++) {
      const weights = passes[pass]
      let a = ALL_LANES_AT_ZERO,
        b = a,
        c = a,
        d = a,
        e = a,
        f = a,
        g = a,
        h = a
      for (let down = 0, y = top; down < kernel; down++, y += dilation) {
        if (y < 0 || y >= side) continue
        for (let across = 0, x = left; across < kernel; across++, x += dilation) {
          if (x < 0 || x >= side) continue
          const base = (down * kernel + across) * inputs
          for (let entry = starts[y * side + x], end = starts[y * side + x + 1]; entry < end; entry++) {
            const value = values[entry]
            const at = (base + channels[entry]) << 3
            a += value * weights[at]
            b += value * weights[at + 1]
            c += value * weights[at + 2]
            d += value * weights[at + 3]
            e += value * weights[at + 4]
            f += value * weights[at + 5]
            g += value * weights[at + 6]
            h += value * weights[at + 7]
          }
        }
      }
      sums.set([a, b, c, d, e, f, g, h])
      for (let at = 0; at < SUMS; at++) {
        for (let rest = sums[at], place = twoLanes; place >= 1; place /= lane, channel++) {
          const sum = (rest / place) | 0
          rest -= sum * place
          const value = sum * gains[channel] + offsets[channel]
          if (value < floor + 0.5) continue
          outputChannels[count] = channel
          outputValues[count++] = value < 0 ? value - 0.5 : value + 0.5
        }
      }
    }
  }

  for (let row = 0, cell = 0; row < output.side; row++) {
    for (let column = 0; column < output.side; column++) {
      computeCell(row * stride - padding, column * stride - padding)
      output.starts[++cell] = count
    }
    yield
  }
  return output
}
