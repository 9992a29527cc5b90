import type { Sql } from "@/database/connection"
import { selectJson } from "@/database/jsonRows"

export interface LastBackup {
  /** Null where none is known. */
  madeAt: string | null
  /** Bibs added or changed since. */
  changedCount: number
}

export const selectLastBackup = (sql: Sql): Promise<LastBackup> =>
  selectJson(
    sql,
    "json_object('madeAt', (SELECT lastBackupAt FROM settings), 'changedCount', (SELECT count(*) FROM changedRaces))",
  )

/** Notes that a backup of that moment holds these races as they are now. */
export const putLastBackup = async (sql: Sql, madeAt: string, raceIds: string[]): Promise<void> => {
  await sql.runAsync("UPDATE settings SET lastBackupAt = ?", [madeAt])
  await sql.runAsync("DELETE FROM changedRaces WHERE raceId IN (SELECT value FROM json_each(?))", [JSON.stringify(raceIds)])
}
