import { suggestNames } from "@/utils/race/earlierRaces"
import { followName, takeSuggestion } from "@/utils/race/followName"
import { entryOf, raceFormValues } from "@/utils/race/raceForm"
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

test("a suggestion fills the distance exactly, the course and the location, and never the date or the result", () => {
  const { details } = entryOf(after({ date: "2025-05-04" }, { choose: "Zurich Lakeside Run" }), { today: "2027-01-06" })
  expect(details).toEqual(
    raceDetails({
      name: "Zurich Lakeside Run",
      date: "2025-05-04",
      distanceMeters: 16093.44,
      courseType: "TRAIL",
      location: "Zürich",
    }),
  )
})

test("an earlier race outranks the name, and the runner's own outranks another's", () => {
  expect(after({ name: "lake half" })).toMatchObject({ distanceCategory: "CUSTOM", distanceMeters: "20", distanceUnit: "KM" })
  expect(after({ name: "Zurich Lakeside Run" }, { runnerId: "kid" })).toMatchObject({
    distanceCategory: "5K",
    courseType: "ROAD",
  })
})

test("what came with a name goes with it", () => {
  expect(after({ choose: "Zurich Lakeside Run" }, { name: "Fun Run" })).toEqual(after({ name: "Fun Run" }))
})

test("what the person picked or typed stays", () => {
  const picks = { distanceCategory: "HALF", isDistancePicked: true, courseType: "TRACK", isCoursePicked: true, location: "Bern" }
  expect(after(picks, { choose: "Zurich Lakeside Run" }, { name: "Ridge Trail 50K" })).toMatchObject(picks)
})
