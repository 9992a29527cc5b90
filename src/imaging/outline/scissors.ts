import type { Point } from "@/types"
import { clamp } from "@/utils/numbers"
import { distanceBetween, distanceToSegment, pointBetween } from "@/utils/shape/geometry"
import { blur, pointAt, type Curve } from "@/utils/shape/smoothing"
import { directionBetween, resample, simplify, smooth } from "./curves"
import { cornerBetween } from "./stretches"

/** All in steps of the resampled curve. A corner's tip is left out of its arms, since sampling has blunted it. */
const TIP = 2
const ARM = 6
const WIDE_RADIUS = 7
/** In radians. */
const LEAST_TURN = 0.45

interface Corner {
  index: number
  point: Point
  turn: number
}

const turnBetween = ([x, y]: Point, [otherX, otherY]: Point): number =>
  Math.atan2(x * otherY - y * otherX, x * otherX + y * otherY)

/** A turn is a corner if its arms are straight by comparison, and the curve runs close to where they meet. */
const cornerAt = (curve: Curve, index: number, spacing: number): Corner | null => {
  const at = (step: number): Point => pointAt(curve, index + step)
  const turn = Math.abs(turnBetween(directionBetween(at(-ARM), at(-TIP)), directionBetween(at(TIP), at(ARM))))
  if (turn < LEAST_TURN) return null
  const point = cornerBetween(at(-ARM), at(-TIP), at(TIP), at(ARM))
  if (!point) return null
  const middle = (TIP + ARM) / 2
  const bend = (side: number): number =>
    Math.abs(
      turnBetween(directionBetween(at(side * TIP), at(side * middle)), directionBetween(at(side * middle), at(side * ARM))),
    )
  const blunting = Math.min(distanceToSegment(point, at(-1), at(0)), distanceToSegment(point, at(0), at(1)))
  const sharpness = turn - 2.5 * (bend(-1) + bend(1))
  return sharpness > 0.4 * turn && blunting < 0.6 * spacing * turn ? { index, point, turn: sharpness } : null
}

const findCorners = (curve: Curve, spacing: number): Corner[] => {
  const count = curve.points.length
  const ends = curve.isClosed ? 0 : ARM
  const found = curve.points.flatMap(
    (_, index) => (index >= ends && index < count - ends && cornerAt(curve, index, spacing)) || [],
  )
  const kept: Corner[] = []
  for (const corner of found.sort((a, b) => b.turn - a.turn)) {
    const isApart = ({ index }: Corner): boolean =>
      Math.min(Math.abs(index - corner.index), count - Math.abs(index - corner.index)) > 2 * TIP
    if (kept.every(isApart)) kept.push(corner)
  }
  return kept.sort((a, b) => a.index - b.index)
}

/** Smooths widely where that moves the curve by no more than its noise, and lightly through tight bends. */
const smoothSide = (side: Curve, spacing: number, noise: number): Curve => {
  const even = resample(side, spacing)
  const [light, wide] = [smooth(even, 1), smooth(even, Math.min(WIDE_RADIUS, even.points.length >> 1))]
  const shifts = light.points.map((point, index): Point => [distanceBetween(point, wide.points[index]), 0])
  const nearbyShifts = blur({ ...even, points: shifts }, 2).points
  return {
    ...side,
    points: wide.points.map((point, index) =>
      pointBetween(point, light.points[index], clamp(nearbyShifts[index][0] / noise - 1, 0, 1)),
    ),
  }
}

/**
 * The line that scissors would take along a rough curve: smooth sides between sharp corners, in few points. `spacing` is
 * the size of the smallest detail to keep, and `noise` how far the curve may be off, both in pixels.
 */
export const scissorLine = (rough: Curve, spacing: number, noise: number): Point[] => {
  const curve = resample(rough, spacing)
  const count = curve.points.length
  const corners = findCorners(curve, spacing)
  const finish = (side: Curve): Point[] => simplify(smoothSide(side, spacing, noise), Math.min(noise, 1) / 4)
  if (corners.length === 0) return finish(curve)

  const stops = curve.isClosed
    ? [...corners, { ...corners[0], index: corners[0].index + count }]
    : [{ index: 1 - TIP, point: curve.points[0] }, ...corners, { index: count - 2 + TIP, point: curve.points[count - 1] }]
  const sides = stops.slice(1).flatMap((to, side) => {
    const from = stops[side]
    const between = Array.from({ length: to.index - from.index - 2 * TIP + 1 }, (_, step) =>
      pointAt(curve, from.index + TIP + step),
    )
    return finish({ points: [from.point, ...between, to.point], isClosed: false }).slice(1)
  })
  return curve.isClosed ? sides : [curve.points[0], ...sides]
}
