import type { Bib, Point } from "@/types"
import { newestFirst } from "@/utils/race/bibOrder"
import { clamp } from "@/utils/numbers"
import type { WallLayout } from "@/utils/wall/wallLayout"

// Phones round a scroll offset to their own pixels.
const SLACK = 1

/**
 * What is at the top of the wall, in terms that outlast a change of layout. `fraction` is how far it has scrolled out.
 * With `depth`, it lies that far below the top.
 */
export type WallPlace = ({ year: number } | { bib: Bib }) & { fraction: number; depth?: number }

/** The index of the last of the parts that starts at or above the offset. */
export const indexAtOffset = (parts: { top: number }[], offset: number): number => {
  let low = 0
  let high = parts.length - 1
  while (low < high) {
    const middle = Math.ceil((low + high) / 2)
    if (parts[middle].top <= offset + SLACK) low = middle
    else high = middle - 1
  }
  return low
}

export const placeAt = ({ items }: WallLayout, offset: number): WallPlace => {
  const item = items[indexAtOffset(items, offset)]
  const fraction = clamp((offset - item.top) / item.height, 0, 1)
  return item.type === "header" ? { year: item.year, fraction } : { bib: item.bibs[0], fraction }
}

/** The bib nearest to a point of the wall's frame. */
export const placeUnder = ({ items, cell }: WallLayout, offset: number, [x, y]: Point): WallPlace & { bib: Bib } => {
  const rows = items.filter((item) => item.type === "row")
  const { top, height, bibs } = rows[indexAtOffset(rows, offset + y)]
  const fraction = clamp((offset + y - top) / height, 0, 1)
  return { bib: bibs[clamp(Math.floor(x / cell.width), 0, bibs.length - 1)], fraction, depth: top + fraction * height - offset }
}

/** The offset that shows the place again. Where its bib or year has gone, the next older one stands in. */
export const offsetOfPlace = ({ items, sections, contentHeight, window }: WallLayout, place: WallPlace): number => {
  const item =
    "year" in place
      ? sections.find(({ year }) => year <= place.year)
      : items.find((other) => other.type === "row" && newestFirst(other.bibs[other.bibs.length - 1], place.bib) >= 0)
  const offset = item ? Math.round(item.top + place.fraction * item.height - (place.depth ?? 0)) : Infinity
  return clamp(offset, 0, contentHeight - window.height)
}

/** The offset nearest to the given one at which a bib is clear of the pinned header and of the "+". */
export const offsetShowing = ({ items, sections, cell, window }: WallLayout, raceId: string, offset: number): number => {
  for (const item of items) {
    const column = item.type === "row" ? item.bibs.findIndex(({ id }) => id === raceId) : -1
    if (column === -1) continue
    const isInCorner = (column + 1) * cell.width > window.width - window.coveredCorner.width
    const clearHeight = window.height - (isInCorner ? window.coveredCorner.height : 0)
    return Math.min(Math.max(offset, Math.ceil(item.top + item.height - clearHeight)), item.top - sections[0].height)
  }
  return offset
}
