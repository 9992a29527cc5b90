import { FlashList, type ListRenderItem } from "@shopify/flash-list"
import { memo, useImperativeHandle, useMemo, type ReactElement, type Ref } from "react"
import { Keyboard, StyleSheet, View, type ViewProps } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated"
import TileRow from "@/components/wall/TileRow"
import { useListAnchor } from "@/components/wall/useListAnchor"
import YearHeader from "@/components/wall/YearHeader"
import type { WallItem, WallLayout } from "@/utils/wall/wallLayout"

const DRAW_DISTANCE = 250
// A large wall has about as many tiles mounted. One this small stays drawn, so that a jump waits for no picture.
const MOST_BIBS_KEPT_DRAWN = 100
// useWallPosition keeps the place.
const NO_POSITION_KEEPING = { disabled: true }

export interface WallListHandle {
  /** At once, and exactly. */
  jumpTo: (offset: number) => void
}

interface Props {
  ref: Ref<WallListHandle>
  /** Of one bib at least. */
  layout: WallLayout
  /** Called when the user has moved the wall. */
  onScrolled: (offset: number) => void
}

/** The room below the oldest year is an item, since scrollToIndex doesn't count a footer. */
type ListItem = WallItem | { type: "room"; key: string; height: number }

const keyOf = ({ key }: ListItem): string => key
const typeOf = ({ type }: ListItem): string => type

/** Without FlashList's onLayout, which throws if it comes after the list has got shorter. Each render measures the cells anyway. */
const Cell = ({ ref, style, children }: ViewProps & { ref?: Ref<View> }): ReactElement => (
  <View ref={ref} collapsable={false} style={style}>
    {children}
  </View>
)

const renderItem: ListRenderItem<ListItem> = ({ item, target }) => {
  if (target === "StickyHeader") {
    return (
      <View aria-hidden style={styles.pinned}>
        {item.type === "header" && <YearHeader section={item} />}
      </View>
    )
  }
  if (item.type === "room") return <View style={{ height: item.height }} />
  return item.type === "header" ? <YearHeader section={item} /> : <TileRow row={item} />
}

const WallList = ({ ref, layout, onScrolled }: Props): ReactElement => {
  const { items, sections, bibCount, rowsHeight, contentHeight } = layout
  const { jumpTo, listProps } = useListAnchor<ListItem>(layout, onScrolled)
  useImperativeHandle(ref, () => ({ jumpTo }), [jumpTo])

  // FlashList pins the header outside its scroll view, where a drag would move nothing. So that header lets touches
  // through, to a cover inside the scroll view which keeps them from the tiles beneath.
  const offset = useSharedValue(0)
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))
  const cover = <Animated.View style={[{ height: sections[0].height }, following]} />

  return (
    <FlashList
      {...listProps}
      data={useMemo<ListItem[]>(
        () => [...items, { type: "room", key: "room", height: contentHeight - rowsHeight }],
        [items, contentHeight, rowsHeight],
      )}
      renderItem={renderItem}
      keyExtractor={keyOf}
      CellRendererComponent={Cell}
      getItemType={typeOf}
      stickyHeaderIndices={useMemo(() => items.flatMap(({ type }, index) => (type === "header" ? index : [])), [items])}
      ListHeaderComponent={cover}
      ListHeaderComponentStyle={styles.overRows}
      maintainVisibleContentPosition={NO_POSITION_KEEPING}
      drawDistance={bibCount <= MOST_BIBS_KEPT_DRAWN ? 2 * contentHeight : DRAW_DISTANCE}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={(event) => {
        offset.set(event.nativeEvent.contentOffset.y)
        listProps.onScroll?.(event)
      }}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  )
}

const styles = StyleSheet.create({
  pinned: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  overRows: { position: "absolute", inset: 0, zIndex: 1, overflow: "hidden", pointerEvents: "box-none" },
})

export default memo(WallList)
