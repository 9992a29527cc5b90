import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { memo, useCallback, useImperativeHandle, useMemo, useState, type ReactElement } from "react"
import { Keyboard, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native"
import { useAnimatedRef, useScrollOffset } from "react-native-reanimated"
import PinnedHeader from "@/components/wall/PinnedHeader"
import SliceCell from "@/components/wall/SliceCell"
import SliceContent from "@/components/wall/SliceContent"
import { DrawnSlices, useFillIn } from "@/components/wall/useFillIn"
import { useJumps } from "@/components/wall/useJumps"
import type { WallListProps } from "@/components/wall/wallListProps"
import { isDrawnWhole, overhangOf, sliceAt, sliceWall, type WallSlice } from "@/utils/wall/wallSlices"

const DRAW_DISTANCE = 250
const SPARE_SLICES = 2
// useWallPosition keeps the place.
const NO_POSITION_KEEPING = { disabled: true }

const keyOf = ({ index }: WallSlice): string => String(index)
const renderSlice = ({ item }: { item: WallSlice }): ReactElement => <SliceContent slice={item} />

const WallList = ({ ref, layout, section, onScrolled }: WallListProps): ReactElement => {
  const list = useAnimatedRef<FlashListRef<WallSlice>>()
  const scrollOffset = useScrollOffset(list)
  const [topSlice, setTopSlice] = useState(0)
  const { isJumping, jumpTo, handleJumpScroll, repeatJump, cancelJump } = useJumps(list)
  const { sections, window, contentHeight } = layout
  const isWhole = isDrawnWhole(layout)
  // A jump draws only what shows. Twice the overhang, since FlashList draws less far behind a scroll than ahead of it.
  const drawDistance = isWhole ? Number.MAX_SAFE_INTEGER : Math.max(2 * overhangOf(layout), isJumping ? 0 : DRAW_DISTANCE)

  useImperativeHandle(
    ref,
    () => ({
      jumpTo: (offset) => {
        setTopSlice(sliceAt(offset))
        jumpTo(offset, isWhole)
      },
    }),
    [isWhole, jumpTo],
  )

  const onScroll = useCallback(
    ({ nativeEvent: { contentOffset, layoutMeasurement } }: NativeSyntheticEvent<NativeScrollEvent>) => {
      // A frame that changes its size may push the wall before the new layout is there.
      if (handleJumpScroll(contentOffset.y) || Math.abs(layoutMeasurement.height - window.height) > 1) return
      setTopSlice(sliceAt(contentOffset.y))
      onScrolled(contentOffset.y)
    },
    [handleJumpScroll, onScrolled, window.height],
  )
  const inBrowser = { onWheel: cancelJump }

  return (
    <DrawnSlices value={useFillIn(layout, topSlice)}>
      <FlashList
        ref={list}
        data={useMemo(() => sliceWall(layout), [layout])}
        renderItem={renderSlice}
        keyExtractor={keyOf}
        CellRendererComponent={SliceCell}
        contentContainerStyle={useMemo(() => ({ height: contentHeight, overflow: "hidden" as const }), [contentHeight])}
        maintainVisibleContentPosition={NO_POSITION_KEEPING}
        drawDistance={drawDistance}
        maxItemsInRecyclePool={SPARE_SLICES}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={1}
        onScroll={onScroll}
        onScrollBeginDrag={Keyboard.dismiss}
        onContentSizeChange={repeatJump}
        onTouchStart={cancelJump}
        {...inBrowser}
      />
      <PinnedHeader section={sections[section]} next={sections.at(section + 1)} scrollOffset={scrollOffset} />
    </DrawnSlices>
  )
}

export default memo(WallList)
