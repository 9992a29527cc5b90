// What release 1.0.0 could do already.
import { randomUUID } from "node:crypto"
import { expect } from "@playwright/test"
import * as fc from "fast-check"
import JSZip from "jszip"
import { landingError } from "@testing/wallProbes"
import { clockText, pickFrom, raceIdeas, recordOf, WINDOWS, yearOf } from "./model"
import { backToWall, command, hasBibs, openBib, picks, saveForm, showSomeBibs, startBib, tapAll, toWallTab } from "./steps"

const add = command(
  "add",
  { idea: raceIdeas, isPhoto: fc.boolean(), pick: picks },
  async (model, real, { idea, isPhoto, pick }) => {
    await startBib(real, isPhoto)
    await saveForm(real, model.add(idea, { isFavorite: false }))
    await backToWall(real, pick)
  },
)

const edit = (parts) =>
  command(
    `edit ${parts}`,
    { idea: raceIdeas, pick: picks },
    async (model, real, { idea, pick }) => {
      const race = await openBib(model, real, pick)
      const other = model.add(idea)
      model.races.pop()
      for (const part of parts) Object.assign(race, { [part]: other[part] }, part === "date" && { precision: other.precision })
      await real.app.tap("Edit")
      await saveForm(real, race, parts)
      await backToWall(real, pick)
    },
    hasBibs,
  )

const abandonEdit = command(
  "abandon an edit",
  { pick: picks },
  async (model, real, { pick }) => {
    const { seconds } = await openBib(model, real, pick)
    await real.app.tap("Edit")
    await expect(real.app.field("Finish time")).toHaveValue(seconds ? clockText(seconds) : "")
    await real.app.fill({ "Race name": "Never saved", Date: "1999-09-09" })
    await tapAll(real.app, ["Back", "Discard"])
    await real.app.button("Edit").waitFor()
    await backToWall(real, pick)
  },
  hasBibs,
)

const remove = command(
  "delete",
  { pick: picks },
  async (model, real, { pick }) => {
    const race = await openBib(model, real, pick)
    await real.app.tap("Delete")
    await real.page.getByRole("dialog").getByRole("button", { name: "Delete" }).tap()
    model.races = model.races.filter((other) => other !== race)
    await toWallTab(real)
  },
  hasBibs,
)

const favorite = command(
  "favorite",
  { pick: picks },
  async (model, real, { pick }) => {
    const race = await openBib(model, real, pick)
    const label = () => (race.isFavorite ? "Remove from favorites" : "Add to favorites")
    await real.app.tap(label())
    race.isFavorite = !race.isFavorite
    await real.app.button(label()).waitFor()
    await backToWall(real, pick)
  },
  hasBibs,
)

const filter = command(
  "filter",
  { part: fc.constantFrom("runners", "year", "distance", "favorites", "records"), pick: picks },
  async (model, { app }, { part, pick }) => {
    const race = pickFrom(model.races, pick)
    const [label, value] = {
      runners: [race.runner, [race.runner]],
      year: [String(yearOf(race)), yearOf(race)],
      distance: [race.distance, race.distance],
      favorites: ["Favorites", true],
      records: ["Personal records", true],
    }[part]
    const before = model.filter[part]
    const isChosen = part === "runners" ? before.includes(label) : before === value
    const without = part === "runners" ? before.filter((runner) => runner !== label) : null
    model.filter = { ...model.filter, [part]: isChosen ? without : part === "runners" ? [...before, label] : value }
    await tapAll(app, ["Filters", label, "Apply"])
  },
  hasBibs,
)

const chipsOf = ({ filter: { runners, year, distance, favorites, records } }) =>
  [
    ...runners.map((runner) => [runner, { runners: runners.filter((other) => other !== runner) }]),
    [year, { year: null }],
    [distance, { distance: null }],
    [favorites && "Favorites", { favorites: false }],
    [records && "Personal records", { records: false }],
  ].filter(([label]) => label)

const removeFilter = command(
  "remove a filter",
  { pick: picks },
  async (model, { app }, { pick }) => {
    const [label, change] = pickFrom(chipsOf(model), pick)
    await app.tap(`Remove filter ${label}`)
    model.filter = { ...model.filter, ...change }
  },
  (model) => chipsOf(model).length > 0,
)

