import type { SkImage } from "@shopify/react-native-skia"
import { drawOffscreen, encodeImage, withSkia, type Hold } from "@/imaging/canvas"
import type { Corners, EncodedImage, Point, Size } from "@/types"
import { clamp } from "@/utils/numbers"
import { areaOf } from "@/utils/shape/geometry"
import { DIE_CUTS } from "@training/outlines/dieCuts"
import { BACKDROPS, type BackdropName } from "./backdrops"
import { brushFor, type Brush } from "./brush"
import { cornersOf, normalised, type Placement } from "./camera"
import { paintShirt } from "./cloth"
import { BLACK, blend, clothColor, vividColor, WHITE, type Rgb } from "./colors"
import { KINDS, type Kind, type KindName } from "./kinds"
import { KIT, paintBicycle, paintFasteners, paintMedal, paintShoe, paintWatch } from "./kit"
import { maybePhoto, maybeShading } from "./photos"
import { addGlare, addHand, addJoint, addPen, addPile, addShadow } from "./props"
import { paintCard, paintMarginedBib, paintRaceBib } from "./raceBib"
import { randomFrom, type Random } from "./random"
import { paintBib, paintPage } from "./sheets"
import { drawBackdrop, drawContactShadow, drawLighting, drawSheet, inPlaneOf, type Sheet } from "./staging"
import { closeView, croppedView, flatbedView, framedView } from "./views"

/** The detector is trained only on seeds below this. */
export const UNSEEN_SEED = 100000

const ANY_BACKDROP: BackdropName[] = [
  ...(Object.keys(BACKDROPS) as BackdropName[]),
  "wood",
  "wood",
  "wood",
  "plain",
  "cloth",
  "speckled",
]
const FRAME_ASPECTS = [4 / 3, 4 / 3, 4 / 3, 3 / 4, 3 / 4, 1, 1, 16 / 9, 9 / 16]
const FLATBED_ASPECTS = [0.707, 0.707, 0.73, 0.773, 1.414]
const LONG_SIDE = 1000
const BIB_WIDTH = 560

export interface Scene {
  photo: EncodedImage
  /** Null where there is nothing to find. */
  corners: Corners | null
}

const frameOf = (aspect: number): Size => ({ width: LONG_SIDE * Math.min(1, aspect), height: LONG_SIDE / Math.max(1, aspect) })

const viewFor = (random: Random, kind: Kind, size: Size, aspect: number): { frame: Size; place: Placement } => {
  const { subject, coverage = [0.1, 0.8], overhang = [-1, -0.002], bend = 0 } = kind
  const fillsFrame = subject === "crop" || subject === "close"
  const frame = frameOf(fillsFrame ? aspect : random.pick(subject === "flatbed" ? FLATBED_ASPECTS : FRAME_ASPECTS))
  const liftDepth = kind.liftDepth ?? random.pick([0, 12, 35])
  if (subject === "crop") return { frame, place: croppedView(random, frame) }
  if (subject === "close") return { frame, place: closeView(random, frame) }
  if (subject === "flatbed") return { frame, place: flatbedView(random, size, frame) }
  return { frame, place: framedView(random, size, frame, { coverage, overhang, liftDepth, bend: bend * random.between(0.3, 1) }) }
}

/** A spot on the sheet's edge, moved outwards by `gap`, and the angle in degrees that points away from the sheet. */
const spotBeside = (random: Random, { width, height }: Size, gap: number): [Point, number] => {
  const angle = random.between(0, 2 * Math.PI)
  const [x, y] = [Math.cos(angle), Math.sin(angle)]
  const reach = Math.min(width / 2 / Math.abs(x), height / 2 / Math.abs(y)) + gap
  return [[x * reach, y * reach], (angle * 180) / Math.PI]
}

const drawOtherPaper = (brush: Brush, random: Random, sheet: Sheet): void =>
  random.repeat(1, 3, () => {
    const isUnder = random.chance(0.3)
    const size = { width: random.between(isUnder ? 620 : 300, 850), height: random.between(isUnder ? 600 : 300, 850) }
    const [beside] = spotBeside(random, sheet, random.between(100, 450))
    brush.turned(isUnder ? [random.around(200), random.around(200)] : beside, random.around(random.pick([5, 40])), () => {
      brush.canvas.translate(-size.width / 2, -size.height / 2)
      brush.box(-3, -3, size.width + 8, size.height + 8, BLACK, { alpha: random.between(0.05, 0.3) })
      random.pick([paintPage, paintCard])(brush, random, size)
      maybePhoto(brush, random, { chance: 0.4, span: [900, 2000] })
    })
  })

