import { leaveApp, listImages, readRows, writeImages } from "@testing/browserStorage"
import { expect, test } from "./support/app"

/** Resolves to a function that gives the space back. */
const fillStorage = async ({ page, context, origin }) => {
  const session = await context.newCDPSession(page)
  await session.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: 1 })
  return () => session.send("Storage.overrideQuotaForOrigin", { origin })
}

/** The contents of the database's files, of which the journal is one. A file can't be read while it changes. */
const databaseFiles = (page) =>
  page
    .evaluate(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite")
      const asText = async (handle) => new TextDecoder("latin1").decode(await (await handle.getFile()).arrayBuffer())
      return Array.fromAsync(pool.values(), asText)
    })
    .catch(() => null)

const isReadable = async (page, text) => (await databaseFiles(page))?.some((content) => content.includes(text))

test("with storage full, one bib after another can be deleted, and nothing of them stays", async ({
  app,
  page,
  context,
  origin,
}) => {
  await app.startWith({ count: 30 })
  // A planted database comes without its journal, which the app grows once it has started.
  const journalSize = async () => (await databaseFiles(page))?.find((content) => content.includes(".db-journal"))?.length ?? 0
  await expect.poll(journalSize).toBeGreaterThan(256 * 1024)
  await fillStorage({ page, context, origin })
  await app.start()
  for (let deleted = 0; deleted < 2; deleted++) {
    const before = (await listImages(page)).length
    const [{ id }] = await readRows(page, "SELECT id FROM races ORDER BY date DESC, createdAt DESC")
    await expect.poll(() => isReadable(page, id)).toBe(true)
    await app.tiles.first().tap()
    await app.tap("Delete")
    await page.getByRole("dialog").getByRole("button", { name: "Delete" }).tap()
    await expect.poll(async () => (await listImages(page)).length).toBeLessThan(before)
    await expect.poll(() => isReadable(page, id)).toBe(false)
  }
})

test("a first launch that met full storage opens once there is room", async ({ app, page, context, origin, complaints }) => {
  await page.goto(`${origin}/metadata.json`)
  const makeRoom = await fillStorage({ page, context, origin })
  await app.start()
  await expect(app.text("Not enough space. Free 6 MB, then try again.")).toBeVisible()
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

test("a start waits for a worker that still holds the database's files", async ({ app, page, context, origin }) => {
  await app.start()
  await leaveApp(page)
  const holder = await context.newPage()
  await holder.goto(`${origin}/metadata.json`)
  await holder.evaluate(() => {
    const hold = async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite")
      const [file] = await Array.fromAsync(pool.values())
      while (!globalThis.access) globalThis.access = await file.createSyncAccessHandle().catch(() => null)
      postMessage(null)
    }
    const worker = (globalThis.worker = new Worker(URL.createObjectURL(new Blob([`(${hold})()`]))))
    return new Promise((resolve) => (worker.onmessage = () => resolve()))
  })

  const starting = page.waitForEvent("worker", (worker) => worker.url().includes("poolWaiter"))
  await page.goto(origin)
  // It pauses only after it has been refused.
  await (
    await starting
  ).evaluate(
    () =>
      new Promise((resolve) => {
        const pause = setTimeout
        globalThis.setTimeout = (...given) => resolve() ?? pause(...given)
      }),
  )
  await holder.close()
  await expect(app.text("No bibs yet")).toBeVisible()
})
