import type { Box, Corners, Point, Shape, Size } from "@/types"
import { IMAGE_EDGE } from "@/utils/images/imageLimits"
import { clamp } from "@/utils/numbers"
import { fromTopLeft } from "@/utils/shape/corners"
import {
  boundsOf,
  clampToPhoto,
  cornersOf,
  distanceBetween,
  longEdgeOf,
  mapCorners,
  scalePoint,
  shrinkToEdge,
  turnOf,
  boxWithin,
  withinBox,
} from "@/utils/shape/geometry"
import { invertMatrix, rectangleToCorners, transformPoint } from "@/utils/shape/homography"
import { roundPoint } from "@/utils/shape/outline"
import { trueAspect } from "@/utils/shape/trueAspect"
import { mapShape } from "@/utils/shape/turns"

/** A rectangle on the bib's plane: its corners on the photo, from 0 to 1, and its size in the photo's pixels. */
export interface Patch {
  corners: Corners
  size: Size
}

/** What a shape takes from its photo. */
export interface Cut extends Patch {
  /** From 0 to 1 across the patch. Null keeps all of it. */
  mask: Point[] | null
  /** How many times its size a slanted patch can be drawn before it is enlarged in both directions. */
  leeway: number
}

const UNIT: Size = { width: 1, height: 1 }
/** How far a straightened outline may reach beyond its corners, in their own widths and heights. */
const MOST_REACH = 1
/** The least that an original keeps on each side of the bib, as a fraction of the bib, so that its shape can be widened later. */
const LEAST_SURROUND = 0.025
/** What is left of an original without that surround and the trimmed slivers. */
const FILLS_ORIGINAL = 0.9

/** A part of a patch, given from 0 to 1 across it. The part may reach beyond it. */
export const partOf = ({ corners, size }: Patch, part: Box): Patch => {
  const toPhoto = rectangleToCorners(UNIT, corners)
  return {
    corners: mapCorners(cornersOf(part), (corner) => transformPoint(toPhoto, corner)),
    size: { width: size.width * part.width, height: size.height * part.height },
  }
}

const flatten = (outline: Point[], corners: Corners): Point[] => {
  const toPatch = invertMatrix(rectangleToCorners(UNIT, corners))
  return outline.map((point) => transformPoint(toPatch, point))
}

/** False where the outline strays towards the horizon of the corners' plane, and would be stretched without limit. */
export const canStraighten = (outline: Point[], corners: Corners): boolean => {
  const flat = flatten(outline, corners)
  const patch = partOf({ corners, size: UNIT }, boundsOf(flat)).corners
  return (
    flat.every(([x, y]) => Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5)) <= 0.5 + MOST_REACH) &&
    patch.every((corner, index) => turnOf(corner, patch[(index + 1) % 4], patch[(index + 2) % 4]) > 0)
  )
}

/** In its true proportions, and as large as the photo's pixels allow in both directions. */
const cutBetween = (handles: Corners, photo: Size, picture: Box): Cut => {
  const corners = fromTopLeft(handles, photo)
  const aspect = trueAspect(corners, photo, picture)
  const [topLeft, topRight, bottomRight, bottomLeft] = corners.map((corner) => scalePoint(corner, photo))
  const widest = Math.max(distanceBetween(topLeft, topRight), distanceBetween(bottomLeft, bottomRight))
  const tallest = Math.max(distanceBetween(topLeft, bottomLeft), distanceBetween(topRight, bottomRight))
  const width = Math.min(widest, tallest * aspect)
  return { corners, size: { width, height: width / aspect }, mask: null, leeway: Math.max(widest, tallest * aspect) / width }
}

/** The smallest box of whole pixels round the points, which are in pixels too. */
const wholePixelsAround = (points: Point[]): Box => {
  const bounds = boundsOf(points)
  const left = Math.floor(bounds.left)
  const top = Math.floor(bounds.top)
  return {
    left,
    top,
    width: Math.ceil(bounds.left + bounds.width) - left || 1,
    height: Math.ceil(bounds.top + bounds.height) - top || 1,
  }
}

const inFractions = (pixels: Box, photo: Size): Box => boxWithin(pixels, { ...photo, left: 0, top: 0 })

/** `picture` is the camera's frame, from 0 to 1 across the photo. */
export const planCut = (shape: Shape, photo: Size, picture: Box): Cut => {
  if (shape.mode === "CORNERS") return cutBetween(shape.corners, photo, picture)

  const { outline, straightening } = shape
  if (straightening?.isOn && canStraighten(outline, straightening.corners)) {
    const patch = cutBetween(straightening.corners, photo, picture)
    const flat = flatten(outline, patch.corners)
    const bounds = boundsOf(flat)
    return { ...patch, ...partOf(patch, bounds), mask: flat.map((point) => withinBox(point, bounds)) }
  }
  // On whole pixels, so that they are copied and not resampled.
  const pixels = wholePixelsAround(outline.map((point) => scalePoint(point, photo)))
  const bounds = inFractions(pixels, photo)
  return { corners: cornersOf(bounds), size: pixels, mask: outline.map((point) => withinBox(point, bounds)), leeway: 1 }
}

/**
 * In whole pixels. A bib that is cut again keeps the long edge that it had, as far as the cut's leeway goes. One that fills
 * its original was shrunk with it to leave a surround, and gets that back too.
 */
export const savedSize = ({ corners, size, leeway }: Cut, photo: Size, wantedEdge: number): Size => {
  const span = longEdgeOf(boundsOf(corners.map((corner) => scalePoint(corner, photo))))
  const scale = clamp(wantedEdge / longEdgeOf(size), 1, span > FILLS_ORIGINAL * IMAGE_EDGE ? Infinity : leeway)
  return shrinkToEdge({ width: scale * size.width, height: scale * size.height }, IMAGE_EDGE)
}

/** The part of the photo to keep as the original, from 0 to 1: as much as fits without leaving the bib softer than its cut. */
export const planOriginal = (shape: Shape, cut: Size, photo: Size): Box => {
  const points = shape.mode === "CORNERS" ? shape.corners.map(clampToPhoto) : shape.outline
  const bib = boundsOf(points.map((point) => scalePoint(point, photo)))
  const longEdge = Math.max(IMAGE_EDGE, longEdgeOf(cut), longEdgeOf(bib) * (1 + 2 * LEAST_SURROUND))
  const centred = (start: number, length: number, limit: number): [start: number, length: number] => {
    const kept = Math.min(limit, Math.ceil(longEdge))
    return [clamp(Math.round(start + (length - kept) / 2), 0, limit - kept), kept]
  }
  const [left, width] = centred(bib.left, bib.width, photo.width)
  const [top, height] = centred(bib.top, bib.height, photo.height)
  return inFractions({ left, top, width, height }, photo)
}

/** The same shape, from 0 to 1 across a part of its photo that holds it. */
export const shapeOnPart = (shape: Shape, part: Box): Shape => {
  const moved = mapShape(shape, (point) => roundPoint(withinBox(point, part)))
  return moved.mode === "TRACE" ? { ...moved, outline: moved.outline.map(clampToPhoto) } : moved
}
