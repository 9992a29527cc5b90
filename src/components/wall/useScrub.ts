import { useCallback, useEffect, useMemo, useRef } from "react"
import { Gesture, type PanGesture } from "react-native-gesture-handler"
import { useSharedValue, type SharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { tickHaptic } from "@/components/wall/tickHaptic"
import { yearIndexAt, type StripScale } from "@/utils/wall/yearStrip"

interface Scrub {
  gesture: PanGesture
  /** Where the finger is on the strip, or null. */
  fingerY: SharedValue<number | null>
}

/** A touch picks the nearest year, and a drag goes on picking. */
export const useScrub = (scale: StripScale, onPick: (index: number) => void): Scrub => {
  const fingerY = useSharedValue<number | null>(null)
  const touched = useSharedValue(-1)
  const pace = useRef<{ frame?: number; waiting?: number }>({})

  // At most one jump a frame, and the latest wins, so a fast drag leaves no backlog.
  const pick = useCallback(
    function pickNowOrNext(index: number): void {
      if (pace.current.frame !== undefined) {
        pace.current.waiting = index
        return
      }
      tickHaptic()
      onPick(index)
      pace.current = {
        frame: requestAnimationFrame(() => {
          const { waiting } = pace.current
          pace.current = {}
          if (waiting !== undefined) pickNowOrNext(waiting)
        }),
      }
    },
    [onPick],
  )

  useEffect(
    () => () => {
      if (pace.current.frame !== undefined) cancelAnimationFrame(pace.current.frame)
      pace.current = {}
    },
    [pick],
  )

  const gesture = useMemo(() => {
    const follow = ({ y }: { y: number }): void => {
      "worklet"
      fingerY.set(y)
      const index = yearIndexAt(scale, y)
      if (index === touched.get()) return
      touched.set(index)
      scheduleOnRN(pick, index)
    }
    // A finger rolls a little as it taps. That must not pick the next year.
    return Gesture.Pan()
      .minDistance(6)
      .onBegin(follow)
      .onStart(follow)
      .onUpdate(follow)
      .onFinalize(() => {
        "worklet"
        fingerY.set(null)
        touched.set(-1)
      })
  }, [fingerY, pick, scale, touched])

  return { gesture, fingerY }
}
