import { suggestNames } from "@/utils/race/earlierRaces"
import { followName, guessText, takeSuggestion } from "@/utils/race/followName"
import { raceFormValues } from "@/utils/race/raceForm"
import { raceDetails } from "@testing/races"

const races = [
  { name: "Zürich Lakeside Run 2024", distanceCategory: "5K", runnerId: "kid", location: "Zürich" },
  {
    name: "Zurich Lakeside Run",
    distanceMeters: 16093.44,
    courseType: "TRAIL",
    runnerId: "me",
    location: "Zürich",
    finishSeconds: 5000,
  },
  { name: "Lake Half", distanceMeters: 20000, runnerId: "me" },
  { name: "東京マラソン", distanceCategory: "MARATHON", runnerId: "me" },
].map(raceDetails)

/** The form after each change in turn. */
const after = (...changes) =>
  changes.reduce(
    (before, change) => {
      const values = { ...before, ...(change.choose ? takeSuggestion(change.choose, before, races) : change) }
      return { ...values, ...followName(values, races, "KM") }
    },
    raceFormValues(undefined, "KM", "me"),
  )

test.each([
  ["lake", ["Lake Half", "Zürich Lakeside Run"]],
  ["RUN zur", ["Zürich Lakeside Run"]],
  ["zur 2009", ["Zürich Lakeside Run 2009"]],
  ["マラソン", ["東京マラソン"]],
  ["side", []],
  [" ", []],
])("%j suggests %j", (typed, names) => expect(suggestNames(typed, races)).toEqual(names))

test.each([
  ["12th Lake Loop", "Lake Loop"],
  ["1st Annual Lake Loop", "Lake Loop"],
  ["47. Lake-Lauf 2019", "Lake-Lauf"],
  ["Lakefront Run '19", "Lakefront Run"],
  ["Lake 2018 Classic", "Lake Classic"],
  ["Lake Run (2019)", "Lake Run"],
  ["Lake Run - 2019", "Lake Run"],
  ["2019 - 3rd Lake Run", "Lake Run"],
  ["5th Avenue Lake Mile 2019", "5th Avenue Lake Mile"],
])("%j of 2019 is suggested as %j", (name, suggested) =>
  expect(suggestNames("lake", [raceDetails({ name, date: "2019-05-04" })])).toEqual([suggested]),
)

test.each([
  "5th Avenue Mile",
  "4th of July 5K",
  "49th Parallel Marathon",
  "50th Anniversary Run",
  "1st Responders 5K",
  "1916 Rising 5K",
  "Club 2000 m",
  "Series 2022-2023",
  "2023",
])("%j is suggested whole", (name) => expect(suggestNames(name, [raceDetails({ name })])).toEqual([name]))

test("editions of a race are one suggestion, which keeps the edition that was typed", () => {
  const editions = ["13th Lake Loop", "12ª Lake Loop", "Lake Loop '19"].map((name) => raceDetails({ name }))
  expect(suggestNames("14th lake", editions)).toEqual(["14th Lake Loop"])
})

test("a suggestion fills the course and the location, and never the distance, the date or the result", () => {
  expect(after({ choose: "Zurich Lakeside Run" })).toEqual({
    ...after({ name: "Zurich Lakeside Run" }),
    distanceCategory: null,
    date: "",
    finishSeconds: "",
    courseType: "TRAIL",
    location: "Zürich",
    suggestedLocation: "Zürich",
  })
})

test("the course is that of the runner's own race before another's", () => {
  expect(after({ name: "Zurich Lakeside Run" }, { runnerId: "kid" }).courseType).toBe("ROAD")
})

test("a location stays while a year is typed after its name, and comes back with a mended name", () => {
  const name = "Zurich Lakeside Run"
  const keys = [" ", " 2", " 20", " 202", " 2025", " '2", " '25"].map((rest) => ({ name: name + rest }))
  for (const key of keys) expect(after({ choose: name }, key).location).toBe("Zürich")
  expect(after({ choose: name }, { name: name.slice(0, -1) }, { name }).location).toBe("Zürich")
})

test("what came with a name goes with it", () => {
  expect(after({ choose: "Zurich Lakeside Run" }, { name: "Fun Run" })).toMatchObject({ courseType: "ROAD", location: "" })
})

test.each([
  [{ name: "Comrades Marathon" }, "Marathon · Road"],
  [{ name: "Bay Trail 12K" }, "12 km · Trail"],
  [{ name: "Lake Half", isCoursePicked: true }, "Half marathon"],
  [{ name: "Zurich Lakeside Run" }, "Trail"],
  [{ distanceCategory: "5K", isDistancePicked: true, isCoursePicked: true }, ""],
])("with %j the guess is %j", (values, guess) => expect(guessText(after(values))).toBe(guess))

test("what the person picked or typed stays", () => {
  const picks = { distanceCategory: "HALF", isDistancePicked: true, courseType: "TRACK", isCoursePicked: true, location: "Bern" }
  expect(after(picks, { choose: "Zurich Lakeside Run" }, { name: "Ridge Trail 50K" })).toMatchObject(picks)
})
