import { selectImage } from "@/database/imageTable"
import type { PhotoSource } from "@/files/contracts"
import { extensionOf } from "@/files/imageNames"
import { decodeImage, sizeOf, withSkia } from "@/imaging/canvas"
import type { Device } from "@/services/device"
import type { CollectionStorage } from "@/services/storage/storage"
import type { Photo, Shape } from "@/types"
import { PlainError } from "@/utils/failures"
import { LARGEST_PHOTO_MEGABYTES, NOT_A_PHOTO } from "@/utils/images/imageLimits"
import { fromStoredShape } from "@/utils/shape/storedShape"

const MAY_BE_TRANSPARENT = /png|webp|gif|avif|svg/

export interface PhotoToShape {
  photo: Photo
  /** The shape as it was left, for a photo that has been shaped before. */
  shape: Shape | null
}

export interface PhotoService {
  takeIn: (source: PhotoSource) => Promise<PhotoToShape>
  reopen: (raceId: string) => Promise<PhotoToShape>
}

export const createPhotoService = (device: Device, storage: CollectionStorage): PhotoService => ({
  takeIn: async ({ uri, mimeType = "", fileSize = 0 }) => {
    if (fileSize > LARGEST_PHOTO_MEGABYTES * 1e6)
      throw new PlainError(`This photo is over ${LARGEST_PHOTO_MEGABYTES} MB. Choose a smaller one.`)
    try {
      return { photo: await device.takeInPhoto(uri, MAY_BE_TRANSPARENT.test(mimeType) ? "png" : "jpg"), shape: null }
    } catch (error) {
      throw error instanceof PlainError ? error : new PlainError(NOT_A_PHOTO, { cause: error })
    }
  },

  reopen: (raceId) =>
    storage.read(async ({ sql, images }) => {
      const image = await selectImage(sql, raceId)
      const name = image?.originalFileName
      const bytes = name && (await images.read(name))
      if (!bytes) throw new PlainError("The original photo is no longer on this device.")
      const size = withSkia((hold) => sizeOf(decodeImage(bytes, hold)))
      return {
        photo: { ...size, bytes, extension: extensionOf(name), uri: await images.locate(name) },
        shape: fromStoredShape(image),
      }
    }),
})
