import type { Manifest } from "@/backup/manifest"
import theme from "@/theme"
import type { Runner } from "@/types"
import { LONGEST } from "@/utils/race/recordSchemas"
import { freshColor, runnerNameKey } from "@/utils/race/runners"

type Incoming = Pick<Manifest, "runners" | "races">

/** What the device holds already. */
export interface Present {
  runners: Runner[]
  raceIds: ReadonlySet<string>
}

/** A backup's runner and one on the device who have the same name, and may be the same person. */
export interface Namesakes {
  incoming: Runner
  present: Runner
}

const numbered = (name: string, number: number): string => {
  const ending = ` (${number})`
  const start = [...name].slice(0, LONGEST.runnerName - ending.length).join("")
  return start.trimEnd() + ending
}

/** The newcomers, of whom one whose name is taken is numbered, "Me (2)", and gets a colour that tells them apart. */
export const withDistinctNames = (newcomers: Runner[], present: Runner[]): Runner[] => {
  const everyone = [...present, ...newcomers]
  const takenNames = new Set(present.map(({ name }) => runnerNameKey(name)))
  const allNames = new Set(everyone.map(({ name }) => runnerNameKey(name)))

  const renamed = (runner: Runner): Runner => {
    let number = 2
    while (allNames.has(runnerNameKey(numbered(runner.name, number)))) number++
    const name = numbered(runner.name, number)
    allNames.add(runnerNameKey(name))
    const others = everyone.filter((other) => other !== runner)
    const color = freshColor([runner.color.toUpperCase(), ...Object.values(theme.runnerColors)], others)
    return { ...runner, name, color }
  }

  for (const [index, runner] of newcomers.entries()) {
    if (takenNames.has(runnerNameKey(runner.name))) everyone[present.length + index] = renamed(runner)
    takenNames.add(runnerNameKey(runner.name))
  }
  return everyone.slice(present.length)
}

/** Leaves out a runner whose races are all here already: they were merged before, or handed to someone else since. */
const newcomersIn = ({ runners, races }: Incoming, present: Present): Runner[] => {
  const presentIds = new Set(present.runners.map(({ id }) => id))
  const haveRaces = new Set(races.map(({ runnerId }) => runnerId))
  const bringRaces = new Set(races.filter(({ id }) => !present.raceIds.has(id)).map(({ runnerId }) => runnerId))
  return runners.filter(({ id }) => !presentIds.has(id) && (bringRaces.has(id) || !haveRaces.has(id)))
}

export const namesakesIn = (backup: Incoming, present: Present): Namesakes[] => {
  const byName = new Map(present.runners.map((runner) => [runnerNameKey(runner.name), runner]))
  return newcomersIn(backup, present).flatMap((incoming) => {
    const namesake = byName.get(runnerNameKey(incoming.name))
    return namesake ? [{ incoming, present: namesake }] : []
  })
}

/** The runners and races that the backup adds. The races of one who is the same person go to the device's runner. */
export const mergeRunners = (backup: Incoming, present: Present, samePeople: Namesakes[]): Incoming => {
  const idOnDevice = new Map(samePeople.map((pair) => [pair.incoming.id, pair.present.id]))
  const newcomers = newcomersIn(backup, present).filter(({ id }) => !idOnDevice.has(id))
  return {
    runners: withDistinctNames(newcomers, present.runners),
    races: backup.races
      .filter(({ id }) => !present.raceIds.has(id))
      .map((race) => ({ ...race, runnerId: idOnDevice.get(race.runnerId) ?? race.runnerId })),
  }
}
