import type { Sql } from "@/database/connection"
import { jsonFields, putRows, selectJson } from "@/database/jsonRows"
import type { Settings } from "@/types"

const COLUMNS = ["unit", "lastRunnerId"] as const

/** Null before the first launch has stored any. */
export const selectSettings = (sql: Sql): Promise<Settings | null> =>
  selectJson(sql, `SELECT json_object(${jsonFields("settings", COLUMNS)}) FROM settings`)

export const putSettings = (sql: Sql, settings: Settings): Promise<void> =>
  putRows(sql, "settings", ["id", ...COLUMNS], [{ id: 1, ...settings }])

export const rememberRunner = async (sql: Sql, runnerId: string): Promise<void> => {
  await sql.runAsync("UPDATE settings SET lastRunnerId = ?", [runnerId])
}
