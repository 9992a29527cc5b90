import { ClipOp } from "@shopify/react-native-skia"
import type { Point } from "@/types"
import type { Brush } from "./brush"
import { anyColor, BLACK, blend, greyColor, inkColor, paperColor, roomColor, WHITE, woodColor } from "./colors"
import { type Random } from "./random"

// Surfaces are drawn around the origin. The photo's long side is 1000 units.
const REACH = 900

type Painter = (brush: Brush, random: Random) => void

const every = (pitch: number, random: Random, draw: (position: number) => void): void => {
  for (let position = -REACH - random.between(0, pitch); position < REACH; position += pitch) draw(position)
}
const somewhere = (random: Random): Point => [random.between(-600, 600), random.between(-600, 600)]
const clothGround = (random: Random) => random.pick([paperColor, anyColor, inkColor])(random)

const folds: Painter = (brush, random) => brush.mottle(random.between(60, 250), random.between(30, 90), random.between(0, 0.25))

const grain: Painter = (brush, random) => {
  brush.mottle(random.between(100, 500), random.between(2, 7), random.between(0.1, 0.45))
  brush.mottle(random.between(200, 600), random.between(10, 40), random.between(0.05, 0.35))
}

const plain: Painter = (brush, random) => {
  brush.fill(roomColor(random))
  folds(brush, random)
}

const pale: Painter = (brush, random) => {
  brush.fill(blend(paperColor(random), roomColor(random), random.between(0.06, 0.4)))
  brush.mottle(200, 200, 0.04)
}

const wood: Painter = (brush, random) => {
  brush.fill(woodColor(random))
  grain(brush, random)
}

const slats: Painter = (brush, random) => {
  const color = random.pick([woodColor, greyColor])(random)
  const [pitch, gap, darkness] = [random.between(50, 240), random.between(2, 18), random.between(0.4, 0.95)]
  every(pitch, random, (y) => {
    brush.box(-REACH, y, 2 * REACH, pitch + 1, blend(color, woodColor(random), random.between(0, 0.35)))
    brush.box(-REACH, y, 2 * REACH, gap, BLACK, { alpha: darkness })
  })
  grain(brush, random)
}

const tiles: Painter = (brush, random) => {
  const [color, other, pitch, joint] = [roomColor(random), roomColor(random), random.between(70, 330), random.between(2, 9)]
  const variety = random.pick([0.05, 0.15, 0.8])
  brush.fill(greyColor(random))
  for (let y = -REACH; y < REACH; y += pitch) {
    for (let x = -REACH; x < REACH; x += pitch)
      brush.box(x, y, pitch - joint, pitch - joint, blend(color, other, random.between(0, variety)))
  }
  brush.mottle(30, 30, random.between(0, 0.2))
}

const speckled: Painter = (brush, random) => {
  const blob = random.between(2, 12)
  brush.fill(blend(roomColor(random), WHITE, 0.25))
  brush.mottle(blob, blob, random.between(0.25, 0.95))
}

const gingham: Painter = (brush, random) => {
  brush.fill(random.chance(0.7) ? paperColor(random) : anyColor(random))
  const pitch = random.between(25, 170)
  random.repeat(1, 2, (layer) => {
    const [color, width] = [inkColor(random), pitch * (layer === 0 ? 0.5 : random.between(0.05, 0.25))]
    every(pitch, random, (y) => brush.box(-REACH, y, 2 * REACH, width, color, { alpha: 0.55 }))
    every(pitch, random, (x) => brush.box(x, -REACH, width, 2 * REACH, color, { alpha: 0.55 }))
  })
  folds(brush, random)
}

const stripes: Painter = (brush, random) => {
  brush.fill(clothGround(random))
  const pitch = random.between(20, 200)
  random.repeat(1, 3, () => {
    const [color, width] = [clothGround(random), pitch * random.between(0.12, 0.5)]
    every(pitch, random, (y) => brush.box(-REACH, y, 2 * REACH, width, color))
  })
  folds(brush, random)
}

const print: Painter = (brush, random) => {
  brush.fill(clothGround(random))
  const palette = [clothGround(random), clothGround(random), anyColor(random), inkColor(random)].slice(random.pick([0, 1, 3]))
  const [pitch, scatter, petals] = [random.between(55, 190), random.pick([0, 0.5]), random.pick([1, 4, 6])]
  every(pitch, random, (y) =>
    every(pitch, random, (x) => {
      const [color, size] = [random.pick(palette), pitch * (0.27 + random.around(scatter / 3))]
      brush.turned([x + random.around(pitch * scatter), y + random.around(pitch * scatter)], random.between(0, 360), () => {
        if (petals === 4) return brush.box(-size, -size, 2 * size, 1.5 * size, color)
        if (petals === 1) return brush.disc([0, 0], size, color)
        for (let petal = 0; petal < petals; petal++) {
          brush.disc([size * Math.cos(petal * 1.05), size * Math.sin(petal * 1.05)], size / 2, color)
        }
        brush.disc([0, 0], size / 2, random.pick(palette))
      })
    }),
  )
  folds(brush, random)
}

const thing: Painter = (brush, random) => {
  const [color, size] = [random.pick([roomColor, roomColor, anyColor, inkColor, paperColor])(random), random.between(30, 220)]
  brush.turned(somewhere(random), random.chance(0.5) ? random.around(10) : random.between(0, 360), () =>
    random.pick([
      () => brush.disc([0, 0], size / 2, color),
      () => brush.box(0, 0, size, size * random.between(0.3, 1.5), color),
      () => {
        brush.box(0, 0, size * 1.4, size, color)
        brush.text("Aa 12", size * 0.7, size * 0.6, size / 3, anyColor(random))
      },
      () => random.repeat(3, 8, (row) => brush.box(0, (row * size) / 5, size * 2, size / 9, color)),
      () =>
        brush.stroke(
          [
            [0, 0],
            [size * 2, 0],
          ],
          random.between(3, 25),
          color,
        ),
      () =>
        brush.stroke(
          Array.from({ length: 16 }, (_, i): Point => [i * 45, size * Math.sin(i / 3)]),
          random.between(3, 9),
          color,
        ),
    ])(),
  )
}

/** Covers everything beyond a line that passes at `distance` from the middle. */
const beyond = (brush: Brush, random: Random, distance: number, paint: Painter): void => {
  brush.turned([0, 0], random.pick([0, 90, 180, 270]) + random.around(30), () => {
    brush.canvas.clipRect({ x: distance, y: -REACH, width: 2 * REACH, height: 2 * REACH }, ClipOp.Intersect, true)
    paint(brush, random)
  })
}

const desk: Painter = (brush, random) => {
  random.pick([plain, pale, pale, wood])(brush, random)
  random.repeat(0, 3, () => beyond(brush, random, random.between(300, 500), random.pick([plain, speckled, slats])))
  random.repeat(2, 16, () => thing(brush, random))
}

const room: Painter = (brush, random) => {
  plain(brush, random)
  random.repeat(2, 5, () =>
    beyond(brush, random, random.between(0, 420), random.pick([plain, plain, plain, pale, wood, tiles, speckled, slats])),
  )
  random.repeat(4, random.pick([30, 30, 150]), () => thing(brush, random))
  const shade = random.between(25, 120)
  brush.mottle(shade, shade, random.between(0.15, 0.55))
}

export const SURFACES = { plain, pale, wood, slats, tiles, speckled, gingham, stripes, print, desk, room }
