import { router } from "expo-router"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"
import IconButton from "@/components/ui/IconButton"
import TitleBar from "@/components/ui/TitleBar"
import FilterBar from "@/components/wall/FilterBar"
import { useAppSelector } from "@/hooks/storeHooks"
import { useWindowClass } from "@/hooks/useWindowClass"
import { selectIsBackupDue } from "@/reducers/lastBackupSlice"
import theme from "@/theme"

const TITLE = "Bib Wall"

const WallHeader = ({ hasBibs, onFilter }: { hasBibs: boolean; onFilter: () => void }): ReactElement => {
  const { isShort, hasLargeText } = useWindowClass()
  const isSearching = useAppSelector((state) => state.wall.search !== null)
  const isBackupDue = useAppSelector(selectIsBackupDue)
  const share = hasBibs && <IconButton icon="share-variant-outline" label="Share" onPress={() => router.navigate("/share")} />
  const settings = (
    <IconButton
      icon="cog-outline"
      label="Settings"
      hasDot={isBackupDue}
      hint={isBackupDue ? "A backup is due" : undefined}
      onPress={() => router.navigate("/settings")}
    />
  )
  const filters = hasBibs && <FilterBar onOpen={onFilter} />

  // A phone on its side has no height to spare for a second line, and with large text no width for both the title and a search.
  if (isShort && hasBibs) {
    return (
      <View style={styles.oneLine}>
        {!(isSearching && hasLargeText) && (
          <AppText role="heading" variant="heading" color={theme.colors.gold} style={styles.title}>
            {TITLE}
          </AppText>
        )}
        <View style={styles.filters}>{filters}</View>
        {share}
        {settings}
      </View>
    )
  }
  return (
    <View style={styles.twoLines}>
      <TitleBar title={TITLE} left={share} right={settings} />
      {filters}
    </View>
  )
}

const styles = StyleSheet.create({
  twoLines: { paddingBottom: 4 },
  oneLine: { flexDirection: "row", alignItems: "center", paddingRight: 4, paddingTop: 4 },
  title: { paddingLeft: 14 },
  filters: { flex: 1 },
})

export default WallHeader
