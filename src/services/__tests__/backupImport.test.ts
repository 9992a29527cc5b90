import { readdirSync } from "node:fs"
import { drawOffscreen, encodeImage, withSkia } from "@/imaging/canvas"
import { editBib } from "@/reducers/bibsSlice"
import { chooseBackup, closeImport, importBackup } from "@/reducers/importThunks"
import { filterApplied, searchChanged } from "@/reducers/wallSlice"
import { wholeImage } from "@/utils/images/wholeImage"
import { NO_FILTER } from "@/utils/wall/wallFilter"
import { distanceGroup } from "@/utils/race/distances"
import { bibNamed, contentsOf, editedBackup, launch, launchWith, manifestIn, sampleBackup, storedFiles } from "@testing/backupRig"
import { createTestDevice } from "@testing/device"
import { VARIED_RACES } from "@testing/variedRaces"

const PLAIN = sampleBackup("same/plain.zip")

const storedImage = (app, name) => wholeImage(storedFiles(app).get(name))
const frontOf = (app, raceName) => bibNamed(app, raceName).front

const importedAfter = async (edit) => {
  const app = await launch()
  expect((await app.importFile(await editedBackup(PLAIN, edit))).stage).toBe("imported")
  return app
}

test("the family's backup imports as its 150 bibs, and merging it again adds nothing", async () => {
  const expected = JSON.parse(sampleBackup("family.expected.json"))
  const app = await launch()
  const { report } = await app.importFile(sampleBackup("family.zip"))
  expect(report).toMatchObject({ addedBibs: 150, skippedBibs: 0, addedRunners: 3, skippedRunners: 0 })

  const { bibs, bestIds, runners } = app.store.getState()
  const byYear = {}
  for (const { date } of bibs) byYear[date.slice(0, 4)] = (byYear[date.slice(0, 4)] ?? 0) + 1
  const bests = bibs
    .filter(({ id }) => bestIds.includes(id))
    .map((bib) => [
      [runners.find(({ id }) => id === bib.runnerId).name, distanceGroup(bib), bib.courseType].join(" | "),
      { raceId: bib.id, finishSeconds: bib.finishSeconds },
    ])
  expect(byYear).toEqual(expected.racesByYear)
  expect(Object.fromEntries(bests)).toEqual(expected.bests)
  expect(bibs.filter(({ finishSeconds }) => finishSeconds)).toHaveLength(expected.timedRaces)
  expect(Math.abs(bibs.reduce((sum, bib) => sum + bib.distanceMeters, 0) - expected.totalMeters)).toBeLessThan(1)
  expect(bibs.filter(({ front }) => front.kind === "GENERATED")).toHaveLength(12)
  for (const { front } of bibs) {
    const { width, height } = storedImage(app, front.thumbnailFileName)
    expect(Math.max(width, height)).toBe(400)
  }

  const before = contentsOf(app.device)
  const again = await app.importFile(sampleBackup("family.zip"))
  expect(again.report).toMatchObject({ addedBibs: 0, skippedBibs: 150, addedRunners: 0, skippedRunners: 3 })
  expect(contentsOf(app.device)).toEqual(before)
})

test.each(readdirSync("testing/backups/same"))("%s imports as the same 7 bibs", async (name) => {
  const [app, reference] = [await launch(), await launch()]
  await reference.importFile(PLAIN)
  expect(await app.importFile(sampleBackup(`same/${name}`))).toEqual({
    stage: "imported",
    report: expect.objectContaining({ addedBibs: 7, rescued: [] }),
  })
  // The photo that has a position was also encoded anew, so it has bytes of its own.
  const comparable = ({ images, ...rest }) => ({
    ...rest,
    images: name === "photo-with-position.zip" ? images.map(({ fileName, thumbnailFileName, ...image }) => image) : images,
  })
  expect(comparable(contentsOf(app.device))).toEqual(comparable(contentsOf(reference.device)))
  expect([...storedFiles(app).values()].filter((bytes) => Buffer.from(bytes).includes("Exif"))).toEqual([])
})

