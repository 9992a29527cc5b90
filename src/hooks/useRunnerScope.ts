import { useMemo, useState } from "react"
import type { Runner } from "@/types"

/** The runners that a tab shows: the wall's, until its own picker says otherwise or the wall's change. No choice means all. */
export const useRunnerScope = (
  runners: Runner[],
  wallRunnerIds: string[],
): [scope: Runner[], choose: (runnerIds: string[]) => void] => {
  const wallKey = wallRunnerIds.join()
  const [choice, setChoice] = useState({ wallKey, runnerIds: wallRunnerIds })
  if (choice.wallKey !== wallKey) setChoice({ wallKey, runnerIds: wallRunnerIds })

  const scope = useMemo(() => {
    const chosen = runners.filter(({ id }) => choice.runnerIds.includes(id))
    return chosen.length > 0 ? chosen : runners
  }, [runners, choice])
  return [scope, (runnerIds) => setChoice({ wallKey, runnerIds })]
}
