import JSZip from "jszip"
import { LIMITS } from "@/backup/limits"
import { createExportService } from "@/services/exportService"
import { createStorage } from "@/services/storage/storage"
import { wholeImage } from "@/utils/images/wholeImage"
import { cutShort } from "@testing/backupImages"
import { bibNamed, contentsOf, launch, launchWith, manifestIn, storedFiles } from "@testing/backupRig"
import { VARIED_RACES } from "@testing/variedRaces"

const tracedBib = (app) => bibNamed(app, "東京マラソン")

const importedElsewhere = async (files) => {
  const target = await launch()
  for (const { bytes } of files) expect((await target.importFile(bytes)).stage).toBe("imported")
  return target
}

test("a round trip keeps every field and every image's bytes", async () => {
  const source = await launchWith(VARIED_RACES)
  const files = await source.exportFiles()
  expect(files.map(({ name }) => name)).toEqual([expect.stringMatching(/^bibwall-backup-2026-\d\d-\d\d\.zip$/)])
  expect(source.store.getState().banner).toEqual({ tone: "success", text: "Backup created with 4 bibs." })
  expect(contentsOf((await importedElsewhere(files)).device)).toEqual(contentsOf(source.device))
})

test("another reader finds the manifest and each photo's three files, with the right checksums", async () => {
  const [{ bytes }] = await (await launchWith(VARIED_RACES)).exportFiles()
  const manifest = await manifestIn(bytes)
  const names = manifest.images.flatMap((image) => [image.fileName, image.originalFileName, image.thumbnailFileName])
  expect(Object.keys(manifest)).toEqual(["format", "version", "exportedAt", "runners", "races", "images"])
  expect(names.filter(Boolean)).toHaveLength(9)
  expect(Object.keys((await JSZip.loadAsync(bytes, { checkCRC32: true })).files)).toEqual([
    ...names.filter(Boolean).map((name) => `images/${name}`),
    "manifest.json",
  ])
})

test("exporting no bibs says so, and makes no file", async () => {
  const app = await launch()
  expect(await app.exportFiles()).toBeUndefined()
  expect(app.device.shareFolders.backups.files.size).toBe(0)
  expect(app.store.getState()).toMatchObject({
    banner: { text: "There are no bibs to back up yet." },
    lastBackup: { madeAt: null },
  })
})

describe.each([
  ["missing", (files, name) => files.delete(name)],
  ["empty", (files, name) => files.set(name, new Uint8Array())],
  ["cut short", (files, name) => files.set(name, cutShort(files.get(name)))],
  ["not an image", (files, name) => files.set(name, new Uint8Array(500))],
  [
    "unreadable",
    (files, name) => {
      const get = files.get.bind(files)
      files.get = (asked) => {
        if (asked === name) throw new Error("I/O error")
        return get(asked)
      }
    },
  ],
])("a stored file that is %s", (_, spoil) => {
  test("makes its bib Classic in the archive only, where the original is too", async () => {
    const source = await launchWith(VARIED_RACES)
    for (const field of ["fileName", "originalFileName"]) spoil(storedFiles(source), tracedBib(source).front[field])
    const before = contentsOf(source.device)
    const target = await importedElsewhere(await source.exportFiles())
    expect(tracedBib(target).front).toMatchObject({ kind: "GENERATED", style: "CLASSIC" })
    expect(source.store.getState().banner).toEqual({ tone: "warning", text: expect.stringContaining("missing for 1 bib") })
    expect(contentsOf(source.device)).toEqual(before)
  })

  test.each(["originalFileName", "thumbnailFileName"])("is just left out as the %s", async (field) => {
    const source = await launchWith(VARIED_RACES)
    spoil(storedFiles(source), tracedBib(source).front[field])
    const files = await source.exportFiles()
    const { images } = await manifestIn(files[0].bytes)
    expect(images.find(({ raceId }) => raceId === tracedBib(source).id)).toMatchObject({ kind: "PHOTO", [field]: null })
    expect(tracedBib(await importedElsewhere(files)).front.thumbnailFileName).toEqual(expect.any(String))
    expect(source.store.getState().banner.tone).toBe("success")
  })
})

