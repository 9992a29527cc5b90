import type { ReactElement } from "react"
import { StyleSheet, View, type TextStyle } from "react-native"
import { BarChart } from "react-native-gifted-charts"
import AppText from "@/components/ui/AppText"
import theme from "@/theme"
import type { Unit } from "@/types"
import { labelStride, scaleFor } from "@/utils/stats/chartScale"
import { METERS_PER } from "@/utils/race/distances"
import { decimalText, wholeText } from "@/utils/numbers"
import type { Period } from "@/utils/stats/statistics"

export const BARS_HEIGHT = 204

const PLOT_HEIGHT = 160
// The library leaves this much above its plot.
const PLOT_TOP = 10
const BASELINE = 182
const WIDEST_BAR = 44
// The plot can't grow with its text, so the labels keep one size. A screen reader gets every value in words.
const FONT_SIZE = 13
const CHARACTER_WIDTH = 8.5
const LINE = 18

const widthOf = (texts: string[]): number => Math.max(...texts.map(({ length }) => length)) * CHARACTER_WIDTH + 6

interface Props {
  periods: Period[]
  unit: Unit
  width: number
  /** Where only some bars have room for a label, the last is one of them, and not the first. */
  endsOnLabel: boolean
}

/** Every period at once, without scrolling. The labels are placed here, since the library cuts its own to a bar's width. */
const DistanceBars = ({ periods, unit, width, endsOnLabel }: Props): ReactElement => {
  const values = periods.map(({ meters }) => meters / METERS_PER[unit])
  const { step, stepCount } = scaleFor(Math.max(...values))
  const ticks = Array.from({ length: stepCount + 1 }, (_, index) => index * step)
  const axisWidth = widthOf(ticks.map(wholeText))
  const plotWidth = width - axisWidth
  const slot = plotWidth / periods.length
  const barWidth = Math.min(slot * 0.7, WIDEST_BAR)
  // An unseen first bar makes the margin, since the library can apply its own initialSpacing twice.
  const margin = { value: 0, barWidth: 0.1, spacing: (slot - barWidth) / 2 }
  const labelWidth = widthOf(periods.map(({ label }) => label))
  const stride = labelStride(slot, labelWidth)
  const valuesFit = widthOf(values.map(decimalText)) <= slot

  const topOf = (value: number): number => BASELINE - (value / (step * stepCount)) * PLOT_HEIGHT
  const overBar = (index: number, top: number): TextStyle => {
    const room = Math.max(slot, labelWidth + theme.gap)
    return { top, left: axisWidth + (index + 0.5) * slot - room / 2, width: room, textAlign: "center" }
  }
  const label = (text: string, place: TextStyle): ReactElement => (
    <AppText key={JSON.stringify(place)} color={theme.colors.textMuted} allowFontScaling={false} style={[styles.label, place]}>
      {text}
    </AppText>
  )

  return (
    <>
      <View style={[styles.plot, { left: axisWidth, width: plotWidth }]}>
        <BarChart
          data={[margin, ...values.map((value) => ({ value }))]}
          width={plotWidth}
          height={PLOT_HEIGHT}
          maxValue={step * stepCount}
          noOfSections={stepCount}
          barWidth={barWidth}
          spacing={slot - barWidth}
          initialSpacing={0}
          endSpacing={0}
          frontColor={theme.colors.link}
          rulesType="solid"
          rulesColor={theme.colors.row}
          xAxisColor={theme.colors.border}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          hideYAxisText
          disableScroll
          disablePress
        />
      </View>
      {ticks.map((tick) => label(wholeText(tick), { top: topOf(tick) - LINE / 2, width: axisWidth - 6, textAlign: "right" }))}
      {periods.map(
        (period, index) =>
          (endsOnLabel ? periods.length - 1 - index : index) % stride === 0 && label(period.label, overBar(index, BASELINE + 4)),
      )}
      {valuesFit && values.map((value, index) => value > 0 && label(decimalText(value), overBar(index, topOf(value) - LINE - 2)))}
    </>
  )
}

const styles = StyleSheet.create({
  plot: { position: "absolute", top: BASELINE - PLOT_HEIGHT - PLOT_TOP },
  label: { position: "absolute", fontSize: FONT_SIZE, lineHeight: LINE },
})

export default DistanceBars
