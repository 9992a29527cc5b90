import type { PreparedPhoto } from "@/files/contracts"
import type { Device } from "@/services/device"
import { asNewFile } from "@/services/storage/bibImages"
import { writeNewFiles, type CollectionFiles } from "@/services/storage/collectionFiles"
import type { CollectionStorage } from "@/services/storage/storage"
import type { Box, EncodedImage } from "@/types"
import type { DraftPhoto } from "@/utils/drafts/draft"
import { PlainError } from "@/utils/failures"
import { wholeImage } from "@/utils/images/wholeImage"

/** The drafts' photos. Each stays in memory until its draft is stored, so that a full disk can't take it away. */
export interface DraftFiles {
  hold: (photo: PreparedPhoto, placeInFrame?: Box | null) => DraftPhoto
  isHeld: (photo: DraftPhoto) => boolean
  write: (collection: CollectionFiles, photo: DraftPhoto) => Promise<void>
  forget: (photo: DraftPhoto | null) => void
  read: (fileName: string) => Promise<EncodedImage>
}

const namesOf = (photo: DraftPhoto | null): string[] => (photo ? [...new Set([photo.fileName, photo.previewFileName])] : [])

export const createDraftFiles = (device: Device, storage: CollectionStorage): DraftFiles => {
  const held = new Map<string, Uint8Array>()
  return {
    hold: ({ full, preview }, placeInFrame = null) => {
      const fullFile = asNewFile(device, full)
      const previewFile = preview === full ? fullFile : asNewFile(device, preview)
      for (const { name, bytes } of [fullFile, previewFile]) held.set(name, bytes)
      return {
        fileName: fullFile.name,
        previewFileName: previewFile.name,
        width: preview.width,
        height: preview.height,
        placeInFrame,
      }
    },
    isHeld: ({ fileName }) => held.has(fileName),
    write: (collection, photo) =>
      writeNewFiles(
        collection,
        namesOf(photo).flatMap((name) => {
          const bytes = held.get(name)
          return bytes ? { name, bytes } : []
        }),
      ),
    forget: (photo) => namesOf(photo).forEach((name) => held.delete(name)),
    read: async (fileName) => {
      const image = wholeImage(held.get(fileName) ?? (await storage.read(({ images }) => images.read(fileName))))
      if (!image) throw new PlainError("This photo is damaged, or no longer on the device.")
      return image
    },
  }
}
