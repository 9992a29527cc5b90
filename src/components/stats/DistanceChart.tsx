import { memo, useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import DistanceBars, { BARS_HEIGHT } from "@/components/stats/DistanceBars"
import AppText from "@/components/ui/AppText"
import Panel from "@/components/ui/Panel"
import { useFrameSize } from "@/hooks/useFrameSize"
import theme from "@/theme"
import type { Unit } from "@/types"
import { countText } from "@/utils/numbers"
import { distanceText, UNIT_LABELS } from "@/utils/race/distances"
import type { Period, Totals } from "@/utils/stats/statistics"

interface Props {
  periods: Period[]
  period: "year" | "month"
  withoutMonth: Totals
  unit: Unit
}

const DistanceChart = ({ periods, period, withoutMonth, unit }: Props): ReactElement => {
  const [frame, measureFrame] = useFrameSize()
  const [chosenLabel, choose] = useState<string>()
  const chosen = periods.find(({ label }) => label === chosenLabel)
  const hasBars = periods.some(({ meters }) => meters > 0)
  const inWords = ({ label, meters }: Period): string => `${label}: ${distanceText(meters, unit)}`
  return (
    <Panel>
      <AppText role="heading" variant="strong">{`Distance per ${period} (${UNIT_LABELS[unit]})`}</AppText>
      {hasBars && (
        <>
          <AppText variant={chosen ? "label" : "small"} color={chosen ? theme.colors.text : theme.colors.textMuted}>
            {chosen ? inWords(chosen) : "Tap a bar for its distance"}
          </AppText>
          <View
            testID="distance-chart"
            accessible
            role="img"
            aria-label={periods.map(inWords).join("; ")}
            onLayout={measureFrame}
            style={styles.frame}
          >
            {frame && (
              <DistanceBars
                periods={periods}
                unit={unit}
                width={frame.width}
                labelsBothEnds={period === "year"}
                chosen={chosen}
                onChoose={({ label }) => choose(label)}
              />
            )}
          </View>
        </>
      )}
      {withoutMonth.count > 0 && (
        <AppText variant="small" color={theme.colors.textMuted}>
          {`Not in the chart, but in the year's total: ${countText(withoutMonth.count, "race")} without a month (${distanceText(withoutMonth.meters, unit)}).`}
        </AppText>
      )}
    </Panel>
  )
}

const styles = StyleSheet.create({
  frame: { height: BARS_HEIGHT },
})

export default memo(DistanceChart)
