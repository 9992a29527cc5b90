import type { ReactElement } from "react"
import { ScrollView, StyleSheet } from "react-native"
import AppText from "@/components/ui/AppText"
import Icon from "@/components/ui/Icon"
import Tappable from "@/components/ui/Tappable"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { selectAllRunners, selectFilter } from "@/reducers/selectors"
import { filterApplied } from "@/reducers/wallSlice"
import theme from "@/theme"
import { chipsOf } from "@/utils/wall/filterChips"

/** The way into the filter sheet, and a chip for each filter in force. A tap anywhere on a chip removes it. */
const FilterBar = ({ onOpen }: { onOpen: () => void }): ReactElement => {
  const dispatch = useAppDispatch()
  const chips = chipsOf(useAppSelector(selectFilter), useAppSelector(selectAllRunners))
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bar} contentContainerStyle={styles.chips}>
      <Tappable aria-label="Filters" onPress={onOpen} style={[styles.chip, styles.opener]}>
        <Icon name="tune-variant" size={18} color={theme.colors.onBackground} />
        <AppText variant="label" color={theme.colors.onBackground}>
          Filters
        </AppText>
      </Tappable>
      {chips.map(({ key, label, without }) => (
        <Tappable
          key={key}
          aria-label={`Remove filter ${label}`}
          onPress={() => dispatch(filterApplied(without))}
          style={[styles.chip, styles.active]}
        >
          <AppText variant="label" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          <Icon name="close" size={18} />
        </Tappable>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: 14, alignItems: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 44,
    paddingHorizontal: 12,
    borderRadius: theme.radii.control,
  },
  opener: { borderWidth: 1, borderColor: theme.colors.onBackgroundMuted },
  label: { maxWidth: 150 },
  active: { backgroundColor: theme.colors.row },
})

export default FilterBar