const jump = command(
  "jump to a year",
  { pick: picks },
  async (model, real, { pick }) => {
    await showSomeBibs(model, real)
    const year = String(yearOf(pickFrom(model.shown, pick)))
    await real.page.getByTestId(`year-jump-${year}`).tap()
    await expect.poll(() => real.page.evaluate(landingError, year).catch(() => Infinity)).toBeLessThan(2)
  },
  hasBibs,
)

const rotate = command("rotate", { pick: picks, isCovered: fc.boolean() }, async (model, real, { pick, isCovered }) => {
  model.window = pickFrom(
    Object.keys(WINDOWS).filter((name) => name !== model.window),
    pick,
  )
  if (isCovered) await real.app.tap("Settings")
  await real.page.setViewportSize(WINDOWS[model.window])
  if (isCovered) await backToWall(real, pick)
})

const reassign = command(
  "delete a runner and reassign",
  { pick: picks },
  async (model, real, { pick }) => {
    const { runner } = pickFrom(model.races, pick)
    const races = model.races.filter((race) => race.runner === runner)
    model.runners = model.runners.filter((other) => other !== runner)
    const heir = pickFrom(model.runners, pick)
    for (const race of races) race.runner = heir
    const row = `${runner}, ${races.length} ${races.length === 1 ? "race" : "races"}`
    await tapAll(real.app, ["Settings", "Runners", row, "Delete", heir, "Delete runner"])
    await expect(real.page.getByRole("button", { name: /, \d+ races?$/ })).toHaveCount(model.runners.length)
    await real.app.tap("Back")
    await real.app.button("Runners").waitFor()
    await backToWall(real)
  },
  (model) => hasBibs(model) && model.runners.length > 1,
)

const backupOf = async (runners, races) => {
  // Runners are listed oldest first, so these come after those on the device.
  const moment = (index) => new Date(Date.now() + index).toISOString()
  const records = runners.map((name, index) => ({ id: randomUUID(), name, color: "#2BB673", createdAt: moment(index) }))
  const manifest = {
    format: "bibwall-backup",
    version: 1,
    exportedAt: moment(0),
    runners: records,
    races: races.map((race) => ({
      ...recordOf(race),
      id: randomUUID(),
      runnerId: records.find(({ name }) => name === race.runner).id,
      createdAt: moment(0),
      updatedAt: moment(0),
    })),
    images: [],
  }
  const buffer = await new JSZip().file("manifest.json", JSON.stringify(manifest)).generateAsync({ type: "nodebuffer" })
  return { name: "backup.zip", mimeType: "application/zip", buffer }
}

const importBackup = (choice) =>
  command(`import with ${choice}`, { seed: picks }, async (model, real, { seed }) => {
    const { app, page } = real
    const isMerge = choice === "Merge"
    const guests = ["Ben", "Cleo"].slice(isMerge ? 1 : 0).map((name) => `${name} ${model.namesGiven}`)
    if (!isMerge) Object.assign(model, { races: [], runners: [] }).clearFilters()
    model.runners.push(...guests)
    // A replacement is a little smaller than the first collection, which keeps the walk around its row step.
    const count = isMerge ? 1 + (seed % 2) : Math.max(1, model.startSize - (seed % 3))
    const races = fc
      .sample(fc.noBias(raceIdeas), { seed, numRuns: count })
      .map((idea) => model.add(idea, { runner: pickFrom(guests, idea.runnerPick) }))

    await app.tap("Settings")
    await app.chooseFile("Import backup", await backupOf(guests, races))
    await app.tap(choice)
    if (!isMerge) {
      await app.fill({ "Type REPLACE to confirm": "REPLACE" })
      await app.tap(choice)
    }
    await expect(page.getByTestId("import-result")).toContainText(`Added ${count} bib`, { timeout: 60_000 })
    await app.tap("OK")
    await app
      .button("Runners")
      .or(page.getByRole("tab", { name: "Wall" }))
      .first()
      .waitFor()
    await (page.url().endsWith("/settings") ? backToWall(real) : toWallTab(real))
  })

const restart = command("restart", {}, async (model, { app }) => {
  await app.start()
  model.clearFilters()
})

export const CORE_COMMANDS = [
  ...[add, edit(["date"]), edit(["runner", "name"]), edit(["seconds", "distance", "course"]), abandonEdit],
  ...[remove, remove, remove, favorite, filter, filter, removeFilter, jump, rotate, reassign],
  ...[importBackup("Merge"), importBackup("Replace all"), restart],
]
