import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { Thunk } from "@/reducers/thunk"
import { explainFailure } from "@/utils/failures"

export interface BannerMessage {
  tone: "success" | "failure" | "warning"
  text: string
}

const bannerSlice = createSlice({
  name: "banner",
  initialState: null as BannerMessage | null,
  reducers: {
    bannerShown: (_, { payload }: PayloadAction<BannerMessage>) => payload,
    bannerDismissed: () => null,
  },
})

export const { bannerShown, bannerDismissed } = bannerSlice.actions

/** Runs a thunk, and shows its failure on the banner. Resolves to undefined if it failed. */
export const reportingFailure =
  <Result, State>(thunk: Thunk<Promise<Result>, State>): Thunk<Promise<Result | undefined>, State> =>
  async (dispatch) => {
    try {
      return await dispatch(thunk)
    } catch (error) {
      dispatch(bannerShown({ tone: "failure", text: explainFailure(error) }))
      return undefined
    }
  }

export default bannerSlice.reducer
