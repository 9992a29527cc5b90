import type { Corners, Size } from "@/types"
import { clamp } from "@/utils/numbers"
import { areaOf, cornersOf, distanceBetween, mapCorners } from "@/utils/shape/geometry"
import { invertMatrix, rectangleToCorners, transformPoint } from "@/utils/shape/homography"
import type { Pixels } from "@/imaging/pixels"

/** The side, in pixels, of the square picture that the network sees. */
export const VIEW_SIDE = 96
/** Red, green, blue, and whether the pixel lies outside the photo. */
export const VIEW_CHANNELS = 4
/** The network's numbers are whole, in units of one over this. */
export const FIXED_POINT_ONE = 32

/** Room on each side of a guess, as a fraction of its mean side, in which a missed band can show. */
const MARGIN = 0.3
/** In grey levels. It keeps the grain of a blank photo from being stretched into shapes. */
const LEAST_CONTRAST = 12
export const UNIT_SQUARE: Size = { width: 1, height: 1 }

/** A part of the photo in perspective: the matrix that takes a view, from 0 to 1 each way, to the photo's pixels. */
export type ViewFrame = number[]

export const windowOn = (quad: Corners): ViewFrame => rectangleToCorners(UNIT_SQUARE, quad)

export const intoView = (window: ViewFrame, quad: Corners): Corners => outOfView(invertMatrix(window), quad)

export const outOfView = (window: ViewFrame, quad: Corners): Corners =>
  mapCorners(quad, (corner) => transformPoint(window, corner))

/** A window in which the guess stands upright in the middle. */
export const windowAround = (guess: Corners): ViewFrame => {
  const [a, b, c, d] = guess
  const margin = 2 * MARGIN * Math.sqrt(areaOf(guess))
  const across = margin / (distanceBetween(a, b) + distanceBetween(d, c))
  const down = margin / (distanceBetween(a, d) + distanceBetween(b, c))
  return windowOn(
    outOfView(windowOn(guess), cornersOf({ left: -across, top: -down, width: 1 + 2 * across, height: 1 + 2 * down })),
  )
}

/** What lies in the window, each pixel the mean of four samples. Outside the photo it is transparent. */
export function* sampleView(
  { width, height, rgba }: Pixels,
  [a, b, c, d, e, f, g, h, i]: ViewFrame,
): Generator<void, Uint8Array> {
  const side = VIEW_SIDE
  const view = new Uint8Array(side * side * 4)
  const [lastColumn, lastRow] = [width - 1, height - 1]
  for (let row = 0, byte = 0; row < side; row++) {
    const v = (row + 0.5) / side
    const x0 = b * v + c
    const y0 = e * v + f
    const depth0 = h * v + i
    for (let column = 0; column < side; column++, byte += 4) {
      const u = (column + 0.5) / side
      const depth = g * u + depth0
      const x = (a * u + x0) / depth
      const y = (d * u + y0) / depth
      if (!(x >= 0 && y >= 0 && x < width && y < height)) continue
      // A shift by two rounds down and turns pixels into bytes at once.
      const left = x < 0.6 ? 0 : (x - 0.6) << 2
      const right = (x >= lastColumn ? lastColumn : x + 0.6) << 2
      const above = (y < 0.6 ? 0 : (y - 0.6) << 2) * width
      const below = ((y >= lastRow ? lastRow : y + 0.6) << 2) * width
      const p = above + left
      const q = above + right
      const r = below + left
      const s = below + right
      view[byte] = (rgba[p] + rgba[q] + rgba[r] + rgba[s]) >> 2
      view[byte + 1] = (rgba[p + 1] + rgba[q + 1] + rgba[r + 1] + rgba[s + 1]) >> 2
      view[byte + 2] = (rgba[p + 2] + rgba[q + 2] + rgba[r + 2] + rgba[s + 2]) >> 2
      view[byte + 3] = 255
    }
    if (row % 32 === 31) yield
  }
  return view
}

/** The view as the network's input, with its brightness and contrast evened out. */
export const standardise = (view: Uint8Array): Int8Array => {
  let [count, sum, squares] = [0, 0, 0]
  // Every seventh pixel is plenty for a mean.
  for (let byte = 0; byte < view.length; byte += 28) {
    if (view[byte + 3] === 0) continue
    const grey = (view[byte] + 2 * view[byte + 1] + view[byte + 2]) >> 2
    count++
    sum += grey
    squares += grey * grey
  }
  const mean = sum / (count || 1)
  const contrast = Math.sqrt(Math.max(0, squares / (count || 1) - mean * mean)) + LEAST_CONTRAST
  const levels = Int8Array.from({ length: 256 }, (_, level) =>
    Math.round(clamp((FIXED_POINT_ONE * (level - mean)) / contrast, -127, 127)),
  )
  const input = new Int8Array(view.length)
  for (let byte = 0, end = view.length; byte < end; byte += 4) {
    if (view[byte + 3] === 0) {
      input[byte + 3] = 2 * FIXED_POINT_ONE
      continue
    }
    input[byte] = levels[view[byte]]
    input[byte + 1] = levels[view[byte + 1]]
    input[byte + 2] = levels[view[byte + 2]]
  }
  return input
}
