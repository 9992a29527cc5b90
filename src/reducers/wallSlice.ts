import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit"
import { stageReached } from "@/reducers/backupSlice"
import type { WallFilter } from "@/types"
import { clamp } from "@/utils/numbers"
import { NO_FILTER } from "@/utils/wall/wallFilter"
import { LAST_STEP } from "@/utils/wall/wallLayout"

interface BibToShow {
  raceId: string
  /** Where a filter hides a bib that was added or edited, the wall says so. */
  reason: "added" | "edited" | "viewed"
}

interface WallState {
  filter: WallFilter
  /** The text in the search box, or null while that is closed. */
  search: string | null
  /** The size of tiles that a pinch chose. The next filter or search goes by the number of bibs again. */
  pinchedStep: number | null
  /** Each import starts the wall afresh, at its top. */
  importCount: number
  /** The bib that the wall brings into view when it is next in front. */
  toShowId: string | null
  /** A bib that was added or edited, until the wall has shown it or has said why it can't. */
  savedId: string | null
}

const wallSlice = createSlice({
  name: "wall",
  initialState: {
    filter: NO_FILTER,
    search: null,
    pinchedStep: null,
    importCount: 0,
    toShowId: null,
    savedId: null,
  } as WallState,
  reducers: {
    filterApplied: (wall, { payload }: PayloadAction<WallFilter>) => {
      if (payload !== original(wall.filter)) wall.pinchedStep = null
      wall.filter = payload
    },
    searchChanged: (wall, { payload }: PayloadAction<string | null>) => {
      if ((payload ?? "") !== (wall.search ?? "")) wall.pinchedStep = null
      wall.search = payload
    },
    filterCleared: (wall) => {
      wall.filter = NO_FILTER
      wall.search = wall.pinchedStep = null
    },
    /** `from` is the step that shows. */
    wallPinched: (wall, { payload }: PayloadAction<{ from: number; change: number }>) => {
      wall.pinchedStep = clamp((wall.pinchedStep ?? payload.from) + payload.change, 0, LAST_STEP)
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
  extraReducers: (builder) =>
    builder.addCase(stageReached, (wall, { payload }) => {
      if (payload.stage !== "imported") return
      wall.importCount += 1
      wall.toShowId = wall.savedId = null
    }),
})

export const { filterApplied, searchChanged, filterCleared, wallPinched, bibToShow, bibShown } = wallSlice.actions

export default wallSlice.reducer
