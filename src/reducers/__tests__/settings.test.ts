import { repairThumbnail } from "@/reducers/imagesSlice"
import { switchUnit } from "@/reducers/settingsSlice"
import { addBib } from "@testing/addBib"
import { raceDetails } from "@testing/races"
import { restart, startWith } from "@testing/startedApp"

const PLAN = {
  races: [
    { date: "2023-03-01", style: "NIGHT", distanceMeters: 16093.44 },
    { date: "2023-02-01", style: "NIGHT" },
    { date: "2023-01-01", distanceMeters: 16093.44 },
  ],
}
const thumbnailsIn = ({ bibs }) => bibs.map(({ front }) => front.thumbnailFileName)

test("the unit is kept across a restart", async () => {
  const { device, dispatch, getState } = await startWith(PLAN)
  const { lastRunnerId } = getState().settings
  await dispatch(switchUnit("MI"))
  expect(getState().settings.unit).toBe("MI")
  expect((await restart(device)).getState().settings).toEqual({ unit: "MI", lastRunnerId, lastDistanceUnit: null })
})

test("a switch outranks the unit that was last chosen for a custom distance", async () => {
  const { dispatch, getState } = await startWith({ count: 0 })
  await dispatch(addBib({ details: raceDetails({ distanceMeters: 12000 }), runnerId: null, distanceUnit: "KM" }))
  expect(getState().settings.lastDistanceUnit).toBe("KM")
  await dispatch(switchUnit("MI"))
  expect(getState().settings).toMatchObject({ unit: "MI", lastDistanceUnit: null })
})

test("only a generated bib that prints the unit is drawn again, and its old thumbnail is deleted", async () => {
  const { device, dispatch, getState } = await startWith(PLAN)
  const files = device.storage.folders.get("bibwall-1-images")
  const [inKilometres, ...others] = thumbnailsIn(getState())
  const oldPicture = files.get(inKilometres)

  await dispatch(switchUnit("KM"))
  expect(thumbnailsIn(getState())).toEqual([inKilometres, ...others])
  await dispatch(switchUnit("MI"))
  expect(thumbnailsIn(getState())).toEqual([null, ...others])

  await dispatch(repairThumbnail(getState().bibs[0].id))
  expect(Buffer.compare(files.get(thumbnailsIn(getState())[0]), oldPicture)).not.toBe(0)
  expect(files.has(inKilometres)).toBe(false)
})

test("a switch that fails says so and keeps the old unit", async () => {
  const { device, dispatch, getState } = await startWith(PLAN)
  device.failAt(2, { message: "database or disk is full" })
  await dispatch(switchUnit("MI"))
  expect(getState()).toMatchObject({ banner: { text: "Not enough space" }, settings: { unit: "KM" } })
  expect((await restart(device)).getState().settings.unit).toBe("KM")
})
