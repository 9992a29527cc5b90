import type { ReactElement } from "react"
import { Pressable, StyleSheet, View } from "react-native"
import { openResults } from "@/components/bibs/openResults"
import AppText from "@/components/ui/AppText"
import { ignoreSecondTap } from "@/components/ui/doubleTap"
import Icon from "@/components/ui/Icon"
import RecordBadge from "@/components/ui/RecordBadge"
import Tappable from "@/components/ui/Tappable"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useWindowClass } from "@/hooks/useWindowClass"
import { reportingFailure } from "@/reducers/bannerSlice"
import { selectAllRunners, selectBestIdSet, selectUnit } from "@/reducers/selectors"
import theme from "@/theme"
import type { Bib } from "@/types"
import { factsOf } from "@/utils/race/raceFacts"

const FACT_WIDTH = 110

interface Props {
  bib: Bib
  testID?: string
  onPress: () => void
}

const BibBack = ({ bib, testID, onPress }: Props): ReactElement => {
  const dispatch = useAppDispatch()
  const unit = useAppSelector(selectUnit)
  const isBest = useAppSelector(selectBestIdSet).has(bib.id)
  const runner = useAppSelector(selectAllRunners).find(({ id }) => id === bib.runnerId)
  const { textScale } = useWindowClass()
  const { notes, resultsUrl } = bib

  // The browser takes a moment to cover the link.
  const openLink = (link: string): void => {
    ignoreSecondTap()
    void dispatch(reportingFailure(() => openResults(link)))
  }

  return (
    <Pressable testID={testID} accessible={false} tabIndex={-1} onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="heading" style={[styles.name, { flexBasis: FACT_WIDTH * textScale }]}>
          {bib.name}
        </AppText>
        {isBest && <RecordBadge />}
      </View>
      <View style={styles.facts}>
        {factsOf(bib, runner?.name ?? "", unit).map(({ label, value }) => (
          <View key={label} accessible style={[styles.fact, { minWidth: Math.min(FACT_WIDTH * textScale, 240) }]}>
            <AppText variant="small" color={theme.colors.textMuted}>
              {label}
            </AppText>
            <AppText variant="strong">{value}</AppText>
          </View>
        ))}
      </View>
      {notes ? (
        <View accessible>
          <AppText variant="small" color={theme.colors.textMuted}>
            Notes
          </AppText>
          <AppText>{notes}</AppText>
        </View>
      ) : null}
      {resultsUrl ? (
        <Tappable role="link" onPress={() => openLink(resultsUrl)} style={styles.link}>
          <View style={styles.grow}>
            <AppText variant="strong" color={theme.colors.link}>
              Official results
            </AppText>
            <AppText variant="small" color={theme.colors.link} numberOfLines={2}>
              {resultsUrl}
            </AppText>
          </View>
          <Icon name="open-in-new" color={theme.colors.link} />
        </Tappable>
      ) : null}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  card: {
    padding: 20,
    gap: 14,
    width: "100%",
    maxWidth: theme.contentWidth,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.card,
  },
  name: { flexGrow: 1 },
  heading: {
    flexWrap: "wrap",
    flexDirection: "row",
    alignItems: "flex-start",
    gap: 12,
    paddingBottom: 12,
    borderBottomWidth: 3,
    borderBottomColor: theme.colors.gold,
  },
  grow: { flex: 1 },
  facts: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  fact: { flexGrow: 1, flexBasis: "45%" },
  link: { flexDirection: "row", alignItems: "center", gap: 8, minHeight: theme.touchTarget },
})

export default BibBack
