import { BlendMode, ClipOp, Skia } from "@shopify/react-native-skia"
import type { Point, Size } from "@/types"
import type { Brush } from "./brush"
import { anyColor, BLACK, blend, inkColor, paperColor, WHITE, type Rgb } from "./colors"
import { type Random } from "./random"

const WORDS = ["CITY", "RUN", "HALF", "TRAIL", "10K", "VALLEY", "BANK", "SPORT", "MARATHON", "NIGHT", "RELAY", "COAST"]

type Painter = (brush: Brush, random: Random, size: Size) => void

const legibleOn = ([red, green, blue]: Rgb, random: Random): Rgb =>
  red + 2 * green + blue < 560 ? WHITE : blend(inkColor(random), BLACK, random.pick([0.2, 0.9, 0.9]))

const creases: Painter = (brush, random, { width, height }) => {
  brush.mottle(random.between(10, 50), random.between(10, 50), random.between(0, 0.12))
  const depth = random.pick([0.06, 0.11, 0.22])
  random.repeat(0, 4, () => {
    const angle = random.chance(0.6) ? random.pick([0, 90, 180, 270]) : random.between(0, 360)
    brush.turned([width * (0.5 + random.around(0.3)), height * (0.5 + random.around(0.3))], angle, () => {
      brush.box(0, -900, 900, 1800, BLACK, { alpha: random.between(0.01, depth), blur: random.pick([0, 0, 12]) })
      brush.box(0, -900, 1.5, 1800, BLACK, { alpha: random.between(0, 0.2) })
    })
  })
}

export const paintBib: Painter = (brush, random, size) => {
  const { width, height } = size
  const radius = random.pick([0, 0, 8, 16, 28])
  brush.canvas.clipRRect(Skia.RRectXY(Skia.XYWHRect(0, 0, width, height), radius, radius), ClipOp.Intersect, true)

  const [paper, ink] = [random.chance(0.85) ? paperColor(random) : blend(inkColor(random), WHITE, 0.65), inkColor(random)]
  const layout = random.pick(["plain", "bands", "bands", "bands", "panel", "panel", "solid", "artwork"])
  const isInked = ["panel", "solid", "artwork"].includes(layout)
  const [top, bottom] = [height * random.between(0.13, 0.33), height * random.between(0.1, 0.28)]
  let [behindTitle, behindNumber, behindSponsors] = isInked ? [ink, ink, ink] : [paper, paper, paper]
  const margin = random.chance(0.35) ? random.between(5, 30) : 0

  brush.fill(random.pick([paper, paper, paper, inkColor(random), blend(ink, BLACK, 0.85)]))
  brush.canvas.save()
  brush.canvas.clipRect(Skia.XYWHRect(margin, margin, width - 2 * margin, height - 2 * margin), ClipOp.Intersect, true)
  brush.fill(isInked ? ink : paper)
  if (layout === "artwork") {
    random.repeat(3, 12, () => {
      const spot = (): Point => [random.between(-0.3, 1.3) * width, random.between(-0.3, 1.3) * height]
      if (random.chance(0.5)) brush.polygon([spot(), spot(), spot()], random.pick([inkColor, anyColor])(random))
      else brush.disc(spot(), random.between(30, 200), inkColor(random), { blur: random.pick([0, 30]) })
    })
    if (random.chance(0.5)) brush.mottle(random.between(8, 40), random.between(8, 40), 0.5)
  }
  if (layout === "bands" || random.chance(0.2)) {
    if (random.chance(0.9)) brush.box(0, 0, width, top, (behindTitle = isInked ? random.pick([paper, inkColor(random)]) : ink))
    if (random.chance(0.7))
      brush.box(0, height - bottom, width, bottom, (behindSponsors = random.pick([behindTitle, inkColor(random), paper])))
  }
  if (layout === "panel" || (layout === "artwork" && random.chance(0.6))) {
    const side = width * random.between(0.02, 0.14)
    brush.box(side, top, width - 2 * side, height - top - bottom, (behindNumber = paper))
  }
  if (random.chance(0.15)) brush.box(random.pick([0, width * 0.87]), 0, width * 0.13, height, inkColor(random))
  brush.canvas.restore()

  const digits = String(Math.floor(10 ** random.between(1.3, 5)))
  const digitSize = Math.min((height - top - bottom) * 1.1, (width * 1.25) / digits.length) * random.between(0.7, 1)
  brush.text(digits, width / 2, (height + top - bottom) / 2 + digitSize * 0.36, digitSize, legibleOn(behindNumber, random))
  brush.text(
    `${random.pick(WORDS)} ${random.pick(WORDS)}`,
    width / 2,
    top * 0.75,
    Math.min(top * 0.55, width / 12),
    legibleOn(behindTitle, random),
  )
  for (const fraction of [0.24, 0.5, 0.76]) {
    if (random.chance(0.25))
      brush.box(width * (fraction - 0.07), height - bottom * 0.8, width * 0.14, bottom * 0.5, inkColor(random))
    else brush.text(random.pick(WORDS), width * fraction, height - bottom * 0.35, width / 26, legibleOn(behindSponsors, random))
  }
  if (random.chance(0.25)) {
    // Tear-off tags.
    brush.box(0, height - bottom, width, 1.5, BLACK, { alpha: 0.5 })
    for (const fraction of [0.36, 0.64]) brush.box(width * fraction, height - bottom, 1.5, bottom, BLACK, { alpha: 0.5 })
  }
  creases(brush, random, size)

  const hole = Skia.Paint()
  hole.setBlendMode(BlendMode.Clear)
  for (const x of [24, width - 24]) for (const y of [24, height - 24]) brush.canvas.drawCircle(x, y, 6, hole)
  hole.dispose()
}

export const paintPage: Painter = (brush, random, size) => {
  const { width, height } = size
  brush.canvas.clipRect(Skia.XYWHRect(0, 0, width, height), ClipOp.Intersect, true)
  brush.fill(random.chance(0.85) ? paperColor(random) : blend(anyColor(random), WHITE, 0.55))
  const [margin, leading, columns] = [width * random.between(0.04, 0.14), random.between(7, 18), random.pick([1, 1, 2, 3])]
  const columnWidth = (width - 2 * margin + 12) / columns
  const [lastLine, alpha] = [height * random.pick([0.5, 0.9, 0.93]), random.between(0.25, 0.8)]
  for (let left = margin; left < width - margin; left += columnWidth) {
    for (let y = margin + 20; y < lastLine; y += leading * random.pick([1, 1, 1, 1, 1, 2.5])) {
      const end = left + (columnWidth - 12) * random.pick([1, 1, 1, random.between(0.2, 1)])
      for (let x = left; x < end; x += 26)
        brush.box(x, y, Math.min(random.between(16, 24), end - x), leading * 0.4, BLACK, { alpha })
    }
  }
  random.repeat(0, 2, () => {
    const [x, y] = [random.between(margin, width / 2), random.between(margin, height * 0.65)]
    brush.box(x, y, random.between(0.5, 1) * (width - margin - x), height * random.between(0.05, 0.28), anyColor(random))
  })
  if (random.chance(0.2)) {
    const [near, right, low] = [margin * 0.8, width - margin * 0.8, height - margin * 0.8]
    brush.stroke(
      [
        [near, near],
        [right, near],
        [right, low],
        [near, low],
        [near, near],
      ],
      random.between(1, 5),
      BLACK,
      { alpha },
    )
  }
  creases(brush, random, size)
}
