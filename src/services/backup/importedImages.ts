import type { PhotoFiles } from "@/backup/manifest"
import type { Backup } from "@/backup/readBackup"
import { selectImage } from "@/database/imageTable"
import { cleanImage } from "@/imaging/cleanImage"
import { soundPhoto, unlessUndrawable } from "@/services/backup/soundPhoto"
import type { Device } from "@/services/device"
import { asNewFile, generatedImage, imageFor, type ImageRecord } from "@/services/storage/bibImages"
import type { CollectionFiles } from "@/services/storage/collectionFiles"
import type { BibImage, BibStyle, Race, Unit } from "@/types"
import { THUMBNAIL_EDGE } from "@/utils/images/imageLimits"

/** What became of a bib whose photo is damaged in the backup, or missing from it. */
export type Rescue = "cutAgain" | "keptOwn" | "classic" | "withoutOriginal"

export interface ImportedImage extends ImageRecord {
  rescue?: Rescue
}

const drawnImage = (device: Device, race: Race, style: BibStyle, unit: Unit): Promise<ImageRecord> =>
  imageFor(device, { kind: "GENERATED", style }, race, unit).catch(() => ({ image: generatedImage(style, null), files: [] }))

/** Under new names, with the type and size that the bytes have. */
const photoImage = (device: Device, image: BibImage, { shaped, original, thumbnail }: PhotoFiles): ImageRecord => {
  // A thumbnail that can't be made now is tried again when the wall shows the tile.
  const small = unlessUndrawable(() => cleanImage(thumbnail ?? shaped, THUMBNAIL_EDGE))
  const files = [shaped, original, small].map((encoded) => encoded && asNewFile(device, encoded))
  const [fileName, originalFileName, thumbnailFileName] = files.map((file) => file?.name ?? null)
  return {
    files: files.filter((file) => file !== null),
    image: { ...image, style: null, width: shaped.width, height: shaped.height, fileName, originalFileName, thumbnailFileName },
  }
}

/** A bib's row and files as this device will store them. */
export const importedImage = async (
  device: Device,
  { sql, images }: CollectionFiles,
  backup: Backup,
  race: Race,
  given: BibImage | undefined,
  unit: Unit,
): Promise<ImportedImage> => {
  if (given?.kind !== "PHOTO") return drawnImage(device, race, given?.style ?? "CLASSIC", unit)

  const photo = await soundPhoto(given, backup.readFile)
  if (photo) {
    const lacksOriginal = given.originalFileName !== null && !photo.original
    const rescue = photo.wasCutAgain ? "cutAgain" : lacksOriginal ? "withoutOriginal" : undefined
    return { ...photoImage(device, given, photo), rescue }
  }

  const own = await selectImage(sql, race.id)
  const ownPhoto = own?.kind === "PHOTO" && (await soundPhoto(own, images.read))
  if (ownPhoto) return { ...photoImage(device, own, ownPhoto), rescue: "keptOwn" }
  return { ...(await drawnImage(device, race, "CLASSIC", unit)), rescue: "classic" }
}
