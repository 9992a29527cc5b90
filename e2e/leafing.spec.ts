import { readRows } from "@testing/browserStorage"
import { centreOf } from "@testing/touch"
import { expect, test } from "./support/app"
import { detailOn } from "./support/detail"

const RACES = [
  { name: "Amsterdam", date: "2024-10-20", finishSeconds: 2890, isFavorite: true },
  { name: "Berlin", date: "2023-09-24", style: "NIGHT", isFavorite: true, notes: "A long story.\n".repeat(40) },
  { name: "Chicago", date: "2022-01-01", datePrecision: "YEAR", isTraced: true },
  { name: "Dublin", date: "2021-10-29", isFavorite: true },
]

const open = async (page, name) => {
  await page.getByRole("button", { name: new RegExp(`^${name}`) }).tap()
  return { ...(await detailOn(page)), shows: (title) => expect(page.getByRole("heading")).toHaveText([title]) }
}

test("a swipe follows the finger to a neighbour that is already drawn, and stops at the ends", async ({ app, page }) => {
  await app.startWith({ races: RACES })
  const detail = await open(page, "Amsterdam")
  const [x, y] = await detail.atRest()
  const first = page.getByTestId("bib-page").first()
  for (const fact of ["October 20, 2024", "10K", "0:48:10"]) await expect(first.getByText(fact)).toBeInViewport()
  const neighbour = page.getByTestId("bib-page").nth(1)
  await expect.poll(() => neighbour.locator("img").evaluateAll((all) => all.map((one) => one.naturalWidth))).toEqual([1600])

  await detail.finger.down([x + 100, y])
  await detail.finger.moveTo([x - 50, y])
  await expect.poll(async () => (await centreOf(detail.front))[0]).toBeCloseTo(x - 150, 0)
  await detail.finger.moveTo([x + 90, y])
  await detail.finger.up()
  await detail.swipe(-1)
  await detail.atRest()
  await detail.shows("Amsterdam")

  for (const name of ["Berlin", "Chicago", "Dublin", "Dublin"]) {
    await detail.swipe()
    await detail.shows(name)
    await expect(detail.front).toHaveAccessibleName(`The bib of ${name}`)
  }
  await expect(app.button("Older bib")).toBeDisabled()
  await app.tap("Newer bib")
  await detail.shows("Chicago")
  await page.keyboard.press("ArrowLeft")
  await detail.shows("Berlin")

  const [{ id }] = await readRows(page, "SELECT id FROM races WHERE name = 'Berlin'")
  await expect(page).toHaveURL(new RegExp(`/bib/${id}$`))
  await page.goBack()
  await expect(app.tiles).toHaveCount(4)
  await expect(app.tiles.first()).toBeVisible()
})

test("a flipped card stays flipped and scrolls, and Edit and Delete act on the bib in view", async ({ app, page }) => {
  await app.startWith({ races: RACES })
  const detail = await open(page, "Amsterdam")
  const back = await app.flip()
  await detail.swipe()
  await expect(back).toContainText("Berlin")
  const [x, y] = await detail.atRest()
  const { y: top } = await back.boundingBox()
  // It ends slowly, since a tap during a fling only stops the fling.
  await detail.finger.drag(
    [
      [x, y + 100],
      [x, y - 100],
      [x, y - 105],
    ],
    12,
  )
  await expect.poll(async () => (await back.boundingBox()).y).toBeLessThan(top - 100)

  await app.tap("Edit")
  await app.fill({ "Race name": "Bern", Date: "2020-05-05" })
  await app.tap("Save")
  await detail.shows("Bern")
  await detail.swipe(-1)
  await detail.shows("Dublin")
  await app.tap("Delete")
  await app.tap("Delete")
  await expect(app.tiles).toHaveCount(3)
  expect(await readRows(page, "SELECT name FROM races WHERE name = 'Dublin'")).toEqual([])
})

test("leafing keeps to the filter, and a bib that drops out of it stays until it is left", async ({ app, page }) => {
  await app.startWith({ races: RACES })
  for (const name of ["Filters", "Favorites", "Apply"]) await app.tap(name)
  const detail = await open(page, "Berlin")
  await app.tap("Remove from favorites")
  await app.button("Add to favorites").waitFor()
  await detail.shows("Berlin")
  await detail.swipe()
  await detail.shows("Dublin")
  await expect(page.getByTestId("bib-page")).toHaveCount(2)
  await detail.swipe(-1)
  await detail.shows("Amsterdam")
})

test("a bib that is edited out of the filter's year keeps its place in the run", async ({ app, page }) => {
  await app.startWith({ races: RACES.map((race, index) => ({ ...race, date: `2023-0${9 - index}-01`, datePrecision: "DAY" })) })
  for (const name of ["Filters", "2023", "Apply"]) await app.tap(name)
  const detail = await open(page, "Berlin")
  await app.tap("Edit")
  await app.fill({ Date: "2010-05-05" })
  await app.tap("Save")
  await detail.shows("Berlin")
  await detail.swipe()
  await detail.shows("Chicago")
})

test("Back shows the last bib seen", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await app.startWith({ races: [...RACES, { name: "Eindhoven", date: "2019-10-13" }] })
  const detail = await open(page, "Amsterdam")
  for (const name of ["Berlin", "Chicago", "Dublin", "Eindhoven"]) {
    await app.tap("Older bib")
    await detail.shows(name)
  }
  await app.tap("Back")
  await expect(page.getByRole("button", { name: /^Eindhoven/ })).toBeInViewport({ ratio: 0.9 })
})

test("a pinch zooms in on its spot, a drag pans before it leafs, and a tap still flips", async ({ app, page }) => {
  await app.startWith({ races: RACES })
  const detail = await open(page, "Amsterdam")
  await detail.atRest()
  const whole = await detail.front.boundingBox()
  const [x, y] = [whole.x + whole.width / 3, whole.y + whole.height / 2]
  const left = async () => (await detail.front.boundingBox()).x
  await detail.pinch(3, [x, y])
  await expect.poll(detail.scale).toBeCloseTo(3, 1)
  await expect.poll(left).toBeCloseTo(x - whole.width, -1)

  await detail.finger.drag([
    [20, y],
    [370, y],
  ])
  await expect.poll(left).toBeCloseTo(0, 0)
  await detail.shows("Amsterdam")

  await page.touchscreen.tap(x, y)
  await app.tap("Show the bib")
  await expect.poll(detail.scale).toBeCloseTo(1, 2)
  await detail.pinch(2)
  await detail.pinch(0.3)
  await expect.poll(() => detail.front.boundingBox()).toEqual(whole)
  await detail.pinch(1.15, [x, y])
  await expect.poll(() => detail.front.boundingBox()).toEqual(whole)
  await detail.swipe()
  await detail.shows("Berlin")
})

test("a mouse drags a bib without flipping it", async ({ app, page }) => {
  await app.startWith({ races: RACES })
  const detail = await open(page, "Amsterdam")
  const [x, y] = await detail.atRest()
  await page.mouse.move(x + 100, y)
  await page.mouse.down()
  await page.mouse.move(x + 60, y, { steps: 3 })
  await page.mouse.move(x + 85, y, { steps: 3 })
  await page.mouse.up()
  await detail.swipe()
  await detail.shows("Berlin")
  await expect(page.getByTestId("bib-back")).toHaveCount(0)
})
