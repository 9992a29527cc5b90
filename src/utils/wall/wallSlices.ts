import type { WallItem, WallLayout } from "@/utils/wall/wallLayout"

/**
 * FlashList takes no heights, and guesses 200 for an item that it hasn't measured. So the wall goes to it in slices of
 * just that height: every offset is then exact before it has been drawn, and stays so through any filter or rotation.
 */
export const SLICE_HEIGHT = 200

const MOST_BIBS_DRAWN_WHOLE = 600

export interface WallSlice {
  index: number
  /** The headers and rows whose middle lies in the slice. The first and the last may reach over its edges. */
  items: WallItem[]
}

export const sliceAt = (offset: number): number => Math.max(0, Math.floor(offset / SLICE_HEIGHT))

export const sliceWall = ({ items, contentHeight }: WallLayout): WallSlice[] => {
  const slices = Array.from({ length: Math.ceil(contentHeight / SLICE_HEIGHT) }, (_, index): WallSlice => ({ index, items: [] }))
  for (const item of items) slices[sliceAt(item.top + item.height / 2)].items.push(item)
  return slices
}

/** The farthest that a row or header reaches over its slice's edge. */
export const overhangOf = ({ cell, sections }: WallLayout): number => Math.max(cell.height, sections[0].height) / 2

/** The slices that may show while the given one is at the top. */
export const slicesInView = (layout: WallLayout, topSlice: number): number[] => {
  const first = sliceAt(topSlice * SLICE_HEIGHT - overhangOf(layout))
  const last = sliceAt((topSlice + 1) * SLICE_HEIGHT + layout.window.height + overhangOf(layout))
  return Array.from({ length: last - first + 1 }, (_, step) => first + step)
}

/** A wall of usual size stays drawn, so that a jump or a fling is a bare scroll. A larger one recycles its slices. */
export const isDrawnWhole = ({ bibCount }: WallLayout): boolean => bibCount <= MOST_BIBS_DRAWN_WHOLE
