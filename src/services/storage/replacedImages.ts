import { inTransaction } from "@/database/connection"
import { putImages, selectImage } from "@/database/imageTable"
import { deleteReplacedImage, selectReplacedImages } from "@/database/replacedImageTable"
import type { CollectionFiles } from "@/services/storage/collectionFiles"
import { readWholeImage } from "@/services/storage/readWholeImage"
import type { BibImage } from "@/types"

const isSound = async ({ images }: CollectionFiles, { fileName, originalFileName }: BibImage): Promise<boolean> => {
  for (const name of [fileName, originalFileName]) if (name && !(await readWholeImage(images, name))) return false
  return true
}

/**
 * Files can't be flushed, so a power cut may spoil a new photo after its row was committed. The photo that it replaced
 * is kept until this finds the new one sound at the next start, and comes back otherwise.
 */
export const settleReplacedImages = async (collection: CollectionFiles): Promise<void> => {
  const { sql, images } = collection
  for (const replaced of await selectReplacedImages(sql)) {
    const current = await selectImage(sql, replaced.raceId)
    const comesBack = current && !(await isSound(collection, current)) && (await readWholeImage(images, replaced.fileName))
    await inTransaction(sql, async () => {
      await deleteReplacedImage(sql, replaced.raceId)
      if (comesBack) await putImages(sql, [replaced])
    })
  }
}
