import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import { reportingFailure } from "@/reducers/bannerSlice"
import type { Thunk } from "@/reducers/thunk"
import type { Settings } from "@/types"
import { explainFailure } from "@/utils/failures"
import type { SharePage } from "@/utils/images/sharePages"

type SharingState =
  { status: "idle" } | { status: "drawing"; number: number; pageCount: number } | { status: "failed"; explanation: string }

const sharingSlice = createSlice({
  name: "sharing",
  initialState: { status: "idle" } as SharingState,
  reducers: {
    pageStarted: (_, { payload: { number, pageCount } }: PayloadAction<SharePage>) => ({ status: "drawing", number, pageCount }),
    drawingFailed: (_, { payload }: PayloadAction<string>) => ({ status: "failed", explanation: payload }),
    drawingEnded: (): SharingState => ({ status: "idle" }),
  },
})

const { pageStarted, drawingFailed } = sharingSlice.actions
export const { drawingEnded } = sharingSlice.actions

/** Draws every page, then opens the share sheet with all of them. */
export const sharePages = (pages: SharePage[], signal: AbortSignal): Thunk<Promise<void>, { settings: Settings }> =>
  reportingFailure(async (dispatch, getState, { sharing }) => {
    dispatch(pageStarted(pages[0]))
    const files = await sharing
      .writePages(pages, getState().settings.unit, signal, (page) => signal.aborted || dispatch(pageStarted(page)))
      .catch((error: unknown) => {
        dispatch(signal.aborted ? drawingEnded() : drawingFailed(explainFailure(error)))
        return null
      })
    if (!files) return
    dispatch(drawingEnded())
    await sharing.openShareSheet(files)
  })

export default sharingSlice.reducer
