import { nanoid } from "@reduxjs/toolkit"
import type { PhotoSource } from "@/files/contracts"
import { attemptStarted, bannerShown } from "@/reducers/bannerSlice"
import { preparePhoto, prepareTheRest, type Picked } from "@/reducers/draftBatchThunks"
import { draftOpened, selectDraft } from "@/reducers/draftSlice"
import { changeDraft, discardDrafts, startDrafts, storeDrafts, type DraftThunk } from "@/reducers/draftThunks"
import { newDraft, renumbered, type Draft, type DraftPhoto, type PhotoPurpose } from "@/utils/drafts/draft"
import type { LeftOut } from "@/utils/drafts/draftTexts"
import { MOST_PHOTOS_AT_ONCE } from "@/utils/images/imageLimits"

export interface NewPhotos {
  source: "camera" | "library"
  files: PhotoSource[]
  purpose: PhotoPurpose
}

const retake =
  (draftId: string, { source, label }: Draft, photo: DraftPhoto): DraftThunk =>
  async (dispatch, getState, { photos }) => {
    const before = selectDraft(getState(), draftId)
    dispatch(draftOpened(draftId))
    await dispatch(changeDraft(draftId, { source, label, photo, shape: null, step: "image" }))
    photos.drop(before?.photo ?? null)
  }

/**
 * Makes a draft of each photo. Resolves to true once the first that can be read is open, and prepares the rest behind it.
 * Until then, `signal` calls it all off.
 */
export const addPhotos =
  ({ source, files, purpose: { replacesRaceId, retakesDraftId } }: NewPhotos, signal?: AbortSignal): DraftThunk<boolean> =>
  async (dispatch, getState, { photos }) => {
    dispatch(attemptStarted())
    if (files.length > MOST_PHOTOS_AT_ONCE) {
      photos.release(files)
      dispatch(bannerShown({ tone: "failure", text: `Pick up to ${MOST_PHOTOS_AT_ONCE} photos at a time.` }))
      return false
    }

    const batchId = nanoid()
    const queue = files.map((file, index): Picked => {
      const batch = files.length > 1 ? { id: batchId, number: index + 1, count: files.length } : null
      const label = file.fileName ?? (batch ? `photo ${batch.number}` : "")
      return { file, draft: newDraft(nanoid(), source, { label, batch, replacesRaceId: replacesRaceId ?? null }) }
    })
    const leftOut: LeftOut[] = []

    for (let first = queue.shift(); first; first = queue.shift()) {
      const photo = await dispatch(preparePhoto(first, leftOut))
      photos.release([first.file])
      if (signal?.aborted) {
        photos.drop(photo)
        photos.release(queue.map(({ file }) => file))
        return false
      }
      if (!photo) continue
      if (retakesDraftId && selectDraft(getState(), retakesDraftId)) {
        await dispatch(retake(retakesDraftId, first.draft, photo))
        return true
      }

      const waiting = queue.map(({ draft, file: { uri, fileSize } }) => ({ ...draft, picked: { uri, fileSize } }))
      const started = renumbered(
        [{ ...first.draft, photo }, ...waiting],
        leftOut.map(({ draft }) => draft),
      )
      await dispatch(storeDrafts(started))
      if (signal?.aborted) {
        photos.release(queue.map(({ file }) => file))
        await dispatch(discardDrafts(started))
        return false
      }
      dispatch(startDrafts(started))
      if (queue.length > 0) void dispatch(prepareTheRest(queue, leftOut))
      return true
    }
    return false
  }
