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
  light: Int16Array
  redness: Int16Array
  blueness: Int16Array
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
  const [light, redness, blueness, bins] = [0, 1, 2, 3].map(() => new Int16Array(rays.length * cells))
  const band = { rays, cells, step, light, redness, blueness, bins }
  const level = clamp(Math.floor(Math.log2(step)), 0, pyramid.length - 1)
  const { width: columns, height: rows, rgba } = pyramid[level]
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, columns * rows)
  // Places are in 4096ths of a pixel.
  const fixed = (length: number): number => (length * 2 ** (12 - level)) | 0

  const sampleRay = (ray: number): void => {
    // Without a JIT, locals cost much less than a module's constants.
    const lights = LIGHT
    const tintScales = TINT_SCALE
    const lightBins = LIGHT_BINS
    const redBins = RED_BINS
    const blueBins = BLUE_BINS
    const limit = TINT_LIMIT
    const outX = rays[ray].outward[0]
    const outY = rays[ray].outward[1]
    const farX = fixed((outX * step - 3 * outY * width) / 8)
    const farY = fixed((outY * step + 3 * outX * width) / 8)
    const nearX = fixed((-3 * outX * step - outY * width) / 8)
    const nearY = fixed((-3 * outY * step + outX * width) / 8)
    const stepX = fixed(outX * step)
    const stepY = fixed(outY * step)
    const margin = Math.max(Math.abs(farX), Math.abs(farY), Math.abs(nearX), Math.abs(nearY))
    const right = (columns << 12) - margin - 1
    const bottom = (rows << 12) - margin - 1
    const start = pointOnRay(band, ray, 0)
    let rayX = fixed(start[0])
    let rayY = fixed(start[1])
    for (let index = ray * cells, end = index + cells; index < end; index++, rayX += stepX, rayY += stepY) {
      const x = rayX < margin ? margin : rayX > right ? right : rayX
      const y = rayY < margin ? margin : rayY > bottom ? bottom : rayY
      const a = pixels[((y + farY) >> 12) * columns + ((x + farX) >> 12)]
      const b = pixels[((y - farY) >> 12) * columns + ((x - farX) >> 12)]
      const c = pixels[((y + nearY) >> 12) * columns + ((x + nearX) >> 12)]
      const d = pixels[((y - nearY) >> 12) * columns + ((x - nearX) >> 12)]
      const redAndBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff)
      const red = redAndBlue & 0xffff
      const green = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 8
      const blue = redAndBlue >> 16
      const brightness = (red + green + green + blue) >> 2
      const tintScale = tintScales[brightness]
      const redTint = (redness[index] = ((red - green) * tintScale) >> 12)
      const blueTint = (blueness[index] = ((blue - ((red + green) >> 1)) * tintScale) >> 12)
      light[index] = lights[brightness]
      bins[index] = lightBins[brightness] + redBins[redTint + limit] + blueBins[blueTint + limit]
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
