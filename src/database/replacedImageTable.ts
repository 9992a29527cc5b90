import type { Sql } from "@/database/connection"
import { selectJson } from "@/database/jsonRows"
import type { BibImage } from "@/types"

export const selectReplacedImages = (sql: Sql): Promise<BibImage[]> =>
  selectJson(sql, "SELECT json_group_array(json(image)) FROM replacedImages")

/** Where a photo is replaced twice between starts, the first stays: it is the one that is known to be on the disk. */
export const keepReplacedImage = async (sql: Sql, image: BibImage): Promise<void> => {
  await sql.runAsync("INSERT OR IGNORE INTO replacedImages VALUES (?, ?)", [image.raceId, JSON.stringify(image)])
}

export const deleteReplacedImage = async (sql: Sql, raceId: string): Promise<void> => {
  await sql.runAsync("DELETE FROM replacedImages WHERE raceId = ?", [raceId])
}
