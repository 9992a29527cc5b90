import { nanoid } from "@reduxjs/toolkit"
import type { PhotoSource } from "@/files/contracts"
import { attemptStarted, bannerShown } from "@/reducers/bannerSlice"
import { draftOpened, selectDraft } from "@/reducers/draftSlice"
import { changeDraft, discardDrafts, skipDraft, startDrafts, storeDrafts, type DraftThunk } from "@/reducers/draftThunks"
import type { Thunk } from "@/reducers/thunk"
import { newDraft, type Draft, type DraftPhoto, type PhotoPurpose } from "@/utils/drafts/draft"
import { namesText } from "@/utils/drafts/draftTexts"
import { explainFailure, NOT_ENOUGH_SPACE } from "@/utils/failures"
import { MOST_PHOTOS_AT_ONCE } from "@/utils/images/imageLimits"
import { countText } from "@/utils/numbers"

// The first photo's editor has the processor to itself for this long.
const HEAD_START_MS = 500

export interface NewPhotos {
  source: "camera" | "library"
  files: PhotoSource[]
  purpose: PhotoPurpose
}

interface Picked {
  file: PhotoSource
  draft: Draft
}

/** Resolves to null for a photo that can't be read. The banner names it, with those of its batch in `unreadable`. */
const preparePhoto =
  ({ file, draft }: Picked, unreadable: string[]): Thunk<Promise<DraftPhoto | null>> =>
  (dispatch, _, { photos }) =>
    photos.prepare(file).catch((error: unknown) => {
      unreadable.push(draft.label)
      const cause = explainFailure(error)
      if (!draft.batch) dispatch(bannerShown({ tone: "failure", text: draft.label ? `${draft.label}: ${cause}` : cause }))
      else
        dispatch(
          bannerShown({
            tone: "warning",
            text: `Left out ${namesText(unreadable)}. ${unreadable.length > 1 ? "They can't be read." : cause}`,
          }),
        )
      return null
    })

const prepareTheRest =
  (queue: Picked[], unreadable: string[]): DraftThunk =>
  async (dispatch, getState, { photos }) => {
    const current = ({ draft }: Picked): Draft | undefined => selectDraft(getState(), draft.id)
    await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS))

    for (const [index, picked] of queue.entries()) {
      if (!current(picked)) {
        photos.release([picked.file])
        continue
      }
      const photo = await dispatch(preparePhoto(picked, unreadable))
      if (!current(picked)) photos.drop(photo)
      else if (!photo) await dispatch(skipDraft(picked.draft))
      else if (!(await dispatch(changeDraft(picked.draft.id, { photo })))) {
        // Memory can stand in for the disk for a photo or two, not for a hundred.
        const rest = queue.slice(index + 1)
        const waiting = rest.flatMap((other) => current(other) ?? [])
        photos.release(rest.map(({ file }) => file))
        if (waiting.length === 0) return
        await dispatch(discardDrafts(waiting))
        const text = `${NOT_ENOUGH_SPACE} for the last ${countText(waiting.length, "photo")}. Free some, then pick them again.`
        return void dispatch(bannerShown({ tone: "warning", text }))
      }
    }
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
    const unreadable: string[] = []

    for (let first = queue.shift(); first; first = queue.shift()) {
      const photo = await dispatch(preparePhoto(first, unreadable))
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

      const started = [{ ...first.draft, photo }, ...queue.map(({ draft }) => draft)]
      await dispatch(storeDrafts(started))
      if (signal?.aborted) {
        photos.release(queue.map(({ file }) => file))
        await dispatch(discardDrafts(started))
        return false
      }
      dispatch(startDrafts(started))
      if (queue.length > 0) void dispatch(prepareTheRest(queue, unreadable))
      return true
    }
    return false
  }
