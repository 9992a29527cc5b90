import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from "@shopify/react-native-skia"
import { withPixels } from "@/imaging/withPixels"
import type { EncodedImage, ImageExtension, Size } from "@/types"
import { PlainError } from "@/utils/failures"
import { JPEG_QUALITY } from "@/utils/images/imageLimits"

interface Releasable {
  /** A paragraph builder has it in the browser only. */
  dispose?: () => void
}

export type Hold = <T extends object>(resource: T) => T

/** Skia's memory is invisible to the garbage collector, so whatever passes through `hold` is freed when `work` ends. */
export const withSkia = <T>(work: (hold: Hold) => T): T => {
  const held: Releasable[] = []
  try {
    return work((resource) => {
      held.push(resource)
      return resource
    })
  } finally {
    held.reverse().forEach((resource) => resource.dispose?.())
  }
}

export const decodeImage = (bytes: Uint8Array, hold: Hold): SkImage => {
  // On phones Skia reads the whole buffer behind a view, so a partial view is copied.
  const whole = bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes)
  const encoded = Skia.Image.MakeImageFromEncoded(hold(Skia.Data.fromBytes(whole)))
  const image = encoded && withPixels(hold(encoded), hold)
  if (!image) throw new PlainError("This image can't be read.")
  return image
}

export const sizeOf = (image: SkImage): Size => ({ width: image.width(), height: image.height() })

/** Draws on a new transparent surface, in main memory, and gives its picture. */
export const drawOffscreen = (size: Size, hold: Hold, draw: (canvas: SkCanvas) => void): SkImage => {
  const surface = Skia.Surface.Make(size.width, size.height)
  if (!surface) throw new PlainError("There isn't enough memory to draw this image.")
  draw(hold(surface).getCanvas())
  return hold(surface.makeImageSnapshot())
}

/** Four bytes for each pixel: red, green, blue and alpha. */
export const readRgba = (image: SkImage): Uint8Array => {
  const rgba = image.readPixels(0, 0, { ...sizeOf(image), colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul })
  if (!(rgba instanceof Uint8Array)) throw new PlainError("There isn't enough memory to read this image.")
  return rgba
}

export const encodeImage = (image: SkImage, extension: ImageExtension): EncodedImage => {
  const bytes: Uint8Array | null = image.encodeToBytes(
    extension === "png" ? ImageFormat.PNG : ImageFormat.JPEG,
    JPEG_QUALITY * 100,
  )
  if (!bytes) throw new PlainError("There isn't enough memory to save this image.")
  return { bytes, extension, ...sizeOf(image) }
}

/** Draws the whole image into a box, with mipmaps so that shrinking doesn't alias. */
export const drawScaled = (canvas: SkCanvas, image: SkImage, box: Size & { x?: number; y?: number }, paint?: SkPaint): void => {
  canvas.save()
  canvas.translate(box.x ?? 0, box.y ?? 0)
  canvas.scale(box.width / image.width(), box.height / image.height())
  // Not drawImageRectOptions: on phones it asks for a strict source, which turns mipmaps off.
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint)
  canvas.restore()
}
