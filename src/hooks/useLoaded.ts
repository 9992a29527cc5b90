import { useEffect, useState } from "react"
import { explainFailure } from "@/utils/failures"

interface Outcome<T> {
  value?: T
  problem?: string
}

export type Loaded<T> = Outcome<T> & { retry: () => void }

/** What `load` resolves to, or why it failed. Neither until it has ended. A new `load` aborts the last and starts again. */
export const useLoaded = <T>(load: (signal: AbortSignal) => Promise<T> | undefined): Loaded<T> => {
  const [attempt, setAttempt] = useState(1)
  const [ended, setEnded] = useState<Outcome<T> & { load: typeof load; attempt: number }>()

  useEffect(() => {
    const loading = new AbortController()
    const end = (outcome: Outcome<T>): void => void (loading.signal.aborted || setEnded({ ...outcome, load, attempt }))
    load(loading.signal)?.then(
      (value) => end({ value }),
      (error: unknown) => end({ problem: explainFailure(error) }),
    )
    return () => loading.abort()
  }, [load, attempt])

  const { value, problem }: Outcome<T> = ended?.load === load && ended.attempt === attempt ? ended : {}
  return { value, problem, retry: () => setAttempt(attempt + 1) }
}
