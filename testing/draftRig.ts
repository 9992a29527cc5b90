import { resumeDrafts } from "@/reducers/draftResumeThunks"
import { selectOpenDraft, selectUnpreparedCount } from "@/reducers/draftSlice"
import { addPhotos } from "@/reducers/photoThunks"
import { PlainError } from "@/utils/failures"
import { INSET_CORNERS } from "@/utils/shape/corners"
import { inventBibImage } from "@testing/bibImages"
import { createTestDevice } from "@testing/device"
import { raceDetails } from "@testing/races"
import { seedCollection } from "@testing/seeder"
import { startOn } from "@testing/startedApp"

export const SHAPE = { quarterTurns: 0, shape: { mode: "CORNERS", corners: INSET_CORNERS } }
export const ENTRY = { details: raceDetails({ name: "New" }), runnerId: null }

export const imageNamed = (name) => inventBibImage({ name }).photo.image
export const photoNamed = (fileName) => ({
  uri: fileName,
  fileName,
  image: imageNamed(fileName),
  preview: imageNamed(`small ${fileName}`),
})
export const unreadable = (fileName) => ({ uri: fileName, fileName, problem: new PlainError("This file isn't a photo.") })

/** The store once it has taken up its drafts. `intake` replaces members of the device's photo intake. */
export const launch = async (storage, intake = {}) => {
  const device = createTestDevice(storage)
  Object.assign(device.photoIntake, intake)
  const app = await startOn(device)
  await app.dispatch(resumeDrafts())
  const settle = () => app.services.collection.load().catch(() => undefined)
  await settle()
  const prepared = () =>
    new Promise((resolve) => {
      const look = () => (selectUnpreparedCount(app.getState()) === 0 ? resolve(settle()) : setTimeout(look, 10))
      look()
    })
  return {
    ...app,
    settle,
    prepared,
    pick: (files, purpose = {}, signal) => app.dispatch(addPhotos({ source: "library", files, purpose }, signal)),
    open: () => selectOpenDraft(app.getState()),
    drafts: () => app.getState().drafts.list,
    lost: () => app.getState().drafts.lost.map(({ label }) => label),
    database: () => app.device.storage.databases.get("bibwall-1"),
    files: () => app.device.storage.folders.get("bibwall-1-images"),
    restart: async () => {
      await settle()
      return launch(app.device.storage)
    },
  }
}

export const launchWithBib = async () => {
  const device = createTestDevice()
  await seedCollection(device, { races: [{ name: "Saved" }] })
  return launch(device.storage)
}
