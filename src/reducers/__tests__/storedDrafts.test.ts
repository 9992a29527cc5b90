import * as fc from "fast-check"
import { editDraft, saveAsBib, startGenerated } from "@/reducers/draftThunks"
import { readDraft } from "@/utils/drafts/storedDraft"
import { INSET_CORNERS } from "@/utils/shape/corners"
import { ENTRY, launch, photoNamed, SHAPE } from "@testing/draftRig"

const TRACED = {
  quarterTurns: 3,
  isBrightened: true,
  shape: { mode: "TRACE", outline: INSET_CORNERS, straightening: { isOn: false, corners: INSET_CORNERS } },
}

const launchWithDraft = async () => {
  const app = await launch()
  await app.pick([photoNamed("a.jpg")])
  await app.dispatch(editDraft(app.open().id, { shape: TRACED, typed: { name: "Kept" }, step: "form" }))
  return app
}

test("a draft comes back with every field as it was", async () => {
  const app = await launchWithDraft()
  const photo = { ...app.open().photo, cutEdge: 2000, placeInFrame: { left: 0.1, top: 0.2, width: 0.5, height: 0.6 } }
  await app.dispatch(editDraft(app.open().id, { photo, batch: { id: "batch", number: 2, count: 3 } }))
  app.dispatch(startGenerated())
  await app.dispatch(editDraft(app.open().id, { style: "NIGHT", step: "form" }))
  expect((await app.restart()).drafts()).toEqual(app.drafts())
})

test.each([
  ["a renamed field", `replace(draft, '"outline"', '"path"')`, { name: "Kept" }],
  ["a renamed photo", `replace(replace(draft, '"photo"', '"picture"'), '"shape"', '"cut"')`, { name: "Kept" }],
  ["text that is no JSON", "substr(draft, 1, 40)", {}],
])("a draft with %s keeps its photo, opens in the editor and can be saved", async (_, spoiled, typed) => {
  const app = await launchWithDraft()
  await app.settle()
  app.database().exec(`UPDATE drafts SET draft = ${spoiled}`)
  const again = await app.restart()
  const [{ id, photo, ...draft }] = again.drafts()
  expect([photo.fileName, draft.shape, draft.step, draft.typed]).toEqual([app.open().photo.fileName, null, "image", typed])
  await again.dispatch(editDraft(id, { shape: SHAPE }))
  expect(await again.dispatch(saveAsBib(id, ENTRY))).toMatchObject({ front: { kind: "PHOTO" } })
})

test("whatever the fields hold, the row's photo stays", () => {
  const row = { id: "id", replacesRaceId: null, fileName: "full.jpg", previewFileName: "small.jpg" }
  const field = fc.constantFrom(...Object.keys(readDraft({ ...row, draft: {} })))
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), fc.dictionary(field, fc.jsonValue())), (draft) => {
      const photo = { fileName: "full.jpg", previewFileName: "small.jpg" }
      expect(readDraft({ ...row, draft })).toMatchObject({ id: "id", replacesRaceId: null, photo, style: null })
    }),
    { seed: 1 },
  )
})
