import { listImages, readRows } from "@testing/browserStorage"
import { centreOf, pinch } from "@testing/touch"
import { expect, test } from "./support/app"

const openFormFromWall = async (app) => {
  await app.tap("Add Bib")
  await app.pickPhoto()
  await app.tap("Save")
  await app.field("Race name").waitFor()
}

const openForm = async (app) => {
  await app.start()
  await openFormFromWall(app)
}

test("problems stand beside their fields, and go when they are mended", async ({ app, page }) => {
  await openForm(app)
  await app.tap("Marathon")
  await app.fill({ "Finish time": "48:10", Placement: "51", "Field size": "50", "Results link": "example.org" })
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

for (const [timezoneId, locale, typed, picked, shown] of [
  ["America/Los_Angeles", "en-US", "January 1, 2023", ["2023", "Jan", "1"], "1/1/2023"],
  ["Pacific/Kiritimati", "de-DE", "31. Dezember 2006", ["2006", "Dez", "31"], "31.12.2006"],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId, locale, hasOwnProfile: true })
    test(`${typed} is picked in three taps, and stays in its year`, async ({ app, page }) => {
      await page.clock.setSystemTime("2027-06-15")
      await openForm(app)
      await app.tap("Open calendar")
      for (const choice of picked) {
        await page.setViewportSize({ width: 390 + choice.length, height: 844 })
        await app.tap(choice)
      }
      await expect(app.field("Date")).toHaveValue(shown)
      await expect(app.text(typed)).toBeVisible()
      await app.fill({ "Race name": "New Year 5K" })
      await app.tap("Save")
      await app.button("Add another").waitFor()
      await app.tap("Back")
      await expect(page.getByTestId(`year-jump-${picked[0]}`)).toBeVisible()
      await expect(app.tiles).toHaveAccessibleName(`New Year 5K, ${typed}`)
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

test("leaving an edit asks first, and neither Discard nor the browser's Forward brings old text back", async ({ app, page }) => {
  await app.startWith({ races: [{}] })
  await app.tiles.tap()
  await app.tap("Edit")
  await app.fill({ "Race name": "Half typed" })
  // The browser's Back is held, so it never finishes.
  page.goBack().catch(() => undefined)
  await app.tap("Keep editing")
  await expect(app.field("Race name")).toHaveValue("Half typed")
  await app.tap("Back")
  await app.tap("Discard")
  await app.tap("Edit")
  await expect(app.field("Race name")).toHaveValue("City 10K")

  await app.fill({ "Race name": "Harbour Half", "Results link": "https://example.org" })
  await app.field("Results link").press("Enter")
  await expect(page.getByRole("heading", { name: "Harbour Half" })).toBeVisible()
  await expect(page).toHaveURL(/bib/)
  await page.goForward()
  await expect(app.field("Race name")).toHaveValue("Harbour Half")
  expect(await readRows(page, "SELECT distanceCategory FROM races")).toEqual([{ distanceCategory: "10K" }])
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

test("an earlier race is entered again with a suggestion, Next, Save and its distance", async ({ app, page }) => {
  const earlier = { name: "Ridge Run", distanceMeters: 16093.44, courseType: "TRAIL", location: "Foxhill" }
  await app.startWith({ races: [{ ...earlier, finishSeconds: 5000, placement: 7 }] })
  await openFormFromWall(app)
  await expect(app.field("Race name")).toBeFocused()
  await page.keyboard.type("rid")
  await app.tap("Ridge Run")
  await page.keyboard.type("May 2009\n13000")
  await app.tap("Save")
  await app.tap("10 mi, as in 2023")
  await app.button("Add another").waitFor()
  const columns = "name, distanceMeters, courseType, location, datePrecision, finishSeconds, placement"
  expect(await readRows(page, `SELECT ${columns} FROM races WHERE date = '2009-05-01'`)).toEqual([
    { ...earlier, datePrecision: "MONTH", finishSeconds: 5400, placement: null },
  ])
  await expect(await app.flip()).toContainText("May 2009")
})

test("Save asks for a distance that nothing gives, and about hundredths", async ({ app, page }) => {
  await openForm(app)
  await app.fill({ "Race name": "Club Night", Date: "2023-04-02", "Finish time": "59.32" })
  await app.tap("Save")
  await page.getByRole("dialog").getByRole("button", { name: "Custom" }).tap()
  await expect(app.field("Custom distance")).toBeFocused()
  await page.keyboard.type("0,4")
  await app.tap("km")
  await app.tap("Save")
  await page.getByRole("button", { name: "0:01:00" }).tap()
  await app.button("Add another").waitFor()
  expect(await readRows(page, "SELECT distanceMeters, finishSeconds FROM races")).toEqual([
    { distanceMeters: 400, finishSeconds: 60 },
  ])

  await app.tap("Back")
  await openFormFromWall(app)
  await app.tap("Custom")
  await page.keyboard.type("8")
  await expect(app.text("8.0 km = 5.0 mi")).toBeVisible()
})

test("a runner is in view and can be added, and a year can be picked alone", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await app.startWith({ races: ["Ada", "Ben", "Cleo", "Dario", "Eve"].map((runner) => ({ runner })) })
  await openFormFromWall(app)
  await expect(app.button("Eve")).toBeInViewport({ ratio: 1 })
  await app.tap("Add runner")
  await app.fill({ Name: "Finn" })
  await app.field("Name").press("Enter")
  await expect(app.button("Finn")).toBeInViewport({ ratio: 1 })

  await app.fill({ "Race name": "Old Town Run" })
  for (const choice of ["Open calendar", "2009", "Just 2009", "Save"]) await app.tap(choice)
  await page.getByRole("dialog").getByRole("button", { name: "5K" }).tap()
  await app.button("Add another").waitFor()
  const query =
    "SELECT runners.name, datePrecision, distanceCategory FROM races JOIN runners ON runners.id = runnerId WHERE date = '2009-01-01'"
  expect(await readRows(page, query)).toEqual([{ name: "Finn", datePrecision: "YEAR", distanceCategory: "5K" }])
})

test("at keyboard height the bib, the guess and a refused field are in view", async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 508 })
  await openForm(app)
  await page.keyboard.type("Comrades Marathon\n2019\n9:75:00")
  await expect(app.button("Enlarge the bib")).toBeInViewport({ ratio: 1 })
  await expect(app.button("Guessed: Marathon · Road")).toBeInViewport({ ratio: 1 })

  await app.tap("Enlarge the bib")
  const enlarged = page.getByTestId("bib-enlarged")
  await enlarged.tap({ trial: true })
  const [x, y] = await centreOf(enlarged)
  const fingers = (spread) => [-spread, spread].map((offset) => [x + offset, y])
  await pinch(page, fingers(30), fingers(90))
  await expect.poll(async () => (await enlarged.boundingBox()).width).toBeGreaterThan(2 * 390)
  await app.tap("Close")
  await expect(app.field("Finish time")).toBeFocused()

  await app.fill({ "Results link": "https://example.org" })
  await app.tap("Guessed: Marathon · Road")
  for (const chip of ["5K", "Custom", "Virtual"]) await expect(app.button(chip)).toBeInViewport({ ratio: 1 })

  await app.tap("Save")
  await expect(app.field("Finish time")).toBeFocused()
  for (const text of ["Finish time", "Minutes go up to 59"]) await expect(app.text(text)).toBeInViewport({ ratio: 1 })
})

test("a double tap on the results link opens it once", async ({ app, page }) => {
  await app.startWith({ races: [{ resultsUrl: "https://example.org/results" }] })
  await app.tiles.tap()
  await app.flip()
  await page.evaluate(() => {
    globalThis.opened = []
    globalThis.open = (address) => void globalThis.opened.push(address)
  })
  const link = page.getByRole("link", { name: "Official results" })
  await link.tap({ trial: true })
  await page.mouse.dblclick(...(await centreOf(link)))
  expect(await page.evaluate(() => globalThis.opened)).toEqual(["https://example.org/results"])
})
