import { centreOf } from "@testing/touch"
import { expect, test } from "./support/app"
import { FAMILY, pinchWall, tapYear, tileWidth } from "./support/wall"

test("a pinch steps through the sizes around the bib under the fingers, until the next search", async ({ app, page }) => {
  await app.startWith(FAMILY)
  await tapYear(page, 2015)
  const smallest = await tileWidth(page)
  const columns = async () => Math.round((5 * smallest) / (await tileWidth(page)))
  const label = await page.getByRole("button", { name: /2014/ }).nth(7).getAttribute("aria-label")
  const [, y] = await centreOf(app.button(label))

  for (const [steps, expected] of [
    [1, 4],
    [3, 2],
    [-1, 3],
  ]) {
    await pinchWall(page, steps, await centreOf(app.button(label)))
    await expect.poll(columns).toBe(expected)
    await expect.poll(async () => Math.abs((await centreOf(app.button(label)))[1] - y)).toBeLessThan(5)
    await expect(app.button(label).getByTestId("bib-caption")).toHaveCount(expected <= 3 ? 1 : 0)
  }
  // At its end, the list gets shorter under cells that were just drawn.
  await page.getByTestId("year-jump-2004").tap()
  await pinchWall(page, -2, [160, 200])
  await pinchWall(page, 2, [160, 200])
  await tapYear(page, 2005)

  await app.tap("Search")
  expect(await columns()).toBe(3)
  await page.keyboard.type("2")
  await expect.poll(columns).toBe(5)
})

test("a caption gives the name and the time, else the distance, and a long name is cut short", async ({ app, page }) => {
  const name = "The Great North Eastern Coastal Path Half Marathon"
  await app.startWith({
    races: [
      { name, distanceCategory: "HALF", date: "2024-05-01" },
      { name: "City 10K", finishSeconds: 2890 },
    ],
  })
  await expect(page.getByTestId("bib-caption")).toHaveText([`${name}Half marathon`, "City 10K0:48:10"])
  await expect(app.text(name)).toHaveCSS("text-overflow", "ellipsis")
  expect((await app.text(name).boundingBox()).width).toBeLessThan(await tileWidth(page))
})
