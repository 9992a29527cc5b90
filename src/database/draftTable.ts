import type { Sql } from "@/database/connection"
import { putRows, selectJson } from "@/database/jsonRows"
import type { Draft, PhotoPurpose } from "@/utils/drafts/draft"

/** Oldest first. */
export const selectDrafts = (sql: Sql): Promise<Draft[]> =>
  selectJson(sql, "SELECT json_group_array(json(draft)) FROM (SELECT draft FROM drafts ORDER BY rowid)")

export const putDrafts = (sql: Sql, drafts: Draft[]): Promise<void> =>
  putRows(
    sql,
    "drafts",
    ["id", "replacesRaceId", "fileName", "previewFileName", "draft"],
    drafts.map((draft) => ({
      id: draft.id,
      replacesRaceId: draft.replacesRaceId,
      fileName: draft.photo?.fileName,
      previewFileName: draft.photo?.previewFileName,
      draft,
    })),
  )

export const deleteDrafts = async (sql: Sql, ids: string[]): Promise<void> => {
  await sql.runAsync("DELETE FROM drafts WHERE id IN (SELECT value FROM json_each(?))", [JSON.stringify(ids)])
}

/** Those that were to replace the photo of a race that is gone. */
export const deleteOrphanedDrafts = (sql: Sql): Promise<void> =>
  sql.execAsync("DELETE FROM drafts WHERE replacesRaceId IS NOT NULL AND replacesRaceId NOT IN (SELECT id FROM races)")

export const selectLastPick = (sql: Sql): Promise<PhotoPurpose | null> => selectJson(sql, "SELECT purpose FROM lastPick")

export const putLastPick = (sql: Sql, purpose: PhotoPurpose): Promise<void> =>
  putRows(sql, "lastPick", ["id", "purpose"], [{ id: 1, purpose }])
