import {
  AlphaType,
  BlendMode,
  BlurStyle,
  ClipOp,
  ColorType,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  TileMode,
  type SkCanvas,
  type SkColor,
  type SkFont,
  type SkImage,
  type SkPaint,
  type SkPath,
} from "@shopify/react-native-skia"
import type { Hold } from "@/imaging/canvas"
import type { Box, Point } from "@/types"
import type { Rgb } from "./colors"
import { boldTypeface, iconTypeface, randomIcon, randomTypeface } from "./typefaces"
import type { Random } from "./random"

const NOISE_SIZE = 96
const NOISE_REACH = 1000
/** Of a font's size. */
const CAPITAL_HEIGHT = 0.73

interface Finish {
  alpha?: number
  blur?: number
}

export interface Brush {
  canvas: SkCanvas
  /** Everyday photos, which stand in for real surfaces and artwork. */
  photos: SkImage[]
  fill: (color: Rgb) => void
  box: (x: number, y: number, width: number, height: number, color: Rgb, finish?: Finish) => void
  disc: (centre: Point, radius: number, color: Rgb, finish?: Finish) => void
  stroke: (points: Point[], width: number, color: Rgb, finish?: Finish) => void
  polygon: (points: Point[], color: Rgb, finish?: Finish) => void
  /** Centred on `x`, with its baseline at `y`. */
  text: (words: string, x: number, y: number, size: number, color: Rgb) => void
  /** Stretched to fill the box, in a random weight and slant. */
  lettering: (words: string, box: Box, color: Rgb, finish?: Finish) => void
  /** A random pictogram, which stands in for a logo or a small thing. */
  icon: (centre: Point, size: number, color: Rgb, finish?: Finish) => void
  /** Draws only inside the polygon. */
  within: (points: Point[], draw: () => void) => void
  /** Darkens what is there with noise whose blobs have the given size. */
  mottle: (blobWidth: number, blobHeight: number, depth: number) => void
  /** Multiplies the photo by a colour that changes from one point to another. */
  tint: (from: Point, fromColor: Rgb, to: Point, toColor: Rgb) => void
  turned: (origin: Point, degrees: number, draw: () => void) => void
}

export const brushFor = (canvas: SkCanvas, random: Random, hold: Hold, photos: SkImage[] = []): Brush => {
  const paintOf = ([red, green, blue]: Rgb, { alpha = 1, blur = 0 }: Finish = {}): SkPaint => {
    const paint = hold(Skia.Paint())
    paint.setColor(Float32Array.of(red / 255, green / 255, blue / 255, alpha))
    if (blur > 0) paint.setMaskFilter(hold(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blur, true)))
    return paint
  }
  const pathThrough = (points: Point[]): SkPath | null => {
    const path = Skia.Path.MakeFromSVGString(`M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}`)
    return path && hold(path)
  }
  const drawThrough = (points: Point[], paint: SkPaint): void => {
    const path = pathThrough(points)
    if (path) canvas.drawPath(path, paint)
  }
  const widthOf = (words: string, font: SkFont): number =>
    font.getGlyphWidths(font.getGlyphIDs(words)).reduce((sum, glyph) => sum + glyph, 0)

  return {
    canvas,
    photos,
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
      canvas.drawText(words, x - widthOf(words, font) / 2, y, paintOf(color), font)
    },
    lettering: (words, { left, top, width, height }, color, finish) => {
      const font = hold(Skia.Font(randomTypeface(random), height / CAPITAL_HEIGHT))
      canvas.save()
      canvas.translate(left, top + height)
      canvas.scale(width / widthOf(words, font), 1)
      canvas.drawText(words, 0, 0, paintOf(color, finish), font)
      canvas.restore()
    },
    icon: ([x, y], size, color, finish) =>
      canvas.drawText(
        randomIcon(random),
        x - size / 2,
        y + size * 0.38,
        paintOf(color, finish),
        hold(Skia.Font(iconTypeface(), size)),
      ),
    within: (points, draw) => {
      const path = pathThrough(points)
      canvas.save()
      if (path) canvas.clipPath(path, ClipOp.Intersect, true)
      draw()
      canvas.restore()
    },
    mottle: (blobWidth, blobHeight, depth) => {
      const tile = new Uint8Array(NOISE_SIZE * NOISE_SIZE * 4)
      for (let alpha = 3; alpha < tile.length; alpha += 4) tile[alpha] = random.between(0, 255 * depth)
      // CanvasKit draws a clamped image three times as fast as a repeated one, so the tiles are laid out here.
      const [width, height] = [blobWidth, blobHeight].map((blob) => 2 * NOISE_SIZE * Math.ceil(NOISE_REACH / (blob * NOISE_SIZE)))
      const bytes = new Uint8Array(width * height * 4)
      for (let row = 0; row < height; row++) {
        const line = tile.subarray((row % NOISE_SIZE) * NOISE_SIZE * 4, ((row % NOISE_SIZE) + 1) * NOISE_SIZE * 4)
        for (let column = 0; column < width; column += NOISE_SIZE) bytes.set(line, (row * width + column) * 4)
      }
      const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul }
      const noise = Skia.Image.MakeImage(info, hold(Skia.Data.fromBytes(bytes)), width * 4)
      if (!noise) throw new Error("Skia made no noise image.")
      const stretch = Skia.Matrix([blobWidth, 0, (-width * blobWidth) / 2, 0, blobHeight, (-height * blobHeight) / 2, 0, 0, 1])
      const paint = hold(Skia.Paint())
      paint.setShader(
        hold(hold(noise).makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None, stretch)),
      )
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
