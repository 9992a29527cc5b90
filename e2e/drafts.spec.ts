import { readFileSync } from "node:fs"
import { listImages, readRows } from "@testing/browserStorage"
import { expect, test } from "./support/app"
import { drawnPhoto, fourQuarters } from "./support/photos"

const RACE = { "Race name": "City 10K", Date: "2023-04-02" }
const photoNamed = (name) => ({ name, mimeType: "image/jpeg", buffer: readFileSync("testing/photos/bib-01.jpg") })
const heading = (page, name) => page.getByRole("heading", { name, exact: true })
const storedDrafts = async (page) => (await readRows(page, "SELECT draft FROM drafts")).map(({ draft }) => JSON.parse(draft))

test("a sitting of several photos goes on through a skip, an unreadable file and a restart", async ({ app, page }) => {
  await app.start()
  await app.tap("Add Bib")
  await app.pickPhoto([
    ...["a.jpg", "b.jpg", "c.jpg"].map(photoNamed),
    { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("Not a picture") },
    photoNamed("e.jpg"),
  ])
  await app.text("Left out notes.jpg", false).tap()
  await app.tap("Save")
  await app.fill(RACE)
  await app.tap("Save")
  await expect(app.text("2 of 4")).toBeVisible()
  await app.tap("Next bib")
  await app.tap("Skip")
  await expect(heading(page, "Bib 3 of 4")).toBeVisible()
  await app.tap("Save")
  await app.fill({ "Race name": "Harbour Half", Notes: "Windy" })
  await expect
    .poll(() => storedDrafts(page))
    .toMatchObject([{ typed: { notes: "Windy" } }, { photo: { width: expect.any(Number) } }])

  await app.start()
  await expect(app.text("2 bibs waiting")).toBeVisible()
  await expect(app.tiles).toHaveCount(1)
  await app.tap("Continue")
  await expect(app.field("Race name")).toHaveValue("Harbour Half")
  await expect(app.field("Notes")).toHaveValue("Windy")
  await app.fill({ Date: "2022-05-01" })
  await app.tap("Save")
  await expect(app.text("4 of 4")).toBeVisible()
  await app.tap("Back")
  await app.tap("Discard waiting bibs")
  await app.tap("Discard")
  await expect(app.button("Continue")).toBeHidden()
  await expect.poll(() => listImages(page)).toHaveLength(6)
})

test("Back loses nothing until Discard, and what was discarded stays gone", async ({ app, page }) => {
  await app.start()
  await app.tap("Add Bib")
  await app.tap("Generate bib")
  await app.fill(RACE)
  await app.tap("Continue")
  await heading(page, "Race details").waitFor()
  await app.fill({ "Race name": "Night 10K", "Finish time": "48:10", Notes: "Dark" })
  await app.tap("Back")
  await expect(app.field("Race name")).toHaveValue("Night 10K")
  await app.tap("Night")
  await app.tap("Continue")
  await expect(app.field("Finish time")).toHaveValue("48:10")
  await expect(app.field("Notes")).toHaveValue("Dark")

  await app.tap("Back")
  await heading(page, "Generate a bib").waitFor()
  await app.tap("Back")
  await app.tap("Finish later")
  await app.tap("Continue")
  await app.tap("Back")
  await expect(app.text("what you entered is lost", false)).toBeVisible()
  await app.tap("Discard")
  await app.tap("Add Bib")
  await app.tap("Generate bib")
  await expect(app.field("Race name")).toHaveValue("")
  await app.tap("Back")
  await expect(app.text("No bibs yet")).toBeVisible()
  await expect(app.button("Continue")).toBeHidden()
})

test("Retake keeps the text, Add another returns to the camera, and Forward opens no saved form", async ({ app, page }) => {
  await app.start()
  await app.tap("Add Bib")
  await app.tap("Camera")
  await app.tap("Take photo")
  await app.tap("Save")
  await app.fill(RACE)
  await app.tap("Adjust shape")
  await app.tap("Retake")
  await app.tap("Take photo")
  await app.tap("Save")
  await expect(app.field("Race name")).toHaveValue("City 10K")
  await app.tap("Save")
  await app.tap("Add another")
  await expect(app.button("Take photo")).toBeVisible()
  await app.tap("Back")
  await heading(page, "City 10K").waitFor()
  await app.tap("Back")
  await expect(app.tiles).toHaveCount(1)

  await page.evaluate(() => history.pushState(null, "", "/new-race"))
  await page.goBack()
  await page.goForward()
  await expect(page).toHaveURL(/\/$/)
  await expect(app.field("Race name")).toBeHidden()
})

test("closing the sheet calls off a photo that is being prepared", async ({ app, page }) => {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype
    Worker.prototype.postMessage = function (message, ...rest) {
      const send = () => postMessage.call(this, message, ...rest)
      if (!String(message).startsWith("blob:") || globalThis.sendPhoto) send()
      else globalThis.sendPhoto = send
    }
  })
  await app.start()
  await app.tap("Add Bib")
  await app.chooseFile("Photo library", photoNamed("called-off.jpg"))
  await app.text("Preparing the photo…").waitFor()
  await app.tap("Close")
  await app.tap("Add Bib")
  await app.chooseFile("Photo library", await drawnPhoto(page, { width: 300, height: 200 }, fourQuarters))
  await page.waitForFunction(() => globalThis.sendPhoto)
  await page.evaluate(() => globalThis.sendPhoto())
  await page.getByTestId("shape-photo").waitFor()
  await expect.poll(() => storedDrafts(page)).toMatchObject([{ photo: { width: 300 } }])
})

test("a replacement that was killed continues as a replacement, and waits on Detail too", async ({ app, page }) => {
  await app.startWith({ races: [{ style: "NIGHT" }] })
  await app.tiles.tap()
  await app.tap("Replace photo")
  await app.pickPhoto()
  await app.start()
  await app.tap("Continue")
  await page.getByTestId("shape-photo").waitFor()
  await app.tap("Back")
  await app.tap("Finish later")
  await expect(app.text("A new photo is waiting")).toBeVisible()
  await app.tap("Continue")
  await app.tap("Save")
  await heading(page, "City 10K").waitFor()
  expect(await readRows(page, "SELECT kind FROM images")).toEqual([{ kind: "PHOTO" }])
  await app.tap("Back")
  await expect(app.tiles).toHaveCount(1)
  await expect(app.button("Continue")).toBeHidden()
})
