import type { Corners, Point, Size } from "@/types"
import type { Random } from "./random"

/** Where a point of the sheet, from 0 to 1 each way, appears in the photo. */
export type Placement = (across: number, down: number) => Point

export interface Pose {
  /** Radians about the sheet's horizontal and vertical axes, and about the lens axis. */
  pitch: number
  yaw: number
  roll: number
  /** In the sheet's units. */
  distance: number
  shift: Point
  /** In long sides of the photo. */
  focalLength: number
}

const rotate = (a: number, b: number, angle: number): Point => [
  a * Math.cos(angle) - b * Math.sin(angle),
  a * Math.sin(angle) + b * Math.cos(angle),
]

type Lift = (across: number, down: number) => number

/** A pinhole camera's view of a sheet, which `lift` may raise off its plane. */
export const viewOf =
  (sheet: Size, frame: Size, pose: Pose, lift: Lift = () => 0): Placement =>
  (across, down) => {
    const [pitchedY, pitchedZ] = rotate((down - 0.5) * sheet.height, -lift(across, down), pose.pitch)
    const [yawedX, z] = rotate((across - 0.5) * sheet.width, pitchedZ, pose.yaw)
    const [x, y] = rotate(yawedX, pitchedY, pose.roll)
    const scale = (pose.focalLength * Math.max(frame.width, frame.height)) / (pose.distance + z)
    return [frame.width / 2 + (x + pose.shift[0]) * scale, frame.height / 2 + (y + pose.shift[1]) * scale]
  }

export const cornersOf = (place: Placement): Corners => [place(0, 0), place(1, 0), place(1, 1), place(0, 1)]

export const normalised = (corners: Corners, { width, height }: Size): Corners =>
  corners.map(([x, y]) => [x / width, y / height]) as Corners

/** A curl, a fold and a ripple, each up to `depth` high. */
export const randomLift = (random: Random, depth: number): Lift => {
  const [curlAcross, curlDown, fold, ripple] = [
    random.around(depth),
    random.around(depth),
    random.around(depth),
    random.around(depth / 4),
  ]
  const [waves, phase] = [random.between(5, 14), random.between(0, 7)]
  return (across, down) =>
    curlAcross * (2 * across - 1) ** 2 +
    curlDown * (2 * down - 1) ** 2 +
    fold * Math.abs(2 * down - 1) +
    ripple * Math.sin(waves * across + phase) * Math.cos(waves * down - phase)
}
