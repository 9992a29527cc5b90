import type { Bib } from "@/types"
import { newestFirst } from "@/utils/race/bibOrder"
import { clamp } from "@/utils/numbers"
import type { WallLayout } from "@/utils/wall/wallLayout"

// Phones round a scroll offset to their own pixels.
const SLACK = 1

/** What is at the top of the wall, in terms that outlast a change of layout. `fraction` is how far it has scrolled out. */
export type WallPlace = { year: number; fraction: number } | { bib: Bib; fraction: number }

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

/** The offset that shows the place again. Where its bib or year has gone, the next older one stands in. */
export const offsetOfPlace = ({ items, sections, contentHeight, window }: WallLayout, place: WallPlace): number => {
  const item =
    "year" in place
      ? sections.find(({ year }) => year <= place.year)
      : items.find((other) => other.type === "row" && newestFirst(other.bibs[other.bibs.length - 1], place.bib) >= 0)
  return Math.min(item ? Math.round(item.top + place.fraction * item.height) : Infinity, contentHeight - window.height)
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

/** The bibs that show after a jump to some year. */
export const landingBibs = ({ items, sections, window }: WallLayout): Bib[] =>
  items.flatMap((item) =>
    item.type === "row" && item.top < sections[indexAtOffset(sections, item.top)].top + window.height ? item.bibs : [],
  )
