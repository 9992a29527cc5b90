import { identifyImage } from "@/backup/imageHeader"
import { LIMITS } from "@/backup/limits"
import { fileNamesOf, IMAGE_FOLDER, MANIFEST_PATH, type Manifest } from "@/backup/manifest"
import { mapInTurn, stretchOf, type Progress } from "@/backup/progress"
import { readManifest } from "@/backup/readManifest"
import { quoted, Refusal } from "@/backup/refusal"
import { listZip, type ByteSource, type ZippedFile } from "@/backup/zipReader"
import type { BibImage, EncodedImage } from "@/types"

/** An archive that has passed every check. Its images stay in the file until they are asked for. */
export interface Backup extends Manifest {
  manifestBytes: number
  /** The size of all the files that a bib brings. */
  bytesOf: (image: BibImage | undefined) => number
  readImage: (fileName: string) => Promise<EncodedImage>
}

const MANIFEST_SHARE = 0.1
const TOO_LARGE = "It holds more than 4 GiB."

/** At the top, or inside a folder where someone unzipped the backup and zipped it again. */
const findManifest = (files: ZippedFile[]): ZippedFile => {
  const manifests = files.filter(({ path }) => path.split("/").pop() === MANIFEST_PATH)
  const topmost = manifests.find(({ path }) => path === MANIFEST_PATH)
  if (manifests.length === 0) throw new Refusal(`It has no ${MANIFEST_PATH}, so it isn't a Bib Wall backup.`)
  if (!topmost && manifests.length > 1) throw new Refusal("It holds several backups. Zip each one on its own.")
  return topmost ?? manifests[0]
}

const readImageFile = async (file: ZippedFile): Promise<EncodedImage> => {
  const image = identifyImage(await file.read())
  if (!image) throw new Refusal(`${quoted(file.path)} isn't a JPEG or PNG image.`)
  if (image.width * image.height > LIMITS.imagePixels)
    throw new Refusal(`${quoted(file.path)} is larger than ${LIMITS.imagePixels / 1e6} megapixels.`)
  return image
}

/** Reads the whole archive once, an entry at a time, so that nobody is asked to replace their bibs with a damaged one. */
export const readBackup = async (source: ByteSource, progress: Progress): Promise<Backup> => {
  if (source.size === 0) throw new Refusal("The file is empty.")
  if (source.size > LIMITS.totalBytes) throw new Refusal(TOO_LARGE)
  const files = await listZip(source)
  const manifestFile = findManifest(files)
  if (manifestFile.size > LIMITS.manifestBytes) throw new Refusal(`The manifest is larger than ${LIMITS.manifestBytes / 1e6} MB.`)
  const manifest = await readManifest(await manifestFile.read(), stretchOf(progress, 0, MANIFEST_SHARE))

  const imageFolder = manifestFile.path.slice(0, -MANIFEST_PATH.length) + IMAGE_FOLDER
  const filesByPath = new Map(files.map((file) => [file.path, file]))
  const fileNamed = (name: string): ZippedFile => {
    const file = filesByPath.get(imageFolder + name)
    if (!file) throw new Refusal(`The photo ${quoted(name)} is missing from it.`)
    if (file.size > LIMITS.imageBytes) throw new Refusal(`${quoted(file.path)} is larger than ${LIMITS.imageBytes / 1e6} MB.`)
    return file
  }
  const bytesOf: Backup["bytesOf"] = (image) => fileNamesOf(image).reduce((bytes, name) => bytes + fileNamed(name).size, 0)

  // A thumbnail is the one file that can be made again.
  const images = manifest.images.map((image) =>
    image.thumbnailFileName && !filesByPath.has(imageFolder + image.thumbnailFileName)
      ? { ...image, thumbnailFileName: null }
      : image,
  )
  // A file counts once for each bib that names it, since each gets a copy of its own.
  if (images.reduce((bytes, image) => bytes + bytesOf(image), manifestFile.size) > LIMITS.totalBytes) throw new Refusal(TOO_LARGE)

  const readImage: Backup["readImage"] = (name) => readImageFile(fileNamed(name))
  await mapInTurn([...new Set(images.flatMap(fileNamesOf))], stretchOf(progress, MANIFEST_SHARE, 1), async (name) => {
    await readImage(name)
  })
  return { ...manifest, images, manifestBytes: manifestFile.size, bytesOf, readImage }
}
