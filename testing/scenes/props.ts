import type { Point } from "@/types"
import type { Brush } from "./brush"
import { cornersOf, type Placement } from "./camera"
import { anyColor, BLACK, blend, inkColor, paperColor, skinColor, WHITE, type Dice } from "./dice"

/** Draws with the origin on a side of the sheet and x pointing away from its middle. */
const atSide = (brush: Brush, dice: Dice, place: Placement, draw: () => void): void => {
  const [along, end] = [dice.between(0.03, 0.97), dice.pick([0, 1])]
  const [x, y] = dice.chance(0.5) ? place(along, end) : place(end, along)
  const [middleX, middleY] = place(0.5, 0.5)
  brush.turned([x, y], (Math.atan2(y - middleY, x - middleX) * 180) / Math.PI + dice.around(40), draw)
}

export const addHand = (brush: Brush, dice: Dice, place: Placement): void =>
  atSide(brush, dice, place, () => {
    const [skin, finger] = [skinColor(dice), dice.between(28, 55)]
    brush.stroke(
      [
        [finger * 2.2, finger],
        [900, dice.around(400)],
      ],
      finger * 3,
      blend(skin, BLACK, 0.12),
    )
    dice.repeat(1, dice.pick([1, 1, 4]), (index) => {
      const bones: Point[] = [
        [-finger * dice.between(0.4, 2), index * finger * 0.9],
        [finger * 2, index * finger * 0.6],
      ]
      brush.stroke(bones, finger * 1.1, BLACK, { alpha: 0.35, blur: 5 })
      brush.stroke(bones, finger, skin)
    })
  })

export const addMedal = (brush: Brush, dice: Dice, place: Placement): void =>
  atSide(brush, dice, place, () => {
    const [ribbon, width, radius] = [inkColor(dice), dice.between(18, 45), dice.between(35, 80)]
    for (const spread of [dice.between(20, 150), -dice.between(20, 150)]) {
      brush.stroke(
        Array.from({ length: 9 }, (_, step): Point => [step * 70, spread * Math.sin(step / 4)]),
        width,
        ribbon,
      )
    }
    const centre: Point = [dice.around(radius), 0]
    brush.disc(centre, radius, [120, 95, 40])
    brush.disc(
      centre,
      radius * 0.9,
      dice.pick([
        [200, 160, 60],
        [185, 185, 190],
        [165, 105, 60],
      ]),
    )
  })

export const addPen = (brush: Brush, dice: Dice, place: Placement): void =>
  atSide(brush, dice, place, () => {
    brush.stroke(
      [
        [-dice.between(30, 200), 0],
        [dice.between(30, 300), 0],
      ],
      dice.between(5, 26),
      anyColor(dice),
    )
  })

/** Other sheets, askew under the one on top. */
export const addPile = (brush: Brush, dice: Dice, place: Placement): void => {
  const [middleX, middleY] = place(0.5, 0.5)
  const outline = cornersOf(place).map(([x, y]): Point => [x - middleX, y - middleY])
  dice.repeat(1, 3, () =>
    brush.turned([middleX + dice.around(40), middleY + dice.around(40)], dice.around(18), () => {
      brush.polygon(outline, BLACK, { alpha: dice.between(0.1, 0.4), blur: 2 })
      brush.polygon(outline, dice.pick([paperColor, paperColor, anyColor])(dice))
    }),
  )
}

/** The shadow of whoever holds the phone. */
export const addShadow = (brush: Brush, dice: Dice, place: Placement): void =>
  atSide(brush, dice, place, () => {
    const [tip, width] = [-dice.between(0, 250), dice.between(60, 260)]
    const finish = { alpha: dice.between(0.15, 0.5), blur: dice.between(3, 30) }
    brush.polygon(
      [
        [tip, -width],
        [900, -width * 1.5],
        [900, width * 1.5],
        [tip + dice.around(90), width],
      ],
      BLACK,
      finish,
    )
  })

export const addGlare = (brush: Brush, dice: Dice, place: Placement): void => {
  const centre = place(dice.between(-0.3, 1.3), dice.between(-0.3, 1.3))
  brush.disc(centre, dice.between(60, 180), WHITE, { alpha: dice.between(0.1, 0.45), blur: 50 })
}
