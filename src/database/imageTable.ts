import type { Sql } from "@/database/connection"
import { jsonFields, putRows, selectJson } from "@/database/jsonRows"
import type { BibImage } from "@/types"

export const FRONT_COLUMNS = ["kind", "style", "width", "height", "fileName", "originalFileName", "thumbnailFileName"] as const
const PLAIN_COLUMNS = ["id", "raceId", "shapeMode", ...FRONT_COLUMNS] as const
const JSON_COLUMNS = ["corners", "trueCorners", "outline", "straightening", "placeInFrame"] as const

export const IMAGE_JSON = `json_object(
  ${jsonFields("images", PLAIN_COLUMNS)},
  'isBrightened', json(iif(isBrightened, 'true', 'false')),
  ${JSON_COLUMNS.map((column) => `'${column}', json(${column})`).join(", ")}
)`

export const selectImage = (sql: Sql, raceId: string): Promise<BibImage | null> =>
  selectJson(sql, `SELECT ${IMAGE_JSON} FROM images WHERE raceId = ?`, [raceId])

export const putImages = (sql: Sql, images: BibImage[]): Promise<void> =>
  putRows(sql, "images", [...PLAIN_COLUMNS, "isBrightened", ...JSON_COLUMNS], images)
