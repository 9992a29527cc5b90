import type { Corners, Point } from "@/types"
import { distanceBetween } from "@/utils/shape/geometry"
import { FULL_SUPPORT, supportTable, type Edges } from "./edges"
import { pixelAt } from "./evidence"
import { crossing, normalOf, sideOf, SIDES, type Line } from "./geometry"

const STATIONS = 28
/** How far a curled side may stray from its line, as a share of its length. */
const CURL_REACH = 0.07
/** The support that a path gives up to move one pixel sideways between stations. */
const BEND_COST = 5
/** A side counts as curled when a bent path finds this much more edge than the straight one. */
const CURL_GAIN = 0.15
const CREST_REACH = 2
/** How sharply the fit at a corner favours the stations near it. */
const END_EMPHASIS = 6

/** A point of the edge: its share of the way along the side, its distance outside it, and how much to trust it. */
interface Crest {
  along: number
  offset: number
  weight: number
}

const ALONG = Array.from({ length: STATIONS }, (_, station) => (station + 0.5) / STATIONS)

const pointOff = ([from, to]: Line, along: number, offset: number, [outX, outY]: Point): Point => [
  from[0] + (to[0] - from[0]) * along + outX * offset,
  from[1] + (to[1] - from[1]) * along + outY * offset,
]

/** The offset at each station of the gently bending path with the most edge under it, or null where straight does as well. */
const traceCurl = ({ width, height, codes }: Edges, line: Line): number[] | null => {
  const normal = normalOf(line)
  const table = supportTable(normal)
  const reach = Math.ceil(CURL_REACH * distanceBetween(...line))
  const span = 2 * reach + 1
  const cameFrom = new Int16Array(STATIONS * span)
  let totals = new Int32Array(span)
  let straight = 0
  ALONG.forEach((along, station) => {
    const [x, y] = pointOff(line, along, -reach, normal)
    const next = new Int32Array(span)
    for (let place = 0; place < span; place++) {
      let best = -Infinity
      for (let before = Math.max(0, place - 2), last = Math.min(span - 1, place + 2); before <= last; before++) {
        const total = totals[before] - BEND_COST * (place - before) * (place - before)
        if (total <= best) continue
        best = total
        cameFrom[station * span + place] = before
      }
      const support = table[codes[pixelAt(width, height, x + normal[0] * place, y + normal[1] * place)]]
      next[place] = best + support - (Math.abs(place - reach) >> 1)
      if (place === reach) straight += support
    }
    totals = next
  })

  const most = Math.max(...totals)
  if (most - straight < CURL_GAIN * STATIONS * FULL_SUPPORT) return null
  const offsets: number[] = []
  for (let station = STATIONS - 1, place = totals.indexOf(most); station >= 0; place = cameFrom[station-- * span + place]) {
    offsets.unshift(place - reach)
  }
  return offsets
}

const crestsNear = ({ width, height, codes, steepness }: Edges, line: Line, offsets: number[]): Crest[] => {
  const normal = normalOf(line)
  const [outX, outY] = normal
  const table = supportTable(normal)
  return ALONG.map((along, station) => {
    const [x, y] = pointOff(line, along, offsets[station], normal)
    let mass = 0
    let moment = 0
    let weight = 0
    for (let step = -CREST_REACH; step <= CREST_REACH; step++) {
      const pixel = pixelAt(width, height, x + outX * step, y + outY * step)
      const support = table[codes[pixel]]
      const pull = (support * steepness[pixel]) / (2 + step * step)
      mass += pull
      moment += pull * (((pixel % width) - x) * outX + (Math.floor(pixel / width) - y) * outY)
      weight = Math.max(weight, support)
    }
    // Where there is no edge, a light weight holds the side where it was.
    return { along, offset: offsets[station] + (mass > 0 ? moment / mass : 0), weight: weight + 0.5 }
  })
}

/** Weighted least squares. */
const lineThrough = (line: Line, crests: Crest[], emphasis: (along: number) => number): Line => {
  let total = 0
  let sumAlong = 0
  let sumAlongSquared = 0
  let sumOffset = 0
  let sumProduct = 0
  for (const { along, offset, weight: trust } of crests) {
    const weight = trust * emphasis(along)
    total += weight
    sumAlong += weight * along
    sumAlongSquared += weight * along * along
    sumOffset += weight * offset
    sumProduct += weight * along * offset
  }
  const slope = (total * sumProduct - sumAlong * sumOffset) / (total * sumAlongSquared - sumAlong * sumAlong)
  const start = (sumOffset - slope * sumAlong) / total
  const normal = normalOf(line)
  return [pointOff(line, 0, start, normal), pointOff(line, 1, start + slope, normal)]
}

/** The lines along which a side leaves its first corner and reaches its second. They differ only if it is curled. */
const endsOf = (edges: Edges, side: Line): { start: Line; end: Line } => {
  const fitStraight = (line: Line): Line =>
    lineThrough(
      line,
      crestsNear(
        edges,
        line,
        ALONG.map(() => 0),
      ),
      () => 1,
    )
  const line = fitStraight(fitStraight(side))
  const curl = traceCurl(edges, line)
  if (!curl) return { start: line, end: line }
  const crests = crestsNear(edges, line, curl)
  return {
    start: lineThrough(line, crests, (along) => (1 - along) ** END_EMPHASIS),
    end: lineThrough(line, crests, (along) => along ** END_EMPHASIS),
  }
}

/** Places the corners to a fraction of a pixel, which is several pixels of the full photo, and follows curled sides to their ends. */
export const polish = (edges: Edges, quad: Corners): Corners => {
  const ends = SIDES.map((side) => endsOf(edges, sideOf(quad, side)))
  return SIDES.map((side) => crossing(ends[(side + 3) % 4].end, ends[side].start)) as Corners
}
