// What came after release 1.0.0: search, the pinch, leafing, zoom, suggestions, vague dates and drafts.
import { expect } from "@playwright/test"
import * as fc from "fast-check"
import { centreOf } from "@testing/touch"
import { detailOn } from "../support/detail"
import { pinchWall } from "../support/wall"
import { checkWall, rowsInView } from "./checks"
import { dateText, distanceName, pickFrom, raceIdeas, yearOf } from "./model"
import {
  backToWall,
  command,
  hasBibs,
  heading,
  openBib,
  picks,
  saveForm,
  showSomeBibs,
  smallPhoto,
  startBib,
  tapAll,
} from "./steps"

const expectInView = (model, page, race) =>
  expect.poll(async () => (await rowsInView(page)).flat()).toContain(model.tileLabel(race))

/** Back on the wall after a save, the bib is in view, or the wall offers to show it. */
const findSavedBib = async (model, real, race) => {
  await backToWall(real)
  if (!model.shown.includes(race)) {
    await real.app.tap("Show it")
    model.clearFilters()
  }
  await expectInView(model, real.page, race)
}

const search = (isByName) =>
  command(
    `search by ${isByName ? "name" : "distance, course or month"}`,
    { pick: picks },
    async (model, { app }, { pick }) => {
      const race = pickFrom(model.races, pick)
      if (!(await app.field("Search bibs").isVisible())) await app.tap("Search")
      const byName = [race.name.slice(0, 4), "ZURICH", "st johns", "john’s, run", `${yearOf(race)} run`, race.runner, "nowhere"]
      const byFacts = [
        `${distanceName(race)} ${yearOf(race)}`,
        race.course,
        dateText({ ...race, precision: "MONTH" }, "long"),
        "161",
      ]
      model.search = pickFrom(isByName ? byName : byFacts, pick)
      await app.field("Search bibs").fill(model.search)
    },
    hasBibs,
  )

const closeSearch = command(
  "close the search",
  {},
  async (model, { app }) => {
    await app.tap("Close search")
    model.search = ""
  },
  (model) => model.search !== "",
)

const pinch = command(
  "pinch the wall",
  { steps: fc.constantFrom(-2, -1, 1, 2), pick: picks },
  async (model, real, { steps, pick }) => {
    await showSomeBibs(model, real)
    // The middle row is clear of the pinned header, and the first two columns of the "+".
    const rows = await rowsInView(real.page)
    const label = pickFrom(rows[(rows.length - 1) >> 1].slice(0, 2), pick)
    await real.app.button(label).tap({ trial: true })
    await pinchWall(real.page, steps, await centreOf(real.app.button(label)))
    model.pinched = { step: Math.min(3, Math.max(0, model.step - steps)), under: model.narrowing }
    await checkWall(model, real)
    expect((await rowsInView(real.page)).flat()).toContain(label)
  },
  hasBibs,
)

const leaf = command(
  "leaf and zoom",
  { pick: picks, turns: fc.array(fc.constantFrom(1, 1, 1, -1), { minLength: 1, maxLength: 3 }) },
  async (model, real, { pick, turns }) => {
    let race = await openBib(model, real, pick, false)
    const detail = await detailOn(real.page)
    for (const turn of turns) {
      await detail.swipe(turn)
      race = model.shown[model.shown.indexOf(race) + turn] ?? race
      await expect(heading(real.page, race.name)).toBeVisible()
    }
    await detail.pinch(3)
    await expect.poll(detail.scale).toBeGreaterThan(1.2)
    await backToWall(real, pick)
    await expectInView(model, real.page, race)
  },
  hasBibs,
)

const addAgain = command(
  "add an earlier race again, known by its year or month",
  { idea: raceIdeas, pick: picks, precision: fc.constantFrom("YEAR", "MONTH") },
  async (model, real, { idea, pick, precision }) => {
    const { name } = pickFrom(model.races, pick)
    const [{ distance, course, runner }] = model.races
      .filter((race) => race.name === name)
      .sort((one, other) => other.date.localeCompare(one.date))
    const race = model.add({ ...idea, distance, course }, { name, runner, precision, isFavorite: false })
    await startBib(real, true)
    await real.app.tap(runner)
    await real.app.fill({ "Race name": name.toLowerCase() })
    await real.app.tap(name)
    await saveForm(real, race, ["date", "seconds"])
    await findSavedBib(model, real, race)
  },
  hasBibs,
)

const pickSeveral = command(
  "pick three photos, save one and leave the next half typed",
  { idea: raceIdeas },
  async (model, real, { idea }) => {
    const { app, page } = real
    const photo = await smallPhoto(page)
    await app.tap("Add Bib")
    await app.pickPhoto([photo, photo, photo])
    await app.tap("Save")
    const race = model.add(idea, { isFavorite: false })
    await saveForm(real, race)
    await app.tap("Next bib")
    await heading(page, "Bib 2 of 3").waitFor()
    await app.tap("Save")
    const typedName = `Half typed ${model.namesGiven}`
    await app.fill({ "Race name": typedName })
    await app.tap("Back")
    await heading(page, "Bib 2 of 3").waitFor()
    await tapAll(app, ["Back", "Finish later"])
    model.waiting.push(typedName, "")
    await heading(page, race.name).waitFor()
    await findSavedBib(model, real, race)
  },
)

const isWaiting = (model) => model.waiting.length > 0

const continueDraft = command(
  "continue a draft",
  { idea: raceIdeas, afterRestart: fc.boolean() },
  async (model, real, { idea, afterRestart }) => {
    if (afterRestart) {
      await real.app.start()
      model.clearFilters()
      await checkWall(model, real)
    }
    await real.app.tap("Continue")
    await real.page.getByTestId("shape-photo").waitFor()
    await real.app.tap("Save")
    await expect(real.app.field("Race name")).toHaveValue(model.waiting.shift())
    const race = model.add(idea, { isFavorite: false })
    await saveForm(real, race)
    await findSavedBib(model, real, race)
  },
  isWaiting,
)

const discardDrafts = command(
  "discard the drafts",
  {},
  async (model, { app }) => {
    await tapAll(app, ["Discard waiting bibs", "Discard"])
    model.waiting = []
  },
  isWaiting,
)

const draftThenContinue = fc.tuple(pickSeveral, continueDraft)

export const LATER_COMMANDS = [
  search(true),
  search(false),
  closeSearch,
  pinch,
  leaf,
  addAgain,
  draftThenContinue,
  continueDraft,
  discardDrafts,
]