test("the counts come before any change, and cancelling drops the picker's copy", async () => {
  const { device, store } = await launch()
  device.picks.push(PLAIN)
  await store.dispatch(chooseBackup())
  expect(store.getState().backup).toMatchObject({
    stage: "choosing",
    summary: { bibCount: 7, soundPhotoCount: 6, runnerCount: 3 },
  })
  await store.dispatch(closeImport())
  await store.dispatch(importBackup("merge"))
  expect(contentsOf(device).races).toEqual([])
  expect(device.backupPicker.copies).toEqual([])
})

test("a cancelled picker shows nothing", async () => {
  const { store } = await launch()
  await store.dispatch(chooseBackup())
  expect(store.getState().backup).toEqual({ stage: "idle" })
})

test("a double tap opens the picker once", async () => {
  const { device, store } = await launch()
  device.picks.push(PLAIN, PLAIN)
  await Promise.all([store.dispatch(chooseBackup()), store.dispatch(chooseBackup())])
  expect(device.picks).toHaveLength(1)
})

test("a double tap on Merge imports once", async () => {
  const { device, store } = await launch()
  device.picks.push(PLAIN)
  await store.dispatch(chooseBackup())
  await Promise.all([store.dispatch(importBackup("merge")), store.dispatch(importBackup("merge"))])
  expect(store.getState().backup.report.addedBibs).toBe(7)
})

