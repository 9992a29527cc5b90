import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"
import { useAppSelector } from "@/hooks/storeHooks"
import { selectUnit } from "@/reducers/selectors"
import theme from "@/theme"
import type { Race } from "@/types"
import { distanceName } from "@/utils/race/distances"
import { durationText } from "@/utils/race/durations"
import { fittedSize, type Caption } from "@/utils/wall/wallLayout"

/** Which race a tile is. The layout has worked the system's text size into `caption`. */
const TileCaption = ({
  race,
  caption: { width, height, fontSize, lineHeight },
}: {
  race: Race
  caption: Caption
}): ReactElement => {
  const unit = useAppSelector(selectUnit)
  const result = race.finishSeconds === null ? distanceName(race, unit) : durationText(race.finishSeconds)
  return (
    <View testID="bib-caption" style={[styles.caption, { width, height }]}>
      <AppText
        variant="label"
        color={theme.colors.onBackground}
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.line, { fontSize, lineHeight }]}
      >
        {race.name}
      </AppText>
      <AppText
        variant="small"
        color={theme.colors.onBackgroundMuted}
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.line, { fontSize: fittedSize(fontSize, width, result), lineHeight }]}
      >
        {result}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  caption: { position: "absolute", bottom: 0, alignSelf: "center" },
  line: { textAlign: "center" },
})

export default TileCaption
