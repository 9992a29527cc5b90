import type { Corners, Point, Size } from "@/types"
import { areaOf, distanceBetween, turnOf } from "@/utils/shape/geometry"
import { colorClues } from "./colorClues"
import { edgeClues } from "./edgeClues"
import { cellAt, pixelAt, type Evidence } from "./evidence"
import { sideOf, SIDES } from "./geometry"

const GRID = 5
/** In pixels. */
const CLEAR_MISS = 20
const PRINT_STEEPNESS = 50
/** In long sides of the photo. */
const USUAL_FOCAL_LENGTH = 0.85
const USUAL_ELONGATION = 1.5

/** Measurements of a quadrilateral, each from about 0 to 1. The rules are fitted to this order. */
export interface Clues {
  whole: number[]
  sides: number[][]
}

const squash = (value: number, middle: number): number => value / (value + middle)

/** Seen through a phone's usual lens: how far from square it is, how steeply it leans away, and how overlong it is. */
const shapeClues = ([a, b, c, d]: Corners, { width, height }: Size): number[] => {
  const focal = USUAL_FOCAL_LENGTH * Math.max(width, height)
  const depthOfA = turnOf(b, c, d)
  const fromA = (end: Point, depth: number): number[] => [
    (end[0] - width / 2) * depth - a[0] + width / 2,
    (end[1] - height / 2) * depth - a[1] + height / 2,
    (depth - 1) * focal,
  ]
  const across = fromA(b, turnOf(a, c, d) / depthOfA)
  const down = fromA(d, turnOf(a, b, c) / depthOfA)
  const acrossLength = Math.hypot(...across)
  const downLength = Math.hypot(...down)
  const skew = Math.abs(across[0] * down[0] + across[1] * down[1] + across[2] * down[2]) / (acrossLength * downLength)
  const lean = Math.hypot(across[2] / acrossLength, down[2] / downLength)
  const excess = Math.abs(Math.log(acrossLength / downLength)) - Math.log(USUAL_ELONGATION)
  return [squash(skew, 0.1), lean, Math.min(1, Math.max(0, excess))]
}

/** People aim at the bib: how far its centre is from the photo's middle, and how far the middle is outside it. */
const aimClues = (quad: Corners, { width, height }: Size): number[] => {
  const [a, b, c, d] = quad
  const middle: Point = [width / 2, height / 2]
  const centre: Point = [(a[0] + b[0] + c[0] + d[0]) / (4 * width), (a[1] + b[1] + c[1] + d[1]) / (4 * height)]
  const misses = SIDES.map((side) => -turnOf(...sideOf(quad, side), middle) / distanceBetween(...sideOf(quad, side)))
  return [3 * distanceBetween(centre, [0.5, 0.5]), Math.max(0, ...misses) / CLEAR_MISS]
}

/** Its size, whether it is printed on, and how much of what isn't surface it holds. */
const contentClues = ({ edges, patchwork: { width, height, labels }, surface }: Evidence, quad: Corners): number[] => {
  const [a, b, c, d] = quad
  const { strangeness, meanStrangeness, enclosure } = surface
  let strange = 0
  let enclosed = 0
  let printed = 0
  for (let row = 0; row < GRID; row++) {
    const down = (row + 0.5) / GRID
    const leftX = a[0] + (d[0] - a[0]) * down
    const leftY = a[1] + (d[1] - a[1]) * down
    const stepX = (b[0] + (c[0] - b[0]) * down - leftX) / GRID
    const stepY = (b[1] + (c[1] - b[1]) * down - leftY) / GRID
    for (let column = 0, x = leftX + stepX / 2, y = leftY + stepY / 2; column < GRID; column++, x += stepX, y += stepY) {
      const cell = cellAt(width, height, x, y)
      strange += strangeness[cell]
      enclosed += enclosure[labels[cell]]
      if (edges.steepness[pixelAt(edges.width, edges.height, x, y)] > PRINT_STEEPNESS) printed++
    }
  }
  const share = areaOf(quad) / (edges.width * edges.height)
  const strangeWithin = strange / (255 * GRID * GRID)
  const held = Math.min(1.2, (strangeWithin * share) / (meanStrangeness + 0.01))
  return [Math.sqrt(share), squash(share, 0.08), squash(printed, GRID), strangeWithin, enclosed / (255 * GRID * GRID), held]
}

export const gatherClues = (evidence: Evidence, quad: Corners): Clues => {
  const edges = SIDES.map((side) => edgeClues(evidence.edges, sideOf(quad, side)))
  const colors = SIDES.map((side) => colorClues(evidence, sideOf(quad, side)))
  const sides = SIDES.map((side) => {
    const edge = edges[side]
    const color = colors[side]
    const crossings = [edges[(side + 3) % 4].afterEnd, edges[(side + 1) % 4].beforeStart]
    return [
      edge.exact,
      edge.close,
      edge.loose,
      edge.covered,
      edge.bold,
      2 * edge.echo,
      edge.rim,
      Math.min(edge.atStart, edge.atEnd),
      Math.max(edge.atStart, edge.atEnd),
      Math.min(edge.beforeStart, edge.afterEnd),
      Math.max(edge.beforeStart, edge.afterEnd),
      Math.min(...crossings),
      Math.max(...crossings),
      color.strangeInside,
      color.strangeOutside,
      color.strangeBeyond,
      color.enclosedInside,
      color.enclosedOutside,
      color.samePatchAcross,
      color.samePatchBeyond,
      color.lighter,
      color.recolored,
      color.steady,
      color.patternedInside,
      color.patternedOutside,
    ]
  })
  const mean = (clueOf: (side: number) => number): number => (clueOf(0) + clueOf(1) + clueOf(2) + clueOf(3)) / 4
  const whole = [
    ...contentClues(evidence, quad),
    ...aimClues(quad, evidence.edges),
    ...shapeClues(quad, evidence.edges),
    mean((side) => edges[side].close),
    mean((side) => edges[side].bold),
    mean((side) => edges[side].rim),
    mean((side) => colors[side].lighter),
    mean((side) => colors[side].strangeBeyond),
    mean((side) => colors[side].enclosedOutside),
  ]
  return { whole, sides }
}
