import { identifyImage } from "@/backup/imageHeader"
import { LIMITS } from "@/backup/limits"
import { encodeManifest, fileNamesOf, IMAGE_FOLDER, MANIFEST_PATH, type Manifest } from "@/backup/manifest"
import { stretchOf, type Progress } from "@/backup/progress"
import { readManifest } from "@/backup/readManifest"
import { Refusal } from "@/backup/refusal"
import { writeZip, type ByteSink } from "@/backup/zipWriter"
import type { BibImage } from "@/types"
import { PlainError } from "@/utils/failures"

const FILES_SHARE = 0.9

/** The record without the files that are lost. With no shaped image the bib is generated: Classic, unless it had a style. */
export const withOnlyFiles = (image: BibImage, isPresent: (fileName: string) => boolean): BibImage => {
  const kept = (name: string | null): string | null => (name && isPresent(name) ? name : null)
  if (image.kind === "PHOTO" && kept(image.fileName))
    return { ...image, originalFileName: kept(image.originalFileName), thumbnailFileName: kept(image.thumbnailFileName) }
  return {
    ...image,
    kind: "GENERATED",
    style: image.style ?? "CLASSIC",
    fileName: null,
    originalFileName: null,
    thumbnailFileName: null,
    shapeMode: null,
    corners: null,
    outline: null,
  }
}

const wouldBeImported = (bytes: Uint8Array): boolean => {
  const image = identifyImage(bytes)
  return image !== null && image.width * image.height <= LIMITS.imagePixels
}

/**
 * Writes one archive, and resolves to its image records. The manifest goes last, so that it can leave out a file that
 * turns out to be unreadable. That file's entry stays, empty.
 */
export const writeBackup = async (
  planned: Manifest,
  readFile: (fileName: string) => Promise<Uint8Array | null>,
  sink: ByteSink,
  progress: Progress,
): Promise<BibImage[]> => {
  const written = new Set<string>()
  const writtenImages = (): BibImage[] => planned.images.map((image) => withOnlyFiles(image, (name) => written.has(name)))

  const imageFiles = planned.images.flatMap(fileNamesOf).map((name, index, names) => ({
    path: IMAGE_FOLDER + name,
    load: async () => {
      await progress((FILES_SHARE * index) / names.length)
      const bytes = await readFile(name)
      if (!bytes || !wouldBeImported(bytes)) return new Uint8Array()
      written.add(name)
      return bytes
    },
  }))

  const loadManifest = async (): Promise<Uint8Array> => {
    const bytes = encodeManifest({ ...planned, images: writtenImages() })
    // Read back as an import would: a backup that can't be restored is worse than a failed export.
    await readManifest(bytes, stretchOf(progress, FILES_SHARE, 1)).catch((error: unknown) => {
      throw error instanceof Refusal ? new PlainError(error.reason) : error
    })
    return bytes
  }

  await writeZip([...imageFiles, { path: MANIFEST_PATH, load: loadManifest }], sink)
  return writtenImages()
}
