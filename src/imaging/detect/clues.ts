import type { Corners, Point } from "@/types"
import { FULL_SUPPORT, supportTable, type Edges } from "./edges"
import { areaOf, distance, normalOf, sideOf, SIDES, turn } from "./geometry"
import type { Patchwork } from "./patches"
import type { Planes } from "./planes"
import type { Surface } from "./surface"

const STATIONS = 12
const GRID = 5
/** Pixels beyond a corner at which a side's edge should have ended. */
const OVERRUNS = [4, 8, 13]

/** All that is known about the photo. */
export interface Evidence {
  cells: Planes
  edges: Edges
  patchwork: Patchwork
  surface: Surface
}

/** Measurements of a quadrilateral, each from about 0 to 1. */
export interface Clues {
  whole: number[]
  sides: number[][]
}

const pixelAt = (width: number, height: number, x: number, y: number): number => (
  (y < 0 ? 0 : y > height - 1 ? height - 1 : (y + 0.5) | 0) * width + (x < 0 ? 0 : x > width - 1 ? width - 1 : (x + 0.5) | 0)
)

const cellAt = (width: number, height: number, x: number, y: number): number => (
  (y < 0 ? 0 : y >> 1 >= height ? height - 1 : y >> 1) * width + (x < 0 ? 0 : x >> 1 >= width ? width - 1 : x >> 1)
)

const squash = (value: number, middle: number): number => value / (value + middle)

/** Does an edge run all along this side, and stop at its corners? */
const edgeClues = ({ width, height, codes }: Edges, from: Point, to: Point): number[] => {
  const normal = normalOf([from, to]), table = supportTable(normal), outX = normal[0], outY = normal[1]
  const stride = Math.round(outX) + Math.round(outY) * width
  const supportAround = (pixel: number, reach: number): number => {
    const behind = table[codes[pixel - reach * stride] | 0], ahead = table[codes[pixel + reach * stride] | 0]
    return behind > ahead ? behind : ahead
  }
  const supportAt = (x: number, y: number): number => {
    const pixel = pixelAt(width, height, x, y), on = table[codes[pixel]], beside = supportAround(pixel, 1)
    return on > beside ? on : beside
  }

  const stepX = (to[0] - from[0]) / STATIONS, stepY = (to[1] - from[1]) / STATIONS
  let exact = 0, close = 0, loose = 0, covered = 0, atStart = 0, atEnd = 0, echo = 0
  for (let station = 0, x = from[0] + stepX / 2, y = from[1] + stepY / 2; station < STATIONS; station++, x += stepX, y += stepY) {
    const pixel = pixelAt(width, height, x, y), on = table[codes[pixel]]
    const near = Math.max(on, supportAround(pixel, 1))
    const far = near > 20 ? near : Math.max(near, supportAround(pixel, 2), supportAround(pixel, 4))
    exact += on
    close += near
    loose += far
    if (near > 8) covered++
    if (station < 2) atStart += far
    if (station >= STATIONS - 2) atEnd += far
    echo += table[codes[pixel + (5 + station) * stride] | 0]
  }

  let before = 0, after = 0
  for (const reach of OVERRUNS) {
    before += supportAt(from[0] + outY * reach, from[1] - outX * reach)
    after += supportAt(to[0] - outY * reach, to[1] + outX * reach)
  }
  const full = STATIONS * FULL_SUPPORT, fullOverrun = OVERRUNS.length * FULL_SUPPORT
  return [
    exact / full, close / full, loose / full, covered / STATIONS, (2 * echo) / full,
    Math.min(atStart, atEnd) / (2 * FULL_SUPPORT), Math.max(atStart, atEnd) / (2 * FULL_SUPPORT),
    Math.min(before, after) / fullOverrun, Math.max(before, after) / fullOverrun,
  ]
}

