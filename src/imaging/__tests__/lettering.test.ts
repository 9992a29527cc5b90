import { Skia } from "@shopify/react-native-skia"
import * as fc from "fast-check"
import { drawOffscreen, withSkia } from "@/imaging/canvas"
import { generatedContentOf } from "@/imaging/generatedBib"
import { drawLettering } from "@/imaging/lettering"
import { testFonts } from "@testing/fonts"
import { raceDetails } from "@testing/races"

/** The lines that CanvasKit is asked to draw, in a box like a generated bib's. */
const linesOf = (text) => {
  let lines
  withSkia((hold) =>
    drawOffscreen({ width: 1, height: 1 }, hold, (canvas) => {
      jest.spyOn(canvas.ref, "drawParagraph").mockImplementation((paragraph) => {
        lines = paragraph.getLineMetrics().map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex).trim())
      })
      const box = Skia.XYWHRect(0, 0, 1340, 790)
      drawLettering(canvas, { text, box, color: "black", size: 250, mostLines: 5, isBold: true }, testFonts())
    }),
  )
  return lines
}

test("the longest word decides the size", () => {
  expect(linesOf("Philadelphia Half")).toEqual(["Philadelphia", "Half"])
  expect(linesOf("Rennsteiglaufsupermarathon")).toEqual(["Rennsteiglaufsupermarathon"])
})

test("no name of up to 80 letters has a word broken", () => {
  const names = fc
    .array(fc.stringMatching(/^[A-Za-z]{1,40}$/, { size: "max" }), { minLength: 1, maxLength: 8 })
    .map((words) => words.join(" ").slice(0, 80).trim())
  fc.assert(
    fc.property(names, (name) => expect(linesOf(name).join(" ")).toBe(name)),
    { seed: 1, numRuns: 200 },
  )
})

test.each([
  ["DAY", "May 1, 2009"],
  ["MONTH", "May 2009"],
  ["YEAR", "2009"],
])("a generated bib prints a date known to the %s as %s", (datePrecision, printed) => {
  const race = raceDetails({ date: "2009-05-01", datePrecision })
  expect(generatedContentOf(race, "CLASSIC", "KM").footer).toBe(`${printed}  ·  10K`)
})
