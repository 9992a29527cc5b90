import { FilterMode, MipmapMode, type SkImage } from "@shopify/react-native-skia"
import { drawOffscreen, readRgba, sizeOf, type Hold } from "@/imaging/canvas"
import type { Pixels } from "@/imaging/pixels"

const SMALLEST_LONG_EDGE = 160

/** The photo's pixels at full size, and then at each half size. */
export type Pyramid = Pixels[]

/** Bilinear filtering at exactly half size averages each 2 by 2 pixels. `hold` has to outlast the pauses. */
export function* pyramidOf(image: SkImage, hold: Hold): Generator<void, Pyramid> {
  const pixels = { ...sizeOf(image), rgba: readRgba(image) }
  yield
  if (Math.max(pixels.width, pixels.height) < 2 * SMALLEST_LONG_EDGE) return [pixels]
  const half = drawOffscreen({ width: pixels.width >> 1 || 1, height: pixels.height >> 1 || 1 }, hold, (canvas) => {
    canvas.scale(0.5, 0.5)
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None)
  })
  return [pixels, ...(yield* pyramidOf(half, hold))]
}
