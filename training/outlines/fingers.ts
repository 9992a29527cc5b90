import { resample } from "@/imaging/outline/curves"
import type { Point, Size } from "@/types"
import { meanOf, scalePoint } from "@/utils/shape/geometry"
import { blur } from "@/utils/shape/smoothing"
import type { Random } from "@training/scenes/random"

/** Half of a 44-point touch target, on a photo shown about 440 points long. */
export const FINGERTIP = 0.05

/** A finger's path round an outline, both from 0 to 1. It rounds the corners and wanders by about `wobble` of the long edge. */
export const unsteadyFinger = (outline: Point[], photo: Size, random: Random, wobble = 0.008): Point[] => {
  const longEdge = Math.max(photo.width, photo.height)
  const { points } = blur(
    resample({ points: outline.map((point) => scalePoint(point, photo)), isClosed: true }, longEdge / 100),
    2,
  )
  const wander = () => {
    const waves = [0, 1, 2, 3, 5, 8, 13].map((turns) => ({ turns, height: random.around(1.3), phase: random.between(0, 7) }))
    return (index: number) =>
      wobble *
      longEdge *
      waves.reduce(
        (sum, { turns, height, phase }) => sum + height * Math.sin((2 * Math.PI * turns * index) / points.length + phase),
        0,
      )
  }
  const [across, down, swell] = [wander(), wander(), 1 + random.around(8 * wobble)]
  const [middleX, middleY] = meanOf(points)
  return points.map(([x, y], index) => [
    (middleX + (x - middleX) * swell + across(index)) / photo.width,
    (middleY + (y - middleY) * swell + down(index)) / photo.height,
  ])
}

/** A clockwise heart, `radius` of the photo's long edge to either side of its middle. */
export const heartAt = ([x, y]: Point, radius: number, { width, height }: Size): Point[] =>
  Array.from({ length: 90 }, (_, index) => {
    const angle = (index * Math.PI) / 45
    const scale = (radius * Math.max(width, height)) / 16
    const up = 13 * Math.cos(angle) - 5 * Math.cos(2 * angle) - 2 * Math.cos(3 * angle) - Math.cos(4 * angle) + 2.5
    return [x + (scale * 16 * Math.sin(angle) ** 3) / width, y - (scale * up) / height]
  })
