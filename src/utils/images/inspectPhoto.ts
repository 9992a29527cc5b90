import { imageMeta, type ImageMeta } from "image-meta"
import type { ImageExtension } from "@/types"
import { PlainError } from "@/utils/failures"
import { LARGEST_PHOTO_MEGAPIXELS } from "@/utils/images/imageLimits"

const NOT_A_PHOTO = "This file isn't a photo that can be read. Choose a JPEG, PNG or WebP image."
const DAMAGED_PHOTO = "This photo can't be read. It may be damaged."

const READ_EVERYWHERE = ["jpg", "png", "webp"]
const MAY_BE_TRANSPARENT = ["png", "webp", "gif", "avif", "svg"]

export interface PhotoKind {
  /** What it is kept as. */
  extension: ImageExtension
  /** What to say if the system can't decode it. */
  ifUnreadable: string
}

const readHeader = (bytes: Uint8Array): ImageMeta => {
  try {
    return imageMeta(bytes)
  } catch (cause) {
    throw new PlainError(NOT_A_PHOTO, { cause })
  }
}

/** Goes by the file's content, never its name, and refuses what mustn't be decoded. */
export const inspectPhoto = (bytes: Uint8Array): PhotoKind => {
  const { type = "", width = 0, height = 0 } = readHeader(bytes)
  if (width * height > LARGEST_PHOTO_MEGAPIXELS * 1e6)
    throw new PlainError(`This photo has over ${LARGEST_PHOTO_MEGAPIXELS} megapixels. Choose a smaller one.`)
  return {
    extension: MAY_BE_TRANSPARENT.includes(type) ? "png" : "jpg",
    ifUnreadable: READ_EVERYWHERE.includes(type)
      ? DAMAGED_PHOTO
      : `This ${type.toUpperCase()} file can't be read here. Save it as a JPEG first.`,
  }
}
