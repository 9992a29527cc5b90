import { useMemo } from "react"
import { Gesture, type PanGesture } from "react-native-gesture-handler"
import { useSharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import type { Point } from "@/types"
import { pinchOf } from "@/utils/images/zoom"

// About what the tiles grow by from one step to the next.
const SCALE_PER_STEP = 1.35

/**
 * Calls `onStep` with the number of steps that two fingers have closed by, which is negative as they part.
 * It starts as the second finger lands, before the list can take the touch for a scroll.
 */
export const useWallPinch = (onStart: (focus: Point) => void, onStep: (change: number) => void): PanGesture => {
  const spanAtStep = useSharedValue(0)
  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId("wall-pinch")
        .manualActivation(true)
        .onTouchesDown(({ allTouches }, gesture) => {
          if (allTouches.length !== 2) return
          const { focus, span } = pinchOf(allTouches)
          spanAtStep.set(span)
          scheduleOnRN(onStart, focus)
          gesture.activate()
        })
        .onTouchesMove(({ allTouches }) => {
          if (allTouches.length !== 2) return
          const steps = Math.trunc(Math.log(spanAtStep.get() / pinchOf(allTouches).span) / Math.log(SCALE_PER_STEP))
          if (steps === 0) return
          spanAtStep.set(spanAtStep.get() / SCALE_PER_STEP ** steps)
          scheduleOnRN(onStep, steps)
        }),
    [onStart, onStep, spanAtStep],
  )
}
