/** An error whose message is written for the person using the app. */
export class PlainError extends Error {}

export const NOT_ENOUGH_SPACE = "Not enough space"

// SQLite's, Android's and the browser's words for it. iOS translates its own, so free space is checked as well.
const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|No space left|QuotaExceeded/i

export const saysDiskIsFull = (error: unknown): boolean => DISK_FULL.test(String(error))

export const explainFailure = (error: unknown): string => {
  if (error instanceof PlainError) return error.message
  if (saysDiskIsFull(error)) return NOT_ENOUGH_SPACE
  return `Something went wrong: ${error instanceof Error ? error.message : String(error)}`
}
