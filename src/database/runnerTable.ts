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
