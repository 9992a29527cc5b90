import { createSlice } from "@reduxjs/toolkit"
import { carriesOverview } from "@/reducers/collectionEvents"
import { keepIfSame } from "@/reducers/keepIfSame"
import type { Runner } from "@/types"

/** Every runner, oldest first. */
const runnersSlice = createSlice({
  name: "runners",
  initialState: [] as Runner[],
  reducers: {},
  extraReducers: (builder) => builder.addMatcher(carriesOverview, (runners, { payload }) => keepIfSame(runners, payload.runners)),
})

export default runnersSlice.reducer
