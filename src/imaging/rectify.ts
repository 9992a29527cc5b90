import { FilterMode, MipmapMode, Skia, TileMode, type SkImage, type SkPaint, type SkPath } from "@shopify/react-native-skia"
import { readRgba, sizeOf, withSkia, type Hold } from "@/imaging/canvas"
import { drawInSrgb } from "@/imaging/drawInSrgb"
import type { Corners, Point, Size } from "@/types"
import { mapCorners, scalePoint } from "@/utils/shape/geometry"
import { invertMatrix, rectangleToCorners } from "@/utils/shape/homography"

/**
 * A paint that shows the part of the photo between the corners as a rectangle of that size, seen straight on. A shader is
 * asked only for the rectangle's own pixels, so the photo's horizon can't cut it.
 */
export const rectifyingPaint = (photo: SkImage, corners: Corners, size: Size, hold: Hold, outside = TileMode.Clamp): SkPaint => {
  const pixelCorners = mapCorners(corners, (corner) => scalePoint(corner, sizeOf(photo)))
  const photoToRectangle = hold(Skia.Matrix(invertMatrix(rectangleToCorners(size, pixelCorners))))
  const paint = hold(Skia.Paint())
  paint.setShader(hold(photo.makeShaderOptions(outside, outside, FilterMode.Linear, MipmapMode.None, photoToRectangle)))
  return paint
}

/** The pixels of that rectangle. Unless told otherwise, those outside the photo are transparent. */
export const rectifiedPixels = (photo: SkImage, corners: Corners, size: Size, outside = TileMode.Decal): Uint8Array =>
  withSkia((hold) =>
    readRgba(drawInSrgb(size, hold, (canvas) => canvas.drawPaint(rectifyingPaint(photo, corners, size, hold, outside)))),
  )

/** A polygon that is given from 0 to 1 across that rectangle. */
export const pathOf = (polygon: Point[], size: Size, hold: Hold): SkPath => {
  const points = polygon.map((point) => scalePoint(point, size)).map(([x, y]) => ({ x, y }))
  return hold(hold(Skia.PathBuilder.Make()).addPoly(points, true).build())
}
