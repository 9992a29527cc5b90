import type { Sql } from "@/database/connection"
import { selectJson } from "@/database/jsonRows"

export const addPendingFiles = async (sql: Sql, names: string[]): Promise<void> => {
  await sql.runAsync("INSERT OR IGNORE INTO pendingFiles SELECT value FROM json_each(?)", [JSON.stringify(names)])
}

export const selectPendingFiles = (sql: Sql): Promise<string[]> =>
  selectJson(sql, "SELECT json_group_array(name) FROM pendingFiles")

export const clearPendingFiles = (sql: Sql): Promise<void> => sql.execAsync("DELETE FROM pendingFiles")
