import { pinch } from "@testing/touch"
import { isWallDrawn, landingError } from "@testing/wallProbes"
import { expect } from "./app"

export const FAMILY = { count: 300, years: 23, runners: ["Me", "Zoë", "Łukasz"] }

export const expectAtTop = async (page, year) => {
  await page.waitForFunction(isWallDrawn, String(year))
  await expect.poll(() => page.evaluate(landingError, String(year))).toBeLessThanOrEqual(2)
  await expect(page.getByRole("slider", { name: "Year" })).toHaveAttribute("aria-valuenow", String(year))
}

export const tapYear = async (page, year) => {
  await page.getByTestId(`year-jump-${year}`).tap()
  await expectAtTop(page, year)
}

/** Two fingers, one above the other, make the tiles larger by that many steps, or smaller. */
export const pinchWall = (page, steps, [x, y]) => {
  const [near, apart] = [20, 20 * 1.45 ** Math.abs(steps)].map((reach) => [-reach, reach].map((offset) => [x, y + offset]))
  return steps > 0 ? pinch(page, near, apart) : pinch(page, apart, near)
}

export const applyFilter = async (app, ...choices) => {
  for (const name of ["Filters", ...choices, "Apply"]) await app.tap(name)
}

/** In one step, since a tile may be gone by a second one. */
export const tileWidth = (page) => page.evaluate(() => document.querySelector("[data-testid=bib-tile]").offsetWidth)
