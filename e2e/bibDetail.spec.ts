import { listImages, readImage, readRows } from "@testing/browserStorage"
import { expect, test } from "./support/app"
import { lookAt } from "./support/photos"

test("4. Flip to details", async ({ app, page, origin }) => {
  await app.start()
  await app.tap("Add Bib")
  await app.pickPhoto()
  const link = `${origin}/metadata.json?id=7`
  const typed = {
    "Race name": "Zürich O'Neill 10% <b>",
    Location: "Zürich",
    "Bib number": "0042",
    Notes: "Windy 🎉",
    "Results link": link,
  }
  await app.saveRace(
    { ...typed, Date: "2023-04-02", "Finish time": "1:45:07.6", Placement: "204", "Field size": "1.204" },
    "Half marathon",
    "Trail",
  )
  await app.tap("Back")

  await app.tiles.tap()
  const back = await app.flip()
  const shown = ["April 2, 2023", "1:45:08", "8:01 /mi", "204 of 1,204", "Half marathon · 13.1 mi", "Trail", "Me", "PR"]
  for (const text of [...Object.values(typed), ...shown]) await expect(back.getByText(text, { exact: true })).toBeVisible()

  const opened = page.waitForEvent("popup")
  await back.getByRole("link").tap()
  await expect(await opened).toHaveURL(link)
})

test("8. Generated bib, then replaced", async ({ app, page }) => {
  await app.start()
  await app.tap("Add Bib")
  await app.tap("Generate bib")
  await app.tap("Night")
  await app.fill({ "Race name": "Midnight Run", "Bib number": "0042", Date: "2019-06-21" })
  await app.tap("5K")
  await app.tap("Continue")
  await app.fill({ "Finish time": "2410" })
  await app.tap("Save")

  const backgroundOfThumbnail = async () => {
    const [{ thumbnailFileName }] = await readRows(page, "SELECT * FROM images")
    return (await lookAt(page, await readImage(page, thumbnailFileName), [[0.02, 0.5]])).colors[0]
  }
  await app.tap("Change style")
  expect(await backgroundOfThumbnail()).toBe("black")
  await app.tap("Classic")
  await expect(async () => expect(await backgroundOfThumbnail()).toBe("red")).toPass()

  const races = await readRows(page, "SELECT * FROM races")
  expect(races).toMatchObject([
    { name: "Midnight Run", bibNumber: "0042", date: "2019-06-21", distanceMeters: 5000, finishSeconds: 1450 },
  ])
  await app.tap("Replace photo")
  await app.pickPhoto()
  await app.tap("Save")
  await app.button("Edit").waitFor()
  await expect(app.button("Change style")).toBeHidden()
  expect(await readRows(page, "SELECT kind, style FROM images")).toEqual([{ kind: "PHOTO", style: null }])
  expect(await readRows(page, "SELECT * FROM races")).toEqual(races)
})

test("a favorite shows on the wall, and Delete asks before it removes the race and its images", async ({ app, page }) => {
  await app.startWith({ races: [{}] })
  await app.tiles.tap()
  await app.tap("Add to favorites")
  await app.button("Remove from favorites").waitFor()
  await app.tap("Back")
  await expect(app.tiles).toHaveAccessibleName(/favorite$/)

  await app.tiles.tap()
  await app.tap("Delete")
  await app.tap("Cancel")
  expect(await listImages(page)).toHaveLength(3)
  await app.tap("Delete")
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).tap()
  await expect(app.text("No bibs yet")).toBeVisible()
  await expect.poll(() => listImages(page)).toEqual([])
})

test("an address that names nothing leads to the wall", async ({ app }) => {
  for (const path of ["/bib/gone", "/edit/gone", "/shape", "/new-race", "/nowhere"]) {
    await app.start(path)
    await expect(app.text("No bibs yet")).toBeVisible()
  }
})

test("a second tab says that the first has the bibs, and takes over when it has closed", async ({
  app,
  page,
  context,
  origin,
}) => {
  await app.startWith({ races: [{}] })
  const second = await context.newPage()
  await second.goto(origin)
  await expect(second.getByText("open in another tab")).toBeVisible()
  await page.close()
  await expect(second.getByTestId("bib-tile")).toBeVisible()
})

test("the browser draws the scripts that the bundled typeface lacks, in whole words", async ({ app, page }) => {
  await page.addInitScript(() => {
    const { prototype } = OffscreenCanvasRenderingContext2D
    globalThis.drawnLines = new Set()
    // Ink in place of the letters, since a machine may have no font for the script.
    prototype.fillText = function (text) {
      globalThis.drawnLines.add(text)
      this.fillRect(0, 0, this.canvas.width, this.canvas.height)
    }
  })
  const name = "Philadelphia 🏃 מרתון"
  await app.startWith({ races: [{ name, style: "NIGHT", bibNumber: null }] })
  await app.tiles.tap()
  const picture = page.getByTestId("bib-front").locator("img")
  const bytes = Buffer.from((await picture.getAttribute("src")).split(",")[1], "base64")
  expect((await lookAt(page, bytes, [[0.1, 0.4]])).colors).toEqual(["yellow"])
  expect(await page.evaluate(() => [...globalThis.drawnLines].join(" "))).toBe(name)
})
