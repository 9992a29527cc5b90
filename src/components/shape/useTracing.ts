import { useMemo } from "react"
import { useSharedValue, type SharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import type { Aim } from "@/components/shape/Magnifier"
import { FINGERTIP } from "@/components/shape/stageFrame"
import type { FingerTool } from "@/components/shape/useStageGesture"
import type { Box, Point } from "@/types"
import { clampToPhoto, distanceBetween, longEdgeOf, scalePoint } from "@/utils/shape/geometry"

// A resting finger trembles. Points closer than this, on screen, are one point.
const SMALLEST_STEP = 3

interface Tracing {
  tool: FingerTool
  /** The stroke that is being drawn. It stays until it has become a part of the outline. */
  stroke: SharedValue<Point[]>
}

/** Records a finger's path on the UI thread. */
export const useTracing = (
  frame: Readonly<SharedValue<Box>>,
  aim: SharedValue<Aim | null>,
  onStroke: (path: Point[], reach: number) => Promise<void>,
): Tracing => {
  const stroke = useSharedValue<Point[]>([])

  const tool = useMemo((): FingerTool => {
    const finish = (path: Point[], reach: number): void =>
      void onStroke(path, reach).finally(() => {
        if (!aim.get()) stroke.set([])
      })
    return {
      begin: (finger) => {
        "worklet"
        stroke.set([clampToPhoto(finger)])
        aim.set({ at: clampToPhoto(finger), finger })
        return true
      },
      move: (finger) => {
        "worklet"
        const at = clampToPhoto(finger)
        const points = stroke.get()
        const last = points[points.length - 1]
        aim.set({ at, finger })
        if (!last || distanceBetween(scalePoint(last, frame.get()), scalePoint(at, frame.get())) >= SMALLEST_STEP)
          stroke.set([...points, at])
      },
      end: (as) => {
        "worklet"
        aim.set(null)
        if (as === "drag" && stroke.get().length > 1) scheduleOnRN(finish, stroke.get(), FINGERTIP / longEdgeOf(frame.get()))
        else stroke.set([])
      },
    }
  }, [aim, frame, onStroke, stroke])

  return { tool, stroke }
}
