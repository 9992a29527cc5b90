import { FilterMode, MipmapMode, Skia, TileMode } from "@shopify/react-native-skia"
import { drawOffscreen, type Hold } from "@/imaging/canvas"
import type { Point } from "@/types"
import { brushFor, type Brush } from "@training/scenes/brush"
import { anyColor, BLACK, blend, inkColor, paperColor, vividColor, woodColor } from "@training/scenes/colors"
import { maybePhoto } from "@training/scenes/photos"
import { curve } from "@training/scenes/print"
import type { Random } from "@training/scenes/random"

/** Ornaments, tendrils and borders in a few dyes, with the grain of the pile. */
const weave = (brush: Brush, random: Random, side: number): void => {
  const dark = () => blend(inkColor(random), BLACK, random.between(0.3, 0.9))
  const dyes = [dark, dark, inkColor, woodColor, paperColor, anyColor, vividColor].map((dye) => dye(random))
  const somewhere = (): Point => [random.between(0, side), random.between(0, side)]
  const largest = side * random.between(0.15, 0.6)
  brush.fill(random.pick(dyes))
  random.repeat(15, 90, () => {
    const [dye, size] = [random.pick(dyes), largest * random.between(0.4, 1) ** 2]
    if (random.chance(0.75)) brush.turned(somewhere(), random.between(0, 360), () => brush.icon([0, 0], size, dye))
    else brush.stroke(curve(somewhere(), somewhere(), somewhere()), size / 10, dye)
  })
  random.repeat(0, random.pick([0, 4]), () =>
    brush.box(0, random.between(0, side), side, random.between(2, 16), random.pick(dyes)),
  )
  brush.mottle(3, 3, random.between(0.05, 0.5))
}

/** A busy surface of many colours: a small patch, woven or from a photo, mirrored over and over. */
export const drawCarpet = (brush: Brush, random: Random, hold: Hold): void => {
  const side = Math.round(random.between(70, 260))
  const patch = drawOffscreen({ width: side, height: side }, hold, (canvas) => {
    const patchBrush = brushFor(canvas, random, hold, brush.photos)
    if (!maybePhoto(patchBrush, random, { chance: 0.6, span: [side, 3 * side] })) weave(patchBrush, random, side)
  })
  const [paint, scale] = [hold(Skia.Paint()), random.between(0.8, 2)]
  paint.setShader(hold(patch.makeShaderOptions(TileMode.Mirror, TileMode.Mirror, FilterMode.Linear, MipmapMode.None)))
  brush.turned([0, 0], random.pick([0, 90, random.between(0, 180)]), () => {
    brush.canvas.scale(scale, scale)
    brush.canvas.drawPaint(paint)
  })
}
