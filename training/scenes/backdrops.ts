import type { Point } from "@/types"
import type { Brush } from "./brush"
import { BLACK, blend, clothColor, greyColor, paperColor, roomColor, vividColor, WHITE, woodColor } from "./colors"
import { wrinkle } from "./cloth"
import { boxAt, curve, printArtwork, printLines } from "./print"
import type { Random } from "./random"
import { SURFACES } from "./surfaces"

// Like the surfaces, these are drawn around the origin, and the photo's long side is 1000 units.

type Painter = (brush: Brush, random: Random) => void

const somewhere = (random: Random): Point => [random.between(-600, 600), random.between(-600, 600)]

const bed: Painter = (brush, random) => {
  brush.fill(blend(paperColor(random), roomColor(random), random.between(0, 0.2)))
  if (random.chance(0.3)) random.repeat(30, 30, (at) => brush.box(at * 50 - 750, -900, 25, 1800, BLACK, { alpha: 0.05 }))
  wrinkle(brush, random, 600)
}

const cloth: Painter = (brush, random) => {
  brush.fill(clothColor(random))
  if (random.chance(0.4)) printArtwork(brush, random, boxAt(-600, -600, 1200, 1200), random.between(0.1, 1))
  if (random.chance(0.4))
    random.repeat(1, 4, () =>
      printLines(brush, random, boxAt(...somewhere(random), 500, random.between(40, 200)), clothColor(random), 2),
    )
  brush.mottle(4, 4, random.between(0, 0.3))
  wrinkle(brush, random, 600)
}

const dark: Painter = (brush, random) => {
  brush.fill(blend(roomColor(random), BLACK, random.between(0.6, 0.95)))
  brush.disc(somewhere(random), 300, WHITE, { alpha: random.between(0, 0.2), blur: 120 })
}

/** Grass, gravel, a rug or a crowd: overlapping things of every size. */
const jumble: Painter = (brush, random) => {
  const tones = [roomColor, woodColor, greyColor, vividColor].map(() => random.pick([roomColor, roomColor, vividColor])(random))
  const largest = random.pick([50, 120, 400])
  brush.fill(tones[0])
  random.repeat(60, 220, () => {
    const [at, size] = [somewhere(random), largest * random.between(0.3, 1) ** 2]
    const color = blend(random.pick(tones), random.pick([BLACK, BLACK, WHITE]), random.between(0, 0.5))
    const near = (): Point => [at[0] + random.around(2 * size), at[1] + random.around(2 * size)]
    random.pick([
      () => brush.disc(at, size / 2, color),
      () => brush.icon(at, size * 1.5, color),
      () => brush.polygon([near(), near(), near(), near()], color),
      () => brush.stroke(curve(at, near(), near()), size / 6, color),
    ])()
  })
  brush.mottle(largest / 5, largest / 5, random.between(0.1, 0.6))
}

/** As white as paper, with dark things and cables around its edges. */
const whiteDesk: Painter = (brush, random) => {
  brush.fill(blend(paperColor(random), roomColor(random), random.between(0.04, 0.25)))
  const shade = () => blend(clothColor(random), BLACK, random.between(0.3, 0.95))
  random.repeat(2, 9, () =>
    brush.turned([0, 0], random.between(0, 360), () => {
      const [distance, size] = [random.between(230, 480), random.between(50, 260)]
      random.pick([
        () => brush.box(distance + 40, -size * 2, 900, size * 4, shade()),
        () => brush.icon([distance, 0], size, shade()),
        () => brush.disc([distance, 0], size / 4, clothColor(random)),
        () => brush.stroke(curve([distance, 0], somewhere(random), somewhere(random)), random.between(4, 10), shade()),
      ])()
    }),
  )
}

/** A scanner's lid, or the page that a picture was placed on. */
const blank: Painter = (brush, random) => brush.fill(random.pick([WHITE, WHITE, BLACK, paperColor(random), greyColor(random)]))

export const BACKDROPS = { ...SURFACES, bed, cloth, dark, jumble, whiteDesk, blank }

export type BackdropName = keyof typeof BACKDROPS
