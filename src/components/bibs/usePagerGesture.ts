import { Platform } from "react-native"
import { Gesture, type PanGesture } from "react-native-gesture-handler"
import { useSharedValue } from "react-native-reanimated"
import type { Pager } from "@/components/bibs/usePager"
import type { ZoomControl } from "@/components/bibs/useZoom"
import { pinchOf, type Pinch, type ZoomLayout } from "@/utils/images/zoom"

const SLOP = 10
const DISABLED_OFFSET = 10_000
// A swipe turns the page if it would carry this far, with its speed counted for a moment more.
const TURN_DISTANCE = 80
const CARRY_SECONDS = 0.15
// The strip where an iPhone's swipe goes back.
const BACK_EDGE = Platform.OS === "ios" ? 20 : 0

/**
 * One finger turns the pages, or moves a zoomed picture until that is at its edge. Two fingers zoom.
 * Without a pager it only zooms and moves the picture.
 * The pinch is read from the touches, because Gesture.Pinch measures its focus from another origin in the browser.
 */
export const usePagerGesture = (
  pager: Pager | undefined,
  zoom: ZoomControl,
  layout: ZoomLayout,
  showsBack = false,
): PanGesture => {
  const mode = useSharedValue<"undecided" | "turn" | "pan" | "pinch">("undecided")
  const start = useSharedValue({ x: 0, y: 0, position: 0 })
  const lastPinch = useSharedValue<Pinch | null>(null)
  const pageWidth = layout.frame.width
  const verticalSlop = showsBack ? DISABLED_OFFSET : SLOP

  const endPinch = (): void => {
    "worklet"
    const pinch = lastPinch.get()
    if (pinch && zoom.settle(layout, pinch.focus) > 1) mode.set("pan")
    lastPinch.set(null)
  }

  return (
    Gesture.Pan()
      .withTestId("bib-pager")
      .activeOffsetX([-SLOP, SLOP])
      .activeOffsetY([-verticalSlop, verticalSlop])
      .hitSlop({ left: -BACK_EDGE })
      .onBegin(({ absoluteX, absoluteY }) => {
        start.set({ x: absoluteX, y: absoluteY, position: 0 })
      })
      .onTouchesDown(({ allTouches }, gesture) => {
        if (showsBack || allTouches.length < 2) return
        if (mode.get() === "turn") pager?.turn(0)
        mode.set("pinch")
        zoom.values.page.set(pager?.target.get() ?? 0)
        lastPinch.set(pinchOf(allTouches))
        gesture.activate()
      })
      .onTouchesMove(({ allTouches }) => {
        const from = lastPinch.get()
        if (!from || allTouches.length < 2) return
        const to = pinchOf(allTouches)
        zoom.pinch(layout, from, to)
        lastPinch.set(to)
      })
      .onTouchesUp(endPinch)
      .onStart(({ absoluteX, absoluteY }) => {
        if (mode.get() !== "undecided") return
        const { x, y } = start.get()
        const isZoomed = zoom.values.scale.get() > 1 && zoom.values.page.get() === (pager?.target.get() ?? 0)
        const isVertical = Math.abs(absoluteY - y) > Math.abs(absoluteX - x)
        if (isVertical && !isZoomed) return
        const isPan = isZoomed && (!pager || isVertical || zoom.canPan(layout, absoluteX - x))
        mode.set(isPan ? "pan" : "turn")
        start.set({ x, y, position: pager?.position.get() ?? 0 })
        if (isPan) zoom.pan(layout, absoluteX - x, absoluteY - y)
      })
      .onChange(({ absoluteX, changeX, changeY }) => {
        if (mode.get() === "turn") pager?.dragTo(start.get().position - (absoluteX - start.get().x) / pageWidth)
        if (mode.get() === "pan") zoom.pan(layout, changeX, changeY)
      })
      .onEnd(({ absoluteX, velocityX, velocityY }, isReleased) => {
        if (mode.get() === "pan") zoom.glide(layout, velocityX, velocityY)
        if (mode.get() !== "turn") return
        const dragged = absoluteX - start.get().x
        // Counted in the direction of the drag, so that a flick back the other way only calls it off.
        const reach = (dragged + velocityX * CARRY_SECONDS) * Math.sign(dragged)
        pager?.turn(isReleased && reach > TURN_DISTANCE ? -Math.sign(dragged) : 0)
      })
      // Not at the beginning: on an iPhone, two fingers that land together are reported before that.
      .onFinalize(() => {
        endPinch()
        mode.set("undecided")
      })
  )
}
