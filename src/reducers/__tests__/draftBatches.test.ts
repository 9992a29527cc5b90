import { dismissLost, notingPick, resumeDrafts } from "@/reducers/draftResumeThunks"
import { selectNextDraft, selectUnpreparedCount } from "@/reducers/draftSlice"
import { skipDraft } from "@/reducers/draftThunks"
import { lostText, placeText } from "@/utils/drafts/draftTexts"
import { copyStorage } from "@testing/device"
import { imageNamed, launch, photoNamed, unreadable } from "@testing/draftRig"

const never = () => new Promise(() => undefined)
const places = (app) => app.drafts().map(({ label, batch }) => `${label} ${batch ? placeText(batch) : "alone"}`)

describe("a pick of several photos", () => {
  test("opens the first that can be used, names the others with their causes, and counts without them", async () => {
    const app = await launch()
    const huge = { ...photoNamed("huge.jpg"), fileSize: 100_000_001 }
    const files = [unreadable("x.txt"), photoNamed("a.jpg"), huge, photoNamed("b.jpg"), unreadable("y.jpg"), photoNamed("c.jpg")]
    expect(await app.pick(files)).toBe(true)
    expect([app.open().label, selectUnpreparedCount(app.getState())]).toEqual(["a.jpg", 4])
    await app.prepared()

    expect(app.getState().banner.text.split("\n")).toEqual([
      "Left out x.txt, y.jpg. This file isn't a photo.",
      "Left out huge.jpg. This photo is over 100 MB. Choose a smaller one.",
    ])
    expect(app.device.photoIntake.released).toEqual(files)
    expect(selectNextDraft(app.getState()).label).toBe("b.jpg")
    await app.dispatch(skipDraft(app.open()))
    expect(app.open().label).toBe("b.jpg")
    const again = await app.restart()
    expect([places(again), again.files().size]).toEqual([["b.jpg 2 of 3", "c.jpg 3 of 3"], 4])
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

describe("a batch that is cut short by a kill", () => {
  const NAMES = ["a", "b", "c", "d", "e", "f", "g"]
  const killedBatch = async () => {
    const app = await launch(undefined, {
      prepare: async ({ uri, image }) => (uri === "a" ? { full: image, preview: image } : never()),
    })
    await app.pick(NAMES.map(photoNamed))
    await app.settle()
    return copyStorage(app.device.storage)
  }
  const withCopiesOf = (names) => ({
    has: (uri) => names.includes(uri),
    prepare: async ({ uri }) => ({ full: imageNamed(uri), preview: imageNamed(uri) }),
  })

  test("goes on with the copies that survive, and names all the rest at each start until they are dismissed", async () => {
    const app = await launch(await killedBatch(), withCopiesOf(["c", "f"]))
    await app.prepared()
    expect(app.files().get(app.drafts()[2].photo.fileName)).toEqual(imageNamed("f").bytes)
    expect(app.device.photoIntake.released).toEqual([{ uri: "c" }, { uri: "f" }])

    const again = await app.restart()
    for (const run of [app, again]) {
      expect(places(run)).toEqual(["a 1 of 3", "c 2 of 3", "f 3 of 3"])
      expect(lostText(run.getState().drafts.lost)).toBe(
        "Bib Wall was closed before it had prepared 4 photos. Pick again: b, d, e, g",
      )
    }
    await again.dispatch(dismissLost())
    expect([again.lost(), (await again.restart()).lost()]).toEqual([[], []])
  })

  test("spares its copies when the cache is cleared, and shows its drafts even where that fails", async () => {
    const keepOnly = jest.fn().mockRejectedValue(new Error("Can't delete"))
    const app = await launch(await killedBatch(), { keepOnly })
    expect([keepOnly.mock.calls, places(app)]).toEqual([[[NAMES.slice(1)]], ["a alone"]])
  })

  test("gives up on a photo that brings the app down a second time", async () => {
    const second = await launch(await killedBatch(), { ...withCopiesOf(NAMES), prepare: never })
    const third = await launch(copyStorage(second.device.storage), withCopiesOf(NAMES))
    await third.prepared()
    expect([third.lost(), third.drafts().length]).toEqual([["b"], 6])
  })
})

describe("a pick", () => {
  const INTERRUPTED = /^Picking photos was interrupted/

  test("that comes back, even with a failure, leaves no note", async () => {
    const app = await launch()
    await app.dispatch(notingPick(async () => undefined))
    await expect(app.dispatch(notingPick(() => Promise.reject(new Error("No photo"))))).rejects.toThrow("No photo")
    expect((await app.restart()).lost()).toEqual([])
  })

  test("behind which the app is closed is said to be interrupted", async () => {
    const app = await launch()
    void app.dispatch(notingPick(never))
    const again = await app.restart()
    expect([again.drafts(), lostText(again.getState().drafts.lost)]).toEqual([[], expect.stringMatching(INTERRUPTED)])
  })

  test("behind which Android builds the screens anew is said to be interrupted, once", async () => {
    const app = await launch()
    void app.dispatch(notingPick(never))
    for (let build = 0; build < 2; build++) await app.dispatch(resumeDrafts())
    expect([app.lost().length, lostText(app.getState().drafts.lost)]).toEqual([1, expect.stringMatching(INTERRUPTED)])
    await app.dispatch(dismissLost())
    expect((await app.restart()).lost()).toEqual([])
  })
})
