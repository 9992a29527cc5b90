import * as fc from "fast-check"
import { newestFirst } from "@/utils/race/bibOrder"
import { chipsOf } from "@/utils/wall/filterChips"
import { filterBibs, isNoStricterThan, NO_FILTER } from "@/utils/wall/wallFilter"
import { layOutWall } from "@/utils/wall/wallLayout"
import { indexAtOffset, offsetOfPlace, offsetShowing, placeAt, placeUnder } from "@/utils/wall/wallPlace"
import { positionAfter, positionAt } from "@/utils/wall/wallPosition"
import { stripLabels, stripScale, touchedYearIndex, yearIndexAt } from "@/utils/wall/yearStrip"
import { inventRaces } from "@testing/races"

const bibsOf = (plan) =>
  inventRaces({ runners: ["a", "b", "c"], ...plan })
    .map((race, index) => ({ ...race, id: String(index), runnerId: race.runner, createdAt: "" }))
    .sort(newestFirst)
const collections = fc
  .record({ count: fc.integer({ min: 1, max: 300 }), years: fc.integer({ min: 1, max: 45 }), seed: fc.nat() })
  .map(bibsOf)
const CORNER = { width: 40, height: 88 }
const PHONE = { width: 330, height: 600, isTablet: false, textScale: 1, coveredCorner: CORNER }
const windows = fc.record({
  width: fc.integer({ min: 220, max: 1300 }),
  height: fc.integer({ min: 200, max: 1200 }),
  isTablet: fc.boolean(),
  textScale: fc.constantFrom(0.85, 1, 1.3, 2),
  coveredCorner: fc.constant(CORNER),
})

test.each([
  [1, 2],
  [6, 2],
  [7, 3],
  [24, 3],
  [25, 4],
  [60, 4],
  [61, 5],
  [5000, 5],
])("%d bibs hang %d to a row, and 2 more on a tablet, with captions at the two largest steps", (count, columns) => {
  const [phone, tablet] = [false, true].map((isTablet) => layOutWall(bibsOf({ count, years: 1 }), { ...PHONE, isTablet }))
  expect([phone, tablet].map(({ cell }) => Math.floor(PHONE.width / cell.width))).toEqual([columns, columns + 2])
  expect([phone, tablet].map(({ items }) => Boolean(items[1].caption))).toEqual([columns <= 3, columns <= 3])
})

