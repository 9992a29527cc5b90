import { createSlice, original } from "@reduxjs/toolkit"
import { reportingFailure } from "@/reducers/bannerSlice"
import { bibRemoved, bibStored, bibUpdated, collectionLoaded } from "@/reducers/collectionEvents"
import type { Thunk } from "@/reducers/thunk"
import type { StoredBib } from "@/services/bibService"
import type { Services } from "@/services/createServices"
import type { NewBibImage, Bib, RaceEntry } from "@/types"
import { newestFirst } from "@/utils/race/bibOrder"

// On the plain list: walking a draft would wrap each of thousands of bibs in a proxy.
const without = (draft: Bib[], raceId: string): Bib[] => original(draft).filter(({ id }) => id !== raceId)

const withBib = (draft: Bib[], bib: Bib): Bib[] => {
  const bibs = without(draft, bib.id)
  const firstOlder = bibs.findIndex((other) => newestFirst(bib, other) < 0)
  bibs.splice(firstOlder === -1 ? bibs.length : firstOlder, 0, bib)
  return bibs
}

// Already frozen, so that Immer doesn't walk every bib to freeze it.
const settled = (bibs: Bib[]): Bib[] => Object.freeze(bibs) as Bib[]

/** Every bib, newest first. */
const bibsSlice = createSlice({
  name: "bibs",
  initialState: [] as Bib[],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(collectionLoaded, (_, { payload }) => settled(payload.bibs))
      .addCase(bibStored, (bibs, { payload }) => settled(withBib(bibs, payload.bib)))
      .addCase(bibUpdated, (bibs, { payload }) => settled(withBib(bibs, payload)))
      .addCase(bibRemoved, (bibs, { payload }) => settled(without(bibs, payload.raceId))),
})

/** Resolves to the stored bib, or to undefined after the banner has said why not. */
type Storing = Thunk<Promise<Bib | undefined>>

const storing = (store: (services: Services) => Promise<StoredBib>): Storing =>
  reportingFailure(async (dispatch, _, services) => {
    const stored = await store(services)
    dispatch(bibStored(stored))
    return stored.bib
  })

export const editBib = (raceId: string, entry: RaceEntry): Storing => storing(({ bibs }) => bibs.edit(raceId, entry))

export const replaceImage = (raceId: string, newImage: NewBibImage): Storing =>
  storing(({ bibs }) => bibs.replaceImage(raceId, newImage))

export const setFavorite = (raceId: string, isFavorite: boolean): Storing =>
  storing(({ bibs }) => bibs.setFavorite(raceId, isFavorite))

export const deleteBib = (raceId: string): Thunk<Promise<true | undefined>> =>
  reportingFailure(async (dispatch, _, services) => {
    dispatch(bibRemoved({ ...(await services.bibs.remove(raceId)), raceId }))
    return true as const
  })

export default bibsSlice.reducer
