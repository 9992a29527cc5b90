import { isWallDrawn, landingError } from "@testing/wallProbes"
import { expect } from "./app"

export const expectAtTop = async (page, year) => {
  await page.waitForFunction(isWallDrawn, String(year))
  await expect.poll(() => page.evaluate(landingError, String(year))).toBeLessThanOrEqual(2)
  await expect(page.getByRole("slider", { name: "Year" })).toHaveAttribute("aria-valuenow", String(year))
}

export const tapYear = async (page, year) => {
  await page.getByTestId(`year-jump-${year}`).tap()
  await expectAtTop(page, year)
}

export const applyFilter = async (app, ...choices) => {
  for (const name of ["Filters", ...choices, "Apply"]) await app.tap(name)
}

/** In one step, since a tile may be gone by a second one. */
export const tileWidth = (page) => page.evaluate(() => document.querySelector("[data-testid=bib-tile]").offsetWidth)
