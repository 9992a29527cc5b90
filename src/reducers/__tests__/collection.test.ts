import { deleteBib, editBib, setFavorite } from "@/reducers/bibsSlice"
import { repairThumbnail } from "@/reducers/imagesSlice"
import { selectShownBibs } from "@/reducers/selectors"
import { loadCollection } from "@/reducers/startupSlice"
import { filterApplied } from "@/reducers/wallSlice"
import { NO_FILTER } from "@/utils/wall/wallFilter"
import { addBib } from "@testing/addBib"
import { inventRaces, raceDetails } from "@testing/races"
import { startWith } from "@testing/startedApp"

const entry = (details) => ({ details: raceDetails(details), runnerId: null })

test("after adds, edits, favorites and deletes the store holds what a restart loads, in the same order", async () => {
  const { dispatch, getState } = await startWith({ count: 12, years: 2 })
  for (const [step, { date, finishSeconds }] of inventRaces({ count: 24, years: 2, seed: 5 }).entries()) {
    const { id, isFavorite } = getState().bibs[(step * 5) % 11]
    const changes = [addBib(entry({ finishSeconds })), editBib(id, entry({ date })), setFavorite(id, !isFavorite), deleteBib(id)]
    await dispatch(changes[step % 4])
  }
  const { bibs, bestIds, banner } = getState()
  await dispatch(loadCollection())
  expect(getState()).toMatchObject({ bibs, bestIds })
  expect(banner).toBeNull()
})

test("a favorite leaves every other bib the same object, so one tile redraws", async () => {
  const { dispatch, getState } = await startWith({ count: 10 })
  const before = getState().bibs
  await dispatch(setFavorite(before[3].id, !before[3].isFavorite))
  expect(getState().bibs.flatMap((bib, index) => (bib === before[index] ? [] : [index]))).toEqual([3])
})

test("a filter on a year or distance that no longer exists is dropped, and the rest of it stays", async () => {
  const { dispatch, getState } = await startWith({
    races: [{ date: "2024-05-01", distanceCategory: "5K" }, { isFavorite: true }],
  })
  dispatch(filterApplied({ ...NO_FILTER, year: 2024, distanceCategory: "5K", favoritesOnly: true }))
  expect(selectShownBibs(getState())).toEqual([])
  await dispatch(deleteBib(getState().bibs[0].id))
  expect(getState().wall.filter).toEqual({ ...NO_FILTER, favoritesOnly: true })
})

test("a failed save shows its cause and adds nothing", async () => {
  const { device, dispatch, getState } = await startWith({ count: 1 })
  device.failAt(2, { message: "ENOSPC" })
  expect(await dispatch(addBib(entry({})))).toBeUndefined()
  expect(getState()).toMatchObject({ banner: { tone: "failure", text: "Not enough space" }, bibs: { length: 1 } })
})

test("a missing thumbnail is made again, unless the image is missing too", async () => {
  const { device, dispatch, getState } = await startWith({
    races: [{ date: "2025-01-01", isTraced: true }, { date: "2024-01-01", style: "NIGHT" }, {}],
  })
  const files = device.storage.folders.get("bibwall-1-images")
  const before = getState().bibs
  before.forEach(({ front }) => files.delete(front.thumbnailFileName))
  files.delete(before[2].front.fileName)

  for (const { id } of before) await dispatch(repairThumbnail(id))
  const names = getState().bibs.map(({ front }) => front.thumbnailFileName)
  expect(names.map((name) => files.has(name))).toEqual([true, true, false])
  expect(names[0]).toMatch(/\.png$/)
})
