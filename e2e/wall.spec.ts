import { listImages, readRows, removeImage } from "@testing/browserStorage"
import { centreOf, fingerOn } from "@testing/touch"
import { isWallDrawn } from "@testing/wallProbes"
import { expect, test } from "./support/app"
import { applyFilter, expectAtTop, FAMILY, tapYear, tileWidth } from "./support/wall"

const scrollBy = async (page, distance) => {
  await page.mouse.move(...(await centreOf(page.getByTestId("wall"))))
  const scrollTop = () =>
    page.getByTestId("wall").evaluate((wall) => [...wall.querySelectorAll("div")].find((part) => part.scrollTop)?.scrollTop ?? 0)
  const before = await scrollTop()
  await page.mouse.wheel(0, distance)
  await expect.poll(scrollTop).toBe(before + distance)
  await page.waitForFunction(isWallDrawn)
}

/** The labels of the tiles in the row that the wall's top edge cuts. */
const topRow = (page) =>
  page.getByTestId("wall").evaluate((wall) => {
    const { top } = wall.getBoundingClientRect()
    return [...wall.querySelectorAll("[data-testid=bib-tile]")]
      .filter((tile) => tile.getBoundingClientRect().top <= top && tile.getBoundingClientRect().bottom > top)
      .map(({ ariaLabel }) => ariaLabel)
  })

test("5. Personal best switch", async ({ app, page }) => {
  await app.startWith({ races: [{ name: "City 10K", finishSeconds: 2890 }] })
  await expect(app.tiles).toHaveAccessibleName(/personal record/)
  await app.tap("Add Bib")
  await app.pickPhoto()
  await app.saveRace({ "Race name": "Faster 10K", Date: "2024-04-07", "Finish time": "0:46:00" })
  await app.tap("Back")
  await applyFilter(app, "Personal records")
  await expect(app.tiles).toHaveAccessibleName("Faster 10K, April 7, 2024, PR, personal record")
  expect(await readRows(page, "SELECT finishSeconds FROM personalBests")).toEqual([{ finishSeconds: 2760 }])
})

test("a tap puts any year's header at the top on the first try", async ({ app, page }) => {
  await app.startWith(FAMILY)
  for (let step = 0; step < 23; step++) await tapYear(page, 2004 + ((1 + step * 10) % 23))
  await app.tab("Wall")
  await expectAtTop(page, 2026)
})

test("a lone early year is labelled and can be reached", async ({ app, page }) => {
  await app.startWith({
    races: [2004, ...Array.from({ length: 20 }, (_, index) => 2007 + index)].map((year) => ({ date: `${year}-06-01` })),
  })
  await tapYear(page, 2004)
})

test("the header stays pinned, and the strip marks its year, while the wall scrolls", async ({ app, page }) => {
  await app.startWith(FAMILY)
  await scrollBy(page, 300)
  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuenow", "2025")
  const pinned = page.getByTestId("year-header-2025").last()
  await expect(pinned).toContainText("13 races")
  expect((await pinned.boundingBox()).y).toBe((await page.getByTestId("wall").boundingBox()).y)
})

test("a drag from the pinned header scrolls the wall, and a tap on it opens no bib beneath", async ({ app, page }) => {
  await app.startWith(FAMILY)
  await tapYear(page, 2015)
  await scrollBy(page, 60)
  const [x, y] = await centreOf(page.getByTestId("year-header-2015").last())
  await page.touchscreen.tap(x, y)
  await (
    await fingerOn(page)
  ).drag([
    [x, y],
    [x, y + 150],
    [x, y + 152],
  ])
  await expect.poll(async () => Number(await page.getByRole("slider").getAttribute("aria-valuenow"))).toBeGreaterThan(2015)
})

test("a drag scrubs through the years, with a bubble, and the wall follows before the finger lifts", async ({ app, page }) => {
  await app.startWith(FAMILY)
  // After a visit to another screen, which freezes the wall.
  await app.tiles.first().tap()
  await app.tap("Back")
  await page.waitForFunction(isWallDrawn)
  const finger = await fingerOn(page)
  const bubble = page.getByTestId("year-bubble")
  await finger.down(await centreOf(page.getByTestId("year-jump-2026")))
  for (const year of [2006, 2019]) {
    await finger.moveTo(await centreOf(page.getByTestId(`year-jump-${year}`)), 12)
    await expectAtTop(page, year)
    await expect(bubble).toHaveText(`${year}13 races`)
  }
  await expect(bubble).toHaveCSS("opacity", "1")
  await finger.up()
  await expect(bubble).toHaveCSS("opacity", "0")
})

test.describe("on a phone on its side", () => {
  test.use({ viewport: { width: 844, height: 390 } })

  test("45 years thin out, keep both ends, and can be stepped through by keyboard", async ({ app, page }) => {
    await app.startWith({ count: 90, years: 45 })
    expect(await page.getByTestId(/year-jump/).count()).toBeLessThan(16)
    await tapYear(page, 1982)
    const strip = page.getByRole("slider")
    for (const [key, year] of [
      ["ArrowUp", 1983],
      ["ArrowUp", 1984],
      ["Home", 2026],
      ["ArrowDown", 2025],
      ["End", 1982],
    ]) {
      await strip.press(key)
      await expectAtTop(page, year)
    }
  })
})

