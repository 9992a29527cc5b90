import { ClipOp, Skia } from "@shopify/react-native-skia"
import type { Box, Point, Size } from "@/types"
import { cornersOf } from "@/utils/shape/geometry"
import type { Brush } from "./brush"
import { BLACK, blend, paperColor, vividColor, WHITE, type Rgb } from "./colors"
import { maybePhoto } from "./photos"
import {
  boxAt,
  curve,
  fillBox,
  inkOn,
  middleOf,
  printArtwork,
  printBarcode,
  printLines,
  printLogo,
  printLogoRow,
  printWords,
} from "./print"
import type { Random } from "./random"

/** Tyvek that has been through a race: many small facets and a few long folds. */
export const crumple = (brush: Brush, random: Random, { width, height }: Size): void => {
  const depth = random.pick([0.02, 0.06, 0.12, 0.2])
  brush.turned([0, 0], random.between(0, 90), () => brush.mottle(random.between(12, 90), random.between(30, 120), depth))
  random.repeat(0, random.pick([3, 15, 70]), () => {
    const [x, y, reach] = [random.between(0, width), random.between(0, height), random.pick([60, 120, 500])]
    const near = (): Point => [x + random.around(reach), y + random.around(reach)]
    brush.polygon([near(), near(), near()], random.pick([BLACK, BLACK, WHITE]), { alpha: random.between(0, depth) })
  })
  random.repeat(0, 2, () =>
    brush.turned(
      [width * (0.5 + random.around(0.3)), height * (0.5 + random.around(0.3))],
      random.pick([0, 90, 180, 270]) + random.around(8),
      () => brush.box(0, -900, random.pick([3, 60, 900]), 1800, BLACK, { alpha: random.between(0, depth) }),
    ),
  )
}

const paintGround = (brush: Brush, random: Random, box: Box, color: Rgb): void =>
  brush.within(cornersOf(box), () => {
    brush.fill(color)
    if (random.chance(0.15))
      brush.tint(
        [box.left, box.top],
        WHITE,
        [random.between(0, 600), box.top + box.height],
        blend(vividColor(random), WHITE, 0.4),
      )
    if (maybePhoto(brush, random, { chance: 0.08, span: [500, 1400] })) return
    if (maybePhoto(brush, random, { chance: 0.08, span: [500, 1400], alpha: 0.35 })) return
    if (random.chance(0.25)) printArtwork(brush, random, box, random.pick([0.15, 0.3, 0.6, 1]))
  })

const paintNumber = (brush: Brush, random: Random, area: Box, ground: Rgb): void => {
  const ink = inkOn(ground, random)
  let box = area
  if (random.chance(0.45)) {
    // The runner's name, above or below.
    const height = area.height * random.between(0.15, 0.35)
    const isAbove = random.chance(0.4)
    const line = { ...area, top: isAbove ? area.top : area.top + area.height - height, height }
    printWords(brush, random, middleOf(line, random.between(0.25, 0.85), 0.65), ink)
    box = { ...area, top: isAbove ? area.top + height : area.top, height: area.height - height }
  }
  const digits = (random.chance(0.1) ? random.pick([..."ABFMK"]) : "") + Math.floor(10 ** random.between(1.2, 5.2))
  const tallness = random.between(0.55, 0.92)
  const wideness = Math.min(
    random.between(0.7, 0.95),
    (digits.length * box.height * tallness * random.between(0.5, 0.95)) / box.width,
  )
  const number = middleOf(box, wideness, tallness)
  const spare = (box.width - number.width) / 2
  brush.lettering(digits, { ...number, left: number.left + (random.chance(0.25) ? random.around(spare) : 0) }, ink)
  for (const left of [box.left, box.left + box.width - spare]) {
    const size = Math.min(spare * 0.85, random.between(40, 120))
    const badge = boxAt(left + (spare - size) / 2, box.top + random.between(0, 1) * (box.height - size), size, size)
    if (size < 25 || random.chance(0.6)) continue
    if (random.chance(0.3)) printBarcode(brush, random, badge)
    else printLogo(brush, random, badge, ground)
  }
}

