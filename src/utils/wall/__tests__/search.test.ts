import * as fc from "fast-check"
import { searchBibs } from "@/utils/wall/search"
import { raceDetails } from "@testing/races"

const runners = [
  { id: "me", name: "Me" },
  { id: "lukasz", name: "Łukasz" },
]
const bibOf = (details, runnerId = "me") => ({ ...raceDetails({ date: "2023-04-02", ...details }), runnerId })
const isFound = (bib, search) => searchBibs([bib], search, runners).length === 1

test("every word must occur, in any of the fields and in any order", () => {
  const bib = bibOf({ name: "Harbour Half", location: "Oslo", notes: "Rain all day", bibNumber: "0042" }, "lukasz")
  const searches = ["harb", "rain  OSLO", "2023 0042 lukasz half", " ", "harbour sun", "2024", "halfoslo", "null", ".*"]
  expect(searches.filter((search) => isFound(bib, search))).toEqual(searches.slice(0, 4))
})

test.each([
  ["Zürich", "zurich"],
  ["Zurich", "ZÜRICH"],
  ["Tromsø", "tromso"],
  ["Łódź", "lodz"],
  ["Straßenlauf", "STRASSE"],
  ["İstanbul Yarı", "istanbul yari"],
  ["Μαραθώνιος", "ΜΑΡΑΘΩΝΙΟΣ"],
  ["St Patrick's", "patrick’s"],
  ["東京マラソン", "東京"],
  ["서울 마라톤", "서우"],
])("%s is found by %s", (name, search) => expect(isFound(bibOf({ name }), search)).toBe(true))

test("a race is found by its own name, whatever that holds", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (name) => isFound(bibOf({ name }), name)),
    { seed: 1 },
  )
})
