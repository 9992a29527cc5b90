import { deleteBib } from "@/reducers/bibsSlice"
import { selectNextDraft, selectOpenDraft, selectUnpreparedCount } from "@/reducers/draftSlice"
import {
  discardDrafts,
  editDraft,
  loadDrafts,
  saveAsBib,
  saveAsReplacement,
  skipDraft,
  startAdjusting,
  startGenerated,
  storeDrafts,
} from "@/reducers/draftThunks"
import { addPhotos } from "@/reducers/photoThunks"
import { PlainError } from "@/utils/failures"
import { INSET_CORNERS, WHOLE_PHOTO } from "@/utils/shape/corners"
import { inventBibImage } from "@testing/bibImages"
import { copyStorage, createTestDevice } from "@testing/device"
import { raceDetails } from "@testing/races"
import { seedCollection } from "@testing/seeder"
import { startOn } from "@testing/startedApp"

const SHAPE = { quarterTurns: 0, shape: { mode: "CORNERS", corners: INSET_CORNERS } }
const ENTRY = { details: raceDetails({ name: "New" }), runnerId: null }

const imageNamed = (name) => inventBibImage({ name }).photo.image
const photoNamed = (fileName) => ({
  uri: fileName,
  fileName,
  image: imageNamed(fileName),
  preview: imageNamed(`small ${fileName}`),
})
const unreadable = (fileName) => ({ uri: fileName, fileName, problem: new PlainError("This file isn't a photo.") })

const launch = async (storage) => {
  const app = await startOn(createTestDevice(storage))
  const lastPick = await app.dispatch(loadDrafts())
  const settle = () => app.services.collection.load().catch(() => undefined)
  await settle()
  const prepared = () =>
    new Promise((resolve) => {
      const look = () => (selectUnpreparedCount(app.getState()) === 0 ? resolve(settle()) : setTimeout(look, 10))
      look()
    })
  return {
    ...app,
    lastPick,
    settle,
    prepared,
    pick: (files, purpose = {}, signal) => app.dispatch(addPhotos({ source: "library", files, purpose }, signal)),
    open: () => selectOpenDraft(app.getState()),
    drafts: () => app.getState().drafts.list,
    files: () => app.device.storage.folders.get("bibwall-1-images"),
    restart: async () => {
      await settle()
      return launch(app.device.storage)
    },
  }
}

const launchWithBib = async () => {
  const device = createTestDevice()
  await seedCollection(device, { races: [{ name: "Saved" }] })
  return launch(device.storage)
}

test("a draft survives a restart with its photo, shape and text, and is no bib", async () => {
  const app = await launch()
  await app.pick([photoNamed("a.jpg")])
  for (const name of ["H", "Ha", "Half 🎉"])
    void app.dispatch(editDraft(app.open().id, { shape: SHAPE, typed: { name }, step: "form" }))

  const again = await app.restart()
  expect(again.drafts()).toEqual([expect.objectContaining({ shape: SHAPE, typed: { name: "Half 🎉" }, step: "form" })])
  expect(again.getState().bibs).toEqual([])
  expect((await again.services.photos.open(again.drafts()[0].photo)).photo.bytes).toEqual(imageNamed("small a.jpg").bytes)

  expect(await again.dispatch(saveAsBib(again.drafts()[0].id, ENTRY))).toMatchObject({ name: "New", front: { kind: "PHOTO" } })
  const last = await again.restart()
  expect([last.drafts(), last.files().size]).toEqual([[], 3])
})

test("the state holds no bytes", async () => {
  const app = await launch()
  await app.pick([photoNamed("a.jpg")])
  expect(JSON.stringify(app.getState().drafts).length).toBeLessThan(700)
})

test("text typed during a save or a discard doesn't bring the draft back", async () => {
  const app = await launch()
  for (const end of [({ id }) => saveAsBib(id, ENTRY), (draft) => discardDrafts([draft])]) {
    await app.pick([photoNamed("a.jpg")])
    const { id } = app.open()
    await app.dispatch(editDraft(id, { shape: SHAPE }))
    const ending = app.dispatch(end(app.open()))
    for (let turn = 0; turn < 200; turn++) await Promise.resolve(void app.dispatch(editDraft(id, { typed: { name: `${turn}` } })))
    await ending
  }
  expect((await app.restart()).drafts()).toEqual([])
})

