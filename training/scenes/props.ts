import type { Point } from "@/types"
import type { Brush } from "./brush"
import { cornersOf, type Placement } from "./camera"
import { anyColor, BLACK, blend, paperColor, skinColor, WHITE } from "./colors"
import { type Random } from "./random"

/** Draws with the origin on a side of the sheet and x pointing away from its middle. */
const atSide = (brush: Brush, random: Random, place: Placement, draw: () => void): void => {
  const [along, end] = [random.between(0.03, 0.97), random.pick([0, 1])]
  const [x, y] = random.chance(0.5) ? place(along, end) : place(end, along)
  const [middleX, middleY] = place(0.5, 0.5)
  brush.turned([x, y], (Math.atan2(y - middleY, x - middleX) * 180) / Math.PI + random.around(40), draw)
}

export const addHand = (brush: Brush, random: Random, place: Placement): void =>
  atSide(brush, random, place, () => {
    const [skin, finger] = [skinColor(random), random.between(28, 55)]
    brush.stroke(
      [
        [finger * 2.2, finger],
        [900, random.around(400)],
      ],
      finger * 3,
      blend(skin, BLACK, 0.12),
    )
    random.repeat(1, random.pick([1, 1, 4]), (index) => {
      const bones: Point[] = [
        [-finger * random.between(0.4, 2), index * finger * 0.9],
        [finger * 2, index * finger * 0.6],
      ]
      brush.stroke(bones, finger * 1.1, BLACK, { alpha: 0.35, blur: 5 })
      brush.stroke(bones, finger, skin)
    })
  })

export const addPen = (brush: Brush, random: Random, place: Placement): void =>
  atSide(brush, random, place, () => {
    brush.stroke(
      [
        [-random.between(30, 200), 0],
        [random.between(30, 300), 0],
      ],
      random.between(5, 26),
      anyColor(random),
    )
  })

/** A tile's joint or a table's edge that passes one corner and slowly parts from the side there. */
export const addJoint = (brush: Brush, random: Random, place: Placement): void => {
  const corners = cornersOf(place)
  const start = random.pick([0, 1, 2, 3])
  const [[x, y], [towardsX, towardsY]] = [corners[start], corners[(start + random.pick([1, 3])) % 4]]
  const angle = (Math.atan2(towardsY - y, towardsX - x) * 180) / Math.PI + random.pick([-1, 1]) * random.between(3, 20)
  brush.turned([x + random.around(25), y + random.around(25)], angle, () =>
    brush.box(-1500, 0, 3000, random.pick([3, 5, 9, 1500]), random.pick([BLACK, BLACK, WHITE]), {
      alpha: random.between(0.25, 0.7),
    }),
  )
}

/** Other sheets, askew under the one on top. */
export const addPile = (brush: Brush, random: Random, place: Placement): void => {
  const [middleX, middleY] = place(0.5, 0.5)
  const outline = cornersOf(place).map(([x, y]): Point => [x - middleX, y - middleY])
  random.repeat(1, 3, () =>
    brush.turned([middleX + random.around(40), middleY + random.around(40)], random.around(18), () => {
      brush.polygon(outline, BLACK, { alpha: random.between(0.1, 0.4), blur: 2 })
      brush.polygon(outline, random.pick([paperColor, paperColor, anyColor])(random))
    }),
  )
}

/** The shadow of whoever holds the phone. */
export const addShadow = (brush: Brush, random: Random, place: Placement): void =>
  atSide(brush, random, place, () => {
    const [tip, width] = [-random.between(0, 250), random.between(60, 260)]
    const finish = { alpha: random.between(0.15, 0.5), blur: random.between(3, 30) }
    brush.polygon(
      [
        [tip, -width],
        [900, -width * 1.5],
        [900, width * 1.5],
        [tip + random.around(90), width],
      ],
      BLACK,
      finish,
    )
  })

export const addGlare = (brush: Brush, random: Random, place: Placement): void => {
  const centre = place(random.between(-0.3, 1.3), random.between(-0.3, 1.3))
  brush.disc(centre, random.between(60, 180), WHITE, { alpha: random.between(0.1, 0.45), blur: 50 })
}
