import { repairRace, repairRunner } from "@/utils/race/repairText"
import { readRunnerName } from "@/utils/race/runners"
import { raceDetails } from "@testing/races"

test("half an emoji is dropped, and whole ones stay", () => {
  const race = raceDetails({ name: "Run 🎉\uD83C", location: "\uFFFD\uFFFD\uFFFD", notes: "👩‍👧 \uDF89ok" })
  expect(repairRace(race)).toEqual({ ...race, name: "Run 🎉", location: null, notes: "👩‍👧 ok" })
})

test.each(["\u200B", "\u3164 \uFE0F", "\uD83C"])("the runner %j is repaired when stored, and refused when typed", (name) => {
  expect(repairRunner({ name }).name).toBe("Unnamed runner")
  expect(readRunnerName({ id: null, name }, []).problem).toMatch(/required|half of an emoji/)
})

test("an invisible character doesn't make a runner's name another", () => {
  expect(readRunnerName({ id: null, name: "Me\u200B" }, [{ id: "1", name: "Me" }]).problem).toMatch(/already/)
})
