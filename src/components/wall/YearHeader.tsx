import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"
import theme from "@/theme"

interface Props {
  year: number
  summary: string
  height: number
  isStacked: boolean
  /** The pinned copy repeats a header that a screen reader has already met. */
  isPinned: boolean
}

const YearHeader = ({ year, summary, height, isStacked, isPinned }: Props): ReactElement => (
  <View
    testID={`year-header-${year}`}
    accessible
    role="heading"
    aria-hidden={isPinned}
    style={[styles.header, !isStacked && styles.oneLine, { height }]}
  >
    <AppText variant="title" color={theme.colors.gold}>
      {year}
    </AppText>
    <AppText
      variant="small"
      color={theme.colors.onBackgroundMuted}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={!isStacked && styles.summary}
    >
      {summary}
    </AppText>
  </View>
)

const styles = StyleSheet.create({
  header: { paddingLeft: 4, paddingTop: 6, overflow: "hidden", backgroundColor: theme.colors.background },
  oneLine: { flexDirection: "row", alignItems: "center", gap: 12 },
  summary: { flex: 1, marginTop: 4 },
})

export default memo(YearHeader)
