import { ClipOp } from "@shopify/react-native-skia"
import type { Point } from "@/types"
import type { Brush } from "./brush"
import { anyColor, BLACK, blend, greyColor, inkColor, paperColor, roomColor, WHITE, woodColor, type Dice } from "./dice"

// Surfaces are drawn around the origin. The photo's long side is 1000 units.
const REACH = 900

type Painter = (brush: Brush, dice: Dice) => void

const every = (pitch: number, dice: Dice, draw: (position: number) => void): void => {
  for (let position = -REACH - dice.between(0, pitch); position < REACH; position += pitch) draw(position)
}
const somewhere = (dice: Dice): Point => [dice.between(-600, 600), dice.between(-600, 600)]
const clothGround = (dice: Dice) => dice.pick([paperColor, anyColor, inkColor])(dice)

const folds: Painter = (brush, dice) => brush.mottle(dice.between(60, 250), dice.between(30, 90), dice.between(0, 0.25))

const grain: Painter = (brush, dice) => {
  brush.mottle(dice.between(100, 500), dice.between(2, 7), dice.between(0.1, 0.45))
  brush.mottle(dice.between(200, 600), dice.between(10, 40), dice.between(0.05, 0.35))
}

const plain: Painter = (brush, dice) => {
  brush.fill(roomColor(dice))
  folds(brush, dice)
}

const pale: Painter = (brush, dice) => {
  brush.fill(blend(paperColor(dice), roomColor(dice), dice.between(0.06, 0.4)))
  brush.mottle(200, 200, 0.04)
}

const wood: Painter = (brush, dice) => {
  brush.fill(woodColor(dice))
  grain(brush, dice)
}

const slats: Painter = (brush, dice) => {
  const color = dice.pick([woodColor, greyColor])(dice)
  const [pitch, gap, darkness] = [dice.between(50, 240), dice.between(2, 18), dice.between(0.4, 0.95)]
  every(pitch, dice, (y) => {
    brush.box(-REACH, y, 2 * REACH, pitch + 1, blend(color, woodColor(dice), dice.between(0, 0.35)))
    brush.box(-REACH, y, 2 * REACH, gap, BLACK, { alpha: darkness })
  })
  grain(brush, dice)
}

const tiles: Painter = (brush, dice) => {
  const [color, other, pitch, joint] = [roomColor(dice), roomColor(dice), dice.between(70, 330), dice.between(2, 9)]
  const variety = dice.pick([0.05, 0.15, 0.8])
  brush.fill(greyColor(dice))
  for (let y = -REACH; y < REACH; y += pitch) {
    for (let x = -REACH; x < REACH; x += pitch)
      brush.box(x, y, pitch - joint, pitch - joint, blend(color, other, dice.between(0, variety)))
  }
  brush.mottle(30, 30, dice.between(0, 0.2))
}

const speckled: Painter = (brush, dice) => {
  const blob = dice.between(2, 12)
  brush.fill(blend(roomColor(dice), WHITE, 0.25))
  brush.mottle(blob, blob, dice.between(0.25, 0.95))
}

const gingham: Painter = (brush, dice) => {
  brush.fill(dice.chance(0.7) ? paperColor(dice) : anyColor(dice))
  const pitch = dice.between(25, 170)
  dice.repeat(1, 2, (layer) => {
    const [color, width] = [inkColor(dice), pitch * (layer === 0 ? 0.5 : dice.between(0.05, 0.25))]
    every(pitch, dice, (y) => brush.box(-REACH, y, 2 * REACH, width, color, { alpha: 0.55 }))
    every(pitch, dice, (x) => brush.box(x, -REACH, width, 2 * REACH, color, { alpha: 0.55 }))
  })
  folds(brush, dice)
}

