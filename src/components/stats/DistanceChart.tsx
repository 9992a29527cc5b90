import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import DistanceBars, { BARS_HEIGHT } from "@/components/stats/DistanceBars"
import AppText from "@/components/ui/AppText"
import Panel from "@/components/ui/Panel"
import { useFrameSize } from "@/hooks/useFrameSize"
import type { Unit } from "@/types"
import { distanceText, UNIT_LABELS } from "@/utils/race/distances"
import type { Period } from "@/utils/stats/statistics"

interface Props {
  periods: Period[]
  period: "year" | "month"
  unit: Unit
}

const DistanceChart = ({ periods, period, unit }: Props): ReactElement => {
  const [frame, measureFrame] = useFrameSize()
  const inWords = periods.map(({ label, meters }) => `${label}: ${distanceText(meters, unit)}`).join("; ")
  return (
    <Panel>
      <AppText role="heading" variant="strong">{`Distance per ${period} (${UNIT_LABELS[unit]})`}</AppText>
      <View testID="distance-chart" accessible role="img" aria-label={inWords} onLayout={measureFrame} style={styles.frame}>
        {frame && <DistanceBars periods={periods} unit={unit} width={frame.width} endsOnLabel={period === "year"} />}
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  frame: { height: BARS_HEIGHT, pointerEvents: "none" },
})

export default memo(DistanceChart)
