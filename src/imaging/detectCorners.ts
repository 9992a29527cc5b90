import type { SkImage } from "@shopify/react-native-skia"
import type { Corners, Point, Size } from "@/types"
import { drawOffscreen, drawScaled, readRgba, sizeOf, withSkia } from "./canvas"
import { findCorners, workingSize } from "./detect/findCorners"
import type { Pixels } from "@/imaging/pixels"

export const scaledPixels = (image: SkImage, size: Size): Pixels =>
  withSkia((hold) => {
    // Mipmaps alone blur away thin margins and faint edges, so they go only as far as twice the size.
    const double = { width: 2 * size.width, height: 2 * size.height }
    const larger = drawOffscreen(double, hold, (canvas) => drawScaled(canvas, image, double))
    return { ...size, rgba: readRgba(drawOffscreen(size, hold, (canvas) => drawScaled(canvas, larger, size))) }
  })

/** `findCorners` for a decoded photo, which is read only before the first pause. */
export function* cornersIn(image: SkImage, around?: Point, mayGuess = false): Generator<void, Corners | null> {
  const size = workingSize(sizeOf(image))
  const pixels = size && scaledPixels(image, size)
  yield
  return pixels && (yield* findCorners(pixels, around, mayGuess))
}
