import { useEffect, useState } from "react"
import { explainFailure } from "@/utils/failures"

export interface Loaded<T> {
  value?: T
  problem?: string
}

/** What `load` resolves to, or why it failed. Neither until it has ended. A new `load` starts again. */
export const useLoaded = <T>(load: () => Promise<T> | undefined): Loaded<T> => {
  const [outcome, setOutcome] = useState<Loaded<T> & { load: typeof load }>()

  useEffect(() => {
    let isWanted = true
    load()?.then(
      (value) => isWanted && setOutcome({ load, value }),
      (error: unknown) => isWanted && setOutcome({ load, problem: explainFailure(error) }),
    )
    return () => {
      isWanted = false
    }
  }, [load])

  return outcome?.load === load ? outcome : {}
}
