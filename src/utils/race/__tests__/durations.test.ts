import * as fc from "fast-check"
import { distanceGroup, distanceText, unitOfRegion } from "@/utils/race/distances"
import { readDuration } from "@/utils/parse/typedDuration"
import { durationText, paceText } from "@/utils/race/durations"

test("hours don't wrap", () => expect(durationText(102568)).toBe("28:29:28"))

test("a pace that rounds up carries into the minutes", () => expect(paceText(2998, 10000, "KM")).toBe("5:00 /km"))

test("a marathon in miles", () => {
  expect(distanceText(42195, "MI")).toMatch(/^26.2 mi$/)
  expect(paceText(12600, 42195, "MI")).toBe("8:01 /mi")
})

test("every time that is shown reads back as itself, with or without its colons", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 359999 }), fc.constantFrom(":", ".", ""), (seconds, separator) => {
      expect(readDuration(durationText(seconds).replaceAll(":", separator), 42195).value).toBe(seconds)
    }),
  )
})

test("custom distances group by 0.1 km, apart from the presets", () => {
  const group = (distanceMeters) => distanceGroup({ distanceCategory: "CUSTOM", distanceMeters })
  expect([16049, 16050, 16093.44, 16149, 10000].map(group)).toEqual(
    ["16.0", "16.1", "16.1", "16.1", "10.0"].map((km) => `CUSTOM ${km} km`),
  )
})

test("the first unit follows the region", () =>
  expect(["US", "GB", "DE", null].map(unitOfRegion)).toEqual(["MI", "MI", "KM", "KM"]))
