import type { PhotoSource } from "@/files/contracts"
import { bannerShown } from "@/reducers/bannerSlice"
import { selectDraft } from "@/reducers/draftSlice"
import { changeDraft, changeDrafts, discardDrafts, skipDraft, type DraftThunk } from "@/reducers/draftThunks"
import type { Thunk } from "@/reducers/thunk"
import { renumbered, type Draft, type DraftPhoto } from "@/utils/drafts/draft"
import { leftOutText, type LeftOut } from "@/utils/drafts/draftTexts"
import { explainFailure, NOT_ENOUGH_SPACE } from "@/utils/failures"
import { countText } from "@/utils/numbers"

// The screen that has just opened has the processor to itself for this long.
const HEAD_START_MS = 500

export interface Picked {
  file: PhotoSource
  draft: Draft
}

/** Resolves to null for a photo that can't be used. The banner names it, with the others of its batch in `leftOut`. */
export const preparePhoto =
  ({ file, draft }: Picked, leftOut: LeftOut[]): Thunk<Promise<DraftPhoto | null>> =>
  (dispatch, _, { photos }) =>
    photos.prepare(file).catch((error: unknown) => {
      const cause = explainFailure(error)
      leftOut.push({ draft, cause })
      if (draft.batch) dispatch(bannerShown({ tone: "warning", text: leftOutText(leftOut) }))
      else dispatch(bannerShown({ tone: "failure", text: draft.label ? `${draft.label}: ${cause}` : cause }))
      return null
    })

/** For drafts that have left the list unprepared. */
const closeGaps =
  (leftOut: Draft[]): DraftThunk<boolean> =>
  (dispatch, getState) => {
    const { list } = getState().drafts
    return dispatch(changeDrafts(renumbered(list, leftOut).filter((draft) => !list.includes(draft))))
  }

/** Prepares the photos of drafts that are in the list, one after the other. */
export const prepareTheRest =
  (queue: Picked[], leftOut: LeftOut[]): DraftThunk =>
  async (dispatch, getState, { photos }) => {
    const current = ({ draft }: Picked): Draft | undefined => selectDraft(getState(), draft.id)

    /** Resolves to false where the photo had to stay in memory. */
    const takeIn = async (picked: Picked): Promise<boolean> => {
      const photo = current(picked) ? await dispatch(preparePhoto(picked, leftOut)) : null
      const draft = current(picked)
      if (draft && photo) return dispatch(changeDraft(draft.id, { photo, picked: null }))
      if (draft) await Promise.all([dispatch(skipDraft(draft)), dispatch(closeGaps([draft]))])
      photos.drop(photo)
      return true
    }

    await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS))
    for (const [index, picked] of queue.entries()) {
      const isStored = await takeIn(picked)
      photos.release([picked.file])
      if (isStored) continue

      // Memory can stand in for the disk for a photo or two, not for a hundred.
      const rest = queue.slice(index + 1)
      const waiting = rest.flatMap((other) => current(other) ?? [])
      photos.release(rest.map(({ file }) => file))
      if (waiting.length === 0) return
      await Promise.all([dispatch(discardDrafts(waiting)), dispatch(closeGaps(waiting))])
      const text = `${NOT_ENOUGH_SPACE} for the last ${countText(waiting.length, "photo")}. Free some, then pick them again.`
      return void dispatch(bannerShown({ tone: "warning", text }))
    }
  }
