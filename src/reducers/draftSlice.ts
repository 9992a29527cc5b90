import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit"
import { bibRemoved, collectionLoaded } from "@/reducers/collectionEvents"
import { isUnprepared, nextDraft, type Draft, type DraftSource } from "@/utils/drafts/draft"

export interface DraftState {
  /** Oldest first. Their photos are files; no bytes are held here. */
  list: Draft[]
  /** The one that the editor, the generator and the form work on. */
  openId: string | null
  /** What Add another and Next bib go by. */
  lastSaved: { source: DraftSource; batchId?: string }
  /** False while the storage refuses them, and they live in memory alone. */
  areStored: boolean
  isLoaded: boolean
}

const initialState: DraftState = { list: [], openId: null, lastSaved: { source: "library" }, areStored: true, isLoaded: false }

const keepOnly = (drafts: DraftState, isKept: (draft: Draft) => boolean): void => {
  if (!drafts.list.every(isKept)) drafts.list = drafts.list.filter(isKept)
}

const draftSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    loadingStarted: (drafts) => {
      drafts.isLoaded = true
    },
    draftsAdded: (drafts, { payload }: PayloadAction<Draft[]>) => {
      drafts.list.push(...payload.filter((added) => !drafts.list.some(({ id }) => id === added.id)))
    },
    draftChanged: (drafts, { payload }: PayloadAction<Draft>) => {
      drafts.list = drafts.list.map((draft) => (draft.id === payload.id ? payload : draft))
    },
    draftOpened: (drafts, { payload }: PayloadAction<string | null>) => {
      drafts.openId = payload
    },
    draftsRemoved: (drafts, { payload }: PayloadAction<string[]>) => keepOnly(drafts, ({ id }) => !payload.includes(id)),
    draftSaved: (drafts, { payload }: PayloadAction<Draft>) => {
      keepOnly(drafts, ({ id }) => id !== payload.id)
      if (!payload.replacesRaceId) drafts.lastSaved = { source: payload.source, batchId: payload.batch?.id }
    },
    storingEnded: (drafts, { payload: areStored }: PayloadAction<boolean>) => {
      drafts.areStored = areStored
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(bibRemoved, (drafts, { payload }) => keepOnly(drafts, ({ replacesRaceId }) => replacesRaceId !== payload.raceId))
      .addCase(collectionLoaded, (drafts, { payload }) =>
        keepOnly(drafts, ({ replacesRaceId }) => !replacesRaceId || payload.bibs.some(({ id }) => id === replacesRaceId)),
      ),
})

export const { loadingStarted, draftsAdded, draftChanged, draftOpened, draftsRemoved, draftSaved, storingEnded } =
  draftSlice.actions

export interface WithDrafts {
  drafts: DraftState
}

export const selectDraft = ({ drafts }: WithDrafts, draftId: string | null): Draft | undefined =>
  drafts.list.find(({ id }) => id === draftId)

export const selectDraftsFor = ({ drafts }: WithDrafts, raceId: string): Draft[] =>
  drafts.list.filter(({ replacesRaceId }) => replacesRaceId === raceId)

export const selectOpenDraft = (state: WithDrafts): Draft | undefined => selectDraft(state, state.drafts.openId)

export const selectWaitingDrafts = createSelector(
  [({ drafts }: WithDrafts) => drafts.list, ({ drafts }: WithDrafts) => drafts.openId],
  (list, openId) => list.filter(({ id }) => id !== openId),
)

/** The draft that follows the open one, or else the bib that was saved last. */
export const selectNextDraft = (state: WithDrafts): Draft | undefined =>
  nextDraft(selectWaitingDrafts(state), selectOpenDraft(state)?.batch?.id ?? state.drafts.lastSaved.batchId)

export const selectUnpreparedCount = ({ drafts }: WithDrafts): number => drafts.list.filter(isUnprepared).length

export default draftSlice.reducer
