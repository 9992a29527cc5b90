import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import { collectionLoaded } from "@/reducers/collectionEvents"
import type { Thunk } from "@/reducers/thunk"
import { explainFailure, StartupError, type StartupCause } from "@/utils/failures"

export interface StartupFailure {
  cause: StartupCause | "other"
  explanation: string
}

type StartupState = { status: "loading" | "ready" } | ({ status: "failed" } & StartupFailure)

const startupSlice = createSlice({
  name: "startup",
  initialState: { status: "loading" } as StartupState,
  reducers: {
    startupFailed: (_, { payload }: PayloadAction<StartupFailure>) => ({ status: "failed", ...payload }),
  },
  extraReducers: (builder) => builder.addCase(collectionLoaded, () => ({ status: "ready" })),
})

export const loadCollection = (): Thunk => async (dispatch, _, services) => {
  try {
    dispatch(collectionLoaded(await services.collection.load()))
  } catch (error) {
    const cause = error instanceof StartupError ? error.reason : "other"
    dispatch(startupSlice.actions.startupFailed({ cause, explanation: explainFailure(error) }))
  }
}

export default startupSlice.reducer
