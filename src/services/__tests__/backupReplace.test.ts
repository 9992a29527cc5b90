import { resumeDrafts } from "@/reducers/draftResumeThunks"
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
  await store.dispatch(resumeDrafts())
  expect(store.getState().drafts.list).toMatchObject([{ replacesRaceId: heldId }])
})

test("what Replace all removes can't be read in the database file", async () => {
  const app = await launchWith({ races: [{ ...PRIVATE, notes: `${PRIVATE.notes}. `.repeat(150) }, ...Array(9).fill(PRIVATE)] })
  await app.importFile(PLAIN, "replace")
  const file = Buffer.from(app.device.storage.databases.get("bibwall-1").export())
  expect([...Object.values(PRIVATE), "Castle Park 10K"].filter((text) => file.includes(text))).toEqual(["Castle Park 10K"])
})
