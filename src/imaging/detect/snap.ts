import type { Corners, Point } from "@/types"
import { areaOf, pointBetween } from "@/utils/shape/geometry"
import { normalOf, sideOf, SIDES, type Line } from "./geometry"
import type { Pixels } from "@/imaging/pixels"
import { lineThrough, type Crossing } from "./sides"

const STATIONS = 20
/** How far a side may move, as a fraction of the bib's mean side. The network is seldom further out. */
const REACH = 0.025
/** How far its ends may swing in opposite directions, which the network judges less well. */
const LEAN = 0.07
/** A medal or a joint leads one end astray, so a side may swing about a point this far from its middle towards an end. */
const PIVOT = 0.5
/** A step in colour of this many levels counts half. A faint edge counts almost as much as a bold one, or print would win. */
const HALF_STEP = 14
/** The support that a line gives up to lie at the end of its reach, or of its swing. */
const TOLL = 0.2
const LEAN_TOLL = 0.1
const LEAST_SUPPORT = 0.45

const ALONG = Array.from({ length: STATIONS }, (_, station) => 0.04 + (0.92 * (station + 0.5)) / STATIONS)

interface Profile {
  /** The step in colour at each whole offset from the side, starting at the innermost. */
  steps: number[]
  /** From 0 to 1, at the offsets where the step is at its steepest. */
  supports: number[]
}

const profileAt = ({ width, height, rgba }: Pixels, [x, y]: Point, [outX, outY]: Point, reach: number): Profile => {
  const colors: number[] = []
  for (let offset = -reach - 2; offset <= reach + 2; offset++) {
    const across = Math.min(width - 1.001, Math.max(0, x + outX * offset - 0.5))
    const down = Math.min(height - 1.001, Math.max(0, y + outY * offset - 0.5))
    const right = across % 1
    const below = down % 1
    for (let byte = 4 * ((down | 0) * width + (across | 0)), end = byte + 3; byte < end; byte++) {
      const upper = rgba[byte] + right * (rgba[byte + 4] - rgba[byte])
      const lower = rgba[byte + 4 * width] + right * (rgba[byte + 4 * width + 4] - rgba[byte + 4 * width])
      colors.push(upper + below * (lower - upper))
    }
  }
  const steps: number[] = []
  for (let at = 0; at + 8 < colors.length; at += 3) {
    steps.push(Math.hypot(colors[at + 6] - colors[at], colors[at + 7] - colors[at + 1], colors[at + 8] - colors[at + 2]))
  }
  const supports = steps.map((step, at) => {
    const steepest = Math.max(step, steps[at - 1] ?? 0, steps[at + 1] ?? 0)
    return (step / (steepest + HALF_STEP)) * (step / (steepest + 1))
  })
  return { steps, supports }
}

const snapSide = (pixels: Pixels, line: Line, size: number): Line | null => {
  const [mostShift, mostLean] = [REACH, LEAN].map((fraction) => Math.max(2, Math.round(fraction * size)))
  const reach = mostShift + Math.ceil((1 + PIVOT) * mostLean)
  const normal = normalOf(line)
  const profiles = ALONG.map((along) => profileAt(pixels, pointBetween(...line, along), normal, reach))

  let best: { score: number; places?: number[] } = { score: LEAST_SUPPORT }
  for (let lean = -mostLean; lean <= mostLean; lean++) {
    const places = ALONG.map((along) => reach + 1 + Math.round(lean * (2 * along - 1)))
    const slack = PIVOT * Math.abs(lean)
    for (let shift = -Math.floor(mostShift + slack); shift <= mostShift + slack; shift++) {
      let support = 0
      for (let station = 0; station < STATIONS; station++) support += profiles[station].supports[places[station] + shift]
      const score =
        support / STATIONS - TOLL * (Math.max(0, Math.abs(shift) - slack) / mostShift) ** 2 - LEAN_TOLL * (lean / mostLean) ** 2
      if (score > best.score) best = { score, places: places.map((place) => place + shift) }
    }
  }
  const { places } = best
  if (!places) return null

  const offsetAt = lineThrough(
    profiles.map(({ steps, supports }, station): Crossing => {
      const place = places[station]
      const [before, here, after] = [-1, 0, 1].map((step) => steps[place + step] ** 2)
      const across = place - reach - 1 + (after - before) / (before + here + after + 1)
      return { along: ALONG[station], across, weight: supports[place] + 0.01 }
    }),
  )
  return line.map(([x, y], along): Point => [x + normal[0] * offsetAt(along), y + normal[1] * offsetAt(along)]) as Line
}

/** The edge close to each side, to a fraction of a pixel, or null where there is none to see. */
export function* edgesBeside(pixels: Pixels, quad: Corners): Generator<void, (Line | null)[]> {
  const lines: (Line | null)[] = []
  for (const side of SIDES) {
    lines.push(snapSide(pixels, sideOf(quad, side), Math.sqrt(areaOf(quad))))
    yield
  }
  return lines
}
