import { useRef, useState } from "react"
import { afterNextPaint } from "@/utils/afterNextPaint"

type Run = (task: () => Promise<unknown>) => Promise<void>

/** Runs a task unless one is running, so that a double tap acts once. The busy state is drawn before the task starts. */
export const useOneAtATime = (): [isBusy: boolean, run: Run] => {
  const [isBusy, setBusy] = useState(false)
  const isRunning = useRef(false)

  const run: Run = async (task) => {
    if (isRunning.current) return
    isRunning.current = true
    setBusy(true)
    try {
      await afterNextPaint()
      await task()
    } finally {
      isRunning.current = false
      setBusy(false)
    }
  }
  return [isBusy, run]
}
