import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import { bibStored, bibUpdated, collectionLoaded } from "@/reducers/collectionEvents"
import type { Thunk } from "@/reducers/thunk"

interface ImagesState {
  /** Races whose thumbnail has had its one repair, so that a hopeless one isn't tried without end. */
  repaired: Record<string, true>
}

const imagesSlice = createSlice({
  name: "images",
  initialState: { repaired: {} } as ImagesState,
  reducers: {
    repairStarted: (images, { payload }: PayloadAction<string>) => {
      images.repaired[payload] = true
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(collectionLoaded, () => ({ repaired: {} }))
      .addCase(bibStored, (images, { payload }) => {
        delete images.repaired[payload.bib.id]
      }),
})

/** A failure needs no banner: the tile goes on showing the race's name. */
export const repairThumbnail =
  (raceId: string): Thunk<Promise<void>, { images: ImagesState }> =>
  async (dispatch, getState, services) => {
    if (getState().images.repaired[raceId]) return
    dispatch(imagesSlice.actions.repairStarted(raceId))
    const bib = await services.images.remakeThumbnail(raceId).catch(() => null)
    if (bib) dispatch(bibUpdated(bib))
  }

export default imagesSlice.reducer
