import { putImages, selectImage } from "@/database/imageTable"
import { extensionOf } from "@/files/imageNames"
import { renderGeneratedBib, type BibFace } from "@/imaging/generatedBib"
import { thumbnailFromFile } from "@/imaging/thumbnail"
import { asNewFile, drawGeneratedThumbnail } from "@/services/bibImages"
import { readBib } from "@/services/bibService"
import { readSettings } from "@/services/collectionService"
import type { Device } from "@/services/device"
import { writeNewFiles, type Shelf } from "@/services/shelf"
import type { Vault } from "@/services/vault"
import type { Bib, EncodedImage } from "@/types"

export interface ImageService {
  locate: Vault["locate"]
  /** Null where the bib's own image is gone too. */
  remakeThumbnail: (raceId: string) => Promise<Bib | null>
  drawFace: (face: BibFace, longEdge: number) => Promise<EncodedImage>
}

export const createImageService = (device: Device, vault: Vault): ImageService => {
  const makeThumbnail = async ({ sql, images }: Shelf, bib: Bib): Promise<EncodedImage | null> => {
    const { style, fileName } = bib.front
    if (style) return drawGeneratedThumbnail(device, bib, style, (await readSettings(sql)).unit)
    const bytes = fileName && (await images.read(fileName))
    return bytes ? thumbnailFromFile(bytes, extensionOf(fileName)) : null
  }

  return {
    locate: vault.locate,

    remakeThumbnail: (raceId) =>
      vault.change(async (shelf) => {
        const thumbnail = await makeThumbnail(shelf, await readBib(shelf.sql, raceId))
        const image = await selectImage(shelf.sql, raceId)
        if (!thumbnail || !image) return null
        const file = asNewFile(device, thumbnail)
        await writeNewFiles(shelf, [file])
        await putImages(shelf.sql, [{ ...image, thumbnailFileName: file.name }])
        return readBib(shelf.sql, raceId)
      }),

    drawFace: async (face, longEdge) => renderGeneratedBib(face, longEdge, await device.fonts()),
  }
}
