import { AlphaType, ColorType } from "@shopify/react-native-skia"
import { decodeImage, sizeOf, withSkia } from "@/imaging/canvas"

/** Decodes an image. `at(x, y)` takes 0..1 and gives red, green, blue and alpha. */
export const pixelsOf = (bytes) =>
  withSkia((hold) => {
    const image = decodeImage(bytes, hold)
    const { width, height } = sizeOf(image)
    const data = image.readPixels(0, 0, { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul })
    const at = (x, y) => {
      const start = 4 * (Math.round(y * (height - 1)) * width + Math.round(x * (width - 1)))
      return [...data.subarray(start, start + 4)]
    }
    return { width, height, data, at }
  })
