import { ClipOp, FilterMode, MipmapMode, Skia } from "@shopify/react-native-skia"
import { drawOffscreen, encodeImage, withSkia } from "@/imaging/canvas"
import type { EncodedImage, Point, Size } from "@/types"
import { clamp } from "@/utils/numbers"
import { rectangleToCorners } from "@/utils/shape/homography"
import { brushFor, type Brush } from "@testing/scenes/brush"
import { cornersOf, randomView, type Placement } from "@testing/scenes/camera"
import { anyColor, BLACK, blend, inkColor, paperColor, WHITE, type Rgb } from "@testing/scenes/colors"
import { randomFrom, type Random } from "@testing/scenes/random"
import { addGlare, addHand, addMedal, addShadow } from "@testing/scenes/props"
import { paintBib } from "@testing/scenes/sheets"
import { SURFACES, type SurfaceName } from "@testing/scenes/surfaces"
import { bowed, DIE_CUTS, type DieCutName } from "./dieCuts"

/** The edge finder's weights are fitted only to seeds below this. */
export const UNSEEN_SEED = 20000

export type Backdrop = SurfaceName | "shirt" | "ownColor"

const BACKDROPS: Backdrop[] = [...(Object.keys(SURFACES) as SurfaceName[]), "pale", "shirt", "shirt", "ownColor"]
const DIE_CUT_NAMES: DieCutName[] = [...(Object.keys(DIE_CUTS) as DieCutName[]), "square", "square", "rounded"]

export interface ShapedScene {
  photo: EncodedImage
  /** From 0 to 1. It runs on under whatever lies on the bib. */
  outline: Point[]
  dieCut: DieCutName
  backdrop: Backdrop
}

interface Options {
  dieCut?: DieCutName
  backdrop?: Backdrop
  /** Without medals, pins or hands. */
  isBare?: boolean
}

const drawShirt = (brush: Brush, random: Random, place: Placement, color: Rgb): void => {
  const [side, top] = [random.between(0.1, 0.6), random.between(0.3, 1)]
  const panel = (reach: number): Point[] => [
    place(-reach, -top),
    place(1 + reach, -top),
    place(1 + reach, 1.8),
    place(-reach, 1.8),
  ]
  brush.polygon(panel(side + random.between(0, 0.2)), random.pick([paperColor, inkColor])(random))
  brush.polygon(panel(side), color)
  const [[leftX, leftY], [rightX, rightY]] = [place(0, 0), place(1, 0)]
  brush.turned(place(0.5, -random.between(0.01, 0.15)), (Math.atan2(rightY - leftY, rightX - leftX) * 180) / Math.PI, () =>
    brush.text("HARRIERS", 0, 0, random.between(50, 110), random.pick([WHITE, WHITE, BLACK])),
  )
  brush.mottle(random.between(15, 80), random.between(40, 200), random.between(0.05, 0.4))
  brush.mottle(2.5, 2.5, random.between(0, 0.25))
}

const drawFasteners = (brush: Brush, random: Random, place: Placement): void => {
  const isPinned = random.chance(0.6)
  for (const across of [0.05, 0.95]) {
    for (const down of [0.07, 0.93]) {
      if (!isPinned) brush.disc(place(across, down), random.between(15, 26), anyColor(random))
      else brush.turned(place(across, down), random.between(0, 360), () => brush.box(-20, -2, 60, 4, [190, 190, 195]))
    }
  }
}

/** An invented photo of a die-cut or torn bib. The same seed always gives the same scene. */
export const renderShapedScene = (seed: number, options: Options = {}): ShapedScene =>
  withSkia((hold) => {
    const random = randomFrom(seed)
    const { dieCut = random.pick(DIE_CUT_NAMES), backdrop = BACKDROPS[seed % BACKDROPS.length], isBare = false } = options
    const frame: Size = random.chance(0.5) ? { width: 1000, height: 750 } : { width: 750, height: 1000 }
    const sheet = { width: 560, height: Math.round(560 / random.between(1, 1.6)) }
    const view = randomView(random, sheet, frame, 0)
    const shift = random.chance(0.15) ? [random.around(200), random.around(200)] : [0, 0]
    const place: Placement = (across, down) => view(across, down).map((value, axis) => value + shift[axis]) as Point
    const cut = bowed(DIE_CUTS[dieCut](random, sheet), random, sheet).map(([x, y]): Point => [6 + x * 0.975, 6 + y * 0.965])
    const outline = cut.map(([x, y]) => place(x / sheet.width, y / sheet.height))

    const print = drawOffscreen(sheet, hold, (canvas) => {
      const brush = brushFor(canvas, random, hold)
      const paper = paperColor(random)
      brush.fill(paper)
      canvas.save()
      paintBib(brush, random, sheet)
      canvas.restore()
      if (random.chance(0.2)) brush.stroke([...cut, cut[0]], random.between(8, 36), paper)
      brush.mottle(random.between(5, 14), random.between(5, 14), random.between(0, 0.1))
    })
    const [red, green, blue] =
      print.readPixels(40, random.pick([40, sheet.height >> 1]), { ...print.getImageInfo(), width: 1, height: 1 }) ?? []

    const image = drawOffscreen(frame, hold, (canvas) => {
      const brush = brushFor(canvas, random, hold)
      const ownColor = blend([red, green, blue], anyColor(random), random.between(0.05, 0.25))
      brush.turned([frame.width / 2, frame.height / 2], random.pick([random.around(8), random.between(0, 180)]), () =>
        SURFACES[backdrop === "shirt" || backdrop === "ownColor" ? random.pick(["wood", "plain"] as const) : backdrop](
          brush,
          random,
        ),
      )
      if (backdrop === "shirt" || backdrop === "ownColor")
        drawShirt(brush, random, place, backdrop === "shirt" ? inkColor(random) : ownColor)

      const gap = random.pick([1.5, 3, 3, 6, 14])
      const [dx, dy] = [random.around(gap), random.around(gap)]
      const shadow = outline.map(([x, y]): Point => [x + dx, y + dy])
      if (random.chance(0.75))
        brush.polygon(shadow, BLACK, { alpha: random.between(0.08, 0.5), blur: gap * random.between(0.2, 0.8) })
      canvas.save()
      const edge = hold(Skia.PathBuilder.Make()).addPoly(
        outline.map(([x, y]) => ({ x, y })),
        true,
      )
      canvas.clipPath(hold(edge.build()), ClipOp.Intersect, true)
      canvas.concat(Skia.Matrix(rectangleToCorners(sheet, cornersOf(place))))
      canvas.drawImageOptions(print, 0, 0, FilterMode.Linear, MipmapMode.None)
      canvas.restore()

      if (!isBare && random.chance(0.25)) drawFasteners(brush, random, place)
      if (!isBare && random.chance(0.2)) random.pick([addMedal, addMedal, addHand])(brush, random, place)
      if (random.chance(0.4)) addShadow(brush, random, place)
      if (random.chance(0.1)) addGlare(brush, random, place)
      const dim = blend(WHITE, blend(anyColor(random), BLACK, 0.6), random.between(0.05, 0.45))
      brush.tint(
        [random.between(0, 1000), -100],
        blend(WHITE, anyColor(random), random.between(0, 0.15)),
        [random.between(0, 1000), 1000],
        dim,
      )
      brush.mottle(1.3, 1.3, random.between(0.01, 0.06))
    })
    return {
      photo: encodeImage(image, "jpg"),
      outline: outline.map(([x, y]) => [clamp(x / frame.width, 0, 1), clamp(y / frame.height, 0, 1)]),
      dieCut,
      backdrop,
    }
  })