describe("a pick of several photos", () => {
  test("opens the first that can be read, names those that can't, and keeps the order", async () => {
    const app = await launch()
    const files = [unreadable("x.txt"), photoNamed("a.jpg"), unreadable("y.jpg"), photoNamed("b.jpg"), photoNamed("c.jpg")]
    expect(await app.pick(files)).toBe(true)
    expect([app.open().label, selectUnpreparedCount(app.getState())]).toEqual(["a.jpg", 3])
    await app.prepared()

    expect(app.getState().banner.text).toBe("Left out x.txt, y.jpg. They can't be read.")
    expect(app.device.photoIntake.released).toEqual(files)
    expect(selectNextDraft(app.getState())).toMatchObject({ label: "b.jpg", batch: { number: 4, count: 5 } })
    await app.dispatch(skipDraft(app.open()))
    expect(app.open().label).toBe("b.jpg")
    const again = await app.restart()
    expect([again.drafts().map(({ label }) => label), again.files().size]).toEqual([["b.jpg", "c.jpg"], 4])
  })

  test("that is cut short by a kill names the photos that it never got to, once", async () => {
    const app = await launch()
    await app.pick(["a.jpg", "b.jpg", "c.jpg"].map(photoNamed))
    const again = await launch(copyStorage(app.device.storage))
    expect([again.drafts().length, again.getState().banner.text]).toEqual([1, expect.stringContaining("b.jpg, c.jpg")])
    expect((await again.restart()).getState().banner).toBeNull()
    await app.prepared()
  })

  test.each([
    ["is called off", 3, AbortSignal.abort(), undefined],
    ["is over the limit", 101, undefined, "Pick up to 100 photos at a time."],
  ])("that %s leaves nothing", async (_, count, signal, message) => {
    const app = await launch()
    expect(await app.pick(Array(count).fill(photoNamed("a.jpg")), {}, signal)).toBe(false)
    await app.settle()
    expect([app.drafts(), app.files().size, app.device.photoIntake.released.length]).toEqual([[], 0, count])
    expect(app.getState().banner?.text).toBe(message)
  })
})

test("a photo over 100 MB is refused before it is read, and an unexpected failure isn't called a bad photo", async () => {
  const app = await launch()
  await app.pick([{ ...photoNamed("huge.jpg"), fileSize: 100_000_001 }])
  expect(app.getState().banner.text).toBe("huge.jpg: This photo is over 100 MB. Choose a smaller one.")
  await app.pick([{ uri: "shot", problem: new Error("Out of memory") }])
  expect(app.getState().banner.text).toBe("Something went wrong: Out of memory")
  await app.pick([photoNamed("good.jpg")])
  expect(app.getState().banner).toBeNull()
})

test("on a full disk the draft lives in memory, a batch stops, and Save works once there is room", async () => {
  const app = await launch()
  const files = app.files()
  files.set = () => {
    throw new Error("ENOSPC")
  }
  await app.pick(["a.jpg", "b.jpg", "c.jpg", "d.jpg"].map(photoNamed))
  await app.prepared()
  const { id, photo } = app.open()
  await app.dispatch(editDraft(id, { shape: SHAPE }))
  expect(app.getState()).toMatchObject({
    drafts: { areStored: false },
    banner: { text: expect.stringContaining("last 2 photos") },
  })
  expect((await app.services.photos.open(photo)).photo.uri).toMatch(/^data:/)
  expect(await app.dispatch(saveAsBib(id, ENTRY))).toBeUndefined()
  expect(app.getState().banner.text).toBe("Not enough space")

  delete files.set
  expect(await app.dispatch(saveAsBib(id, ENTRY))).toMatchObject({ name: "New" })
  expect(await app.dispatch(storeDrafts([]))).toBe(true)
  expect((await app.restart()).drafts()).toMatchObject([{ label: "b.jpg" }])
})

test("a bib's waiting adjustment is taken up again, is never the next bib, and ends when the bib gets a new photo", async () => {
  const app = await launchWithBib()
  const replacesRaceId = app.getState().bibs[0].id
  for (let visit = 0; visit < 2; visit++) {
    await app.dispatch(startAdjusting(replacesRaceId))
    await app.dispatch(editDraft(app.open().id, { shape: SHAPE }))
  }
  await app.pick([photoNamed("a.jpg")], { replacesRaceId })
  expect([app.drafts().length, selectNextDraft(app.getState())]).toEqual([2, undefined])
  await app.dispatch(editDraft(app.open().id, { shape: SHAPE }))
  await app.dispatch(saveAsReplacement(app.open().id, replacesRaceId))
  expect((await app.restart()).drafts()).toEqual([])
})

