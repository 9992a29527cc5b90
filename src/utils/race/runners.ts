import type { Race, Runner } from "@/types"
import { countText } from "@/utils/numbers"
import { runnerNameSchema } from "@/utils/race/recordSchemas"
import { checked, readText, type Reading } from "@/utils/parse/typedText"

export interface RunnerEntry {
  /** Null for a new runner. */
  id: string | null
  name: string
  color: string
}

const tidyName = (name: string): string => name.replace(/\s+/g, " ").trim()

/** Names with the same key look alike to a person. Upper case, so that ß meets SS. */
export const runnerNameKey = (name: string): string =>
  tidyName(name.replace(/\p{Cf}/gu, ""))
    .normalize("NFKC")
    .toLowerCase()
    .toUpperCase()

export const readRunnerName = ({ id, name }: Pick<RunnerEntry, "id" | "name">, runners: RunnerEntry[]): Reading<string> => {
  const { value, problem } = checked(readText(tidyName(name)), runnerNameSchema)
  if (value === undefined) return { problem }
  const namesake = runners.find((runner) => (!id || runner.id !== id) && runnerNameKey(runner.name) === runnerNameKey(value))
  return namesake ? { problem: `There is already a runner called ${namesake.name}. Choose another name.` } : { value }
}

/** The first of the colours that the fewest runners have. */
export const freshColor = (palette: readonly string[], runners: RunnerEntry[]): string => {
  const uses = palette.map((color) => runners.filter((runner) => runner.color.toUpperCase() === color).length)
  return palette[uses.indexOf(Math.min(...uses))]
}

export const raceCountsByRunner = (races: Race[]): Map<string, number> => {
  const counts = new Map<string, number>()
  for (const { runnerId } of races) counts.set(runnerId, (counts.get(runnerId) ?? 0) + 1)
  return counts
}

/** One runner's name, or "3 runners". */
export const runnersText = (runners: Runner[]): string =>
  runners.length === 1 ? runners[0].name : countText(runners.length, "runner")
