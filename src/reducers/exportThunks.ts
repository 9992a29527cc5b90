import { stageReached, startJob, type BackupState } from "@/reducers/backupSlice"
import { bannerShown, type BannerMessage } from "@/reducers/bannerSlice"
import { backupRecorded } from "@/reducers/lastBackupSlice"
import type { Thunk } from "@/reducers/thunk"
import type { ExportedBackup } from "@/services/exportService"
import type { Bib } from "@/types"
import { explainFailure } from "@/utils/failures"
import { countText } from "@/utils/numbers"

type ExportThunk<Result = void> = Thunk<Promise<Result>, { backup: BackupState; bibs: Bib[] }>

const exportReport = (verb: string, { files, raceIds, lostPhotoCount, cutAgainCount }: ExportedBackup): BannerMessage => ({
  tone: lostPhotoCount + cutAgainCount > 0 ? "warning" : "success",
  text: [
    `Backup ${verb} with ${countText(raceIds.length, "bib")}.`,
    files.length > 1 && `It is in ${files.length} files: keep them all, and merge each one.`,
    cutAgainCount > 0 &&
      `The photo is damaged for ${countText(cutAgainCount, "bib")}, so the backup has a new cut of its original.`,
    lostPhotoCount > 0 &&
      `The photo is missing for ${countText(lostPhotoCount, "bib")}, so the backup has a Classic bib in its place.`,
  ]
    .filter(Boolean)
    .join(" "),
})

const recordBackup =
  (verb: string, backup: ExportedBackup): ExportThunk =>
  async (dispatch, _, { exporter }) => {
    // The backup is good even where its date can't be noted.
    const lastBackup = await exporter.record(backup).catch(() => null)
    if (lastBackup) dispatch(backupRecorded(lastBackup))
    dispatch(bannerShown(exportReport(verb, backup)))
  }

/** `handOver` makes the backup and brings it somewhere. It resolves to null unless the backup is known to have got there. */
const exporting =
  (verb: string, handOver: ExportThunk<ExportedBackup | null>): ExportThunk =>
  async (dispatch, getState) => {
    const { backup: flow, bibs } = getState()
    if (flow.stage !== "idle") return
    if (bibs.length === 0) return void dispatch(bannerShown({ tone: "warning", text: "There are no bibs to back up yet." }))
    try {
      const backup = await dispatch(handOver)
      if (backup) await dispatch(recordBackup(verb, backup))
    } catch (error) {
      dispatch(bannerShown({ tone: "failure", text: `Couldn't create the backup. ${explainFailure(error)}` }))
    }
  }

export const exportBackup = (): ExportThunk =>
  exporting("created", async (dispatch, _, { exporter }) => {
    const backup = await exporter.create(startJob(dispatch, "exporting")).finally(() => dispatch(stageReached({ stage: "idle" })))
    if ((await exporter.share(backup)) === "saved") return backup
    dispatch(stageReached({ stage: "confirming", exported: backup }))
    return null
  })

export const confirmBackup =
  (wasSaved: boolean): ExportThunk =>
  async (dispatch, getState) => {
    const { backup: flow } = getState()
    if (flow.stage !== "confirming") return
    dispatch(stageReached({ stage: "idle" }))
    if (wasSaved) await dispatch(recordBackup("created", flow.exported))
  }

export const saveBackupToFolder = (): ExportThunk =>
  exporting("saved", async (dispatch, _, { exporter }) => {
    try {
      dispatch(stageReached({ stage: "picking" }))
      const folder = await exporter.pickFolder()
      if (!folder) return null
      const backup = await exporter.create(startJob(dispatch, "exporting"))
      await exporter.save(backup, folder, startJob(dispatch, "saving"))
      return backup
    } finally {
      dispatch(stageReached({ stage: "idle" }))
    }
  })
