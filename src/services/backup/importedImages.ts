import type { Backup } from "@/backup/readBackup"
import { Refusal } from "@/backup/refusal"
import { thumbnailFromFile } from "@/imaging/thumbnail"
import { asNewFile, generatedImage, imageFor, type ImageRecord } from "@/services/storage/bibImages"
import type { Device } from "@/services/device"
import type { BibImage, BibStyle, EncodedImage, Race, Unit } from "@/types"
import { IMAGE_EDGE, THUMBNAIL_EDGE } from "@/utils/images/imageLimits"

/** The app's own images fit already, and keep their bytes. */
const within = (image: EncodedImage, longEdge: number): EncodedImage => {
  if (Math.max(image.width, image.height) <= longEdge) return image
  try {
    return thumbnailFromFile(image.bytes, image.extension, longEdge)
  } catch {
    throw new Refusal("One of its photos can't be read.")
  }
}

// A thumbnail that can't be made now is no reason to lose a bib. The wall tries again when it shows the tile.
const thumbnailOrNull = (image: EncodedImage): EncodedImage | null => {
  try {
    return within(image, THUMBNAIL_EDGE)
  } catch {
    return null
  }
}

const drawnImage = (device: Device, race: Race, style: BibStyle, unit: Unit): Promise<ImageRecord> =>
  imageFor(device, { kind: "GENERATED", style }, race, unit).catch(() => ({ image: generatedImage(style, null), files: [] }))

/** A bib's row and files as this device stores them: under new names, with the type and size that the bytes have. */
export const importedImage = async (
  device: Device,
  backup: Backup,
  race: Race,
  given: BibImage | undefined,
  unit: Unit,
): Promise<ImageRecord> => {
  if (given?.kind !== "PHOTO" || !given.fileName) return drawnImage(device, race, given?.style ?? "CLASSIC", unit)

  const shaped = within(await backup.readImage(given.fileName), IMAGE_EDGE)
  const original = given.originalFileName ? within(await backup.readImage(given.originalFileName), IMAGE_EDGE) : null
  const thumbnail = thumbnailOrNull(given.thumbnailFileName ? await backup.readImage(given.thumbnailFileName) : shaped)
  const files = [shaped, original, thumbnail].map((image) => image && asNewFile(device, image))
  const [fileName, originalFileName, thumbnailFileName] = files.map((file) => file?.name ?? null)
  return {
    files: files.filter((file) => file !== null),
    image: { ...given, style: null, width: shaped.width, height: shaped.height, fileName, originalFileName, thumbnailFileName },
  }
}
