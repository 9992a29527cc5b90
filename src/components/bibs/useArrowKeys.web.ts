import { useIsFocused } from "expo-router"
import { useEffect, useEffectEvent } from "react"
import { openOverlays } from "@/components/ui/overlays"

const STEPS: Record<string, number | undefined> = { ArrowLeft: -1, ArrowRight: 1 }

/** Calls `onStep` with -1 for the left arrow and 1 for the right, while the screen is in front. */
export const useArrowKeys = (onStep: (step: number) => void): void => {
  const isFocused = useIsFocused()
  const handleKey = useEffectEvent(({ key, altKey, metaKey }: KeyboardEvent) => {
    const step = STEPS[key]
    // With those keys an arrow is the browser's own Back or Forward.
    if (step && isFocused && !altKey && !metaKey && openOverlays.get().length === 0) onStep(step)
  })

  useEffect(() => {
    document.addEventListener("keydown", handleKey)
    return () => document.removeEventListener("keydown", handleKey)
  }, [])
}
