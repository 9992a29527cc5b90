import type { SkImage } from "@shopify/react-native-skia"
import type { Hold } from "@/imaging/canvas"

/**
 * Decodes an image for good, or gives null where that fails. Otherwise a phone decodes into a 32 MB cache, which a photo
 * overflows, and so decodes it again for every draw.
 */
export const withPixels = (encoded: SkImage, hold: Hold): SkImage | null => {
  const decoded = encoded.makeNonTextureImage()
  return decoded && hold(decoded)
}
