import { selectImage } from "@/database/imageTable"
import type { PhotoSource } from "@/files/contracts"
import { analysePhoto } from "@/imaging/photoAnalysis"
import { shapePhoto } from "@/imaging/shapePhoto"
import type { Device } from "@/services/device"
import type { DraftFiles } from "@/services/drafts/draftFiles"
import { readWholeImage } from "@/services/storage/readWholeImage"
import type { CollectionStorage } from "@/services/storage/storage"
import type { Corners, Photo, ShapedPhoto } from "@/types"
import type { Draft, DraftPhoto } from "@/utils/drafts/draft"
import { PlainError } from "@/utils/failures"
import { dataUriOf } from "@/utils/images/dataUri"
import { LARGEST_PHOTO_MEGABYTES } from "@/utils/images/imageLimits"
import { createJobQueue } from "@/utils/jobQueue"
import { WHOLE_PHOTO } from "@/utils/shape/corners"
import { longEdgeOf } from "@/utils/shape/geometry"
import { fromStoredShape } from "@/utils/shape/storedShape"

export interface EditorPhoto {
  photo: Photo
  /** Undefined unless they were looked for ahead of time. */
  foundCorners?: Corners | null
}

/** A draft's photo, from the camera or the picker to the finished cut. */
export interface PhotoService {
  /** One photo at a time, so that memory holds one. */
  prepare: (source: PhotoSource) => Promise<DraftPhoto>
  /** For sources whose drafts are stored, or that won't be prepared after all. */
  release: (sources: PhotoSource[]) => void
  /** For a prepared photo that no draft will take. */
  drop: (photo: DraftPhoto | null) => void
  /** A saved bib's original with its shape. Without a sound original, the shaped image stands in. */
  reopen: (raceId: string) => Promise<Pick<Draft, "photo" | "shape">>
  open: (photo: DraftPhoto) => Promise<EditorPhoto>
  /** Reads the photo and finds its corners, so that the editor can open on them. */
  lookAhead: (photo: DraftPhoto, signal: AbortSignal) => Promise<void>
  cut: (draft: Pick<Draft, "photo" | "shape">) => Promise<ShapedPhoto>
  forget: (drafts: Draft[]) => void
}

export const createPhotoService = (device: Device, storage: CollectionStorage, files: DraftFiles): PhotoService => {
  const inTurn = createJobQueue()
  let ahead: { fileName: string; opened: EditorPhoto } | undefined

  const open: PhotoService["open"] = async (photo) => {
    if (ahead?.fileName === photo.fileName) return ahead.opened
    const image = await files.read(photo.previewFileName)
    return { photo: { ...image, uri: files.isHeld(photo) ? dataUriOf(image) : await storage.locate(photo.previewFileName) } }
  }

  return {
    prepare: (source) =>
      inTurn(async () => {
        if ((source.fileSize ?? 0) > LARGEST_PHOTO_MEGABYTES * 1e6)
          throw new PlainError(`This photo is over ${LARGEST_PHOTO_MEGABYTES} MB. Choose a smaller one.`)
        return files.hold(await device.photoIntake.prepare(source))
      }),

    release: (sources) => sources.forEach(device.photoIntake.release),

    drop: files.forget,

    reopen: (raceId) =>
      storage.read(async ({ sql, images }) => {
        const stored = await selectImage(sql, raceId)
        const original = await readWholeImage(images, stored?.originalFileName)
        if (original) {
          const held = files.hold({ full: original, preview: original }, stored?.placeInFrame)
          const photo = { ...held, cutEdge: stored ? longEdgeOf(stored) : 0 }
          return { photo, shape: stored && fromStoredShape(stored) }
        }
        const shaped = await readWholeImage(images, stored?.fileName)
        if (!shaped) throw new PlainError("This bib's photo is no longer on the device.")
        return {
          photo: files.hold({ full: shaped, preview: shaped }),
          // The editor finds a cut-out's outline by itself.
          shape: shaped.extension === "png" ? null : { quarterTurns: 0, shape: { mode: "CORNERS", corners: WHOLE_PHOTO } },
        }
      }),

    open,

    lookAhead: async (photo, signal) => {
      const opened = await open(photo)
      if (opened.foundCorners !== undefined) return
      const analysing = new AbortController()
      signal.addEventListener("abort", () => analysing.abort())
      const foundCorners = await analysePhoto(opened.photo, analysing.signal)
        .corners()
        .finally(() => analysing.abort())
      if (!signal.aborted) ahead = { fileName: photo.fileName, opened: { ...opened, foundCorners } }
    },

    cut: async ({ photo, shape }) => {
      if (!photo || !shape) throw new PlainError("Shape the photo first.")
      return shapePhoto(await files.read(photo.fileName), shape, photo.placeInFrame, photo.cutEdge)
    },

    forget: (drafts) => {
      if (drafts.some(({ photo }) => photo?.fileName === ahead?.fileName)) ahead = undefined
    },
  }
}
