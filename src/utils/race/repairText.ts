import type { Race, Runner } from "@/types"

// Out of SQLite, a half comes as three replacement characters.
// No u flag: Babel's rewrite of it would take the letter before a half too.
const WHOLE_OR_HALF = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]|\uFFFD{3}/g
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u

/** The text without any half of an emoji, which UTF-8 can't hold. */
export const repairText = (text: string): string => text.replace(WHOLE_OR_HALF, "$1")

export const hasVisibleText = (text: string): boolean => VISIBLE_CHARACTER.test(text)

const repairName = (name: string, fallback: string): string => {
  const repaired = repairText(name)
  return hasVisibleText(repaired) ? repaired : fallback
}

const repairOptional = (text: string | null): string | null => (text && repairText(text)) || null

/** Forms refuse broken text. What is already stored, or comes in a backup, is repaired instead. */
export const repairRace = <T extends Race>(race: T): T => ({
  ...race,
  name: repairName(race.name, "Unnamed race"),
  location: repairOptional(race.location),
  bibNumber: repairOptional(race.bibNumber),
  notes: repairOptional(race.notes),
  resultsUrl: repairOptional(race.resultsUrl),
})

export const repairRunner = (runner: Runner): Runner => ({ ...runner, name: repairName(runner.name, "Unnamed runner") })
