import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Figure from "@/components/stats/Figure"
import AppText from "@/components/ui/AppText"
import Panel from "@/components/ui/Panel"
import theme from "@/theme"
import type { Unit } from "@/types"
import { durationText, paceText } from "@/utils/race/durations"
import { countText } from "@/utils/numbers"
import type { Effort, FinishTimes } from "@/utils/stats/statistics"

const FinishTimesPanel = ({ name, times, unit }: { name: string; times: FinishTimes; unit: Unit }): ReactElement => {
  const figure = (label: string, { seconds, meters }: Effort): ReactElement => (
    <Figure label={label} value={durationText(seconds)} note={paceText(seconds, meters, unit)} />
  )
  return (
    <Panel testID="finish-times">
      <View style={[styles.line, styles.top]}>
        <AppText role="heading" variant="heading" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="small" color={theme.colors.textMuted}>
          {countText(times.count, "timed race")}
        </AppText>
      </View>
      <View style={styles.line}>
        {figure("Fastest", times.fastest)}
        {figure("Average", times.average)}
        {figure("Median", times.median)}
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  top: { alignItems: "baseline", justifyContent: "space-between", rowGap: 0 },
  name: { flexShrink: 1 },
})

export default memo(FinishTimesPanel)
