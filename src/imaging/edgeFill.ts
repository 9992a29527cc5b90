import { AlphaType, ColorType, Skia, type SkImage } from "@shopify/react-native-skia"
import type { Hold } from "@/imaging/canvas"
import { rectifiedPixels } from "@/imaging/rectify"
import type { Patch } from "@/utils/shape/cutPlan"
import { shrinkToEdge } from "@/utils/shape/geometry"

const LONG_EDGE = 320
/** Bands wider than this many pixels carry on into the fill. The strokes of lettering are narrower, and die out. */
const NARROWEST_BAND = 5

/** A way to walk the pixels, line by line from one side of the image to the opposite one. */
interface Sweep {
  start: number
  lineStep: number
  lines: number
  pixelStep: number
  pixels: number
}

const isMissing = (rgba: Uint8Array, pixel: number): boolean => rgba[4 * pixel + 3] < 255

/** Each missing pixel takes the median colour of the known ones near it in the line before. */
const fillAlong = (rgba: Uint8Array, { start, lineStep, lines, pixelStep, pixels }: Sweep): void => {
  const brightness = (pixel: number): number => rgba[4 * pixel] + 2 * rgba[4 * pixel + 1] + rgba[4 * pixel + 2]
  for (let line = 1; line < lines; line++) {
    for (let place = 0; place < pixels; place++) {
      const pixel = start + line * lineStep + place * pixelStep
      if (!isMissing(rgba, pixel) || isMissing(rgba, pixel - lineStep)) continue
      const known: number[] = []
      const reach = Math.min(NARROWEST_BAND, place, pixels - 1 - place)
      for (let offset = -reach; offset <= reach; offset++) {
        const neighbour = pixel - lineStep + offset * pixelStep
        if (!isMissing(rgba, neighbour)) known.push(neighbour)
      }
      const median = known.sort((one, other) => brightness(one) - brightness(other))[known.length >> 1]
      rgba.copyWithin(4 * pixel, 4 * median, 4 * median + 4)
    }
  }
}

/**
 * A small picture of a patch that reaches outside the photo, with the missing part made up. A bib's bands and borders run
 * along its sides, so they are carried straight on towards the side that lacks the most.
 */
export const filledPatch = (photo: SkImage, patch: Patch, hold: Hold): SkImage | null => {
  const { width, height } = shrinkToEdge(patch.size, LONG_EDGE)
  const rgba = rectifiedPixels(photo, patch.corners, { width, height })
  const rows = { lines: height, pixelStep: 1, pixels: width }
  const columns = { lines: width, pixelStep: width, pixels: height }
  const sweeps: Sweep[] = [
    { ...rows, start: 0, lineStep: width },
    { ...rows, start: (height - 1) * width, lineStep: -width },
    { ...columns, start: 0, lineStep: 1 },
    { ...columns, start: width - 1, lineStep: -1 },
  ]
  const missingAtEnd = ({ start, lineStep, lines, pixelStep, pixels }: Sweep): number =>
    Array.from({ length: pixels }).filter((_, place) => isMissing(rgba, start + (lines - 1) * lineStep + place * pixelStep))
      .length

  for (const sweep of sweeps.sort((one, other) => missingAtEnd(other) - missingAtEnd(one)))
    if (missingAtEnd(sweep) > 0) fillAlong(rgba, sweep)

  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }
  const filled = Skia.Image.MakeImage(info, hold(Skia.Data.fromBytes(rgba)), 4 * width)
  return filled && hold(filled)
}
