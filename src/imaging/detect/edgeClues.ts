import type { Point } from "@/types"
import { FULL_SUPPORT, supportTable, type Edges } from "./edges"
import { pixelAt } from "./evidence"
import { normalOf, type Line } from "./geometry"

const STATIONS = 12
/** Pixels beyond a corner at which a side's edge should have ended. */
const OVERRUNS = [4, 8, 13]
const RIM_WIDTHS = [3, 5, 7, 9]
const RIM_STATIONS = 6
const FAINT_SUPPORT = 8
const FIRM_SUPPORT = 20
const BOLD_STEEPNESS = 120

/** How much of a side lies on an edge, each from 0 to 1. */
export interface EdgeClues {
  exact: number
  /** Within a pixel. */
  close: number
  /** Within four pixels, as along a curled side. */
  loose: number
  /** However faintly. */
  covered: number
  /** How steep the edge is where there is one. */
  bold: number
  /** Edges that run alongside further out, as stripes and boards do. */
  echo: number
  /** A second edge just outside, as where a thin margin or frame has been left out. */
  rim: number
  atStart: number
  atEnd: number
  /** The edge goes on past the corner, so the next side may be only the border of a band. */
  beforeStart: number
  afterEnd: number
}

const rimSupport = ({ width, height, codes }: Edges, [from, to]: Line, [outX, outY]: Point, table: Uint8Array): number => {
  const stepX = (to[0] - from[0]) / RIM_STATIONS
  const stepY = (to[1] - from[1]) / RIM_STATIONS
  let most = 0
  for (const offset of RIM_WIDTHS) {
    let sum = 0
    let x = from[0] + stepX / 2 + offset * outX
    let y = from[1] + stepY / 2 + offset * outY
    for (let station = 0; station < RIM_STATIONS; station++, x += stepX, y += stepY)
      sum += table[codes[pixelAt(width, height, x, y)]]
    if (sum > most) most = sum
  }
  return most / (RIM_STATIONS * FULL_SUPPORT)
}

export const edgeClues = (edges: Edges, side: Line): EdgeClues => {
  const { width, height, codes, steepness } = edges
  const [from, to] = side
  const normal = normalOf(side)
  const table = supportTable(normal)
  const outX = normal[0]
  const outY = normal[1]
  const stride = Math.round(outX) + Math.round(outY) * width
  const orBeside = (support: number, pixel: number, reach: number): number => {
    const behind = table[codes[pixel - reach * stride] | 0]
    const ahead = table[codes[pixel + reach * stride] | 0]
    return behind > support && behind > ahead ? behind : ahead > support ? ahead : support
  }
  const supportAt = (x: number, y: number): number => {
    const pixel = pixelAt(width, height, x, y)
    return orBeside(table[codes[pixel]], pixel, 1)
  }

  const stepX = (to[0] - from[0]) / STATIONS
  const stepY = (to[1] - from[1]) / STATIONS
  let exact = 0
  let close = 0
  let loose = 0
  let covered = 0
  let bold = 0
  let atStart = 0
  let atEnd = 0
  let echo = 0
  let beforeStart = 0
  let afterEnd = 0
  for (let station = 0, x = from[0] + stepX / 2, y = from[1] + stepY / 2; station < STATIONS; station++, x += stepX, y += stepY) {
    const pixel = pixelAt(width, height, x, y)
    const on = table[codes[pixel]]
    const near = on === FULL_SUPPORT ? on : orBeside(on, pixel, 1)
    const far = near > FIRM_SUPPORT ? near : orBeside(orBeside(near, pixel, 2), pixel, 4)
    exact += on
    close += near
    loose += far
    if (near > FAINT_SUPPORT) covered++
    bold += (near * steepness[pixel]) / (steepness[pixel] + BOLD_STEEPNESS)
    if (station < 2) atStart += far
    if (station >= STATIONS - 2) atEnd += far
    echo += table[codes[pixel + (5 + station) * stride] | 0]
  }
  for (const reach of OVERRUNS) {
    beforeStart += supportAt(from[0] + outY * reach, from[1] - outX * reach)
    afterEnd += supportAt(to[0] - outY * reach, to[1] + outX * reach)
  }

  const full = STATIONS * FULL_SUPPORT
  const fullEnd = 2 * FULL_SUPPORT
  const fullOverrun = OVERRUNS.length * FULL_SUPPORT
  return {
    exact: exact / full,
    close: close / full,
    loose: loose / full,
    covered: covered / STATIONS,
    bold: bold / full,
    echo: echo / full,
    rim: rimSupport(edges, side, normal, table),
    atStart: atStart / fullEnd,
    atEnd: atEnd / fullEnd,
    beforeStart: beforeStart / fullOverrun,
    afterEnd: afterEnd / fullOverrun,
  }
}
