import { useCallback, useEffect, useMemo, useRef } from "react"
import { Gesture, type PanGesture } from "react-native-gesture-handler"
import { useSharedValue, type SharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { tickHaptic } from "@/components/wall/tickHaptic"
import { touchedYearIndex, yearIndexAt, type StripLabel, type StripScale } from "@/utils/wall/yearStrip"

interface Scrub {
  gesture: PanGesture
  /** Where the finger is on the strip, or null. */
  fingerY: SharedValue<number | null>
}

/** A touch picks a year, and a drag goes on picking. */
export const useScrub = (scale: StripScale, labels: StripLabel[], onPick: (index: number) => void): Scrub => {
  const fingerY = useSharedValue<number | null>(null)
  const touched = useSharedValue(-1)
  // Shared, so that the gesture isn't made anew in the middle of a drag.
  const visibleLabels = useSharedValue(labels)
  useEffect(() => visibleLabels.set(labels), [labels, visibleLabels])
  const throttle = useRef<{ frame?: number; waiting?: number }>({})

  // At most one jump a frame, and the latest wins, so a fast drag leaves no backlog.
  const pick = useCallback(
    function pickNowOrNext(index: number): void {
      if (throttle.current.frame !== undefined) {
        throttle.current.waiting = index
        return
      }
      tickHaptic()
      onPick(index)
      throttle.current = {
        frame: requestAnimationFrame(() => {
          const { waiting } = throttle.current
          throttle.current = {}
          if (waiting !== undefined) pickNowOrNext(waiting)
        }),
      }
    },
    [onPick],
  )

  useEffect(
    () => () => {
      if (throttle.current.frame !== undefined) cancelAnimationFrame(throttle.current.frame)
      throttle.current = {}
    },
    [pick],
  )

  const gesture = useMemo(() => {
    const touch = (y: number, index: number): void => {
      "worklet"
      fingerY.set(y)
      if (index === touched.get()) return
      touched.set(index)
      scheduleOnRN(pick, index)
    }
    const begin = ({ y }: { y: number }): void => {
      "worklet"
      touch(y, touchedYearIndex(scale, visibleLabels.get(), y))
    }
    const follow = ({ y }: { y: number }): void => {
      "worklet"
      touch(y, yearIndexAt(scale, y))
    }
    // A finger rolls a little as it taps. That must not pick the next year.
    return Gesture.Pan()
      .minDistance(6)
      .onBegin(begin)
      .onStart(follow)
      .onUpdate(follow)
      .onFinalize(() => {
        "worklet"
        fingerY.set(null)
        touched.set(-1)
      })
  }, [fingerY, pick, visibleLabels, scale, touched])

  return { gesture, fingerY }
}
