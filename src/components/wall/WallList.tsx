import { FlashList, type FlashListRef } from "@shopify/flash-list"
import {
  memo,
  useCallback,
  useDeferredValue,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from "react"
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native"
import { correctGuesses, JumpingScrollView, type AnnounceJump } from "@/components/wall/flashListControl"
import { useWallItem } from "@/components/wall/useWallItem"
import type { WallListProps } from "@/components/wall/wallListContract"
import type { WallItem } from "@/utils/wall/wallLayout"

const DRAW_DISTANCE = 250
// The first draw and a jump draw only what shows. The rows around it follow once the wall has stood still this long.
const SETTLE_MS = 400
// A wall of up to this many tiles is simply kept drawn, and then never waits for one.
const KEPT_TILES = 160
const NO_POSITION_KEEPING = { disabled: true }

const keyOf = (item: WallItem): string => item.key
const typeOf = (item: WallItem): string => item.type

const WallList = ({ ref, layout, onOffset }: WallListProps): ReactElement => {
  const list = useRef<FlashListRef<WallItem>>(null)
  const hasDrawn = useRef(false)
  const [jump, setJump] = useState<{ offset: number }>()
  const [isSettled, setSettled] = useState(false)
  const announcer = useRef<AnnounceJump>(null)
  const { items, sections, contentHeight } = layout
  const isSmall = sections.reduce((tiles, { count }) => tiles + count, 0) <= KEPT_TILES
  // Deferred, so that what shows is drawn first.
  const isKeptWhole = useDeferredValue(isSmall, false) && isSmall
  const drawDistance = isKeptWhole ? contentHeight : isSettled ? DRAW_DISTANCE : 0

  useImperativeHandle(
    ref,
    () => ({
      jumpTo: (offset) => {
        setSettled(false)
        setJump({ offset })
      },
    }),
    [],
  )

  useLayoutEffect(() => {
    if (hasDrawn.current) correctGuesses(list.current, items)
  }, [items])

  useLayoutEffect(() => {
    if (jump) {
      announcer.current?.(jump.offset)
      list.current?.scrollToOffset({ offset: jump.offset, animated: false })
    }
    const timer = setTimeout(() => {
      setJump(undefined)
      setSettled(true)
    }, SETTLE_MS)
    return () => clearTimeout(timer)
  }, [jump])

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
      drawDistance={drawDistance}
      renderScrollComponent={JumpingScrollView}
      overrideProps={useMemo(() => ({ announcer }), [])}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={1}
      onScroll={useCallback(
        ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => onOffset(nativeEvent.contentOffset.y),
        [onOffset],
      )}
      onCommitLayoutEffect={finishFirstDraw}
    />
  )
}

export default memo(WallList)
