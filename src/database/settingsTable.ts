import type { Sql } from "@/database/connection"
import { jsonFields, putRows, selectJson } from "@/database/jsonRows"
import type { Settings, Unit } from "@/types"

const COLUMNS = ["unit", "lastRunnerId", "lastDistanceUnit"] as const

/** Null before the first launch has stored any. */
export const selectSettings = (sql: Sql): Promise<Settings | null> =>
  selectJson(sql, `SELECT json_object(${jsonFields("settings", COLUMNS)}) FROM settings`)

export const putSettings = (sql: Sql, settings: Settings): Promise<void> =>
  putRows(sql, "settings", ["id", ...COLUMNS], [{ id: 1, ...settings }])

export const rememberRunner = async (sql: Sql, runnerId: string): Promise<void> => {
  await sql.runAsync("UPDATE settings SET lastRunnerId = ?", [runnerId])
}

export const rememberDistanceUnit = async (sql: Sql, unit: Unit): Promise<void> => {
  await sql.runAsync("UPDATE settings SET lastDistanceUnit = ?", [unit])
}

/** A generated bib prints a custom distance in the unit, so its thumbnail is dropped and the wall draws it again. */
export const dropThumbnailsWithUnit = (sql: Sql): Promise<void> =>
  sql.execAsync(`
  UPDATE images SET thumbnailFileName = NULL
  WHERE kind = 'GENERATED' AND raceId IN (SELECT id FROM races WHERE distanceCategory = 'CUSTOM')`)
