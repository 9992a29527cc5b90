import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { WallFilter } from "@/types"
import { NO_FILTER } from "@/utils/wall/wallFilter"

interface WallState {
  filter: WallFilter
  /** A newly saved bib that the wall has yet to bring into view. */
  newcomerId: string | null
}

const wallSlice = createSlice({
  name: "wall",
  initialState: { filter: NO_FILTER, newcomerId: null } as WallState,
  reducers: {
    filterApplied: (wall, { payload }: PayloadAction<WallFilter>) => {
      wall.filter = payload
    },
    newcomerArrived: (wall, { payload }: PayloadAction<string>) => {
      wall.newcomerId = payload
    },
    newcomerSeen: (wall) => {
      wall.newcomerId = null
    },
  },
})

export const { filterApplied, newcomerArrived, newcomerSeen } = wallSlice.actions

export default wallSlice.reducer
