import JSZip from "jszip"
import { readFileSync } from "node:fs"
import { cleanImage } from "@/imaging/cleanImage"
import { sharePages } from "@/reducers/sharingSlice"
import { planPages } from "@/utils/images/sharePages"
import { wholeImage } from "@/utils/images/wholeImage"
import { cutShort, SECRET, withMetadata } from "@testing/backupImages"
import { bibNamed, contentsOf, editedBackup, launch, launchWith, manifestIn, storedFiles } from "@testing/backupRig"
import { inventBibImage } from "@testing/bibImages"
import { createTestDevice, emptyStorage } from "@testing/device"
import { pixelsOf } from "@testing/pixels"
import { VARIED_RACES } from "@testing/variedRaces"

const hasSecret = (bytes) => Buffer.from(bytes).includes(SECRET)

test.each([2, 3, 4, 5, 6, 7, 8])("orientation %i is applied to a JPEG and a PNG as Skia applies a JPEG's", (orientation) => {
  const { bytes } = inventBibImage({ bibNumber: "47" }).photo.image
  const png = cleanImage({ ...wholeImage(bytes), extension: "png" }, 399).bytes
  const wanted = pixelsOf(withMetadata(bytes, orientation))
  const spots = Array.from({ length: 400 }, (_, index) => [(index % 20) / 19, Math.floor(index / 20) / 19])
  for (const given of [bytes, png]) {
    const clean = cleanImage(wholeImage(withMetadata(given, orientation)), 2000)
    const { at, width, height } = pixelsOf(clean.bytes)
    expect([hasSecret(clean.bytes), width, height, width > height]).toEqual([false, clean.width, clean.height, orientation < 5])
    expect(spots.filter((spot) => Math.abs(at(...spot)[1] - wanted.at(...spot)[1]) > 128).length).toBeLessThan(4)
  }
})

test("an import stores each image with its metadata gone and every other byte kept", async () => {
  const source = await launchWith(VARIED_RACES)
  const tagged = await editedBackup((await source.exportFiles())[0].bytes, async (_, zip) => {
    for (const file of zip.file(/^images/)) zip.file(file.name, withMetadata(await file.async("uint8array")))
  })
  const target = await launch()
  await target.importFile(tagged)
  expect(contentsOf(target.device)).toEqual(contentsOf(source.device))
})

describe("what release 1.0.0 stored", () => {
  const ZURICH = "Zürich O'Neill 10% <b>"
  const LONG_NAME = "x".repeat(79)

  /** Its database, with broken text, and its images with metadata. One image lies on its side, and one is cut short. */
  const storedByVersion1 = async () => {
    const database = new globalThis.SqlJs.Database(readFileSync("testing/version1/bibwall-1.db"))
    database.run("UPDATE races SET name = ? ->> 0 WHERE name = 'Run 🎉'", [JSON.stringify([`${LONG_NAME}\ud83c`])])
    database.run("UPDATE runners SET name = ?", ["\u200b"])
    const [{ values }] = database.exec(
      "SELECT name, fileName, originalFileName, thumbnailFileName FROM images JOIN races ON races.id = raceId WHERE kind = 'PHOTO'",
    )
    const { bytes } = inventBibImage().photo.image
    const files = new Map(
      values.flatMap(([name, ...fileNames]) => fileNames.map((file) => [file, withMetadata(bytes, name === ZURICH ? 6 : 1)])),
    )
    files.set(values[0][2], cutShort(files.get(values[0][2])))
    const storage = emptyStorage()
    storage.databases.set("bibwall-1", database)
    storage.folders.set("bibwall-1-images", files)
    return launch(createTestDevice(storage))
  }

  test("exports without metadata or broken text, and imports again", async () => {
    const app = await storedByVersion1()
    expect([...storedFiles(app).values()].map(hasSecret)).toEqual(Array(9).fill(true))
    const [{ bytes }] = await app.exportFiles()
    expect([hasSecret(bytes), (await JSZip.loadAsync(bytes)).file(/^images/).length]).toEqual([false, 9])
    expect((await manifestIn(bytes)).races[0].name).toBe(LONG_NAME)

    const target = await launch()
    await target.importFile(bytes)
    expect(bibNamed(target, ZURICH).front).toMatchObject({ width: 270, height: 400 })
    expect(target.store.getState().runners.map(({ name }) => name)).toEqual(["Unnamed runner", "Unnamed runner (2)"])
  })

  test("is shared on a page without metadata", async () => {
    const { device, store } = await storedByVersion1()
    const { bibs, runners } = store.getState()
    await store.dispatch(sharePages(planPages(bibs, runners, "SQUARE"), new AbortController().signal))
    const [[{ bytes }]] = device.shared
    expect([wholeImage(bytes).width, hasSecret(bytes), Buffer.from(bytes).includes("Exif")]).toEqual([1080, false, false])
  })

  test("still shows its broken text, which a generated bib can draw", async () => {
    const app = await storedByVersion1()
    const [{ id, name }] = app.store.getState().bibs
    expect(name).toMatch(new RegExp(`^${LONG_NAME}\ufffd+$`))
    const { front } = await app.store.services.images.remakeThumbnail(id)
    expect(wholeImage(storedFiles(app).get(front.thumbnailFileName)).width).toBe(400)
  })
})
