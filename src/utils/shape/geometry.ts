import type { Box, Corners, Point, Size } from "@/types"
import { clamp } from "@/utils/numbers"

export const WHOLE_FRAME: Box = { left: 0, top: 0, width: 1, height: 1 }

/** The size of the same shape that just fits the box. */
export const fitInside = (size: Size, box: Size): Size => {
  const scale = Math.min(box.width / size.width, box.height / size.height)
  return { width: size.width * scale, height: size.height * scale }
}

export const longEdgeOf = ({ width, height }: Size): number => {
  "worklet"
  return Math.max(width, height)
}

/** Whole pixels, shrunk to the long edge where longer, never enlarged. */
export const shrinkToEdge = (size: Size, longEdge: number): Size => {
  const scale = Math.min(1, longEdge / longEdgeOf(size))
  return { width: Math.max(1, Math.round(size.width * scale)), height: Math.max(1, Math.round(size.height * scale)) }
}

export const turnSize = ({ width, height }: Size, quarterTurns: number): Size =>
  quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width }

export const distanceBetween = (from: Point, to: Point): number => {
  "worklet"
  return Math.hypot(to[0] - from[0], to[1] - from[1])
}

/** Twice the triangle's area: positive where the three points run clockwise on a screen. */
export const turnOf = (a: Point, b: Point, c: Point): number => {
  "worklet"
  return (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0])
}

export const pointBetween = (from: Point, to: Point, fraction: number): Point => {
  "worklet"
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction]
}

/** The place on a segment that is nearest to the point, from 0 at its start to 1 at its end. */
export const fractionAlong = (point: Point, from: Point, to: Point): number => {
  "worklet"
  const dx = to[0] - from[0]
  const dy = to[1] - from[1]
  return clamp(((point[0] - from[0]) * dx + (point[1] - from[1]) * dy) / (dx * dx + dy * dy || 1), 0, 1)
}

export const nearestOnSegment = (point: Point, from: Point, to: Point): Point => {
  "worklet"
  return pointBetween(from, to, fractionAlong(point, from, to))
}

export const distanceToSegment = (point: Point, from: Point, to: Point): number => {
  "worklet"
  return distanceBetween(point, nearestOnSegment(point, from, to))
}

/** From 0..1 to pixels. */
export const scalePoint = ([x, y]: Point, size: Size): Point => {
  "worklet"
  return [x * size.width, y * size.height]
}

/** From pixels to 0..1. */
export const normalisePoint = ([x, y]: Point, size: Size): Point => [x / size.width, y / size.height]

/** A point given from 0 to 1 across the box, in the box's own units. */
export const fromBox = ([x, y]: Point, box: Box): Point => {
  "worklet"
  return [box.left + x * box.width, box.top + y * box.height]
}

/** The reverse of `fromBox`. */
export const withinBox = ([x, y]: Point, box: Box): Point => {
  "worklet"
  return [(x - box.left) / box.width, (y - box.top) / box.height]
}

/** One box from 0 to 1 across another. */
export const boxWithin = (box: Box, outer: Box): Box => {
  const [left, top] = withinBox([box.left, box.top], outer)
  return { left, top, width: box.width / outer.width, height: box.height / outer.height }
}

export const clampToPhoto = ([x, y]: Point): Point => {
  "worklet"
  return [clamp(x, 0, 1), clamp(y, 0, 1)]
}

export const isOnPhoto = ([x, y]: Point): boolean => x >= 0 && x <= 1 && y >= 0 && y <= 1

export const mapCorners = (corners: Corners, move: (corner: Point) => Point): Corners =>
  corners.map((corner) => move(corner)) as Corners

export const boundsOf = (points: Point[]): Box => {
  const xs = points.map(([x]) => x)
  const ys = points.map(([, y]) => y)
  const left = Math.min(...xs)
  const top = Math.min(...ys)
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top }
}

export const cornersOf = ({ left, top, width, height }: Box): Corners => [
  [left, top],
  [left + width, top],
  [left + width, top + height],
  [left, top + height],
]

export const meanOf = (points: Point[]): Point => [
  points.reduce((sum, point) => sum + point[0], 0) / points.length,
  points.reduce((sum, point) => sum + point[1], 0) / points.length,
]

/** For a polygon that doesn't cross itself. */
export const areaOf = (polygon: Point[]): number =>
  Math.abs(polygon.reduce((sum, point, index) => sum + turnOf(polygon[0], point, polygon[(index + 1) % polygon.length]), 0)) / 2
