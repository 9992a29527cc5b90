import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from "react"
import type { WallListHandle } from "@/components/wall/wallListContract"
import type { WallFilter } from "@/types"
import type { WallLayout } from "@/utils/wall/wallLayout"
import { indexAtOffset, offsetOfPlace, offsetShowing, placeAt, type WallPlace } from "@/utils/wall/wallPlace"

interface WallPosition {
  list: RefObject<WallListHandle | null>
  /** The index of the section at the top. */
  section: number
  onOffset: (offset: number) => void
  goTo: (offset: number) => void
  reveal: (raceId: string) => void
}

/** Knows where the wall stands, and puts it back there when its layout changes. A new filter starts at the top. */
export const useWallPosition = (layout: WallLayout, viewHeight: number, filter: WallFilter): WallPosition => {
  const list = useRef<WallListHandle>(null)
  const [section, setSection] = useState(0)
  const now = useRef({ layout, filter, viewHeight, offset: 0, place: undefined as WallPlace | undefined, isResizing: false })

  const note = useCallback((offset: number) => {
    now.current.offset = offset
    setSection(indexAtOffset(now.current.layout.sections, offset))
  }, [])

  const onOffset = useCallback(
    (offset: number) => {
      // Only a real move changes the place, so turning the phone back and forth doesn't creep.
      if (now.current.isResizing || Math.abs(offset - now.current.offset) < 1) return
      now.current.place = placeAt(now.current.layout, offset)
      note(offset)
    },
    [note],
  )

  const goTo = useCallback(
    (offset: number) => {
      now.current.place = placeAt(now.current.layout, offset)
      note(offset)
      list.current?.jumpTo(offset)
    },
    [note],
  )

  useLayoutEffect(() => {
    const before = now.current
    const place = filter === before.filter ? before.place : undefined
    const offset = offsetOfPlace(layout, place, viewHeight)
    const isResizing = before.isResizing || layout.contentHeight !== before.layout.contentHeight
    now.current = { ...before, layout, filter, viewHeight, place, isResizing }
    note(offset)
    if (offset !== before.offset) list.current?.jumpTo(offset)
    if (!isResizing) return

    // Android runs a jump before it mounts the new content, and clamps it to the old. So it is repeated once that is there.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => {
        now.current.isResizing = false
        list.current?.jumpTo(now.current.offset)
      })
    })
    return () => cancelAnimationFrame(frame)
  }, [layout, filter, viewHeight, note])

  const reveal = useCallback(
    (raceId: string) => {
      const offset = offsetShowing(now.current.layout, raceId, now.current.offset, now.current.viewHeight)
      if (offset !== undefined) goTo(offset)
    },
    [goTo],
  )

  return { list, section: Math.min(section, layout.sections.length - 1), onOffset, goTo, reveal }
}
