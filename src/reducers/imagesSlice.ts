import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { BibFace } from "@/imaging/generatedBib"
import { bibStored, bibTouched, collectionLoaded } from "@/reducers/collectionEvents"
import type { Thunk } from "@/reducers/thunk"
import { dataUriOf } from "@/utils/dataUri"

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

export const locateImage =
  (fileName: string): Thunk<string | Promise<string>> =>
  (_, __, services) =>
    services.images.locate(fileName)

/** A failure needs no banner: the tile goes on showing the race's name. */
export const repairThumbnail =
  (raceId: string): Thunk<Promise<void>, { images: ImagesState }> =>
  async (dispatch, getState, services) => {
    if (getState().images.repaired[raceId]) return
    dispatch(imagesSlice.actions.repairStarted(raceId))
    const bib = await services.images.remakeThumbnail(raceId).catch(() => null)
    if (bib) dispatch(bibTouched(bib))
  }

/** Resolves to an address that an image view can show. */
export const drawFace =
  (face: BibFace, longEdge: number): Thunk<Promise<string>> =>
  async (_, __, services) =>
    dataUriOf(await services.images.drawFace(face, longEdge))

export default imagesSlice.reducer
