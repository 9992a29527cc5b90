import type { Box, Point, Size } from "@/types"
import { clamp } from "@/utils/numbers"

const LEAST_MAX_SCALE = 3

/** A picture scaled about its own centre, and then moved by x and y. */
export interface Zoom {
  scale: number
  x: number
  y: number
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 }

/** A picture where it lies before any zoom, and the frame through which it is seen. */
export interface ZoomLayout {
  picture: Box
  frame: Size
  maxScale: number
}

/** The midpoint between two fingers, in the frame, and how far they are apart. */
export interface Pinch {
  focus: Point
  span: number
}

export const pinchOf = ([one, other]: { x: number; y: number }[]): Pinch => {
  "worklet"
  return {
    focus: [(one.x + other.x) / 2, (one.y + other.y) / 2],
    span: Math.max(1, Math.hypot(one.x - other.x, one.y - other.y)),
  }
}

export type Range = [min: number, max: number]

/** Close enough to give each stored pixel a point of its own. */
export const maxScaleOf = (stored: Size, picture: Size): number => Math.max(LEAST_MAX_SCALE, stored.width / picture.width)

const rangeAlong = (start: number, length: number, frameLength: number, scale: number): Range => {
  "worklet"
  const centre = start + length / 2
  const half = (length * scale) / 2
  if (2 * half > frameLength) return [frameLength - half - centre, half - centre]
  const shift = clamp(centre, half, frameLength - half) - centre
  return [shift, shift]
}

/** How far the picture may be moved: it covers the frame where it is large enough, and else lies whole within it. */
export const panRanges = ({ picture, frame }: ZoomLayout, scale: number): { x: Range; y: Range } => {
  "worklet"
  return {
    x: rangeAlong(picture.left, picture.width, frame.width, scale),
    y: rangeAlong(picture.top, picture.height, frame.height, scale),
  }
}

/** The zoom at another scale, with the spot that lay under `from` now under `to`. */
export const rescaled = (zoom: Zoom, { picture }: ZoomLayout, scale: number, from: Point, to: Point): Zoom => {
  "worklet"
  const growth = scale / zoom.scale
  const centreX = picture.left + picture.width / 2
  const centreY = picture.top + picture.height / 2
  return {
    scale,
    x: to[0] - centreX - (from[0] - centreX - zoom.x) * growth,
    y: to[1] - centreY - (from[1] - centreY - zoom.y) * growth,
  }
}

/** Where a zoom comes to rest when the fingers have taken it past its limits. */
export const withinLimits = (zoom: Zoom, layout: ZoomLayout, focus: Point): Zoom => {
  "worklet"
  const { scale, x, y } = rescaled(zoom, layout, clamp(zoom.scale, 1, layout.maxScale), focus, focus)
  const ranges = panRanges(layout, scale)
  return { scale, x: clamp(x, ranges.x[0], ranges.x[1]), y: clamp(y, ranges.y[0], ranges.y[1]) }
}
