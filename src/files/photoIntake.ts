import { Directory, File, Paths } from "expo-file-system"
import { Image } from "expo-image"
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator"
import type { PhotoIntake } from "@/files/contracts"
import { removeIfPresent, writeFile } from "@/files/fileWriter"
import { preparePhoto, type Decode } from "@/files/preparePhoto"
import type { EncodedImage, ImageExtension } from "@/types"
import { JPEG_QUALITY } from "@/utils/images/imageLimits"

const CACHE_FOLDERS = ["Camera", "ImagePicker", "ImageManipulator"]

/** The manipulator hands over pixels only as a file in the cache, which is removed at once. */
const save = async (image: ImageRef, extension: ImageExtension): Promise<EncodedImage> => {
  const { uri, width, height } = await image.saveAsync({
    format: extension === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  })
  const file = new File(uri)
  return { bytes: await file.bytes().finally(() => removeIfPresent(file)), width, height, extension }
}

const prepare: PhotoIntake["prepare"] = async ({ uri, quarterTurns = 0 }) => {
  const source = new File(uri)
  const given = await source.bytes()
  // The loader takes an address, so changed bytes need a file.
  const changed = new File(Paths.cache, "ImageManipulator", `changed-${source.name}`)
  const nativeObjects: { release: () => void }[] = []
  const hold = <T extends { release: () => void }>(object: T): T => {
    nativeObjects.push(object)
    return object
  }

  const decode: Decode = async (bytes, turn, edge) => {
    if (bytes !== given) writeFile(changed, bytes)
    // Scaled while it is decoded, so that 200 MP never stand in memory.
    const loaded = await Image.loadAsync(bytes === given ? uri : changed.uri, { maxWidth: edge, maxHeight: edge }).catch(
      () => null,
    )
    if (!loaded) return null
    const context = hold(ImageManipulator.manipulate(hold(loaded)))
    if (turn.isMirrored) context.flip("horizontal")
    if (turn.quarterTurns) context.rotate(90 * turn.quarterTurns)
    const image = hold(await context.renderAsync())
    return {
      width: image.width,
      height: image.height,
      encode: async (size, extension) =>
        save(
          size.width === image.width && size.height === image.height ? image : hold(await context.resize(size).renderAsync()),
          extension,
        ),
    }
  }

  try {
    return await preparePhoto(given, quarterTurns, decode)
  } finally {
    nativeObjects.forEach((object) => object.release())
    removeIfPresent(changed)
    // The loader keeps a copy of its own. Nothing else in the app uses that cache.
    void Image.clearDiskCache()
  }
}

export const photoIntake: PhotoIntake = {
  prepare,
  release: ({ uri }) => {
    if (uri.startsWith(Paths.cache.uri)) removeIfPresent(new File(uri))
  },
  has: (uri) => new File(uri).exists,
  keepOnly: async (uris) => {
    // By name, since iOS has two spellings for the cache's path.
    const names = uris.map((uri) => new File(uri).name)
    const folders = CACHE_FOLDERS.map((name) => new Directory(Paths.cache, name)).filter(({ exists }) => exists)
    for (const entry of folders.flatMap((folder) => folder.list())) if (!names.includes(entry.name)) entry.delete()
  },
}
