import { useEffect, useMemo } from "react"
import { Gesture, type PanGesture } from "react-native-gesture-handler"
import { useSharedValue, type SharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import type { Aim } from "@/components/shape/Magnifier"
import { pointOnPhoto } from "@/components/shape/stageFrame"
import type { Box, Point } from "@/types"
import { distanceBetween, scalePoint } from "@/utils/shape/geometry"
import { clamp } from "@/utils/numbers"
import type { Edit, Sketch } from "@/utils/shape/shapeEditing"

// A resting finger trembles. Points closer than this, on screen, are one point.
const SMALLEST_STEP = 3

interface Tracing {
  gesture: PanGesture
  drawing: SharedValue<{ points: Point[]; isClosed: boolean }>
}

/** Records a finger's path on the UI thread. Each stroke carries on from the last. */
export const useTracing = (
  { trace, outline }: Sketch,
  frame: Box,
  aim: SharedValue<Aim | null>,
  onEdit: (edit: Edit) => void,
): Tracing => {
  const drawing = useSharedValue({ points: outline, isClosed: true })
  const recorded = useSharedValue(trace)
  const strokeStart = useSharedValue(0)

  useEffect(() => {
    if (aim.get()) return
    recorded.set(trace)
    drawing.set({ points: outline, isClosed: true })
  }, [trace, outline, aim, drawing, recorded])

  const gesture = useMemo(() => {
    const record = (touch: { x: number; y: number }): void => {
      "worklet"
      const finger = pointOnPhoto(touch, frame)
      const at: Point = [clamp(finger[0], 0, 1), clamp(finger[1], 0, 1)]
      aim.set({ at, finger })
      const points = recorded.get()
      if (
        points.length > 0 &&
        distanceBetween(scalePoint(points[points.length - 1], frame), scalePoint(at, frame)) < SMALLEST_STEP
      )
        return
      recorded.set([...points, at])
      if (recorded.get().length > strokeStart.get() + 1) drawing.set({ points: recorded.get(), isClosed: false })
    }
    return Gesture.Pan()
      .minDistance(0)
      .maxPointers(1)
      .onBegin((touch) => {
        "worklet"
        strokeStart.set(recorded.get().length)
        record(touch)
      })
      .onUpdate(record)
      .onFinalize(() => {
        "worklet"
        aim.set(null)
        // A stray tap would pull a spike out of the outline.
        if (recorded.get().length > strokeStart.get() + 1) scheduleOnRN(onEdit, { type: "trace", trace: recorded.get() })
        else recorded.set(recorded.get().slice(0, strokeStart.get()))
      })
  }, [aim, drawing, frame, onEdit, recorded, strokeStart])

  return { gesture, drawing }
}
