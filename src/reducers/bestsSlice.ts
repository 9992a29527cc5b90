import { createSlice } from "@reduxjs/toolkit"
import { carriesOverview } from "@/reducers/collectionEvents"
import { keepIfSame } from "@/reducers/keepIfSame"

/** The ids of the races that are personal bests. */
const bestsSlice = createSlice({
  name: "bestIds",
  initialState: [] as string[],
  reducers: {},
  extraReducers: (builder) => builder.addMatcher(carriesOverview, (bestIds, { payload }) => keepIfSame(bestIds, payload.bestIds)),
})

export default bestsSlice.reducer
