import * as fc from "fast-check"
import { readDistance } from "@/utils/parse/typedDistance"
import { editableDistance } from "@/utils/race/distances"
import { entryOf, raceFormValues, readRaceFields } from "@/utils/race/raceForm"
import { typedSchema } from "@/utils/race/typedSchema"
import { raceDetails } from "@testing/races"

const context = { today: "2027-01-06" }
const valuesOf = (typed) => ({
  ...raceFormValues(undefined, "KM", null),
  name: "Run",
  date: "2023-04-02",
  distanceCategory: "10K",
  isDistancePicked: true,
  ...typed,
})
const read = (typed) => readRaceFields(valuesOf(typed), context)
const entry = (typed) => entryOf(valuesOf(typed), context)

test("a name, a date and a distance are enough", () => {
  expect(entry({})).toEqual({ details: raceDetails({ name: "Run" }), runnerId: null })
})

test("no distance is assumed", () => {
  expect(entry({ distanceCategory: raceFormValues(undefined, "KM", null).distanceCategory })).toBeUndefined()
})

test("a year is stored on its first day", () => {
  expect(entry({ date: "2009" }).details).toMatchObject({ date: "2009-01-01", datePrecision: "YEAR" })
})

test("only a unit that was chosen is kept for the next custom distance", () => {
  const custom = { distanceCategory: "CUSTOM", distanceMeters: "10", distanceUnit: "MI" }
  expect(entry({ ...custom, isUnitPicked: true }).distanceUnit).toBe("MI")
  expect(entry(custom).distanceUnit).toBeUndefined()
})

test("a stored draft keeps its sound values, whatever else it holds", () => {
  expect(typedSchema.parse(valuesOf({}))).toEqual(valuesOf({}))
  const stored = { name: "Run", runnerId: null, date: 7, notes: null, courseType: "SAND", title: "Renamed" }
  expect(typedSchema.parse(stored)).toStrictEqual({ name: "Run", runnerId: null })
  for (const other of [undefined, null, "Run", []]) expect(typedSchema.parse(other)).toEqual({})
})

test("one problem withholds the whole race", () => {
  expect(entry({ placement: "x" })).toBeUndefined()
})

