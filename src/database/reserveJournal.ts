import type { Sql } from "@/database/connection"

const RESERVE_BYTES = 256 * 1024

/** Deleted rows are overwritten. The journal file stays between transactions, so that one that fits in it needs no free space. */
export const keepJournal = (sql: Sql): Promise<void> =>
  sql.execAsync(`PRAGMA secure_delete = ON; PRAGMA journal_mode = PERSIST; PRAGMA journal_size_limit = ${RESERVE_BYTES}`)

/** The journal holds the pages as they were before a change. This fills all of it with the reserve's empty ones. */
export const wipeJournal = (sql: Sql): Promise<void> =>
  sql
    .execAsync(`BEGIN; UPDATE reserve SET bytes = randomblob(${RESERVE_BYTES})`)
    .finally(() => sql.execAsync("ROLLBACK").catch(() => undefined))

/** Grows the journal past what deleting a bib or a draft takes. Otherwise nothing could be freed on a full disk. */
export const reserveJournal = async (sql: Sql): Promise<void> => {
  await sql.execAsync(`DROP TABLE IF EXISTS reserve; CREATE TABLE reserve AS SELECT zeroblob(${RESERVE_BYTES}) AS bytes`)
  await wipeJournal(sql)
}

/** Writes the file anew. SQLite overwrites a deleted row, but not the copies that it left when it moved between pages. */
export const rewriteDatabase = (sql: Sql): Promise<void> => sql.execAsync("PRAGMA temp_store = MEMORY; VACUUM")
