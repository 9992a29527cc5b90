import { readFileSync } from "node:fs"
import { deleteBib, editBib } from "@/reducers/bibsSlice"
import { discardDrafts, editDraft, startGenerated } from "@/reducers/draftThunks"
import { loadCollection } from "@/reducers/startupSlice"
import { createAppStore } from "@/store/createAppStore"
import { createTestDevice, emptyStorage } from "@testing/device"
import { launch } from "@testing/draftRig"
import { raceDetails } from "@testing/races"
import { seededRandom } from "@testing/seededRandom"
import { seedCollection } from "@testing/seeder"
import { startOn } from "@testing/startedApp"

const fileText = (database) => Buffer.from(database.export()).toString("latin1")

const version1Storage = () => {
  const storage = emptyStorage()
  storage.databases.set("bibwall-1", new globalThis.SqlJs.Database(readFileSync("testing/version1/bibwall-1.db")))
  return storage
}

describe("nothing stays readable in the database file", () => {
  test("of bibs that were edited and then deleted, among others that stay", async () => {
    const random = seededRandom(1)
    const notes = (name) => `${name} `.repeat(1 + Math.floor(random() * 100))
    const names = Array.from({ length: 60 }, (_, index) => `${random() < 0.5 ? "Secret" : "Public"} ${index}`)
    const device = createTestDevice()
    await seedCollection(device, { races: names.map((name) => ({ name, location: name, notes: notes(name) })) })
    const app = await launch(device.storage)
    const { bibs } = app.getState()
    for (const { id, name } of bibs)
      await app.dispatch(editBib(id, { details: raceDetails({ name, notes: notes(name) }), runnerId: null }))
    for (const { id, name } of bibs) if (name.startsWith("Secret")) await app.dispatch(deleteBib(id))
    await app.settle()
    expect(new Set(fileText(app.database()).match(/Secret|Public/g))).toEqual(new Set(["Public"]))
  })

  test("of a discarded draft", async () => {
    const app = await launch()
    app.dispatch(startGenerated())
    for (const notes of ["Secret", "Secret ".repeat(900), "Secret again"])
      await app.dispatch(editDraft(app.open().id, { typed: { notes } }))
    await app.dispatch(discardDrafts([app.open()]))
    await app.settle()
    expect(fileText(app.database())).not.toContain("Secret")
  })

  test("of a bib that is deleted on a full disk", async () => {
    const app = await launch(version1Storage())
    app.device.disk.freeBytes = async () => 0
    await app.dispatch(deleteBib(app.getState().bibs.find(({ name }) => name === "A third of the way").id))
    await app.settle()
    expect(fileText(app.database())).not.toContain("A third of the way")
  })
})

describe("the first launch after an update", () => {
  /** Its database can be written only while 3 MB are free. */
  const crampedDevice = async (otherFreeBytes, exportBytes) => {
    const device = createTestDevice(version1Storage())
    const { files } = device.shareFolders.backups
    if (exportBytes) files.set("export.zip", Buffer.alloc(0))
    device.disk.freeBytes = async () => otherFreeBytes + (files.size > 0 ? 0 : exportBytes)
    const { openDatabase } = device
    device.openDatabase = async (name) => {
      if ((await device.disk.freeBytes()) < 3e6) device.failAt(1, { kill: true, message: "disk I/O error" })
      return openDatabase(name)
    }
    return device
  }

  test("makes room by removing the last export", async () => {
    expect((await startOn(await crampedDevice(1e6, 50e6))).getState().bibs).toHaveLength(4)
  })

  test("says how much to free where that isn't enough", async () => {
    const { startup } = (await startOn(await crampedDevice(1e6, 1e6))).getState()
    expect(startup.explanation).toBe("Not enough space. Free 4 MB, then try again.")
  })
})

test("a start that has to wait for another tab says so, and opens when that has let go", async () => {
  jest.useFakeTimers()
  const device = createTestDevice()
  const lock = {}
  const claiming = new Promise((resolve) => (lock.release = resolve))
  device.disk.claim = () => claiming
  const { dispatch, getState } = createAppStore(device)
  const loading = dispatch(loadCollection())
  jest.runAllTimers()
  jest.useRealTimers()
  expect([getState().startup.cause, device.storage.databases.size]).toEqual(["open elsewhere", 0])
  lock.release()
  await loading
  expect(getState().startup).toEqual({ status: "ready" })
})