describe("finish time", () => {
  test.each([
    ["0:48:10", 2890],
    ["48:10", 2890],
    [" 00:48:10 ", 2890],
    ["0.48.10", 2890],
    ["4810", 2890],
    ["48.10", 2890],
    ["48,10", 2890],
    ["0 48 10", 2890],
    ["48m10s", 2890],
    ["48'10\"", 2890],
    ["４８：１０", 2890],
    ["٤٨:١٠", 2890],
    ["48:09.1", 2890],
    ["48:10.0", 2890],
    ["1:45:07.6", 6308],
    ["1:45:07,6", 6308],
    ["1.45.07.6", 6308],
    ["14507", 6307],
    ["1h 45m 7s", 6307],
    ["1h45", 6300],
    ["1h45.07", 6307],
    ["1h45,07", 6307],
    ["1:45:07 h", 6307],
    ["1'45'07", 6307],
    ["1h 45’07”", 6307],
    ["1 hour 45 minutes 7 seconds", 6307],
    ["1:45 h", 6300],
    ["3h 45s", 10845],
    ["1h 30s", 3630],
    ["48:10 min", 2890],
    ["48'09\"50", 2890],
    ["48.09,32", 2890],
    ["४८:१०", 2890],
    ["1:5:7", 3907],
    ["75:30", 4530],
    ["45 min", 2700],
    ["28:29:28", 102568],
    ["99:59:59", 359999],
    ["0:00:01", 1],
    ["0:03:45", 225],
    ["", null],
  ])("%j is %j seconds", (finishSeconds, value) => expect(read({ finishSeconds }).finishSeconds.value).toBe(value))

  test.each([
    ["0:00:00", /at least 1 second/],
    ["0", /at least 1 second/],
    ["100:00:00", /at most 99:59:59/],
    ["99:59:59.5", /at most 99:59:59/],
    ["1:61:00", /Minutes go up to 59/],
    ["48:60", /Seconds go up to 59/],
    ["DNF", /H:MM:SS/],
    ["-48:10", /H:MM:SS/],
    ["48.5", /H:MM:SS/],
    ["48.10.5", /H:MM:SS/],
    ["1h457", /H:MM:SS/],
    ["1h45.5", /H:MM:SS/],
    ["1.45 h", /H:MM:SS/],
    ["45", /too fast/],
    ["0:15", /too fast/],
    ["15:00", /too fast/],
    ["1:05.5", /too fast/],
  ])("%j is refused", (finishSeconds, cause) => expect(read({ finishSeconds }).finishSeconds.problem).toMatch(cause))

  test.each(["45", "48.5"])("the refusal of %j says what a number pad can type", (finishSeconds) =>
    expect(read({ finishSeconds }).finishSeconds.problem).toContain("14507 is 1:45:07"),
  )

  const slow = (choices) => ({ reason: expect.stringContaining("hundredths"), choices })
  const over = (distanceMeters, finishSeconds) =>
    read({ distanceCategory: "CUSTOM", distanceMeters, finishSeconds }).finishSeconds

  test.each([
    ["400 m", "59.32", { value: 3572, doubt: slow([60, 3572]) }],
    ["400 m", "5932", { value: 3572, doubt: slow([60, 3572]) }],
    ["800 m", "2.05.32", { value: 7532, doubt: slow([126, 7532]) }],
    ["100 m", "10.45", { value: 645, doubt: slow([11, 645]) }],
    ["5", "17:45:00", { value: 63900, doubt: slow([1065, 63900]) }],
    ["5", "17.45,32", { value: 1066 }],
    ["400 m", "59.72", { value: 60 }],
    ["400 m", "59.3", { value: 60 }],
    ["400 m", "75 s", { value: 75 }],
    ["800 m", "2.05.72", { value: 126 }],
    ["5", "2:45:00", { value: 9900 }],
    ["100 mi", "28:29:28", { value: 102568 }],
  ])("%s in %j is %j", (distance, typed, reading) => expect(over(distance, typed)).toEqual(reading))

  test("a time with hundredths is never taken for sixty times as much without a question", () => {
    const results = fc.tuple(fc.integer({ min: 100, max: 10000 }), fc.integer({ min: 125, max: 340 }), fc.nat(99))
    fc.assert(
      fc.property(
        results,
        fc.constantFrom("::", ":.", ":,", "..", ".,", ",,", ",.", "  ", "", "'\""),
        ([meters, pace, hundredths], [first = "", second = ""]) => {
          const seconds = Math.ceil((meters * pace) / 1000)
          const two = (part) => String(part).padStart(2, "0")
          const whole = seconds < 60 ? seconds : `${Math.floor(seconds / 60)}${first}${two(seconds % 60)}`
          const { value, doubt, problem } = over(`${meters} metres`, `${whole}${second}${two(hundredths)}`)
          expect(problem).toBeUndefined()
          expect(doubt?.choices[0] ?? value).toBe(seconds + Math.sign(hundredths))
        },
      ),
      { seed: 1, numRuns: 500 },
    )
  })

  test("a slow time that is already stored isn't questioned again", () => {
    const stored = raceDetails({ distanceCategory: "5K", finishSeconds: 63900 })
    expect(readRaceFields(raceFormValues(stored, "KM", null), { ...context, stored }).finishSeconds).toEqual({ value: 63900 })
  })

  test("3:45 is no marathon, but is a fine 1500 m", () => {
    expect(read({ finishSeconds: "3:45", distanceCategory: "MARATHON" }).finishSeconds.doubt.choices).toEqual([13500])
    expect(read({ finishSeconds: "3:45", distanceCategory: "CUSTOM", distanceMeters: "1.5" }).finishSeconds.value).toBe(225)
  })
})

describe("custom distance", () => {
  const meters = (distanceMeters, distanceUnit = "KM") =>
    read({ distanceCategory: "CUSTOM", distanceMeters, distanceUnit }).distanceMeters

  test.each([
    ["21,1", "KM", 21100],
    ["21.1", "KM", 21100],
    [" 42,195 ", "KM", 42195],
    ["10", "MI", 16093.44],
    ["1,500", "KM", 1500],
    ["1.500", "MI", 2414.016],
    ["13,1", "MI", 21082.4064],
    [".4", "KM", 400],
    ["500", "KM", 500000],
    ["10 mi", "KM", 16093.44],
    ["50K", "MI", 50000],
    ["1500m", "MI", 1500],
    ["800 m", "KM", 800],
    ["800M", "KM", 800],
    ["10,000 m", "KM", 10000],
    ["10 metres", "KM", 10],
    ["10 miles", "KM", 16093.44],
  ])("%j %s is %d m", (typed, unit, value) => expect(meters(typed, unit)).toEqual({ value }))

  test.each([
    ["0", /more than 0/],
    ["-5", /more than 0/],
    ["501", /at most 500 km/],
    ["10M", /Metres or miles/],
    ["100M", /Metres or miles/],
    ["13.1 m", /Metres or miles/],
    ["1,500 mi", /thousands or a fraction. Enter 1.5,/],
    ["1e3", /plain number/],
    ["", /plain number/],
    ["1.2.3", /plain number/],
  ])("%j is refused", (typed, cause) => expect(meters(typed).problem).toMatch(cause))

  test("miles that are written like the region's thousands are refused", () => {
    expect(meters("1,500", "MI").problem).toMatch(/thousands/)
    expect(readDistance("1.500", "MI", "de").problem).toMatch(/Enter 1,5,/)
  })
})

