import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import ActiveFilters from "@/components/wall/ActiveFilters"
import BarChip from "@/components/wall/BarChip"
import SearchBox from "@/components/wall/SearchBox"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useWindowClass } from "@/hooks/useWindowClass"
import { selectAllRunners, selectFilter } from "@/reducers/selectors"
import { searchChanged } from "@/reducers/wallSlice"
import { chipsOf } from "@/utils/wall/filterChips"

/** Filters and Search, which stay in place, and the filters in force. As the line fills, the two buttons lose their labels. */
const FilterBar = ({ onOpen }: { onOpen: () => void }): ReactElement => {
  const dispatch = useAppDispatch()
  const chips = chipsOf(useAppSelector(selectFilter), useAppSelector(selectAllRunners))
  const isSearching = useAppSelector((state) => state.wall.search !== null)
  const { isShort, isTablet, hasLargeText } = useWindowClass()
  const hasChips = chips.length > 0
  const isTight = !isTablet && (hasLargeText || chips.length > 1)
  const count = hasChips ? String(chips.length) : ""

  return (
    <View style={styles.bar}>
      <BarChip icon="tune-variant" text={isTight ? count : "Filters"} label="Filters" onPress={onOpen} />
      {isSearching ? (
        <SearchBox />
      ) : (
        <BarChip
          icon="magnify"
          text={isTight || (hasChips && !isTablet) ? "" : "Search"}
          label="Search"
          onPress={() => dispatch(searchChanged(""))}
        />
      )}
      {hasChips && (
        <ActiveFilters chips={chips} style={isSearching && !isTablet && (!isShort || hasLargeText) && styles.ownLine} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8, minHeight: 48, paddingHorizontal: 14 },
  ownLine: { flexBasis: "100%" },
})

export default FilterBar
