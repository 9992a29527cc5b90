import { readFileSync } from "node:fs"
import {
  AlphaType,
  BlendMode,
  BlurStyle,
  ColorType,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  TileMode,
  type SkCanvas,
  type SkColor,
  type SkPaint,
  type SkTypeface,
} from "@shopify/react-native-skia"
import type { Hold } from "@/imaging/canvas"
import type { Point } from "@/types"
import type { Rgb } from "./colors"
import type { Random } from "./random"

const NOISE_SIZE = 96

interface Finish {
  alpha?: number
  blur?: number
}

export interface Brush {
  canvas: SkCanvas
  fill: (color: Rgb) => void
  box: (x: number, y: number, width: number, height: number, color: Rgb, finish?: Finish) => void
  disc: (centre: Point, radius: number, color: Rgb, finish?: Finish) => void
  stroke: (points: Point[], width: number, color: Rgb, finish?: Finish) => void
  polygon: (points: Point[], color: Rgb, finish?: Finish) => void
  /** Centred on `x`, with its baseline at `y`. */
  text: (words: string, x: number, y: number, size: number, color: Rgb) => void
  /** Darkens what is there with noise whose blobs have the given size. */
  mottle: (blobWidth: number, blobHeight: number, depth: number) => void
  /** Multiplies the photo by a colour that changes from one point to another. */
  tint: (from: Point, fromColor: Rgb, to: Point, toColor: Rgb) => void
  turned: (origin: Point, degrees: number, draw: () => void) => void
}

let typeface: SkTypeface | null = null
const boldTypeface = (): SkTypeface | undefined => {
  const file = require.resolve("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf")
  typeface ??= Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(new Uint8Array(readFileSync(file))))
  return typeface ?? undefined
}

export const brushFor = (canvas: SkCanvas, random: Random, hold: Hold): Brush => {
  const paintOf = ([red, green, blue]: Rgb, { alpha = 1, blur = 0 }: Finish = {}): SkPaint => {
    const paint = hold(Skia.Paint())
    paint.setColor(Float32Array.of(red / 255, green / 255, blue / 255, alpha))
    if (blur > 0) paint.setMaskFilter(hold(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blur, true)))
    return paint
  }
  const drawThrough = (points: Point[], paint: SkPaint): void => {
    const path = Skia.Path.MakeFromSVGString(`M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}`)
    if (path) canvas.drawPath(hold(path), paint)
  }

  return {
    canvas,
    fill: (color) => canvas.drawPaint(paintOf(color)),
    box: (x, y, width, height, color, finish) => canvas.drawRect(Skia.XYWHRect(x, y, width, height), paintOf(color, finish)),
    disc: ([x, y], radius, color, finish) => canvas.drawCircle(x, y, radius, paintOf(color, finish)),
    polygon: (points, color, finish) => drawThrough(points, paintOf(color, finish)),
    stroke: (points, width, color, finish) => {
      const paint = paintOf(color, finish)
      paint.setStyle(PaintStyle.Stroke)
      paint.setStrokeWidth(width)
      paint.setStrokeCap(StrokeCap.Round)
      drawThrough(points, paint)
    },
    text: (words, x, y, size, color) => {
      const font = hold(Skia.Font(boldTypeface(), size))
      const width = font.getGlyphWidths(font.getGlyphIDs(words)).reduce((sum, glyph) => sum + glyph, 0)
      canvas.drawText(words, x - width / 2, y, paintOf(color), font)
    },
    mottle: (blobWidth, blobHeight, depth) => {
      const bytes = new Uint8Array(NOISE_SIZE * NOISE_SIZE * 4)
      for (let alpha = 3; alpha < bytes.length; alpha += 4) bytes[alpha] = random.between(0, 255 * depth)
      const info = { width: NOISE_SIZE, height: NOISE_SIZE, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul }
      const noise = Skia.Image.MakeImage(info, hold(Skia.Data.fromBytes(bytes)), NOISE_SIZE * 4)
      if (!noise) throw new Error("Skia made no noise image.")
      const stretch = Skia.Matrix([blobWidth, 0, 0, 0, blobHeight, 0, 0, 0, 1])
      const paint = hold(Skia.Paint())
      paint.setShader(
        hold(hold(noise).makeShaderOptions(TileMode.Repeat, TileMode.Repeat, FilterMode.Linear, MipmapMode.None, stretch)),
      )
      paint.setBlendMode(BlendMode.SrcATop)
      canvas.drawPaint(paint)
    },
    tint: (from, fromColor, to, toColor) => {
      // CanvasKit doesn't recognise an array made inside Jest, but it also takes the colours packed.
      const colors = Float32Array.from([...fromColor, 255, ...toColor, 255], (value) => value / 255) as unknown as SkColor[]
      const paint = hold(Skia.Paint())
      paint.setShader(hold(Skia.Shader.MakeLinearGradient(Skia.Point(...from), Skia.Point(...to), colors, null, TileMode.Mirror)))
      paint.setBlendMode(BlendMode.Modulate)
      canvas.drawPaint(paint)
    },
    turned: ([x, y], degrees, draw) => {
      canvas.save()
      canvas.translate(x, y)
      canvas.rotate(degrees, 0, 0)
      draw()
      canvas.restore()
    },
  }
}
