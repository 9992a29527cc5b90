import type { Corners, Point } from "@/types"
import { supportTable, type Edges } from "./edges"
import { normalOf, quadBetween, sideOf, SIDES, type Line } from "./geometry"

const STATIONS = 32
/** Each pass looks this many pixels either way from the line of the pass before. */
const REACHES = [3, 2]

/** Fits a line, by weighted least squares, through the crests of the edge along it. */
const fitToCrests = ({ width, height, codes, steepness }: Edges, line: Line, reach: number): Line => {
  const [from, to] = line, [outX, outY] = normalOf(line), table = supportTable([outX, outY])
  const pointAt = (along: number, offset: number): Point => [
    from[0] + (to[0] - from[0]) * along + outX * offset, from[1] + (to[1] - from[1]) * along + outY * offset,
  ]
  // Two weak anchors hold a side in place where it has no edge.
  let total = 2, sumAlong = 1, sumAlongSquared = 1, sumOffset = 0, sumProduct = 0
  for (let station = 0; station < STATIONS; station++) {
    const along = (station + 0.5) / STATIONS, [x, y] = pointAt(along, 0)
    let mass = 0, moment = 0, support = 0
    for (let step = -reach; step <= reach; step++) {
      const column = Math.round(x + outX * step), row = Math.round(y + outY * step), pixel = row * width + column
      if (column < 0 || row < 0 || column >= width || row >= height) continue
      const pull = (table[codes[pixel]] * steepness[pixel]) / (1 + (step * step) / reach)
      mass += pull
      moment += pull * ((column - x) * outX + (row - y) * outY)
      support = Math.max(support, table[codes[pixel]])
    }
    if (mass === 0) continue
    total += support
    sumAlong += support * along
    sumAlongSquared += support * along * along
    sumOffset += (support * moment) / mass
    sumProduct += (support * along * moment) / mass
  }
  const slope = (total * sumProduct - sumAlong * sumOffset) / (total * sumAlongSquared - sumAlong * sumAlong)
  const start = (sumOffset - slope * sumAlong) / total
  return [pointAt(0, start), pointAt(1, start + slope)]
}

/** Places the sides to a fraction of a pixel, which is several pixels of the full photo. */
export const polish = (edges: Edges, quad: Corners): Corners => quadBetween(SIDES.map((side) => (
  REACHES.reduce((line, reach) => fitToCrests(edges, line, reach), sideOf(quad, side))
)))
