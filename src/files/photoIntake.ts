import { Directory, File, Paths } from "expo-file-system"
import { Image } from "expo-image"
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator"
import type { PhotoIntake } from "@/files/contracts"
import { removeIfPresent } from "@/files/fileWriter"
import type { EncodedImage, ImageExtension } from "@/types"
import { NOT_ENOUGH_SPACE, PlainError } from "@/utils/failures"
import { DRAFT_EDGE, IMAGE_EDGE, JPEG_QUALITY } from "@/utils/images/imageLimits"
import { withoutMetadata } from "@/utils/images/imageMetadata"
import { DAMAGED_PHOTO, inspectPhoto } from "@/utils/images/inspectPhoto"
import { wholeImage } from "@/utils/images/wholeImage"
import { shrinkToEdge } from "@/utils/shape/geometry"

const CACHE_FOLDERS = ["Camera", "ImagePicker", "ImageManipulator"]

/** The manipulator hands over pixels only as a file in the cache, which is removed at once. */
const encode = async (image: ImageRef, extension: ImageExtension): Promise<EncodedImage> => {
  const { uri, width, height } = await image.saveAsync({
    format: extension === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  })
  const file = new File(uri)
  const bytes = await file.bytes().finally(() => removeIfPresent(file))
  // Android doesn't report a file that was only partly written.
  if (!wholeImage(bytes)) throw new PlainError(NOT_ENOUGH_SPACE)
  // iOS adds an EXIF block of its own.
  return { bytes: withoutMetadata(bytes), width, height, extension }
}

const prepare: PhotoIntake["prepare"] = async ({ uri, quarterTurns = 0 }) => {
  const { extension } = inspectPhoto(await new File(uri).bytes())
  const nativeObjects: { release: () => void }[] = []
  const hold = <T extends { release: () => void }>(object: T): T => {
    nativeObjects.push(object)
    return object
  }

  try {
    // Scaled while it is decoded, so that 200 MP never stand in memory.
    const loaded = await Image.loadAsync(uri, { maxWidth: DRAFT_EDGE, maxHeight: DRAFT_EDGE }).catch((cause: unknown) => {
      throw new PlainError(DAMAGED_PHOTO, { cause })
    })
    const context = hold(ImageManipulator.manipulate(hold(loaded)))
    if (quarterTurns) context.rotate(90 * quarterTurns)
    let image = hold(await context.renderAsync())
    const shrink = async (edge: number): Promise<EncodedImage> => {
      if (Math.max(image.width, image.height) > edge) image = hold(await context.resize(shrinkToEdge(image, edge)).renderAsync())
      return encode(image, extension)
    }
    const full = await shrink(DRAFT_EDGE)
    return { full, preview: Math.max(full.width, full.height) > IMAGE_EDGE ? await shrink(IMAGE_EDGE) : full }
  } finally {
    nativeObjects.forEach((object) => object.release())
    // The loader keeps a copy of its own. Nothing else in the app uses that cache.
    void Image.clearDiskCache()
  }
}

export const photoIntake: PhotoIntake = {
  prepare,
  release: ({ uri }) => {
    if (uri.startsWith(Paths.cache.uri)) removeIfPresent(new File(uri))
  },
  clear: () => CACHE_FOLDERS.forEach((name) => removeIfPresent(new Directory(Paths.cache, name))),
}