test("a retake keeps the text, and drops the shape and the first photo", async () => {
  const app = await launch()
  await app.pick([photoNamed("a.jpg")])
  await app.dispatch(editDraft(app.open().id, { shape: SHAPE, typed: { name: "Kept" } }))
  await app.pick([photoNamed("b.jpg")], { retakesDraftId: app.open().id })
  const again = await app.restart()
  expect(again.drafts()).toMatchObject([{ label: "b.jpg", shape: null, typed: { name: "Kept" } }])
  expect(again.files().size).toBe(2)
})

test("an untouched generator or adjustment isn't stored", async () => {
  const app = await launchWithBib()
  app.dispatch(startGenerated())
  await app.dispatch(startAdjusting(app.getState().bibs[0].id))
  expect((await app.restart()).drafts()).toEqual([])
})

test("a bib without its original is adjusted from its shaped image", async () => {
  const app = await launchWithBib()
  const [{ id, front }] = app.getState().bibs
  app.files().delete(front.originalFileName)
  await app.dispatch(startAdjusting(id))
  expect(app.open().shape.shape).toEqual({ mode: "CORNERS", corners: WHOLE_PHOTO })
  expect((await app.dispatch(saveAsReplacement(app.open().id, id))).front).toMatchObject({
    width: front.width,
    height: front.height,
  })
})

test("a replacement remembers its race through a restart, and goes with it", async () => {
  const app = await launchWithBib()
  const replacesRaceId = app.getState().bibs[0].id
  await app.services.drafts.notePick({ replacesRaceId })
  await app.pick([photoNamed("a.jpg")], { replacesRaceId })

  const again = await app.restart()
  expect([again.lastPick, again.drafts()]).toMatchObject([{ replacesRaceId }, [{ replacesRaceId }]])
  await again.dispatch(deleteBib(replacesRaceId))
  await again.settle()
  expect([again.drafts(), again.files().size]).toEqual([[], 0])
})

describe.each([
  ["a new draft", (app) => app.pick([photoNamed("b.jpg")])],
  ["typing", (app, { id }) => app.dispatch(editDraft(id, { typed: { name: "Typed" } }))],
  ["a retake", (app, { id }) => app.pick([photoNamed("b.jpg")], { retakesDraftId: id })],
  ["a discard", (app, draft) => app.dispatch(discardDrafts([draft]))],
  ["a save", (app, { id }) => app.dispatch(saveAsBib(id, ENTRY))],
  ["a replacement", (app, { id }) => app.dispatch(saveAsReplacement(id, app.getState().bibs[0].id))],
])("a failure at each write of %s", (_, change) => {
  /** What a restart finds, with each file's size in place of its name. It fails on a missing or stray file. */
  const afterRestart = async (storage) => {
    const app = await launch(storage)
    const bibFiles = app.getState().bibs.flatMap(({ front }) => [front.fileName, front.originalFileName, front.thumbnailFileName])
    const names = [...bibFiles, ...app.drafts().flatMap(({ photo }) => [photo.fileName, photo.previewFileName])]
    expect([...app.files().keys()].sort()).toEqual([...names].sort())
    return [
      app.drafts().map(({ label, typed, shape }) => [label, typed, shape]),
      names.map((name) => app.files().get(name).length),
    ]
  }

  test.each([false, true])("leaves the old state or the new one (app killed: %s)", async (kill) => {
    const seed = await launchWithBib()
    await seed.pick([photoNamed("a.jpg")])
    await seed.dispatch(editDraft(seed.open().id, { shape: SHAPE }))
    await seed.settle()

    const attempt = async (write) => {
      const app = await launch(copyStorage(seed.device.storage))
      app.device.failAt(write, { kill })
      await change(app, app.drafts()[0])
      await app.settle()
      return { hasStruck: app.device.fault.hasStruck, state: await afterRestart(app.device.storage) }
    }

    const states = [await afterRestart(copyStorage(seed.device.storage)), (await attempt(Infinity)).state]
    expect(states[1]).not.toEqual(states[0])
    let write = 1
    for (let outcome = await attempt(write); outcome.hasStruck; outcome = await attempt(++write)) {
      expect(states).toContainEqual(outcome.state)
    }
    expect(write).toBeGreaterThan(1)
  })
})