describe("placement and field size", () => {
  test.each(["1,204", "1.204", "1 204", "1\u202F204", "1’204", "1204th", "1204.", "#1204"])("%j is 1204", (typed) => {
    expect(read({ placement: typed, fieldSize: typed })).toMatchObject({ placement: { value: 1204 }, fieldSize: { value: 1204 } })
  })

  test.each(["58/612", "58 of 612", "58th out of 612", "58 / 612"])("%j gives the field size too", (placement) => {
    expect(entry({ placement }).details).toMatchObject({ placement: 58, fieldSize: 612 })
    expect(entry({ placement, fieldSize: "612" }).details).toMatchObject({ placement: 58, fieldSize: 612 })
    expect(read({ placement, fieldSize: "700" }).fieldSize.problem).toMatch(/another field size, 612/)
  })

  test.each([
    ["51 of 50", /higher than the field size/],
    ["5/x", /whole number/],
    ["5/", /whole number/],
    ["51", /higher than the field size/],
    ["0", /1 or more/],
    ["3.5", /whole number/],
    ["-1", /whole number/],
    ["9".repeat(30), /at most/],
  ])("%j of 50 is refused", (placement, cause) => expect(read({ placement, fieldSize: "50" }).placement.problem).toMatch(cause))
})

describe("text", () => {
  test.each(["Zürich O'Neill 10% <b>", "東京マラソン", "Run 🎉", "🎉".repeat(80)])("the name %j stays as it is", (name) => {
    expect(read({ name: ` ${name} ` }).name).toEqual({ value: name })
  })

  test.each([
    ["   ", /required/],
    ["\u200B\u3164", /required/],
    ["Run \uD83C", /half of an emoji/],
    ["x".repeat(81), /at most 80/],
  ])("the name %j is refused", (name, cause) => {
    expect(read({ name }).name.problem).toMatch(cause)
  })

  test("a bib number keeps its zeros", () => expect(read({ bibNumber: "0042" }).bibNumber.value).toBe("0042"))

  test("notes end at 2,000 characters", () => {
    expect(read({ notes: "n".repeat(2000) }).notes.value).toHaveLength(2000)
    expect(read({ notes: "n".repeat(2001) }).notes.problem).toMatch(/at most/)
  })

  test("a link is trimmed", () =>
    expect(read({ resultsUrl: " HTTPS://Example.org/r?id=7 " }).resultsUrl.value).toBe("HTTPS://Example.org/r?id=7"))

  test.each(["example.org", "ftp://example.org"])("the link %j is refused", (resultsUrl) => {
    expect(read({ resultsUrl }).resultsUrl.problem).toContain("must start with http:// or https://")
  })

  test("a link needs an address", () => expect(read({ resultsUrl: "https://" }).resultsUrl.problem).toMatch(/web address/))
})

test("a race that is opened and saved untouched, in either unit, is exactly as stored", () => {
  const races = fc.record({
    distanceMeters: fc.double({ min: 0.01, max: 500000, noNaN: true }),
    finishSeconds: fc.option(fc.integer({ min: 1, max: 359999 })),
    placement: fc.option(fc.integer({ min: 1, max: 99999 })),
    // A backup may hold a date that the form wouldn't take.
    date: fc.constantFrom("2023-04-02", "2099-12-31", "1896-04-10"),
    datePrecision: fc.constantFrom("DAY", "MONTH", "YEAR"),
  })
  fc.assert(
    fc.property(races, fc.constantFrom("KM", "MI"), fc.constantFrom("KM", "MI"), (given, unit, distanceUnit) => {
      const stored = raceDetails(given)
      const values = {
        ...raceFormValues(stored, unit, null),
        distanceUnit,
        distanceMeters: editableDistance(stored.distanceMeters, distanceUnit),
      }
      expect(entryOf(values, { ...context, stored }).details).toEqual(stored)
    }),
  )
})

test("any text in any field gives a value or a problem", () => {
  const typed = fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[0-9:., /-]{0,12}$/))
  fc.assert(
    fc.property(typed, (text) => {
      const fields = ["name", "date", "distanceMeters", "finishSeconds", "placement", "fieldSize", "resultsUrl"]
      const readings = read({ ...Object.fromEntries(fields.map((field) => [field, text])), distanceCategory: "CUSTOM" })
      for (const { value, problem } of Object.values(readings)) {
        expect(value === undefined).toBe(Boolean(problem))
        expect(value).not.toBeNaN()
        expect(problem ?? "").not.toMatch(/NaN|expected/)
      }
    }),
    { numRuns: 500 },
  )
})
