// Release 1.1.0 wrote this database and its images, and was closed in the middle of a batch.
import { readdirSync, readFileSync } from "node:fs"
import { resumeDrafts } from "@/reducers/draftResumeThunks"
import { saveAsBib } from "@/reducers/draftThunks"
import { createTestDevice, emptyStorage } from "@testing/device"
import { raceDetails } from "@testing/races"
import { startOn } from "@testing/startedApp"

const IMAGES = "testing/version9/bibwall-1-images"
const written = (name) => new Uint8Array(readFileSync(`${IMAGES}/${name}`))

const open = async () => {
  const storage = emptyStorage()
  const files = new Map(readdirSync(IMAGES).map((name) => [name, written(name)]))
  storage.databases.set("bibwall-1", new globalThis.SqlJs.Database(readFileSync("testing/version9/bibwall-1.db")))
  storage.folders.set("bibwall-1-images", files)
  const app = await startOn(createTestDevice(storage))
  await app.dispatch(resumeDrafts())
  return { ...app, files }
}

test("a version 9 database opens with every bib, draft and image", async () => {
  const { getState, files } = await open()
  const { bibs, runners, bestIds, drafts } = getState()
  expect(runners.map(({ name }) => name)).toEqual(["Me", "Zoë 🏃"])
  expect(bibs).toMatchObject([
    { name: "City 10K", front: { kind: "GENERATED", style: "CLASSIC" } },
    { name: "Ridge Trail", runnerId: runners[1].id, distanceMeters: 12_000, front: { fileName: expect.stringMatching(/png$/) } },
    { name: "Harbour Half", datePrecision: "MONTH", finishSeconds: 6308, notes: "Windy", front: { kind: "PHOTO" } },
  ])
  expect(bestIds).toHaveLength(2)
  expect(drafts.list).toMatchObject([
    {
      source: "camera",
      step: "form",
      photo: { width: 90, height: 120 },
      shape: { shape: { mode: "TRACE", straightening: { isOn: true } } },
      typed: { runnerId: runners[1].id, name: "Lake Loop 5K", distanceCategory: "5K", finishSeconds: "24:3", notes: "Hot 🥵" },
    },
    { label: "again.jpg", replacesRaceId: bibs[1].id },
    { label: "a.jpg", batch: null },
  ])
  expect(drafts.lost.map(({ label }) => label)).toEqual(["b.jpg", "c.jpg"])

  const names = [
    ...bibs.flatMap(({ front }) => [front.fileName, front.originalFileName, front.thumbnailFileName]),
    ...drafts.list.flatMap(({ photo }) => [photo.fileName, photo.previewFileName]),
  ].filter(Boolean)
  expect(files).toEqual(new Map(names.map((name) => [name, written(name)])))
})

test("its waiting draft can be saved", async () => {
  const { dispatch, getState } = await open()
  const [{ id, typed }] = getState().drafts.list
  const bib = await dispatch(saveAsBib(id, { details: raceDetails({ name: typed.name }), runnerId: typed.runnerId }))
  expect(bib).toMatchObject({ name: "Lake Loop 5K", front: { kind: "PHOTO" } })
})
