import type { Sql } from "@/database/connection"
import { IMAGE_JSON } from "@/database/imageTable"
import { selectJson } from "@/database/jsonRows"
import type { BibImage } from "@/types"

export const selectImagesByRace = (sql: Sql): Promise<Record<string, BibImage>> =>
  selectJson(sql, `SELECT json_group_object(raceId, ${IMAGE_JSON}) FROM images`)

export const selectIds = async (sql: Sql, table: "races" | "images"): Promise<Set<string>> =>
  new Set(await selectJson<string[]>(sql, `SELECT json_group_array(id) FROM ${table}`))

/** Images and bests go with their races, and the images' files become pending. The unit stays. */
export const deleteCollection = (sql: Sql): Promise<void> => sql.execAsync("DELETE FROM races; DELETE FROM runners")
