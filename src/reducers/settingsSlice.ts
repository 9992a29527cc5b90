import { createSlice } from "@reduxjs/toolkit"
import { carriesOverview } from "@/reducers/collectionEvents"
import type { Settings } from "@/types"

const settingsSlice = createSlice({
  name: "settings",
  initialState: { unit: "KM", lastRunnerId: null } as Settings,
  reducers: {},
  extraReducers: (builder) => builder.addMatcher(carriesOverview, (_, { payload }) => payload.settings),
})

export default settingsSlice.reducer
