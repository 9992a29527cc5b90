import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"
import { useAppSelector } from "@/hooks/storeHooks"
import { useWindowClass } from "@/hooks/useWindowClass"
import { selectUnit } from "@/reducers/selectors"
import theme from "@/theme"
import type { Race } from "@/types"
import { distanceName } from "@/utils/race/distances"
import { durationText } from "@/utils/race/durations"
import { longDateText, shortDateText } from "@/utils/race/raceDates"

const SPACE_ABOVE = 14

/** Known beforehand, so that a picture is laid out once and stands at the same height from page to page. */
export const useCaptionHeight = (): number => {
  const { isShort, hasLargeText, textScale } = useWindowClass()
  const textHeight = hasLargeText ? (isShort ? 20 : 54) : isShort ? 28 : 52
  return SPACE_ABOVE + textHeight * textScale
}

/** The race in brief, under its bib. */
const RaceCaption = ({ race }: { race: Race }): ReactElement => {
  const unit = useAppSelector(selectUnit)
  const { isShort, hasLargeText } = useWindowClass()
  const variant = hasLargeText ? "label" : "heading"
  return (
    <View accessible style={styles.caption}>
      <AppText
        variant={hasLargeText ? "small" : "body"}
        color={theme.colors.onBackgroundMuted}
        style={!isShort && styles.ownLine}
      >
        {hasLargeText ? shortDateText(race) : longDateText(race)}
      </AppText>
      <AppText variant={variant} color={theme.colors.onBackground}>
        {distanceName(race, unit)}
      </AppText>
      {race.finishSeconds !== null && (
        <AppText variant={variant} color={theme.colors.gold}>
          {durationText(race.finishSeconds)}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
    columnGap: 14,
    rowGap: 2,
    paddingTop: SPACE_ABOVE,
    paddingHorizontal: 8,
  },
  ownLine: { width: "100%", textAlign: "center" },
})

export default RaceCaption
