import axe from "axe-core"
import { expect, test } from "./support/app"

const seriousFindings = async (page) => {
  // Dialogs fade in, and contrast is judged as drawn.
  await page.waitForTimeout(500)
  await page.evaluate(axe.source)
  const { violations } = await page.evaluate(() => globalThis.axe.run())
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))
}

test("axe finds nothing serious on any screen", async ({ app, page }) => {
  test.slow()
  const check = async (screen, ...taps) => {
    for (const name of taps) await app.tap(name)
    expect.soft(await seriousFindings(page), screen).toEqual([])
  }

  await app.start()
  await check("empty wall")
  await app.startWith({ count: 70, runners: ["Me", "Zoë"] })
  await check("wall")
  await check("filters", "Filters")
  await check("filtered wall", "Zoë", "Apply")
  await check("share", "Share")
  await check("settings", "Back", "Settings")
  await check("runners", "Runners")
  await app.tap("Back")
  await app.chooseFile("Import backup", "testing/backups/family.zip")
  await app.button("Merge").waitFor()
  await check("import")
  await check("add", "Cancel", "Back", "Add Bib")
  await check("camera", "Camera")
  await check("generate", "Back", "Add Bib", "Generate bib")
  await app.tap("Back")
  await app.tap("Add Bib")
  await app.pickPhoto()
  await check("shape")
  await check("form", "Save")
  await check("form with problems", "Custom", "Save")
  await check("years", "Open calendar")
  await check("days", "2020", "Feb")
  await app.tap("29")
  await app.fill({ "Race name": "Leap Run", "Custom distance": "29", "Results link": "https://example.org" })
  await app.tap("Save")
  await app.button("Add another").waitFor()
  await check("detail")
  await check("back of the bib", "Show race details")
  await check("delete", "Delete")
  await check("banner", "Cancel", "Back")
  for (const tab of ["Bests", "Stats"]) {
    await app.tab(tab)
    await check(tab)
  }
})

test("with reduced motion the bib changes sides at once", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" })
  await app.startWith({ races: [{}] })
  await app.tiles.tap()
  await page.getByTestId("bib-front").evaluate((front) => {
    const side = front.closest("[style*=rotateY]")
    globalThis.angles = new Set()
    const note = () => globalThis.angles.add(/rotateY\((.*?)\)/.exec(side.style.transform)[1])
    new MutationObserver(note).observe(side, { attributeFilter: ["style"] })
  })
  await app.flip()
  await expect.poll(() => page.evaluate(() => [...globalThis.angles].filter((angle) => angle !== "0deg"))).toEqual(["180deg"])
})

test("a crash in a screen shows a way back", async ({ app, page, complaints }) => {
  await app.startWith({ races: [{}] })
  await app.tiles.tap()
  await page.evaluate(() => {
    Intl.DateTimeFormat = function () {
      throw new Error("Broken on purpose")
    }
  })
  await app.tap("Edit")
  await app.tap("Back to the wall")
  await expect(app.tiles).toBeVisible()
  expect(complaints.splice(0).filter((complaint) => !complaint.includes("Broken on purpose"))).toEqual([])
})

test("nothing behind a sheet can be reached, and its title and Close stay while it scrolls", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await app.startWith({ count: 70 })
  await app.tap("Filters")
  await expect(app.button("Settings")).toHaveCount(0)
  await page.keyboard.press("Tab")
  await expect(page.getByRole("dialog").locator(":focus")).toHaveCount(1)

  await app.button("Apply").tap({ trial: true })
  await page.getByRole("dialog").getByRole("group").last().scrollIntoViewIfNeeded()
  await expect(page.getByRole("dialog").getByRole("heading")).toBeInViewport()
  await expect(app.button("Close")).toBeInViewport()
  await app.tap("Close")
  await expect(app.button("Settings")).toBeVisible()
})
