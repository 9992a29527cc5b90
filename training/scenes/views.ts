import type { Point, Size } from "@/types"
import { areaOf, cornersOf as cornersOfBox, mapCorners, scalePoint } from "@/utils/shape/geometry"
import { rectangleToCorners, transformPoint } from "@/utils/shape/homography"
import { cornersOf, normalised, randomLift, viewOf, type Placement } from "./camera"
import type { Random } from "./random"

export interface Framing {
  /** The least and the most of the frame that the sheet covers. */
  coverage: [number, number]
  /** The least and the most that its furthest corner lies outside the frame. Negative is inside. */
  overhang: [number, number]
  liftDepth: number
  /** How far its sides are bent back, as round a handlebar or a chest. */
  bend: number
}

/** A casual view, anywhere in the frame, that meets the framing. */
export const framedView = (
  random: Random,
  sheet: Size,
  frame: Size,
  { coverage, overhang, liftDepth, bend }: Framing,
): Placement => {
  const crease = randomLift(random, liftDepth)
  const lift = (across: number, down: number): number => crease(across, down) - bend * (2 * across - 1) ** 2
  const [tilt, twist] = [random.pick([0.2, 0.6, 0.9]), random.pick([0.06, 0.25, 0.7, 1.1])]
  const [least, most] = coverage.map(Math.sqrt)
  // Large sheets fit less often, so the size is chosen once and gives way slowly.
  for (let side = random.between(least, most); ; side = Math.max(least, side * 0.9985)) {
    const focalLength = random.between(0.68, 1.25)
    const focalPixels = focalLength * Math.max(frame.width, frame.height)
    const distance = (focalPixels * Math.sqrt((sheet.width * sheet.height) / (frame.width * frame.height))) / side
    const shift = [frame.width, frame.height].map((extent) => (random.around(0.36) * extent * distance) / focalPixels) as Point
    const angles = { pitch: random.around(tilt), yaw: random.around(0.6 * tilt), roll: random.around(twist) }
    const place = viewOf(sheet, frame, { ...angles, distance, shift, focalLength }, lift)
    const corners = normalised(cornersOf(place), frame)
    const outside = corners.map((corner) => Math.max(...corner.map((value) => Math.abs(value - 0.5) - 0.5)))
    const furthest = Math.max(...outside)
    const hidden = outside.reduce((sum, distanceOut) => sum + Math.max(0, distanceOut), 0)
    if (furthest >= overhang[0] && furthest <= overhang[1] && hidden <= 0.14 && areaOf(corners) > 0.7 * coverage[0]) return place
  }
}

/** On a scanner's glass: square to it or nearly, and often pushed against one edge or into a corner. */
export const flatbedView = (random: Random, sheet: Size, frame: Size): Placement => {
  const scale = Math.min(frame.width / sheet.width, frame.height / sheet.height) * random.between(0.6, 1)
  const [width, height] = [sheet.width * scale, sheet.height * scale]
  const [left, top] = [frame.width - width, frame.height - height].map(
    (room) => room * random.pick([0, 0.02, 1, random.between(0, 1), random.between(0, 1)]),
  )
  const skew = random.around(random.pick([0.01, 0.06]))
  return (across, down) => [
    left + width * across - skew * height * (down - 0.5),
    top + height * down + skew * width * (across - 0.5),
  ]
}

/** From straight above and so close that only a rim of the surface shows. */
export const closeView = (random: Random, frame: Size): Placement => {
  const [rim, slip] = [random.between(0.02, 0.11), random.pick([0.005, 0.02, 0.05])]
  const [left, top, right, bottom] = [0, 0, 0, 0].map(() => rim * random.between(0.4, 1.3))
  const corners = cornersOfBox({ left, top, width: 1 - left - right, height: 1 - top - bottom })
  const toPhoto = rectangleToCorners(
    { width: 1, height: 1 },
    mapCorners(corners, ([x, y]) => scalePoint([x + random.around(slip), y + random.around(slip)], frame)),
  )
  return (across, down) => transformPoint(toPhoto, [across, down])
}

/** A scan, or a photo cropped to the sheet: exactly, a little into it, or with a sliver of what lay around it. */
export const croppedView = (random: Random, frame: Size): Placement => {
  const [slack, skew] = [random.pick([0, 0, 0, 0.012, 0.03, 0.06]), random.pick([0, 0, 0.012])]
  const [left, top, right, bottom] = [0, 0, 0, 0].map(() => random.between(-slack, slack * 0.6))
  const [lean, rise] = [random.around(skew), random.around(skew)]
  return (across, down) => [
    frame.width * (left + across * (1 - left - right) + lean * (down - 0.5)),
    frame.height * (top + down * (1 - top - bottom) + rise * (across - 0.5)),
  ]
}
