import { randomUUID } from "node:crypto"
import { cutShort } from "@testing/backupImages"
import { contentsOf, editedBackup, launch, launchWithSmallPhotos, sampleBackup, storedFiles } from "@testing/backupRig"
import { copyStorage, createTestDevice } from "@testing/device"
import { VARIED_RACES } from "@testing/variedRaces"

const PLAIN = sampleBackup("same/plain.zip")

let start, lastBackup, damagedBackup
beforeAll(async () => {
  start = (await launchWithSmallPhotos(VARIED_RACES)).device
  lastBackup = (await launchCopy(start)).store.getState().lastBackup
  // Of the three photos one is cut again, one keeps the device's own, and one loses its original.
  damagedBackup = await editedBackup((await (await launchCopy(start)).exportFiles())[0].bytes, async ({ images }, zip) => {
    const [first, second, third] = images.filter(({ kind }) => kind === "PHOTO")
    zip.file(`images/${first.fileName}`, cutShort(await zip.file(`images/${first.fileName}`).async("uint8array")))
    for (const name of [second.fileName, second.originalFileName, third.originalFileName]) zip.remove(`images/${name}`)
  })
})

const restart = ({ storage }) => launch(createTestDevice(storage))
const launchCopy = ({ storage }) => restart({ storage: copyStorage(storage) })

/** Runs the job on a copy of the device once for each write that it makes, with that write failing. */
const failingEachWrite = async (device, options, job, check) => {
  for (let write = 1; ; write++) {
    const app = await launchCopy(device)
    app.device.failAt(write, options)
    const result = await job(app)
    if (!app.device.fault.hasStruck) return write - 1
    await check(app, result)
  }
}

describe.each([{ kill: false }, { kill: true }])("a failure at each write (%j)", (options) => {
  test.each(["merge", "replace", "rescue"])("of a %s leaves the old collection or, past the commit, the new one", async (job) => {
    const [file, mode] = job === "rescue" ? [damagedBackup, "replace"] : [PLAIN, job]
    const finished = await launchCopy(start)
    const { report } = await finished.importFile(file, mode)
    expect(report.rescued.map(({ rescue }) => rescue)).toEqual(job === "rescue" ? ["cutAgain", "keptOwn", "withoutOriginal"] : [])
    const wanted = { failed: contentsOf(start), imported: contentsOf(finished.device) }

    const stages = []
    await failingEachWrite(
      start,
      options,
      (app) => app.importFile(file, mode),
      async (app, { stage }) => {
        stages.push(stage)
        expect(app.store.getState().bibs).toHaveLength(wanted[stage].races.length)
        if (stage === "failed" && !options.kill) expect(contentsOf(app.device)).toEqual(wanted.failed)
        expect(contentsOf((await restart(app.device)).device)).toEqual(wanted[stage])
      },
    )
    expect(stages.lastIndexOf("failed")).toBeGreaterThan(15)
    expect(stages.indexOf("imported")).toBe(stages.lastIndexOf("failed") + 1)
  })

  test("of an export shares nothing and leaves no file, unless only its date is lost", async () => {
    const writes = await failingEachWrite(
      start,
      options,
      (app) => app.exportFiles(),
      (app, shared) => {
        if (shared) return expect(app.store.getState().banner.tone).toBe("success")
        expect(app.store.getState().lastBackup).toEqual(lastBackup)
        expect(app.device.shareFolders.backups.files.size).toBe(0)
        expect(app.store.getState()).toMatchObject({ banner: { tone: "failure" }, backup: { stage: "idle" } })
      },
    )
    expect(writes).toBeGreaterThan(9)
  })
})

