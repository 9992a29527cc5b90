import type { Sql } from "@/database/connection"
import { IMAGE_JSON } from "@/database/imageTable"
import { selectJson } from "@/database/jsonRows"
import type { BibImage } from "@/types"

export const selectImagesByRace = (sql: Sql): Promise<Record<string, BibImage>> =>
  selectJson(sql, `SELECT json_group_object(raceId, ${IMAGE_JSON}) FROM images`)

export const selectImageIds = async (sql: Sql): Promise<Set<string>> =>
  new Set(await selectJson<string[]>(sql, "SELECT json_group_array(id) FROM images"))

export const selectRunnerIdByRace = async (sql: Sql): Promise<Map<string, string>> =>
  new Map(await selectJson<[string, string][]>(sql, "SELECT json_group_array(json_array(id, runnerId)) FROM races"))

/** Races that the last backup lacks, or holds in an older state. */
export const selectChangedRaceIds = (sql: Sql): Promise<string[]> =>
  selectJson(sql, "SELECT json_group_array(raceId) FROM changedRaces")

/** Images and bests go with their races, and the images' files become pending. The unit stays. */
export const deleteCollection = (sql: Sql): Promise<void> => sql.execAsync("DELETE FROM races; DELETE FROM runners")
