import { readRows } from "@testing/browserStorage"
import theme from "@/theme"
import { expect, test } from "./support/app"

const openRunners = async (app) => {
  await app.tap("Settings")
  await app.tap("Runners")
}

test("a runner is added, renamed, recoloured and deleted", async ({ app, page }) => {
  await app.startWith({ races: [{}] })
  await openRunners(app)
  await app.tap("Add runner")
  await app.field("Name").pressSequentially("ME")
  await app.tap("Save")
  await expect(app.text("There is already a runner called Me.", false)).toBeVisible()
  await app.fill({ Name: "Ann" })
  await app.tap("Save")

  await app.tap("Ann, 0 races")
  await app.fill({ Name: "Annie" })
  await page.getByRole("radio", { name: "Purple" }).tap()
  await app.tap("Save")
  await expect(app.button("Annie, 0 races")).toBeVisible()
  expect(await readRows(page, "SELECT color FROM runners WHERE name = 'Annie'")).toEqual([{ color: theme.runnerColors.Purple }])

  for (const name of ["Annie, 0 races", "Delete"]) await app.tap(name)
  await expect(app.text("Delete Annie?")).toBeVisible()
  await app.tap("Delete")
  await expect(page.getByRole("button", { name: /races?$/ })).toHaveText([/^Me1 race/])

  for (const name of ["Me, 1 race", "Delete"]) await app.tap(name)
  await expect(app.text("Me can't be deleted yet")).toBeVisible()
})

test("a filtered runner's races are reassigned before the runner goes", async ({ app, page }) => {
  const races = ["Me", "Ann", "Zoë"].map((runner, index) => ({ runner, name: `Race of ${runner}`, finishSeconds: 3000 - index }))
  await app.startWith({ races })
  for (const name of ["Filters", "Zoë", "Apply"]) await app.tap(name)
  for (const name of ["Bests", "Wall"]) await app.tab(name)
  await openRunners(app)
  for (const name of ["Zoë, 1 race", "Delete"]) await app.tap(name)
  await expect(app.button("Delete runner")).toBeDisabled()
  for (const name of ["Me", "Delete runner"]) await app.tap(name)
  await expect(app.button("Me, 2 races")).toBeVisible()

  for (const name of ["Back", "Back"]) await app.tap(name)
  await expect(app.tiles).toHaveCount(3)
  await app.tab("Bests")
  await expect(page.getByTestId("bests")).toHaveText(/^All runners.*Me10K.*Race of Zoë.*Ann10K.*Race of Ann/s)
})

test("a runner who has only a waiting bib hands it over too", async ({ app, page }) => {
  await app.startWith({ races: ["Me", "Ann", "Zoë"].map((runner) => ({ runner })) })
  await app.tap("Add Bib")
  await app.pickPhoto()
  for (const name of ["Save", "Add runner"]) await app.tap(name)
  await app.fill({ Name: "Finn" })
  await app.field("Name").press("Enter")
  await app.button("Finn").waitFor()
  await app.fill({ "Race name": "Quay 5K", Date: "2019" })
  await app.tap("Adjust shape")
  await page.getByTestId("shape-photo").waitFor()
  for (const name of ["Back", "Finish later"]) await app.tap(name)

  await openRunners(app)
  for (const name of ["Finn, 0 races", "Delete"]) await app.tap(name)
  await expect(app.text("This runner has 1 waiting bib.", false)).toBeVisible()
  await expect(app.button("Delete runner")).toBeDisabled()
  // Ann is neither the first runner nor the last used, whom the form would fall back on.
  for (const name of ["Ann", "Delete runner", "Back", "Back", "Continue", "Save"]) await app.tap(name)
  await expect(app.field("Race name")).toHaveValue("Quay 5K")
  await app.tap("Save")
  await app.button("Add another").waitFor()
  const query = "SELECT runners.name FROM races JOIN runners ON runners.id = runnerId WHERE races.name = 'Quay 5K'"
  expect(await readRows(page, query)).toEqual([{ name: "Ann" }])
})
