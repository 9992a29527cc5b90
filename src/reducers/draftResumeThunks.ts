import { nanoid } from "@reduxjs/toolkit"
import { reportingFailure } from "@/reducers/bannerSlice"
import { prepareTheRest } from "@/reducers/draftBatchThunks"
import { draftsAdded, loadingStarted, lostChanged, pickNoted, type WithDrafts } from "@/reducers/draftSlice"
import { changeDraft, storeDrafts, type DraftThunk } from "@/reducers/draftThunks"
import { isUnprepared, newDraft, renumbered, type Draft } from "@/utils/drafts/draft"

const isLost = (draft: Draft): boolean => isUnprepared(draft) && !draft.picked

const loadDrafts = (): DraftThunk => async (dispatch, _, services) => {
  const stored = await services.drafts.load()
  const lost = stored.filter(isLost)
  const drafts = renumbered(stored, lost).filter((draft) => !isLost(draft))
  dispatch(draftsAdded(drafts))
  dispatch(lostChanged(lost))
  // The lost ones leave their batch, so that the next start doesn't count them out again.
  if (lost.some(({ batch }) => batch))
    await dispatch(storeDrafts([...drafts, ...lost.map((draft) => ({ ...draft, batch: null }))]))

  const queue = drafts.flatMap((draft) => (draft.picked ? { file: draft.picked, draft } : []))
  if (queue.length === 0) return
  // This one may be what brought the app down, so it gets one more try, and not one at every start.
  await dispatch(changeDraft(queue[0].draft.id, { picked: null }))
  void dispatch(prepareTheRest(queue, []))
}

/** Takes up what an earlier run left. Android may also build the screens anew within a run, and then drops an open pick. */
export const resumeDrafts = (): DraftThunk<unknown> =>
  reportingFailure(async (dispatch, getState: () => WithDrafts) => {
    const { isLoaded, openPick, lost } = getState().drafts
    if (openPick) dispatch(lostChanged([...lost, openPick]))
    dispatch(pickNoted(null))
    if (isLoaded) return
    dispatch(loadingStarted())
    await dispatch(loadDrafts())
  })

export const dismissLost = (): DraftThunk<unknown> =>
  reportingFailure(async (dispatch, getState: () => WithDrafts, { drafts }) => {
    await drafts.discard(getState().drafts.lost)
    dispatch(lostChanged([]))
  })

/** Runs a pick with a note in the storage. A note that can't be stored is no reason to hold up the picker. */
export const notingPick =
  <Result>(pick: () => Promise<Result>): DraftThunk<Result> =>
  (dispatch, _, { drafts }) => {
    const note = newDraft(nanoid(), "library")
    dispatch(pickNoted(note))
    drafts.put([note]).catch(() => undefined)
    return pick().finally(() => {
      dispatch(pickNoted(null))
      drafts.discard([note]).catch(() => undefined)
    })
  }
