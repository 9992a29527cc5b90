import { createSlice } from "@reduxjs/toolkit"
import { reportingFailure } from "@/reducers/bannerSlice"
import { carriesOverview, collectionLoaded } from "@/reducers/collectionEvents"
import type { Thunk } from "@/reducers/thunk"
import type { Settings, Unit } from "@/types"

const settingsSlice = createSlice({
  name: "settings",
  initialState: { unit: "KM", lastRunnerId: null, lastDistanceUnit: null } as Settings,
  reducers: {},
  extraReducers: (builder) => builder.addMatcher(carriesOverview, (_, { payload }) => payload.settings),
})

export const switchUnit = (unit: Unit): Thunk<Promise<unknown>> =>
  reportingFailure(async (dispatch, _, services) => {
    dispatch(collectionLoaded(await services.settings.setUnit(unit)))
  })

export default settingsSlice.reducer
