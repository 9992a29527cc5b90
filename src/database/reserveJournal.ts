import type { Sql } from "@/database/connection"

const RESERVE_BYTES = 256 * 1024

/** The journal file stays between transactions, so that one that fits in it needs no free space. */
export const keepJournal = (sql: Sql): Promise<void> =>
  sql.execAsync(`PRAGMA journal_mode = PERSIST; PRAGMA journal_size_limit = ${2 * RESERVE_BYTES}`)

/** Grows the journal past what deleting a bib or a draft takes. Otherwise nothing could be freed on a full disk. */
export const reserveJournal = (sql: Sql): Promise<void> =>
  // Each statement commits by itself: only pages that were there before a transaction go into its journal.
  sql.execAsync(`
    CREATE TABLE IF NOT EXISTS reserve AS SELECT zeroblob(${RESERVE_BYTES}) AS bytes;
    UPDATE reserve SET bytes = randomblob(${RESERVE_BYTES});
    DROP TABLE reserve`)
