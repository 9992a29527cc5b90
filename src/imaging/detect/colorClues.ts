import { cellAt, type Evidence } from "./evidence"
import { normalOf, type Line } from "./geometry"

const STATIONS = 8
/** Differences of this many levels give a clue of a half. */
const CLEAR_STEP = 15
const CLEAR_PATTERN = 12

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

export const colorClues = ({ cells, patchwork, surface }: Evidence, side: Line): ColorClues => {
  const { width, height, labels } = patchwork
  const { strangeness, enclosure } = surface
  const { light, redness, blueness } = cells
  const [from, to] = side
  const [outX, outY] = normalOf(side)
  const count = STATIONS
  const { abs } = Math
  const stepX = (to[0] - from[0]) / count
  const stepY = (to[1] - from[1]) / count
  let strangeInside = 0
  let strangeOutside = 0
  let strangeBeyond = 0
  let enclosedInside = 0
  let enclosedOutside = 0
  let sameAcross = 0
  let sameBeyond = 0
  let lighter = 0
  let recolored = 0
  let patternedInside = 0
  let patternedOutside = 0
  let netLight = 0
  let netRed = 0
  let netBlue = 0
  let lastInside = 0
  let lastOutside = 0
  for (let station = 0, x = from[0] + stepX / 2, y = from[1] + stepY / 2; station < count; station++, x += stepX, y += stepY) {
    const inside = cellAt(width, height, x - 3 * outX, y - 3 * outY)
    const outside = cellAt(width, height, x + 3.5 * outX, y + 3.5 * outY)
    const beyond = cellAt(width, height, x + (8 + station) * outX, y + (8 + station) * outY)
    const patchInside = labels[inside]
    const patchOutside = labels[outside]
    strangeInside += strangeness[inside]
    strangeOutside += strangeness[outside]
    strangeBeyond += strangeness[beyond]
    enclosedInside += enclosure[patchInside]
    enclosedOutside += enclosure[patchOutside]
    if (patchInside === patchOutside) sameAcross++
    if (patchOutside === labels[beyond]) sameBeyond++

    const lightInside = light[inside]
    const lightOutside = light[outside]
    const rise = lightInside - lightOutside
    const red = redness[inside] - redness[outside]
    const blue = blueness[inside] - blueness[outside]
    const tint = abs(red) + abs(blue)
    const change = abs(rise) + tint + 2
    lighter += rise / (abs(rise) + CLEAR_STEP)
    recolored += tint / (tint + CLEAR_STEP)
    netLight += rise / change
    netRed += red / change
    netBlue += blue / change
    if (station > 0) {
      patternedInside += 1 - CLEAR_PATTERN / (abs(lightInside - lastInside) + CLEAR_PATTERN)
      patternedOutside += 1 - CLEAR_PATTERN / (abs(lightOutside - lastOutside) + CLEAR_PATTERN)
    }
    lastInside = lightInside
    lastOutside = lightOutside
  }
  const full = 255 * count
  return {
    strangeInside: strangeInside / full,
    strangeOutside: strangeOutside / full,
    strangeBeyond: strangeBeyond / full,
    enclosedInside: enclosedInside / full,
    enclosedOutside: enclosedOutside / full,
    samePatchAcross: sameAcross / count,
    samePatchBeyond: sameBeyond / count,
    lighter: lighter / count,
    recolored: recolored / count,
    steady: (abs(netLight) + abs(netRed) + abs(netBlue)) / count,
    patternedInside: patternedInside / count,
    patternedOutside: patternedOutside / count,
  }
}