describe("Merge", () => {
  test("keeps the device's bibs, and numbers a runner whose name is taken", async () => {
    const app = await launchWith(VARIED_RACES)
    const before = contentsOf(app.device)
    await app.importFile(PLAIN)
    const after = contentsOf(app.device)
    expect(after.races).toHaveLength(11)
    expect(after.images).toEqual(expect.arrayContaining(before.images))
    expect(after.runners.map(({ name }) => name).sort()).toEqual(["Me", "Me (2)", "Zoë", "Zoë 🏃", "Łukasz"])
    const colorOf = (runnerName) => after.runners.find(({ name }) => name === runnerName).color
    expect(after.runners.filter(({ color }) => color === colorOf("Me (2)"))).toHaveLength(1)
  })

  test("asks about a name that is taken, and the same person keeps one set of bests", async () => {
    const app = await launchWith({ races: [{ name: "New phone 10K", finishSeconds: 1700 }] })
    const [me] = app.store.getState().runners
    const result = await app.importFile(PLAIN, "merge", { isSamePerson: true })
    expect(result).toMatchObject({
      matches: ["Me: Me"],
      report: { addedBibs: 7, addedRunners: 2, skippedRunners: 0, renamed: [] },
    })
    const { races, bests } = contentsOf(app.device)
    expect(races.filter(({ runnerId }) => runnerId === me.id)).toHaveLength(6)
    expect(bests.filter(({ distanceCategory }) => distanceCategory === "10K")).toMatchObject([{ finishSeconds: 1700 }])
    expect(await app.importFile(PLAIN)).toEqual({ stage: "imported", report: expect.objectContaining({ addedRunners: 0 }) })
  })

  describe("of a later backup, after Same person and a new name", () => {
    const start = async () => {
      const app = await launchWith({ count: 1 })
      const earlier = await editedBackup(PLAIN, (manifest) => {
        const { id } = manifest.races.pop()
        manifest.images = manifest.images.filter(({ raceId }) => raceId !== id)
      })
      await app.importFile(earlier, "merge", { isSamePerson: true })
      const me = app.store.getState().runners.find(({ name }) => name === "Me")
      await app.store.services.runners.save({ ...me, name: "Anna" })
      return { app, id: me.id, addMe: () => app.store.services.runners.save({ id: null, name: "Me", color: "#123456" }) }
    }

    test("asks about the runner who has the earlier races, and about no other once that is the one", async () => {
      const { app, id, addMe } = await start()
      await addMe()
      const result = await app.importFile(PLAIN, "merge", { isSamePerson: true })
      expect(result).toMatchObject({ matches: ["Me: Anna"], report: { addedBibs: 1, addedRunners: 0, skippedRunners: 2 } })
      expect(app.store.getState().bibs.filter(({ runnerId }) => runnerId === id)).toHaveLength(6)
    })

    test("goes on to the runner of that name where it is someone else", async () => {
      const { app, addMe } = await start()
      await addMe()
      const renamed = [{ from: "Me", to: "Me (2)" }]
      expect(await app.importFile(PLAIN)).toMatchObject({ matches: ["Me: Anna", "Me: Me"], report: { renamed } })
    })

    test("doesn't ask where the earlier races are spread over several runners", async () => {
      const { app, id } = await start()
      const { bibs, runners } = app.store.getState()
      const bib = bibs.find(({ name }) => name === "Castle Park 10K")
      expect(bib.runnerId).toBe(id)
      await app.store.dispatch(editBib(bib.id, { details: bib, runnerId: runners.find(({ name }) => name === "Zoë").id }))
      expect(await app.importFile(PLAIN)).toEqual({ stage: "imported", report: expect.objectContaining({ addedRunners: 1 }) })
    })
  })

  test("says who was renamed, and doesn't bring back a runner whose races were handed over", async () => {
    const app = await launchWith({ count: 1 })
    expect((await app.importFile(PLAIN)).report.renamed).toEqual([{ from: "Me", to: "Me (2)" }])
    const idOf = (runnerName) => app.store.getState().runners.find(({ name }) => name === runnerName).id
    await app.store.services.runners.remove(idOf("Me (2)"), idOf("Me"))
    const before = contentsOf(app.device)
    await app.importFile(PLAIN)
    expect(contentsOf(app.device)).toEqual(before)
  })

  test("changes nothing when it is cancelled at the question", async () => {
    const { device, store } = await launchWith({ count: 1 })
    const before = contentsOf(device)
    device.picks.push(PLAIN)
    for (const step of [chooseBackup(), importBackup("merge")]) await store.dispatch(step)
    expect(store.getState().backup.stage).toBe("matching")
    await store.dispatch(closeImport())
    expect([contentsOf(device), device.backupPicker.copies]).toEqual([before, []])
  })

  test("leaves a race that the device has as it is, even where the backup's differs", async () => {
    const app = await importedAfter(({ races }) => (races[0].name = "Renamed since"))
    const before = contentsOf(app.device)
    await app.importFile(PLAIN)
    expect(contentsOf(app.device)).toEqual(before)
  })

  test("gives a new id to an image whose id another race's image has", async () => {
    const app = await launchWith(VARIED_RACES)
    const before = contentsOf(app.device)
    await app.importFile(await editedBackup(PLAIN, ({ images }) => (images[0].id = before.images[0].id)))
    expect(contentsOf(app.device).images).toEqual(expect.arrayContaining(before.images))
    expect(app.store.getState().bibs).toHaveLength(11)
  })
})

test("Replace all leaves only the backup's rows and files, and the device's unit", async () => {
  const reference = await launch()
  await reference.importFile(PLAIN)
  const app = await launch(createTestDevice(undefined, { regionUnit: () => "MI" }))
  await app.importFile((await (await launchWith(VARIED_RACES)).exportFiles())[0].bytes)
  await app.importFile(PLAIN, "replace")

  const withoutThumbnails = ({ images, ...rest }) => ({ ...rest, images: images.map(({ thumbnailFileName, ...image }) => image) })
  expect(withoutThumbnails(contentsOf(app.device))).toEqual(withoutThumbnails(contentsOf(reference.device)))
  expect(app.store.getState().settings).toEqual({ unit: "MI", lastRunnerId: null, lastDistanceUnit: null })
})

test.each([
  ["replace", { filter: NO_FILTER, search: null }],
  ["merge", { filter: { favoritesOnly: true }, search: "city" }],
])("after a %s the wall has %j", async (mode, wall) => {
  const app = await launchWith(VARIED_RACES)
  app.store.dispatch(filterApplied({ ...NO_FILTER, favoritesOnly: true }))
  app.store.dispatch(searchChanged("city"))
  await app.importFile(PLAIN, mode)
  expect(app.store.getState().wall).toMatchObject(wall)
})

