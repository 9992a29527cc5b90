import type { Point, Size } from "@/types"
import { clamp } from "@/utils/numbers"

/** The size of the same shape that just fits the box. */
export const fitInside = (size: Size, box: Size): Size => {
  const scale = Math.min(box.width / size.width, box.height / size.height)
  return { width: size.width * scale, height: size.height * scale }
}

/** Whole pixels, shrunk to the long edge where longer, never enlarged. */
export const shrinkToEdge = (size: Size, longEdge: number): Size => {
  const scale = Math.min(1, longEdge / Math.max(size.width, size.height))
  return { width: Math.max(1, Math.round(size.width * scale)), height: Math.max(1, Math.round(size.height * scale)) }
}

export const distanceBetween = (from: Point, to: Point): number => {
  "worklet"
  return Math.hypot(to[0] - from[0], to[1] - from[1])
}

/** Twice the triangle's area: positive where the three points run clockwise on a screen. */
export const turnOf = (a: Point, b: Point, c: Point): number => {
  "worklet"
  return (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0])
}

export const pointBetween = (from: Point, to: Point, share: number): Point => {
  "worklet"
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share]
}

/** From 0..1 to pixels. */
export const scalePoint = ([x, y]: Point, size: Size): Point => {
  "worklet"
  return [x * size.width, y * size.height]
}

export const clampToPhoto = ([x, y]: Point): Point => {
  "worklet"
  return [clamp(x, 0, 1), clamp(y, 0, 1)]
}

export const isOnPhoto = ([x, y]: Point): boolean => x >= 0 && x <= 1 && y >= 0 && y <= 1

/** Where a point in 0..1 lands when its photo turns a quarter clockwise. */
export const turnPoint = ([x, y]: Point): Point => [1 - y, x]

export const turnSize = ({ width, height }: Size, quarterTurns: number): Size =>
  quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width }

/** For a polygon that doesn't cross itself. */
export const areaOf = (polygon: Point[]): number =>
  Math.abs(polygon.reduce((sum, point, index) => sum + turnOf(polygon[0], point, polygon[(index + 1) % polygon.length]), 0)) / 2
