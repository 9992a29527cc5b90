import type { Bib } from "@/types"
import { newestFirst } from "@/utils/race/bibOrder"
import { clamp } from "@/utils/numbers"
import type { WallLayout } from "@/utils/wall/wallLayout"

// Phones round a scroll offset to their own pixels.
const SLACK = 1

/** What is at the top of the wall, in terms that outlast a change of layout. `share` is how far it has scrolled out. */
export type WallPlace = { year: number; share: number } | { bib: Bib; share: number }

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

export const placeAt = ({ items }: WallLayout, offset: number): WallPlace | undefined => {
  const item = items.at(indexAtOffset(items, offset))
  if (!item || offset <= 0) return undefined
  const share = clamp((offset - item.top) / item.height, 0, 1)
  return item.type === "header" ? { year: item.year, share } : { bib: item.bibs[0], share }
}

/** The offset that shows the place again. Where its bib or year has gone, the next older one stands in. */
export const offsetOfPlace = (
  { items, sections, contentHeight }: WallLayout,
  place: WallPlace | undefined,
  viewHeight: number,
): number => {
  if (!place) return 0
  const item =
    "year" in place
      ? sections.find(({ year }) => year <= place.year)
      : items.find((other) => other.type === "row" && newestFirst(other.bibs[other.bibs.length - 1], place.bib) >= 0)
  return Math.min(item ? Math.round(item.top + place.share * item.height) : Infinity, Math.max(0, contentHeight - viewHeight))
}

/** The offset that brings a bib into view: the present one if it shows already, else with its year's header or mid-screen. */
export const offsetShowing = (layout: WallLayout, raceId: string, offset: number, viewHeight: number): number | undefined => {
  const row = layout.items.find((item) => item.type === "row" && item.bibs.some(({ id }) => id === raceId))
  if (!row) return undefined
  const header = layout.sections[indexAtOffset(layout.sections, row.top)]
  if (row.top >= offset + header.height && row.top + row.height <= offset + viewHeight) return offset
  const centred = row.top - header.height - Math.max(0, viewHeight - header.height - row.height) / 2
  return Math.round(clamp(centred, header.top, Math.max(0, layout.contentHeight - viewHeight)))
}

/** The bibs that show after a jump to some year. */
export const landingBibs = ({ items, sections }: WallLayout, viewHeight: number): Bib[] =>
  items.flatMap((item) =>
    item.type === "row" && item.top < sections[indexAtOffset(sections, item.top)].top + viewHeight ? item.bibs : [],
  )
