import { useMemo } from "react"
import { Easing, useSharedValue, withDecay, withTiming, type SharedValue } from "react-native-reanimated"
import type { Point } from "@/types"
import { NO_ZOOM, panRanges, rescaled, withinLimits, type Pinch, type Zoom, type ZoomLayout } from "@/utils/images/zoom"
import { clamp } from "@/utils/numbers"

const SETTLE = { duration: 200, easing: Easing.out(Easing.cubic) }
// How far past its limits a pinch may take the scale before it springs back.
const OVERSHOOT = 1.3
// A smaller zoom hardly shows, and would only keep the next swipe from turning the page.
const LEAST_KEPT_SCALE = 1.25

export interface ZoomValues {
  /** The page whose picture is zoomed. It keeps its zoom while it slides away. */
  page: SharedValue<number>
  scale: SharedValue<number>
  x: SharedValue<number>
  y: SharedValue<number>
}

/** Worklets. */
export interface ZoomControl {
  values: ZoomValues
  pinch: (layout: ZoomLayout, from: Pinch, to: Pinch) => void
  pan: (layout: ZoomLayout, changeX: number, changeY: number) => void
  /** Whether a drag that way would bring more of the picture into the frame. */
  canPan: (layout: ZoomLayout, directionX: number) => boolean
  /** Gives the scale at which it will come to rest. */
  settle: (layout: ZoomLayout, focus: Point) => number
  glide: (layout: ZoomLayout, velocityX: number, velocityY: number) => void
  reset: () => void
}

export const useZoom = (): ZoomControl => {
  const page = useSharedValue(0)
  const scale = useSharedValue(1)
  const x = useSharedValue(0)
  const y = useSharedValue(0)
  const values = useMemo(() => ({ page, scale, x, y }), [page, scale, x, y])

  const current = (): Zoom => {
    "worklet"
    return { scale: scale.get(), x: x.get(), y: y.get() }
  }
  const animateTo = (zoom: Zoom): void => {
    "worklet"
    scale.set(withTiming(zoom.scale, SETTLE))
    x.set(withTiming(zoom.x, SETTLE))
    y.set(withTiming(zoom.y, SETTLE))
  }

  return {
    values,

    pinch: (layout, from, to) => {
      "worklet"
      const wanted = clamp((scale.get() * to.span) / from.span, 1 / OVERSHOOT, layout.maxScale * OVERSHOOT)
      const zoom = rescaled(current(), layout, wanted, from.focus, to.focus)
      scale.set(zoom.scale)
      x.set(zoom.x)
      y.set(zoom.y)
    },

    pan: (layout, changeX, changeY) => {
      "worklet"
      const ranges = panRanges(layout, scale.get())
      x.set(clamp(x.get() + changeX, ranges.x[0], ranges.x[1]))
      y.set(clamp(y.get() + changeY, ranges.y[0], ranges.y[1]))
    },

    canPan: (layout, directionX) => {
      "worklet"
      const [min, max] = panRanges(layout, scale.get()).x
      return (directionX > 0 ? max - x.get() : x.get() - min) > 1
    },

    settle: (layout, focus) => {
      "worklet"
      const rest = scale.get() < LEAST_KEPT_SCALE ? NO_ZOOM : withinLimits(current(), layout, focus)
      animateTo(rest)
      return rest.scale
    },

    glide: (layout, velocityX, velocityY) => {
      "worklet"
      const ranges = panRanges(layout, scale.get())
      x.set(withDecay({ velocity: velocityX, clamp: ranges.x }))
      y.set(withDecay({ velocity: velocityY, clamp: ranges.y }))
    },

    reset: () => {
      "worklet"
      animateTo(NO_ZOOM)
    },
  }
}
