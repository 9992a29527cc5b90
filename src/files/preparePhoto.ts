import type { PreparedPhoto } from "@/files/contracts"
import type { EncodedImage, ImageExtension, Size } from "@/types"
import { NOT_ENOUGH_SPACE, PlainError } from "@/utils/failures"
import { DRAFT_EDGE, IMAGE_EDGE } from "@/utils/images/imageLimits"
import { withoutMetadata } from "@/utils/images/imageMetadata"
import { inspectPhoto } from "@/utils/images/inspectPhoto"
import { takeOutTurn, type Turn } from "@/utils/images/photoTurn"
import { wholeImage } from "@/utils/images/wholeImage"
import { longEdgeOf, shrinkToEdge } from "@/utils/shape/geometry"

/** A photo in the system's memory, turned as it was asked for. */
export interface DecodedPhoto extends Size {
  encode: (size: Size, extension: ImageExtension) => Promise<EncodedImage>
}

/** Null where the system can't read the file. Only a phone's decoder can scale while it decodes, so the photo may be larger than `edge`. */
export type Decode = (bytes: Uint8Array, turn: Turn, edge: number) => Promise<DecodedPhoto | null>

/** What becomes of a photo that comes in, whichever system decodes it. */
export const preparePhoto = async (file: Uint8Array, quarterTurns: number, decode: Decode): Promise<PreparedPhoto> => {
  const { extension, ifUnreadable } = inspectPhoto(file)
  const { bytes, turn } = takeOutTurn(file)
  const photo = await decode(bytes, { ...turn, quarterTurns: turn.quarterTurns + quarterTurns }, DRAFT_EDGE)
  if (!photo) throw new PlainError(ifUnreadable)

  const shrink = async (edge: number): Promise<EncodedImage> => {
    const encoded = await photo.encode(shrinkToEdge(photo, edge), extension)
    // Android doesn't report a file that was only partly written.
    if (!wholeImage(encoded.bytes)) throw new PlainError(NOT_ENOUGH_SPACE)
    // iOS adds an EXIF block of its own.
    return { ...encoded, bytes: withoutMetadata(encoded.bytes) }
  }
  const full = await shrink(DRAFT_EDGE)
  return { full, preview: longEdgeOf(full) > IMAGE_EDGE ? await shrink(IMAGE_EDGE) : full }
}
