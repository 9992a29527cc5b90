import { readdirSync } from "node:fs"
import { shapePhoto } from "@/imaging/shapePhoto"
import { chooseBackup, closeImport, importBackup } from "@/reducers/importThunks"
import { wholeImage } from "@/utils/images/wholeImage"
import { INSET_CORNERS } from "@/utils/shape/corners"
import { cutShort } from "@testing/backupImages"
import { contentsOf, editedBackup, launch, launchWith, sampleBackup, storedFiles } from "@testing/backupRig"

test.each(readdirSync("testing/backups/rescued"))("%s gives the 7 races, one of them without its photo", async (name) => {
  const [app, reference] = [await launch(), await launch()]
  await reference.importFile(sampleBackup("same/plain.zip"))
  const { damagedPhotoCount, report } = await app.importFile(sampleBackup(`rescued/${name}`))
  expect([damagedPhotoCount, report.rescued]).toMatchObject([1, [{ rescue: "classic" }]])

  const [stored, whole] = [contentsOf(app.device), contentsOf(reference.device)]
  const classic = expect.objectContaining({ kind: "GENERATED", style: "CLASSIC", shapeMode: null })
  const images = whole.images.map((image) => (image.raceId === report.rescued[0].race.id ? classic : image))
  expect(stored).toEqual({ ...whole, images })
})

test("nothing is imported before the damage has been accepted", async () => {
  const { device, store } = await launch()
  device.picks.push(sampleBackup("rescued/damaged-photo.zip"))
  for (const step of [chooseBackup(), importBackup("replace")]) await store.dispatch(step)
  expect(store.getState().backup).toMatchObject({ stage: "damaged", summary: { damagedPhotoCount: 1, soundPhotoCount: 5 } })
  await store.dispatch(closeImport())
  expect([contentsOf(device).races, device.backupPicker.copies]).toEqual([[], []])
})

test("a read that fails on the device is a failure, and no reason to drop a photo", async () => {
  const app = await launch()
  const { pick } = app.device.backupPicker
  app.device.backupPicker.pick = async () => {
    const file = await pick()
    return {
      ...file,
      read: (offset, length) => (length === 14541 ? Promise.reject(new Error("I/O error")) : file.read(offset, length)),
    }
  }
  const result = await (await launch(app.device)).importFile(sampleBackup("same/plain.zip"))
  expect(result).toEqual({ stage: "failed", title: "Couldn't import the backup", reason: expect.stringContaining("I/O error") })
})

describe.each([
  ["missing", (zip, path) => zip.remove(path)],
  ["empty", (zip, path) => zip.file(path, "")],
  ["no image", (zip, path) => zip.file(path, "<svg/>")],
  ["cut short", async (zip, path) => zip.file(path, cutShort(await zip.file(path).async("uint8array")))],
])("a file that is %s", (_, spoil) => {
  /** A device with one bib, and its backup with those files spoiled. */
  const start = async (...fields) => {
    const source = await launchWith({ races: [{ name: "Harbour 10K" }] })
    const file = await editedBackup((await source.exportFiles())[0].bytes, async ({ images: [image] }, zip) => {
      for (const field of fields) await spoil(zip, `images/${image[field]}`)
    })
    return { source, file, target: await launch(), image: contentsOf(source.device).images[0] }
  }
  const rescueOf = (rescue) => ({ damagedPhotoCount: 1, report: { rescued: [{ rescue, race: { name: "Harbour 10K" } }] } })
  const fileOf = (app, field) => storedFiles(app).get(app.store.getState().bibs[0].front[field])

  test("is cut again from its original", async () => {
    const { source, target, file, image } = await start("fileName")
    expect(await target.importFile(file)).toMatchObject(rescueOf("cutAgain"))
    const shape = { mode: "CORNERS", corners: INSET_CORNERS }
    const { bytes, width, height } = shapePhoto(wholeImage(fileOf(source, "originalFileName")), { quarterTurns: 0, shape }).image
    expect(Buffer.compare(fileOf(target, "fileName"), bytes)).toBe(0)
    expect(contentsOf(target.device).images).toEqual([{ ...image, width, height, fileName: expect.any(String) }])
  })

  test("with its original, leaves the device's own photo in Replace all, and is Classic elsewhere", async () => {
    const { source, target, file } = await start("fileName", "originalFileName")
    const before = contentsOf(source.device)
    expect(await source.importFile(file, "replace")).toMatchObject(rescueOf("keptOwn"))
    expect(contentsOf(source.device)).toEqual(before)
    expect(await target.importFile(file, "replace")).toMatchObject(rescueOf("classic"))
  })

  test("is left out as the original", async () => {
    const { target, file, image } = await start("originalFileName")
    expect(await target.importFile(file)).toMatchObject(rescueOf("withoutOriginal"))
    expect(contentsOf(target.device).images).toEqual([{ ...image, originalFileName: null }])
  })

  test("is made again as the thumbnail, without a question", async () => {
    const { target, file } = await start("thumbnailFileName")
    expect(await target.importFile(file)).toEqual({ stage: "imported", report: expect.objectContaining({ rescued: [] }) })
    expect(wholeImage(fileOf(target, "thumbnailFileName")).width).toBe(400)
  })
})

test("a damaged photo of a race that Merge skips is named too", async () => {
  const app = await launch()
  await app.importFile(sampleBackup("same/plain.zip"))
  const { report } = await app.importFile(sampleBackup("rescued/damaged-photo.zip"))
  expect(report).toMatchObject({ rescued: [], skippedDamaged: [{ name: "Three Bridges Marathon" }] })
})
