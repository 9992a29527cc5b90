import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { PhotoSource } from "@/files/contracts"
import { shapePhoto } from "@/imaging/shapePhoto"
import { reportingFailure } from "@/reducers/bannerSlice"
import type { Thunk } from "@/reducers/thunk"
import type { Services } from "@/services/createServices"
import type { PhotoToShape } from "@/services/photoService"
import type { NewBibImage, Photo, ShapeChoice } from "@/types"
import type { RaceFormValues } from "@/utils/race/raceForm"

/** A bib on its way to the wall. It is held in memory, where a full disk can't take it away. */
interface DraftState {
  toShape: PhotoToShape | null
  newImage: NewBibImage | null
  /** What the race form starts with, beyond its defaults. */
  typed: Partial<RaceFormValues>
}

const initialState: DraftState = { toShape: null, newImage: null, typed: {} }

const draftSlice = createSlice({
  name: "draft",
  initialState,
  reducers: {
    photoArrived: (_, { payload }: PayloadAction<PhotoToShape>) => ({ ...initialState, toShape: payload }),
    imageChosen: (draft, { payload }: PayloadAction<NewBibImage>) => {
      draft.newImage = payload
    },
    typedKept: (draft, { payload }: PayloadAction<RaceFormValues>) => {
      draft.typed = payload
    },
    draftDropped: () => initialState,
  },
})

export const { imageChosen, typedKept, draftDropped } = draftSlice.actions

/** Resolves to true once the photo is ready for the shape editor. */
export type Opening = Thunk<Promise<true | undefined>>

const opening = (open: (services: Services) => Promise<PhotoToShape>): Opening =>
  reportingFailure(async (dispatch, _, services) => {
    dispatch(draftSlice.actions.photoArrived(await open(services)))
    return true as const
  })

export const openPhoto = (source: PhotoSource): Opening => opening(({ photos }) => photos.takeIn(source))

export const reopenOriginal = (raceId: string): Opening => opening(({ photos }) => photos.reopen(raceId))

/** Cuts the bib out of its photo. */
export const cutBib = (photo: Photo, choice: ShapeChoice): Thunk<Promise<NewBibImage | undefined>> =>
  reportingFailure(async (): Promise<NewBibImage> => ({ kind: "PHOTO", photo: shapePhoto(photo, choice) }))

export default draftSlice.reducer
