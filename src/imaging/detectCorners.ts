import { AlphaType, ColorType, type SkImage } from "@shopify/react-native-skia"
import type { Box, Corners, EncodedImage, Point, Size } from "@/types"
import { WHOLE_PHOTO } from "@/utils/shape/trueAspect"
import { decodeImage, drawOffscreen, drawScaled, sizeOf, withSkia } from "./canvas"
import { findCorners, workingSize } from "./detect/findCorners"
import { findPictureArea } from "./detect/pictureArea"
import type { Pixels } from "./detect/planes"
import { runInTurns } from "./detect/stages"

/** Null when Skia has no memory for them. */
export const scaledPixels = (image: SkImage, size: Size): Pixels | null =>
  withSkia((hold) => {
    // Mipmaps alone blur away thin margins and faint edges, so they go only as far as twice the size.
    const double = { width: 2 * size.width, height: 2 * size.height }
    const larger = drawOffscreen(double, hold, (canvas) => drawScaled(canvas, image, double))
    const scaled = drawOffscreen(size, hold, (canvas) => drawScaled(canvas, larger, size))
    const rgba = scaled.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul })
    return rgba instanceof Uint8Array ? { ...size, rgba } : null
  })

const pixelsOf = (image: SkImage): Pixels | null => {
  const size = workingSize(sizeOf(image))
  return size && scaledPixels(image, size)
}

/** The part of an image, from 0 to 1, that a camera took: all of it, unless it is a screenshot or has bars added. */
export const pictureAreaOf = (image: SkImage): Box => {
  const pixels = pixelsOf(image)
  return pixels ? findPictureArea(pixels) : WHOLE_PHOTO
}

/** `findCorners` for a decoded photo, which is read only before the first pause. */
export function* cornersIn(image: SkImage, around?: Point): Generator<void, Corners | null> {
  const pixels = pixelsOf(image)
  return pixels && (yield* findCorners(pixels, around))
}

/** What the detector sees of a photo, or null for one that is too small. Throws if the bytes are no image. */
export const workingPixels = (bytes: Uint8Array): Pixels | null => withSkia((hold) => pixelsOf(decodeImage(bytes, hold)))

/** The bib's corners, or null when the detector is unsure. The JavaScript thread stays free for most frames meanwhile. */
export const detectCorners = async (photo: EncodedImage): Promise<Corners | null> => {
  const pixels = workingPixels(photo.bytes)
  return pixels && runInTurns(findCorners(pixels))
}
