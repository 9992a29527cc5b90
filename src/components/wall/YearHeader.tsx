import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"
import { useAppSelector } from "@/hooks/storeHooks"
import { selectUnit } from "@/reducers/selectors"
import theme from "@/theme"
import { countText } from "@/utils/numbers"
import { distanceText } from "@/utils/race/distances"
import { fittedSize, type YearSection } from "@/utils/wall/wallLayout"

const YearHeader = ({ section }: { section: YearSection }): ReactElement => {
  const { year, count, meters, height, isStacked, summarySize, summaryWidth } = section
  const summary = `${countText(count, "race")} · ${distanceText(meters, useAppSelector(selectUnit))}`
  return (
    <View
      testID={`year-header-${year}`}
      accessible
      role="heading"
      style={[styles.header, !isStacked && styles.oneLine, { height }]}
    >
      <AppText variant="title" color={theme.colors.gold}>
        {year}
      </AppText>
      <AppText
        variant="small"
        color={theme.colors.onBackgroundMuted}
        numberOfLines={1}
        allowFontScaling={false}
        style={[!isStacked && styles.summary, { fontSize: fittedSize(summarySize, summaryWidth, summary) }]}
      >
        {summary}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { paddingLeft: 4, paddingTop: 6, overflow: "hidden", backgroundColor: theme.colors.background },
  oneLine: { flexDirection: "row", alignItems: "center", gap: 12 },
  summary: { flex: 1, marginTop: 4 },
})

export default memo(YearHeader)
