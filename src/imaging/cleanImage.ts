import { decodeImage, drawScaled, encodeImage, withSkia } from "@/imaging/canvas"
import { drawInSrgb } from "@/imaging/drawInSrgb"
import type { EncodedImage } from "@/types"
import { orientationOf, UPRIGHT, withoutMetadata } from "@/utils/images/imageMetadata"
import { shrinkToEdge, turnSize } from "@/utils/shape/geometry"

// EXIF's orientations 1 to 8: mirror where the second says so, then make that many clockwise quarter turns.
const CORRECTIONS: [quarterTurns: number, isMirrored: boolean][] = [
  [0, false],
  [0, true],
  [2, false],
  [2, true],
  [3, true],
  [1, false],
  [1, true],
  [3, false],
]

/** Upright, free of metadata and no longer than `longEdge`. Only one that must be turned or shrunk is encoded again. */
export const cleanImage = (image: EncodedImage, longEdge: number): EncodedImage => {
  const bytes = withoutMetadata(image.bytes)
  const orientation = bytes === image.bytes ? UPRIGHT : orientationOf(image.bytes)
  if (orientation === UPRIGHT && Math.max(image.width, image.height) <= longEdge) return { ...image, bytes }

  // Decoded without its tag, since Skia would apply a JPEG's but not a PNG's.
  const [quarterTurns, isMirrored] = CORRECTIONS[orientation - 1]
  const { width, height } = shrinkToEdge(image, longEdge)
  const size = turnSize({ width, height }, quarterTurns)
  return withSkia((hold) => {
    const upright = drawInSrgb(size, hold, (canvas) => {
      canvas.translate(size.width / 2, size.height / 2)
      canvas.rotate(90 * quarterTurns, 0, 0)
      canvas.scale(isMirrored ? -1 : 1, 1)
      drawScaled(canvas, decodeImage(bytes, hold), { x: -width / 2, y: -height / 2, width, height })
    })
    return encodeImage(upright, image.extension)
  })
}
