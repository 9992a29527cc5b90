import { createServices } from "@/services/createServices"
import { inventBibImage } from "@testing/bibImages"
import { copyStorage, createTestDevice } from "@testing/device"
import { raceDetails } from "@testing/races"
import { seedCollection } from "@testing/seeder"

const entry = (details) => ({ details: raceDetails(details), runnerId: null })
const filesOf = (device) => device.storage.folders.get("bibwall-1-images")
const databaseOf = (device) => device.storage.databases.get("bibwall-1")

/** The second load waits for the sweep that follows the first, so that no write is still to come. */
const settle = async ({ collection }) => {
  await collection.load()
  return collection.load()
}

/** The collection after a restart, with each file's bytes in place of its name. It fails on a missing or stray file. */
const afterRestart = async (storage) => {
  const device = createTestDevice(storage)
  const services = createServices(device)
  const { bibs, runners, bestIds } = await settle(services)
  const namesOf = ({ front }) => [front.fileName, front.originalFileName, front.thumbnailFileName].filter(Boolean)
  expect([...filesOf(device).keys()].sort()).toEqual(bibs.flatMap(namesOf).sort())
  return {
    runners: runners.map(({ name }) => name),
    bibs: bibs.map((bib) => [
      bib.name,
      bestIds.includes(bib.id),
      namesOf(bib).map((name) => Buffer.from(filesOf(device).get(name)).toString("hex")),
    ]),
  }
}

test("the first save creates Me, and everything is there after a restart", async () => {
  const device = createTestDevice()
  const details = raceDetails({
    name: 'Zürich O\'Neill 10% <b> "東京" 🎉\\',
    distanceMeters: 13.1 * 1609.344,
    bibNumber: "0042",
    location: "123",
    notes: "one\ntwo'); DROP TABLE races;--",
    finishSeconds: 5400,
  })
  const { bib } = await createServices(device).bibs.add({ details, runnerId: null }, inventBibImage())

  const { bibs, runners, settings, bestIds } = await createServices(createTestDevice(device.storage)).collection.load()
  expect(bibs).toEqual([{ ...bib, ...details }])
  expect(runners).toMatchObject([{ name: "Me", id: bib.runnerId }])
  expect(settings.lastRunnerId).toBe(bib.runnerId)
  expect(bestIds).toEqual([bib.id])
})

test("a best moves to the faster race, goes to the earlier on a tie, and comes back after a delete", async () => {
  const { bibs } = createServices(createTestDevice())
  const add = (details) => bibs.add(entry(details), inventBibImage())
  const slow = await add({ finishSeconds: 2890 })
  const fast = await add({ finishSeconds: 2760 })
  expect(fast.bestIds).toEqual([fast.bib.id])
  expect((await add({})).bestIds).toEqual([fast.bib.id])

  const earlier = await add({ finishSeconds: 2760, date: "2020-01-01" })
  expect(earlier.bestIds).toEqual([earlier.bib.id])
  await bibs.remove(earlier.bib.id)
  expect((await bibs.remove(fast.bib.id)).bestIds).toEqual([slow.bib.id])

  const custom = await add({ finishSeconds: 2000, distanceMeters: 10000 })
  expect(custom.bestIds).toEqual([slow.bib.id, custom.bib.id].sort())
})

test("a photo replaces a generated bib, drops its style and leaves the race as it was", async () => {
  const { bibs } = createServices(createTestDevice())
  const { bib } = await bibs.add(entry({ finishSeconds: 2890 }), { kind: "GENERATED", style: "NIGHT" })
  const { bib: replaced } = await bibs.replaceImage(bib.id, inventBibImage())
  expect(replaced).toEqual({ ...bib, front: expect.objectContaining({ kind: "PHOTO", style: null }) })
})

describe.each([
  ["a save", ({ bibs }) => bibs.add(entry({ name: "New", finishSeconds: 100 }), inventBibImage({ name: "New" }))],
  ["an edit", ({ bibs }, [photo]) => bibs.edit(photo.id, entry({ name: "Edited", finishSeconds: 9000 }))],
  ["an edit of a generated bib", ({ bibs }, [, generated]) => bibs.edit(generated.id, entry({ name: "Edited" }))],
  ["a photo replacement", ({ bibs }, [photo]) => bibs.replaceImage(photo.id, inventBibImage({ isTraced: true }))],
  ["a delete", ({ bibs }, [photo]) => bibs.remove(photo.id)],
])("a failure at each write of %s", (_, change) => {
  test.each([false, true])("leaves the old state or the new one, whole (app killed: %s)", async (kill) => {
    const seed = createTestDevice()
    await seedCollection(seed, { races: [{ finishSeconds: 2000 }, { date: "2020-01-01", finishSeconds: 3000, style: "PAPER" }] })

    const attempt = async (write) => {
      const device = createTestDevice(copyStorage(seed.storage))
      const services = createServices(device)
      const { bibs } = await settle(services)
      device.failAt(write, { kill })
      const succeeded = await change(services, bibs).then(
        () => true,
        () => false,
      )
      await services.collection.load().catch(() => undefined)
      return { succeeded, hasStruck: device.fault.hasStruck, state: await afterRestart(device.storage) }
    }

    const before = await afterRestart(copyStorage(seed.storage))
    const { state: after } = await attempt(Infinity)
    expect(after).not.toEqual(before)
    let write = 1
    for (let outcome = await attempt(write); outcome.hasStruck; outcome = await attempt(++write)) {
      expect(outcome.state).toEqual(outcome.succeeded ? after : before)
    }
    expect(write).toBeGreaterThan(3)
  })
})

