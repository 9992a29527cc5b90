import { AlphaType, ColorType, Skia, TextAlign } from "@shopify/react-native-skia"
import { drawScaled } from "@/imaging/canvas"
import { layOutParagraph, LINE_HEIGHT, type LayOutText } from "@/imaging/letteringLayout"
import theme from "@/theme"

const STARTS_WORD = /^[\p{L}\p{N}\p{Extended_Pictographic}\p{Regional_Indicator}]/u
const ENDS_OPEN = /[\p{Ps}\p{Pi}]$/u

/** The stretches between which a line may break. Spaces and closing marks stay with the word before them. */
const wordsOf = (text: string): string[] => {
  const words: string[] = []
  for (const { segment } of new Intl.Segmenter(undefined, { granularity: "word" }).segment(text)) {
    const last = words.at(-1)
    const startsAnew = !last || last.endsWith(" ") || (STARTS_WORD.test(segment) && !ENDS_OPEN.test(last))
    words.push(startsAnew ? segment : words.pop() + segment)
  }
  return words
}

const layOutOnCanvas: LayOutText = ({ text, box, color, size, isBold, align }, _, hold) => {
  const page = new OffscreenCanvas(1, 1)
  const context = page.getContext("2d", { willReadFrequently: true })
  if (!context) throw new Error("The browser gave no canvas to draw text on.")
  const font = `${isBold ? "bold" : "normal"} ${size}px ${isBold ? theme.fonts.bold : theme.fonts.regular}, sans-serif`
  context.font = font
  const widthOf = (part: string): number => context.measureText(part.trimEnd()).width

  const words = wordsOf(text)
  const lines: string[] = []
  for (const word of words) lines.push(lines.length > 0 && widthOf(lines.at(-1) + word) <= box.width ? lines.pop() + word : word)
  const lineHeight = size * LINE_HEIGHT
  // Thai and Devanagari marks reach beyond their line.
  const margin = Math.ceil(size / 2)

  return {
    height: lines.length * lineHeight,
    lineCount: lines.length,
    longestWord: Math.max(...words.map(widthOf)),
    draw: (canvas, top) => {
      const area = { width: Math.ceil(box.width), height: Math.ceil(lines.length * lineHeight) + 2 * margin }
      const [textAlign, x] =
        align === TextAlign.Left ? ["left", 0] : align === TextAlign.Right ? ["right", box.width] : ["center", box.width / 2]
      Object.assign(page, area)
      Object.assign(context, { font, fillStyle: color, textAlign, textBaseline: "middle" })
      lines.forEach((line, index) => context.fillText(line.trimEnd(), x, margin + (index + 0.5) * lineHeight))

      const pixels = hold(Skia.Data.fromBytes(new Uint8Array(context.getImageData(0, 0, area.width, area.height).data.buffer)))
      const format = { ...area, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }
      const image = Skia.Image.MakeImage(format, pixels, 4 * area.width)
      if (!image) throw new Error("There isn't enough memory to draw this text.")
      drawScaled(canvas, hold(image), { ...area, x: box.x, y: top - margin })
    },
  }
}

/** In the browser Skia has only the bundled typefaces, so text with other characters is drawn by the browser's own canvas. */
export const layOutText: LayOutText = (lettering, fonts, hold) =>
  (fonts.sample.getGlyphIDs(lettering.text).includes(0) ? layOutOnCanvas : layOutParagraph)(lettering, fonts, hold)
