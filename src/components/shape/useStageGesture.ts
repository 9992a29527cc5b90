import { useMemo } from "react"
import { Gesture, type PanGesture } from "react-native-gesture-handler"
import { useSharedValue, type SharedValue } from "react-native-reanimated"
import { zoomAfter } from "@/components/shape/stageFrame"
import type { Box, Point, Size } from "@/types"
import { pinchOf, type Pinch, type Zoom } from "@/utils/images/zoom"
import { distanceBetween, withinBox } from "@/utils/shape/geometry"

/** A finger that stays this close to where it came down has tapped. */
const TAP_SLOP = 8

/** What one finger does, as worklets. Points run from 0 to 1 across the photo. */
export interface FingerTool {
  /** False where the finger has hold of nothing, so that it moves a zoomed photo. */
  begin: (finger: Point) => boolean
  move: (finger: Point) => void
  /** `pinch` means that the touch moves the photo, and what it did to the shape is dropped. */
  end: (as: "drag" | "tap" | "pinch") => void
}

/** One finger works the tool and two zoom, all on the UI thread. It is one gesture, since phones differ in how two hand over. */
export const useStageGesture = (
  tool: FingerTool,
  frame: Readonly<SharedValue<Box>>,
  zoom: SharedValue<Zoom>,
  stage: Size,
): PanGesture => {
  // Null once the touch has become a pinch.
  const touch = useSharedValue<{ start: Point; hasLeftStart: boolean; panFrom: Point | null } | null>(null)
  const pinch = useSharedValue<Pinch | null>(null)

  return useMemo(() => {
    const { begin, move, end } = tool
    return Gesture.Pan()
      .minDistance(0)
      .onBegin(({ x, y, numberOfPointers }) => {
        "worklet"
        if (numberOfPointers > 1) return
        const isPanning = !begin(withinBox([x, y], frame.get())) && zoom.get().scale > 1
        touch.set({ start: [x, y], hasLeftStart: false, panFrom: isPanning ? [x, y] : null })
      })
      .onUpdate(({ x, y, numberOfPointers }) => {
        "worklet"
        const current = touch.get()
        if (!current || numberOfPointers > 1) return
        const { start, panFrom } = current
        const hasLeftStart = current.hasLeftStart || distanceBetween(start, [x, y]) > TAP_SLOP
        touch.set({ start, hasLeftStart, panFrom: panFrom && [x, y] })
        if (!panFrom) return move(withinBox([x, y], frame.get()))
        if (hasLeftStart && !current.hasLeftStart) end("pinch")
        zoom.set(zoomAfter(zoom.get(), { focus: panFrom, span: 1 }, { focus: [x, y], span: 1 }, stage))
      })
      .onTouchesDown(({ numberOfTouches }) => {
        "worklet"
        pinch.set(null)
        if (numberOfTouches < 2 || !touch.get()) return
        touch.set(null)
        end("pinch")
      })
      .onTouchesMove(({ allTouches }) => {
        "worklet"
        if (allTouches.length !== 2) return pinch.set(null)
        const before = pinch.get()
        const now = pinchOf(allTouches)
        if (before) zoom.set(zoomAfter(zoom.get(), before, now, stage))
        pinch.set(now)
      })
      .onFinalize(() => {
        "worklet"
        const current = touch.get()
        touch.set(null)
        if (current) end(current.hasLeftStart ? "drag" : "tap")
      })
  }, [frame, pinch, stage, tool, touch, zoom])
}
