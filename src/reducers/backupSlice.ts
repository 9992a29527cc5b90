import { createSlice, type Dispatch, type PayloadAction } from "@reduxjs/toolkit"
import type { RunnerMatch } from "@/backup/mergeRunners"
import { pacedProgress, type Progress } from "@/backup/progress"
import type { BackupSummary } from "@/services/backup/backupSummary"
import type { ImportReport } from "@/services/backup/storeBackup"
import type { ExportedBackup } from "@/services/exportService"

export type { BackupSummary, ImportReport }

export type BackupJob = "exporting" | "saving" | "checking" | "importing"

/** How far an export or an import has come. The backup that is being imported stays in its service. */
export type BackupState =
  | { stage: "idle" }
  /** The system's file or folder picker is open. */
  | { stage: "picking" }
  | { stage: "working"; job: BackupJob; fraction: number }
  /** The share sheet has closed, and only the person knows whether the backup went anywhere. */
  | { stage: "confirming"; exported: ExportedBackup }
  | { stage: "damaged"; summary: BackupSummary }
  | { stage: "choosing"; summary: BackupSummary }
  | { stage: "matching"; unanswered: RunnerMatch[]; samePeople: RunnerMatch[] }
  | { stage: "imported"; report: ImportReport }
  | { stage: "failed"; title: string; reason: string }

const backupSlice = createSlice({
  name: "backup",
  initialState: { stage: "idle" } as BackupState,
  reducers: {
    stageReached: (_, { payload }: PayloadAction<BackupState>) => payload,
  },
})

export const { stageReached } = backupSlice.actions

export const startJob = (dispatch: Dispatch, job: BackupJob): Progress => {
  const report = (fraction: number): void => void dispatch(stageReached({ stage: "working", job, fraction }))
  report(0)
  return pacedProgress(report)
}

export default backupSlice.reducer
