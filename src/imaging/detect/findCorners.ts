import type { Box, Corners, Point, Size } from "@/types"
import { areSoundCorners, fromTopLeft, limitOverhang, WHOLE_PHOTO } from "@/utils/shape/corners"
import { areaOf, fromBox, mapCorners, normalisePoint, scalePoint, turnOf, WHOLE_FRAME, withinBox } from "@/utils/shape/geometry"
import { quadBetween, sideOf, SIDES } from "./geometry"
import { findPictureArea } from "./pictureArea"
import type { Pixels } from "@/imaging/pixels"
import { frameOf, searchAround, searchPhoto } from "./search"
import { edgesBeside } from "./snap"
import { UNIT_SQUARE } from "./view"

/** The detector is trained on photos of this many pixels. */
const WORKING_AREA = 256 * 192
const SHORTEST_PHOTO_SIDE = 32
/** A wrong shape is worse than none, unless the user has asked for one with a tap. */
const LEAST_CONFIDENCE = 0.76
const LEAST_CONFIDENCE_AT_TAP = 0.6
/** A shape under this fraction of the photo is more often a logo or a book than the bib, so it needs more. */
const SMALL_FRACTION = 0.08
const LEAST_CONFIDENCE_IF_SMALL = 0.86
/** A side that runs along the photo's border, between these fractions inside and outside it, is taken to be the border. */
const BORDER_INSIDE = 0.025
const BORDER_OUTSIDE = 0.04
/** When three sides are the border, a strip this wide beyond the fourth is more likely a band than the table. */
const LAST_SIDE_INSIDE = 0.27
const LAST_SIDE_OUTSIDE = 0.1

/** The size to scale a photo to before `findCorners` sees it, or null when it is too small or thin to hold a bib. */
export const workingSize = ({ width, height }: Size): Size | null => {
  const scale = Math.sqrt(WORKING_AREA / (width * height))
  if (Math.min(width, height) * Math.min(1, scale) < SHORTEST_PHOTO_SIDE) return null
  return { width: Math.round(width * scale), height: Math.round(height * scale) }
}

const cropped = (pixels: Pixels, area: Box): Pixels => {
  const [left, top] = scalePoint([area.left, area.top], pixels).map(Math.round)
  const [width, height] = scalePoint([area.width, area.height], pixels).map(Math.round)
  const rgba = new Uint8Array(4 * width * height)
  for (let row = 0; row < height; row++) {
    const start = 4 * ((top + row) * pixels.width + left)
    rgba.set(pixels.rgba.subarray(start, start + 4 * width), 4 * row * width)
  }
  return { width, height, rgba }
}

/** Which sides are the photo's own border, as all four are in a scan or a crop. */
const sidesOnBorder = (corners: Corners): boolean[] => {
  const within = (inside: number, outside: number): boolean[] =>
    SIDES.map((side) =>
      sideOf(corners, side).every((end) => {
        const depth = turnOf(...sideOf(WHOLE_PHOTO, side), end)
        return depth < inside && depth > -outside
      }),
    )
  const onBorder = within(BORDER_INSIDE, BORDER_OUTSIDE)
  const isCrop = onBorder.filter(Boolean).length === 3 && within(LAST_SIDE_INSIDE, LAST_SIDE_OUTSIDE).every(Boolean)
  return onBorder.map((isOn) => isOn || isCrop)
}

function* cornersWithin(photo: Pixels, area: Box, around: Point | undefined, mayGuess: boolean): Generator<void, Corners | null> {
  const pixels = cropped(photo, area)
  const best = yield* around ? searchAround(pixels, scalePoint(withinBox(around, area), pixels)) : searchPhoto(pixels)
  if (!best) return null
  const isSmall = areaOf(best.quad) < SMALL_FRACTION * pixels.width * pixels.height
  const needed = around ? LEAST_CONFIDENCE_AT_TAP : isSmall ? LEAST_CONFIDENCE_IF_SMALL : LEAST_CONFIDENCE
  if (best.confidence < needed && !mayGuess) return null

  const quad = fromTopLeft(best.quad, UNIT_SQUARE)
  const border = frameOf(pixels)
  const isBorder = sidesOnBorder(mapCorners(quad, (corner) => normalisePoint(corner, pixels)))
  const sides = (yield* edgesBeside(pixels, quad)).map((edge, side) => {
    // Where the bib spans the photo, an edge by the border is print. In a scanner's corner it is the bib's own.
    const spansPhoto = isBorder[side] && isBorder[(side + 2) % 4]
    return edge && !spansPhoto ? edge : sideOf(isBorder[side] ? border : quad, side)
  })
  const corners = mapCorners(quadBetween(sides), (corner) => limitOverhang(fromBox(normalisePoint(corner, pixels), area)))
  return areSoundCorners(corners) ? corners : null
}

/**
 * The bib's corners, clockwise from the top left, or null when unsure, unless it `mayGuess`. With `around`, it is the bib at
 * that point. Points run from 0 to 1 across the photo, and a corner may lie a little outside. It yields wherever its caller
 * may pause.
 */
export function* findCorners(photo: Pixels, around?: Point, mayGuess = false): Generator<void, Corners | null> {
  const area = findPictureArea(photo)
  const corners = yield* cornersWithin(photo, area, around, mayGuess)
  // What passed for a screenshot's bars may be the plain bands of a scanned bib.
  return corners || area.width * area.height === 1 ? corners : yield* cornersWithin(photo, WHOLE_FRAME, around, mayGuess)
}
