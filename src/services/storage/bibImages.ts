import { generatedContentOf, GENERATED_SIZE, renderGeneratedBib } from "@/imaging/generatedBib"
import type { Device } from "@/services/device"
import type { NewFile } from "@/services/storage/collectionFiles"
import type { NewBibImage, BibImage, BibStyle, EncodedImage, Race, ShapedPhoto, Unit } from "@/types"
import { THUMBNAIL_EDGE } from "@/utils/images/imageLimits"
import { NO_SHAPE, toStoredShape } from "@/utils/shape/storedShape"

/** A row for the images table, and the files that it names. */
export interface ImageRecord {
  image: Omit<BibImage, "id" | "raceId">
  files: NewFile[]
}

/** Every file gets a new name, so nothing stored is ever overwritten. */
export const asNewFile = (device: Device, { bytes, extension }: Pick<EncodedImage, "bytes" | "extension">): NewFile => ({
  name: `${device.newId()}.${extension}`,
  bytes,
})

export const drawGeneratedThumbnail = async (device: Device, race: Race, style: BibStyle, unit: Unit): Promise<EncodedImage> =>
  renderGeneratedBib(generatedContentOf(race, style, unit), THUMBNAIL_EDGE, await device.fonts())

const photoImage = (device: Device, photo: ShapedPhoto): ImageRecord => {
  const { image, original, thumbnail } = photo
  const files = [image, original, thumbnail].map((encoded) => asNewFile(device, encoded))
  return {
    files,
    image: {
      kind: "PHOTO",
      style: null,
      width: image.width,
      height: image.height,
      fileName: files[0].name,
      originalFileName: files[1].name,
      thumbnailFileName: files[2].name,
      ...toStoredShape(photo),
    },
  }
}

export const generatedImage = (style: BibStyle, thumbnailFileName: string | null): ImageRecord["image"] => ({
  kind: "GENERATED",
  style,
  ...GENERATED_SIZE,
  fileName: null,
  originalFileName: null,
  thumbnailFileName,
  ...NO_SHAPE,
})

export const imageFor = async (device: Device, newImage: NewBibImage, race: Race, unit: Unit): Promise<ImageRecord> => {
  if (newImage.kind === "PHOTO") return photoImage(device, newImage.photo)
  const thumbnail = asNewFile(device, await drawGeneratedThumbnail(device, race, newImage.style, unit))
  return { image: generatedImage(newImage.style, thumbnail.name), files: [thumbnail] }
}
