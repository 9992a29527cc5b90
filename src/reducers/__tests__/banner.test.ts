import { bannerShown, reportingFailure } from "@/reducers/bannerSlice"
import { loadCollection } from "@/reducers/startupSlice"
import { addBib } from "@testing/addBib"
import { raceDetails } from "@testing/races"
import { startWith } from "@testing/startedApp"

test("a failure's banner goes when the retry has saved", async () => {
  const { dispatch, getState, device } = await startWith({ count: 1 })
  const save = addBib({ details: raceDetails({}), runnerId: null })
  device.failAt(1)
  expect(await dispatch(save)).toBeUndefined()
  expect(getState().banner.tone).toBe("failure")
  expect(await dispatch(save)).toBeDefined()
  expect(getState().banner).toBeNull()
})

test.each([
  ["failure", null],
  ["success", "success"],
  ["warning", "warning"],
])("after other work has succeeded, a banner of %s becomes %s", async (tone, expected) => {
  const { dispatch, getState } = await startWith({ count: 1 })
  for (const work of [reportingFailure(async () => true), loadCollection()]) {
    dispatch(bannerShown({ tone, text: "Earlier" }))
    await dispatch(work)
    expect(getState().banner?.tone ?? null).toBe(expected)
  }
})
