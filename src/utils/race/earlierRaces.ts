import { lruMemoize } from "@reduxjs/toolkit"
import type { Race } from "@/types"
import { tidyTyped } from "@/utils/parse/typedText"

const MOST_SUGGESTIONS = 5

const YEAR_AT_AN_END = /^(?:19|20)\d\d | (?:19|20)\d\d$/g

/** "Harbour Run 2019" and "harbour run" are one race. */
const nameKey = (name: string): string => tidyTyped(name).replace(YEAR_AT_AN_END, "")

// Names repeat, and tidying one is a call into the system on phones.
const racesByName = lruMemoize((races: Race[]): Map<string, Race[]> => {
  const keys = new Map([...new Set(races.map(({ name }) => name))].map((name) => [name, nameKey(name)]))
  const groups = new Map<string, Race[]>()
  for (const race of races) {
    const key = keys.get(race.name) ?? ""
    const group = groups.get(key)
    if (group) group.push(race)
    else groups.set(key, [race])
  }
  return groups
})

/** Of races that come newest first, the latest with that name. The runner's own comes before anyone else's. */
export const earlierRaceNamed = (name: string, runnerId: string | null, races: Race[]): Race | undefined => {
  const namesakes = name ? racesByName(races).get(nameKey(name)) : undefined
  return namesakes?.find((race) => race.runnerId === runnerId) ?? namesakes?.[0]
}

/** Earlier names in which every typed word occurs. Those that start with the text come first, then the most often run. */
export const suggestNames = (typed: string, races: Race[]): string[] => {
  const text = nameKey(typed)
  if (!text) return []
  // Scripts without spaces have no start of a word to match.
  const parts = text.split(" ").map((word) => (/^[a-z\d]/.test(word) ? ` ${word}` : word))
  // An earlier race's year isn't this one's.
  const typedYear = typed.trim().match(YEAR_AT_AN_END)?.[0].trim().padStart(5) ?? ""
  return [...racesByName(races)]
    .filter(([key]) => parts.every((part) => ` ${key} ${key.replace(/[-'(]/g, " ")}`.includes(part)))
    .sort(
      ([one, ones], [other, others]) =>
        Number(other.startsWith(text)) - Number(one.startsWith(text)) || others.length - ones.length,
    )
    .slice(0, MOST_SUGGESTIONS)
    .map(([, [latest]]) => latest.name.replace(YEAR_AT_AN_END, "") + typedYear)
}
