import * as fc from "fast-check"
import { searchBibs } from "@/utils/wall/search"
import { raceDetails } from "@testing/races"

const runners = [
  { id: "me", name: "Me" },
  { id: "lukasz", name: "Łukasz" },
]
const bibOf = (details, runnerId = "me") => ({ ...raceDetails({ date: "2023-04-02", ...details }), runnerId })
const isFound = (bib, search, unit = "KM") => searchBibs([bib], search, runners, unit).length === 1

test("every word must occur, in any of the fields and in any order", () => {
  const bib = bibOf({ name: "Harbour Half", location: "Oslo", notes: "Rain all day", bibNumber: "0042" }, "lukasz")
  const searches = ["harb", "rain  OSLO", "2023 0042 lukasz half", " ", ".*", "harbour sun", "2024", "halfoslo", "null"]
  expect(searches.filter((search) => isFound(bib, search))).toEqual(searches.slice(0, 5))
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
  ["St. John's Fun-Run", "st johns"],
  ["St. John's Fun-Run", "john’s,"],
  ["St. John's Fun-Run", "fun run"],
  ["St. John's Fun-Run", "funrun"],
  ["St Johns Fun Run", "st. john´s fun-run"],
  ["Bay–to–Bay", "bay-to"],
  ["Rock 'n' Roll U.S.A.", "(usa) rock&roll"],
  ["1,000 Islands", "1000"],
  ["1000 Islands", "1,000"],
  ["Run No. 5.", "no.5"],
  ["東京マラソン", "東京"],
  ["서울 마라톤", "서우"],
])("%s is found by %s", (name, search) => expect(isFound(bibOf({ name }), search)).toBe(true))

test("the distance's name, the course and the month count, whatever the race is called", () => {
  const bib = bibOf({ name: "Two Bridges", date: "2010-05-09", distanceCategory: "HALF", courseType: "TRAIL" })
  const searches = ["half marathon", "trail", "may 2010", "half marathon 2010", "half marathon 2019", "road", "june", "10k"]
  expect(searches.filter((search) => isFound(bib, search))).toEqual(searches.slice(0, 4))
  expect(isFound(bibOf({ courseType: "CROSS_COUNTRY" }), "cross country")).toBe(true)
})

test("a race known only by its year has no month", () => {
  const january = (datePrecision) => isFound(bibOf({ date: "2010-01-01", datePrecision }), "january")
  expect(["DAY", "MONTH", "YEAR"].map(january)).toEqual([true, true, false])
})

test("a custom distance is found as it shows, and its point counts", () => {
  const bib = bibOf({ distanceMeters: 42165 })
  expect(["26.2 mi", "26,2", "26.", "262", "42.2"].map((search) => isFound(bib, search, "MI"))).toEqual([
    true,
    true,
    true,
    false,
    false,
  ])
  expect(isFound(bib, "42.2 km", "KM")).toBe(true)
  expect(isFound(bibOf({ bibNumber: "262" }), "26.2")).toBe(false)
})

test("a race is found by its own name, whatever that holds", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (name) => isFound(bibOf({ name }), name)),
    { seed: 1 },
  )
})