test("the place is kept after rotation, Detail, another tab and a delete", async ({ app, page }) => {
  await app.startWith(FAMILY)
  await tapYear(page, 2015)
  await scrollBy(page, 120)
  const row = await topRow(page)
  expect(row).toHaveLength(5)
  const expectSameRow = () => expect.poll(() => topRow(page)).toEqual(row)
  const openOlderBib = () => page.getByRole("button", { name: /2014/ }).first().tap()

  for (const size of [
    { width: 844, height: 390 },
    { width: 820, height: 1180 },
    { width: 390, height: 844 },
  ]) {
    const before = await tileWidth(page)
    await page.setViewportSize(size)
    await expect.poll(() => tileWidth(page)).not.toBe(before)
    await expect.poll(() => topRow(page)).toContain(row[0])
  }
  await expectSameRow()

  await openOlderBib()
  await app.tap("Back")
  await expectSameRow()
  await app.tab("Stats")
  await app.tab("Wall")
  await expectSameRow()

  await openOlderBib()
  await app.tap("Delete")
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).tap()
  await expect(page.getByTestId("year-header-2014")).toContainText("12 races")
  await expectSameRow()
})

test("the place is kept when a delete makes the rows step", async ({ app, page }) => {
  await app.startWith({ count: 61, years: 15 })
  await tapYear(page, 2018)
  const width = await tileWidth(page)
  await page.getByRole("button", { name: /2017/ }).first().tap()
  await app.tap("Delete")
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).tap()
  await expectAtTop(page, 2018)
  expect((await tileWidth(page)) / width).toBeCloseTo(5 / 4, 1)
})

test("a new bib is brought into view, and the wall says so if a filter hides it", async ({ app, page }) => {
  await app.startWith(FAMILY)
  const add = async (name) => {
    await app.tap("Add Bib")
    await app.pickPhoto()
    await app.saveRace({ "Race name": name, Date: "2006-05-01" })
    await app.tap("Back")
  }
  await add("Shoebox find")
  await expect(page.getByRole("button", { name: /^Shoebox find/ })).toBeInViewport({ ratio: 1 })
  await applyFilter(app, "Favorites")
  await add("Not a favorite")
  await expect(app.text("“Not a favorite” is saved, but your filters hide it.")).toBeVisible()
  await app.button("Remove filter Favorites").tap({ trial: true })
  await app.tap("Show it")
  await expect(page.getByRole("button", { name: /^Not a favorite/ })).toBeInViewport({ ratio: 1 })
})

test("filters count their matches, combine, and come off one at a time", async ({ app, page }) => {
  await app.startWith({
    races: [
      { name: "Mine", date: "2024-05-01", distanceCategory: "5K" },
      { name: "Hers", date: "2023-05-01", distanceCategory: "5K", runner: "Zoë" },
      { name: "Her long one", date: "2022-05-01", distanceCategory: "HALF", runner: "Zoë" },
    ],
  })
  await app.tap("Filters")
  await app.tap("Zoë")
  await expect(app.text("2 bibs match")).toBeVisible()
  await app.tap("5K")
  await expect(app.text("1 bib matches")).toBeVisible()
  await app.tap("Apply")
  await expect(app.tiles).toHaveAccessibleName("Hers, May 1, 2023, Zoë")
  await expect(page.getByTestId(/year-jump/)).toHaveText(["2023"])

  await app.tap("Remove filter 5K")
  await expect(page.getByTestId(/year-jump/)).toHaveText(["2023", "2022"])
  await applyFilter(app, "2024")
  await expect(app.text("No bibs match")).toBeVisible()
  await app.tap("Clear filters")
  await expect(app.tiles).toHaveCount(3)
})

test("a missing thumbnail is made again, and a missing image shows the race's name", async ({ app, page }) => {
  await app.startWith({ races: [{ name: "Mended" }, { name: "Lost" }] })
  const [mended, lost] = await readRows(page, "SELECT * FROM images ORDER BY rowid")
  for (const name of [mended.thumbnailFileName, lost.thumbnailFileName, lost.fileName]) await removeImage(page, name)
  await app.start()
  await expect(page.getByRole("button", { name: /^Mended/ }).locator("img")).toHaveJSProperty("naturalWidth", 400)
  // Once in place of the picture, and once in the caption.
  await expect(app.text("Lost")).toHaveCount(2)
  expect(await listImages(page)).toHaveLength(4)
})

test("the empty state never flashes while a collection loads", async ({ app, page }) => {
  await app.startWith(FAMILY)
  await page.addInitScript(() => {
    const look = () => (globalThis.sawEmptyWall ||= document.body?.textContent.includes("No bibs") ?? false)
    new MutationObserver(look).observe(document, { subtree: true, childList: true })
  })
  await app.start()
  await page.waitForFunction(isWallDrawn)
  expect(await page.evaluate(() => globalThis.sawEmptyWall)).toBe(false)
})

test("a recycled tile never holds the previous bib's image", async ({ app, page }) => {
  await app.startWith(FAMILY)
  await page.evaluate(() => {
    const owners = new Map()
    globalThis.mixUps = new Set()
    const look = () => {
      for (const image of document.querySelectorAll("[data-testid=bib-tile] img")) {
        if (!image.naturalWidth) continue
        const { ariaLabel } = image.parentElement
        const owner = owners.get(image.currentSrc) ?? ariaLabel
        owners.set(image.currentSrc, owner)
        if (owner !== ariaLabel) globalThis.mixUps.add(ariaLabel)
      }
      requestAnimationFrame(look)
    }
    look()
  })
  for (const year of [2012, 2026, 2019]) {
    await tapYear(page, year)
    await scrollBy(page, 1200)
  }
  expect(await page.evaluate(() => [...globalThis.mixUps])).toEqual([])
})
