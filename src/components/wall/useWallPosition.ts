import { useLayoutEffect, useMemo, useRef, useState, type RefObject } from "react"
import type { WallListHandle } from "@/components/wall/WallList"
import { useAppSelector } from "@/hooks/storeHooks"
import { selectFilter } from "@/reducers/selectors"
import type { Point } from "@/types"
import type { WallLayout } from "@/utils/wall/wallLayout"
import { indexAtOffset, offsetShowing, placeUnder } from "@/utils/wall/wallPlace"
import { positionAfter, positionAt, type WallPosition } from "@/utils/wall/wallPosition"

interface WallControl {
  list: RefObject<WallListHandle | null>
  /** The index of the section at the top. */
  section: number
  onScrolled: (offset: number) => void
  scrollTo: (offset: number) => void
  reveal: (raceId: string) => void
  /** Keeps the bib at that point of the wall's frame there, until the user moves the wall. */
  holdBibAt: (point: Point) => void
}

/** Knows where the wall stands, and puts it back there when its layout changes. */
export const useWallPosition = (layout: WallLayout): WallControl => {
  const filter = useAppSelector(selectFilter)
  const search = useAppSelector((state) => state.wall.search)
  const list = useRef<WallListHandle>(null)
  const [section, setSection] = useState(0)
  const shown = useRef({ layout, filter, search })
  const position = useRef<WallPosition>({ offset: 0 })

  const { goTo, ...actions } = useMemo(() => {
    const record = (next: WallPosition): void => {
      position.current = next
      setSection(indexAtOffset(shown.current.layout.sections, next.offset))
    }
    const goTo = (next: WallPosition): void => {
      record(next)
      list.current?.jumpTo(next.offset)
    }
    const at = (offset: number): WallPosition => positionAt(shown.current.layout, offset)

    return {
      goTo,
      // Only a real move changes the place, so turning the phone back and forth doesn't creep.
      onScrolled: (offset: number) => {
        if (Math.abs(offset - position.current.offset) >= 1) record(at(offset))
      },
      scrollTo: (offset: number) => goTo(at(offset)),
      reveal: (raceId: string) => {
        const offset = offsetShowing(shown.current.layout, raceId, position.current.offset)
        goTo({ ...(offset === position.current.offset ? position.current : at(offset)), raceId })
      },
      holdBibAt: (point: Point) => {
        const place = placeUnder(shown.current.layout, position.current.offset, point)
        record({ ...position.current, place, raceId: place.bib.id })
      },
    }
  }, [])

  useLayoutEffect(() => {
    const before = shown.current
    shown.current = { layout, filter, search }
    // A change that moves nothing, such as a mended thumbnail, must not stop a drag or a fling.
    if (layout.arrangement === before.layout.arrangement && filter === before.filter && search === before.search) return
    goTo(positionAfter(position.current, before, shown.current))
  }, [layout, filter, search, goTo])

  return { list, section: Math.min(section, layout.sections.length - 1), ...actions }
}
