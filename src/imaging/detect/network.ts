import { convolve, emptyFeatures, loadLayer, type Features, type Layer, type SavedLayer } from "./convolution"
import { FIXED_POINT_ONE, VIEW_CHANNELS, VIEW_SIDE } from "./view"
import weights from "./weights.json"

/** The output is a square of this many cells each way. */
export const CELLS = 12
/** Each cell has four log odds for each side of the bib, then four for its own quarters being bib, then four unused. */
export const OUTPUTS = 24

const listed = (input: Int8Array): Features => {
  const features = emptyFeatures(VIEW_SIDE, VIEW_CHANNELS)
  const { starts, channels, values } = features
  for (let at = 0, count = 0, end = input.length; at < end; at++) {
    if (input[at] !== 0) {
      channels[count] = at & 3
      values[count++] = input[at]
    }
    starts[(at >> 2) + 1] = count
  }
  return features
}

/** Gives each fine cell the values of the coarse cell over it, as further channels. */
const join = (fine: Features, coarse: Features): Features => {
  const joined = emptyFeatures(fine.side, fine.depth + coarse.depth)
  let count = 0
  const append = ({ starts, channels, values }: Features, cell: number, firstChannel: number): void => {
    for (let entry = starts[cell]; entry < starts[cell + 1]; entry++) {
      joined.channels[count] = firstChannel + channels[entry]
      joined.values[count++] = values[entry]
    }
  }
  for (let cell = 0; cell < fine.side ** 2; cell++) {
    append(fine, cell, 0)
    append(coarse, ((cell / fine.side) >> 1) * coarse.side + ((cell % fine.side) >> 1), fine.depth)
    joined.starts[cell + 1] = count
  }
  return joined
}

/** A layer is unpacked when it first runs, which keeps that work out of the app's start. */
const loaded = new Map<SavedLayer, Layer>()

function* through(layers: SavedLayer[], input: Features, floor = 0): Generator<void, Features> {
  let features = input
  for (const saved of layers) {
    const layer = loaded.get(saved) ?? loadLayer(saved)
    loaded.set(saved, layer)
    features = yield* convolve(features, layer, floor)
  }
  return features
}

/** A small U-Net. It takes a standardised view, and gives `OUTPUTS` numbers for each cell, row by row. */
export function* runNetwork(input: Int8Array): Generator<void, Float32Array> {
  const fine = yield* through(weights.fine, listed(input))
  const coarse = yield* through(weights.coarse, fine)
  const joined = yield* through(weights.joined.slice(0, -1), join(fine, coarse))
  const { values } = yield* through(weights.joined.slice(-1), joined, -Infinity)
  return Float32Array.from(values, (value) => value / FIXED_POINT_ONE)
}
