import { BlendMode, ClipOp, Skia } from "@shopify/react-native-skia"
import type { Point, Size } from "@/types"
import type { Brush } from "./brush"
import { anyColor, BLACK, blend, inkColor, paperColor, WHITE, type Dice, type Rgb } from "./dice"

const WORDS = ["CITY", "RUN", "HALF", "TRAIL", "10K", "VALLEY", "BANK", "SPORT", "MARATHON", "NIGHT", "RELAY", "COAST"]

type Painter = (brush: Brush, dice: Dice, size: Size) => void

const legibleOn = ([red, green, blue]: Rgb, dice: Dice): Rgb =>
  red + 2 * green + blue < 560 ? WHITE : blend(inkColor(dice), BLACK, dice.pick([0.2, 0.9, 0.9]))

const creases: Painter = (brush, dice, { width, height }) => {
  brush.mottle(dice.between(10, 50), dice.between(10, 50), dice.between(0, 0.12))
  const depth = dice.pick([0.06, 0.11, 0.22])
  dice.repeat(0, 4, () => {
    const angle = dice.chance(0.6) ? dice.pick([0, 90, 180, 270]) : dice.between(0, 360)
    brush.turned([width * (0.5 + dice.around(0.3)), height * (0.5 + dice.around(0.3))], angle, () => {
      brush.box(0, -900, 900, 1800, BLACK, { alpha: dice.between(0.01, depth), blur: dice.pick([0, 0, 12]) })
      brush.box(0, -900, 1.5, 1800, BLACK, { alpha: dice.between(0, 0.2) })
    })
  })
}

export const paintBib: Painter = (brush, dice, size) => {
  const { width, height } = size
  const radius = dice.pick([0, 0, 8, 16, 28])
  brush.canvas.clipRRect(Skia.RRectXY(Skia.XYWHRect(0, 0, width, height), radius, radius), ClipOp.Intersect, true)

  const [paper, ink] = [dice.chance(0.85) ? paperColor(dice) : blend(inkColor(dice), WHITE, 0.65), inkColor(dice)]
  const layout = dice.pick(["plain", "bands", "bands", "bands", "panel", "panel", "solid", "artwork"])
  const isInked = ["panel", "solid", "artwork"].includes(layout)
  const [top, bottom] = [height * dice.between(0.13, 0.33), height * dice.between(0.1, 0.28)]
  let [behindTitle, behindNumber, behindSponsors] = isInked ? [ink, ink, ink] : [paper, paper, paper]
  const margin = dice.chance(0.35) ? dice.between(5, 30) : 0

  brush.fill(dice.pick([paper, paper, paper, inkColor(dice), blend(ink, BLACK, 0.85)]))
  brush.canvas.save()
  brush.canvas.clipRect(Skia.XYWHRect(margin, margin, width - 2 * margin, height - 2 * margin), ClipOp.Intersect, true)
  brush.fill(isInked ? ink : paper)
  if (layout === "artwork") {
    dice.repeat(3, 12, () => {
      const spot = (): Point => [dice.between(-0.3, 1.3) * width, dice.between(-0.3, 1.3) * height]
      if (dice.chance(0.5)) brush.polygon([spot(), spot(), spot()], dice.pick([inkColor, anyColor])(dice))
      else brush.disc(spot(), dice.between(30, 200), inkColor(dice), { blur: dice.pick([0, 30]) })
    })
    if (dice.chance(0.5)) brush.mottle(dice.between(8, 40), dice.between(8, 40), 0.5)
  }
  if (layout === "bands" || dice.chance(0.2)) {
    if (dice.chance(0.9)) brush.box(0, 0, width, top, (behindTitle = isInked ? dice.pick([paper, inkColor(dice)]) : ink))
    if (dice.chance(0.7))
      brush.box(0, height - bottom, width, bottom, (behindSponsors = dice.pick([behindTitle, inkColor(dice), paper])))
  }
  if (layout === "panel" || (layout === "artwork" && dice.chance(0.6))) {
    const side = width * dice.between(0.02, 0.14)
    brush.box(side, top, width - 2 * side, height - top - bottom, (behindNumber = paper))
  }
  if (dice.chance(0.15)) brush.box(dice.pick([0, width * 0.87]), 0, width * 0.13, height, inkColor(dice))
  brush.canvas.restore()

  const digits = String(Math.floor(10 ** dice.between(1.3, 5)))
  const digitSize = Math.min((height - top - bottom) * 1.1, (width * 1.25) / digits.length) * dice.between(0.7, 1)
  brush.text(digits, width / 2, (height + top - bottom) / 2 + digitSize * 0.36, digitSize, legibleOn(behindNumber, dice))
  brush.text(
    `${dice.pick(WORDS)} ${dice.pick(WORDS)}`,
    width / 2,
    top * 0.75,
    Math.min(top * 0.55, width / 12),
    legibleOn(behindTitle, dice),
  )
  for (const share of [0.24, 0.5, 0.76]) {
    if (dice.chance(0.25)) brush.box(width * (share - 0.07), height - bottom * 0.8, width * 0.14, bottom * 0.5, inkColor(dice))
    else brush.text(dice.pick(WORDS), width * share, height - bottom * 0.35, width / 26, legibleOn(behindSponsors, dice))
  }
  if (dice.chance(0.25)) {
    // Tear-off tags.
    brush.box(0, height - bottom, width, 1.5, BLACK, { alpha: 0.5 })
    for (const share of [0.36, 0.64]) brush.box(width * share, height - bottom, 1.5, bottom, BLACK, { alpha: 0.5 })
  }
  creases(brush, dice, size)

  const hole = Skia.Paint()
  hole.setBlendMode(BlendMode.Clear)
  for (const x of [24, width - 24]) for (const y of [24, height - 24]) brush.canvas.drawCircle(x, y, 6, hole)
  hole.dispose()
}

export const paintPage: Painter = (brush, dice, size) => {
  const { width, height } = size
  brush.canvas.clipRect(Skia.XYWHRect(0, 0, width, height), ClipOp.Intersect, true)
  brush.fill(dice.chance(0.85) ? paperColor(dice) : blend(anyColor(dice), WHITE, 0.55))
  const [margin, leading, columns] = [width * dice.between(0.04, 0.14), dice.between(7, 18), dice.pick([1, 1, 2, 3])]
  const columnWidth = (width - 2 * margin + 12) / columns
  const [lastLine, alpha] = [height * dice.pick([0.5, 0.9, 0.93]), dice.between(0.25, 0.8)]
  for (let left = margin; left < width - margin; left += columnWidth) {
    for (let y = margin + 20; y < lastLine; y += leading * dice.pick([1, 1, 1, 1, 1, 2.5])) {
      const end = left + (columnWidth - 12) * dice.pick([1, 1, 1, dice.between(0.2, 1)])
      for (let x = left; x < end; x += 26)
        brush.box(x, y, Math.min(dice.between(16, 24), end - x), leading * 0.4, BLACK, { alpha })
    }
  }
  dice.repeat(0, 2, () => {
    const [x, y] = [dice.between(margin, width / 2), dice.between(margin, height * 0.65)]
    brush.box(x, y, dice.between(0.5, 1) * (width - margin - x), height * dice.between(0.05, 0.28), anyColor(dice))
  })
  if (dice.chance(0.2)) {
    const [near, right, low] = [margin * 0.8, width - margin * 0.8, height - margin * 0.8]
    brush.stroke(
      [
        [near, near],
        [right, near],
        [right, low],
        [near, low],
        [near, near],
      ],
      dice.between(1, 5),
      BLACK,
      { alpha },
    )
  }
  creases(brush, dice, size)
}
