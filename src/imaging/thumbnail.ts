import type { SkImage } from "@shopify/react-native-skia"
import { decodeImage, drawOffscreen, drawScaled, encodeImage, sizeOf, withSkia, type Hold } from "@/imaging/canvas"
import type { EncodedImage, ImageExtension } from "@/types"
import { shrinkToEdge } from "@/utils/shape/geometry"
import { THUMBNAIL_EDGE } from "@/utils/images/imageLimits"

export const thumbnailOf = (image: SkImage, extension: ImageExtension, hold: Hold, longEdge = THUMBNAIL_EDGE): EncodedImage => {
  const size = shrinkToEdge(sizeOf(image), longEdge)
  return encodeImage(
    drawOffscreen(size, hold, (canvas) => drawScaled(canvas, image, size)),
    extension,
  )
}

/** A PNG gives a PNG, so a traced bib stays transparent. */
export const thumbnailFromFile = (bytes: Uint8Array, extension: ImageExtension, longEdge = THUMBNAIL_EDGE): EncodedImage =>
  withSkia((hold) => thumbnailOf(decodeImage(bytes, hold), extension, hold, longEdge))
