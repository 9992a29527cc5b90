import { useRef, useState, type ReactElement } from "react"
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import IconButton from "@/components/ui/IconButton"
import BarChip from "@/components/wall/BarChip"
import { useAppDispatch } from "@/hooks/storeHooks"
import { useFrameSize } from "@/hooks/useFrameSize"
import { filterApplied } from "@/reducers/wallSlice"
import type { FilterChip } from "@/utils/wall/filterChips"

// A step leaves a little of what was in view.
const STEP_FRACTION = 0.8

/** A chip for each filter in force, which a tap removes. Where they don't fit, an arrow leads through them. */
const ActiveFilters = ({ chips, style }: { chips: FilterChip[]; style?: StyleProp<ViewStyle> }): ReactElement => {
  const dispatch = useAppDispatch()
  const scroller = useRef<ScrollView>(null)
  const [row, measureRow] = useFrameSize()
  const [view, measureView] = useFrameSize()
  const [contentWidth, setContentWidth] = useState(0)
  const [offset, setOffset] = useState(0)
  const isAtEnd = !!view && offset + view.width >= contentWidth - 1

  return (
    <View style={[styles.row, style]} onLayout={measureRow}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={measureView}
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.chips}
      >
        {chips.map(({ key, label, without }) => (
          <BarChip
            key={key}
            isActive
            icon="close"
            text={label}
            label={`Remove filter ${label}`}
            onPress={() => dispatch(filterApplied(without))}
          />
        ))}
      </ScrollView>
      {row && view && contentWidth > row.width + 1 && (
        <IconButton
          icon={isAtEnd ? "chevron-left" : "chevron-right"}
          label={isAtEnd ? "First filters" : "More filters"}
          onPress={() => scroller.current?.scrollTo({ x: isAtEnd ? 0 : offset + view.width * STEP_FRACTION })}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", flexGrow: 1, flexShrink: 1, flexBasis: 0, minWidth: 0 },
  chips: { gap: 8, alignItems: "center" },
})

export default ActiveFilters