/** Tear-off tags for the bag drop and the drinks. */
const paintTags = (brush: Brush, random: Random, box: Box, paper: Rgb): void => {
  const count = random.pick([1, 2, 3, 4])
  for (let place = 0; place < count; place++) {
    const tag =
      box.width > box.height
        ? { ...box, left: box.left + (place * box.width) / count, width: box.width / count }
        : { ...box, top: box.top + (place * box.height) / count, height: box.height / count }
    const ground = random.chance(0.75) ? paper : vividColor(random)
    fillBox(brush, tag, ground)
    brush.stroke([...cornersOf(tag), [tag.left, tag.top]], 1.5, BLACK, { alpha: random.between(0, 0.5) })
    if (random.chance(0.3)) printBarcode(brush, random, middleOf(tag, 0.6, 0.55))
    else printLines(brush, random, middleOf(tag, 0.8, 0.7), inkOn(ground, random), random.pick([1, 2, 3]))
  }
}

/** A bib as races print them. With `match`, a band or the whole ground has that colour, to the very edge. */
export const paintRaceBib = (brush: Brush, random: Random, size: Size, match?: Rgb): void => {
  const whole = boxAt(0, 0, size.width, size.height)
  const radius = random.pick([0, 0, 0, 10, 18, 32])
  brush.canvas.clipRRect(Skia.RRectXY(Skia.XYWHRect(0, 0, size.width, size.height), radius, radius), ClipOp.Intersect, true)
  const [paper, house] = [paperColor(random), vividColor(random)]
  const anyGround = (): Rgb => random.pick([paper, paper, house, house, vividColor(random), blend(house, BLACK, 0.85)])
  const grounds = random.pick([
    () => [paper, paper, paper],
    () => [house, paper, house],
    () => [house, house, house],
    () => [paper, house, paper],
    () => [anyGround(), paper, anyGround()],
    () => [anyGround(), paper, anyGround()],
    () => [anyGround(), anyGround(), anyGround()],
    () => [anyGround(), blend(vividColor(random), WHITE, random.between(0, 0.7)), anyGround()],
  ])()
  if (match) for (const part of random.pick([[0], [0], [0], [2], [1], [0, 2]])) grounds[part] = match

  brush.fill(random.chance(0.8) ? paper : anyGround())
  const margin = !match && random.chance(0.25) ? random.between(5, 28) : 0
  const face = boxAt(margin, margin, size.width - 2 * margin, size.height - 2 * margin)
  if (random.chance(0.2)) {
    const depth = random.between(45, 95)
    const isAtFoot = random.chance(0.7)
    const tags = isAtFoot
      ? { ...whole, top: size.height - depth, height: depth }
      : { ...whole, left: size.width - depth, width: depth }
    paintTags(brush, random, tags, paper)
    face[isAtFoot ? "height" : "width"] -= depth
  }

  const head = { ...face, height: face.height * random.between(0.13, 0.4) }
  const footHeight = random.chance(0.1) ? 0 : face.height * random.between(0.1, 0.3)
  const foot = { ...face, top: face.top + face.height - footHeight, height: footHeight }
  const middle = { ...face, top: head.top + head.height, height: face.height - head.height - footHeight }
  const hasPanel = random.chance(0.25)
  const panel = hasPanel ? middleOf(middle, random.between(0.68, 0.96), 1) : middle
  paintGround(brush, random, face, grounds[0])
  if (grounds[2] !== grounds[0]) paintGround(brush, random, foot, grounds[2])
  if (grounds[1] !== grounds[0] || random.chance(0.3)) paintGround(brush, random, panel, grounds[1])
  for (const [y, ground] of [
    [middle.top, grounds[0]],
    [foot.top, grounds[2]],
  ] as const) {
    const bend = random.pick([0, 0, 40])
    const seam = curve(
      [face.left, y + random.around(bend)],
      [size.width / 2, y + random.around(2 * bend)],
      [face.left + face.width, y + random.around(bend)],
    )
    if (random.chance(0.25)) brush.stroke(seam, random.between(2, 26), random.pick([ground, ground, vividColor(random)]))
  }
  if (random.chance(0.1)) fillBox(brush, { ...middle, width: random.between(30, 90) }, vividColor(random))

  paintNumber(brush, random, panel, grounds[1])
  printLogoRow(brush, random, middleOf(head, random.between(0.75, 0.98), 1), grounds[0], random.pick([1, 1, 1, 2, 3]))
  if (footHeight)
    printLogoRow(brush, random, middleOf(foot, random.between(0.75, 0.98), 1), grounds[2], random.pick([1, 1, 2, 3, 4, 6]))
  const [inset, hole] = [random.between(16, 34), random.pick([paper, BLACK, match ?? vividColor(random)])]
  if (random.chance(0.6))
    cornersOf(boxAt(inset, inset, size.width - 2 * inset, size.height - 2 * inset)).forEach((at) => brush.disc(at, 6, hole))
  crumple(brush, random, size)
}

