import { deleteBib, editBib, replaceImage, setFavorite } from "@/reducers/bibsSlice"
import { saveBackupToFolder } from "@/reducers/exportThunks"
import { chooseBackup, closeImport } from "@/reducers/importThunks"
import { selectIsBackupDue } from "@/reducers/lastBackupSlice"
import { switchUnit } from "@/reducers/settingsSlice"
import { addBib } from "@testing/addBib"
import { editedBackup, launch, launchWith, manifestIn, sampleBackup } from "@testing/backupRig"
import { inventBibImage } from "@testing/bibImages"
import { createTestDevice } from "@testing/device"
import { raceDetails } from "@testing/races"

const PLAIN = sampleBackup("same/plain.zip")
const ENTRY = { details: raceDetails(), runnerId: null }

const lastBackupOf = ({ store }) => store.getState().lastBackup

test("a backup is due from the tenth bib, and no longer after an export", async () => {
  const app = await launchWith({ count: 9 })
  expect([lastBackupOf(app), selectIsBackupDue(app.store.getState())]).toEqual([{ madeAt: null, changedCount: 9 }, false])
  await app.store.dispatch(addBib(ENTRY))
  expect(selectIsBackupDue(app.store.getState())).toBe(true)

  const { exportedAt } = await manifestIn((await app.exportFiles())[0].bytes)
  expect(lastBackupOf(app)).toEqual({ madeAt: exportedAt, changedCount: 0 })
  expect(lastBackupOf(await launch(createTestDevice(app.device.storage)))).toEqual(lastBackupOf(app))
})

test("each bib counts once however it changes, even with the clock set back", async () => {
  const app = await launchWith({ count: 5 })
  await app.exportFiles()
  app.device.now = () => "2020-01-01T00:00:00.000Z"
  const [first, second, third] = app.store.getState().bibs.map(({ id }) => id)
  const changes = [switchUnit("MI"), editBib(first, ENTRY), editBib(first, ENTRY), replaceImage(second, inventBibImage())]
  const counts = []
  for (const change of [...changes, setFavorite(third, true), deleteBib(first)]) {
    await app.store.dispatch(change)
    counts.push(lastBackupOf(app).changedCount)
  }
  expect(counts).toEqual([0, 1, 1, 2, 3, 2])
})

test("an imported backup is the last one only where it holds every bib", async () => {
  const { exportedAt } = await manifestIn(PLAIN)
  const app = await launchWith({ count: 2 })
  await app.importFile(PLAIN)
  expect(lastBackupOf(app)).toEqual({ madeAt: null, changedCount: 9 })
  await app.importFile(PLAIN, "replace")
  expect(lastBackupOf(app)).toEqual({ madeAt: exportedAt, changedCount: 0 })
})

test("an import counts the bibs that neither it nor the last backup holds", async () => {
  const app = await launchWith({ count: 2 })
  const counts = []
  const steps = [() => app.importFile(PLAIN), app.exportFiles, () => app.store.dispatch(addBib(ENTRY))]
  for (const step of steps) {
    await step()
    app.device.picks.push(PLAIN)
    await app.store.dispatch(chooseBackup())
    counts.push(app.store.getState().backup.summary.unsavedBibCount)
    await app.store.dispatch(closeImport())
  }
  expect(counts).toEqual([2, 0, 1])
})

test("the parts of one backup count as that backup", async () => {
  const app = await launch()
  await app.importFile(await editedBackup(PLAIN, ({ races, images }) => [races, images].forEach((list) => list.splice(3))))
  await app.importFile(PLAIN)
  expect(lastBackupOf(app)).toEqual({ madeAt: (await manifestIn(PLAIN)).exportedAt, changedCount: 0 })
})

test.each([
  ["a chosen folder", async () => undefined, "Backup saved with 2 bibs.", 0],
  ["a folder that is full", () => Promise.reject(new Error("ENOSPC")), "Couldn't create the backup. Not enough space", 2],
  ["no folder, after Cancel", null, undefined, 2],
])("saving to %s", async (_, folder, text, changedCount) => {
  const { device, store } = await launchWith({ count: 2 })
  device.backupPicker.pickFolder = async () => folder
  await store.dispatch(saveBackupToFolder())
  expect(store.getState().banner?.text).toBe(text)
  expect(store.getState()).toMatchObject({ backup: { stage: "idle" }, lastBackup: { changedCount } })
  expect([device.shared, device.shareFolders.backups.files.size]).toEqual([[], 0])
})
