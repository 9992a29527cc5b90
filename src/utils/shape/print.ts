import type { Corners, Point, Size } from "@/types"
import { clamp } from "@/utils/numbers"
import { mapCorners, meanOf, pointBetween, scalePoint } from "@/utils/shape/geometry"
import { invertMatrix, rectangleToCorners } from "@/utils/shape/homography"
import { spreadAround } from "@/utils/shape/outline"

/** A small copy of a photo, with four bytes for each pixel. */
export interface Sample extends Size {
  rgba: Uint8Array
}

/** Where print begins or ends, downwards and across. Each pixel is three numbers: x, y, and 1 for brighter or -1 for darker. */
export interface Print extends Size {
  edges: [down: number[], across: number[]]
}

const MOST_ANGLE = (40 * Math.PI) / 180
const ANGLES = 81
/** The outline's own edge isn't print. */
const INNER_PART = 0.88
const RING_POINTS = 48
const LEAST_CONTRAST = 60
const FEWEST_EDGES = 60
/** How many times better than the usual angle the best one has to line the print up. */
const PLAIN = 2
/** Edges are sorted into this many lines for each standard deviation of their spread. */
const LINES_PER_SPREAD = 22

export const printWithin = (sample: Sample, outline: Point[]): Print => {
  const { width, height, rgba } = sample
  const edge = spreadAround(outline, RING_POINTS).map((point) => scalePoint(point, sample))
  const centre = meanOf(edge)
  const ring = edge.map((point) => pointBetween(centre, point, INNER_PART))
  const brightness = (pixel: number): number => rgba[4 * pixel] + rgba[4 * pixel + 1] + rgba[4 * pixel + 2]
  const [down, across]: Print["edges"] = [[], []]
  for (let y = 1; y < height - 1; y++) {
    const crossings = ring.flatMap((from, index) => {
      const to = ring[(index + 1) % ring.length]
      return from[1] <= y === to[1] <= y ? [] : [pointBetween(from, to, (y - from[1]) / (to[1] - from[1]))[0]]
    })
    const last = clamp(Math.max(...crossings), -1, width - 2)
    for (let x = Math.ceil(Math.max(1, Math.min(...crossings))); x <= last; x++) {
      const pixel = y * width + x
      const downwards = brightness(pixel + width) - brightness(pixel - width)
      const sideways = brightness(pixel + 1) - brightness(pixel - 1)
      if (Math.abs(downwards) >= LEAST_CONTRAST) down.push(x, y, Math.sign(downwards))
      if (Math.abs(sideways) >= LEAST_CONTRAST) across.push(x, y, Math.sign(sideways))
    }
  }
  return { width, height, edges: [down, across] }
}

/** How high edges pile up on a few lines, as they do when seen along the print. `placeOf` gives each one's line, from 0 to `count`. */
const pileUp = (edges: number[], count: number, placeOf: (at: number) => number): number => {
  const lines = new Float32Array(count + 2)
  for (let at = 0; at < edges.length; at += 3) {
    // Split between two lines, or the pixels' own rows would favour a level angle.
    const place = placeOf(at)
    const line = Math.floor(place)
    lines[line] += edges[at + 2] * (line + 1 - place)
    lines[line + 1] += edges[at + 2] * (place - line)
  }
  return lines.reduce((sum, pile) => sum + pile * pile, 0)
}

/** The slope of the bands and lines of lettering, or undefined where none stands out. */
export const printAngle = ({ width, height, edges: [edges] }: Print): number | undefined => {
  if (edges.length < 3 * FEWEST_EDGES) return undefined
  const angleAt = (step: number): number => MOST_ANGLE * ((2 * step) / (ANGLES - 1) - 1)
  const scores = Array.from({ length: ANGLES }, (_, step) => {
    const [cos, sin] = [Math.cos(angleAt(step)), Math.sin(angleAt(step))]
    return pileUp(edges, 2 * width + height, (at) => width + edges[at + 1] * cos - edges[at] * sin)
  })
  const best = Math.max(...scores)
  const usual = [...scores].sort((one, other) => one - other)[ANGLES >> 1]
  return best > PLAIN * usual ? angleAt(scores.indexOf(best)) : undefined
}

/** How well the print runs level and upright once these corners are made a rectangle. It is 0 where there is too little. */
export const squarenessOf = (print: Print, corners: Corners): number => {
  const onSample = mapCorners(corners, (corner) => scalePoint(corner, print))
  const [a, b, c, d, e, f, g, h, i] = invertMatrix(rectangleToCorners(print, onSample))
  const rows = [
    [d, e, f],
    [a, b, c],
  ]
  const [level, upright] = print.edges.map((edges, axis) => {
    if (edges.length < 3 * FEWEST_EDGES) return 0
    const [byX, byY, shift] = rows[axis]
    const places = Array.from({ length: edges.length / 3 }, (_, index) => {
      const x = edges[3 * index]
      const y = edges[3 * index + 1]
      return (byX * x + byY * y + shift) / (g * x + h * y + i)
    })
    // Measured in their own spread, or squeezing the print would pass for squaring it.
    const mean = places.reduce((sum, place) => sum + place) / places.length
    const spread = Math.sqrt(places.reduce((sum, place) => sum + (place - mean) ** 2, 0) / places.length) || 1
    return pileUp(edges, 8 * LINES_PER_SPREAD, (at) => LINES_PER_SPREAD * clamp(4 + (places[at / 3] - mean) / spread, 0, 8))
  })
  return level + upright
}
