import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import { carriesOverview } from "@/reducers/collectionEvents"
import type { Thunk } from "@/reducers/thunk"
import { explainFailure } from "@/utils/failures"

export interface BannerMessage {
  tone: "success" | "failure" | "warning"
  text: string
}

const withoutFailure = (message: BannerMessage | null): BannerMessage | null => (message?.tone === "failure" ? null : message)

const bannerSlice = createSlice({
  name: "banner",
  initialState: null as BannerMessage | null,
  reducers: {
    bannerShown: (_, { payload }: PayloadAction<BannerMessage>) => payload,
    bannerDismissed: () => null,
    attemptStarted: withoutFailure,
  },
  extraReducers: (builder) => builder.addMatcher(carriesOverview, withoutFailure),
})

export const { bannerShown, bannerDismissed, attemptStarted } = bannerSlice.actions

export const failureShown = (error: unknown): PayloadAction<BannerMessage> =>
  bannerShown({ tone: "failure", text: explainFailure(error) })

/** Runs what the user asked for, and shows its failure on the banner in place of an earlier one. Resolves to undefined if it failed. */
export const reportingFailure =
  <Result, State>(thunk: Thunk<Promise<Result>, State>): Thunk<Promise<Result | undefined>, State> =>
  async (dispatch) => {
    dispatch(attemptStarted())
    try {
      return await dispatch(thunk)
    } catch (error) {
      dispatch(failureShown(error))
      return undefined
    }
  }

export default bannerSlice.reducer
