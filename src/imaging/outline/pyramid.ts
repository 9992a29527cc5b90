import { AlphaType, ColorType, FilterMode, MipmapMode, type SkImage } from "@shopify/react-native-skia"
import { drawOffscreen, sizeOf, type Hold } from "@/imaging/canvas"
import type { Pixels } from "@/imaging/detect/planes"
import { PlainError } from "@/utils/failures"

const SMALLEST_LONG_EDGE = 160

/** The photo's pixels at full size, and then at each half size. */
export type Pyramid = Pixels[]

export const pixelsOf = (image: SkImage): Pixels => {
  const size = sizeOf(image)
  const rgba = image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul })
  if (!(rgba instanceof Uint8Array)) throw new PlainError("There isn't enough memory to read this image.")
  return { ...size, rgba }
}

/** Bilinear filtering at exactly half size averages each 2 by 2 pixels. `hold` has to outlast the pauses. */
export function* pyramidOf(image: SkImage, hold: Hold): Generator<void, Pyramid> {
  const pixels = pixelsOf(image)
  yield
  if (Math.max(pixels.width, pixels.height) < 2 * SMALLEST_LONG_EDGE) return [pixels]
  const half = drawOffscreen({ width: pixels.width >> 1 || 1, height: pixels.height >> 1 || 1 }, hold, (canvas) => {
    canvas.scale(0.5, 0.5)
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None)
  })
  return [pixels, ...(yield* pyramidOf(half, hold))]
}
