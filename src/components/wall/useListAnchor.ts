import type { FlashListProps, FlashListRef } from "@shopify/flash-list"
import { useInsertionEffect, useMemo, useRef, type Ref } from "react"
import type { WallLayout } from "@/utils/wall/wallLayout"
import { indexAtOffset } from "@/utils/wall/wallPlace"

// A fling may push on for this long after a jump.
const HOLD_MS = 300

interface ListAnchor<Item> {
  jumpTo: (offset: number) => void
  listProps: Partial<FlashListProps<Item>> & { ref: Ref<FlashListRef<Item>>; onWheel: () => void }
}

/**
 * FlashList estimates the rows that it hasn't drawn, so its offsets are not the layout's, and shift as it measures.
 * The two agree on the index of the item at the top, and the list is kept on that. Offsets in and out are the layout's.
 */
export const useListAnchor = <Item>({ items, window }: WallLayout, onScrolled: (offset: number) => void): ListAnchor<Item> => {
  const list = useRef<FlashListRef<Item>>(null)
  const anchor = useRef({ index: 0, viewOffset: 0 })
  const listOffset = useRef(0)
  // Until then, a scroll belongs to a jump and not to the user.
  const heldUntil = useRef(0)

  // It remembers heights by index, where a new layout has other items. This has to come before its own effects.
  useInsertionEffect(() => list.current?.clearLayoutCacheOnUpdate(), [items])

  return useMemo(() => {
    const topOf = (index: number): number => list.current?.getLayout(index)?.y ?? 0
    const release = (): void => void (heldUntil.current = 0)

    /** Says whether the list had to move. */
    const moveToAnchor = (): boolean => {
      const offset = topOf(anchor.current.index) + anchor.current.viewOffset
      const isOff = Math.abs(offset - listOffset.current) >= 1
      if (isOff) list.current?.scrollToOffset({ offset, animated: false })
      return isOff
    }

    return {
      // scrollToIndex would draw two screens on its way, so the list goes to its estimate first.
      jumpTo: (offset) => {
        const index = indexAtOffset(items, offset)
        anchor.current = { index, viewOffset: offset - items[index].top }
        if (moveToAnchor()) heldUntil.current = Infinity
      },

      listProps: {
        // Kept while the browser freezes the wall, whose layout may change meanwhile.
        ref: (handle) => void (list.current = handle ?? list.current),
        onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          listOffset.current = contentOffset.y
          if (!list.current) return
          if (performance.now() < heldUntil.current) {
            heldUntil.current = Math.min(heldUntil.current, performance.now() + HOLD_MS)
            return void list.current.scrollToIndex({ ...anchor.current, animated: false })
          }
          const index = list.current.getFirstVisibleIndex()
          // A frame that changes its size may push the wall before the new layout is there.
          if (!items[index] || Math.abs(layoutMeasurement.height - window.height) > 1) return
          anchor.current = { index, viewOffset: contentOffset.y - topOf(index) }
          onScrolled(items[index].top + anchor.current.viewOffset)
        },
        onCommitLayoutEffect: moveToAnchor,
        // Android cuts a scroll short until the new content is mounted.
        onContentSizeChange: moveToAnchor,
        onTouchStart: release,
        onWheel: release,
      },
    }
  }, [items, window.height, onScrolled])
}
