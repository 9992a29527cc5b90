import { matchesIn, NOTHING_PRESENT, type Present, type RunnerMatch } from "@/backup/mergeRunners"
import type { Backup } from "@/backup/readBackup"
import { selectChangedRaceIds, selectRunnerIdByRace } from "@/database/backupQueries"
import type { Sql } from "@/database/connection"
import { selectRunners } from "@/database/runnerTable"
import type { CollectionStorage } from "@/services/storage/storage"
import { StartupError } from "@/utils/failures"

/** What the questions before an import need to know. */
export interface BackupSummary {
  exportedAt: string
  bibCount: number
  runnerCount: number
  soundPhotoCount: number
  damagedPhotoCount: number
  matches: RunnerMatch[]
  /** The device's bibs that neither this backup nor, as they are now, its last one holds. */
  unsavedBibCount: number
}

export const readPresent = async (sql: Sql): Promise<Present> => ({
  runners: await selectRunners(sql),
  runnerIdByRace: await selectRunnerIdByRace(sql),
})

export const summarize = async (backup: Backup, storage: CollectionStorage): Promise<BackupSummary> => {
  const { present, changedIds } = await storage
    .read(async ({ sql }) => ({ present: await readPresent(sql), changedIds: await selectChangedRaceIds(sql) }))
    .catch((error: unknown) => {
      // A damaged database is set aside, so nothing in it is merged or lost.
      if (error instanceof StartupError) return { present: NOTHING_PRESENT, changedIds: [] }
      throw error
    })
  const raceIds = new Set(backup.races.map(({ id }) => id))
  const damagedPhotoCount = backup.damagedRaceIds.length
  return {
    exportedAt: backup.exportedAt,
    bibCount: backup.races.length,
    runnerCount: backup.runners.length,
    soundPhotoCount: backup.images.filter(({ kind }) => kind === "PHOTO").length - damagedPhotoCount,
    damagedPhotoCount,
    matches: matchesIn(backup, present),
    unsavedBibCount: changedIds.filter((id) => !raceIds.has(id)).length,
  }
}
