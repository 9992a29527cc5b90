import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import { collectionLoaded } from "@/reducers/collectionEvents"
import type { Thunk } from "@/reducers/thunk"
import { explainFailure, StartupError, type StartupCause } from "@/utils/failures"

// A reloaded page has to wait for its former self to let go.
const SILENT_WAIT_MS = 1500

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

export const loadCollection =
  (): Thunk =>
  async (dispatch, _, { collection }) => {
    const report = (error: unknown): void => {
      const cause = error instanceof StartupError ? error.reason : "other"
      dispatch(startupSlice.actions.startupFailed({ cause, explanation: explainFailure(error) }))
    }
    const waiting = setTimeout(() => report(new StartupError("open elsewhere")), SILENT_WAIT_MS)
    try {
      await collection.claim().finally(() => clearTimeout(waiting))
      dispatch(collectionLoaded(await collection.load()))
    } catch (error) {
      report(error)
    }
  }

export default startupSlice.reducer
