import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { memo, useCallback, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from "react"
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native"
import { correctGuesses, JumpingScrollView, type AnnounceJump } from "@/components/wall/flashListControl"
import { useWallItem } from "@/components/wall/useWallItem"
import type { WallListProps } from "@/components/wall/wallListContract"
import type { WallItem } from "@/utils/wallLayout"

// Short, since a jump redraws everything within it.
const DRAW_DISTANCE = 100
// A wall of up to this many tiles is simply kept drawn, and then never waits for one.
const KEPT_TILES = 160
const NO_POSITION_KEEPING = { disabled: true }

const keyOf = (item: WallItem): string => item.key
const typeOf = (item: WallItem): string => item.type

const WallList = ({ ref, layout, onOffset, onContentResize }: WallListProps): ReactElement => {
  const list = useRef<FlashListRef<WallItem>>(null)
  const hasDrawn = useRef(false)
  const [hasLoaded, setLoaded] = useState(false)
  const announcer = useRef<AnnounceJump>(null)
  const { items, sections, contentHeight } = layout
  const isKeptWhole = sections.reduce((tiles, { count }) => tiles + count, 0) <= KEPT_TILES

  useImperativeHandle(
    ref,
    () => ({
      jumpTo: (offset) => {
        announcer.current?.(offset)
        list.current?.scrollToOffset({ offset, animated: false })
      },
    }),
    [],
  )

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
      drawDistance={isKeptWhole && hasLoaded ? contentHeight : DRAW_DISTANCE}
      onLoad={useCallback(() => setLoaded(true), [])}
      renderScrollComponent={JumpingScrollView}
      overrideProps={useMemo(() => ({ announcer }), [])}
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
