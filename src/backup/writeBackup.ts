import { encodeManifest, IMAGE_FOLDER, MANIFEST_PATH, type Manifest, type PhotoFiles } from "@/backup/manifest"
import { stretchOf, type Progress } from "@/backup/progress"
import { readManifest } from "@/backup/readManifest"
import { Refusal } from "@/backup/refusal"
import { writeZip, type ByteSink, type FileToZip } from "@/backup/zipWriter"
import type { BibImage } from "@/types"
import { PlainError } from "@/utils/failures"
import { NO_SHAPE } from "@/utils/shape/storedShape"

const FILES_FRACTION = 0.9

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
    ...NO_SHAPE,
  }
}

/** Null where the bib has no photo left. */
export type ReadPhoto = (image: BibImage) => Promise<PhotoFiles | null>

const FILE_FIELDS = [
  ["shaped", "fileName"],
  ["original", "originalFileName"],
  ["thumbnail", "thumbnailFileName"],
] as const

/**
 * Writes one archive, and resolves to its image records. The manifest goes last, so that it can leave out a file that
 * turns out to be damaged. That file's entry stays, empty.
 */
export const writeBackup = async (
  planned: Manifest,
  readPhoto: ReadPhoto,
  sink: ByteSink,
  progress: Progress,
): Promise<BibImage[]> => {
  const written = new Set<string>()
  const writtenImages = (): BibImage[] => planned.images.map((image) => withOnlyFiles(image, (name) => written.has(name)))

  // One bib's files are in memory at a time, from the turn of its first entry.
  let photo: PhotoFiles | null = null
  const imageFiles = planned.images.flatMap((image, index) =>
    FILE_FIELDS.flatMap(([part, field]): FileToZip[] => {
      const name = image[field]
      if (!name) return []
      const load = async (): Promise<Uint8Array> => {
        await progress((FILES_FRACTION * index) / planned.images.length)
        if (part === "shaped") photo = await readPhoto(image)
        const file = photo?.[part]
        if (file) written.add(name)
        return file?.bytes ?? new Uint8Array()
      }
      return [{ path: IMAGE_FOLDER + name, load }]
    }),
  )

  const loadManifest = async (): Promise<Uint8Array> => {
    const bytes = encodeManifest({ ...planned, images: writtenImages() })
    // Read back as an import would: a backup that can't be restored is worse than a failed export.
    await readManifest(bytes, stretchOf(progress, FILES_FRACTION, 1)).catch((error: unknown) => {
      throw error instanceof Refusal ? new PlainError(error.reason) : error
    })
    return bytes
  }

  await writeZip([...imageFiles, { path: MANIFEST_PATH, load: loadManifest }], sink)
  return writtenImages()
}
