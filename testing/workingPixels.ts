import { decodeImage, sizeOf, withSkia } from "@/imaging/canvas"
import { workingSize } from "@/imaging/detect/findCorners"
import { scaledPixels } from "@/imaging/detectCorners"
import type { Pixels } from "@/imaging/pixels"

/** What the corner detector sees of a photo, or null for one that is too small. Throws if the bytes are no image. */
export const workingPixels = (bytes: Uint8Array): Pixels | null =>
  withSkia((hold) => {
    const image = decodeImage(bytes, hold)
    const size = workingSize(sizeOf(image))
    return size && scaledPixels(image, size)
  })
