import JSZip from "jszip"
import { createHash } from "node:crypto"
import { readFileSync } from "node:fs"
import { chooseBackup, closeImport, exportBackup, importBackup } from "@/reducers/backupSlice"
import { loadCollection } from "@/reducers/startupSlice"
import { createAppStore } from "@/store/createAppStore"
import { createTestDevice } from "@testing/device"
import { seedCollection } from "@testing/seeder"

const FILE_COLUMNS = ["fileName", "originalFileName", "thumbnailFileName"]

export const sampleBackup = (path) => readFileSync(`testing/backups/${path}`)

/** The real store on a device, as after a launch. */
export const launch = async (device = createTestDevice()) => {
  const store = createAppStore(device)
  // Loading waits its turn behind the sweep that follows a start or a change.
  const settle = () => store.services.collection.load().catch(() => undefined)
  await store.dispatch(loadCollection())
  await settle()

  return {
    device,
    store,
    /** Resolves to the last stage of the flow, which is then closed. */
    importFile: async (bytes, mode = "merge") => {
      device.picks.push(bytes)
      await store.dispatch(chooseBackup())
      await store.dispatch(importBackup(mode))
      const { backup } = store.getState()
      await store.dispatch(closeImport())
      await settle()
      return backup
    },
    /** Resolves to the files that reached the share sheet. */
    exportFiles: async () => {
      await store.dispatch(exportBackup())
      return device.shared.pop()
    },
  }
}

export const launchWith = async (plan) => {
  const device = createTestDevice()
  await seedCollection(device, plan)
  return launch(device)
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

export const manifestIn = async (bytes) => JSON.parse(await (await JSZip.loadAsync(bytes)).file("manifest.json").async("string"))

/** The archive, zipped again after `edit` has changed its manifest or its files. */
export const editedBackup = async (bytes, edit, compression = "STORE") => {
  const zip = await JSZip.loadAsync(bytes)
  const manifest = await manifestIn(bytes)
  await edit(manifest, zip)
  return zip.file("manifest.json", JSON.stringify(manifest)).generateAsync({ type: "nodebuffer", compression })
}
