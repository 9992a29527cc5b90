import type { Point, Size } from "@/types"
import { cornersOf } from "@/utils/shape/geometry"
import type { Brush } from "./brush"
import { layDown, mirrored, wrinkle } from "./cloth"
import { BLACK, blend, clothColor, greyColor, paperColor, vividColor, WHITE, type Rgb } from "./colors"
import { maybePhoto } from "./photos"
import { boxAt, curve, inkOn, printArtwork, printLines, printLogo } from "./print"
import type { Random } from "./random"

// Kit is drawn in the bib's units, about the origin: a bib is 560 wide.

type Painter = (brush: Brush, random: Random) => void

export const paintShoe: Painter = (brush, random) => {
  const outline = mirrored([
    ...curve([0, -400], [150, -390], [150, -120]),
    ...curve([145, -60], [100, 150], [115, 280]),
    ...curve([115, 290], [100, 400], [0, 400]),
  ])
  const [upper, trim, lace] = [clothColor(random), clothColor(random), clothColor(random)]
  brush.stroke(outline, 35, random.pick([WHITE, trim]))
  layDown(brush, random, outline, upper, () => {
    printArtwork(brush, random, boxAt(-150, -400, 300, 800), 0.5)
    maybePhoto(brush, random, { chance: 0.4, span: [300, 900] })
    brush.mottle(9, 9, random.between(0.1, 0.6))
    brush.stroke(outline, 90, BLACK, { alpha: 0.25 })
    brush.stroke(
      [
        [0, 150],
        [0, 290],
      ],
      160,
      trim,
    )
    brush.stroke(
      [
        [0, 150],
        [0, 290],
      ],
      125,
      blend(trim, BLACK, 0.85),
    )
  })
  brush.stroke(
    Array.from({ length: 11 }, (_, at): Point => [(at % 2 ? 65 : -65) + random.around(20), at * 27 - 200]),
    15,
    lace,
  )
  random.repeat(1, 4, () =>
    brush.stroke(curve([0, 60], [random.around(500), random.around(500)], [random.around(300), random.around(300)]), 13, lace),
  )
}

const paintShorts: Painter = (brush, random) => {
  const color = random.chance(0.6) ? blend(clothColor(random), BLACK, 0.75) : clothColor(random)
  layDown(
    brush,
    random,
    mirrored([
      [0, -350],
      [400, -370],
      [540, 300],
      [70, 400],
      [0, 200],
    ]),
    color,
    () => {
      for (let x = -400; x < 400; x += 28) brush.box(x, -370, 10, 90, BLACK, { alpha: 0.4 })
      printLogo(brush, random, boxAt(250, 160, 130, 80), color)
      wrinkle(brush, random, 500)
    },
  )
}

export const paintWatch: Painter = (brush, random) => {
  const strap = random.chance(0.6) ? blend(greyColor(random), BLACK, 0.8) : vividColor(random)
  brush.stroke(curve([0, -300], [random.around(80), 0], [0, 300]), 60, strap)
  brush.disc([0, 0], 70, strap)
  brush.disc([0, 0], 54, greyColor(random))
  brush.lettering("3:48", boxAt(-40, -18, 80, 36), greyColor(random))
}

export const paintPacket: Painter = (brush, random) => {
  const [box, color] = [boxAt(-70, -150, random.between(110, 220), random.between(200, 420)), clothColor(random)]
  layDown(
    brush,
    random,
    cornersOf(box).map(([x, y]): Point => [x + random.around(15), y + random.around(15)]),
    color,
    () => {
      if (!maybePhoto(brush, random, { chance: 0.5, span: [300, 900] })) printArtwork(brush, random, box, 0.9)
      printLines(brush, random, { ...box, height: 150 }, inkOn(color, random), 3)
    },
  )
}

const paintSocks: Painter = (brush, random) => {
  const [color, toe] = [random.pick([clothColor, paperColor])(random), clothColor(random)]
  for (const x of [0, random.between(90, 220)]) {
    brush.stroke(curve([x, -300], [x - 40, 150], [x + 170, 280]), 165, BLACK, { alpha: 0.25 })
    brush.stroke(curve([x, -300], [x - 40, 150], [x + 170, 280]), 150, color)
    brush.disc([x + 170, 280], 75, toe)
    brush.icon([x, -220], 90, toe)
  }
}

const paintOddment: Painter = (brush, random) => {
  const size = random.between(120, 450)
  const color = clothColor(random)
  brush.icon([8, 8], size, BLACK, { alpha: 0.3 })
  brush.icon([0, 0], size, color)
}

const paintPair: Painter = (brush, random) => {
  paintShoe(brush, random)
  brush.turned([random.pick([-310, 310]), random.around(150)], random.around(25), () => paintShoe(brush, random))
}

