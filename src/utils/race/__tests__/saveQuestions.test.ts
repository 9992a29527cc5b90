import * as fc from "fast-check"
import { durationText } from "@/utils/race/durations"
import { distanceLabel, distanceValues, followName } from "@/utils/race/followName"
import { entryOf, raceFormValues } from "@/utils/race/raceForm"
import { nextQuestion } from "@/utils/race/saveQuestions"
import { raceDetails } from "@testing/races"

const context = { today: "2027-01-06" }
const races = [
  { name: "Hill Classic", date: "2023-06-01", distanceCategory: "5K", runnerId: "kid" },
  { name: "Hill Classic 2022", date: "2022-06-01", distanceMeters: 12000 },
  { name: "Hill Classic", date: "2021-06-01", distanceMeters: 16093.44 },
  { name: "Hill Classic", date: "2020-06-01", distanceMeters: 12000 },
  { name: "Coast Marathon", date: "2019-06-01", distanceMeters: 89000 },
  { name: "Lake Marathon", date: "2019-05-01", distanceCategory: "5K" },
  { name: "Lake Marathon", date: "2018-07-01", distanceCategory: "HALF" },
  { name: "Harbour Half", date: "2018-06-01", distanceCategory: "HALF" },
].map((given, id) => raceDetails({ id, runnerId: "me", ...given }))

const picked = (distanceCategory) => ({ distanceCategory, isDistancePicked: true })

const valuesOf = (name, finishSeconds, given) => {
  const values = { ...raceFormValues(undefined, "KM", "me"), name, date: "2025-05-04", finishSeconds, ...given }
  return { ...values, ...followName(values, races, "KM") }
}

const ask = (name, time = "", given = {}, answers = {}) => nextQuestion(valuesOf(name, time, given), context, races, answers)

const offers = (...typed) =>
  ask(...typed)?.offers.map((offer) => [distanceLabel(distanceValues(offer, "KM")), offer.date?.slice(0, 4)].join(" ").trim())

describe("the distance", () => {
  test("of each earlier race is offered once, the runner's own first", () => {
    expect(offers("hill classic")).toEqual(["12 km 2022", "10 mi 2021", "5K 2023", "10K", "Half marathon", "Marathon"])
  })

  test("that fits a time too fast for the name comes before other earlier ones", () => {
    expect(offers("Lake Marathon", "1:37:00")).toEqual(["Half marathon 2018", "5K 2019", "Marathon", "10K"])
    expect(offers("Lake Marathon", "52:00")).toEqual(["10K", "5K 2019", "Half marathon 2018", "Marathon"])
  })

  test.each([
    ["Route 66 Run", "", "5K"],
    ["Coast Marathon", "", "89 km 2019"],
    ["Coast Marathon", "1:52:00", "Half marathon"],
    ["City Marathon", "1:27:00", "Half marathon"],
    ["City Marathon", "2:44:59", "Marathon"],
    ["City Marathon", "48:10", "10K"],
    ["Harbour Half", "0:24:30", "5K"],
    ["Harbour Half", "24:30", "5K"],
    ["Harbour Half", "1:09:59", "10K"],
    ["Park 10K", "26:39", "5K"],
    ["Ridge 50K", "2:10:00", "Half marathon"],
    ["Club 400m", "0:00:58", "0.4 km"],
  ])("of %j in %j is asked for, with %j first", (name, time, first) => expect(offers(name, time)[0]).toBe(first))

  test.each([
    ["City Marathon", ""],
    ["City Marathon", "2:45:00"],
    ["Harbour Half", "1:10:00"],
    ["Park 10K", "26:40"],
  ])("of %j in %j follows the name", (name, time) => expect(ask(name, time)).toBeUndefined())

  test("that the runner picked is never questioned", () => {
    expect(ask("Coast Marathon", "1:52:00", picked("MARATHON"))).toBeUndefined()
  })

  test("from a name is never saved unasked at under 2:40 per km, however the time is typed", () => {
    const names = fc.constantFrom("City Marathon", "Bay Half", "Park 5k", "Park 10K", "Ridge 50K", "Coast 10 Mile")
    fc.assert(
      fc.property(names, fc.integer({ min: 1, max: 9000 }), fc.constantFrom(/^0:0?/, /:/g, /^$/), (name, seconds, left) => {
        const time = durationText(seconds).replace(left, "")
        const details = entryOf(valuesOf(name, time), context)?.details
        if (details && !ask(name, time)) expect(details.finishSeconds / details.distanceMeters).toBeGreaterThanOrEqual(0.16)
      }),
      { seed: 1, numRuns: 300 },
    )
  })
})

describe("a time without hours", () => {
  test.each([
    ["Run", "3:28", picked("MARATHON"), ["3:28:00"]],
    ["Run", "105", picked("10K"), ["1:05:00"]],
    ["City Marathon", "3.28", {}, ["3:28:00"]],
    ["City Marathon", "1:20", {}, ["1:20:00"]],
    ["City Marathon", "20:30", {}, ["0:20:30", "20:30:00"]],
    ["Comrades Marathon", "10:45", {}, ["10:45:00", "0:10:45"]],
    ["Moor 100 Miler", "28:29", {}, ["28:29:00", "0:28:29"]],
  ])("for %j, %j with %j is offered as %j", (name, time, given, choices) =>
    expect(ask(name, time, given).choices.map(durationText)).toEqual(choices),
  )

  test("is settled before the distance is checked against it", () => {
    expect(ask("City Marathon", "1:52").about).toBe("time")
    expect(offers("City Marathon", "1:52:00", {}, { seconds: 6720 })[0]).toBe("Half marathon")
  })
})

test("a slow time is asked about once", () => {
  expect(ask("Park 5k", "17:45:00").choices).toEqual([1065, 63900])
  expect(ask("Park 5k", "17:45:00", {}, { seconds: 63900 })).toBeUndefined()
})

describe("a race that is on the wall already", () => {
  const twin = races.at(-1)

  test("is asked about once", () => {
    expect(ask("harbour half 2018", "", { date: twin.date })).toEqual({ about: "twin", twin })
    expect(ask("Harbour Half", "", { date: twin.date }, { twinId: twin.id })).toBeUndefined()
  })

  test.each([{ runnerId: "kid" }, { date: "2018-06-02" }, { date: "June 2018" }, picked("10K"), { name: "Bay Half" }])(
    "is another one with %j",
    (other) => expect(ask("Harbour Half", "", { date: twin.date, ...other })).toBeUndefined(),
  )

  test("is asked about in an edit only if that makes it so", () => {
    const edit = (stored) => nextQuestion(raceFormValues(twin, "KM"), { ...context, stored }, [...races, stored], {})
    expect(edit({ ...twin, id: "second" })).toBeUndefined()
    expect(edit({ ...twin, id: "other", date: "2017-06-01" })).toEqual({ about: "twin", twin })
  })
})
