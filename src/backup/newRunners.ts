import type { Runner } from "@/types"
import { LONGEST } from "@/utils/recordRules"

const spelling = (name: string): string => name.normalize("NFC").trim().toLowerCase()

const numbered = (name: string, number: number): string => {
  const ending = ` (${number})`
  const start = [...name].slice(0, LONGEST.runnerName - ending.length).join("")
  return start.trimEnd() + ending
}

/** The incoming runners whose id is new. One whose name the device already has is numbered: "Me (2)". */
export const newRunners = (incoming: Runner[], present: Runner[]): Runner[] => {
  const presentIds = new Set(present.map(({ id }) => id))
  const newcomers = incoming.filter(({ id }) => !presentIds.has(id))
  const presentNames = new Set(present.map(({ name }) => spelling(name)))
  const takenNames = new Set([...presentNames, ...newcomers.map(({ name }) => spelling(name))])

  return newcomers.map((runner) => {
    if (!presentNames.has(spelling(runner.name))) return runner
    let number = 2
    while (takenNames.has(spelling(numbered(runner.name, number)))) number++
    const name = numbered(runner.name, number)
    takenNames.add(spelling(name))
    return { ...runner, name }
  })
}
