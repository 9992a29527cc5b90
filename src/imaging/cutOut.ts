import { ClipOp, Skia, type SkImage } from "@shopify/react-native-skia"
import { drawOffscreen, sizeOf, type Hold } from "@/imaging/canvas"
import type { Point } from "@/types"
import { scalePoint } from "@/utils/shape/geometry"

/** The part of the photo inside the outline, on a transparent background trimmed to the outline's bounds. */
export const cutOut = (photo: SkImage, outline: Point[], hold: Hold): SkImage => {
  const photoSize = sizeOf(photo)
  const points = outline.map((point) => scalePoint(point, photoSize)).map(([x, y]) => ({ x, y }))
  const path = hold(hold(Skia.PathBuilder.Make()).addPoly(points, true).build())

  const bounds = path.getBounds()
  const left = Math.floor(bounds.x)
  const top = Math.floor(bounds.y)
  const size = { width: Math.ceil(bounds.x + bounds.width) - left, height: Math.ceil(bounds.y + bounds.height) - top }
  return drawOffscreen(size, hold, (canvas) => {
    canvas.translate(-left, -top)
    canvas.clipPath(path, ClipOp.Intersect, true)
    canvas.drawImage(photo, 0, 0)
  })
}