test("every bib hangs once, in order, under its own year, in rows that fit and leave no gaps", () => {
  fc.assert(
    fc.property(collections, windows, (bibs, window) => {
      const { items, sections, step, cell, contentHeight } = layOutWall(bibs, window)
      const columns = step + (window.isTablet ? 4 : 2)
      expect(items.flatMap((item) => item.bibs ?? [])).toEqual(bibs)
      expect(new Set(items.map(({ key }) => key)).size).toBe(items.length)
      expect(items.map(({ top }) => top)).toEqual([0, ...items.slice(0, -1).map(({ top, height }) => top + height)])
      expect(cell.width * columns).toBeLessThanOrEqual(window.width)
      expect(contentHeight - window.height).toBeGreaterThanOrEqual(sections.at(-1).top)

      sections.forEach((section, place) => {
        const rows = items.slice(items.indexOf(section) + 1, sections[place + 1] && items.indexOf(sections[place + 1]))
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
      const [first, second] = [layOutWall(bibs, before), layOutWall(bibs, after)]
      const item = first.items[pick % first.items.length]
      const same = second.items.find((other) => (item.bibs ? other.bibs?.includes(item.bibs[0]) : other.year === item.year))
      expect(offsetOfPlace(second, placeAt(first, item.top))).toBe(Math.min(same.top, second.contentHeight - after.height))
    }),
  )
})

test("when the year at the top is deleted, the next older one takes its place", () => {
  const bibs = bibsOf({ count: 100 })
  const before = layOutWall(bibs, PHONE)
  const after = layOutWall(
    bibs.filter(({ date }) => !date.startsWith("2020")),
    PHONE,
  )
  const topOf = (layout, wanted) => layout.sections.find(({ year }) => year === wanted).top
  expect(offsetOfPlace(after, placeAt(before, topOf(before, 2020)))).toBe(topOf(after, 2019))
})

test("any bib can be brought into full view, clear of the pinned header, by no longer a scroll than it takes", () => {
  fc.assert(
    fc.property(collections, windows, fc.nat(), fc.nat(3000), (bibs, window, pick, from) => {
      const layout = layOutWall(bibs, window)
      const bib = bibs[pick % bibs.length]
      const row = layout.items.find((item) => item.bibs?.includes(bib))
      const offset = offsetShowing(layout, bib.id, from)
      expect(row.top - offset).toBeGreaterThanOrEqual(layout.sections[0].height)
      expect(row.top + row.height - offset).toBeLessThanOrEqual(window.height)
      expect(offsetShowing(layout, bib.id, offset)).toBe(offset)
      if (offset > from) expect(offsetShowing(layout, bib.id, offset - 1)).toBe(offset)
      if (offset < from) expect(offsetShowing(layout, bib.id, offset + 1)).toBe(offset)
    }),
  )
})

test("only a bib in the column of the plus button is lifted above it", () => {
  const bibs = bibsOf({ count: 100, years: 1 })
  const layout = layOutWall(bibs, PHONE)
  const bottom = layout.contentHeight - CORNER.height
  expect(bibs.slice(-2).map(({ id }) => bottom - offsetShowing(layout, id, 0))).toEqual([600, 600 - CORNER.height])
})

test("captions grow with the text, and leave the picture its size", () => {
  const [usual, large] = [1, 2].map((textScale) => layOutWall(bibsOf({ count: 5 }), { ...PHONE, textScale }).items[1])
  expect(large.caption.fontSize).toBe(2 * usual.caption.fontSize)
  expect(large.height - large.caption.height).toBe(usual.height - usual.caption.height)
})

test.each([230, 480])("with doubled text on a wall %d wide, captions stand apart and hold more than three letters", (width) => {
  const { caption, cellWidth } = layOutWall(bibsOf({ count: 7 }), { ...PHONE, width, textScale: 2 }).items[1]
  // A space is a quarter of the font's size, and three letters with an ellipsis are about three times it.
  expect((cellWidth - caption.width) / caption.fontSize).toBeGreaterThan(0.4)
  expect(caption.width / caption.fontSize).toBeGreaterThan(3.9)
  expect(caption.fontSize).toBeGreaterThan(17)
})

test("the arrangement outlasts a star, and not a bib's move to another year", () => {
  const bibs = bibsOf({ count: 100, years: 2 })
  const [before, starred, moved] = [{}, { isFavorite: true }, { date: "2027-01-01" }].map(
    (change) => layOutWall([{ ...bibs[0], ...change }, ...bibs.slice(1)], PHONE).arrangement,
  )
  expect([starred === before, moved === before]).toEqual([true, false])
})

describe("the wall's position", () => {
  const bibs = bibsOf({ count: 100 })
  const viewOf = (shown, search = null, filter = NO_FILTER) => ({ layout: layOutWall(shown, PHONE), filter, search })
  const whole = viewOf(bibs)
  const topOf = (wanted) => whole.layout.sections.find(({ year }) => year === wanted).top
  const offsetAfter = (offset, ...views) =>
    views
      .slice(1)
      .reduce((position, view, index) => positionAfter(position, views[index], view), positionAt(views[0].layout, offset)).offset
  const found = viewOf(
    bibs.filter(({ date }) => date.startsWith("2008")),
    "x",
  )

  test.each([
    ["that is opened", [viewOf(bibs, "")], 2015],
    ["that is closed on what it found", [found, whole], 2008],
    ["that is closed on nothing", [found, viewOf([], "xy"), whole], 2015],
    ["that is erased", [found, viewOf([], "xy"), found, viewOf(bibs, "")], 2015],
  ])("from 2015, after a search %s", (_, views, year) => expect(offsetAfter(topOf(2015), whole, ...views)).toBe(topOf(year)))

  test("a filter that nothing passes gives the place back", () => {
    expect(offsetAfter(topOf(2015), whole, viewOf([], null, { ...NO_FILTER, year: 1999 }), whole)).toBe(topOf(2015))
  })

  test("when the oldest five of nine go, the four that remain are in view", () => {
    const nine = bibsOf({ count: 9, years: 5 })
    const [before, after] = [viewOf(nine), viewOf(nine.slice(0, 4))]
    expect(after.layout.rowsHeight).toBeLessThan(PHONE.height)
    expect(offsetAfter(before.layout.sections.at(-1).top, before, after)).toBe(0)
  })

  test("a pinch to smaller tiles at the oldest year fills the screen with the years above", () => {
    const large = { ...whole, layout: layOutWall(bibs, PHONE, 0) }
    const offset = large.layout.sections.at(-1).top
    const place = placeUnder(large.layout, offset, [50, 100])
    expect(positionAfter({ offset, place, raceId: place.bib.id }, large, whole).offset).toBe(
      whole.layout.rowsHeight - PHONE.height,
    )
  })

  test("through a pinch, the bib under the fingers stays in full view", () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true })
    fc.assert(
      fc.property(collections, windows, fc.nat(3), fraction, fraction, fraction, (all, window, step, scrolled, x, y) => {
        const [before, after] = [null, step].map((one) => ({ ...whole, layout: layOutWall(all, window, one) }))
        const offset = Math.round(scrolled * (before.layout.contentHeight - window.height))
        const place = placeUnder(before.layout, offset, [x * window.width, y * window.height])
        const position = positionAfter({ offset, place, raceId: place.bib.id }, before, after)
        const row = after.layout.items.find((item) => item.bibs?.includes(place.bib))
        expect(row.top - position.offset).toBeGreaterThanOrEqual(after.layout.sections[0].height)
        expect(row.top + row.height - position.offset).toBeLessThanOrEqual(window.height)
      }),
      { seed: 1 },
    )
  })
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
        for (const { index, top } of labels) {
          expect([1, size / 2, size - 1].map((y) => touchedYearIndex(scale, labels, top + y))).toEqual([index, index, index])
        }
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

  test("a filter is as wide as another only if it hides none of that one's bibs", () => {
    const filters = fc.record({
      runnerIds: fc.subarray(["a", "b"]),
      year: fc.constantFrom(null, 2024, 2025),
      distanceCategory: fc.constantFrom(null, "10K"),
      favoritesOnly: fc.constant(false),
      recordsOnly: fc.boolean(),
    })
    const bestIds = new Set(bibs.filter((_, index) => index % 2).map(({ id }) => id))
    fc.assert(
      fc.property(filters, filters, (before, after) => {
        const shown = new Set(filterBibs(bibs, after, bestIds))
        expect(isNoStricterThan(after, before)).toBe(filterBibs(bibs, before, bestIds).every((bib) => shown.has(bib)))
      }),
      { seed: 1, numRuns: 300 },
    )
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
