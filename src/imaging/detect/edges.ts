import type { Point, Size } from "@/types"
import type { Planes } from "./planes"

const DIRECTIONS = 16
export const FULL_SUPPORT = 32
/** The least steepness of each grade. A step of one grey level has a steepness of about 4. */
const GRADE_FLOORS = [0, 5, 10, 20, 40, 80, 160]
/** A faint edge counts almost as much as a bold one, or print would always outweigh the sheet's outline. */
const GRADE_SUPPORT = [0, 0.35, 0.58, 0.76, 0.88, 0.95, 1]
/** By how many directions an edge is turned from a side. */
const TURN_SUPPORT = [1, 0.85, 0.3]
const SLOPE_STEPS = 64

export interface Edges extends Size {
  steepness: Int16Array
  /** Each pixel's grade times DIRECTIONS plus its direction, or 0 where there is no edge. */
  codes: Uint8Array
}

const directionOf = (x: number, y: number): number => Math.round((Math.atan2(y, x) / Math.PI + 1) * DIRECTIONS) % DIRECTIONS

// Without a JIT, a look-up costs much less than a call.
const DIRECTION_BY_SLOPE = Uint8Array.from({ length: 2 * SLOPE_STEPS + 1 }, (_, index) =>
  directionOf(index - SLOPE_STEPS, SLOPE_STEPS - Math.abs(index - SLOPE_STEPS)),
)
const BOLDEST = GRADE_FLOORS[GRADE_FLOORS.length - 1]
const GRADE_CODES = Uint8Array.from(
  { length: BOLDEST + 1 },
  (_, rise) => (GRADE_FLOORS.filter((floor) => floor <= rise).length - 1) * DIRECTIONS,
)
const CODES = GRADE_FLOORS.length * DIRECTIONS
const SUPPORT_TABLES = Array.from({ length: DIRECTIONS }, (_, side) =>
  Uint8Array.from({ length: CODES }, (__, code) => {
    const turn = Math.abs((code % DIRECTIONS) - side)
    return Math.round(
      FULL_SUPPORT * GRADE_SUPPORT[Math.floor(code / DIRECTIONS)] * (TURN_SUPPORT[Math.min(turn, DIRECTIONS - turn)] ?? 0),
    )
  }),
)

/** For each edge code, how well it supports a side with this normal, from 0 to FULL_SUPPORT. */
export const supportTable = ([x, y]: Point): Uint8Array => SUPPORT_TABLES[directionOf(x, y)]

/** Runs Sobel's operator over one plane, and keeps its answer wherever it is the steepest so far. */
const addGradients = (plane: Int16Array, { width, height, steepness, codes }: Edges): void => {
  const directions = DIRECTION_BY_SLOPE
  const steps = SLOPE_STEPS
  const faintest = GRADE_FLOORS[1]
  for (let row = 1; row < height - 1; row++) {
    let leftSum = 0
    let middleSum = 0
    let leftRise = 0
    let middleRise = 0
    for (let start = row * width, next = start, end = start + width; next < end; next++) {
      const above = plane[next - width]
      const below = plane[next + width]
      const sum = above + 2 * plane[next] + below
      const rise = below - above
      const x = sum - leftSum
      const y = leftRise + 2 * middleRise + rise
      leftSum = middleSum
      middleSum = sum
      leftRise = middleRise
      middleRise = rise
      const sizeX = x < 0 ? -x : x
      const sizeY = y < 0 ? -y : y
      const size = sizeX > sizeY ? sizeX + ((sizeY * 3) >> 3) : sizeY + ((sizeX * 3) >> 3)
      if (size < faintest || size <= steepness[next - 1] || next < start + 2) continue
      steepness[next - 1] = size
      codes[next - 1] = directions[((((y < 0 ? -x : x) * steps) / (sizeX + sizeY)) | 0) + steps]
    }
  }
}

/** Grades each pixel by how far it stands above its flanks, so that soft shading makes no edge. */
const gradeCrests = ({ width, height, steepness, codes }: Edges): void => {
  const gradeCodes = GRADE_CODES
  const boldest = BOLDEST
  const strides = Int16Array.from({ length: DIRECTIONS }, (_, direction) => {
    const angle = (direction * Math.PI) / DIRECTIONS
    return Math.round(Math.cos(angle)) + Math.round(Math.sin(angle)) * width
  })
  for (let pixel = width, end = width * (height - 1); pixel < end; pixel++) {
    const size = steepness[pixel]
    if (size === 0) continue
    const direction = codes[pixel]
    const stride = strides[direction]
    const ahead = steepness[pixel + 2 * stride] | 0
    const behind = steepness[pixel - 2 * stride] | 0
    const rise = size - (ahead < behind ? ahead : behind)
    const isCrest = rise > 0 && size * 3 > steepness[pixel + stride] * 2 && size * 3 > steepness[pixel - stride] * 2
    codes[pixel] = isCrest ? gradeCodes[rise < boldest ? rise : boldest] + direction : 0
  }
}

export function* findEdges({ width, height, light, redness, blueness }: Planes): Generator<void, Edges> {
  const edges = { width, height, steepness: new Int16Array(width * height), codes: new Uint8Array(width * height) }
  for (const plane of [light, redness, blueness]) {
    addGradients(plane, edges)
    yield
  }
  gradeCrests(edges)
  return edges
}

/** The angle, up to a right angle, that most edges in the middle of the photo run along or across. */
export const mainDirection = ({ width, height, codes }: Edges): number => {
  const grades = new Int32Array(DIRECTIONS)
  for (let row = height >> 2; row < height * 0.75; row += 2) {
    for (let column = width >> 2; column < width * 0.75; column++) {
      const code = codes[row * width + column]
      grades[code % DIRECTIONS] += (code / DIRECTIONS) | 0
    }
  }
  // Four times the angle is the same for both.
  const pull = (wave: (angle: number) => number): number =>
    grades.reduce((sum, grade, direction) => sum + grade * wave((4 * Math.PI * direction) / DIRECTIONS), 0)
  return Math.atan2(pull(Math.sin), pull(Math.cos)) / 4
}
