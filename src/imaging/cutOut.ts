import {
  BlendMode,
  ClipOp,
  Skia,
  StrokeJoin,
  TileMode,
  type SkCanvas,
  type SkColorFilter,
  type SkImage,
  type SkPaint,
  type SkPath,
} from "@shopify/react-native-skia"
import { drawScaled, type Hold } from "@/imaging/canvas"
import { drawInSrgb } from "@/imaging/drawInSrgb"
import { filledPatch } from "@/imaging/edgeFill"
import { pathOf, rectifyingPaint } from "@/imaging/rectify"
import theme from "@/theme"
import type { Point, Size } from "@/types"
import type { Cut, Patch } from "@/utils/shape/cutPlan"
import { longEdgeOf } from "@/utils/shape/geometry"

/** Less of an overhang than this is a rounding error. */
const SLACK = 1e-4
/** Along an outline, bib and table blur into each other over this fraction of the bib, and at least this many pixels. */
const RIM = 0.002
const NARROWEST_RIM = 2
const DIAGONALS: Point[] = [
  [-1, -1],
  [1, 1],
  [1, -1],
  [-1, 1],
]

/** How a cut is drawn. */
export interface Finish {
  size: Size
  /** Whether the photo is a cut-out. */
  isTransparent: boolean
  colorFilter: SkColorFilter | null
}

const cutRectangle = (photo: SkImage, patch: Patch, { size, colorFilter }: Finish, hold: Hold): SkImage => {
  const overhangs = patch.corners.flat().some((value) => value < -SLACK || value > 1 + SLACK)
  const fill = overhangs ? filledPatch(photo, patch, hold) : null
  const paint = rectifyingPaint(photo, patch.corners, size, hold, fill ? TileMode.Decal : TileMode.Clamp)
  paint.setColorFilter(colorFilter)
  return drawInSrgb(size, hold, (canvas) => {
    // Transparent pixels would turn black in a JPEG.
    canvas.drawColor(Skia.Color(theme.colors.paper))
    if (fill) drawScaled(canvas, fill, size, paint)
    canvas.drawPaint(paint)
  })
}

/** The colours just inside the rim are spread over it, which keeps the whole shape and none of the table. */
const repaintRim = (canvas: SkCanvas, path: SkPath, paint: SkPaint, width: number, hold: Hold): void => {
  const rim = Skia.Path.Stroke(path, { width: 2 * width, join: StrokeJoin.Round })
  if (!rim) return
  hold(rim)
  const shift = Math.ceil(width) + 1
  for (const [across, down] of DIAGONALS) {
    canvas.save()
    canvas.clipPath(rim, ClipOp.Intersect, false)
    canvas.translate(across * shift, down * shift)
    canvas.clipPath(rim, ClipOp.Difference, false)
    canvas.drawPath(path, paint)
    canvas.restore()
  }
}

/** The bib as it is saved: a rectangle, or what the mask keeps on a transparent background. */
export const cutOut = (photo: SkImage, cut: Cut, finish: Finish, hold: Hold): SkImage => {
  if (!cut.mask) return cutRectangle(photo, cut, finish, hold)
  const { size, isTransparent, colorFilter } = finish
  const path = pathOf(cut.mask, size, hold)
  const paint = rectifyingPaint(photo, cut.corners, size, hold)
  paint.setColorFilter(colorFilter)
  return drawInSrgb(size, hold, (canvas) => {
    canvas.drawPath(path, paint)
    // A cut-out has no table to hide.
    if (isTransparent) return
    repaintRim(canvas, path, paint, Math.max(NARROWEST_RIM, RIM * longEdgeOf(size)), hold)
    // Last, the outside is erased with a smooth edge.
    canvas.clipPath(path, ClipOp.Difference, true)
    canvas.drawColor(Skia.Color(theme.colors.paper), BlendMode.DstOut)
  })
}
