// Version 1 of the app wrote these two files, of one collection. Every later release must open them as they are.
import { readFileSync } from "node:fs"
import { launch } from "@testing/backupRig"
import { createTestDevice, emptyStorage } from "@testing/device"

const openBackup = async () => {
  const app = await launch()
  await app.importFile(readFileSync("testing/version1/backup.zip"))
  return app.store.getState()
}

const openDatabase = async () => {
  const storage = emptyStorage()
  storage.databases.set("bibwall-1", new globalThis.SqlJs.Database(readFileSync("testing/version1/bibwall-1.db")))
  return (await launch(createTestDevice(storage))).store.getState()
}

test.each([
  ["backup", openBackup],
  ["database", openDatabase],
])("a version 1 %s opens", async (_, open) => {
  const { bibs, runners, bestIds } = await open()
  const photo = { kind: "PHOTO", fileName: expect.any(String), originalFileName: expect.any(String) }
  expect(runners.map(({ name }) => name)).toEqual(["Me", "Zoë 🏃"])
  expect(bibs).toMatchObject([
    { name: "Run 🎉", distanceMeters: 21097.5, courseType: "TRAIL", front: { kind: "GENERATED", style: "NIGHT" } },
    { name: "東京マラソン", runnerId: runners[1].id, finishSeconds: 102_568, front: photo },
    { name: "Zürich O'Neill 10% <b>", date: "2023-01-01", bibNumber: "0042", placement: 51, isFavorite: true, front: photo },
    { name: "A third of the way", distanceMeters: 10_000 / 3, finishSeconds: null, front: photo },
  ])
  expect(bestIds).toHaveLength(3)
})

test("a version 1 database has every bib waiting for a backup, and its generated thumbnails are drawn again", async () => {
  const { bibs, lastBackup } = await openDatabase()
  expect(lastBackup).toEqual({ madeAt: null, changedCount: 4 })
  expect(bibs.map(({ front }) => front.thumbnailFileName !== null)).toEqual([false, true, true, true])
})
