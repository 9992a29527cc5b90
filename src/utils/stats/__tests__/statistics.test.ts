import * as fc from "fast-check"
import JSZip from "jszip"
import { readFileSync } from "node:fs"
import { bestsByRunner } from "@/utils/race/bests"
import { labelStride, scaleFor } from "@/utils/stats/chartScale"
import { distanceGroup } from "@/utils/race/distances"
import { statisticsOf } from "@/utils/stats/statistics"
import expected from "@testing/backups/family.expected.json"
import { raceDetails } from "@testing/races"
import { startWith } from "@testing/startedApp"

const ME = { id: "me" }
const race = (given) => ({ runnerId: ME.id, ...raceDetails(given) })
const sum = (values) => values.reduce((total, value) => total + value, 0)

describe("the family's 150 races", () => {
  let state
  beforeAll(async () => {
    const zip = await JSZip.loadAsync(readFileSync("testing/backups/family.zip"))
    const { runners, races } = JSON.parse(await zip.file("manifest.json").async("string"))
    // The seeder gives each race a new id, so the old one travels in the notes.
    const planned = races.map((one) => ({ ...one, notes: one.id, runner: runners.find(({ id }) => id === one.runnerId).name }))
    state = (await startWith({ races: planned })).getState()
  })

  test("have the expected bests", () => {
    const rows = bestsByRunner(state.bibs, new Set(state.bestIds), state.runners).flatMap(({ runner, races }) =>
      races.map((best) => [
        `${runner.name} | ${distanceGroup(best)} | ${best.courseType}`,
        { raceId: best.notes, finishSeconds: best.finishSeconds },
      ]),
    )
    expect(Object.fromEntries(rows)).toEqual(expected.bests)
    expect(rows).toHaveLength(Object.keys(expected.bests).length)
  })

  test("have the expected statistics", () => {
    const { all, timed, years, finishTimes } = statisticsOf(state.bibs, state.runners, null)
    expect([all.count, timed.count, Math.round(all.meters)]).toEqual([expected.races, expected.timedRaces, expected.totalMeters])
    const racesByYear = years.map((year) => [year, statisticsOf(state.bibs, state.runners, year).all.count])
    expect(Object.fromEntries(racesByYear)).toEqual(expected.racesByYear)
    const times = finishTimes.map(({ group, fastest, average, median }) => [
      group,
      { fastest: fastest.seconds, average: Number(average.seconds.toFixed(2)), median: median.seconds },
    ])
    expect(Object.fromEntries(times)).toEqual(expected.finishSeconds)
  })
})

const anyRace = fc
  .tuple(
    fc.record({
      date: fc
        .date({ min: new Date("2019-01-01"), max: new Date("2024-12-31"), noInvalidDate: true })
        .map((day) => day.toJSON().slice(0, 10)),
      finishSeconds: fc.option(fc.integer({ min: 1, max: 359_999 })),
      runnerId: fc.constantFrom(ME.id, ME.id, "other"),
    }),
    fc.constantFrom({ distanceCategory: "10K" }, { distanceCategory: "HALF" }, { distanceMeters: 10000 }),
  )
  .map(([given, distance]) => race({ ...given, ...distance }))

test("totals, bars and times agree with the races in scope", () => {
  fc.assert(
    fc.property(fc.array(anyRace, { maxLength: 60, size: "max" }), fc.constantFrom(null, 2022), (races, wantedYear) => {
      const { year, all, timed, periods, finishTimes } = statisticsOf(races, [ME], wantedYear)
      const mine = races.filter(({ runnerId, date }) => runnerId === ME.id && date.startsWith(String(year ?? "")))
      expect(all).toEqual({ count: mine.length, meters: sum(mine.map(({ distanceMeters }) => distanceMeters)) })
      expect(sum(periods.map(({ meters }) => meters))).toBe(all.meters)
      expect(sum(finishTimes.map(({ count }) => count))).toBe(timed.count)

      for (const { distance, fastest, average, median } of finishTimes) {
        const times = mine.flatMap((one) => (one.distanceCategory === distance.distanceCategory && one.finishSeconds) || [])
        expect(fastest.seconds).toBe(Math.min(...times))
        expect(average.seconds * times.length).toBeCloseTo(sum(times), 5)
        expect(times.filter((time) => time < median.seconds).length).toBeLessThanOrEqual(times.length / 2)
        expect(times.filter((time) => time > median.seconds).length).toBeLessThanOrEqual(times.length / 2)
      }
    }),
  )
})

test("custom distances group by 0.1 km after the presets, and each time keeps its own distance for the pace", () => {
  const races = [
    race({ distanceMeters: 50000, finishSeconds: 20000 }),
    race({ distanceMeters: 7960, finishSeconds: 2000 }),
    race({ distanceMeters: 8040, finishSeconds: 2101 }),
    race({ distanceCategory: "MARATHON", finishSeconds: 12600 }),
  ]
  expect(statisticsOf(races, [ME], null).finishTimes).toMatchObject([
    { group: "MARATHON" },
    { group: "CUSTOM 8.0 km", fastest: { seconds: 2000, meters: 7960 }, median: { seconds: 2050.5, meters: 8000 } },
    { group: "CUSTOM 50.0 km" },
  ])
})

test("years and months without a race have an empty bar", () => {
  const races = [race({ date: "2007-12-31" }), race({ date: "2004-01-01" })]
  const bars = (year) => statisticsOf(races, [ME], year).periods.map(({ meters }) => meters / 1000)
  expect(bars(null)).toEqual([10, 0, 0, 10])
  expect(bars(2007)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 10])
})

test("a year in which the runner didn't race gives way to all years", () => {
  expect(statisticsOf([race()], [ME], 1999)).toMatchObject({ year: null, all: { count: 1 } })
})

test("a race in the year 23 keeps its bar, without two thousand empty ones", () => {
  const { periods } = statisticsOf([race({ date: "2023-04-02" }), race({ date: "0023-04-02" })], [ME], null)
  expect(periods).toHaveLength(102)
  expect(periods[0]).toEqual({ label: "23", meters: 10000 })
})

test("the chart's scale reaches the tallest bar in at most four whole steps, and its labels don't collide", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e8 }), fc.integer({ min: 1, max: 300 }), (meters, slotWidth) => {
      const { step, stepCount } = scaleFor(meters / 1000)
      expect(step * stepCount).toBeGreaterThanOrEqual(meters / 1000)
      expect([Number.isInteger(step), stepCount <= 4]).toEqual([true, true])
      expect(labelStride(slotWidth, 60) * slotWidth).toBeGreaterThanOrEqual(60)
    }),
  )
})
