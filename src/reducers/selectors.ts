import { createSelector, lruMemoize } from "@reduxjs/toolkit"
import type { RootState } from "@/reducers/rootReducer"
import type { Bib, Runner, Unit, WallFilter } from "@/types"
import { yearOf } from "@/utils/race/days"
import { searchBibs } from "@/utils/wall/search"
import { filterBibs } from "@/utils/wall/wallFilter"

export const selectAllBibs = (state: RootState): Bib[] => state.bibs
export const selectAllRunners = (state: RootState): Runner[] => state.runners
export const selectUnit = (state: RootState): Unit => state.settings.unit
export const selectFilter = (state: RootState): WallFilter => state.wall.filter
export const selectSearch = (state: RootState): string => state.wall.search ?? ""

export const selectBestIdSet = createSelector([(state: RootState) => state.bestIds], (ids): ReadonlySet<string> => new Set(ids))

// One result each is enough, and the list that passes through untouched is no mistake.
const NARROWING = { memoize: lruMemoize, devModeChecks: { identityFunctionCheck: "never" } } as const

/** The bibs that the search finds, before the filter. */
export const selectFoundBibs = createSelector([selectAllBibs, selectSearch, selectAllRunners, selectUnit], searchBibs, NARROWING)

/** The bibs on the wall, newest first: those that its search and its filter let through. */
export const selectShownBibs = createSelector([selectFoundBibs, selectFilter, selectBestIdSet], filterBibs, NARROWING)

/** The years that have a race, newest first. */
export const selectYears = createSelector([selectAllBibs], (bibs) => [...new Set(bibs.map(({ date }) => yearOf(date)))], {
  memoize: lruMemoize,
})

export const selectBibById = createSelector([selectAllBibs, (_: RootState, raceId: string) => raceId], (bibs, raceId) =>
  bibs.find(({ id }) => id === raceId),
)

/** A bib that was just saved, and that the wall's filter or search hides. */
export const selectHiddenBib = (state: RootState): Bib | undefined => {
  const { savedId } = state.wall
  const bib = savedId ? selectBibById(state, savedId) : undefined
  return bib && !selectShownBibs(state).includes(bib) ? bib : undefined
}
