import { putImages, selectImage } from "@/database/imageTable"
import { extensionOf } from "@/files/imageNames"
import { renderGeneratedBib, type GeneratedBibContent } from "@/imaging/generatedBib"
import { thumbnailFromFile } from "@/imaging/thumbnail"
import { asNewFile, drawGeneratedThumbnail } from "@/services/storage/bibImages"
import { readBib } from "@/services/bibService"
import { readSettings } from "@/services/collectionService"
import type { Device } from "@/services/device"
import { writeNewFiles, type CollectionFiles } from "@/services/storage/collectionFiles"
import type { CollectionStorage } from "@/services/storage/storage"
import type { Bib, EncodedImage } from "@/types"

export interface ImageService {
  locate: CollectionStorage["locate"]
  /** Null where the bib's own image is gone too. */
  remakeThumbnail: (raceId: string) => Promise<Bib | null>
  drawGenerated: (content: GeneratedBibContent, longEdge: number) => Promise<EncodedImage>
}

export const createImageService = (device: Device, storage: CollectionStorage): ImageService => {
  const makeThumbnail = async ({ sql, images }: CollectionFiles, bib: Bib): Promise<EncodedImage | null> => {
    const { style, fileName } = bib.front
    if (style) return drawGeneratedThumbnail(device, bib, style, (await readSettings(sql)).unit)
    const bytes = fileName && (await images.read(fileName))
    return bytes ? thumbnailFromFile(bytes, extensionOf(fileName)) : null
  }

  return {
    locate: storage.locate,

    remakeThumbnail: (raceId) =>
      storage.change(async (collection) => {
        const thumbnail = await makeThumbnail(collection, await readBib(collection.sql, raceId))
        const image = await selectImage(collection.sql, raceId)
        if (!thumbnail || !image) return null
        const file = asNewFile(device, thumbnail)
        await writeNewFiles(collection, [file])
        await putImages(collection.sql, [{ ...image, thumbnailFileName: file.name }])
        return readBib(collection.sql, raceId)
      }),

    drawGenerated: async (content, longEdge) => renderGeneratedBib(content, longEdge, await device.fonts()),
  }
}
