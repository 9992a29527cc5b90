import { useEffect, useMemo } from "react"
import { useSharedValue, type SharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import type { Aim } from "@/components/shape/Magnifier"
import { FINGERTIP } from "@/components/shape/stageFrame"
import type { FingerTool } from "@/components/shape/useStageGesture"
import type { Box, Corners, Point } from "@/types"
import { gripAt, moveCorner, moveSide, type Grip } from "@/utils/shape/corners"
import { nearestOnSegment } from "@/utils/shape/geometry"

/** `start` is where the finger came down. The grip keeps its distance from the finger, so that it never jumps. */
export type Drag = Grip & { start: Point; hasMoved: boolean }

interface CornerDrag {
  tool: FingerTool
  corners: SharedValue<Corners>
  drag: SharedValue<Drag | null>
}

/** Drags a side or the nearest corner on the UI thread. The editor hears of it when the finger lifts. */
export const useCornerDrag = (
  placed: Corners,
  frame: Readonly<SharedValue<Box>>,
  aim: SharedValue<Aim | null>,
  onPlace: (corners: Corners) => void,
  onTap: (point: Point) => void,
): CornerDrag => {
  const corners = useSharedValue(placed)
  const resting = useSharedValue(placed)
  const drag = useSharedValue<Drag | null>(null)

  useEffect(() => {
    resting.set(placed)
    if (!drag.get()) corners.set(placed)
  }, [placed, corners, resting, drag])

  const tool = useMemo(
    (): FingerTool => ({
      begin: (finger) => {
        "worklet"
        const grip = gripAt(corners.get(), finger, frame.get(), FINGERTIP)
        drag.set({ ...grip, start: finger, hasMoved: false })
        aim.set({ at: grip.at, finger })
        return grip.isDirect
      },
      move: (finger) => {
        "worklet"
        const held = drag.get()
        if (!held) return
        const { part, index, at, start } = held
        if (!held.hasMoved && finger[0] === start[0] && finger[1] === start[1]) return
        const target: Point = [at[0] + finger[0] - start[0], at[1] + finger[1] - start[1]]
        const moved = (part === "side" ? moveSide : moveCorner)(corners.get(), index, target)
        corners.set(moved)
        drag.set({ ...held, hasMoved: true })
        const [from, to] = [moved[index], moved[(index + 1) % 4]]
        aim.set({ at: part === "side" ? nearestOnSegment(target, from, to) : from, finger })
      },
      end: (as) => {
        "worklet"
        const held = drag.get()
        drag.set(null)
        aim.set(null)
        if (!held) return
        // On a handle, even the smallest move is meant.
        if (held.hasMoved && (as === "drag" || (as === "tap" && held.isDirect))) return scheduleOnRN(onPlace, corners.get())
        corners.set(resting.get())
        if (as === "tap" && !held.isDirect) scheduleOnRN(onTap, held.start)
      },
    }),
    [aim, corners, drag, frame, onPlace, onTap, resting],
  )

  return { tool, corners, drag }
}
