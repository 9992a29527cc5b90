import type { Corners, Point, Size } from "@/types"
import { distanceBetween, pointBetween, scalePoint, turnOf, turnPoint } from "@/utils/shape/geometry"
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
export const OVERHANG = 0.15

/** How far, as a fraction of the photo, each corner stays from the line through its neighbours. */
const CLEARANCE = 0.03
const HALVINGS = 12

/** Inside the photo, clockwise, convex and not collapsed. */
export const areSoundCorners = (corners: Corners): boolean => {
  "worklet"
  return corners.every((corner, index) => {
    const before = corners[(index + 3) % 4]
    const after = corners[(index + 1) % 4]
    const isInside = corner[0] >= 0 && corner[0] <= 1 && corner[1] >= 0 && corner[1] <= 1
    const span = distanceBetween(before, after)
    return isInside && span >= CLEARANCE && turnOf(before, corner, after) >= CLEARANCE * span
  })
}

/** Moves one corner to the target, or as far towards it as leaves the shape sound. */
export const moveCorner = (corners: Corners, index: number, target: Point): Corners => {
  "worklet"
  const goal: Point = [clamp(target[0], 0, 1), clamp(target[1], 0, 1)]
  const placed = (point: Point): Corners => corners.map((corner, at) => (at === index ? point : corner)) as Corners
  if (areSoundCorners(placed(goal))) return placed(goal)

  let furthest = corners
  let share = 0
  for (let step = 0.5, left = HALVINGS; left > 0; step /= 2, left--) {
    const attempt = placed(pointBetween(corners[index], goal, share + step))
    if (areSoundCorners(attempt)) {
      furthest = attempt
      share += step
    }
  }
  return furthest
}

/** The index of the corner nearest to a point, as seen on a photo shown at that size. */
export const nearestCorner = (corners: Corners, point: Point, shown: Size): number => {
  "worklet"
  const distances = corners.map((corner) => distanceBetween(scalePoint(corner, shown), scalePoint(point, shown)))
  return distances.indexOf(Math.min(...distances))
}

/** The corners after a quarter turn clockwise, again starting at the top left. */
export const turnCorners = ([topLeft, topRight, bottomRight, bottomLeft]: Corners): Corners => [
  turnPoint(bottomLeft),
  turnPoint(topLeft),
  turnPoint(topRight),
  turnPoint(bottomRight),
]

/** The same shape, listed from the corner that begins its top side, so that the saved bib stands as it does in the photo. */
export const fromTopLeft = (corners: Corners, photo: Size): Corners => {
  const listings = corners.map((_, start) => corners.map((__, index) => corners[(start + index) % 4]) as Corners)
  const rightwardness = (listing: Corners): number => {
    const [a, b, c, d] = listing.map((corner) => scalePoint(corner, photo))
    return (b[0] - a[0]) / distanceBetween(a, b) + (c[0] - d[0]) / distanceBetween(d, c)
  }
  return listings.reduce((best, listing) => (rightwardness(listing) > rightwardness(best) ? listing : best))
}
