import type { Sql } from "@/database/connection"
import { jsonFields, putRows, selectJson } from "@/database/jsonRows"
import type { Draft } from "@/utils/drafts/draft"
import { readDraft, type DraftRow } from "@/utils/drafts/storedDraft"

const PLAIN_COLUMNS = ["id", "replacesRaceId", "fileName", "previewFileName"] as const
const ROW_JSON = `json_object(${jsonFields("drafts", PLAIN_COLUMNS)}, 'draft', json(iif(json_valid(draft), draft, NULL)))`

/** Oldest first. */
export const selectDrafts = async (sql: Sql): Promise<Draft[]> =>
  (await selectJson<DraftRow[]>(sql, `SELECT json_group_array(${ROW_JSON} ORDER BY rowid) FROM drafts`)).map(readDraft)

export const putDrafts = (sql: Sql, drafts: Draft[]): Promise<void> =>
  putRows(
    sql,
    "drafts",
    [...PLAIN_COLUMNS, "draft"],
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
