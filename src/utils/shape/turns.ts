import type { Box, Corners, Point, Shape } from "@/types"
import { boundsOf, cornersOf, mapCorners } from "@/utils/shape/geometry"

// Where things in 0..1 land when their photo is turned clockwise. A negative number of quarter turns goes back.

const withinOneTurn = (quarterTurns: number): number => ((quarterTurns % 4) + 4) % 4

export const turnPoint = ([x, y]: Point, quarterTurns: number): Point => {
  const turned: Point[] = [
    [x, y],
    [1 - y, x],
    [1 - x, 1 - y],
    [y, 1 - x],
  ]
  return turned[withinOneTurn(quarterTurns)]
}

export const turnPath = (path: Point[], quarterTurns: number): Point[] => path.map((point) => turnPoint(point, quarterTurns))

/** Again listed from the top left. */
export const turnCorners = (corners: Corners, quarterTurns: number): Corners =>
  corners.map((_, index) => turnPoint(corners[withinOneTurn(index - quarterTurns)], quarterTurns)) as Corners

export const turnBox = (box: Box, quarterTurns: number): Box =>
  quarterTurns === 0 ? box : boundsOf(turnPath(cornersOf(box), quarterTurns))

/** The shape with each of its points moved. */
export const mapShape = (shape: Shape, move: (point: Point) => Point): Shape => {
  if (shape.mode === "CORNERS") return { ...shape, corners: mapCorners(shape.corners, move) }
  const { outline, straightening } = shape
  return {
    ...shape,
    outline: outline.map((point) => move(point)),
    ...(straightening && { straightening: { ...straightening, corners: mapCorners(straightening.corners, move) } }),
  }
}

export const turnShape = (shape: Shape, quarterTurns: number): Shape =>
  shape.mode === "CORNERS"
    ? { ...shape, corners: turnCorners(shape.corners, quarterTurns) }
    : mapShape(shape, (point) => turnPoint(point, quarterTurns))
