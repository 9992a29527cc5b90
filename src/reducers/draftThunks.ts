import { nanoid } from "@reduxjs/toolkit"
import { reportingFailure } from "@/reducers/bannerSlice"
import { bibStored } from "@/reducers/collectionEvents"
import {
  draftChanged,
  draftOpened,
  draftsAdded,
  draftSaved,
  draftsRemoved,
  selectDraft,
  selectDraftsFor,
  selectDraftsOf,
  selectWaitingDrafts,
  storingEnded,
  type WithDrafts,
} from "@/reducers/draftSlice"
import type { Thunk } from "@/reducers/thunk"
import type { StoredBib } from "@/services/bibService"
import type { CutSource, DraftService } from "@/services/draftService"
import type { Bib, RaceEntry, ShapedPhoto } from "@/types"
import { isWorthKeeping, newDraft, type Draft, type DraftPhoto } from "@/utils/drafts/draft"

export type DraftThunk<Result = void> = Thunk<Promise<Result>, WithDrafts>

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

export const changeDrafts =
  (changed: Draft[]): DraftThunk<boolean> =>
  (dispatch) => {
    for (const draft of changed) dispatch(draftChanged(draft))
    return dispatch(storeDrafts(changed))
  }

export const changeDraft =
  (draftId: string, changes: Partial<Draft>): DraftThunk<boolean> =>
  async (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId)
    return draft ? dispatch(changeDrafts([{ ...draft, ...changes }])) : false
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

export const handOverDrafts =
  (runnerId: string, heirId: string): DraftThunk<boolean> =>
  (dispatch, getState) => {
    const theirs = selectDraftsOf(getState(), runnerId)
    return dispatch(changeDrafts(theirs.map((draft) => ({ ...draft, typed: { ...draft.typed, runnerId: heirId } }))))
  }

/** If it fails, the photo's editor looks for the corners itself. */
export const lookAhead =
  (photo: DraftPhoto, signal: AbortSignal): Thunk =>
  (_, __, { photos }) =>
    photos.lookAhead(photo, signal).catch(() => undefined)

export const cutDraft =
  (draft: CutSource): Thunk<Promise<ShapedPhoto>> =>
  (_, __, { drafts }) =>
    drafts.cut(draft)

/** Resolves to the stored bib, or to undefined after the banner has said why not. */
const saving = (draftId: string, save: (drafts: DraftService, draft: Draft) => Promise<StoredBib>): DraftThunk<Bib | undefined> =>
  reportingFailure(async (dispatch, getState: () => WithDrafts, { drafts }) => {
    const draft = selectDraft(getState(), draftId)
    if (!draft) return undefined
    const stored = await save(drafts, draft)
    dispatch(bibStored(stored))
    dispatch(draftSaved(draft))
    // An adjustment was begun on an image that the bib no longer has. A new photo waits on.
    const outdated = selectDraftsFor(getState(), stored.bib.id).filter(({ source }) => source === "stored")
    if (outdated.length > 0) await dispatch(discardDrafts(outdated))
    return stored.bib
  })

export const saveAsBib = (draftId: string, entry: RaceEntry): DraftThunk<Bib | undefined> =>
  saving(draftId, (drafts, draft) => drafts.saveAsBib(draft, entry))

export const saveAsReplacement = (draftId: string, raceId: string): DraftThunk<Bib | undefined> =>
  saving(draftId, (drafts, draft) => drafts.saveAsReplacement(draft, raceId))
