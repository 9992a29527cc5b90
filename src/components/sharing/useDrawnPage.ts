import { useEffect, useState } from "react"
import { useAppSelector } from "@/hooks/storeHooks"
import { useServices } from "@/hooks/useServices"
import { selectUnit } from "@/reducers/selectors"
import { explainFailure } from "@/utils/failures"
import { dataUriOf } from "@/utils/images/dataUri"
import type { SharePage } from "@/utils/images/sharePages"

interface Outcome {
  address?: string
  problem?: string
}

/** A share page's picture, or why there is none. Neither while it is being drawn. */
export const useDrawnPage = (page: SharePage): Outcome & { retry: () => void } => {
  const { sharing } = useServices()
  const unit = useAppSelector(selectUnit)
  const [outcome, setOutcome] = useState<Outcome>({})
  const [attempt, setAttempt] = useState(1)

  useEffect(() => {
    const drawing = new AbortController()
    void sharing
      .drawPage(page, unit, drawing.signal)
      .then(
        (image) => ({ address: dataUriOf(image) }),
        (error: unknown) => ({ problem: explainFailure(error) }),
      )
      .then((drawn) => drawing.signal.aborted || setOutcome(drawn))
    return () => drawing.abort()
  }, [sharing, page, unit, attempt])

  const retry = (): void => {
    setOutcome({})
    setAttempt(attempt + 1)
  }
  return { ...outcome, retry }
}
