import * as fc from "fast-check"
import JSZip from "jszip"
import { readFileSync } from "node:fs"
import { bestsByRunner } from "@/utils/race/bests"
import { labelledBars, scaleFor } from "@/utils/stats/chartScale"
import { groupNamer } from "@/utils/stats/groupNames"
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
    fc.property(fc.array(anyRace, { maxLength: 60, size: "max" }), fc.constantFrom(null, 2022), (races, year) => {
      const { all, timed, periods, finishTimes } = statisticsOf(races, [ME], year)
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

test("a year in which the runner didn't race stays chosen, and is empty", () => {
  expect(statisticsOf([race()], [ME], 1999)).toMatchObject({ years: [2023, 1999], all: { count: 0 } })
})

test("a race in 1900 keeps its bar, and the empty century is one gap", () => {
  const races = ["2023", "2018", "1900"].map((year) => race({ date: `${year}-04-02` }))
  const labels = statisticsOf(races, [ME], null).periods.map(({ label }) => label)
  expect(labels).toEqual(["1900", "1901–2017", "2018", "2019", "2020", "2021", "2022", "2023"])
})

test("a race without a month counts in its year, but not in January", () => {
  const races = [race({ date: "2009-01-01", datePrecision: "YEAR" }), race({ date: "2009-05-01", datePrecision: "MONTH" })]
  const { all, periods, withoutMonth } = statisticsOf(races, [ME], 2009)
  expect([all.meters, periods[0].meters, periods[4].meters, withoutMonth]).toEqual([20000, 0, 10000, { count: 1, meters: 10000 }])
  expect(statisticsOf(races, [ME], null)).toMatchObject({ periods: [{ meters: 20000 }], withoutMonth: { count: 0 } })
})

describe("the names of custom distances", () => {
  const namesOf = (lengths, unit) => {
    const races = lengths.map((distanceMeters) => race({ distanceMeters }))
    return races.map(groupNamer(races, unit))
  }

  test("add kilometres only where miles would look alike", () => {
    expect(namesOf([8046.72, 8100, 16093.44, 16100], "MI")).toEqual(["5.0 mi (8.0 km)", "5.0 mi (8.1 km)", "10.0 mi", "10.0 mi"])
    expect(namesOf([8046.72, 8100], "KM")).toEqual(["8.0 km", "8.1 km"])
  })

  test("differ between any two neighbouring groups", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 49_000 }), fc.constantFrom("KM", "MI"), (tens, unit) => {
        expect(new Set(namesOf([tens * 10, tens * 10 + 100], unit)).size).toBe(2)
      }),
      { seed: 1, numRuns: 500 },
    )
  })
})

test("the chart's scale reaches the tallest bar in at most four whole steps, and its labels don't collide", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e8 }), fc.integer({ min: 1, max: 300 }), (meters, slotWidth) => {
      const { step, stepCount } = scaleFor(meters / 1000)
      expect(step * stepCount).toBeGreaterThanOrEqual(meters / 1000)
      expect([Number.isInteger(step), stepCount <= 4]).toEqual([true, true])
      const count = 1 + (meters % 70)
      for (const bothEnds of [false, true]) {
        const bars = labelledBars(count, slotWidth, 60, bothEnds)
        expect(bars.filter((bar, index) => (bar - bars[index - 1]) * slotWidth < 60)).toEqual([])
        expect(bars[0]).toBe(0)
        if (bothEnds && bars.length > 1) expect(bars.at(-1)).toBe(count - 1)
      }
    }),
  )
})
