import type { Patchwork } from "./patches"
import type { Planes } from "./planes"

const BINS = 24
/** The depth of the border that stands for the surface, in cells. */
const BORDER = 3
/** A colour is the surface's once it is this common at the border, compared with the whole photo. */
const USUAL_SHARE = 0.7
const HALF_ENCLOSING_STEP = 8

/** What the photo's border says about the surface under the bib. */
export interface Surface {
  /** For each cell, from 0 for a colour of the border to 255 for one that the border lacks. */
  strangeness: Uint8Array
  meanStrangeness: number
  /** For each patch, from 0 to 255: how steep a colour step the gentlest way in from the border must cross. */
  enclosure: Uint8Array
  /** For each patch, how many of its cells are outermost in the photo. */
  borderContact: Int32Array
}

// Bins are narrow near grey, where paper and pale tables differ by little.
const TINT_REACH = 128
const TINT_BINS = Uint8Array.from({ length: 2 * TINT_REACH + 1 }, (_, index) => {
  const tint = (index - TINT_REACH) / TINT_REACH
  return Math.round((BINS - 1) / 2 + ((BINS - 3) / 2) * (Math.asinh(tint * 7) / Math.asinh(7)))
})
const LIGHT_BINS = Uint8Array.from({ length: 256 }, (_, light) => 1 + Math.round((BINS - 3) * (light / 255) ** 0.7))

/** Tints are divided by brightness, so a surface keeps them in a shadow. */
const binColors = ({ light, redness, blueness }: Planes): Uint16Array => {
  const colors = new Uint16Array(light.length)
  const tintBins = TINT_BINS
  const lightBins = LIGHT_BINS
  const bins = BINS
  const reach = TINT_REACH
  for (let cell = 0, count = light.length; cell < count; cell++) {
    const level = light[cell]
    const divisor = level + 40
    const red = ((redness[cell] * reach) / divisor) | 0
    const blue = ((blueness[cell] * reach) / divisor) | 0
    const redBin = tintBins[red > reach ? 2 * reach : red < -reach ? 0 : red + reach]
    const blueBin = tintBins[blue > reach ? 2 * reach : blue < -reach ? 0 : blue + reach]
    colors[cell] = (redBin * bins + blueBin) * bins + lightBins[level]
  }
  return colors
}

const borderCells = (width: number, height: number, depth: number): number[] => {
  const cells: number[] = []
  for (let row = 0; row < height; row++) {
    const skipped = row < depth || row >= height - depth ? 0 : width - 2 * depth
    for (let index = 0; index < width - skipped; index++) cells.push(row * width + (index < depth ? index : index + skipped))
  }
  return cells
}

const countNear = (counts: Int32Array, color: number): number =>
  3 * counts[color] +
  2 * (counts[color - 1] + counts[color + 1]) +
  counts[color - BINS] +
  counts[color + BINS] +
  counts[color - BINS * BINS] +
  counts[color + BINS * BINS]

const measureStrangeness = (cells: Planes): Pick<Surface, "strangeness" | "meanStrangeness"> => {
  const colors = binColors(cells)
  const count = colors.length
  const everywhere = new Int32Array(BINS ** 3)
  const atBorder = new Int32Array(BINS ** 3)
  const border = borderCells(cells.width, cells.height, BORDER)
  for (let cell = 0; cell < count; cell++) everywhere[colors[cell]]++
  for (const cell of border) atBorder[colors[cell]]++

  const byColor = new Int16Array(BINS ** 3).fill(-1)
  const strangeness = new Uint8Array(count)
  let sum = 0
  for (let cell = 0; cell < count; cell++) {
    const color = colors[cell]
    let value = byColor[color]
    if (value < 0) {
      const share = (countNear(atBorder, color) * count) / (countNear(everywhere, color) * border.length)
      value = byColor[color] = Math.round(255 * Math.max(0, 1 - share / USUAL_SHARE))
    }
    strangeness[cell] = value
    sum += value
  }
  return { strangeness, meanStrangeness: sum / count / 255 }
}

const measureBarriers = ({ seams }: Patchwork, borderContact: Int32Array): Float32Array => {
  const barriers = Float32Array.from(borderContact, (contact) => (contact > 0 ? 0 : Infinity))
  const groups = Array.from(borderContact, (_, patch) => [patch])
  const gentlestFirst = seams.map(({ a, b, length, steps }) => ({ a, b, step: steps / length })).sort((p, q) => p.step - q.step)
  for (const { a, b, step } of gentlestFirst) {
    const isOpenA = barriers[a] < Infinity
    const isOpenB = barriers[b] < Infinity
    if (isOpenA !== isOpenB) {
      for (const patch of groups[isOpenA ? b : a]) barriers[patch] = step
    } else if (!isOpenA && groups[a] !== groups[b]) {
      const isLargerA = groups[a].length > groups[b].length
      const larger = groups[isLargerA ? a : b]
      for (const patch of groups[isLargerA ? b : a]) {
        larger.push(patch)
        groups[patch] = larger
      }
    }
  }
  return barriers
}

export const studySurface = (cells: Planes, patchwork: Patchwork): Surface => {
  const borderContact = new Int32Array(patchwork.count)
  for (const cell of borderCells(cells.width, cells.height, 1)) borderContact[patchwork.labels[cell]]++
  const enclosure = Uint8Array.from(
    measureBarriers(patchwork, borderContact),
    (step) => (255 * step) / (step + HALF_ENCLOSING_STEP),
  )
  return { ...measureStrangeness(cells), enclosure, borderContact }
}
