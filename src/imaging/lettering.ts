import {
  FontWeight,
  Skia,
  TextAlign,
  type SkCanvas,
  type SkData,
  type SkParagraph,
  type SkRect,
  type SkTypefaceFontProvider,
} from "@shopify/react-native-skia"
import { withSkia, type Hold } from "@/imaging/canvas"

const FAMILY = "Inter"
const LINE_HEIGHT = 1.15
const SHRINK_STEP = 0.9
const SMALLEST_SIZE = 8

export type Fonts = SkTypefaceFontProvider

export const createFonts = (files: SkData[]): Fonts => {
  const fonts = Skia.TypefaceFontProvider.Make()
  files.forEach((file) => {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(file)
    if (!typeface) throw new Error("A bundled font can't be read.")
    fonts.registerFont(typeface, FAMILY)
  })
  return fonts
}

export interface Lettering {
  text: string
  box: SkRect
  color: string
  /** The largest size. It shrinks until the text fits the box. */
  size: number
  isBold?: boolean
  mostLines?: number
  align?: TextAlign
}

// A paragraph, since on phones it falls back to the system's fonts for CJK and emoji.
const setParagraph = (lettering: Lettering, fontSize: number, fonts: Fonts, hold: Hold): SkParagraph => {
  const builder = hold(Skia.ParagraphBuilder.Make({ textAlign: lettering.align ?? TextAlign.Center }, fonts))
  builder.pushStyle({
    color: Skia.Color(lettering.color),
    fontFamilies: [FAMILY],
    fontSize,
    fontStyle: { weight: lettering.isBold ? FontWeight.Bold : FontWeight.Normal },
    heightMultiplier: LINE_HEIGHT,
    halfLeading: true,
  })
  builder.addText(lettering.text.replace(/\s+/g, " "))
  const paragraph = hold(builder.build())
  paragraph.layout(lettering.box.width)
  return paragraph
}

/** Draws text whole, midway down its box. */
export const drawLettering = (canvas: SkCanvas, lettering: Lettering, fonts: Fonts): void =>
  withSkia((hold) => {
    const { box, mostLines = 1 } = lettering
    let size = lettering.size
    let paragraph = setParagraph(lettering, size, fonts, hold)
    while (size > SMALLEST_SIZE && (paragraph.getHeight() > box.height || paragraph.getLineMetrics().length > mostLines)) {
      size *= SHRINK_STEP
      paragraph = setParagraph(lettering, size, fonts, hold)
    }
    paragraph.paint(canvas, box.x, box.y + (box.height - paragraph.getHeight()) / 2)
  })
