import { createSlice } from "@reduxjs/toolkit"
import { reportingFailure } from "@/reducers/bannerSlice"
import { carriesOverview, collectionLoaded, runnerStored } from "@/reducers/collectionEvents"
import { handOverDrafts, type DraftThunk } from "@/reducers/draftThunks"
import { keepIfSame } from "@/reducers/keepIfSame"
import type { Thunk } from "@/reducers/thunk"
import type { Runner } from "@/types"
import type { RunnerEntry } from "@/utils/race/runners"

/** Every runner, oldest first. */
const runnersSlice = createSlice({
  name: "runners",
  initialState: [] as Runner[],
  reducers: {},
  extraReducers: (builder) => builder.addMatcher(carriesOverview, (runners, { payload }) => keepIfSame(runners, payload.runners)),
})

/** Resolves to the runner, or to undefined after the banner has said why not. */
export const saveRunner = (entry: RunnerEntry): Thunk<Promise<Runner | undefined>> =>
  reportingFailure(async (dispatch, _, services) => {
    const { runner, ...overview } = await services.runners.save(entry)
    dispatch(runnerStored(overview))
    return runner
  })

export const deleteRunner = (runnerId: string, heirId: string | null): DraftThunk<true | undefined> =>
  reportingFailure(async (dispatch, _, services) => {
    dispatch(collectionLoaded(await services.runners.remove(runnerId, heirId)))
    if (heirId) await dispatch(handOverDrafts(runnerId, heirId))
    return true as const
  })

export default runnersSlice.reducer
