import { confirmBackup, exportBackup } from "@/reducers/exportThunks"
import { launchWith } from "@testing/backupRig"

test("a backup that went to a phone's share sheet counts only once the person says that it was saved", async () => {
  const { device, store } = await launchWith({ count: 2 })
  device.shareFolders.backups.share = async () => "unknown"
  const answer = async (wasSaved) => {
    await store.dispatch(exportBackup())
    expect(store.getState().backup.stage).toBe("confirming")
    await store.dispatch(confirmBackup(wasSaved))
    return store.getState()
  }
  expect(await answer(false)).toMatchObject({ lastBackup: { madeAt: null }, banner: null, backup: { stage: "idle" } })
  expect(await answer(true)).toMatchObject({ lastBackup: { madeAt: expect.any(String) }, banner: { tone: "success" } })
})
