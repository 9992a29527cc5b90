import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { WallFilter } from "@/types"
import { NO_FILTER } from "@/utils/wall/wallFilter"

interface BibToShow {
  raceId: string
  /** Where a filter hides a bib that was added or edited, the wall says so. */
  reason: "added" | "edited" | "viewed"
}

interface WallState {
  filter: WallFilter
  /** The text in the search box, or null while that is closed. */
  search: string | null
  /** The bib that the wall brings into view when it is next in front. */
  toShow: BibToShow | null
}

const wallSlice = createSlice({
  name: "wall",
  initialState: { filter: NO_FILTER, search: null, toShow: null } as WallState,
  reducers: {
    filterApplied: (wall, { payload }: PayloadAction<WallFilter>) => {
      wall.filter = payload
    },
    searchChanged: (wall, { payload }: PayloadAction<string | null>) => {
      wall.search = payload
    },
    filterCleared: (wall) => {
      wall.filter = NO_FILTER
      wall.search = null
    },
    bibToShow: (wall, { payload }: PayloadAction<BibToShow>) => {
      // Looking at a bib that was just saved doesn't cancel the wall's word about it.
      if (payload.reason !== "viewed" || payload.raceId !== wall.toShow?.raceId) wall.toShow = payload
    },
    bibShown: (wall) => {
      wall.toShow = null
    },
  },
})

export const { filterApplied, searchChanged, filterCleared, bibToShow, bibShown } = wallSlice.actions

export default wallSlice.reducer
