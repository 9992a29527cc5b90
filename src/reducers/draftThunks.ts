import { nanoid } from "@reduxjs/toolkit"
import { bannerShown, reportingFailure } from "@/reducers/bannerSlice"
import { bibStored } from "@/reducers/collectionEvents"
import {
  draftChanged,
  draftOpened,
  draftsAdded,
  draftSaved,
  draftsRemoved,
  loadingStarted,
  selectDraft,
  selectDraftsFor,
  selectWaitingDrafts,
  storingEnded,
  type WithDrafts,
} from "@/reducers/draftSlice"
import type { Thunk } from "@/reducers/thunk"
import type { StoredBib } from "@/services/bibService"
import type { DraftService } from "@/services/draftService"
import type { Bib, RaceEntry } from "@/types"
import { isWorthKeeping, newDraft, type Draft, type PhotoPurpose } from "@/utils/drafts/draft"
import { namesText } from "@/utils/drafts/draftTexts"

export type DraftThunk<Result = void> = Thunk<Promise<Result>, WithDrafts>

/** Resolves to what the photo picker was last opened for. */
export const loadDrafts = (): DraftThunk<PhotoPurpose | undefined> =>
  reportingFailure(async (dispatch, getState: () => WithDrafts, services) => {
    // A wall that is mounted again must not take this run's photos for an earlier run's.
    if (getState().drafts.isLoaded) return undefined
    dispatch(loadingStarted())
    const { drafts, unprepared, lastPick } = await services.drafts.load()
    dispatch(draftsAdded(drafts))
    if (unprepared.length > 0) {
      const names = namesText(unprepared.map(({ label }) => label))
      dispatch(bannerShown({ tone: "warning", text: `Bib Wall was closed before it had prepared ${names}. Pick them again.` }))
    }
    return lastPick
  })

/** Resolves to false where they stay in memory alone. That needs no banner: Save says so if it fails too. */
export const storeDrafts =
  (drafts: Draft[]): DraftThunk<boolean> =>
  async (dispatch, _, services) => {
    const areStored = await services.drafts.put(drafts.filter(isWorthKeeping)).then(
      () => true,
      () => false,
    )
    dispatch(storingEnded(areStored))
    return areStored
  }

export const changeDraft =
  (draftId: string, changes: Partial<Draft>): DraftThunk<boolean> =>
  async (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId)
    if (!draft) return false
    const changed = { ...draft, ...changes }
    dispatch(draftChanged(changed))
    return dispatch(storeDrafts([changed]))
  }

/** A change that the person made. */
export const editDraft = (draftId: string, changes: Partial<Draft>): DraftThunk<boolean> =>
  changeDraft(draftId, { ...changes, isEdited: true })

/** Adds the drafts, and opens the first. */
export const startDrafts =
  (drafts: Draft[]): Thunk<void> =>
  (dispatch) => {
    dispatch(draftOpened(drafts[0].id))
    dispatch(draftsAdded(drafts))
  }

export const startGenerated = (): Thunk<void> => (dispatch) =>
  dispatch(startDrafts([newDraft(nanoid(), "generated", { style: "CLASSIC" })]))

export const startAdjusting = (raceId: string): DraftThunk<true | undefined> =>
  reportingFailure(async (dispatch, getState: () => WithDrafts, { photos }) => {
    const begun = selectDraftsFor(getState(), raceId).find(({ source }) => source === "stored")
    if (begun) dispatch(draftOpened(begun.id))
    else dispatch(startDrafts([newDraft(nanoid(), "stored", { replacesRaceId: raceId, ...(await photos.reopen(raceId)) })]))
    return true as const
  })

/** They leave the screen at once, and come back if they can't be deleted. */
export const discardDrafts = (drafts: Draft[]): DraftThunk<unknown> =>
  reportingFailure(async (dispatch, _, services) => {
    dispatch(draftsRemoved(drafts.map(({ id }) => id)))
    await services.drafts.discard(drafts).catch((error: unknown) => {
      dispatch(draftsAdded(drafts))
      throw error
    })
  })

/** Discards a draft. Where it was the open one, the next of its batch opens. */
export const skipDraft =
  (draft: Draft): DraftThunk<unknown> =>
  (dispatch, getState) => {
    const state = getState()
    const next = selectWaitingDrafts(state).find(({ batch }) => batch && batch.id === draft.batch?.id)
    if (state.drafts.openId === draft.id) dispatch(draftOpened(next?.id ?? null))
    return dispatch(discardDrafts([draft]))
  }

/** Resolves to the stored bib, or to undefined after the banner has said why not. */
const saving = (draftId: string, save: (drafts: DraftService, draft: Draft) => Promise<StoredBib>): DraftThunk<Bib | undefined> =>
  reportingFailure(async (dispatch, getState: () => WithDrafts, { drafts }) => {
    const draft = selectDraft(getState(), draftId)
    if (!draft) return undefined
    const stored = await save(drafts, draft)
    dispatch(bibStored(stored))
    dispatch(draftSaved(draft))
    // They were begun on an image that the bib no longer has.
    const outdated = selectDraftsFor(getState(), stored.bib.id)
    if (outdated.length > 0) await dispatch(discardDrafts(outdated))
    return stored.bib
  })

export const saveAsBib = (draftId: string, entry: RaceEntry): DraftThunk<Bib | undefined> =>
  saving(draftId, (drafts, draft) => drafts.saveAsBib(draft, entry))

export const saveAsReplacement = (draftId: string, raceId: string): DraftThunk<Bib | undefined> =>
  saving(draftId, (drafts, draft) => drafts.saveAsReplacement(draft, raceId))
