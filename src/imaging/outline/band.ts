import type { Point } from "@/types"
import { clamp } from "@/utils/numbers"
import { BLUE_BINS, LIGHT, LIGHT_BINS, RED_BINS, TINT_LIMIT, TINT_SCALE } from "./colors"
import type { Pyramid } from "./pyramid"

/** A row of samples across the photo. */
export interface Ray {
  middle: Point
  /** Of length 1. */
  outward: Point
}

/** The photo's colours along rays, ray after ray and from the inside out. */
export interface Band {
  rays: Ray[]
  /** On each ray. */
  cells: number
  /** Pixels between cells. */
  step: number
  light: Float32Array
  redness: Float32Array
  blueness: Float32Array
  bins: Int16Array
}

export const pointOnRay = ({ rays, cells, step }: Band, ray: number, cell: number): Point => {
  const { middle, outward } = rays[ray]
  const distance = (cell - (cells - 1) / 2) * step
  return [middle[0] + outward[0] * distance, middle[1] + outward[1] * distance]
}

const RAYS_PER_PAUSE = 32

/** Each cell averages four pixels, spread over `width` across its ray. Past the photo's border, the border repeats. */
export function* sampleBand(pyramid: Pyramid, rays: Ray[], cells: number, step: number, width: number): Generator<void, Band> {
  const [light, redness, blueness] = [0, 1, 2].map(() => new Float32Array(rays.length * cells))
  const bins = new Int16Array(rays.length * cells)
  const band = { rays, cells, step, light, redness, blueness, bins }
  const level = clamp(Math.floor(Math.log2(step)), 0, pyramid.length - 1)
  const { width: columns, height: rows, rgba } = pyramid[level]
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, columns * rows)
  const scale = 2 ** -level

  // Without a JIT, locals cost much less than a module's constants.
  const sampleRay = (ray: number): void => {
    const [lights, tintScales, lightBins, redBins, blueBins, limit] = [
      LIGHT,
      TINT_SCALE,
      LIGHT_BINS,
      RED_BINS,
      BLUE_BINS,
      TINT_LIMIT,
    ]
    const [outX, outY] = rays[ray].outward
    const [along, across] = [step * scale, width * scale]
    const [farX, farY] = [(outX * along - 3 * outY * across) / 8, (outY * along + 3 * outX * across) / 8]
    const [nearX, nearY] = [(-3 * outX * along - outY * across) / 8, (-3 * outY * along + outX * across) / 8]
    const margin = Math.max(Math.abs(farX), Math.abs(farY), Math.abs(nearX), Math.abs(nearY))
    const [right, bottom] = [columns - margin - 0.01, rows - margin - 0.01]
    const [startX, startY] = pointOnRay(band, ray, 0)
    for (let cell = 0, index = ray * cells; cell < cells; cell++, index++) {
      let x = startX * scale + outX * along * cell
      let y = startY * scale + outY * along * cell
      x = x < margin ? margin : x > right ? right : x
      y = y < margin ? margin : y > bottom ? bottom : y
      const a = pixels[((y + farY) | 0) * columns + ((x + farX) | 0)]
      const b = pixels[((y - farY) | 0) * columns + ((x - farX) | 0)]
      const c = pixels[((y + nearY) | 0) * columns + ((x + nearX) | 0)]
      const d = pixels[((y - nearY) | 0) * columns + ((x - nearX) | 0)]
      const redAndBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff)
      const red = redAndBlue & 0xffff
      const green = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 8
      const blue = redAndBlue >> 16
      const brightness = (red + green + green + blue) >> 2
      const tintScale = tintScales[brightness] / 4
      const redTint = (redness[index] = (red - green) * tintScale)
      const blueTint = (blueness[index] = (blue - ((red + green) >> 1)) * tintScale)
      light[index] = lights[brightness]
      bins[index] = lightBins[brightness] + redBins[(redTint + limit) | 0] + blueBins[(blueTint + limit) | 0]
    }
  }
  for (let ray = 0; ray < rays.length; ray++) {
    sampleRay(ray)
    if (ray % RAYS_PER_PAUSE === 0) yield
  }
  return band
}

/** How far apart the colours of two cells are. */
export const colorDistance = ({ light, redness, blueness }: Band, one: number, other: number): number => {
  const l = light[one] - light[other]
  const r = redness[one] - redness[other]
  const b = blueness[one] - blueness[other]
  return (l < 0 ? -l : l) + (r < 0 ? -r : r) + (b < 0 ? -b : b)
}
