// The questions that Save asks.
import { expect } from "@playwright/test"
import { clockText, pickFrom, raceIdeas } from "./model"
import { backToWall, command, fillForm, hasBibs, heading, picks, startBib, tapAll, toWallTab } from "./steps"

const HALF_SECONDS = 112 * 60

const addHalf = command(
  "add a half that is called a marathon, with its time in hours and minutes",
  { idea: raceIdeas },
  async (model, real, { idea }) => {
    const race = model.add(idea, { distance: "Half marathon", course: "Road", seconds: HALF_SECONDS, isFavorite: false })
    race.name = `Marathon ${race.name}`
    await startBib(real, false)
    await fillForm(real, race, ["runner", "name", "date", "course"])
    await real.app.fill({ "Finish time": "1:52" })
    await tapAll(real.app, ["Save", new RegExp(`^${clockText(HALF_SECONDS)}`)])
    await real.page
      .getByRole("dialog", { name: "Which distance was it?" })
      .getByRole("button", { name: /K$|arathon$/ })
      .first()
      .tap()
    await expect(heading(real.page, race.name)).toBeVisible()
    await backToWall(real)
  },
)

// It is deleted again, since no two races of the model share a day.
const addTwin = command(
  "add a race twice, and delete the second",
  { pick: picks },
  async (model, real, { pick }) => {
    const { app, page } = real
    const race = pickFrom(model.races, pick)
    await startBib(real, false)
    await fillForm(real, race, ["runner", "name", "date", "distance"])
    await tapAll(app, ["Save", "Cancel", "Save", "Save anyway", "Delete"])
    await page.getByRole("dialog").getByRole("button", { name: "Delete" }).tap()
    await toWallTab(real)
  },
  hasBibs,
)

export const QUESTION_COMMANDS = [addHalf, addTwin]
