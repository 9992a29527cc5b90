import { faceOf, GENERATED_SIZE, renderGeneratedBib } from "@/imaging/generatedBib"
import type { Device } from "@/services/device"
import type { NewFile } from "@/services/shelf"
import type { Artwork, BibImage, BibStyle, EncodedImage, Race, ShapedPhoto, Unit } from "@/types"
import { THUMBNAIL_EDGE } from "@/utils/imageLimits"

/** A row for the images table, and the files that it names. */
export interface NewImage {
  image: Omit<BibImage, "id" | "raceId">
  files: NewFile[]
}

/** Every file gets a new name, so nothing stored is ever overwritten. */
export const asNewFile = (device: Device, { bytes, extension }: Pick<EncodedImage, "bytes" | "extension">): NewFile => ({
  name: `${device.newId()}.${extension}`,
  bytes,
})

export const drawGeneratedThumbnail = async (device: Device, race: Race, style: BibStyle, unit: Unit): Promise<EncodedImage> =>
  renderGeneratedBib(faceOf(race, style, unit), THUMBNAIL_EDGE, await device.fonts())

const photoImage = (device: Device, { shape, image, original, thumbnail }: ShapedPhoto): NewImage => {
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
      shapeMode: shape.mode,
      corners: shape.mode === "CORNERS" ? shape.corners : null,
      outline: shape.mode === "TRACE" ? shape.outline : null,
    },
  }
}

export const generatedImage = (style: BibStyle, thumbnailFileName: string | null): NewImage["image"] => ({
  kind: "GENERATED",
  style,
  ...GENERATED_SIZE,
  fileName: null,
  originalFileName: null,
  thumbnailFileName,
  shapeMode: null,
  corners: null,
  outline: null,
})

export const imageFor = async (device: Device, artwork: Artwork, race: Race, unit: Unit): Promise<NewImage> => {
  if (artwork.kind === "PHOTO") return photoImage(device, artwork.photo)
  const thumbnail = asNewFile(device, await drawGeneratedThumbnail(device, race, artwork.style, unit))
  return { image: generatedImage(artwork.style, thumbnail.name), files: [thumbnail] }
}
