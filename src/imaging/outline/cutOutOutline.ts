import type { Pixels } from "@/imaging/pixels"
import type { Point, Size } from "@/types"
import { areaOf, boundsOf } from "@/utils/shape/geometry"
import { isClockwise } from "./curves"
import { normalised } from "./finishEdge"
import { scissorLine } from "./scissors"

const LEAST_ALPHA = 128
/** Rows that are searched for pieces. */
const SCANNED_ROWS = 200
/** A piece under this fraction of the largest is a stray speck. */
const SPECK = 0.001
const SPANS_PHOTO = 0.98
const FILLS_BOUNDS = 0.999
/** Right, down, left and up. */
const STEP_X = [1, 0, -1, 0]
const STEP_Y = [0, 1, 0, -1]
/** Seen from a corner between pixels, the pixel ahead on the right, for each way of heading. */
const RIGHT_X = [0, -1, -1, 0]
const RIGHT_Y = [0, 0, -1, -1]

/** Walks between the pixels with the solid ones on its right, from the left side of one. Marks each left side that it passes. */
function* walkRound({ width, height, rgba }: Pixels, column: number, row: number, passed: Uint8Array): Generator<void, Point[]> {
  const points: Point[] = []
  let [x, y, heading] = [column, row, 3]
  const isSolidRightOf = (way: number): boolean => {
    const pixelX = x + RIGHT_X[way]
    const pixelY = y + RIGHT_Y[way]
    return (
      pixelX >= 0 && pixelX < width && pixelY >= 0 && pixelY < height && rgba[4 * (pixelY * width + pixelX) + 3] >= LEAST_ALPHA
    )
  }
  do {
    const left = (heading + 3) % 4
    heading = isSolidRightOf(left) ? left : isSolidRightOf(heading) ? heading : (heading + 1) % 4
    points.push([x + STEP_X[heading] / 2, y + STEP_Y[heading] / 2])
    x += STEP_X[heading]
    y += STEP_Y[heading]
    if (heading === 3) passed[y * width + x] = 1
    if (points.length % 4096 === 0) yield
  } while (x !== column || y !== row || heading !== 3)
  return points
}

function* findPieces(pixels: Pixels): Generator<void, Point[][]> {
  const { width, height, rgba } = pixels
  const passed = new Uint8Array(width * height)
  const pieces: Point[][] = []
  for (let row = 0; row < height; row += Math.ceil(height / SCANNED_ROWS)) {
    for (let column = 0, pixel = row * width, wasSolid = false; column < width; column++, pixel++) {
      const isSolid = rgba[4 * pixel + 3] >= LEAST_ALPHA
      if (isSolid && !wasSolid && !passed[pixel]) {
        const edge = yield* walkRound(pixels, column, row, passed)
        // The edge of a hole runs the other way.
        if (isClockwise(edge)) pieces.push(edge)
      }
      wasSolid = isSolid
    }
    yield
  }
  return pieces
}

const boxAround = (points: Point[]): Point[] => {
  const [[left, top], [right, bottom]] = [Math.min, Math.max].map((extreme) =>
    points.reduce(([x, y], point) => [extreme(x, point[0]), extreme(y, point[1])]),
  )
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ]
}

/** Cropping or stitching can leave transparent strips along a photo, or through it. They are no surround. */
const isRectangleAcross = (edge: Point[], photo: Size): boolean => {
  const box = boundsOf(boxAround(edge))
  const spansPhoto = Math.max(box.width / photo.width, box.height / photo.height) > SPANS_PHOTO
  // Walking round a rectangle cuts an eighth of a pixel off each corner.
  return spansPhoto && areaOf(edge) + 1 > FILLS_BOUNDS * box.width * box.height
}

/** From 0 to 1, or null unless the image has a transparent surround. One in several pieces gets a box round them all. */
export function* findCutOutOutline(pixels: Pixels): Generator<void, Point[] | null> {
  const found = (yield* findPieces(pixels)).map((points) => ({ points, area: areaOf(points) }))
  const largest = found.reduce((most, { area }) => Math.max(most, area), 0)
  if (largest === 0) return null
  const pieces = found.filter(({ area }) => area > SPECK * largest).map(({ points }) => points)
  yield
  const edge = pieces.length > 1 ? boxAround(pieces.flat()) : pieces[0]
  if (isRectangleAcross(edge, pixels)) return null
  return normalised(pieces.length > 1 ? edge : scissorLine({ points: edge, isClosed: true }, 2, 0.4), true, pixels)
}
