import type { Point } from "@/types"
import { FULL_SUPPORT, supportTable, type Edges } from "./edges"
import { cellAt, pixelAt, type Evidence } from "./evidence"
import { normalOf, type Line } from "./geometry"

const EDGE_STATIONS = 12
const COLOR_STATIONS = 8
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

/** What lies just inside a side, just outside it, and well beyond it, each from 0 to 1. */
export interface ColorClues {
  strangeInside: number
  strangeOutside: number
  strangeBeyond: number
  enclosedInside: number
  enclosedOutside: number
  samePatchAcross: number
  samePatchBeyond: number
  /** From -1, where the inside is much darker. */
  lighter: number
  recolored: number
  /** The colour changes the same way all along the side, however little. */
  steady: number
  /** How much the brightness varies along the side. */
  patternedInside: number
  patternedOutside: number
}

const rimSupport = ({ width, height, codes }: Edges, [from, to]: Line, [outX, outY]: Point, table: Uint8Array): number => {
  const stepX = (to[0] - from[0]) / RIM_STATIONS, stepY = (to[1] - from[1]) / RIM_STATIONS
  let most = 0
  for (const offset of RIM_WIDTHS) {
    let sum = 0, x = from[0] + stepX / 2 + offset * outX, y = from[1] + stepY / 2 + offset * outY
    for (let station = 0; station < RIM_STATIONS; station++, x += stepX, y += stepY) sum += table[codes[pixelAt(width, height, x, y)]]
    if (sum > most) most = sum
  }
  return most / (RIM_STATIONS * FULL_SUPPORT)
}

export const edgeClues = (edges: Edges, side: Line): EdgeClues => {
  const { width, height, codes, steepness } = edges
  const [from, to] = side, normal = normalOf(side), table = supportTable(normal), outX = normal[0], outY = normal[1]
  const stride = Math.round(outX) + Math.round(outY) * width
  const orBeside = (support: number, pixel: number, reach: number): number => {
    const behind = table[codes[pixel - reach * stride] | 0], ahead = table[codes[pixel + reach * stride] | 0]
    return behind > support && behind > ahead ? behind : ahead > support ? ahead : support
  }
  const supportAt = (x: number, y: number): number => {
    const pixel = pixelAt(width, height, x, y)
    return orBeside(table[codes[pixel]], pixel, 1)
  }

  const stepX = (to[0] - from[0]) / EDGE_STATIONS, stepY = (to[1] - from[1]) / EDGE_STATIONS
  let exact = 0, close = 0, loose = 0, covered = 0, bold = 0, atStart = 0, atEnd = 0, echo = 0, beforeStart = 0, afterEnd = 0
  for (let station = 0, x = from[0] + stepX / 2, y = from[1] + stepY / 2; station < EDGE_STATIONS; station++, x += stepX, y += stepY) {
    const pixel = pixelAt(width, height, x, y), on = table[codes[pixel]]
    const near = on === FULL_SUPPORT ? on : orBeside(on, pixel, 1)
    const far = near > FIRM_SUPPORT ? near : orBeside(orBeside(near, pixel, 2), pixel, 4)
    exact += on
    close += near
    loose += far
    if (near > FAINT_SUPPORT) covered++
    bold += (near * steepness[pixel]) / (steepness[pixel] + BOLD_STEEPNESS)
    if (station < 2) atStart += far
    if (station >= EDGE_STATIONS - 2) atEnd += far
    echo += table[codes[pixel + (5 + station) * stride] | 0]
  }
  for (const reach of OVERRUNS) {
    beforeStart += supportAt(from[0] + outY * reach, from[1] - outX * reach)
    afterEnd += supportAt(to[0] - outY * reach, to[1] + outX * reach)
  }

  const full = EDGE_STATIONS * FULL_SUPPORT, fullEnd = 2 * FULL_SUPPORT, fullOverrun = OVERRUNS.length * FULL_SUPPORT
  return {
    exact: exact / full, close: close / full, loose: loose / full, covered: covered / EDGE_STATIONS, bold: bold / full,
    echo: echo / full, rim: rimSupport(edges, side, normal, table),
    atStart: atStart / fullEnd, atEnd: atEnd / fullEnd, beforeStart: beforeStart / fullOverrun, afterEnd: afterEnd / fullOverrun,
  }
}

export const colorClues = ({ cells, patchwork, surface }: Evidence, side: Line): ColorClues => {
  const { width, height, labels } = patchwork, { strangeness, enclosure } = surface, { light, redness, blueness } = cells
  const [from, to] = side, [outX, outY] = normalOf(side), count = COLOR_STATIONS, { abs } = Math
  const stepX = (to[0] - from[0]) / count, stepY = (to[1] - from[1]) / count
  let strangeInside = 0, strangeOutside = 0, strangeBeyond = 0, enclosedInside = 0, enclosedOutside = 0
  let sameAcross = 0, sameBeyond = 0, lighter = 0, recolored = 0, patternedInside = 0, patternedOutside = 0
  let netLight = 0, netRed = 0, netBlue = 0, lastInside = 0, lastOutside = 0
  for (let station = 0, x = from[0] + stepX / 2, y = from[1] + stepY / 2; station < count; station++, x += stepX, y += stepY) {
    const inside = cellAt(width, height, x - 3 * outX, y - 3 * outY), outside = cellAt(width, height, x + 3.5 * outX, y + 3.5 * outY)
    const beyond = cellAt(width, height, x + (8 + station) * outX, y + (8 + station) * outY)
    const patchInside = labels[inside], patchOutside = labels[outside]
    strangeInside += strangeness[inside]
    strangeOutside += strangeness[outside]
    strangeBeyond += strangeness[beyond]
    enclosedInside += enclosure[patchInside]
    enclosedOutside += enclosure[patchOutside]
    if (patchInside === patchOutside) sameAcross++
    if (patchOutside === labels[beyond]) sameBeyond++

    const lightInside = light[inside], lightOutside = light[outside]
    const rise = lightInside - lightOutside, red = redness[inside] - redness[outside], blue = blueness[inside] - blueness[outside]
    const tint = abs(red) + abs(blue), change = abs(rise) + tint + 2
    lighter += rise / (abs(rise) + 15)
    recolored += tint / (tint + 15)
    netLight += rise / change
    netRed += red / change
    netBlue += blue / change
    if (station > 0) {
      patternedInside += 1 - 12 / (abs(lightInside - lastInside) + 12)
      patternedOutside += 1 - 12 / (abs(lightOutside - lastOutside) + 12)
    }
    lastInside = lightInside
    lastOutside = lightOutside
  }
  const full = 255 * count
  return {
    strangeInside: strangeInside / full, strangeOutside: strangeOutside / full, strangeBeyond: strangeBeyond / full,
    enclosedInside: enclosedInside / full, enclosedOutside: enclosedOutside / full,
    samePatchAcross: sameAcross / count, samePatchBeyond: sameBeyond / count,
    lighter: lighter / count, recolored: recolored / count, steady: (abs(netLight) + abs(netRed) + abs(netBlue)) / count,
    patternedInside: patternedInside / count, patternedOutside: patternedOutside / count,
  }
}