test("a failed first save leaves no runner behind", async () => {
  for (let write = 1; write <= 10; write++) {
    const device = createTestDevice()
    const services = createServices(device)
    await settle(services)
    device.failAt(write)
    await expect(services.bibs.add(entry({}), inventBibImage())).rejects.toThrow("injected")
    expect(await afterRestart(device.storage)).toEqual({ runners: [], bibs: [] })
  }
})

describe("a full disk", () => {
  test("in SQLite says Not enough space, and the same save works once there is room", async () => {
    const device = createTestDevice()
    const services = createServices(device)
    await settle(services)
    const save = () => services.bibs.add(entry({ notes: "東".repeat(2000) }), inventBibImage())

    databaseOf(device).exec("VACUUM; PRAGMA max_page_count = 1")
    await expect(save()).rejects.toThrow("Not enough space")
    databaseOf(device).exec("PRAGMA max_page_count = 10000")
    await save()
    expect((await afterRestart(device.storage)).bibs).toHaveLength(1)
  })

  test("is recognised by the free space where the system's message is in another language", async () => {
    const device = createTestDevice()
    const services = createServices(device)
    await settle(services)
    device.disk.freeBytes = async () => 4096
    device.failAt(2, { message: "Die Datei konnte nicht gesichert werden" })
    await expect(services.bibs.add(entry({}), inventBibImage())).rejects.toThrow("Not enough space")
  })
})

test("a lost database costs no photo", async () => {
  const device = createTestDevice()
  await seedCollection(device, { count: 3 })
  device.storage.databases.clear()
  const services = createServices(createTestDevice(device.storage))
  await services.bibs.add(entry({}), inventBibImage())
  await services.collection.load()
  expect(filesOf(device).size).toBe(12)
})

test.each([
  ["newer", (bytes) => bytes.fill(1, 62, 63)],
  ["damaged", (bytes) => bytes.fill(0, 0, 16)],
  ["damaged", (bytes) => bytes.fill(0xee, 3 * 4096, 4 * 4096)],
  ["damaged", (bytes) => bytes.slice(0, 5 * 4096)],
])("a %s database is refused without a single write", async (reason, spoil) => {
  const device = createTestDevice()
  await seedCollection(device, { count: 3 })
  const spoiled = spoil(databaseOf(device).export())
  device.storage.databases.set("bibwall-1", { export: () => spoiled.slice() })

  const restarted = createTestDevice(device.storage)
  restarted.failAt(1)
  await expect(createServices(restarted).collection.load()).rejects.toMatchObject({ reason })
  expect(restarted.fault.hasStruck).toBe(false)
  expect(filesOf(device).size).toBe(9)
})

describe("a replaced photo", () => {
  const replaceTwice = async () => {
    const device = createTestDevice()
    const services = await seedCollection(device, { count: 1 })
    const before = await afterRestart(copyStorage(device.storage))
    const [{ id }] = (await settle(services)).bibs
    await services.bibs.replaceImage(id, inventBibImage({ name: "Second" }))
    const { bib } = await services.bibs.replaceImage(id, inventBibImage({ name: "Third", isTraced: true }))
    await settle(services)
    return { device, services, before, bib }
  }

  test("is kept until the next start has found the new one sound", async () => {
    const { device, bib } = await replaceTwice()
    expect(filesOf(device).size).toBe(6)
    await afterRestart(device.storage)
    expect([filesOf(device).size, filesOf(device).has(bib.front.fileName)]).toEqual([3, true])
  })

  test.each([
    ["fileName", "empty", () => new Uint8Array()],
    ["fileName", "cut short", (bytes) => bytes.slice(0, -100)],
    ["originalFileName", "all zeros", (bytes) => new Uint8Array(bytes.length)],
  ])("comes back where a power cut left the new %s %s", async (column, _, spoil) => {
    const { device, before, bib } = await replaceTwice()
    filesOf(device).set(bib.front[column], spoil(filesOf(device).get(bib.front[column])))
    expect(await afterRestart(device.storage)).toEqual(before)
  })

  test("goes at once when its bib is deleted", async () => {
    const { device, services, bib } = await replaceTwice()
    await services.bibs.remove(bib.id)
    await settle(services)
    expect(filesOf(device).size).toBe(0)
  })
})
