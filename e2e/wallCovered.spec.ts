import { expect, test } from "./support/app"
import { expectAtTop, FAMILY, tapYear } from "./support/wall"

for (const count of [2, 7, 61]) {
  test(`a wall of ${count} loses its last row while covered`, async ({ app, page }) => {
    await app.startWith({ races: Array.from({ length: count }, (_, index) => ({ date: index ? "2023-05-01" : "2022-05-01" })) })
    await page.getByTestId("year-jump-2022").tap()
    await app.tiles.and(page.getByLabel(/2022/)).tap()
    await app.tap("Delete")
    await page.getByRole("dialog").getByRole("button", { name: "Delete" }).tap()
    await expect(page.getByTestId(/year-jump/)).toHaveText(["2023"])
    await expect(app.tiles).toHaveCount(count - 1)
  })
}

test("a wall under the Favorites filter loses a row, and then every row, while covered", async ({ app, page }) => {
  await app.startWith({ races: [2023, 2022].map((year) => ({ date: `${year}-05-01`, isFavorite: true })) })
  for (const name of ["Filters", "Favorites", "Apply"]) await app.tap(name)
  for (const left of [1, 0]) {
    await app.tiles.last().tap()
    await page.getByRole("button", { name: /favorites$/ }).tap()
    await app.tap("Back")
    await expect(app.tiles).toHaveCount(left)
  }
  await app.tap("Clear filters")
  await expect(app.tiles).toHaveCount(2)
})

test("a wall that is covered just after it moved is drawn on the way back", async ({ app, page }) => {
  await app.startWith(FAMILY)
  await tapYear(page, 2015)
  await page.getByTestId("wall").evaluate(async (wall) => {
    const scroller = [...wall.querySelectorAll("div")].find((part) => part.scrollTop)
    scroller.scrollTop += 1
    await new Promise((scrolled) => scroller.addEventListener("scroll", scrolled))
    wall.querySelector("[data-testid=bib-tile][aria-label*='2014']").click()
  })
  await app.tap("Back")
  await expectAtTop(page, 2015)
})
