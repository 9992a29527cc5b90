import { ClipOp, FilterMode, MipmapMode, Skia, type SkImage } from "@shopify/react-native-skia"
import { drawOffscreen, encodeImage, sizeOf, withSkia, type Hold } from "@/imaging/canvas"
import type { EncodedImage, Point } from "@/types"
import { clampToPhoto } from "@/utils/shape/geometry"
import { BACKDROPS, type BackdropName } from "@training/scenes/backdrops"
import { brushFor } from "@training/scenes/brush"
import { paintShirt } from "@training/scenes/cloth"
import { anyColor, BLACK, blend, clothColor, paperColor } from "@training/scenes/colors"
import { paintFasteners, paintMedal, paintShoe } from "@training/scenes/kit"
import { maybeShading } from "@training/scenes/photos"
import { addGlare, addHand, addShadow } from "@training/scenes/props"
import { paintRaceBib } from "@training/scenes/raceBib"
import { randomFrom } from "@training/scenes/random"
import { paintBib } from "@training/scenes/sheets"
import { drawBackdrop, drawLighting, inPlaneOf } from "@training/scenes/staging"
import { framedView } from "@training/scenes/views"
import { drawCarpet } from "./carpet"
import { bowed, DIE_CUTS, type DieCutName } from "./dieCuts"

/** The edge finder's networks are fitted only to seeds below this. */
export const UNSEEN_SEED = 20000

/** On "ownColor", the bib lies on a shirt that has nearly the colour of one of its bands. */
export type Setting = BackdropName | "carpet" | "shirt" | "ownColor"

const SETTINGS: Setting[] = [
  ...(Object.keys(BACKDROPS) as BackdropName[]),
  ...Array<Setting>(9).fill("carpet"),
  "pale",
  "pale",
  "speckled",
  "shirt",
  "shirt",
  "shirt",
  "ownColor",
  "ownColor",
]
const DIE_CUT_NAMES: DieCutName[] = [...(Object.keys(DIE_CUTS) as DieCutName[]), "square", "square", "square", "rounded"]

export interface ShapedScene {
  photo: EncodedImage
  /** From 0 to 1. It runs on under whatever lies on the bib. */
  outline: Point[]
  dieCut: DieCutName
  setting: Setting
}

interface Options {
  dieCut?: DieCutName
  setting?: Setting
  /** Wholly in the frame, with nothing lying on it. */
  isClear?: boolean
  /** Everyday photos, for surfaces and artwork. */
  photos?: SkImage[]
}

/** Half a pixel there and back blurs as a slightly missed focus does. */
const softened = (image: SkImage, hold: Hold): SkImage =>
  [0.5, -0.5].reduce(
    (sharp, shift) =>
      drawOffscreen(sizeOf(image), hold, (canvas) => {
        canvas.drawImage(sharp, 0, 0)
        canvas.drawImageOptions(sharp, shift, shift, FilterMode.Linear, MipmapMode.None)
      }),
    image,
  )

/** An invented photo of a die-cut or torn bib. The same seed always gives the same scene. */
export const renderShapedScene = (seed: number, options: Options = {}): ShapedScene =>
  withSkia((hold) => {
    const random = randomFrom(seed)
    const { dieCut = random.pick(DIE_CUT_NAMES), setting = SETTINGS[seed % SETTINGS.length], isClear = false, photos } = options
    const has = (probability: number): boolean => !isClear && random.chance(probability)
    const isOnShirt = setting === "shirt" || setting === "ownColor"
    const frame = random.chance(0.5) ? { width: 1000, height: 750 } : { width: 750, height: 1000 }
    const size = { width: 560, height: Math.round(560 / random.between(1, 1.6)) }
    const overhang: [number, number] = has(0.15) ? [0.002, 0.1] : [-1, -0.005]
    const place = framedView(random, size, frame, { coverage: [0.1, isOnShirt ? 0.4 : 0.7], overhang, liftDepth: 0, bend: 0 })
    const cut = bowed(DIE_CUTS[dieCut](random, size), random, size)
    const cloth = clothColor(random)

    const print = drawOffscreen(size, hold, (canvas) => {
      const brush = brushFor(canvas, random, hold, photos)
      const paper = paperColor(random)
      brush.fill(setting === "ownColor" ? cloth : paper)
      canvas.save()
      if (setting === "ownColor") paintRaceBib(brush, random, size, blend(cloth, anyColor(random), random.between(0.05, 0.25)))
      else random.pick([paintRaceBib, paintBib])(brush, random, size)
      canvas.restore()
      if (setting !== "ownColor" && random.chance(0.15)) brush.stroke([...cut, cut[0]], random.between(8, 36), paper)
      maybeShading(brush, random, 0.5, 0.6)
      brush.mottle(random.between(5, 14), random.between(5, 14), random.between(0, 0.1))
    })

    const image = drawOffscreen(frame, hold, (canvas) => {
      const brush = brushFor(canvas, random, hold, photos)
      if (setting === "carpet") drawCarpet(brush, random, hold)
      else drawBackdrop(brush, random, frame, isOnShirt ? random.pick(["wood", "plain"] as const) : setting, place)
      inPlaneOf(brush, { ...size, place, paint: () => {}, resolution: 1 }, () => {
        if (isOnShirt) paintShirt(brush, random, size, cloth, false)
        canvas.save()
        canvas.translate(-size.width / 2, -size.height / 2)
        const gap = random.pick([1.5, 3, 3, 6, 14])
        const shadow = { alpha: random.between(0.08, 0.5), blur: gap * random.between(0.2, 0.8) }
        if (random.chance(0.75))
          brush.turned([random.around(gap), random.around(gap)], 0, () => brush.polygon(cut, BLACK, shadow))
        const edge = hold(Skia.PathBuilder.Make()).addPoly(
          cut.map(([x, y]) => ({ x, y })),
          true,
        )
        canvas.clipPath(hold(edge.build()), ClipOp.Intersect, true)
        canvas.drawImageOptions(print, 0, 0, FilterMode.Linear, MipmapMode.None)
        canvas.restore()

        const angle = random.between(0, 2 * Math.PI)
        const rim: Point = [0.62 * size.width * Math.cos(angle), 0.62 * size.height * Math.sin(angle)]
        if (has(isOnShirt ? 0.7 : 0.12)) paintFasteners(brush, random, size)
        if (has(0.22))
          brush.turned(rim, (angle * 180) / Math.PI + 90 + random.around(120), () => paintMedal(brush, random, has(0.3)))
        else if (isOnShirt && has(0.2))
          brush.turned([1.3 * rim[0], 1.3 * rim[1]], (angle * 180) / Math.PI, () => paintShoe(brush, random))
      })
      if (has(0.05)) addHand(brush, random, place)
      if (random.chance(0.4)) addShadow(brush, random, place)
      if (random.chance(0.1)) addGlare(brush, random, place)
      drawLighting(brush, random)
      brush.mottle(1.3, 1.3, random.between(0.01, 0.06))
    })
    const outline = cut.map(([x, y]) => place(x / size.width, y / size.height))
    return {
      photo: encodeImage(random.chance(0.35) ? softened(image, hold) : image, "jpg"),
      outline: outline.map(([x, y]) => clampToPhoto([x / frame.width, y / frame.height])),
      dieCut,
      setting,
    }
  })