const drawPhoto = (brush: Brush, random: Random, kind: Kind, frame: Size, sheet: Sheet, hold: Hold, cloth: Rgb): void => {
  const has = (thing: "shirt" | "worn" | "kit" | "medal" | "paper" | "hand" | "pens" | "bicycle"): boolean =>
    random.chance(kind[thing] ?? 0)
  const { subject = "bib", backdrops = ANY_BACKDROP } = kind
  const { place } = sheet
  const backdrop = random.pick(backdrops)
  const isOnShirt = has("shirt")
  const putBeside = (gap: number, paint: (brush: Brush, random: Random) => void, turn: number): void => {
    const [spot, outwards] = spotBeside(random, sheet, gap)
    brush.turned(spot, outwards + turn, () => paint(brush, random))
  }

  drawBackdrop(brush, random, frame, backdrop, place)
  if (subject === "flatbed" && random.chance(0.7)) brush.fill(blend(WHITE, BLACK, random.pick([0, 0, 0.04])))
  if (kind.hasJoints) random.repeat(1, 2, () => addJoint(brush, random, place))
  if (kind.bandOfSameColor === 1 && !isOnShirt) brush.box(0, 0, LONG_SIDE, LONG_SIDE, cloth, { alpha: 0.85 })
  inPlaneOf(brush, sheet, () => {
    if (isOnShirt) brush.turned([0, 0], random.around(6), () => paintShirt(brush, random, sheet, cloth, has("worn")))
    if (has("bicycle")) paintBicycle(brush, random, sheet)
    if (has("paper") && subject !== "page") drawOtherPaper(brush, random, sheet)
    if (has("kit")) random.repeat(1, 6, () => putBeside(random.between(250, 900), random.pick(KIT), random.between(0, 360)))
  })
  if (subject !== "nothing") {
    if (has("paper") && random.chance(subject === "page" ? 1 : 0.15)) addPile(brush, random, place)
    if (random.chance(isOnShirt ? 0.4 : 0.7)) drawContactShadow(brush, random, place)
    drawSheet(brush, random, sheet, hold)
  }
  inPlaneOf(brush, sheet, () => {
    if (subject === "bib" && random.chance(isOnShirt ? 0.8 : 0.15)) paintFasteners(brush, random, sheet)
    if (has("kit") && random.chance(0.4))
      putBeside(random.between(50, 200), random.pick([paintShoe, paintShoe, paintWatch]), random.around(30))
    if (has("medal"))
      random.repeat(1, random.pick([1, 1, 1, 2]), () =>
        putBeside(random.between(-190, 120), paintMedal, 90 + random.around(random.pick([60, 180]))),
      )
  })
  if (kind.isDraped)
    inPlaneOf(brush, sheet, () =>
      brush.turned([random.around(330), random.around(260)], random.between(0, 360), () => paintMedal(brush, random, true)),
    )
  if (has("hand")) random.repeat(1, 2, () => addHand(brush, random, place))
  if (backdrop === "desk" || has("pens")) random.repeat(0, 3, () => addPen(brush, random, place))
  if (backdrop === "blank") return
  maybeShading(brush, random, 0.4, 0.35)
  if (random.chance(0.3)) addShadow(brush, random, place)
  if (random.chance(0.15)) addGlare(brush, random, place)
  drawLighting(brush, random)
}

/** Draws an invented photo at the size that `sizeFor` gives for its frame. The same seed always gives the same scene. */
export const drawScene = (
  seed: number,
  name: KindName,
  sizeFor: (frame: Size) => Size,
  hold: Hold,
  photos: SkImage[] = [],
): { image: SkImage; corners: Corners | null } => {
  const random = randomFrom(seed)
  const kind = KINDS[name]
  const { subject = "bib" } = kind
  const aspect =
    subject === "page"
      ? random.pick([random.between(0.6, 0.8), random.between(0.45, 2.3)])
      : random.between(1, 1.5) + random.pick([0, 0, 0, random.between(-0.2, 0.45)])
  const size = { width: BIB_WIDTH, height: BIB_WIDTH / aspect }
  const { frame, place } = viewFor(random, kind, size, aspect)

  const cloth = clothColor(random)
  // Ink never quite matches dye.
  const match = random.chance(kind.bandOfSameColor ?? 0)
    ? blend(cloth, random.pick([WHITE, BLACK, vividColor(random)]), random.between(0.04, 0.25))
    : undefined
  const paint = (brush: Brush): void => {
    if (subject === "page") return random.pick([paintPage, paintPage, paintCard])(brush, random, size)
    if (kind.wideMargins && random.chance(kind.wideMargins)) return paintMarginedBib(brush, random, size)
    const print = () => (match || random.chance(0.8) ? paintRaceBib(brush, random, size, match) : paintBib(brush, random, size))
    return random.chance(kind.dieCut ?? 0) ? brush.within(random.pick(Object.values(DIE_CUTS))(random, size), print) : print()
  }

  const pixels = sizeFor(frame)
  const scale = pixels.width / frame.width
  const resolution = 1.25 * scale * Math.sqrt(areaOf(cornersOf(place)) / (size.width * size.height))
  const image = drawOffscreen(pixels, hold, (canvas) => {
    canvas.scale(scale, pixels.height / frame.height)
    drawPhoto(brushFor(canvas, random, hold, photos), random, kind, frame, { ...size, place, paint, resolution }, hold, cloth)
  })
  const corners = normalised(cornersOf(place), frame)
  // What a crop has cut off is gone for good.
  const kept = subject === "crop" ? (corners.map((corner) => corner.map((value) => clamp(value, 0, 1))) as Corners) : corners
  return { image, corners: subject === "nothing" ? null : kept }
}

export const renderScene = (seed: number, kind: KindName, longSide = LONG_SIDE): Scene =>
  withSkia((hold) => {
    const scaled = (length: number): number => Math.round((length * longSide) / LONG_SIDE)
    const { image, corners } = drawScene(
      seed,
      kind,
      ({ width, height }) => ({ width: scaled(width), height: scaled(height) }),
      hold,
    )
    return { photo: encodeImage(image, "jpg"), corners }
  })
