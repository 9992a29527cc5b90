import type { FlashListProps, FlashListRef } from "@shopify/flash-list"
import { useInsertionEffect, useMemo, useRef, type Ref } from "react"
import type { WallLayout } from "@/utils/wall/wallLayout"
import { indexAtOffset } from "@/utils/wall/wallPlace"

// A wall that moved this recently is still gliding, and may push on for as long after a jump.
const HOLD_MS = 300

interface ListAnchor<Item> {
  jumpTo: (offset: number) => void
  listProps: Partial<FlashListProps<Item>> & { ref: Ref<FlashListRef<Item>>; onWheel: () => void }
}

/**
 * FlashList estimates the rows that it hasn't drawn, so its offsets are not the layout's, and shift as it measures.
 * The two agree on the index of the item at the top, and the list is kept on that. Offsets in and out are the layout's.
 */
export const useListAnchor = <Item>(
  { items, window, arrangement }: WallLayout,
  onScrolled: (offset: number) => void,
): ListAnchor<Item> => {
  const list = useRef<FlashListRef<Item>>(null)
  const anchor = useRef({ index: 0, viewOffset: 0 })
  const isRearranged = useRef(false)
  const listOffset = useRef(0)
  const userScrolledAt = useRef(-Infinity)
  // While it lasts, a scroll belongs to a jump and not to the user.
  const hold = useRef({ until: 0, wasGliding: false })

  // It remembers heights by index, where a new layout has other items. This has to come before its own effects.
  useInsertionEffect(() => {
    list.current?.clearLayoutCacheOnUpdate()
    isRearranged.current = list.current !== null
  }, [arrangement])

  return useMemo(() => {
    const topOf = (index: number): number => list.current?.getLayout(index)?.y ?? 0
    const release = (): void => void (hold.current.until = 0)

    const anchorOffset = (): number => topOf(anchor.current.index) + anchor.current.viewOffset
    const isAtAnchor = (): boolean => Math.abs(anchorOffset() - listOffset.current) < 1
    const land = (): void => void list.current?.scrollToIndex({ ...anchor.current, animated: false })
    const moveToAnchor = (): void => {
      if (!isAtAnchor()) list.current?.scrollToOffset({ offset: anchorOffset(), animated: false })
    }

    return {
      jumpTo: (offset) => {
        const index = indexAtOffset(items, offset)
        anchor.current = { index, viewOffset: offset - items[index].top }
        if (!isAtAnchor()) hold.current = { until: Infinity, wasGliding: performance.now() - userScrolledAt.current < HOLD_MS }
        // scrollToIndex draws two screens on its way, so it is usually left until the list has gone to its estimate.
        // A new arrangement can't wait for that: a phone would show it at the old offset meanwhile.
        if (isRearranged.current && !isAtAnchor()) land()
        else moveToAnchor()
        isRearranged.current = false
      },

      listProps: {
        // Kept while the browser freezes the wall, whose layout may change meanwhile.
        ref: (handle) => void (list.current = handle ?? list.current),
        onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          // The browser reports a scroll once more after it has ended, and as 0 if the wall has been covered since.
          if (!list.current || layoutMeasurement.height === 0) return
          listOffset.current = contentOffset.y
          const now = performance.now()
          if (now < hold.current.until) {
            hold.current.until = isAtAnchor() && !hold.current.wasGliding ? 0 : Math.min(hold.current.until, now + HOLD_MS)
            return land()
          }
          const index = list.current.getFirstVisibleIndex()
          // A frame that changes its size may push the wall before the new layout is there.
          if (!items[index] || Math.abs(layoutMeasurement.height - window.height) > 1) return
          userScrolledAt.current = now
          anchor.current = { index, viewOffset: contentOffset.y - topOf(index) }
          onScrolled(items[index].top + anchor.current.viewOffset)
        },
        // Its first estimates came before any row was measured.
        onLoad: () => list.current?.clearLayoutCacheOnUpdate(),
        onCommitLayoutEffect: () => {
          if (!isAtAnchor()) moveToAnchor()
          // FlashList has believed such a report.
          else if (Math.abs((list.current?.getAbsoluteLastScrollOffset() ?? 0) - listOffset.current) >= 2) land()
        },
        // Android cuts a scroll short until the new content is mounted.
        onContentSizeChange: moveToAnchor,
        onTouchStart: release,
        onWheel: release,
      },
    }
  }, [items, window.height, onScrolled])
}
