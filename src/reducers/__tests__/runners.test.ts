import * as fc from "fast-check"
import { deleteBib, editBib } from "@/reducers/bibsSlice"
import { bibStored } from "@/reducers/collectionEvents"
import { deleteRunner, saveRunner } from "@/reducers/runnersSlice"
import { filterApplied } from "@/reducers/wallSlice"
import theme from "@/theme"
import { freshColor } from "@/utils/race/runners"
import { NO_FILTER } from "@/utils/wall/wallFilter"
import { addBib } from "@testing/addBib"
import { inventBibImage } from "@testing/bibImages"
import { raceDetails } from "@testing/races"
import { restart, startWith } from "@testing/startedApp"

const { Orange, Green, Pink } = theme.runnerColors
const newRunner = (name) => saveRunner({ id: null, name, color: Pink })

const COUPLE = {
  races: [
    { name: "Mine", finishSeconds: 2890 },
    { name: "Hers", finishSeconds: 2760, runner: "Zoë" },
  ],
}

test("a runner is added, renamed and recoloured, and stays so after a restart", async () => {
  const { device, dispatch, getState } = await startWith(COUPLE)
  await dispatch(newRunner("  Ann \t Lee "))
  await dispatch(saveRunner({ ...getState().runners[0], name: "ME", color: Green }))
  expect(getState().runners).toMatchObject([{ name: "ME", color: Green }, { name: "Zoë" }, { name: "Ann Lee", color: Pink }])
  expect((await restart(device)).getState().runners).toEqual(getState().runners)
})

test.each([
  ["ZOË", "There is already a runner called Zoë. Choose another name."],
  [" zoe\u0308 ", "There is already a runner called Zoë. Choose another name."],
  ["   ", "Name is required"],
  ["x".repeat(41), "Name can have at most 40 characters"],
])("the name %j is refused", async (name, text) => {
  const { dispatch, getState } = await startWith(COUPLE)
  expect(await dispatch(newRunner(name))).toBeUndefined()
  expect(getState()).toMatchObject({ banner: { text }, runners: { length: 2 } })
})

test("a new runner gets the colour that the fewest have", () => {
  const runners = (...colors) => colors.map((color) => ({ color }))
  expect(freshColor([Orange, Green, Pink], runners(Orange.toLowerCase(), Pink))).toBe(Green)
  expect(freshColor([Orange, Green], runners(Orange, Green, Orange))).toBe(Green)
})

test("a runner with races can't be deleted without someone else to take them", async () => {
  const { device, dispatch, getState } = await startWith(COUPLE)
  const [me] = getState().runners
  for (const heirId of [null, me.id, device.newId()]) expect(await dispatch(deleteRunner(me.id, heirId))).toBeUndefined()
  expect(getState().banner.text).toMatch(/still has races/)
  expect((await restart(device)).getState().runners).toHaveLength(2)
})

test("deleting the last used, filtered runner hands over the races and leaves nothing dangling", async () => {
  const { dispatch, getState } = await startWith(COUPLE)
  const [me, zoe] = getState().runners
  dispatch(filterApplied({ ...NO_FILTER, runnerIds: [zoe.id] }))
  await dispatch(deleteRunner(zoe.id, me.id))
  expect(getState()).toMatchObject({
    runners: [me],
    bibs: [{ runnerId: me.id }, { runnerId: me.id }],
    bestIds: [getState().bibs.find(({ name }) => name === "Hers").id],
    settings: { lastRunnerId: me.id },
    wall: { filter: NO_FILTER },
  })
})

test("after the only runner is deleted, the next save makes Me again", async () => {
  const { dispatch, getState } = await startWith({ races: [{ runner: "Zoë" }] })
  await dispatch(deleteBib(getState().bibs[0].id))
  await dispatch(deleteRunner(getState().runners[0].id, null))
  expect(getState()).toMatchObject({ runners: [], settings: { lastRunnerId: null } })
  await dispatch(addBib({ details: raceDetails(), runnerId: null }))
  expect(getState().runners).toMatchObject([{ name: "Me" }])
})

test("a reassignment that fails at any write changes nothing", async () => {
  let { device, dispatch, getState } = await startWith(COUPLE)
  const { runners, bibs, bestIds, settings } = getState()
  let failures = 0
  for (;;) {
    device.failAt(failures + 1)
    if (await dispatch(deleteRunner(runners[1].id, runners[0].id))) break
    failures += 1
    ;({ device, dispatch, getState } = await restart(device))
    expect(getState()).toMatchObject({ runners, bibs, bestIds, settings })
  }
  expect(failures).toBeGreaterThanOrEqual(4)
})

// Shares nothing with the app's SQL: a race is a best when no rival beats it.
const bestsFromScratch = (races) => {
  const tenths = (race) => (race.distanceCategory === "CUSTOM" ? Math.floor((race.distanceMeters + 50) / 100) : "")
  const contest = (race) => [race.runnerId, race.distanceCategory, tenths(race), race.courseType].join()
  const rank = (race) => [String(race.finishSeconds).padStart(6, "0"), race.date, race.createdAt, race.id].join()
  const timed = races.filter(({ finishSeconds }) => finishSeconds !== null)
  return timed
    .filter((race) => !timed.some((rival) => contest(rival) === contest(race) && rank(rival) < rank(race)))
    .map(({ id }) => id)
    .sort()
}

test("after any run of adds, edits, deletes and reassignments the stored bests equal those worked out from scratch", async () => {
  const image = inventBibImage()
  const distances = [{ distanceCategory: "10K" }, ...[9949, 9950, 10000, 10049].map((distanceMeters) => ({ distanceMeters }))]
  const step = fc.record({
    kind: fc.constantFrom("add", "add", "add", "edit", "delete", "reassign"),
    first: fc.nat(),
    second: fc.nat(),
    distance: fc.constantFrom(...distances),
    courseType: fc.constantFrom("ROAD", "ROAD", "TRAIL"),
    date: fc.constantFrom("2022-12-31", "2023-01-01"),
    finishSeconds: fc.constantFrom(null, 999, 2760, 2760, 2890),
  })

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 40, size: "max" }),
      fc.boolean(),
      async (steps, isClockStopped) => {
        const { device, dispatch, getState, services } = await startWith({
          races: ["Me", "Zoë", "Ann"].map((runner) => ({ runner })),
        })
        if (isClockStopped) device.now = () => "2026-12-02T00:00:00.000Z"

        for (const [index, { kind, first, second, distance, ...rest }] of steps.entries()) {
          const { bibs, runners } = getState()
          const runnerId = runners[first % 3].id
          const entry = { runnerId, details: raceDetails({ ...distance, ...rest }) }
          const bib = bibs[second % bibs.length]
          if (kind === "reassign") {
            await dispatch(deleteRunner(runnerId, runners[(first + 1) % 3].id))
            await dispatch(newRunner(`Runner ${index}`))
          } else if (kind === "add" || !bib) dispatch(bibStored(await services.bibs.add(entry, image)))
          else await dispatch(kind === "edit" ? editBib(bib.id, entry) : deleteBib(bib.id))
          expect(getState().banner).toBeNull()
          expect(getState().bestIds).toEqual(bestsFromScratch(getState().bibs))
        }
        expect((await restart(device)).getState().bestIds).toEqual(getState().bestIds)
      },
    ),
    { numRuns: 40 },
  )
})
