import { isWallDrawn } from "@testing/wallProbes"
import { expect, test } from "./support/app"

test("the wall and a bib open without Skia, and a screen that draws waits for it", async ({ app, page }) => {
  await app.startWith({ races: [{ style: "NIGHT" }] })
  let letSkiaLoad
  const allowed = new Promise((resolve) => (letSkiaLoad = resolve))
  await page.route(/canvaskit.*\.wasm/, (route) => allowed.then(() => route.continue()))
  await app.start()
  await page.waitForFunction(isWallDrawn)

  await app.tiles.tap()
  await expect(page.getByRole("heading", { name: "City 10K" })).toBeVisible()
  await app.tap("Back")
  await app.tap("Share")
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible()
  letSkiaLoad()
  await expect(page.getByRole("img", { name: /1 bib/ })).toBeVisible()
})
