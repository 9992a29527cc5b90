import type { Box, Corners, Point, Size } from "@/types"
import { distanceBetween, turnOf, WHOLE_FRAME } from "@/utils/shape/geometry"

// Lengths are in long sides of the picture. A phone's main camera has a focal length of about 0.75; zooming and cropping lengthen it.
export const USUAL_FOCAL_LENGTH = 0.75
const FOCAL_LOG_SPREAD = 0.15
const FOCAL_LENGTHS = Array.from({ length: 121 }, (_, step) => 0.35 * 1.025 ** step)
/** How far a corner placed by a finger is from the true one. */
const CORNER_ERROR = 0.003
/** How far the lens axis is from the photo's middle. */
const AXIS_ERROR = 0.03
/** A shape that is close to a triangle would otherwise stretch without limit. */
const MAX_STRETCH = 3

/** The directions of the rectangle's top and left sides, each as image x, image y and depth. */
type Sides = [across: number[], down: number[]]

const sidesOf = ([a, b, c, d]: Point[]): Sides => {
  // In space the diagonals halve each other, so a corner's depth is as the triangle of the other three.
  const depthOfA = turnOf(b, c, d)
  const fromA = (end: Point, depth: number): number[] => [end[0] * depth - a[0], end[1] * depth - a[1], depth - 1]
  return [fromA(b, turnOf(a, c, d) / depthOfA), fromA(d, turnOf(a, b, c) / depthOfA)]
}

/** The parallelogram that a lens of this focal length would have seen. `skew` is the cosine of its corner. */
const seenThrough = ([across, down]: Sides, focal: number): { aspect: number; skew: number } => {
  const dot = (u: number[], v: number[]): number => u[0] * v[0] + u[1] * v[1] + u[2] * v[2] * focal * focal
  const [width, height] = [Math.sqrt(dot(across, across)), Math.sqrt(dot(down, down))]
  return { aspect: width / height, skew: dot(across, down) / (width * height) }
}

/** The same corners with each source of error applied in turn. */
const disturbed = (points: Point[]): Point[][] =>
  [
    [1, 0],
    [0, 1],
  ].flatMap(([dx, dy]) => [
    points.map(([x, y]): Point => [x + dx * AXIS_ERROR, y + dy * AXIS_ERROR]),
    ...points.map((moved) =>
      points.map((point): Point => (point === moved ? [point[0] + dx * CORNER_ERROR, point[1] + dy * CORNER_ERROR] : point)),
    ),
  ])

// Heavy tails let strong evidence overrule the usual lens, and let the usual lens overrule a shape that is no rectangle.
const plausibility = (deviations: number): number => (1 + (deviations * deviations) / 4) ** -2.5

const aspectOfSideLengths = ([a, b, c, d]: Point[]): number => {
  const aspect = (distanceBetween(a, b) + distanceBetween(d, c)) / (distanceBetween(a, d) + distanceBetween(b, c))
  return aspect > 0 && Number.isFinite(aspect) ? aspect : 1
}

/**
 * The width over height of the rectangle that appears at `corners`. `picture` is the camera's frame within the photo,
 * from 0 to 1: in a screenshot it is only a part.
 *
 * That depends on the focal length. Solving for the one that makes the corners square is unstable unless both pairs of
 * sides converge, so every focal length votes, weighted by how common it is and by how square it makes them.
 */
export const trueAspect = (corners: Corners, photo: Size, picture: Box = WHOLE_FRAME): number => {
  const longSide = Math.max(picture.width * photo.width, picture.height * photo.height)
  const [axisX, axisY] = [picture.left + picture.width / 2, picture.top + picture.height / 2]
  const points = corners.map(([x, y]): Point => [((x - axisX) * photo.width) / longSide, ((y - axisY) * photo.height) / longSide])
  const sides = sidesOf(points)
  const disturbedSides = disturbed(points).map(sidesOf)

  let totalWeight = 0
  let weightedLogAspect = 0
  for (const focal of FOCAL_LENGTHS) {
    const { aspect, skew } = seenThrough(sides, focal)
    const skewError = Math.hypot(...disturbedSides.map((other) => seenThrough(other, focal).skew - skew))
    const weight = plausibility(Math.log(focal / USUAL_FOCAL_LENGTH) / FOCAL_LOG_SPREAD) * plausibility(skew / skewError)
    totalWeight += weight
    weightedLogAspect += weight * Math.log(aspect)
  }

  const flat = aspectOfSideLengths(points)
  const voted = Math.exp(weightedLogAspect / totalWeight)
  return Number.isFinite(voted) ? Math.min(Math.max(voted, flat / MAX_STRETCH), flat * MAX_STRETCH) : flat
}
