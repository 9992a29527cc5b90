import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { memo, useCallback, useImperativeHandle, useLayoutEffect, useMemo, useRef, type ReactElement } from "react"
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native"
import { useWallItem } from "@/components/wall/useWallItem"
import type { WallListProps } from "@/components/wall/wallListContract"
import type { WallItem } from "@/utils/wallLayout"

const DRAW_DISTANCE = 120
const NO_POSITION_KEEPING = { disabled: true }

const keyOf = (item: WallItem): string => item.key
const typeOf = (item: WallItem): string => item.type

/**
 * FlashList takes no row heights: it guesses them, and corrects itself as rows are drawn.
 * Ours are known, so they are written into its layouts, and any offset is exact before it has ever been seen.
 */
const correctGuesses = (list: FlashListRef<WallItem> | null, items: WallItem[]): void =>
  items.forEach(({ top, height }, index) => {
    const guess = list?.getLayout(index)
    if (guess) Object.assign(guess, { y: top, height, isHeightMeasured: true, isWidthMeasured: true })
  })

const WallList = ({ ref, layout, onOffset, onContentResize }: WallListProps): ReactElement => {
  const list = useRef<FlashListRef<WallItem>>(null)
  const hasDrawn = useRef(false)
  const { items, sections, contentHeight } = layout

  useImperativeHandle(ref, () => ({ jumpTo: (offset) => list.current?.scrollToOffset({ offset, animated: false }) }), [])

  useLayoutEffect(() => {
    if (hasDrawn.current) correctGuesses(list.current, items)
  }, [items])

  // Any earlier, and the list would take its first screen for drawn.
  const finishFirstDraw = useCallback(() => {
    if (!hasDrawn.current) correctGuesses(list.current, items)
    hasDrawn.current = true
  }, [items])

  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={useWallItem(layout.cell.width)}
      keyExtractor={keyOf}
      getItemType={typeOf}
      stickyHeaderIndices={useMemo(() => sections.map(({ index }) => index), [sections])}
      contentContainerStyle={useMemo(() => ({ height: contentHeight, overflow: "hidden" as const }), [contentHeight])}
      maintainVisibleContentPosition={NO_POSITION_KEEPING}
      drawDistance={DRAW_DISTANCE}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={1}
      onScroll={useCallback(
        ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => onOffset(nativeEvent.contentOffset.y),
        [onOffset],
      )}
      onContentSizeChange={onContentResize}
      onCommitLayoutEffect={finishFirstDraw}
    />
  )
}

export default memo(WallList)