test.each(["東京マラソン", "A third of the way"])(
  "the photo of %s, cut short, is cut again in the archive only",
  async (name) => {
    const source = await launchWith(VARIED_RACES)
    const { fileName } = bibNamed(source, name).front
    storedFiles(source).set(fileName, cutShort(storedFiles(source).get(fileName)))
    const before = contentsOf(source.device)
    const target = await importedElsewhere(await source.exportFiles())
    expect(wholeImage(storedFiles(target).get(bibNamed(target, name).front.fileName)).extension).toBe(fileName.slice(-3))
    expect(source.store.getState().banner.text).toContain("damaged for 1 bib, so the backup has a new cut of its original")
    expect(contentsOf(source.device)).toEqual(before)
  },
)

test("a photo that is missing makes its bib Classic, even beside a sound original", async () => {
  const source = await launchWith(VARIED_RACES)
  storedFiles(source).delete(tracedBib(source).front.fileName)
  expect(tracedBib(await importedElsewhere(await source.exportFiles())).front.style).toBe("CLASSIC")
})

test("a stored record that an import would refuse fails the export", async () => {
  const source = await launchWith(VARIED_RACES)
  source.device.storage.databases.get("bibwall-1").exec("UPDATE races SET date = '2023-02-30' WHERE name = 'Run 🎉'")
  expect(await source.exportFiles()).toBeUndefined()
  expect(source.store.getState().banner.text).toMatch(/^Couldn't create the backup\. .*Run 🎉.*isn't a real day/)
})

test("a share sheet that fails is reported, and the file is removed", async () => {
  const source = await launchWith(VARIED_RACES)
  source.device.shareFolders.backups.share = () => Promise.reject(new Error("No activity"))
  await source.exportFiles()
  expect(source.store.getState().banner.tone).toBe("failure")
  expect(source.device.shareFolders.backups.files.size).toBe(0)
  expect(source.store.getState().lastBackup.madeAt).toBeNull()
})

describe("a collection that passes a limit", () => {
  const PLAN = { count: 12, runners: ["Me", "Zoë"] }
  const exporterWith = ({ device }, limit) => createExportService(device, createStorage(device), { ...LIMITS, ...limit })

  test.each([{ races: 5 }, { totalBytes: 200_000 }, { manifestBytes: 5000 }])(
    "(%j) becomes several archives that Merge reunites",
    async (limit) => {
      const source = await launchWith(PLAN)
      const exporter = exporterWith(source, limit)
      const fractions = []
      await exporter.share(await exporter.create(async (fraction) => void fractions.push(fraction)))
      const [files] = source.device.shared

      expect(files.length).toBeGreaterThan(1)
      expect(files[1].name).toMatch(`-part-2-of-${files.length}.zip`)
      for (const { bytes } of files) {
        const manifest = await manifestIn(bytes)
        const manifestBytes = Buffer.byteLength(JSON.stringify(manifest))
        const figures = { races: manifest.races.length, totalBytes: bytes.length, manifestBytes }
        for (const [name, most] of Object.entries(limit)) expect(figures[name]).toBeLessThanOrEqual(most)
      }
      expect(contentsOf((await importedElsewhere(files.reverse())).device)).toEqual(contentsOf(source.device))
      expect(fractions.every((fraction, index) => fraction >= (fractions[index - 1] ?? 0) - 1e-9)).toBe(true)
      expect(fractions.at(-1)).toBeCloseTo(1)
    },
  )

  test("leaves none of its archives when a later one fails", async () => {
    const source = await launchWith(PLAN)
    source.device.failAt(30)
    await expect(exporterWith(source, { races: 5 }).create(async () => undefined)).rejects.toThrow("injected")
    expect(source.device.shareFolders.backups.files.size).toBe(0)
  })
})
