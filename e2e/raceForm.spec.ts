import { listImages, readRows } from "@testing/browserStorage"
import { centreOf } from "@testing/touch"
import { expect, test } from "./support/app"

const openForm = async (app) => {
  await app.start()
  await app.tap("Add Bib")
  await app.pickPhoto()
  await app.tap("Save")
  await app.field("Race name").waitFor()
}

test("problems stand beside their fields, and go when they are mended", async ({ app, page }) => {
  await openForm(app)
  await app.tap("Marathon")
  await app.fill({ "Finish time": "3:45", Placement: "51", "Field size": "50", "Results link": "example.org" })
  await app.tap("Save")
  for (const problem of [
    "Race name is required",
    "Date is required",
    "as H:MM:SS",
    "higher than the field size",
    "must start with http://",
  ]) {
    await expect(app.text(problem, false)).toBeVisible()
  }
  await expect(app.field("Race name")).toBeFocused()

  await app.fill({ "Race name": "Berlin", Date: "9/24/2006", "Finish time": "34500", "Field size": "1,204", "Results link": "" })
  await expect(app.text("September 24, 2006")).toBeVisible()
  await expect(app.text("3:45:00 · 8:35 /mi")).toBeVisible()
  await expect(app.text(/is required|higher than|must start/)).toHaveCount(0)
  await app.tap("Save")
  await app.button("Add another").waitFor()
  expect(await readRows(page, "SELECT date, finishSeconds, fieldSize FROM races")).toEqual([
    { date: "2006-09-24", finishSeconds: 13500, fieldSize: 1204 },
  ])
})

for (const [timezoneId, locale, typed, picked, day] of [
  ["America/Los_Angeles", "en-US", "January 1, 2023", ["2023", "Jan", "1"], "2023-01-01"],
  ["Pacific/Kiritimati", "de-DE", "31. Dezember 2006", ["2006", "Dez", "31"], "2006-12-31"],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId, locale })
    test(`${day} is picked in three taps, and stays in its year`, async ({ app, page }) => {
      await page.clock.setSystemTime("2027-06-15")
      await openForm(app)
      await app.tap("Open calendar")
      for (const choice of picked) {
        await page.setViewportSize({ width: 390 + choice.length, height: 844 })
        await app.tap(choice)
      }
      await expect(app.field("Date")).toHaveValue(day)
      await expect(app.text(typed)).toBeVisible()
      await app.fill({ "Race name": "New Year" })
      await app.tap("Save")
      await app.button("Add another").waitFor()
      await app.tap("Back")
      await expect(page.getByTestId(`year-jump-${picked[0]}`)).toBeVisible()
      await expect(app.tiles).toHaveAccessibleName(`New Year, ${typed}`)
    })
  })
}

test("a double tap saves once, and the finished flow can't be returned to", async ({ app, page }) => {
  await openForm(app)
  await app.fill({ "Race name": "City 10K", Date: "2023-04-02" })
  await page.mouse.dblclick(...(await centreOf(app.button("Save"))))
  await app.button("Add another").waitFor()
  expect(await readRows(page, "SELECT name FROM races")).toHaveLength(1)
  await page.goBack()
  await expect(app.tiles).toBeVisible()
})

test("leaving with unsaved work asks first", async ({ app, page }) => {
  await openForm(app)
  await app.fill({ "Race name": "Half typed" })
  // The browser's Back is held, so it never finishes.
  page.goBack().catch(() => undefined)
  await app.tap("Keep editing")
  await expect(app.field("Race name")).toHaveValue("Half typed")
  await app.tap("Back")
  await app.tap("Discard")
  await expect(page.getByTestId("shape-photo")).toBeVisible()
})

test("a full disk says Not enough space, and keeps the form and the photo", async ({ app, page, origin, context }) => {
  await openForm(app)
  await app.fill({ "Race name": "City 10K", Date: "2023-04-02" })
  const session = await context.newCDPSession(page)
  await session.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: 1 })
  await app.tap("Save")
  await expect(app.text("Not enough space")).toBeVisible()
  await expect(app.field("Race name")).toHaveValue("City 10K")

  await session.send("Storage.overrideQuotaForOrigin", { origin })
  await app.tap("Save")
  await app.button("Add another").waitFor()
  await expect.poll(() => listImages(page)).toHaveLength(3)
})

test("10 miles stay 10 miles through an edit in km", async ({ app, page }) => {
  await app.startWith({ races: [{ distanceMeters: 16093.44 }] })
  await app.tiles.tap()
  await app.tap("Edit")
  await expect(app.field("Custom distance")).toHaveValue("16.093")
  await app.fill({ "Race name": "Ten Mile" })
  await app.tap("Save")
  await expect(page.getByRole("heading", { name: "Ten Mile" })).toBeVisible()
  expect(await readRows(page, "SELECT distanceMeters FROM races")).toEqual([{ distanceMeters: 16093.44 }])
})

test("the shape can be adjusted from the form without losing what was typed", async ({ app }) => {
  await openForm(app)
  await app.fill({ "Race name": "Half typed" })
  await app.tap("Adjust shape")
  await app.tap("Rotate")
  await app.tap("Save")
  await expect(app.field("Race name")).toHaveValue("Half typed")
})

test("the second tap of a double tap doesn't press the next screen's button", async ({ app, page }) => {
  await app.start()
  await app.tap("Add Bib")
  await app.tap("Generate bib")
  await app.fill({ "Race name": "Lost bib", Date: "2019-06-21" })
  await app.button("Continue").tap({ trial: true })
  const spot = await centreOf(app.button("Continue"))
  // With the clock stopped, the second tap is quick however slow the machine is.
  await page.clock.setFixedTime(Date.now())
  await page.evaluate(() => {
    const startTimer = globalThis.setTimeout
    globalThis.setTimeout = (run, wait) => (wait > 300 ? 0 : startTimer(run, wait))
  })
  await page.touchscreen.tap(...spot)
  await app.button("Save").waitFor()
  await page.touchscreen.tap(...spot)
  await page.waitForTimeout(1500)
  expect(await readRows(page, "SELECT name FROM races")).toEqual([])
})
