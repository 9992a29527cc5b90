import type { Sql } from "@/database/connection"
import { selectJson } from "@/database/jsonRows"

export const selectUncheckedIds = (sql: Sql): Promise<string[]> =>
  selectJson(sql, "SELECT json_group_array(id) FROM uncheckedRecords")

export const markChecked = async (sql: Sql, id: string): Promise<void> => {
  await sql.runAsync("DELETE FROM uncheckedRecords WHERE id = ?", [id])
}
