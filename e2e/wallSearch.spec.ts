import { expect, test } from "./support/app"
import { tileWidth } from "./support/wall"

const RACES = [
  { name: "Zürich Marathon", date: "2024-04-21", notes: "Rain all day" },
  { name: "Harbour 10K", date: "2023-05-01", location: "Zürich", runner: "Zoë" },
  ...Array.from({ length: 6 }, (_, index) => ({ name: "Quarry 5K", date: `2022-0${index + 1}-01`, runner: "Łukasz" })),
]

test("the wall, its headers and its strip follow the search, which combines with the filters", async ({ app, page }) => {
  await app.startWith({ races: RACES })
  const width = await tileWidth(page)
  await app.tap("Search")
  await page.keyboard.type("zurich")
  await expect(app.tiles).toHaveCount(2)
  await expect(page.getByTestId(/year-jump/)).toHaveText(["2024", "2023"])
  expect((await tileWidth(page)) / width).toBeCloseTo(3 / 2, 1)

  for (const name of ["Filters", "Zoë"]) await app.tap(name)
  await expect(app.text("1 bib matches “zurich”")).toBeVisible()
  await app.tap("Apply")
  await expect(app.tiles).toHaveAccessibleName(/^Harbour 10K/)
  await app.field("Search bibs").fill("zurich rain")
  await expect(app.text("Your filters hide what the search found.")).toBeVisible()
  await app.tap("Clear filters")
  await expect(app.tiles).toHaveCount(8)
  await expect(app.button("Search")).toBeVisible()
})

test("closing a search stays at the year that it found", async ({ app, page }) => {
  await app.startWith({ count: 60 })
  const oldest = await page
    .getByTestId(/year-jump/)
    .last()
    .textContent()
  await app.tap("Search")
  await page.keyboard.type(oldest)
  await expect(page.getByTestId(/year-jump/).last()).toHaveText(oldest)
  await expect.poll(() => app.tiles.count()).toBeLessThan(15)
  await app.tap("Close search")
  await expect(page.getByTestId(`year-header-${oldest}`).first()).toBeInViewport()
})

test("on a small phone on its side with doubled text, the search and Detail's flip are readable", async ({ app, page }) => {
  await page.setViewportSize({ width: 568, height: 320 })
  await page.addInitScript(() =>
    addEventListener("readystatechange", () => (document.documentElement.style.fontSize = "200%"), true),
  )
  await app.startWith({ races: RACES })
  for (const name of ["Filters", "Zoë", "Apply", "Search"]) await app.tap(name)
  await expect(app.field("Search bibs")).toHaveCSS("font-size", "32px")
  expect((await app.field("Search bibs").boundingBox()).width).toBeGreaterThan(200)
  await app.tap("Remove filter Zoë")
  await app.tiles.first().tap()
  expect((await app.text("Details").boundingBox()).height).toBeLessThan(2 * 28)
})

test.describe("on a small phone", () => {
  test.use({ viewport: { width: 320, height: 568 } })

  test("Filters and Search stay in view beside many chips, and an arrow leads to the rest", async ({ app }) => {
    await app.startWith({ races: RACES })
    for (const name of ["Filters", "Me", "Zoë", "Łukasz", "Apply", "More filters"]) await app.tap(name)
    await expect(app.button("Remove filter Me")).not.toBeInViewport({ ratio: 1 })
    for (const name of ["Filters", "Search"]) await expect(app.button(name)).toBeInViewport({ ratio: 1 })
  })
})
