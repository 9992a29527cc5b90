import type { Manifest } from "@/backup/manifest"
import theme from "@/theme"
import type { Race, Runner } from "@/types"
import { LONGEST } from "@/utils/race/recordSchemas"
import { freshColor, raceCountsByRunner, runnerNameKey } from "@/utils/race/runners"

type Incoming = Pick<Manifest, "runners" | "races">

/** What the device holds already. */
export interface Present {
  runners: Runner[]
  runnerIdByRace: ReadonlyMap<string, string>
}

export const NOTHING_PRESENT: Present = { runners: [], runnerIdByRace: new Map() }

/** A backup's runner and one on the device who may be the same person. */
export interface RunnerMatch {
  incoming: Runner
  present: Runner
  /** They have the same name, or else the device's runner has the incoming one's earlier races. */
  isByName: boolean
  incomingRaceCount: number
}

const numbered = (name: string, number: number): string => {
  const ending = ` (${number})`
  const start = [...name].slice(0, LONGEST.runnerName - ending.length).join("")
  return start.trimEnd() + ending
}

/**
 * The newcomers, of whom one whose name is taken is numbered, "Me (2)". That one, and one who has the colour of a runner on
 * the device, gets a colour that tells them apart. Colours that were shared within the backup stay so.
 */
const toldApart = (newcomers: Runner[], present: Runner[]): Runner[] => {
  const everyone = [...present, ...newcomers]
  const takenNames = new Set(present.map(({ name }) => runnerNameKey(name)))
  const takenColors = new Set(present.map(({ color }) => color.toUpperCase()))
  const allNames = new Set(everyone.map(({ name }) => runnerNameKey(name)))

  const freeName = ({ name }: Runner): string => {
    let number = 2
    while (allNames.has(runnerNameKey(numbered(name, number)))) number++
    allNames.add(runnerNameKey(numbered(name, number)))
    return numbered(name, number)
  }
  const freeColor = (runner: Runner): string => {
    const others = everyone.filter((other) => other !== runner)
    return freshColor([runner.color.toUpperCase(), ...Object.values(theme.runnerColors)], others)
  }

  for (const [index, runner] of newcomers.entries()) {
    const isNameTaken = takenNames.has(runnerNameKey(runner.name))
    if (isNameTaken || takenColors.has(runner.color.toUpperCase()))
      everyone[present.length + index] = {
        ...runner,
        name: isNameTaken ? freeName(runner) : runner.name,
        color: freeColor(runner),
      }
    takenNames.add(runnerNameKey(runner.name))
  }
  return everyone.slice(present.length)
}

const newRaces = (races: Race[], present: Present): Race[] => races.filter(({ id }) => !present.runnerIdByRace.has(id))

/** Leaves out a runner whose races are all here already: they were merged before, or handed to someone else since. */
const newcomersIn = ({ runners, races }: Incoming, present: Present): Runner[] => {
  const presentIds = new Set(present.runners.map(({ id }) => id))
  const haveRaces = new Set(races.map(({ runnerId }) => runnerId))
  const bringRaces = new Set(newRaces(races, present).map(({ runnerId }) => runnerId))
  return runners.filter(({ id }) => !presentIds.has(id) && (bringRaces.has(id) || !haveRaces.has(id)))
}

/** The one runner on the device who has all the races of the incoming one that are here. */
const holderOfEarlierRaces = (incoming: Runner, races: Race[], present: Present): Runner | undefined => {
  const holderIds = races.flatMap(({ id, runnerId }) => (runnerId === incoming.id && present.runnerIdByRace.get(id)) || [])
  return new Set(holderIds).size === 1 ? present.runners.find(({ id }) => id === holderIds[0]) : undefined
}

/** What Merge has to ask. Shared races say more than a name, so where both point to someone, they come first. */
export const matchesIn = (backup: Incoming, present: Present): RunnerMatch[] => {
  const byName = new Map(present.runners.map((runner) => [runnerNameKey(runner.name), runner]))
  const raceCounts = raceCountsByRunner(backup.races)
  const earlierRaces = backup.races.filter(({ id }) => present.runnerIdByRace.has(id))
  return newcomersIn(backup, present).flatMap((incoming) => {
    const namesake = byName.get(runnerNameKey(incoming.name))
    const incomingRaceCount = raceCounts.get(incoming.id) ?? 0
    return [...new Set([holderOfEarlierRaces(incoming, earlierRaces, present), namesake])]
      .filter((runner) => runner !== undefined)
      .map((runner) => ({ incoming, present: runner, isByName: runner === namesake, incomingRaceCount }))
  })
}

/** The runners and races that the backup adds. The races of one who is the same person go to the device's runner. */
export const mergeRunners = (backup: Incoming, present: Present, samePeople: RunnerMatch[]): Incoming => {
  const idOnDevice = new Map(samePeople.map((pair) => [pair.incoming.id, pair.present.id]))
  const newcomers = newcomersIn(backup, present).filter(({ id }) => !idOnDevice.has(id))
  return {
    runners: toldApart(newcomers, present.runners),
    races: newRaces(backup.races, present).map((race) => ({ ...race, runnerId: idOnDevice.get(race.runnerId) ?? race.runnerId })),
  }
}
