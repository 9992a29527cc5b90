import * as fc from "fast-check"
import {
  BAND_HEIGHT,
  cellsOf,
  PAGE_SIZES,
  pageFileName,
  pageNumberText,
  planPages,
  SHARE_FORMATS,
} from "@/utils/images/sharePages"

const RUNNERS = ["Me", "Zoë", "Łukasz", "Ann"].map((name) => ({ id: name, name }))
const bibsOf = (count) => Array.from({ length: count }, (_, id) => ({ id, runnerId: "Me", date: "2022-05-01" }))
const anyFormat = fc.constantFrom(...SHARE_FORMATS)

test("every bib is on one page, in order, spread evenly over the fewest pages", () => {
  fc.assert(
    fc.property(fc.nat(300), anyFormat, (count, format) => {
      const bibs = bibsOf(count)
      const pages = planPages(bibs, RUNNERS, format)
      const most = { PORTRAIT: 12, SQUARE: 9 }[format]
      expect(pages.flatMap((page) => page.bibs)).toEqual(bibs)
      expect(pages).toHaveLength(Math.ceil(count / most))
      for (const page of pages) expect([0, 1]).toContain(pages[0].bibs.length - page.bibs.length)
      expect(pages.filter((page) => page.bibs.length === 0 || page.bibs.length > most)).toEqual([])
      expect(pages.map(pageFileName)).toEqual([...new Set(pages.map(pageFileName))].sort())
    }),
  )
})

test("cells lie on the page, below the band, and apart", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 26 }), anyFormat, (count, format) => {
      for (const page of planPages(bibsOf(count), RUNNERS, format)) {
        const cells = cellsOf(page).map((cell) => ({ ...cell, right: cell.left + cell.width, bottom: cell.top + cell.height }))
        const { width, height } = PAGE_SIZES[format]
        expect(cells).toHaveLength(page.bibs.length)
        for (const cell of cells) {
          expect(Math.min(cell.left, cell.top - BAND_HEIGHT, width - cell.right, height - cell.bottom)).toBeGreaterThan(0)
          const touching = cells.filter(
            ({ left, right, top, bottom }) => left < cell.right && right > cell.left && top < cell.bottom && bottom > cell.top,
          )
          expect(touching).toEqual([cell])
        }
      }
    }),
  )
})

test("13 portraits are 7 and 6, centred and reaching their pages' margins", () => {
  const pages = planPages(bibsOf(13), RUNNERS, "PORTRAIT")
  expect(pages.map(({ bibs }) => bibs.length)).toEqual([7, 6])
  for (const cells of pages.map(cellsOf)) {
    const lastRow = cells.filter(({ top }) => top === cells.at(-1).top)
    expect(lastRow[0].left + lastRow.at(-1).left + lastRow[0].width).toBeCloseTo(1080)
    expect([cells[0].left, cells[0].top, lastRow[0].top + lastRow[0].height].map(Math.round)).toEqual([40, 210, 1310])
  }
})

test("pages are numbered, unless there is only one", () => {
  expect(planPages(bibsOf(20), RUNNERS, "SQUARE").map(pageNumberText)).toEqual(["1/3", "2/3", "3/3"])
  expect(planPages(bibsOf(9), RUNNERS, "SQUARE").map(pageNumberText)).toEqual([null])
})

test("the band names the runners and the years of the bibs that are shared", () => {
  const bibs = [
    { runnerId: "Zoë", date: "2024-01-01" },
    { runnerId: "Me", date: "2010-06-01" },
    { runnerId: "Łukasz", date: "2004-12-31" },
  ]
  expect(planPages(bibs, RUNNERS, "SQUARE")).toMatchObject([{ who: "3 runners", when: "2004–2024" }])
  expect(planPages(bibs.slice(0, 1), RUNNERS, "SQUARE")).toMatchObject([{ who: "Zoë", when: "2024" }])
})
