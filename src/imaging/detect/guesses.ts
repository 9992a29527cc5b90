import type { Corners, Point } from "@/types"
import { clamp } from "@/utils/numbers"
import { cornersOf, mapCorners } from "@/utils/shape/geometry"
import { transformPoint } from "@/utils/shape/homography"
import { regionsOf, type Mask } from "./mask"
import type { Pixels } from "@/imaging/pixels"
import type { ViewFrame } from "./view"

/** Where the gradient is measured, in pixels from each point of a region. */
const SAMPLES = [
  [-3, -1],
  [-1, 3],
  [0, 0],
  [1, -3],
  [3, 1],
]
/** So that the number doesn't outvote all the smaller print. */
const STEEPEST = 800

/** The angle, up to a right angle, that most print and edges around these points run along or across. */
const mainDirection = ({ width, height, rgba }: Pixels, points: Point[]): number => {
  let [cosines, sines] = [0, 0]
  const row = 4 * width
  for (const [x, y] of points) {
    for (const sample of SAMPLES) {
      // Scharr's operator, on green.
      const at = (clamp(y + sample[1], 1, height - 2) | 0) * row + 4 * (clamp(x + sample[0], 1, width - 2) | 0) + 1
      const falling = rgba[at + row + 4] - rgba[at - row - 4]
      const rising = rgba[at - row + 4] - rgba[at + row - 4]
      const across = 3 * (falling + rising) + 10 * (rgba[at + 4] - rgba[at - 4])
      const down = 3 * (falling - rising) + 10 * (rgba[at + row] - rgba[at - row])
      // Four times the angle is the same for both directions.
      const angle = 4 * Math.atan2(down, across)
      const weight = Math.min(STEEPEST, Math.hypot(across, down))
      cosines += weight * Math.cos(angle)
      sines += weight * Math.sin(angle)
    }
  }
  return Math.atan2(sines, cosines) / 4
}

/** The rectangle, turned as the print is, whose area has the same middle and spread as the points. */
const rectangleOf = (pixels: Pixels, points: Point[]): Corners => {
  const angle = mainDirection(pixels, points)
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)]
  const extentOf = (values: number[]): number[] => {
    const middle = values.reduce((sum, value) => sum + value) / values.length
    const half = Math.sqrt((3 * values.reduce((sum, value) => sum + (value - middle) ** 2, 0)) / values.length)
    return [middle - half, 2 * half]
  }
  const [left, width] = extentOf(points.map(([x, y]) => x * cos + y * sin))
  const [top, height] = extentOf(points.map(([x, y]) => y * cos - x * sin))
  return mapCorners(cornersOf({ left, top, width, height }), ([x, y]) => [x * cos - y * sin, x * sin + y * cos])
}

/** A rectangle, in the photo's pixels, for each region of the mask. A region is too blurred to show its own corners. */
export const guessesFrom = (mask: Mask, pixels: Pixels, window: ViewFrame): Corners[] =>
  regionsOf(mask).map((region) =>
    rectangleOf(
      pixels,
      region.map((point) => transformPoint(window, point)),
    ),
  )