describe("a full disk", () => {
  test("stops an import and an export before their first write", async () => {
    const app = await launchCopy(start)
    app.device.disk.freeBytes = async () => 4e6
    expect((await app.importFile(PLAIN, "replace")).reason).toBe("Not enough space. Free 1 MB, then try again.")
    expect(await app.exportFiles()).toBeUndefined()
    expect(app.store.getState().banner.text).toContain("Not enough space")
    expect(contentsOf(app.device)).toEqual(contentsOf(start))
  })

  test("that SQLite meets inside the transaction changes nothing", async () => {
    const app = await launchCopy(start)
    const database = app.device.storage.databases.get("bibwall-1")
    // Without the free pages that reserving the journal leaves, which would hold the whole import.
    database.exec("VACUUM")
    database.exec(`PRAGMA max_page_count = ${database.exec("PRAGMA page_count")[0].values[0][0] + 16}`)
    // Each bib brings its thumbnail, so nothing has to be drawn.
    const large = await editedBackup((await app.exportFiles())[0].bytes, (manifest) => {
      const photo = manifest.images.find(({ kind }) => kind === "PHOTO")
      manifest.races = Array.from({ length: 50 }, () => ({ ...manifest.races[0], id: randomUUID(), notes: "x".repeat(2000) }))
      manifest.images = manifest.races.map(({ id }) => ({ ...photo, id, raceId: id }))
    })
    const write = jest.spyOn(storedFiles(app), "set")
    expect((await app.importFile(large, "replace")).reason).toBe("Not enough space")
    expect(new Set(write.mock.calls.map(([name]) => name)).size).toBe(150)
    expect(contentsOf(app.device)).toEqual(contentsOf(start))
  })
})

test("archives left by an earlier run are removed at the start", async () => {
  const device = createTestDevice()
  await device.shareFolders.backups.create("half-written.zip")
  device.backupPicker.copies.push(PLAIN)
  await launch(device)
  expect([device.shareFolders.backups.files.size, device.backupPicker.copies.length]).toEqual([0, 0])
})

describe("a damaged database", () => {
  const damage = (storage, collection) => {
    const bytes = storage.databases
      .get(collection)
      .export()
      .fill(0x55, 4096, 3 * 4096)
    storage.databases.set(collection, new globalThis.SqlJs.Database(bytes))
  }
  const firstCollection = ({ storage }) => [
    Buffer.from(storage.databases.get("bibwall-1").export()).toString("base64"),
    [...storage.folders.get("bibwall-1-images").keys()],
  ]

  let damaged, restored
  beforeAll(async () => {
    damaged = { storage: copyStorage(start.storage) }
    damage(damaged.storage, "bibwall-1")
    const reference = await launch()
    await reference.importFile(PLAIN)
    restored = contentsOf(reference.device)
  })

  test("is set aside whole by an import, and so is the next one", async () => {
    const app = await launchCopy(damaged)
    expect(app.store.getState().startup.cause).toBe("damaged")
    await app.importFile(PLAIN)
    expect(app.store.getState().startup.status).toBe("ready")
    expect(await app.exportFiles()).toHaveLength(1)
    expect((await restart(app.device)).store.getState().bibs).toHaveLength(7)
    expect(firstCollection(app.device)).toEqual(firstCollection(damaged))

    damage(app.device.storage, "bibwall-2")
    await (await restart(app.device)).importFile(PLAIN)
    expect(contentsOf(app.device, "bibwall-3")).toEqual(restored)
    expect(app.device.storage.folders.get("bibwall-2-images").size).toBe(13)
  })

  test("is passed over where it lies on the next collection", async () => {
    const storage = copyStorage(damaged.storage)
    storage.databases.set("bibwall-2", storage.databases.get("bibwall-1"))
    await (await restart({ storage })).importFile(PLAIN)
    expect(contentsOf({ storage }, "bibwall-3")).toEqual(restored)
  })

  test.each([{ kill: false }, { kill: true }])("stays current after a failure at each write (%j)", async (options) => {
    const writes = await failingEachWrite(
      damaged,
      options,
      (app) => app.importFile(PLAIN),
      async ({ device }, { stage }) => {
        const next = await restart(device)
        expect(next.store.getState().startup.status).toBe(stage === "imported" ? "ready" : "failed")
        if (stage === "failed") await next.importFile(PLAIN)
        expect(contentsOf(next.device, "bibwall-2")).toEqual(restored)
        expect(firstCollection(device)).toEqual(firstCollection(damaged))
      },
    )
    expect(writes).toBeGreaterThan(20)
  })
})
