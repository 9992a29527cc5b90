import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { BlendMode, FilterMode, MipmapMode, Skia, TileMode, type SkImage } from "@shopify/react-native-skia"
import { decodeImage, withSkia } from "@/imaging/canvas"
import type { Brush } from "./brush"
import type { Random } from "./random"

/** Every photo in a folder. They stay in memory, so they should be small: about 500 pixels on a side. */
export const readPhotos = (folder: string): SkImage[] =>
  readdirSync(folder)
    .sort()
    .map((file) => decodeImage(new Uint8Array(readFileSync(join(folder, file))), (kept) => kept))

interface Showing {
  chance: number
  /** The least and the most units that the photo's short side spans. Beyond that it is mirrored. */
  span: [number, number]
  alpha?: number
  mode?: BlendMode
}

/** By chance, covers the clip with one of the brush's photos, and says if it did. Without photos it draws no random number. */
export const maybePhoto = ({ canvas, photos }: Brush, random: Random, showing: Showing): boolean => {
  const { chance, span, alpha = 1, mode = BlendMode.SrcOver } = showing
  if (photos.length === 0 || !random.chance(chance)) return false
  const photo = random.pick(photos)
  const scale = (span[0] * (span[1] / span[0]) ** random.between(0, 1)) / Math.min(photo.width(), photo.height())
  const [x, y] = [photo.width(), photo.height()].map((length) => length * scale * (random.around(0.4) - 0.5))
  const placing = Skia.Matrix([scale, 0, x, 0, scale, y, 0, 0, 1])
  withSkia((hold) => {
    const paint = hold(Skia.Paint())
    paint.setShader(
      hold(photo.makeShaderOptions(TileMode.Mirror, TileMode.Mirror, FilterMode.Linear, MipmapMode.Nearest, placing)),
    )
    paint.setAlphaf(alpha)
    paint.setBlendMode(mode)
    canvas.drawPaint(paint)
  })
  return true
}

/** By chance, gives what is drawn some of a photo's light and shade, which drawn things lack. */
export const maybeShading = (brush: Brush, random: Random, chance: number, most: number): void => {
  if (brush.photos.length === 0) return
  const mode = random.pick([BlendMode.Multiply, BlendMode.Overlay])
  maybePhoto(brush, random, { chance, span: [600, 3000], alpha: random.between(most / 4, most), mode })
}
