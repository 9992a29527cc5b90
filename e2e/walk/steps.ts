// The parts that commands are made of.
import { expect, test } from "@playwright/test"
import * as fc from "fast-check"
import { drawnPhoto, fourQuarters } from "../support/photos"
import { bestRows, checkScreens, checkWall, rowsInView } from "./checks"
import { clockText, pickFrom } from "./model"

export const picks = fc.nat(999)

/** A fast-check command that starts and ends on the wall, and after which every screen must match the model. */
export const command = (name, choices, act, check = () => true) =>
  fc.record(choices).map((chosen) => ({
    check,
    run: (model, real) =>
      test.step(`${name} ${JSON.stringify(chosen)}`, async () => {
        await act(model, real, chosen)
        model.pruneFilter()
        await checkScreens(model, real)
      }),
  }))

export const hasBibs = (model) => model.races.length > 0

export const tapAll = async (app, names) => {
  for (const name of names) await app.tap(name)
}

export const heading = (page, name) => page.getByRole("heading", { name, exact: true })

export const smallPhoto = (page) => drawnPhoto(page, { width: 320, height: 240 }, fourQuarters)

export const showSomeBibs = async (model, real) => {
  if (model.shown.length > 0) return
  await real.app.tap("Clear filters")
  model.clearFilters()
  await checkWall(model, real)
}

/** Opens one of the tiles in view, or now and then one of the first bests, and gives its race. */
export const openBib = async (model, real, pick, mayUseBests = true) => {
  const { app, page } = real
  await showSomeBibs(model, real)
  let race
  if (mayUseBests && pick % 5 === 0 && model.bests.length > 0) {
    race = pickFrom(model.bests.slice(0, 3), pick)
    await app.tab("Bests")
    await bestRows(page).nth(model.bests.indexOf(race)).tap()
  } else {
    const label = pickFrom((await rowsInView(page)).flat(), pick)
    race = model.races.find((other) => model.tileLabel(other) === label)
    await app.tap(label)
  }
  await expect(heading(page, race.name)).toBeVisible()
  return race
}

/** From a bib's detail, by the app's Back or the browser's. */
export const backToWall = async ({ app, page }, pick = 0) => {
  await (pick % 3 === 1 ? page.goBack() : app.tap("Back"))
  await toWallTab({ app, page })
}

export const toWallTab = async ({ app, page }) => {
  const crash = app.text("ran into a problem", false)
  await page.getByRole("tab", { name: "Wall" }).or(crash).first().waitFor()
  expect(await crash.allTextContents(), "the crash screen").toEqual([])
  if (new URL(page.url()).pathname !== "/") await app.tab("Wall")
}

/** Each part of the race form, filled from a race. */
const FORM_PARTS = {
  name: (app, { name }) => app.fill({ "Race name": name }),
  date: (app, { date, precision }) => app.fill({ Date: date.slice(0, { DAY: 10, MONTH: 7, YEAR: 4 }[precision]) }),
  distance: async (app, { distance }) => {
    await app.tap(distance)
    if (distance === "Custom") await app.fill({ "Custom distance": "10 mi" })
  },
  course: (app, { course }) => app.tap(course),
  seconds: (app, { seconds }) => app.fill({ "Finish time": seconds ? clockText(seconds) : "" }),
  runner: (app, { runner }) => app.tap(runner),
}

export const fillForm = async ({ app, page }, race, parts) => {
  await page.getByRole("heading", { name: /^(Race details|Edit race)$/ }).waitFor()
  for (const part of parts) await FORM_PARTS[part](app, race)
}

/** From the open form to the race's detail. A new race that isn't given its distance takes an earlier one's from Save's question. */
export const saveForm = async ({ app, page }, race, parts = Object.keys(FORM_PARTS)) => {
  await fillForm({ app, page }, race, parts)
  const isNew = await heading(page, "Race details").isVisible()
  await app.tap("Save")
  if (isNew && !parts.includes("distance")) await app.tap(new RegExp(`^${race.distance.replace("Custom", "10 mi")}, as in`))
  await expect(heading(page, race.name)).toBeVisible()
}

/** From the wall to the form of a new bib. */
export const startBib = async ({ app, page }, isPhoto) => {
  await app.tap("Add Bib")
  if (!isPhoto) return tapAll(app, ["Generate bib", "Continue"])
  await app.pickPhoto(await smallPhoto(page))
  await app.tap("Save")
}
