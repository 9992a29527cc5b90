import { createContext, startTransition, useEffect, useMemo, useState } from "react"
import type { WallLayout } from "@/utils/wall/wallLayout"
import { isDrawnWhole, sliceAt, slicesInView } from "@/utils/wall/wallSlices"

// Filling in starts once the wall has stood still, and leaves room for touches between its steps.
const PAUSE_MS = 300
const STEP_MS = 20

/** The slices that draw their tiles. Null for all. */
export const DrawnSlices = createContext<ReadonlySet<number> | null>(null)

/**
 * The wall starts with what is in view. One that is drawn whole then gains a slice at a time, the nearest first.
 * A larger one is done in one step, since the list holds only a few slices more.
 */
export const useFillIn = (layout: WallLayout, topSlice: number): ReadonlySet<number> | null => {
  const { cell, bibCount, items } = layout
  // A change in any of these moves most tiles, so the wall starts again from what is in view.
  const arrangement = [cell.width, cell.height, bibCount, items.length].join()
  const [filled, setFilled] = useState({ arrangement, slices: [] as number[], from: -1, start: topSlice })
  if (filled.arrangement !== arrangement) setFilled({ arrangement, slices: [], from: -1, start: topSlice })

  const sliceCount = sliceAt(items[items.length - 1].top + cell.height) + 1
  const isComplete = filled.slices.length >= (isDrawnWhole(layout) ? sliceCount : 1)
  const drawn = useMemo(() => {
    if (isComplete) return null
    // A phone scrolls ahead of JavaScript, so a wall that has begun to move draws half a screen more to each side.
    const margin = topSlice === filled.start ? 0 : sliceAt(layout.window.height / 2)
    const inView = [topSlice - margin, topSlice + margin].flatMap((slice) => slicesInView(layout, Math.max(0, slice)))
    return new Set([...filled.slices, ...inView])
  }, [isComplete, filled, layout, topSlice])

  useEffect(() => {
    if (!drawn) return
    const addNearest = (): void => {
      const all = Array.from({ length: sliceCount }, (_, index) => index)
      const distance = (index: number): number => Math.abs(index - topSlice)
      const [nearest] = all.filter((index) => !drawn.has(index)).sort((one, other) => distance(one) - distance(other))
      const slices = all.filter((index) => drawn.has(index) || index === nearest)
      startTransition(() => setFilled({ arrangement, slices, from: topSlice, start: filled.start }))
    }
    const timer = setTimeout(addNearest, filled.from === topSlice ? STEP_MS : PAUSE_MS)
    return () => clearTimeout(timer)
  }, [arrangement, drawn, filled.from, filled.start, sliceCount, topSlice])

  return drawn
}
