import { createSelector, lruMemoize } from "@reduxjs/toolkit"
import type { RootState } from "@/reducers/rootReducer"
import type { Bib, Runner, Unit, WallFilter } from "@/types"
import { filterBibs } from "@/utils/wallFilter"

export const selectAllBibs = (state: RootState): Bib[] => state.bibs
export const selectAllRunners = (state: RootState): Runner[] => state.runners
export const selectUnit = (state: RootState): Unit => state.settings.unit
export const selectFilter = (state: RootState): WallFilter => state.wall.filter

export const selectBestIdSet = createSelector([(state: RootState) => state.bestIds], (ids): ReadonlySet<string> => new Set(ids))

/** The bibs that the wall's filter lets through, newest first. */
export const selectShownBibs = createSelector([selectAllBibs, selectFilter, selectBestIdSet], filterBibs, {
  memoize: lruMemoize,
  devModeChecks: { identityFunctionCheck: "never" },
})

export const selectBibById = createSelector(
  [selectAllBibs, (_: RootState, raceId: string | null | undefined) => raceId],
  (bibs, raceId) => bibs.find(({ id }) => id === raceId),
)
