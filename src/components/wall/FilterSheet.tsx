import { useMemo, useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import ButtonRow from "@/components/ui/ButtonRow"
import ChipGroup from "@/components/ui/ChipGroup"
import ChoiceChip from "@/components/ui/ChoiceChip"
import AppText from "@/components/ui/AppText"
import Sheet from "@/components/ui/Sheet"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import {
  selectAllBibs,
  selectAllRunners,
  selectBestIdSet,
  selectFilter,
  selectFoundBibs,
  selectSearch,
  selectYears,
} from "@/reducers/selectors"
import { filterApplied } from "@/reducers/wallSlice"
import { DISTANCE_CATEGORIES, type WallFilter } from "@/types"
import { CATEGORY_LABELS } from "@/utils/race/distances"
import { FAVORITES_LABEL, RECORDS_LABEL, toggleRunner } from "@/utils/wall/filterChips"
import { countText } from "@/utils/numbers"
import { filterBibs, isFiltering, NO_FILTER } from "@/utils/wall/wallFilter"

const FilterSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const dispatch = useAppDispatch()
  const bibs = useAppSelector(selectAllBibs)
  const runners = useAppSelector(selectAllRunners)
  const years = useAppSelector(selectYears)
  const bestIds = useAppSelector(selectBestIdSet)
  const [filter, setFilter] = useState(useAppSelector(selectFilter))
  const categories = useMemo(
    () => DISTANCE_CATEGORIES.filter((category) => bibs.some((bib) => bib.distanceCategory === category)),
    [bibs],
  )
  const search = useAppSelector(selectSearch).trim()
  const matches = filterBibs(useAppSelector(selectFoundBibs), filter, bestIds).length

  const apply = (): void => {
    dispatch(filterApplied(filter))
    onClose()
  }

  const choice = <Part extends keyof WallFilter>(label: string, part: Part, value: WallFilter[Part]): ReactElement => (
    <ChoiceChip
      key={label}
      label={label}
      isChosen={filter[part] === value}
      onPress={() => setFilter((before) => ({ ...before, [part]: before[part] === value ? NO_FILTER[part] : value }))}
    />
  )

  const footer = (
    <View style={styles.footer}>
      <AppText variant="strong" aria-live="polite" numberOfLines={1} style={styles.matches}>
        {`${countText(matches, "bib")} ${matches === 1 ? "matches" : "match"}${search && ` “${search}”`}`}
      </AppText>
      <View style={styles.buttons}>
        <ButtonRow>
          <TextButton look="link" label="Reset" isDisabled={!isFiltering(filter)} onPress={() => setFilter(NO_FILTER)} />
          <TextButton label="Apply" onPress={apply} />
        </ButtonRow>
      </View>
    </View>
  )

  return (
    <Sheet title="Filter the wall" onClose={onClose} footer={footer}>
      <ChipGroup label="Runner">
        {runners.map(({ id, name, color }) => (
          <ChoiceChip
            key={id}
            label={name}
            dotColor={color}
            isChosen={filter.runnerIds.includes(id)}
            onPress={() => setFilter((before) => toggleRunner(before, id))}
          />
        ))}
      </ChipGroup>
      <ChipGroup label="Only">
        {choice(FAVORITES_LABEL, "favoritesOnly", true)}
        {choice(RECORDS_LABEL, "recordsOnly", true)}
      </ChipGroup>
      <ChipGroup label="Distance">
        {categories.map((category) => choice(CATEGORY_LABELS[category], "distanceCategory", category))}
      </ChipGroup>
      <ChipGroup label="Year">{years.map((year) => choice(String(year), "year", year))}</ChipGroup>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  matches: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexGrow: 1 },
})

export default FilterSheet
