import type { Point, Size } from "@/types"
import { clamp } from "@/utils/numbers"
import { meanOf, pointBetween, scalePoint } from "@/utils/shape/geometry"
import { spreadAround } from "@/utils/shape/outline"

/** A small copy of a photo, with four bytes for each pixel. */
export interface Sample extends Size {
  rgba: Uint8Array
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

/** x, y and the change in brightness downwards, for each pixel inside the ring where print begins or ends. */
const edgesWithin = ({ width, height, rgba }: Sample, ring: Point[]): number[] => {
  const brightness = (pixel: number): number => rgba[4 * pixel] + rgba[4 * pixel + 1] + rgba[4 * pixel + 2]
  const edges: number[] = []
  for (let y = 1; y < height - 1; y++) {
    const crossings = ring.flatMap((from, index) => {
      const to = ring[(index + 1) % ring.length]
      return from[1] <= y === to[1] <= y ? [] : [pointBetween(from, to, (y - from[1]) / (to[1] - from[1]))[0]]
    })
    const last = clamp(Math.max(...crossings), -1, width - 1)
    for (let x = Math.ceil(Math.max(0, Math.min(...crossings))); x <= last; x++) {
      const change = brightness((y + 1) * width + x) - brightness((y - 1) * width + x)
      if (Math.abs(change) >= LEAST_CONTRAST) edges.push(x, y, Math.sign(change))
    }
  }
  return edges
}

/**
 * The slope of the bands and lines of lettering within an outline, or undefined where none stands out. Seen along that
 * slope, their edges pile up on a few lines.
 */
export const printAngle = (sample: Sample, outline: Point[]): number | undefined => {
  const ring = spreadAround(outline, RING_POINTS).map((point) => scalePoint(point, sample))
  const centre = meanOf(ring)
  const edges = edgesWithin(
    sample,
    ring.map((point) => pointBetween(centre, point, INNER_PART)),
  )
  if (edges.length < 3 * FEWEST_EDGES) return undefined

  const angleAt = (step: number): number => MOST_ANGLE * ((2 * step) / (ANGLES - 1) - 1)
  const lines = new Float32Array(2 * sample.width + sample.height + 2)
  const scores = Array.from({ length: ANGLES }, (_, step) => {
    const [cos, sin] = [Math.cos(angleAt(step)), Math.sin(angleAt(step))]
    lines.fill(0)
    for (let at = 0; at < edges.length; at += 3) {
      // Split between two lines, or the pixels' own rows would favour a level angle.
      const across = sample.width + edges[at + 1] * cos - edges[at] * sin
      const line = Math.floor(across)
      lines[line] += edges[at + 2] * (line + 1 - across)
      lines[line + 1] += edges[at + 2] * (across - line)
    }
    return lines.reduce((sum, count) => sum + count * count, 0)
  })
  const best = Math.max(...scores)
  const usual = [...scores].sort((one, other) => one - other)[ANGLES >> 1]
  return best > PLAIN * usual ? angleAt(scores.indexOf(best)) : undefined
}
