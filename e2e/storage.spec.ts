import { leaveApp, listImages, writeImages } from "@testing/browserStorage"
import { expect, test } from "./support/app"

/** Resolves to a function that gives the space back. */
const fillStorage = async ({ page, context, origin }) => {
  const session = await context.newCDPSession(page)
  await session.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: 1 })
  return () => session.send("Storage.overrideQuotaForOrigin", { origin })
}

test("with storage full, a bib can still be deleted", async ({ app, page, context, origin }) => {
  await app.startWith({ count: 30 })
  const before = (await listImages(page)).length
  await fillStorage({ page, context, origin })
  await app.start()
  await app.tiles.first().tap()
  await app.tap("Delete")
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).tap()
  await expect.poll(async () => (await listImages(page)).length).toBeLessThan(before)
})

test("a first launch that met full storage opens once there is room", async ({ app, page, context, origin, complaints }) => {
  await page.goto(`${origin}/metadata.json`)
  const makeRoom = await fillStorage({ page, context, origin })
  await app.start()
  await expect(app.text("Not enough space")).toBeVisible()
  await makeRoom()
  await app.tap("Try again")
  await expect(app.text("No bibs yet")).toBeVisible()
  // expo-sqlite reports what it met.
  complaints.length = 0
})

test("a first launch that was cut short leaves no lasting harm", async ({ app, page, origin, complaints }) => {
  await page.goto(`${origin}/metadata.json`)
  await page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite", { create: true })
    await pool.getFileHandle("first", { create: true })
  })
  await app.start()
  await expect(app.text("No bibs yet")).toBeVisible()
  expect(new Set(complaints.splice(0))).toEqual(new Set(["Disassociating file with bad digest."]))
})

test("what a killed write left beside its file is swept", async ({ app, page }) => {
  await app.startWith({ count: 1 })
  const before = (await listImages(page)).sort()
  await leaveApp(page)
  await writeImages(page, [["half.jpg.crswap", new Uint8Array(10)]])
  await app.start()
  await expect.poll(async () => (await listImages(page)).sort()).toEqual(before)
})
