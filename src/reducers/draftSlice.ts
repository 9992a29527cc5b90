import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit"
import { bibRemoved, collectionLoaded } from "@/reducers/collectionEvents"
import { isUnprepared, type Draft, type DraftSource } from "@/utils/drafts/draft"

export interface DraftState {
  /** Oldest first. Their photos are files; no bytes are held here. */
  list: Draft[]
  /** The one that the editor, the generator and the form work on. */
  openId: string | null
  /** Stored while the photo picker is open, so that it is among the lost ones if the app is closed behind the picker. */
  openPick: Draft | null
  /** Picked photos that never arrived. They stay stored until the person has dismissed their names. */
  lost: Draft[]
  /** What Add another and Next bib go by. */
  lastSaved: { source: DraftSource; batchId?: string }
  /** False while the storage refuses them, and they live in memory alone. */
  areStored: boolean
  isLoaded: boolean
}

const initialState: DraftState = {
  list: [],
  openId: null,
  openPick: null,
  lost: [],
  lastSaved: { source: "library" },
  areStored: true,
  isLoaded: false,
}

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
    pickNoted: (drafts, { payload }: PayloadAction<Draft | null>) => {
      drafts.openPick = payload
    },
    lostChanged: (drafts, { payload }: PayloadAction<Draft[]>) => {
      drafts.lost = payload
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

export const {
  loadingStarted,
  draftsAdded,
  draftChanged,
  draftOpened,
  pickNoted,
  lostChanged,
  draftsRemoved,
  draftSaved,
  storingEnded,
} = draftSlice.actions

export interface WithDrafts {
  drafts: DraftState
}

export const selectDraft = ({ drafts }: WithDrafts, draftId: string | null): Draft | undefined =>
  drafts.list.find(({ id }) => id === draftId)

export const selectDraftsFor = ({ drafts }: WithDrafts, raceId: string): Draft[] =>
  drafts.list.filter(({ replacesRaceId }) => replacesRaceId === raceId)

export const selectDraftsOf = ({ drafts }: WithDrafts, runnerId: string): Draft[] =>
  drafts.list.filter(({ typed }) => typed.runnerId === runnerId)

export const selectOpenDraft = (state: WithDrafts): Draft | undefined => selectDraft(state, state.drafts.openId)

export const selectWaitingDrafts = createSelector(
  [({ drafts }: WithDrafts) => drafts.list, ({ drafts }: WithDrafts) => drafts.openId],
  (list, openId) => list.filter(({ id }) => id !== openId),
)

export const selectWaitingNewBibs = (state: WithDrafts): Draft[] =>
  selectWaitingDrafts(state).filter(({ replacesRaceId }) => !replacesRaceId)

/** The new bib that follows the open one, or else the one saved last. Its batch comes before whatever has waited longer. */
export const selectNextDraft = (state: WithDrafts): Draft | undefined => {
  const waiting = selectWaitingNewBibs(state)
  const batchId = selectOpenDraft(state)?.batch?.id ?? state.drafts.lastSaved.batchId
  return waiting.find(({ batch }) => batch && batch.id === batchId) ?? waiting[0]
}

export const selectUnpreparedCount = ({ drafts }: WithDrafts): number => drafts.list.filter(isUnprepared).length

export default draftSlice.reducer
