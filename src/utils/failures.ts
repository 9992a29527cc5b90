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

export type StartupCause = "damaged" | "newer" | "open elsewhere"

const STARTUP_EXPLANATIONS: Record<StartupCause, string> = {
  damaged: "The database that lists your bibs is damaged. It and your photos have been left exactly as they are.",
  newer: "Your bibs were saved by a newer version of Bib Wall. Update the app to open them. Nothing has been changed.",
  "open elsewhere": "Bib Wall seems to be open in another tab or window. It opens here as soon as that one has closed.",
}

/** The stored collection can't be opened. It is left exactly as it is. */
export class StartupError extends PlainError {
  constructor(readonly reason: StartupCause) {
    super(STARTUP_EXPLANATIONS[reason])
  }
}