describe("an unusual backup", () => {
  const FIRST_RACE = "Three Bridges Marathon"

  test("a race without an image becomes a Classic bib", async () => {
    const app = await importedAfter(({ images }) => images.shift())
    expect(frontOf(app, FIRST_RACE)).toMatchObject({ kind: "GENERATED", style: "CLASSIC", thumbnailFileName: expect.any(String) })
  })

  test("two bibs that name one file each get their own, under names that the archive didn't choose", async () => {
    const app = await importedAfter(({ images }) => (images[1].fileName = images[0].fileName))
    const names = app.store.getState().bibs.flatMap(({ front }) => front.fileName ?? [])
    const givenNames = (await manifestIn(PLAIN)).images.map(({ fileName }) => fileName)
    expect(new Set(names).size).toBe(6)
    expect(names.filter((name) => givenNames.includes(name))).toEqual([])
  })

  test("the bytes decide an image's type and size", async () => {
    const app = await importedAfter(async ({ images: [image] }, zip) => {
      zip.file("images/wrong.jpg", await zip.file(`images/${image.fileName}`).async("uint8array"))
      Object.assign(image, { fileName: "wrong.jpg", width: 1, height: 9000, thumbnailFileName: "absent.jpg" })
    })
    const png = expect.stringMatching(/\.png$/)
    expect(frontOf(app, FIRST_RACE)).toMatchObject({ width: 400, height: 301, fileName: png, thumbnailFileName: png })
  })

  test("an image longer than 2000 px is shrunk", async () => {
    const { bytes } = withSkia((hold) =>
      encodeImage(
        drawOffscreen({ width: 3000, height: 300 }, hold, () => undefined),
        "png",
      ),
    )
    const app = await importedAfter(({ images }, zip) => zip.file(`images/${images[0].fileName}`, bytes))
    const front = frontOf(app, FIRST_RACE)
    expect(front).toMatchObject({ width: 2000, height: 200 })
    expect(storedImage(app, front.fileName).width).toBe(2000)
  })

  test("half an emoji and invisible names are repaired, and the collection exports", async () => {
    const app = await importedAfter(({ runners, races }) => {
      Object.assign(races[0], { name: `${"x".repeat(80)}\ud83c`, notes: "\udf89 Hot" })
      races[1].name = "\ufeff"
      runners[1].name = runners[2].name = "\u200b"
    })
    expect(bibNamed(app, "x".repeat(80)).notes).toBe(" Hot")
    expect(bibNamed(app, "Unnamed race")).toBeDefined()
    expect(app.store.getState().runners.map(({ name }) => name)).toEqual(["Me", "Unnamed runner", "Unnamed runner (2)"])
    expect(await app.exportFiles()).toHaveLength(1)
  })

  test.each([
    ["YEAR", "2009-01-01"],
    ["MONTH", "2009-05-01"],
    [null, "2009-05-17"],
  ])("17 May 2009 with the precision %s is stored as %s, and keeps it in the next backup", async (datePrecision, date) => {
    const app = await importedAfter(({ races }) => Object.assign(races[0], { date: "2009-05-17", datePrecision }))
    const { races } = await manifestIn((await app.exportFiles())[0].bytes)
    expect(races.find(({ name }) => name === FIRST_RACE)).toMatchObject({ date, datePrecision: datePrecision ?? "DAY" })
  })

  test("a runner without races and a date far ahead are kept", async () => {
    const app = await importedAfter(({ runners, races }) => {
      runners.push({ ...runners[0], id: "00000000-0000-4000-8000-000000000001", name: "Idle" })
      races[0].date = "2099-01-01"
    })
    expect(app.store.getState().runners.map(({ name }) => name)).toContain("Idle")
    expect(app.store.getState().bibs[0].date).toBe("2099-01-01")
  })
})
