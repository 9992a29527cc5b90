import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from "react"
import type { WallListHandle } from "@/components/wall/wallListProps"
import type { WallFilter } from "@/types"
import { isNoStricterThan } from "@/utils/wall/wallFilter"
import type { WallLayout } from "@/utils/wall/wallLayout"
import { indexAtOffset, offsetOfPlace, offsetShowing, placeAt, type WallPlace } from "@/utils/wall/wallPlace"

interface WallPosition {
  list: RefObject<WallListHandle | null>
  /** The index of the section at the top. */
  section: number
  onScrolled: (offset: number) => void
  scrollTo: (offset: number) => void
  reveal: (raceId: string) => void
}

interface Position {
  offset: number
  /** None at the very top, which stays the top when newer bibs arrive. */
  place?: WallPlace
  /** A bib that stays in view until the user moves the wall. */
  raceId?: string
}

/** Knows where the wall stands, and puts it back there when its layout changes. A search or a narrower filter starts at the top. */
export const useWallPosition = (layout: WallLayout, filter: WallFilter, search: string): WallPosition => {
  const list = useRef<WallListHandle>(null)
  const [section, setSection] = useState(0)
  const shown = useRef({ layout, filter, search })
  const position = useRef<Position>({ offset: 0 })

  const setPosition = useCallback((next: Position) => {
    position.current = next
    setSection(indexAtOffset(shown.current.layout.sections, next.offset))
  }, [])

  const recordOffset = useCallback(
    (offset: number) => setPosition({ offset, place: offset > 0 ? placeAt(shown.current.layout, offset) : undefined }),
    [setPosition],
  )

  // Only a real move changes the place, so turning the phone back and forth doesn't creep.
  const onScrolled = useCallback(
    (offset: number) => {
      if (Math.abs(offset - position.current.offset) >= 1) recordOffset(offset)
    },
    [recordOffset],
  )

  const scrollTo = useCallback(
    (offset: number) => {
      recordOffset(offset)
      list.current?.jumpTo(offset)
    },
    [recordOffset],
  )

  const reveal = useCallback(
    (raceId: string) => {
      const offset = offsetShowing(shown.current.layout, raceId, position.current.offset)
      if (offset !== position.current.offset) scrollTo(offset)
      position.current.raceId = raceId
    },
    [scrollTo],
  )

  useLayoutEffect(() => {
    const before = shown.current
    const offsetBefore = position.current.offset
    shown.current = { layout, filter, search }

    let { place, raceId } = position.current
    if ((search !== before.search && search !== "") || !isNoStricterThan(filter, before.filter)) place = raceId = undefined
    else if (filter !== before.filter || search !== before.search) place ??= placeAt(before.layout, 0)

    const offsetKept = place ? offsetOfPlace(layout, place) : 0
    const offset = raceId ? offsetShowing(layout, raceId, offsetKept) : offsetKept
    setPosition({ offset, place, raceId })
    const hasResized =
      layout.contentHeight !== before.layout.contentHeight || layout.window.height !== before.layout.window.height
    if (hasResized || offset !== offsetBefore) list.current?.jumpTo(offset)
  }, [layout, filter, search, setPosition])

  return { list, section: Math.min(section, layout.sections.length - 1), onScrolled, scrollTo, reveal }
}