/** A bib of white paper whose print keeps well clear of its edges, so that a scan of it looks like a smaller bib on a lid. */
export const paintMarginedBib = (brush: Brush, random: Random, size: Size): void => {
  const whole = boxAt(0, 0, size.width, size.height)
  const paper = random.pick([WHITE, paperColor(random), paperColor(random)])
  const face = middleOf(whole, random.between(0.74, 0.95), random.between(0.7, 0.95))
  const [head, foot] = [random.between(0.15, 0.32), random.between(0.12, 0.25)].map((share) => share * face.height)
  const parts = [
    { ...face, height: head },
    { ...face, top: face.top + head, height: face.height - head - foot },
    { ...face, top: face.top + face.height - foot, height: foot },
  ]
  brush.within(cornersOf(whole), () => {
    brush.fill(paper)
    parts.forEach((part, place) => {
      const ground = random.chance(0.3) ? vividColor(random) : paper
      fillBox(brush, part, ground)
      if (place === 1) paintNumber(brush, random, part, ground)
      else printLogoRow(brush, random, part, ground, random.pick([1, 1, 2, 4]))
    })
    const hole = random.pick([WHITE, BLACK, blend(paper, BLACK, 0.2)])
    if (random.chance(0.7)) cornersOf(middleOf(whole, 0.92, 0.89)).forEach((at) => brush.disc(at, 6, hole))
    crumple(brush, random, size)
  })
}

/** A ticket, a card or a leaflet: people photograph those too, and they lie beside bibs. */
export const paintCard = (brush: Brush, random: Random, size: Size): void => {
  const whole = boxAt(0, 0, size.width, size.height)
  const radius = random.pick([0, 0, 22])
  brush.canvas.clipRRect(Skia.RRectXY(Skia.XYWHRect(0, 0, size.width, size.height), radius, radius), ClipOp.Intersect, true)
  const ground = random.pick([paperColor(random), vividColor(random), blend(vividColor(random), WHITE, 0.6)])
  brush.fill(random.pick([ground, paperColor(random), blend(ground, BLACK, 0.9)]))
  const margin = random.between(8, 35)
  const face = boxAt(margin, margin, whole.width - 2 * margin, whole.height - 2 * margin)
  brush.within(cornersOf(face), () => {
    brush.fill(ground)
    brush.mottle(12, 12, random.pick([0, 0, 0.5]))
  })
  const rows = random.pick([2, 3, 5])
  for (let row = 0; row < rows; row++) {
    const box = middleOf({ ...face, top: face.top + (row * face.height) / rows, height: face.height / rows }, 0.88, 0.88)
    if (random.chance(0.65)) printLines(brush, random, box, inkOn(ground, random), random.pick([1, 2, 5]))
    else
      brush.within(cornersOf(box), () => {
        brush.fill(vividColor(random))
        printArtwork(brush, random, box, 0.8)
      })
  }
  crumple(brush, random, size)
}