export const KIT = [paintShoe, paintPair, paintPair, paintShorts, paintWatch, paintPacket, paintPacket, paintSocks, paintOddment]

/** Safety pins or clips at the corners. */
export const paintFasteners = (brush: Brush, random: Random, { width, height }: Size): void => {
  const [isClip, radius] = [random.chance(0.35), random.between(18, 40)]
  for (const corner of cornersOf(boxAt(25 - width / 2, 25 - height / 2, width - 50, height - 50))) {
    brush.turned([corner[0] + random.around(15), corner[1] + random.around(15)], random.between(0, 360), () => {
      if (!isClip)
        return brush.stroke(
          [
            [-15, 0],
            [65, -7],
            [65, 8],
            [-15, 3],
          ],
          3.5,
          blend(greyColor(random), WHITE, 0.3),
        )
      brush.disc([0, 0], radius, clothColor(random))
      brush.icon([0, 0], radius * 1.7, clothColor(random))
    })
  }
}

/** A medal at the origin, whose printed ribbon runs off upwards, or loops across whatever is near. */
export const paintMedal = (brush: Brush, random: Random, isHeaped = false): void => {
  const [ribbon, width, radius] = [clothColor(random), random.between(35, 95), random.between(60, 135)]
  const [trim, style, end] = [
    clothColor(random),
    random.pick(["plain", "striped", "lettered", "lettered"]),
    [random.around(500), -random.between(450, 1100)] as Point,
  ]
  for (const side of [-1, 1]) {
    const pull: Point = [side * random.between(30, 600), -random.between(200, 700)]
    const path = curve(
      [0, -radius * 0.8],
      pull,
      isHeaped ? [end[0] / 2, end[1] / 2] : [end[0] + side * random.between(0, 120), end[1]],
    )
    if (isHeaped && side === 1)
      path.push(...curve(path[10], [random.around(700), random.around(700)], [end[0], random.around(500)]).slice(1))
    brush.stroke(path, width + 12, BLACK, { alpha: 0.2 })
    brush.stroke(path, width, ribbon)
    if (style === "striped") brush.stroke(path, width / 3, trim)
    if (style === "lettered")
      path
        .slice(1)
        .forEach(([x, y], at) =>
          brush.turned([x, y], (Math.atan2(path[at][1] - y, path[at][0] - x) * 180) / Math.PI, () =>
            printLines(brush, random, boxAt(0, -width * 0.35, 75, width * 0.7), trim, 1),
          ),
        )
  }
  const metal = blend(
    random.pick<Rgb>([
      [205, 165, 70],
      [190, 190, 195],
      [160, 105, 60],
      [70, 70, 72],
    ]),
    greyColor(random),
    0.3,
  )
  const [corners, stretch] = [random.pick([24, 24, 24, 24, 4, 5, 6, 8]), random.pick([1, 1, 1.25])]
  const outline = Array.from({ length: corners }, (_, at): Point => {
    const angle = (2 * Math.PI * (at + 0.5)) / corners
    return [radius * stretch * Math.cos(angle), radius * Math.sin(angle)]
  })
  layDown(brush, random, outline, metal, () => {
    if (random.chance(0.4)) printArtwork(brush, random, boxAt(-radius, -radius, 2 * radius, 2 * radius), 0.8)
    maybePhoto(brush, random, { chance: 0.4, span: [200, 600], alpha: 0.8 })
    brush.icon([0, -radius * 0.2], radius * 1.2, blend(metal, random.pick([BLACK, WHITE]), 0.6))
    printLines(brush, random, boxAt(-radius * 0.65, radius * 0.25, radius * 1.3, radius * 0.45), inkOn(metal, random), 1)
    brush.stroke([...outline, outline[0]], 18, blend(metal, random.pick([BLACK, WHITE]), 0.4))
    brush.mottle(25, 40, 0.4)
  })
}

/** A bicycle's bars and front wheel, behind the bib. */
export const paintBicycle = (brush: Brush, random: Random, bib: Size): void => {
  const [dark, y] = [blend(greyColor(random), BLACK, 0.8), -bib.height * random.between(0.1, 0.55)]
  brush.stroke(
    [
      [0, 0],
      [random.around(200), 1500],
    ],
    random.between(90, 160),
    clothColor(random),
  )
  brush.stroke(
    [
      [random.around(60), 500],
      [random.around(300), 1800],
    ],
    110,
    dark,
  )
  brush.stroke(curve([-1000, y + random.around(200)], [0, y], [1000, y + random.around(200)]), random.between(60, 90), dark)
  random.repeat(2, 5, () => brush.stroke(curve([random.around(900), y], [random.around(900), 600], [0, 400]), 14, dark))
}
