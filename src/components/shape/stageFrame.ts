import type { Box, Point, Size } from "@/types"
import { fitInside } from "@/utils/shape/geometry"

// Keeps the handles out of the strips at the screen's sides, where a drag is the system's Back gesture.
const SIDE_MARGIN = 32
const END_MARGIN = 18

/** Where the photo lies on the stage. */
export const frameOnStage = (photo: Size, stage: Size): Box => {
  const size = fitInside(photo, { width: stage.width - 2 * SIDE_MARGIN, height: Math.max(1, stage.height - 2 * END_MARGIN) })
  return { ...size, left: (stage.width - size.width) / 2, top: (stage.height - size.height) / 2 }
}

/** A touch on the stage, from 0 to 1 across the photo. */
export const pointOnPhoto = ({ x, y }: { x: number; y: number }, frame: Box): Point => {
  "worklet"
  return [(x - frame.left) / frame.width, (y - frame.top) / frame.height]
}

export const svgLine = (points: Point[], size: Size): string => {
  "worklet"
  return points
    .map(([x, y], index) => `${index === 0 ? "M" : "L"}${(x * size.width).toFixed(1)} ${(y * size.height).toFixed(1)}`)
    .join("")
}

/** With the even-odd rule, this fills the photo outside the shape. */
export const svgSurround = (points: Point[], size: Size): string => {
  "worklet"
  return points.length < 3 ? "M0 0" : `M0 0H${size.width}V${size.height}H0Z${svgLine(points, size)}Z`
}
