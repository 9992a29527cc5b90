import { deleteBib } from "@/reducers/bibsSlice"
import { selectNextDraft } from "@/reducers/draftSlice"
import {
  cutDraft,
  discardDrafts,
  editDraft,
  saveAsBib,
  saveAsReplacement,
  startAdjusting,
  startGenerated,
  storeDrafts,
} from "@/reducers/draftThunks"
import { deleteRunner } from "@/reducers/runnersSlice"
import { WHOLE_PHOTO } from "@/utils/shape/corners"
import { copyStorage, createTestDevice } from "@testing/device"
import { ENTRY, imageNamed, launch, launchWithBib, photoNamed, SHAPE } from "@testing/draftRig"
import { seedCollection } from "@testing/seeder"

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
  expect((await app.restart()).drafts()).toMatchObject([{ label: "b.jpg", batch: { number: 2, count: 2 } }])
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

test("a bib's waiting photo outlasts an adjustment of its shape, and another new photo", async () => {
  const app = await launchWithBib()
  const replacesRaceId = app.getState().bibs[0].id
  await app.pick([photoNamed("waiting.jpg")], { replacesRaceId })
  for (const begin of [
    () => app.dispatch(startAdjusting(replacesRaceId)),
    () => app.pick([photoNamed("b.jpg")], { replacesRaceId }),
  ]) {
    await begin()
    await app.dispatch(editDraft(app.open().id, { shape: SHAPE }))
    expect(await app.dispatch(saveAsReplacement(app.open().id, replacesRaceId))).toBeDefined()
  }
  const again = await app.restart()
  expect(again.drafts()).toMatchObject([{ label: "waiting.jpg", replacesRaceId }])
  expect(again.files().get(again.drafts()[0].photo.fileName)).toEqual(imageNamed("waiting.jpg").bytes)
})

test("a deleted runner's draft goes to the one who takes her races", async () => {
  const device = createTestDevice()
  await seedCollection(device, { races: ["Me", "Ann", "Bea"].map((runner) => ({ runner, style: "NIGHT" })) })
  const app = await launch(device.storage)
  const [me, ann, bea] = app.getState().runners.map(({ id }) => id)
  for (const runnerId of [ann, me]) {
    app.dispatch(startGenerated())
    await app.dispatch(editDraft(app.open().id, { typed: { runnerId, name: "Kept" } }))
  }
  await app.dispatch(deleteRunner(ann, bea))
  for (const { drafts } of [app, await app.restart()])
    expect(drafts().map(({ typed }) => typed)).toEqual([bea, me].map((runnerId) => ({ runnerId, name: "Kept" })))
})

test("a new photo that waited for space isn't stored once its bib has been deleted", async () => {
  const app = await launchWithBib()
  const replacesRaceId = app.getState().bibs[0].id
  app.device.failAt(1)
  await app.pick([photoNamed("a.jpg")], { replacesRaceId })
  await app.dispatch(deleteBib(replacesRaceId))
  await app.dispatch(storeDrafts([]))
  await app.settle()
  expect(app.files().size).toBe(0)
})

test("the editor, the form and Save share one cut, and another shape gets another", async () => {
  const app = await launch()
  await app.pick([photoNamed("a.jpg")])
  const cutAs = (shape) => app.dispatch(cutDraft({ ...app.open(), shape }))
  const first = await cutAs({ ...SHAPE, quarterTurns: 1 })
  const second = await cutAs(SHAPE)
  expect(second.image.width).not.toBe(first.image.width)
  await app.dispatch(editDraft(app.open().id, { shape: SHAPE }))
  const { front } = await app.dispatch(saveAsBib(app.open().id, ENTRY))
  expect(app.files().get(front.fileName)).toBe(second.image.bytes)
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
  await app.pick([photoNamed("a.jpg")], { replacesRaceId })

  const again = await app.restart()
  expect(again.drafts()).toMatchObject([{ replacesRaceId }])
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
