import {
  FontWeight,
  Skia,
  TextAlign,
  type SkCanvas,
  type SkData,
  type SkFont,
  type SkRect,
  type SkTypefaceFontProvider,
} from "@shopify/react-native-skia"
import type { Hold } from "@/imaging/canvas"

const FAMILY = "Inter"
const ENDLESS_LINE = 1e6
export const LINE_HEIGHT = 1.15

export interface Fonts {
  provider: SkTypefaceFontProvider
  /** For asking which characters the bundled typefaces have. */
  sample: SkFont
}

export const createFonts = (files: SkData[]): Fonts => {
  const provider = Skia.TypefaceFontProvider.Make()
  const typefaces = files.map((file) => {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(file)
    if (!typeface) throw new Error("A bundled font can't be read.")
    provider.registerFont(typeface, FAMILY)
    return typeface
  })
  return { provider, sample: Skia.Font(typefaces[0]) }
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

/** Text broken into lines as wide as its box, at one size. */
export interface TextBlock {
  height: number
  lineCount: number
  /** The width of the longest stretch that must stay on one line. */
  longestWord: number
  draw: (canvas: SkCanvas, top: number) => void
}

export type LayOutText = (lettering: Lettering, fonts: Fonts, hold: Hold) => TextBlock

/** As a Skia paragraph, which on phones falls back to the system's fonts for emoji and other scripts. */
export const layOutParagraph: LayOutText = ({ text, box, color, size, isBold, align = TextAlign.Center }, fonts, hold) => {
  const builder = hold(Skia.ParagraphBuilder.Make({ textAlign: align }, fonts.provider))
  builder.pushStyle({
    color: Skia.Color(color),
    fontFamilies: [FAMILY],
    fontSize: size,
    fontStyle: { weight: isBold ? FontWeight.Bold : FontWeight.Normal },
    heightMultiplier: LINE_HEIGHT,
    halfLeading: true,
  })
  // Skia measures the longest word rightly only before it has had to break one, and only in text that holds a space.
  builder.addText(`${text} `)
  const paragraph = hold(builder.build())
  paragraph.layout(ENDLESS_LINE)
  const longestWord = paragraph.getMinIntrinsicWidth()
  paragraph.layout(box.width)
  return {
    height: paragraph.getHeight(),
    lineCount: paragraph.getLineMetrics().length,
    longestWord,
    draw: (canvas, top) => paragraph.paint(canvas, box.x, top),
  }
}
