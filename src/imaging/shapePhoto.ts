import { Skia, type SkImage } from "@shopify/react-native-skia"
import { decodeImage, drawOffscreen, encodeImage, sizeOf, withSkia, type Hold } from "@/imaging/canvas"
import { cutOut } from "@/imaging/cutOut"
import { rectify } from "@/imaging/rectify"
import { thumbnailOf } from "@/imaging/thumbnail"
import theme from "@/theme"
import type { Box, EncodedImage, ShapeChoice, ShapedPhoto } from "@/types"
import { turnSize } from "@/utils/shape/geometry"

/** On white, since transparent pixels would turn black in a JPEG. */
const turnOnPaper = (photo: SkImage, quarterTurns: number, hold: Hold): SkImage => {
  const size = turnSize(sizeOf(photo), quarterTurns)
  return drawOffscreen(size, hold, (canvas) => {
    canvas.clear(Skia.Color(theme.colors.paper))
    canvas.translate(size.width / 2, size.height / 2)
    canvas.rotate(90 * quarterTurns, 0, 0)
    canvas.drawImage(photo, -photo.width() / 2, -photo.height() / 2)
  })
}

/** Makes a bib's three images. `placeInFrame` is given where the photo is itself a part of a larger one. */
export const shapePhoto = (
  photo: EncodedImage,
  { quarterTurns, shape }: ShapeChoice,
  placeInFrame: Box | null = null,
): ShapedPhoto =>
  withSkia((hold) => {
    const decoded = decodeImage(photo.bytes, hold)
    const isReadyToKeep = quarterTurns % 4 === 0 && photo.extension === "jpg"
    const original = isReadyToKeep ? decoded : turnOnPaper(decoded, quarterTurns, hold)

    const extension = shape.mode === "CORNERS" ? "jpg" : "png"
    const shaped = shape.mode === "CORNERS" ? rectify(original, shape.corners, hold) : cutOut(original, shape.outline, hold)
    return {
      shape,
      placeInFrame,
      image: encodeImage(shaped, extension),
      thumbnail: thumbnailOf(shaped, extension, hold),
      original: isReadyToKeep ? photo : encodeImage(original, "jpg"),
    }
  })
