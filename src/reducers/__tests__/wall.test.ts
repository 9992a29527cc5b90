import { deleteBib } from "@/reducers/bibsSlice"
import { selectHiddenBib, selectShownBibs } from "@/reducers/selectors"
import { bibShown, bibToShow, filterApplied, filterCleared, searchChanged, wallPinched } from "@/reducers/wallSlice"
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

test("a pinch keeps to the four steps, and lasts until the filter or the search's text changes", async () => {
  const { dispatch, getState } = await startWith({ races })
  const stepAfter = (action) => {
    dispatch(wallPinched({ from: 0, change: 9 }))
    dispatch(action)
    return getState().wall.pinchedStep
  }
  const keeping = [filterApplied(NO_FILTER), searchChanged(""), searchChanged(null), wallPinched({ from: 0, change: -1 })]
  expect(keeping.map(stepAfter)).toEqual([3, 3, 3, 2])
  const ending = [searchChanged("oslo"), searchChanged(null), filterApplied({ ...NO_FILTER, year: 2023 }), filterCleared()]
  expect(ending.map(stepAfter)).toEqual([null, null, null, null])
})

test("no search outlasts the last bib", async () => {
  const { dispatch, getState } = await startWith({ races: races.slice(0, 1) })
  dispatch(searchChanged("oslo"))
  await dispatch(deleteBib(getState().bibs[0].id))
  expect(getState().wall.search).toBeNull()
})
