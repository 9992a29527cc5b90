import type { WallFilter } from "@/types"
import { isNoStricterThan } from "@/utils/wall/wallFilter"
import type { WallLayout } from "@/utils/wall/wallLayout"
import { offsetOfPlace, offsetShowing, placeAt, type WallPlace } from "@/utils/wall/wallPlace"

export interface WallView {
  layout: WallLayout
  filter: WallFilter
  /** Null while the search box is closed. */
  search: string | null
}

export interface WallPosition {
  offset: number
  /** None at the very top, which stays the top when newer bibs arrive. */
  place?: WallPlace
  /** A bib that stays in view until the user moves the wall. */
  raceId?: string
  /** The place before a search or a filter sent the wall to its top. */
  returnPlace?: WallPlace
}

export const positionAt = (layout: WallLayout, offset: number): WallPosition => {
  const place = offset > 0 ? placeAt(layout, offset) : undefined
  return { offset, place, returnPlace: place }
}

/**
 * Where the wall stands after a change. A search or a narrower filter starts at the top. Undoing one stays with the
 * bibs that it found, and goes back to where the wall stood if there were none or the text was erased.
 */
export const positionAfter = (position: WallPosition, before: WallView, { layout, filter, search }: WallView): WallPosition => {
  const { raceId } = position
  let { place, returnPlace } = position
  const isSearchChanged = (search ?? "") !== (before.search ?? "")
  if ((isSearchChanged && search) || !isNoStricterThan(filter, before.filter)) return { offset: 0, returnPlace }

  if (isSearchChanged || filter !== before.filter) {
    const goesBack = before.layout.bibCount === 0 || (isSearchChanged && search === "")
    place = returnPlace = goesBack ? returnPlace : (place ?? placeAt(before.layout, 0))
  }
  if (layout.bibCount === 0) return { offset: 0, returnPlace }

  const kept = place ? offsetOfPlace(layout, place) : 0
  // A wall that has lost bibs or was pinched smaller fills the screen from above, where the room below its oldest year would show.
  const lost = before.layout.bibCount - layout.bibCount
  const hasShrunk = lost > 0 || (lost === 0 && layout.step > before.layout.step)
  const lastFull = Math.max(0, layout.rowsHeight - layout.window.height)
  const settled = hasShrunk && kept > lastFull ? positionAt(layout, lastFull) : { offset: kept, place, returnPlace }
  return raceId ? { ...settled, raceId, offset: offsetShowing(layout, raceId, settled.offset) } : settled
}