/** Is the surface outside this side, and something else inside it? */
const surfaceClues = ({ cells, patchwork, surface }: Evidence, from: Point, to: Point): number[] => {
  const { width, height, labels } = patchwork, { strangeness, barriers } = surface, { light, redness, blueness } = cells
  const [outX, outY] = normalOf([from, to]), stations = 8
  const stepX = (to[0] - from[0]) / stations, stepY = (to[1] - from[1]) / stations
  let strangeInside = 0, strangeOutside = 0, strangeBeyond = 0, shutInside = 0, shutOutside = 0, sameAcross = 0, sameBeyond = 0
  let lighter = 0, recolored = 0, insideLight = 0
  for (let station = 0, x = from[0] + stepX / 2, y = from[1] + stepY / 2; station < stations; station++, x += stepX, y += stepY) {
    const inside = cellAt(width, height, x - 3 * outX, y - 3 * outY), outside = cellAt(width, height, x + 3.5 * outX, y + 3.5 * outY)
    const beyond = cellAt(width, height, x + (8 + station) * outX, y + (8 + station) * outY)
    strangeInside += strangeness[inside]
    strangeOutside += strangeness[outside]
    strangeBeyond += strangeness[beyond]
    const barrierInside = barriers[labels[inside]], barrierOutside = barriers[labels[outside]]
    shutInside += barrierInside / (barrierInside + 8)
    shutOutside += barrierOutside / (barrierOutside + 8)
    if (labels[inside] === labels[outside]) sameAcross++
    if (labels[outside] === labels[beyond]) sameBeyond++
    const rise = light[inside] - light[outside]
    const tint = Math.abs(redness[inside] - redness[outside]) + Math.abs(blueness[inside] - blueness[outside])
    lighter += rise / ((rise < 0 ? -rise : rise) + 15)
    recolored += tint / (tint + 15)
    insideLight += light[inside] - light[beyond] > 0 ? 1 : 0
  }
  return [
    strangeInside / 255, strangeOutside / 255, strangeBeyond / 255, shutInside, shutOutside,
    sameAcross, sameBeyond, lighter, recolored, insideLight,
  ].map((sum) => sum / stations)
}

/** How far from square its corners are in space, seen through a phone's usual lens, and how long it is for its width. */
const shapeClues = ([a, b, c, d]: Corners, width: number, height: number): number[] => {
  const focal = 0.85 * Math.max(width, height), depthOfA = turn(b, c, d)
  const fromA = (end: Point, depth: number): number[] => [
    (end[0] - width / 2) * depth - a[0] + width / 2, (end[1] - height / 2) * depth - a[1] + height / 2, (depth - 1) * focal,
  ]
  const across = fromA(b, turn(a, c, d) / depthOfA), down = fromA(d, turn(a, b, c) / depthOfA)
  const acrossLength = Math.hypot(...across), downLength = Math.hypot(...down)
  const skew = Math.abs(across[0] * down[0] + across[1] * down[1] + across[2] * down[2]) / (acrossLength * downLength)
  const slope = Math.hypot(across[2] / acrossLength, down[2] / downLength)
  return [squash(skew, 0.1), slope, Math.min(1, Math.max(0, Math.abs(Math.log(acrossLength / downLength)) - 0.4))]
}

const wholeClues = ({ edges, patchwork: { width, height }, surface }: Evidence, quad: Corners): number[] => {
  const [a, b, c, d] = quad, { strangeness, meanStrangeness } = surface
  let strange = 0, printed = 0
  for (let row = 0; row < GRID; row++) {
    const down = (row + 0.5) / GRID, leftX = a[0] + (d[0] - a[0]) * down, leftY = a[1] + (d[1] - a[1]) * down
    const stepX = (b[0] + (c[0] - b[0]) * down - leftX) / GRID, stepY = (b[1] + (c[1] - b[1]) * down - leftY) / GRID
    for (let column = 0, x = leftX + stepX / 2, y = leftY + stepY / 2; column < GRID; column++, x += stepX, y += stepY) {
      strange += strangeness[cellAt(width, height, x, y)]
      if (edges.steepness[pixelAt(edges.width, edges.height, x, y)] > 50) printed++
    }
  }
  const share = areaOf(quad) / (edges.width * edges.height), strangeInside = strange / (255 * GRID * GRID)
  const centre: Point = [(a[0] + b[0] + c[0] + d[0]) / (4 * edges.width), (a[1] + b[1] + c[1] + d[1]) / (4 * edges.height)]
  return [
    Math.sqrt(share), squash(share, 0.08), 3 * distance(centre, [0.5, 0.5]), printed / (GRID * GRID), strangeInside,
    Math.min(1.2, (strangeInside * share) / (meanStrangeness + 0.01)), ...shapeClues(quad, edges.width, edges.height),
  ]
}

export const gatherClues = (evidence: Evidence, quad: Corners): Clues => {
  const sides = SIDES.map((side) => [...edgeClues(evidence.edges, ...sideOf(quad, side)), ...surfaceClues(evidence, ...sideOf(quad, side))])
  const means = [1, 11, 13].map((clue) => (sides[0][clue] + sides[1][clue] + sides[2][clue] + sides[3][clue]) / 4)
  return { whole: [...wholeClues(evidence, quad), ...means], sides }
}
