import type { Runner } from "@/types"
import { LONGEST } from "@/utils/race/recordSchemas"
import { runnerNameKey } from "@/utils/race/runners"

const numbered = (name: string, number: number): string => {
  const ending = ` (${number})`
  const start = [...name].slice(0, LONGEST.runnerName - ending.length).join("")
  return start.trimEnd() + ending
}

/** The incoming runners whose id is new. One whose name the device already has is numbered: "Me (2)". */
export const newRunners = (incoming: Runner[], present: Runner[]): Runner[] => {
  const presentIds = new Set(present.map(({ id }) => id))
  const newcomers = incoming.filter(({ id }) => !presentIds.has(id))
  const presentNames = new Set(present.map(({ name }) => runnerNameKey(name)))
  const takenNames = new Set([...presentNames, ...newcomers.map(({ name }) => runnerNameKey(name))])

  return newcomers.map((runner) => {
    if (!presentNames.has(runnerNameKey(runner.name))) return runner
    let number = 2
    while (takenNames.has(runnerNameKey(numbered(runner.name, number)))) number++
    const name = numbered(runner.name, number)
    takenNames.add(runnerNameKey(name))
    return { ...runner, name }
  })
}
