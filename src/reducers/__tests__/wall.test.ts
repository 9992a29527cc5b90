import { deleteBib } from "@/reducers/bibsSlice"
import { selectHiddenBib, selectShownBibs } from "@/reducers/selectors"
import { bibShown, bibToShow, filterApplied, filterCleared, searchChanged } from "@/reducers/wallSlice"
import { NO_FILTER } from "@/utils/wall/wallFilter"
import { startWith } from "@testing/startedApp"

const races = [
  { name: "Oslo 10K", date: "2024-05-01" },
  { name: "Oslo Half", date: "2023-05-01" },
  { name: "Bergen Half", date: "2023-04-01" },
]

test("the search combines with the filter, and both are cleared at once", async () => {
  const { dispatch, getState } = await startWith({ races })
  dispatch(searchChanged("oslo"))
  dispatch(filterApplied({ ...NO_FILTER, year: 2023 }))
  expect(selectShownBibs(getState())).toMatchObject([{ name: "Oslo Half" }])
  dispatch(filterCleared())
  expect(selectShownBibs(getState())).toHaveLength(3)
})

test("a saved bib counts as hidden while a filter hides it, and one that was only viewed never does", async () => {
  const { dispatch, getState } = await startWith({ races })
  const [saved, other] = getState().bibs
  dispatch(bibToShow({ raceId: saved.id, reason: "edited" }))
  expect(selectHiddenBib(getState())).toBeUndefined()
  dispatch(searchChanged("bergen"))
  dispatch(bibToShow({ raceId: saved.id, reason: "viewed" }))
  expect(selectHiddenBib(getState())).toBe(saved)
  dispatch(bibToShow({ raceId: other.id, reason: "viewed" }))
  expect([selectHiddenBib(getState()), getState().wall.toShowId]).toEqual([saved, other.id])
  dispatch(bibShown())
  dispatch(bibToShow({ raceId: saved.id, reason: "viewed" }))
  expect(selectHiddenBib(getState())).toBeUndefined()
})

test("no search outlasts the last bib", async () => {
  const { dispatch, getState } = await startWith({ races: races.slice(0, 1) })
  dispatch(searchChanged("oslo"))
  await dispatch(deleteBib(getState().bibs[0].id))
  expect(getState().wall.search).toBeNull()
})
