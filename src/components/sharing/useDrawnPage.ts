import { useEffect, useState } from "react"
import { useAppDispatch } from "@/hooks/storeHooks"
import { previewPage } from "@/reducers/sharingSlice"
import { explainFailure } from "@/utils/failures"
import type { SharePage } from "@/utils/images/sharePages"

interface Outcome {
  address?: string
  problem?: string
}

/** A share page's picture, or why there is none. Neither while it is being drawn. */
export const useDrawnPage = (page: SharePage): Outcome & { retry: () => void } => {
  const dispatch = useAppDispatch()
  const [outcome, setOutcome] = useState<Outcome>({})
  const [attempt, setAttempt] = useState(1)

  useEffect(() => {
    const drawing = new AbortController()
    void dispatch(previewPage(page, drawing.signal))
      .then(
        (address) => ({ address }),
        (error: unknown) => ({ problem: explainFailure(error) }),
      )
      .then((drawn) => drawing.signal.aborted || setOutcome(drawn))
    return () => drawing.abort()
  }, [dispatch, page, attempt])

  const retry = (): void => {
    setOutcome({})
    setAttempt(attempt + 1)
  }
  return { ...outcome, retry }
}
