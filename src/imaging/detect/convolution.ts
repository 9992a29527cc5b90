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

/** The weights from one input to a pass's outputs. Named fields are quicker to read than an array's. */
type Packed = Record<"a" | "b" | "c" | "d" | "e" | "f" | "g" | "h", number>

export interface Layer extends Omit<SavedLayer, "weights"> {
  inputs: number
  /** For each pass, the packed weights of each place in the kernel and each input. */
  passes: Packed[][]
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
  const pack = (byte: number): number => (bytes[byte] * LANE + bytes[byte + 1]) * LANE + bytes[byte + 2]
  const passes = Array.from({ length: outputs / OUTPUTS_PER_PASS }, (_, pass) =>
    Array.from({ length: rows }, (__, row): Packed => {
      const at = row * outputs + pass * OUTPUTS_PER_PASS
      return {
        a: pack(at),
        b: pack(at + 3),
        c: pack(at + 6),
        d: pack(at + 9),
        e: pack(at + 12),
        f: pack(at + 15),
        g: pack(at + 18),
        h: pack(at + 21),
      }
    }),
  )
  return { ...layer, inputs: rows / layer.kernel ** 2, passes }
}

/** Adds up one pass for the kernel whose first cell is at `top` and `left`. */
const addUp = (input: Features, layer: Layer, weights: Packed[], top: number, left: number): number[] => {
  const { side, starts, channels, values } = input
  const { kernel, dilation, inputs } = layer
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
      const cell = y * side + x
      for (let entry = starts[cell], end = starts[cell + 1]; entry < end; entry++) {
        const value = values[entry]
        const weight = weights[base + channels[entry]]
        a += value * weight.a
        b += value * weight.b
        c += value * weight.c
        d += value * weight.d
        e += value * weight.e
        f += value * weight.f
        g += value * weight.g
        h += value * weight.h
      }
    }
  }
  return [a, b, c, d, e, f, g, h]
}

/** Keeps the outputs above `floor`: 0 rectifies them, and minus infinity keeps them all. */
export function* convolve(input: Features, layer: Layer, floor: number): Generator<void, Features> {
  const { kernel, stride, dilation, passes, gains, biases } = layer
  const output = emptyFeatures(input.side / stride, gains.length)
  const { side, starts, channels, values } = output
  const padding = kernel === stride ? 0 : dilation * (kernel >> 1)
  const [lane, twoLanes, least] = [LANE, LANE * LANE, floor + 0.5]
  const offsets = biases.map((bias, channel) => bias - (gains[channel] * LANE) / 2)
  for (let row = 0, cell = 0, count = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      for (let pass = 0, channel = 0; pass < passes.length; pass++) {
        const sums = addUp(input, layer, passes[pass], row * stride - padding, column * stride - padding)
        for (let at = 0; at < SUMS; at++) {
          for (
            let rest = sums[at], place = twoLanes, end = channel + LANES;
            channel < end;
            channel++, place = place === lane ? 1 : lane
          ) {
            const sum = (rest / place) | 0
            rest -= sum * place
            const value = sum * gains[channel] + offsets[channel]
            if (value < least) continue
            channels[count] = channel
            values[count++] = value < 0 ? value - 0.5 : value + 0.5
          }
        }
      }
      starts[++cell] = count
    }
    yield
  }
  return output
}
