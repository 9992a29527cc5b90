import { Directory, File, Paths } from "expo-file-system"
import { Image } from "expo-image"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import type { PhotoIntake } from "@/files/contracts"
import { removeIfPresent } from "@/files/fileWriter"
import { NOT_ENOUGH_SPACE, PlainError } from "@/utils/failures"
import { shrinkToEdge } from "@/utils/shape/geometry"
import { IMAGE_EDGE, JPEG_QUALITY } from "@/utils/images/imageLimits"

const BYTES_PER_PIXEL = 4

export const takeInPhoto: PhotoIntake = async (sourceUri, extension) => {
  const nativeObjects: { release: () => void }[] = []
  try {
    // Scaled while it is decoded, so that 50 MP never stand in memory.
    const loaded = await Image.loadAsync(sourceUri, { maxWidth: IMAGE_EDGE, maxHeight: IMAGE_EDGE })
    const context = ImageManipulator.manipulate(loaded)
    nativeObjects.push(loaded, context)
    const upright = await context.renderAsync()
    nativeObjects.push(upright)
    const sized = await context.resize(shrinkToEdge(upright, IMAGE_EDGE)).renderAsync()
    nativeObjects.push(sized)

    removeIfPresent(new Directory(Paths.cache, "ImageManipulator"))
    // Android doesn't report a photo that was only partly written.
    if (Paths.availableDiskSpace < sized.width * sized.height * BYTES_PER_PIXEL) throw new PlainError(NOT_ENOUGH_SPACE)
    const { uri, width, height } = await sized.saveAsync({
      format: extension === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    })
    return { uri, width, height, extension, bytes: await new File(uri).bytes() }
  } finally {
    nativeObjects.forEach((object) => object.release())
    // The camera's or the picker's copy still carries its GPS position.
    if (sourceUri.startsWith(Paths.cache.uri)) removeIfPresent(new File(sourceUri))
    // On iOS the loader keeps a copy of its own. Nothing else in the app uses that cache.
    void Image.clearDiskCache()
  }
}
