import { loadDrafts } from "@/reducers/draftThunks"
import { addPhotos } from "@/reducers/photoThunks"
import { bibNamed, contentsOf, launch, launchWith, sampleBackup } from "@testing/backupRig"
import { inventBibImage } from "@testing/bibImages"
import { createTestDevice } from "@testing/device"

const PLAIN = sampleBackup("same/plain.zip")
const PRIVATE = { name: "Secret Valley 10K", location: "Hidden Hollow", notes: "Told nobody", runner: "Wilhelmina" }

test("Replace all ends a Replace photo draft with its race, and keeps one whose race the backup holds", async () => {
  const app = await launchWith({ races: [PRIVATE] })
  await app.importFile(PLAIN)
  const [lostId, heldId] = [PRIVATE.name, "Castle Park 10K"].map((name) => bibNamed(app, name).id)
  const files = [{ uri: "new.jpg", fileName: "new.jpg", image: inventBibImage().photo.image }]
  for (const replacesRaceId of [lostId, heldId])
    await app.store.dispatch(addPhotos({ source: "library", files, purpose: { replacesRaceId } }))
  const [, held] = app.store.getState().drafts.list

  await app.importFile(PLAIN, "replace")
  expect(app.store.getState().drafts.list).toEqual([held])
  expect(contentsOf(app.device).strayFiles).toEqual([held.photo.fileName])
  const { store } = await launch(createTestDevice(app.device.storage))
  await store.dispatch(loadDrafts())
  expect(store.getState().drafts.list).toMatchObject([{ replacesRaceId: heldId }])
})