const stripes: Painter = (brush, dice) => {
  brush.fill(clothGround(dice))
  const pitch = dice.between(20, 200)
  dice.repeat(1, 3, () => {
    const [color, width] = [clothGround(dice), pitch * dice.between(0.12, 0.5)]
    every(pitch, dice, (y) => brush.box(-REACH, y, 2 * REACH, width, color))
  })
  folds(brush, dice)
}

const print: Painter = (brush, dice) => {
  brush.fill(clothGround(dice))
  const palette = [clothGround(dice), clothGround(dice), anyColor(dice), inkColor(dice)].slice(dice.pick([0, 1, 3]))
  const [pitch, scatter, petals] = [dice.between(55, 190), dice.pick([0, 0.5]), dice.pick([1, 4, 6])]
  every(pitch, dice, (y) =>
    every(pitch, dice, (x) => {
      const [color, size] = [dice.pick(palette), pitch * (0.27 + dice.around(scatter / 3))]
      brush.turned([x + dice.around(pitch * scatter), y + dice.around(pitch * scatter)], dice.between(0, 360), () => {
        if (petals === 4) return brush.box(-size, -size, 2 * size, 1.5 * size, color)
        if (petals === 1) return brush.disc([0, 0], size, color)
        for (let petal = 0; petal < petals; petal++) {
          brush.disc([size * Math.cos(petal * 1.05), size * Math.sin(petal * 1.05)], size / 2, color)
        }
        brush.disc([0, 0], size / 2, dice.pick(palette))
      })
    }),
  )
  folds(brush, dice)
}

const thing: Painter = (brush, dice) => {
  const [color, size] = [dice.pick([roomColor, roomColor, anyColor, inkColor, paperColor])(dice), dice.between(30, 220)]
  brush.turned(somewhere(dice), dice.chance(0.5) ? dice.around(10) : dice.between(0, 360), () =>
    dice.pick([
      () => brush.disc([0, 0], size / 2, color),
      () => brush.box(0, 0, size, size * dice.between(0.3, 1.5), color),
      () => {
        brush.box(0, 0, size * 1.4, size, color)
        brush.text("Aa 12", size * 0.7, size * 0.6, size / 3, anyColor(dice))
      },
      () => dice.repeat(3, 8, (row) => brush.box(0, (row * size) / 5, size * 2, size / 9, color)),
      () =>
        brush.stroke(
          [
            [0, 0],
            [size * 2, 0],
          ],
          dice.between(3, 25),
          color,
        ),
      () =>
        brush.stroke(
          Array.from({ length: 16 }, (_, i): Point => [i * 45, size * Math.sin(i / 3)]),
          dice.between(3, 9),
          color,
        ),
    ])(),
  )
}

/** Covers everything beyond a line that passes at `distance` from the middle. */
const beyond = (brush: Brush, dice: Dice, distance: number, paint: Painter): void => {
  brush.turned([0, 0], dice.pick([0, 90, 180, 270]) + dice.around(30), () => {
    brush.canvas.clipRect({ x: distance, y: -REACH, width: 2 * REACH, height: 2 * REACH }, ClipOp.Intersect, true)
    paint(brush, dice)
  })
}

const desk: Painter = (brush, dice) => {
  dice.pick([plain, pale, pale, wood])(brush, dice)
  dice.repeat(0, 3, () => beyond(brush, dice, dice.between(300, 500), dice.pick([plain, speckled, slats])))
  dice.repeat(2, 16, () => thing(brush, dice))
}

const room: Painter = (brush, dice) => {
  plain(brush, dice)
  dice.repeat(2, 5, () =>
    beyond(brush, dice, dice.between(0, 420), dice.pick([plain, plain, plain, pale, wood, tiles, speckled, slats])),
  )
  dice.repeat(4, dice.pick([30, 30, 150]), () => thing(brush, dice))
  const shade = dice.between(25, 120)
  brush.mottle(shade, shade, dice.between(0.15, 0.55))
}

export const SURFACES = { plain, pale, wood, slats, tiles, speckled, gingham, stripes, print, desk, room }

export type SurfaceName = keyof typeof SURFACES
