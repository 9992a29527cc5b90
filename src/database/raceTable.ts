import type { Sql } from "@/database/connection"
import { FRONT_COLUMNS } from "@/database/imageTable"
import { jsonFields, putRows, selectJson } from "@/database/jsonRows"
import type { Bib, Race } from "@/types"
import { distanceGroup } from "@/utils/race/distances"

const PLAIN_COLUMNS = [
  "id",
  "runnerId",
  "name",
  "date",
  "datePrecision",
  "location",
  "distanceCategory",
  "courseType",
  "finishSeconds",
  "placement",
  "fieldSize",
  "bibNumber",
  "notes",
  "resultsUrl",
  "createdAt",
  "updatedAt",
] as const

// quote() keeps all of a number's digits, where SQLite's JSON would keep 15.
const BIB_JSON = `json_object(
  ${jsonFields("races", PLAIN_COLUMNS)},
  'distanceMeters', json(quote(distanceMeters)),
  'isFavorite', json(iif(isFavorite, 'true', 'false')),
  'front', json_object(${jsonFields("images", FRONT_COLUMNS)})
)`
const BIBS = "races JOIN images ON images.raceId = races.id"

/** Newest first. */
export const selectBibs = (sql: Sql): Promise<Bib[]> =>
  selectJson(
    sql,
    `
  SELECT '[' || coalesce(group_concat(bib), '') || ']'
  FROM (SELECT ${BIB_JSON} AS bib FROM ${BIBS} ORDER BY date DESC, createdAt DESC, races.id DESC)`,
  )

export const selectBib = (sql: Sql, raceId: string): Promise<Bib | null> =>
  selectJson(sql, `SELECT ${BIB_JSON} FROM ${BIBS} WHERE races.id = ?`, [raceId])

export const putRaces = (sql: Sql, races: Race[]): Promise<void> =>
  putRows(
    sql,
    "races",
    [...PLAIN_COLUMNS, "distanceMeters", "distanceGroup", "isFavorite"],
    races.map((race) => ({ ...race, distanceGroup: distanceGroup(race) })),
  )

export const deleteRace = async (sql: Sql, raceId: string): Promise<void> => {
  await sql.runAsync("DELETE FROM races WHERE id = ?", [raceId])
}
