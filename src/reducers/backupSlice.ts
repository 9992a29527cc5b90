import { createSlice, type Dispatch, type PayloadAction } from "@reduxjs/toolkit"
import type { Namesakes } from "@/backup/mergeRunners"
import { pacedProgress, type Progress } from "@/backup/progress"
import type { Backup } from "@/backup/readBackup"
import type { ImportReport } from "@/services/backup/storeBackup"
import type { ExportedBackup } from "@/services/exportService"

export type { ImportReport }

export type BackupJob = "exporting" | "saving" | "checking" | "importing"

/** The whole state of an export or an import. The services and the picker keep none. */
export type BackupState =
  | { stage: "idle" }
  /** The system's file or folder picker is open. */
  | { stage: "picking" }
  | { stage: "working"; job: BackupJob; fraction: number }
  /** The share sheet has closed, and only the person knows whether the backup went anywhere. */
  | { stage: "confirming"; exported: ExportedBackup }
  | { stage: "damaged"; backup: Backup }
  | { stage: "choosing"; backup: Backup }
  | { stage: "matching"; backup: Backup; unanswered: Namesakes[]; samePeople: Namesakes[] }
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
