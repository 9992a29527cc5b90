import type { Point, Size } from "@/types"
import type { Brush } from "./brush"
import { BLACK, clothColor, skinColor, WHITE, type Rgb } from "./colors"
import { maybePhoto, maybeShading } from "./photos"
import { boxAt, curve, inkOn, printArtwork, printLines, printLogo } from "./print"
import type { Random } from "./random"

/** Soft ridges, each with a lit and a shaded flank. */
export const wrinkle = (brush: Brush, random: Random, reach: number): void => {
  const depth = random.between(0.05, 0.4)
  brush.turned([0, 0], random.between(0, 180), () => brush.mottle(random.between(100, 400), random.between(25, 110), depth))
  random.repeat(0, 10, () => {
    const [x, y] = [random.around(reach), random.around(reach)]
    const near = (): Point => [x + random.around(reach * 0.7), y + random.around(reach * 0.7)]
    const [from, pull, to, width] = [near(), near(), near(), random.between(15, 90)]
    for (const [side, color] of [
      [1, BLACK],
      [0.5, BLACK],
      [-0.7, WHITE],
    ] as const) {
      const flank = curve(to, [pull[0] + side * width, pull[1] + side * width], from)
      brush.polygon([...curve(from, pull, to), ...flank], color, { alpha: depth * (color === WHITE ? 0.3 : 0.5) })
    }
  })
}

export const mirrored = (half: Point[]): Point[] => [...half, ...half.map(([x, y]): Point => [-x, y]).reverse()]

/** A thing of this outline and colour, on its shadow. */
export const layDown = (brush: Brush, random: Random, outline: Point[], color: Rgb, decorate: () => void): void => {
  const [dx, dy] = [random.around(30), random.around(30)]
  brush.polygon(
    outline.map(([x, y]): Point => [x + dx, y + dy]),
    BLACK,
    { alpha: random.between(0.1, 0.5), blur: 12 },
  )
  brush.within(outline, () => {
    brush.fill(color)
    decorate()
    maybeShading(brush, random, 0.5, 0.7)
  })
}

/** A vest or a T-shirt with a bib of this size pinned on at the origin. */
export const paintShirt = (brush: Brush, random: Random, bib: Size, color: Rgb, isWorn: boolean): void => {
  const half = isWorn ? random.between(380, 520) : random.between(430, 800)
  const [neck, hem] = [-bib.height / 2 - random.between(350, 900), bib.height / 2 + random.between(60, 650)]
  const shoulder: Point[] = random.chance(0.5)
    ? curve([half * 0.68, neck], [half * 0.6, neck + 450], [half, neck + 520])
    : [
        [half, neck + 80],
        [half + 300, neck + 380],
        [half + 120, neck + 560],
        [half, neck + 480],
      ]
  const outline = mirrored([
    ...curve([0, neck + random.between(100, 300)], [half * 0.38, neck + 200], [half * 0.4, neck]),
    ...shoulder,
    ...curve([half, neck + 540], [half + random.around(120), 0], [half + random.around(70), hem]),
  ])
  if (isWorn) {
    const skin = skinColor(random)
    brush.stroke(
      [
        [0, neck + 200],
        [0, neck - 300],
      ],
      450,
      skin,
    )
    for (const side of [-1, 1])
      brush.stroke(
        curve([side * half, neck + 150], [side * (half + 400), -100], [side * random.between(200, 800), 500]),
        200,
        skin,
      )
    brush.box(-half, hem - 50, 2 * half, 700, clothColor(random))
  }
  layDown(brush, random, outline, color, () => {
    const [trims, width] = [[clothColor(random), clothColor(random)], random.between(40, 170)]
    if (random.chance(0.5))
      for (const side of [-1, 1])
        trims.forEach((trim, at) => {
          const x = side * (half - (1.2 - at) * width)
          brush.stroke(curve([x, neck + 400], [x - side * random.between(0, 120), 0], [x, hem]), width, trim)
        })
    if (random.chance(0.25))
      brush.turned([0, random.around(500)], random.pick([0, 0, 90, 35, -35]), () =>
        random.repeat(1, 4, (at) => brush.box(-1500, at * width * 2, 3000, width * random.between(0.5, 1.8), random.pick(trims))),
      )
    if (random.chance(0.2)) printArtwork(brush, random, boxAt(-half, neck, 2 * half, hem - neck), random.between(0.2, 1))
    maybePhoto(brush, random, { chance: 0.08, span: [400, 2000], alpha: 0.7 })
    if (random.chance(0.75)) {
      const [wide, tall] = [random.between(350, 850), random.between(90, 340)]
      const chest = boxAt(random.around(60) - wide / 2, -bib.height / 2 - tall - random.pick([-40, 5, 15, 30, 120]), wide, tall)
      brush.turned([0, 0], random.around(6), () =>
        random.chance(0.7)
          ? printLines(brush, random, chest, inkOn(color, random), random.pick([1, 2, 2, 3]))
          : printLogo(brush, random, chest, color),
      )
    }
    if (random.chance(0.15)) printLogo(brush, random, boxAt(-250, bib.height / 2 + random.between(10, 100), 500, 110), color)
    random.repeat(0, 2, () =>
      printLogo(brush, random, boxAt(random.around(450), neck + random.between(250, 400), 130, 100), color),
    )
    brush.stroke(outline, 40, random.pick([BLACK, ...trims]), { alpha: random.between(0, 0.8) })
    wrinkle(brush, random, 900)
  })
}
