import { FilterMode, MipmapMode, Skia, TileMode, type SkImage } from "@shopify/react-native-skia"
import { drawOffscreen, sizeOf, type Hold } from "@/imaging/canvas"
import type { Corners, Size } from "@/types"
import { fromTopLeft } from "@/utils/shape/corners"
import { distanceBetween, scalePoint, shrinkToEdge } from "@/utils/shape/geometry"
import { invertMatrix, rectangleToCorners } from "@/utils/shape/homography"
import { IMAGE_EDGE } from "@/utils/images/imageLimits"
import { trueAspect } from "@/utils/shape/trueAspect"

/** As large as the photo's pixels allow in both directions. */
const rectangleFor = ([topLeft, topRight, bottomRight, bottomLeft]: Corners, aspect: number): Size => {
  const widest = Math.max(distanceBetween(topLeft, topRight), distanceBetween(bottomLeft, bottomRight))
  const tallest = Math.max(distanceBetween(topLeft, bottomLeft), distanceBetween(topRight, bottomRight))
  const width = Math.min(widest, tallest * aspect)
  return shrinkToEdge({ width, height: width / aspect }, IMAGE_EDGE)
}

/** The part of the photo between the corners, as if seen straight on. */
export const rectify = (photo: SkImage, handles: Corners, hold: Hold): SkImage => {
  const photoSize = sizeOf(photo)
  const corners = fromTopLeft(handles, photoSize)
  const pixelCorners = corners.map((corner) => scalePoint(corner, photoSize)) as Corners
  const size = rectangleFor(pixelCorners, trueAspect(corners, photoSize))
  const photoToRectangle = hold(Skia.Matrix(invertMatrix(rectangleToCorners(size, pixelCorners))))

  // A shader is asked only for the rectangle's own pixels, so the photo's horizon can't cut it and its edge stays solid.
  const paint = hold(Skia.Paint())
  paint.setShader(
    hold(photo.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None, photoToRectangle)),
  )
  return drawOffscreen(size, hold, (canvas) => canvas.drawPaint(paint))
}
