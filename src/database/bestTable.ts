import type { Sql } from "@/database/connection"
import { selectJson } from "@/database/jsonRows"

/**
 * The rule for a personal best: the lowest time of a runner's races in one distance group and course type.
 * Ties go to the earlier date, then the earlier entry, then the lower id. The index answers each group in one step.
 */
export const recomputeBests = (sql: Sql): Promise<void> =>
  sql.execAsync(`
  DELETE FROM personalBests;
  INSERT INTO personalBests (raceId, runnerId, distanceCategory, courseType, finishSeconds)
  SELECT best.id, best.runnerId, best.distanceCategory, best.courseType, best.finishSeconds
  FROM (SELECT DISTINCT runnerId, distanceGroup, courseType FROM races) AS contest
  JOIN races AS best ON best.id = (
    SELECT id FROM races
    WHERE runnerId = contest.runnerId AND distanceGroup = contest.distanceGroup AND courseType = contest.courseType
      AND finishSeconds IS NOT NULL
    ORDER BY finishSeconds, date, createdAt, id
    LIMIT 1
  )`)

export const selectBestIds = (sql: Sql): Promise<string[]> =>
  selectJson(sql, "SELECT json_group_array(raceId ORDER BY raceId) FROM personalBests")
