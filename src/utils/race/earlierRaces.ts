import { lruMemoize } from "@reduxjs/toolkit"
import type { Race } from "@/types"
import { bareName, lastingName, withEditionOf } from "@/utils/parse/edition"
import { tidyTyped } from "@/utils/parse/typedText"
import { yearOf } from "@/utils/race/days"

const MOST_SUGGESTIONS = 5

/** "12th Harbour Run 2019" and "harbour run" are one race. */
const nameKey = (name: string): string => tidyTyped(bareName(name))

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

/** Of races that come newest first, those with that name. The runner's own come before anyone else's. */
export const racesNamed = (name: string, runnerId: string | null, races: Race[]): Race[] =>
  [...((name && racesByName(races).get(nameKey(name))) || [])].sort(
    (one, other) => Number(other.runnerId === runnerId) - Number(one.runnerId === runnerId),
  )

/** Whether the name holds that of a race at that location, as it does while a year is being typed after it. */
export const namesRaceAt = (name: string, location: string, races: Race[]): boolean => {
  const text = nameKey(name)
  return [...racesByName(races)].some(([key, group]) => text.includes(key) && group.some((race) => race.location === location))
}

/** Earlier names in which every typed word occurs. Those that start with the text come first, then the most often run. */
export const suggestNames = (typed: string, races: Race[]): string[] => {
  const text = nameKey(typed)
  if (!text) return []
  // Scripts without spaces have no start of a word to match.
  const parts = text.split(" ").map((word) => (/^[a-z\d]/.test(word) ? ` ${word}` : word))
  return [...racesByName(races)]
    .filter(([key]) => parts.every((part) => ` ${key} ${key.replace(/[-'(]/g, " ")}`.includes(part)))
    .sort(
      ([one, ones], [other, others]) =>
        Number(other.startsWith(text)) - Number(one.startsWith(text)) || others.length - ones.length,
    )
    .slice(0, MOST_SUGGESTIONS)
    .map(([, [latest]]) => withEditionOf(typed, lastingName(latest.name, yearOf(latest.date))))
}
