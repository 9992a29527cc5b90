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
  toShowId: string | null
  /** A bib that was added or edited, until the wall has shown it or has said why it can't. */
  savedId: string | null
}

const wallSlice = createSlice({
  name: "wall",
  initialState: { filter: NO_FILTER, search: null, toShowId: null, savedId: null } as WallState,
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
      wall.toShowId = payload.raceId
      if (payload.reason !== "viewed") wall.savedId = payload.raceId
    },
    /** `hiddenId` names a saved bib that a filter still hides, which is then the next to show. */
    bibShown: (wall, { payload: hiddenId }: PayloadAction<string | undefined>) => {
      wall.toShowId = wall.savedId = hiddenId ?? null
    },
  },
})

export const { filterApplied, searchChanged, filterCleared, bibToShow, bibShown } = wallSlice.actions

export default wallSlice.reducer
