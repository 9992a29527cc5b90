import type { Corners, Point } from "@/types"
import { distanceBetween } from "@/utils/shape/geometry"
import { FULL_SUPPORT, supportTable, type Edges } from "./edges"
import { isSound, normalOf, quadBetween, sideOf, SIDES, withSide, type Line } from "./geometry"

const STATIONS = 16
/** A side may tilt by this many steps either way. */
const TILTS = 5
const TILT_STEP = 0.024
const SNAP_REACH = 7
const WEAKEST_STOP = 0.2
const FIRM_STOP = 0.55
/** Positions are held in 1024ths of a pixel, because fractions are slow without a JIT. */
const ONE = 1024

/** A place where a sliding side lies along edges. */
export interface Stop {
  line: Line
  /** In pixels, outwards. */
  offset: number
  /** From 0 to 1. */
  support: number
}

/** How far a corner moves along its other side when its own side moves out by a pixel. */
const railOf = (corner: Point, farEnd: Point, normal: Point): Point => {
  const x = corner[0] - farEnd[0]
  const y = corner[1] - farEnd[1]
  const outwards = x * normal[0] + y * normal[1]
  return [x / outwards, y / outwards]
}

/** Slides one side between its two neighbours, as on rails, and gives the places where it would rest. */
export const slideSide = (
  { width, height, codes }: Edges,
  quad: Corners,
  side: number,
  inwards: number,
  outwards: number,
): Stop[] => {
  const [from, to] = sideOf(quad, side)
  const normal = normalOf([from, to])
  const table = supportTable(normal)
  const fromRail = railOf(from, quad[(side + 3) % 4], normal)
  const toRail = railOf(to, quad[(side + 2) % 4], normal)
  const tiltStep = Math.max(1.5, distanceBetween(from, to) * TILT_STEP)
  const tilts = 2 * TILTS + 1
  const padding = Math.ceil((TILTS * tiltStep) / 2) + 1
  const span = inwards + outwards + 1
  const sums = new Int16Array((span + 2 * padding) * tilts)
  const shifts = new Int32Array(tilts)

  for (let station = 0; station < STATIONS; station++) {
    const along = (station + 0.5) / STATIONS
    for (let tilt = 0; tilt < tilts; tilt++)
      shifts[tilt] = ((padding + 0.5 - (tilt - TILTS) * tiltStep * (along - 0.5)) | 0) * tilts + tilt
    const stepX = ((fromRail[0] + (toRail[0] - fromRail[0]) * along) * ONE) | 0
    const stepY = ((fromRail[1] + (toRail[1] - fromRail[1]) * along) * ONE) | 0
    let x = (((from[0] + (to[0] - from[0]) * along + 0.5) * ONE) | 0) - inwards * stepX
    let y = (((from[1] + (to[1] - from[1]) * along + 0.5) * ONE) | 0) - inwards * stepY
    for (let base = 0, end = span * tilts; base < end; base += tilts, x += stepX, y += stepY) {
      const column = x >> 10
      const row = y >> 10
      if (column < 0 || row < 0 || column >= width || row >= height) continue
      const support = table[codes[row * width + column]]
      if (support < 8) continue
      for (let tilt = 0; tilt < tilts; tilt++) sums[base + shifts[tilt]] += support
    }
  }

  const best = new Int16Array(span)
  const bestTilts = new Int8Array(span)
  for (let place = 0; place < span; place++) {
    let most = 0
    for (let tilt = -TILTS, index = (place + padding) * tilts; tilt <= TILTS; tilt++, index++) {
      // An edge is two or three pixels wide, so its middle is where the neighbours agree.
      const own = sums[index]
      if (own * 6 <= most) continue
      const sum = 4 * own + sums[index - tilts] + sums[index + tilts] - 8 * (tilt < 0 ? -tilt : tilt)
      if (sum <= most) continue
      most = sum
      bestTilts[place] = tilt
    }
    best[place] = most
  }

  const stops: Stop[] = []
  const full = 6 * STATIONS * FULL_SUPPORT
  const weakest = WEAKEST_STOP * full
  for (let place = 0; place < span; place++) {
    const sum = best[place]
    if (sum < weakest || (place > 0 && sum < best[place - 1]) || (place < span - 1 && sum <= best[place + 1])) continue
    const offset = place - inwards
    const lean = (bestTilts[place] * tiltStep) / 2
    const line: Line = [
      [from[0] + fromRail[0] * (offset - lean), from[1] + fromRail[1] * (offset - lean)],
      [to[0] + toRail[0] * (offset + lean), to[1] + toRail[1] * (offset + lean)],
    ]
    stops.push({ line, offset, support: sum / full })
  }
  return stops
}

/** The stops with the most support, where each pixel of travel costs `toll`. */
export const bestStops = (stops: Stop[], count: number, toll: number): Stop[] =>
  [...stops].sort((a, b) => b.support - a.support + toll * (Math.abs(a.offset) - Math.abs(b.offset))).slice(0, count)

/** A medal, a hand or a shadow can pull a side far askew. This turns it parallel to the opposite side and slides it from there. */
const reaim = (edges: Edges, quad: Corners, side: number): Stop | undefined => {
  const [from, to] = sideOf(quad, side)
  const [farTo, farFrom] = sideOf(quad, side + 2)
  const middle: Point = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2]
  const squared = withSide(quad, side, [middle, [middle[0] + farTo[0] - farFrom[0], middle[1] + farTo[1] - farFrom[1]]])
  if (!isSound(squared, edges)) return undefined
  const depth = distanceBetween(...sideOf(squared, side + 1))
  return bestStops(slideSide(edges, squared, side, Math.round(0.45 * depth), Math.round(0.25 * depth)), 1, 0.006)[0]
}

/** Lays each side on the best edge close to it, and looks further for the side that finds the least. */
export const snap = (edges: Edges, quad: Corners): Corners[] => {
  const stops = SIDES.map((side) => bestStops(slideSide(edges, quad, side, SNAP_REACH, SNAP_REACH), 1, 0.03).at(0))
  const snapped = quadBetween(SIDES.map((side) => stops[side]?.line ?? sideOf(quad, side)))
  const supports = stops.map((stop) => stop?.support ?? 0)
  const least = Math.min(...supports)
  const weakest = supports.indexOf(least)
  const better = least < FIRM_STOP && isSound(snapped, edges) && reaim(edges, snapped, weakest)
  return better && better.support > least ? [snapped, withSide(snapped, weakest, better.line)] : [snapped]
}
