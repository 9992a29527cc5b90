import JSZip from "jszip"
import { createHash } from "node:crypto"
import { readFileSync } from "node:fs"
import { cleanImage } from "@/imaging/cleanImage"
import { exportBackup } from "@/reducers/exportThunks"
import { answerSamePerson, chooseBackup, closeImport, importBackup, importTheRest } from "@/reducers/importThunks"
import { loadCollection } from "@/reducers/startupSlice"
import { createAppStore } from "@/store/createAppStore"
import { wholeImage } from "@/utils/images/wholeImage"
import { copyStorage, createTestDevice } from "@testing/device"
import { seedCollection } from "@testing/seeder"

const FILE_COLUMNS = ["fileName", "originalFileName", "thumbnailFileName"]

export const sampleBackup = (path) => readFileSync(`testing/backups/${path}`)

const storageByPlan = new Map()

/** Each plan is seeded once, and every device gets a copy. */
const seededDevice = async (plan) => {
  const key = JSON.stringify(plan)
  if (!storageByPlan.has(key)) {
    const device = createTestDevice()
    await seedCollection(device, plan)
    storageByPlan.set(key, device.storage)
  }
  return createTestDevice(copyStorage(storageByPlan.get(key)))
}

/** The real store on a device, as after a launch. With none given, on an empty one. */
export const launch = async (givenDevice) => {
  const device = givenDevice ?? (await seededDevice({ races: [] }))
  const store = createAppStore(device)
  // Loading waits its turn behind the sweep that follows a start or a change.
  const settle = () => store.services.collection.load().catch(() => undefined)
  await store.dispatch(loadCollection())
  await settle()

  return {
    device,
    store,
    /** Resolves to the last stage of the flow, which is then closed, and the questions that came on the way if any did. */
    importFile: async (bytes, mode = "merge", { isSamePerson = false } = {}) => {
      const flow = () => store.getState().backup
      const asked = {}
      device.picks.push(bytes)
      await store.dispatch(chooseBackup())
      if (flow().stage === "damaged") asked.damagedPhotoCount = flow().summary.damagedPhotoCount
      await store.dispatch(importTheRest())
      await store.dispatch(importBackup(mode))
      while (flow().stage === "matching") {
        const [{ incoming, present }] = flow().unanswered
        asked.matches = [...(asked.matches ?? []), `${incoming.name}: ${present.name}`]
        await store.dispatch(answerSamePerson(isSamePerson))
      }
      const last = flow()
      await store.dispatch(closeImport())
      await settle()
      return { ...last, ...asked }
    },
    /** Resolves to the files that reached the share sheet. */
    exportFiles: async () => {
      await store.dispatch(exportBackup())
      return device.shared.pop()
    },
  }
}

export const launchWith = async (plan) => launch(await seededDevice(plan))

/** With photos of 64 px, for a test that has them cut or shrunk again hundreds of times. */
export const launchWithSmallPhotos = async (plan) => {
  const [{ bytes }] = await (await launchWith(plan)).exportFiles()
  const small = await editedBackup(bytes, async (_, zip) => {
    for (const file of zip.file(/^images/)) zip.file(file.name, cleanImage(wholeImage(await file.async("uint8array")), 64).bytes)
  })
  const app = await launch()
  await app.importFile(small)
  return app
}

/** Every row of a collection, with a hash of each file in place of its name, and the files that no row names. */
export const contentsOf = ({ storage }, collection = "bibwall-1") => {
  const rows = (query) => {
    const [{ columns, values } = { values: [] }] = storage.databases.get(collection).exec(query)
    return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])))
  }
  const unnamed = new Map(storage.folders.get(`${collection}-images`))
  const claim = (name) => {
    const bytes = unnamed.get(name)
    unnamed.delete(name)
    return name && (bytes ? `${createHash("sha1").update(bytes).digest("hex")}${name.slice(-4)}` : "missing")
  }
  return {
    runners: rows("SELECT * FROM runners ORDER BY id"),
    races: rows("SELECT * FROM races ORDER BY id"),
    bests: rows("SELECT * FROM personalBests ORDER BY raceId"),
    images: rows("SELECT * FROM images ORDER BY raceId").map((image) => ({
      ...image,
      ...Object.fromEntries(FILE_COLUMNS.map((column) => [column, claim(image[column])])),
    })),
    strayFiles: [...unnamed.keys()],
  }
}

export const storedFiles = ({ device }) => device.storage.folders.get("bibwall-1-images")

export const bibNamed = ({ store }, raceName) => store.getState().bibs.find(({ name }) => name === raceName)

export const manifestIn = async (bytes) => JSON.parse(await (await JSZip.loadAsync(bytes)).file("manifest.json").async("string"))

/** The archive, zipped again after `edit` has changed its manifest or its files. */
export const editedBackup = async (bytes, edit, compression = "STORE") => {
  const zip = await JSZip.loadAsync(bytes)
  const manifest = await manifestIn(bytes)
  await edit(manifest, zip)
  return zip.file("manifest.json", JSON.stringify(manifest)).generateAsync({ type: "nodebuffer", compression })
}
