import { createHash } from "node:crypto"
import { leaveApp, listImages, readDatabase, readImage, readRows, removeImage, writeDatabase } from "@testing/browserStorage"
import { VARIED_RACES } from "@testing/variedRaces"
import { driverFor, expect, test } from "./support/app"

const PLAIN = "testing/backups/same/plain.zip"
const FILE_COLUMNS = ["fileName", "originalFileName", "thumbnailFileName"]

// The browser letters a generated bib with its own fonts, so its bytes differ from the seeder's.
const DRAWN_AGAIN = "drawn again"

const hashOf = (bytes) => createHash("sha1").update(bytes).digest("hex")

/** Every stored row, with a hash of each photo in place of its name. The page is left outside the app. */
const storedContents = async (page) => {
  const images = await readRows(page, "SELECT * FROM images ORDER BY id")
  for (const image of images) {
    for (const column of FILE_COLUMNS.filter((name) => image[name]))
      image[column] = image.kind === "PHOTO" ? hashOf(await readImage(page, image[column])) : DRAWN_AGAIN
  }
  const contents = {
    images,
    runners: await readRows(page, "SELECT * FROM runners ORDER BY id"),
    races: await readRows(page, "SELECT * FROM races ORDER BY id"),
    bests: await readRows(page, "SELECT * FROM personalBests ORDER BY raceId"),
    fileCount: (await listImages(page)).length,
  }
  // Not before: leaving may cut a commit short, which only the app's next start rolls back.
  await leaveApp(page)
  return contents
}

const exportFile = async (page, app) => {
  await app.tap("Settings")
  const download = page.waitForEvent("download")
  await app.tap("Export backup")
  return (await download).path()
}

const replaceAll = async (app) => {
  await app.tap("Replace all")
  await app.field("Type REPLACE to confirm").fill("Replace")
  await app.tap("Replace all")
}

test("10. Backup round trip", async ({ page, app, browser, origin }) => {
  await app.startWith(VARIED_RACES)
  await app.tap("Add Bib")
  await app.pickPhoto()
  await app.saveRace({ "Race name": "City 10K", Date: "2023-04-02", "Finish time": "0:46:00" })
  const before = await storedContents(page)
  expect(before.races).toHaveLength(5)

  await app.start()
  const file = await exportFile(page, app)
  await expect(app.text("Backup created with 5 bibs.")).toBeVisible()

  // A new context has no app data.
  const emptyPage = await (await browser.newContext()).newPage()
  const emptyApp = driverFor(emptyPage, origin)
  await emptyApp.start()
  await emptyApp.chooseFile("Import Backup", file)
  await expect(emptyApp.text("5 bibs, 4 photos, 2 runners")).toBeVisible()
  await replaceAll(emptyApp)
  await expect(emptyPage.getByTestId("import-result")).toContainText("Added 5 bibs and 2 runners.")
  await emptyApp.tap("OK")
  await expect(emptyApp.tiles).toHaveCount(5)
  for (const { name } of VARIED_RACES.races) await expect(emptyPage.getByRole("button", { name: `${name},` })).toBeVisible()
  expect(await storedContents(emptyPage)).toEqual(before)
  await emptyPage.context().close()
})

test("11. Bad backup", async ({ page, app }) => {
  await app.startWith(VARIED_RACES)
  const before = await storedContents(page)
  await app.start()
  await app.tap("Settings")
  for (const [file, cause] of [
    ["plain-text.txt", "The file isn't a zip archive."],
    ["cut-short.zip", "was cut short."],
  ]) {
    await app.chooseFile("Import backup", `testing/backups/refused/${file}`)
    await expect(page.getByTestId("import-result")).toContainText("This backup isn't supported")
    await expect(page.getByTestId("import-result")).toContainText(cause)
    await app.tap("OK")
  }
  expect(await storedContents(page)).toEqual(before)
})

test("Replace all waits for its word, and Merge asks about a taken name and says what it skipped", async ({ page, app }) => {
  await app.startWith(VARIED_RACES)
  await app.tap("Settings")
  await app.chooseFile("Import backup", "testing/backups/same/recompressed-folder.zip")
  await app.tap("Replace all")
  await expect(app.text("4 bibs here are in no backup", false)).toBeVisible()
  await app.field("Type REPLACE to confirm").fill("replac")
  await expect(app.button("Replace all")).toBeDisabled()
  await app.tap("Cancel")
  await app.tap("Merge")
  await expect(app.text("Is “Me” the same person?")).toBeVisible()
  await app.tap("Same person")
  await expect(page.getByTestId("import-result")).toContainText("Added 7 bibs and 2 runners.")
  await app.tap("OK")

  await app.chooseFile("Import backup", PLAIN)
  await app.tap("Merge")
  await expect(page.getByTestId("import-result")).toContainText("Skipped 7 bibs and 3 runners")
  await app.tap("OK")

  await app.chooseFile("Import backup", PLAIN)
  await replaceAll(app)
  await app.tap("OK")
  await app.tap("Back")
  await expect(app.tiles).toHaveCount(7)
  await expect.poll(async () => (await listImages(page)).length).toBe(13)
})

test("a damaged photo is announced before anything changes, and the result names its race", async ({ page, app }) => {
  await app.start()
  await app.chooseFile("Import Backup", "testing/backups/rescued/damaged-photo.zip")
  await expect(app.text("1 photo is damaged or missing")).toBeVisible()
  await app.tap("Import the rest")
  await expect(app.text("7 bibs, 5 photos, 3 runners")).toBeVisible()
  await app.tap("Merge")
  await expect(page.getByTestId("import-result")).toContainText(/Classic bib:\s+• Three Bridges Marathon/)
  await app.tap("OK")
  await expect(app.tiles).toHaveCount(7)
  await app.tap("Settings")
  await expect(page.getByTestId("last-backup")).toContainText(/Last backup: .*2026.*1 bib has changed since/)
})

test("an export says how many photos were missing", async ({ page, app }) => {
  await app.startWith(VARIED_RACES)
  await leaveApp(page)
  const [{ fileName }] = await readRows(page, "SELECT fileName FROM images WHERE kind = 'PHOTO'")
  await removeImage(page, fileName)
  await app.start()
  await exportFile(page, app)
  await expect(app.text("The photo is missing for 1 bib", false)).toBeVisible()
})

test("an import sets a damaged database aside and deletes nothing", async ({ page, app }) => {
  await app.startWith(VARIED_RACES)
  await leaveApp(page)
  const damaged = (await readDatabase(page)).fill(0x55, 0, 8192)
  await writeDatabase(page, damaged)
  const photos = (await listImages(page)).sort()

  await app.start()
  await expect(app.text("Your bibs can't be opened")).toBeVisible()
  await app.chooseFile("Import Backup", PLAIN)
  await app.tap("Merge")
  await app.tap("OK")
  await expect(app.tiles).toHaveCount(7)
  await app.start()
  await expect(app.tiles).toHaveCount(7)

  await leaveApp(page)
  expect((await readDatabase(page)).equals(damaged)).toBe(true)
  expect((await listImages(page)).sort()).toEqual(photos)
})
