import { createSlice, type Dispatch, type PayloadAction } from "@reduxjs/toolkit"
import { pacedProgress, type Progress } from "@/backup/progress"
import { Refusal } from "@/backup/refusal"
import { bannerShown, type BannerMessage } from "@/reducers/bannerSlice"
import { collectionLoaded } from "@/reducers/collectionEvents"
import type { Thunk } from "@/reducers/thunk"
import type { ExportedBackup } from "@/services/exportService"
import type { BackupSummary } from "@/services/importService"
import type { ImportCounts, ImportMode } from "@/services/backup/storeBackup"
import { explainFailure } from "@/utils/failures"
import { countText } from "@/utils/numbers"

export type { BackupSummary, ImportCounts }

export type BackupJob = "exporting" | "checking" | "importing"

type BackupState =
  | { stage: "idle" }
  | { stage: "working"; job: BackupJob; share: number }
  | { stage: "choosing"; summary: BackupSummary }
  | { stage: "imported"; counts: ImportCounts }
  | { stage: "failed"; title: string; reason: string }

type BackupThunk = Thunk<Promise<void>, { backup: BackupState; startup: { status: string } }>

const backupSlice = createSlice({
  name: "backup",
  initialState: { stage: "idle" } as BackupState,
  reducers: {
    stageReached: (_, { payload }: PayloadAction<BackupState>) => payload,
  },
})

const { stageReached } = backupSlice.actions

const startJob = (dispatch: Dispatch, job: BackupJob): Progress => {
  const report = (share: number): void => void dispatch(stageReached({ stage: "working", job, share }))
  report(0)
  return pacedProgress(report)
}

const importFailure = (error: unknown): BackupState =>
  error instanceof Refusal
    ? { stage: "failed", title: error.message, reason: error.reason }
    : { stage: "failed", title: "Couldn't import the backup", reason: explainFailure(error) }

// "Created", since the share sheet doesn't tell whether the file was saved anywhere.
const exportReport = ({ files, bibCount, lostPhotoCount }: ExportedBackup): BannerMessage => ({
  tone: lostPhotoCount > 0 ? "warning" : "success",
  text: [
    `Backup created with ${countText(bibCount, "bib")}.`,
    files.length > 1 && `It is in ${files.length} files: keep them all, and merge each one.`,
    lostPhotoCount > 0 &&
      `The photo is missing for ${countText(lostPhotoCount, "bib")}, so the backup has a Classic bib in its place.`,
  ]
    .filter(Boolean)
    .join(" "),
})

export const exportBackup =
  (): BackupThunk =>
  async (dispatch, getState, { exporter }) => {
    if (getState().backup.stage !== "idle") return
    try {
      const backup = await exporter
        .create(startJob(dispatch, "exporting"))
        .finally(() => dispatch(stageReached({ stage: "idle" })))
      await exporter.share(backup)
      dispatch(bannerShown(exportReport(backup)))
    } catch (error) {
      dispatch(bannerShown({ tone: "failure", text: `Couldn't create the backup. ${explainFailure(error)}` }))
    }
  }

/** Opens the file picker, and checks the chosen file. */
export const chooseBackup =
  (): BackupThunk =>
  async (dispatch, getState, { importer }) => {
    const isIdle = (): boolean => getState().backup.stage === "idle"
    try {
      const file = isIdle() && (await importer.pick())
      if (!file || !isIdle()) return
      dispatch(stageReached({ stage: "choosing", summary: await importer.check(file, startJob(dispatch, "checking")) }))
    } catch (error) {
      await importer.release()
      dispatch(stageReached(importFailure(error)))
    }
  }

export const importBackup =
  (mode: ImportMode): BackupThunk =>
  async (dispatch, getState, { importer }) => {
    const { backup, startup } = getState()
    if (backup.stage !== "choosing") return
    const progress = startJob(dispatch, "importing")
    const storing = startup.status === "failed" ? importer.restore(progress) : importer.store(mode, progress)
    await storing.finally(importer.release).then(
      ({ counts, collection }) => {
        dispatch(collectionLoaded(collection))
        dispatch(stageReached({ stage: "imported", counts }))
      },
      (error: unknown) => dispatch(stageReached(importFailure(error))),
    )
  }

/** Cancels at the question, or dismisses the result. */
export const closeImport =
  (): BackupThunk =>
  async (dispatch, getState, { importer }) => {
    if (getState().backup.stage === "working") return
    dispatch(stageReached({ stage: "idle" }))
    await importer.release()
  }

export default backupSlice.reducer
