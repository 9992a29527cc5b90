import { createSelector, lruMemoize } from "@reduxjs/toolkit"
import type { RootState } from "@/reducers/rootReducer"
import type { Bib, Runner, Unit, WallFilter } from "@/types"
import { yearOf } from "@/utils/race/days"
import { filterBibs, passesFilter } from "@/utils/wall/wallFilter"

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

/** The years that have a race, newest first. */
export const selectYears = createSelector([selectAllBibs], (bibs) => [...new Set(bibs.map(({ date }) => yearOf(date)))], {
  memoize: lruMemoize,
})

export const selectBibById = createSelector([selectAllBibs, (_: RootState, raceId: string) => raceId], (bibs, raceId) =>
  bibs.find(({ id }) => id === raceId),
)

export const selectHiddenNewcomer = (state: RootState): Bib | undefined => {
  const bib = state.wall.newcomerId ? selectBibById(state, state.wall.newcomerId) : undefined
  return bib && !passesFilter(bib, state.wall.filter, selectBestIdSet(state)) ? bib : undefined
}
