import type { Sql } from "@/database/connection"
import { jsonFields, putRows, selectJson } from "@/database/jsonRows"
import type { Runner } from "@/types"

const COLUMNS = ["id", "name", "color", "createdAt"] as const

/** Oldest first. */
export const selectRunners = (sql: Sql): Promise<Runner[]> =>
  selectJson(
    sql,
    `SELECT json_group_array(json_object(${jsonFields("runners", COLUMNS)}) ORDER BY createdAt, rowid) FROM runners`,
  )

export const putRunners = (sql: Sql, runners: Runner[]): Promise<void> => putRows(sql, "runners", COLUMNS, runners)

export const hasRaces = async (sql: Sql, runnerId: string): Promise<boolean> =>
  (await sql.getAllAsync("SELECT 1 FROM races WHERE runnerId = ? LIMIT 1", [runnerId])).length > 0

/** The heir takes the races, and the place of the last used runner. */
export const handOverRaces = async (sql: Sql, runnerId: string, heirId: string, now: string): Promise<void> => {
  await sql.runAsync("UPDATE races SET runnerId = ?, updatedAt = ? WHERE runnerId = ?", [heirId, now, runnerId])
  await sql.runAsync("UPDATE settings SET lastRunnerId = ? WHERE lastRunnerId = ?", [heirId, runnerId])
}

export const deleteRunnerRow = async (sql: Sql, runnerId: string): Promise<void> => {
  await sql.runAsync("DELETE FROM runners WHERE id = ?", [runnerId])
}
