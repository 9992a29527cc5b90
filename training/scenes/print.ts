import type { Box, Point } from "@/types"
import type { Brush } from "./brush"
import { BLACK, blend, inkColor, vividColor, WHITE, type Rgb } from "./colors"
import type { Random } from "./random"

const LETTERS = "AAABCDEEEFGHHIIJKLLMMNNOOPRRSSTTUVWXYZ"

export const boxAt = (left: number, top: number, width: number, height: number): Box => ({ left, top, width, height })

/** A box of the given fractions of another's size, about its middle. */
export const middleOf = ({ left, top, width, height }: Box, across: number, down: number): Box =>
  boxAt(left + (width * (1 - across)) / 2, top + (height * (1 - down)) / 2, width * across, height * down)

export const centreOf = ({ left, top, width, height }: Box): Point => [left + width / 2, top + height / 2]

export const fillBox = (brush: Brush, { left, top, width, height }: Box, color: Rgb, alpha = 1): void =>
  brush.box(left, top, width, height, color, { alpha })

/** An ink that can be read on the ground. */
export const inkOn = ([red, green, blue]: Rgb, random: Random): Rgb =>
  red + 2 * green + blue < random.between(420, 680)
    ? blend(WHITE, vividColor(random), random.pick([0, 0, 0, 0.4]))
    : blend(inkColor(random), BLACK, random.pick([0, 0.2, 0.9, 0.9]))

/** Made-up words that fill the box. */
export const printWords = (brush: Brush, random: Random, box: Box, color: Rgb): void => {
  const length = Math.min(40, Math.max(1, Math.round((box.width / box.height) * random.between(0.8, 1.7))))
  const words = Array.from({ length }, (_, at) => (at % 4 === 3 && random.chance(0.4) ? " " : random.pick([...LETTERS]))).join("")
  brush.lettering(random.chance(0.3) ? words[0] + words.slice(1).toLowerCase() : words, box, color)
}

export const printLines = (brush: Brush, random: Random, box: Box, color: Rgb, count: number): void => {
  const weights = Array.from({ length: count }, () => random.between(1, 3))
  const total = weights.reduce((sum, weight) => sum + weight)
  let top = box.top
  for (const weight of weights) {
    const height = (box.height * weight) / total
    printWords(brush, random, middleOf({ ...box, top, height }, random.between(0.65, 1), random.between(0.65, 0.85)), color)
    top += height
  }
}

export const printBarcode = (brush: Brush, random: Random, box: Box): void => {
  fillBox(brush, box, WHITE)
  const { left, top, width, height } = middleOf(box, 0.85, 0.8)
  const rows = width < 1.5 * height ? 8 : 1
  for (let row = 0; row < rows; row++) {
    for (let bar = 0; bar < 12; bar++)
      if (random.chance(0.55)) brush.box(left + (bar * width) / 12, top + (row * height) / rows, width / 14, height / rows, BLACK)
  }
}

/** A sponsor's or a club's mark: words, a pictogram, both, or either on a badge. */
export const printLogo = (brush: Brush, random: Random, box: Box, ground: Rgb): void => {
  let behind = ground
  if (random.chance(0.2)) {
    behind = random.chance(0.3) ? WHITE : vividColor(random)
    if (box.width < 1.8 * box.height) brush.disc(centreOf(box), box.height * 0.58, behind)
    else fillBox(brush, middleOf(box, 1.05, 1.1), behind)
  }
  const ink = (): Rgb => inkOn(behind, random)
  const { left, top, width, height } = box
  if (width < 1.8 * height && random.chance(0.7)) return brush.icon(centreOf(box), Math.min(width, height) * 1.15, ink())
  const indent = width > 2.2 * height && random.chance(0.55) ? height * 1.1 : 0
  if (indent) brush.icon([left + height / 2, top + height / 2], height * 1.15, ink())
  printLines(
    brush,
    random,
    boxAt(left + indent, top, width - indent, height),
    ink(),
    height > 40 ? random.pick([1, 1, 2, 2, 3]) : 1,
  )
}

export const printLogoRow = (brush: Brush, random: Random, box: Box, ground: Rgb, count: number): void => {
  for (let place = 0; place < count; place++) {
    const slot = boxAt(box.left + (place * box.width) / count, box.top, box.width / count, box.height)
    printLogo(brush, random, middleOf(slot, random.between(0.55, 0.95), random.between(0.5, 0.88)), ground)
  }
}

/** Swooshes, a skyline or a picture over the box, from faint to bold. */
export const printArtwork = (brush: Brush, random: Random, box: Box, alpha: number): void => {
  const palette = [vividColor(random), vividColor(random), inkColor(random), WHITE]
  const spot = (): Point => [box.left + random.between(-0.1, 1.1) * box.width, box.top + random.between(-0.1, 1.1) * box.height]
  const size = Math.min(box.width, box.height)
  const marks = [
    () => brush.polygon([spot(), spot(), spot()], random.pick(palette), { alpha }),
    () => brush.disc(spot(), size * random.between(0.05, 0.5), random.pick(palette), { alpha }),
    () => brush.icon(spot(), size * random.between(0.2, 1.1), random.pick(palette), { alpha }),
    () => brush.stroke(curve(spot(), spot(), spot()), size * random.between(0.01, 0.2), random.pick(palette), { alpha }),
  ]
  const favourite = random.pick(marks)
  random.repeat(1, random.pick([3, 8, 20]), () => (random.chance(0.6) ? favourite : random.pick(marks))())
}

/** Points along a quadratic Bézier curve. */
export const curve = (from: Point, pull: Point, to: Point): Point[] =>
  Array.from({ length: 11 }, (_, step) => {
    const t = step / 10
    return [0, 1].map((axis) => (1 - t) ** 2 * from[axis] + 2 * t * (1 - t) * pull[axis] + t * t * to[axis]) as Point
  })
