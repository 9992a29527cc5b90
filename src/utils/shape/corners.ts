import type { Corners, Point, Size } from "@/types"
import { distanceBetween, distanceToSegment, fractionAlong, pointBetween, scalePoint, turnOf } from "@/utils/shape/geometry"
import { clamp } from "@/utils/numbers"

export const INSET_CORNERS: Corners = [
  [0.1, 0.1],
  [0.9, 0.1],
  [0.9, 0.9],
  [0.1, 0.9],
]

export const WHOLE_PHOTO: Corners = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
]

/** How far outside the photo a corner may lie, as a fraction of the photo. */
const OVERHANG = 0.15

/** How far, as a fraction of the photo, each corner stays from the line through its neighbours. */
const CLEARANCE = 0.03
const HALVINGS = 12
/** The part at each end of a side that belongs to its corner. */
const SIDE_END = 0.2

/** Clockwise, convex and not collapsed. */
export const areSoundCorners = (corners: Corners): boolean => {
  "worklet"
  return corners.every((corner, index) => {
    const before = corners[(index + 3) % 4]
    const after = corners[(index + 1) % 4]
    const span = distanceBetween(before, after)
    return span >= CLEARANCE && turnOf(before, corner, after) >= CLEARANCE * span
  })
}

export const limitOverhang = ([x, y]: Point): Point => {
  "worklet"
  return [clamp(x, -OVERHANG, 1 + OVERHANG), clamp(y, -OVERHANG, 1 + OVERHANG)]
}

/** The goal, or as far towards it as leaves the shape sound. */
const moveTowards = (corners: Corners, wanted: Point[]): Corners => {
  "worklet"
  const goal = wanted.map((corner) => limitOverhang(corner)) as Corners
  if (areSoundCorners(goal)) return goal

  let furthest = corners
  let fraction = 0
  for (let step = 0.5, left = HALVINGS; left > 0; step /= 2, left--) {
    const attempted = fraction + step
    const attempt = corners.map((corner, index) => pointBetween(corner, goal[index], attempted)) as Corners
    if (areSoundCorners(attempt)) {
      furthest = attempt
      fraction = attempted
    }
  }
  return furthest
}

export const moveCorner = (corners: Corners, index: number, target: Point): Corners => {
  "worklet"
  return moveTowards(
    corners,
    corners.map((corner, at) => (at === index ? target : corner)),
  )
}

/** Moves the side that starts at a corner until it passes through the target. Its ends slide along the sides next to it. */
export const moveSide = (corners: Corners, index: number, target: Point): Corners => {
  "worklet"
  const next = (index + 1) % 4
  const depthOf = (point: Point): number => turnOf(corners[index], corners[next], point)
  const slide = (end: number, towards: number): Point =>
    pointBetween(corners[end], corners[towards], depthOf(target) / depthOf(corners[towards]))
  const moved = [...corners]
  moved[index] = slide(index, (index + 3) % 4)
  moved[next] = slide(next, (index + 2) % 4)
  return moveTowards(corners, moved)
}

/** What a finger takes hold of. A side has the index of the corner at which it starts. */
export interface Grip {
  part: "corner" | "side"
  index: number
  at: Point
  /** False where the finger is beyond reach of everything, and moves the nearest corner from afar. */
  isDirect: boolean
}

/** `shown` is the photo's size on screen, and `reach` a distance there. */
export const gripAt = (corners: Corners, finger: Point, shown: Size, reach: number): Grip => {
  "worklet"
  const onScreen = corners.map((corner) => scalePoint(corner, shown))
  const touch = scalePoint(finger, shown)
  const distances = onScreen.map((corner) => distanceBetween(corner, touch))
  const nearest = distances.indexOf(Math.min(...distances))
  const isDirect = distances[nearest] <= reach

  for (let index = 0; index < 4 && !isDirect; index++) {
    const next = (index + 1) % 4
    const along = fractionAlong(touch, onScreen[index], onScreen[next])
    const distance = distanceToSegment(touch, onScreen[index], onScreen[next])
    if (distance <= reach && along > SIDE_END && along < 1 - SIDE_END)
      return { part: "side", index, at: pointBetween(corners[index], corners[next], along), isDirect: true }
  }
  return { part: "corner", index: nearest, at: corners[nearest], isDirect }
}

export const isWithinCorners = (corners: Corners, point: Point): boolean =>
  corners.every((corner, index) => turnOf(corner, corners[(index + 1) % 4], point) >= 0)

/** The same shape, listed from the corner that begins its top side, so that the saved bib stands as it does in the photo. */
export const fromTopLeft = (corners: Corners, photo: Size): Corners => {
  const listings = corners.map((_, start) => corners.map((__, index) => corners[(start + index) % 4]) as Corners)
  const rightwardness = (listing: Corners): number => {
    const [a, b, c, d] = listing.map((corner) => scalePoint(corner, photo))
    return (b[0] - a[0]) / distanceBetween(a, b) + (c[0] - d[0]) / distanceBetween(d, c)
  }
  return listings.reduce((best, listing) => (rightwardness(listing) > rightwardness(best) ? listing : best))
}
