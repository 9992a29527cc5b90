import { useEffect, useMemo } from "react"
import { Gesture, type PanGesture } from "react-native-gesture-handler"
import { useSharedValue, type SharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import type { Aim } from "@/components/shape/Magnifier"
import { pointOnPhoto } from "@/components/shape/stageFrame"
import type { Box, Corners, Point } from "@/types"
import { moveCorner, nearestCorner } from "@/utils/shape/corners"
import type { Edit } from "@/utils/shape/shapeEditing"

const NONE = -1

interface CornerDrag {
  gesture: PanGesture
  corners: SharedValue<Corners>
  grabbed: SharedValue<number>
}

/** Drags the nearest corner on the UI thread. The editor hears of it when the finger lifts. */
export const useCornerDrag = (
  placed: Corners,
  frame: Box,
  aim: SharedValue<Aim | null>,
  onEdit: (edit: Edit) => void,
): CornerDrag => {
  const corners = useSharedValue(placed)
  const grabbed = useSharedValue(NONE)
  // From the finger to the corner, kept for the whole drag so that the corner never jumps.
  const reach = useSharedValue<Point>([0, 0])
  const hasMoved = useSharedValue(false)

  useEffect(() => {
    if (grabbed.get() === NONE) corners.set(placed)
  }, [placed, corners, grabbed])

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .maxPointers(1)
        .onBegin((touch) => {
          "worklet"
          const finger = pointOnPhoto(touch, frame)
          const index = nearestCorner(corners.get(), finger, frame)
          const at = corners.get()[index]
          grabbed.set(index)
          reach.set([at[0] - finger[0], at[1] - finger[1]])
          hasMoved.set(false)
          aim.set({ at, finger })
          scheduleOnRN(onEdit, { type: "touchHandle" })
        })
        .onUpdate((touch) => {
          "worklet"
          const finger = pointOnPhoto(touch, frame)
          const moved = moveCorner(corners.get(), grabbed.get(), [finger[0] + reach.get()[0], finger[1] + reach.get()[1]])
          corners.set(moved)
          hasMoved.set(true)
          aim.set({ at: moved[grabbed.get()], finger })
        })
        .onFinalize(() => {
          "worklet"
          grabbed.set(NONE)
          aim.set(null)
          if (hasMoved.get()) scheduleOnRN(onEdit, { type: "moveCorners", corners: corners.get() })
          hasMoved.set(false)
        }),
    [aim, corners, frame, grabbed, hasMoved, onEdit, reach],
  )

  return { gesture, corners, grabbed }
}
