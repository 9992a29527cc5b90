import * as fc from "fast-check"
import { newestFirst } from "@/utils/race/bibOrder"
import { chipsOf } from "@/utils/wall/filterChips"
import { filterBibs, NO_FILTER } from "@/utils/wall/wallFilter"
import { columnsFor, layOutWall } from "@/utils/wall/wallLayout"
import { indexAtOffset, offsetOfPlace, offsetShowing, placeAt } from "@/utils/wall/wallPlace"
import { stripLabels, stripScale, yearIndexAt } from "@/utils/wall/yearStrip"
import { inventRaces } from "@testing/races"

const bibsOf = (plan) =>
  inventRaces({ runners: ["a", "b", "c"], ...plan })
    .map((race, index) => ({ ...race, id: String(index), runnerId: race.runner, createdAt: "" }))
    .sort(newestFirst)
const collections = fc
  .record({ count: fc.integer({ min: 1, max: 300 }), years: fc.integer({ min: 1, max: 45 }), seed: fc.nat() })
  .map(bibsOf)
const windows = fc.record({
  width: fc.integer({ min: 220, max: 1300 }),
  height: fc.integer({ min: 200, max: 1200 }),
  isTablet: fc.boolean(),
  textScale: fc.constantFrom(0.85, 1, 1.3, 2),
  bottomRoom: fc.constant(88),
})
const layOut = (bibs, window) => layOutWall(bibs, bibs.length, window)

test.each([
  [1, 2],
  [6, 2],
  [7, 3],
  [24, 3],
  [25, 4],
  [60, 4],
  [61, 5],
  [5000, 5],
])("%d bibs hang %d to a row, and 2 more on a tablet", (count, columns) => {
  expect([columnsFor(count, false), columnsFor(count, true)]).toEqual([columns, columns + 2])
})

test("every bib hangs once, in order, under its own year, in rows that fit and leave no gaps", () => {
  fc.assert(
    fc.property(collections, windows, (bibs, window) => {
      const { items, sections, columns, cell, contentHeight } = layOut(bibs, window)
      expect(items.flatMap((item) => item.bibs ?? [])).toEqual(bibs)
      expect(new Set(items.map(({ key }) => key)).size).toBe(items.length)
      expect(items.map(({ top }) => top)).toEqual([0, ...items.slice(0, -1).map(({ top, height }) => top + height)])
      expect(cell.width * columns).toBeLessThanOrEqual(window.width)
      expect(contentHeight - window.height).toBeGreaterThanOrEqual(sections.at(-1).top)

      sections.forEach((section, place) => {
        const rows = items.slice(section.index + 1, sections[place + 1]?.index)
        const ofYear = bibs.filter(({ date }) => date.startsWith(section.key))
        expect(rows.flatMap((row) => row.bibs)).toEqual(ofYear)
        expect(rows.map((row) => row.bibs.length)).toEqual(rows.map((_, row) => Math.min(columns, ofYear.length - row * columns)))
        expect(section).toMatchObject({ count: ofYear.length, meters: ofYear.reduce((sum, bib) => sum + bib.distanceMeters, 0) })
        expect(indexAtOffset(sections, section.top)).toBe(place)
      })
    }),
    { numRuns: 40 },
  )
})

test("a change of window keeps the same bib or year at the top, as far as the wall can scroll", () => {
  fc.assert(
    fc.property(collections, windows, windows, fc.nat(), (bibs, before, after, pick) => {
      const [first, second] = [layOut(bibs, before), layOut(bibs, after)]
      const item = first.items[pick % first.items.length]
      const same = second.items.find((other) => (item.bibs ? other.bibs?.includes(item.bibs[0]) : other.year === item.year))
      expect(offsetOfPlace(second, placeAt(first, item.top), after.height)).toBe(
        Math.min(same.top, second.contentHeight - after.height),
      )
    }),
  )
})

test("when the year at the top is deleted, the next older one takes its place", () => {
  const window = { width: 330, height: 600, isTablet: false, textScale: 1, bottomRoom: 88 }
  const bibs = bibsOf({ count: 100 })
  const before = layOut(bibs, window)
  const after = layOut(
    bibs.filter(({ date }) => !date.startsWith("2020")),
    window,
  )
  const topOf = (layout, wanted) => layout.sections.find(({ year }) => year === wanted).top
  expect(offsetOfPlace(after, placeAt(before, topOf(before, 2020)), 600)).toBe(topOf(after, 2019))
})

test("any bib can be brought into full view, clear of the pinned header", () => {
  fc.assert(
    fc.property(collections, windows, fc.nat(), fc.nat(3000), (bibs, window, pick, from) => {
      const layout = layOut(bibs, window)
      const bib = bibs[pick % bibs.length]
      const row = layout.items.find((item) => item.bibs?.includes(bib))
      const offset = offsetShowing(layout, bib.id, from, window.height)
      expect(row.top - offset).toBeGreaterThanOrEqual(layout.sections[0].height)
      expect(row.top + row.height - offset).toBeLessThanOrEqual(window.height)
    }),
  )
})

test("the strip's labels never touch, keep both ends and the current year, and every year can be reached", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 80 }),
      fc.integer({ min: 160, max: 1100 }),
      fc.constantFrom(20, 32),
      fc.nat(),
      (count, height, size, pick) => {
        const scale = stripScale(count, height, size)
        const current = pick % count
        const labels = stripLabels(scale, current)
        expect(labels.map(({ index }) => index)).toEqual(expect.arrayContaining([0, current, count - 1]))
        labels.slice(1).forEach(({ top }, place) => expect(top - labels[place].top).toBeGreaterThan(size - 0.01))
        expect(labels.at(-1).top + size).toBeLessThan(height + 0.01)
        if (count * size <= height) expect(labels).toHaveLength(count)

        const reached = new Set(Array.from({ length: height }, (_, y) => yearIndexAt(scale, y)))
        expect(reached.size).toBe(count)
        labels
          .filter(({ index }) => index !== current)
          .forEach(({ index, top }) => expect(yearIndexAt(scale, top + size / 2)).toBe(index))
      },
    ),
    { numRuns: 300 },
  )
})

describe("filters", () => {
  const bibs = bibsOf({ count: 300, years: 3 })

  test("groups combine with AND, and runners with OR", () => {
    const shown = filterBibs(bibs, { ...NO_FILTER, runnerIds: ["a", "c"], year: 2025, distanceCategory: "10K" }, new Set())
    expect(shown).toEqual(
      bibs.filter((bib) => bib.runner !== "b" && bib.date.startsWith("2025") && bib.distanceCategory === "10K"),
    )
    expect(shown.length).toBeGreaterThan(5)
  })

  test("records with a year are the all-time bests that were run in that year", () => {
    const bestIds = new Set([bibs[0].id, bibs.at(-1).id])
    expect(filterBibs(bibs, { ...NO_FILTER, recordsOnly: true, year: 2024 }, bestIds)).toEqual([bibs.at(-1)])
  })

  test("each chip removes its own part and no other", () => {
    const filter = { runnerIds: ["a", "b"], year: 2025, distanceCategory: "HALF", favoritesOnly: true, recordsOnly: true }
    const runners = [
      { id: "a", name: "Me" },
      { id: "b", name: "Zoë" },
    ]
    const labels = ["Me", "Zoë", "2025", "Half marathon", "Favorites", "Personal records"]
    expect(chipsOf(filter, runners).map(({ without }) => chipsOf(without, runners).map(({ label }) => label))).toEqual(
      labels.map((removed) => labels.filter((label) => label !== removed)),
    )
  })
})
