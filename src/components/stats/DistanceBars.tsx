import type { ReactElement } from "react"
import { Pressable, StyleSheet, View, type TextStyle } from "react-native"
import { BarChart } from "react-native-gifted-charts"
import AppText from "@/components/ui/AppText"
import theme from "@/theme"
import type { Unit } from "@/types"
import { labelledBars, scaleFor } from "@/utils/stats/chartScale"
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
  /** Where only some bars have room for a label, the first and the last are among them. */
  labelsBothEnds: boolean
  chosen: Period | undefined
  onChoose: (period: Period) => void
}

/** Every period at once, without scrolling. The labels are placed here, since the library cuts its own to a bar's width. */
const DistanceBars = ({ periods, unit, width, labelsBothEnds, chosen, onChoose }: Props): ReactElement => {
  const values = periods.map(({ meters }) => meters / METERS_PER[unit])
  const { step, stepCount } = scaleFor(Math.max(...values))
  const ticks = Array.from({ length: stepCount + 1 }, (_, index) => index * step)
  const axisWidth = widthOf(ticks.map(wholeText))
  const plotWidth = width - axisWidth
  const slot = plotWidth / periods.length
  const barWidth = Math.min(slot * 0.7, WIDEST_BAR)
  // An unseen first bar makes the margin, since the library can apply its own initialSpacing twice.
  const margin = { value: 0, barWidth: 0.1, spacing: (slot - barWidth) / 2 }
  const labelWidth = widthOf(periods.filter(({ isGap }) => !isGap).map(({ label }) => label))
  const labelled = labelledBars(periods.length, slot, labelWidth, labelsBothEnds).filter((index) => !periods[index].isGap)
  const valuesFit = widthOf(values.map(decimalText)) <= slot

  const barColor = (index: number): string => (periods[index] === chosen ? theme.colors.action : theme.colors.link)
  const topOf = (value: number): number => BASELINE - (value / (step * stepCount)) * PLOT_HEIGHT
  const label = (text: string, place: TextStyle, onPress?: () => void): ReactElement => (
    <AppText
      key={JSON.stringify(place)}
      color={theme.colors.textMuted}
      allowFontScaling={false}
      onPress={onPress}
      style={[styles.label, place]}
    >
      {text}
    </AppText>
  )
  // A label can be wider than its bar, and a tap anywhere on it means that bar.
  const barLabel = (text: string, index: number, top: number): ReactElement => {
    const room = Math.max(slot, labelWidth)
    const left = axisWidth + (index + 0.5) * slot - room / 2
    return label(text, { top, left, width: room, textAlign: "center" }, () => onChoose(periods[index]))
  }

  return (
    <>
      <View style={[styles.plot, { left: axisWidth, width: plotWidth }]}>
        <BarChart
          data={[margin, ...values.map((value, index) => ({ value, frontColor: barColor(index) }))]}
          width={plotWidth}
          height={PLOT_HEIGHT}
          maxValue={step * stepCount}
          noOfSections={stepCount}
          barWidth={barWidth}
          spacing={slot - barWidth}
          initialSpacing={0}
          endSpacing={0}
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
      {/* The whole column takes the tap, since a bar may be thin or have no height. */}
      {periods.map((period, index) => (
        <Pressable
          key={period.label}
          accessible={false}
          tabIndex={-1}
          onPress={() => onChoose(period)}
          style={[styles.column, { left: axisWidth + index * slot, width: slot }, period === chosen && styles.chosen]}
        >
          {period.isGap && <View style={styles.gap} />}
        </Pressable>
      ))}
      {labelled.map((index) => barLabel(periods[index].label, index, BASELINE + 4))}
      {valuesFit && values.map((value, index) => value > 0 && barLabel(decimalText(value), index, topOf(value) - LINE - 2))}
    </>
  )
}

const styles = StyleSheet.create({
  plot: { position: "absolute", top: BASELINE - PLOT_HEIGHT - PLOT_TOP },
  column: { position: "absolute", top: 0, height: BARS_HEIGHT, alignItems: "center", borderRadius: theme.radii.badge },
  chosen: { backgroundColor: theme.colors.goldWash },
  // The usual mark of a broken axis.
  gap: {
    top: BASELINE - 8,
    width: 7,
    height: 16,
    borderLeftWidth: 1.5,
    borderRightWidth: 1.5,
    borderColor: theme.colors.textMuted,
    backgroundColor: theme.colors.card,
    transform: [{ rotate: "20deg" }],
  },
  label: { position: "absolute", fontSize: FONT_SIZE, lineHeight: LINE },
})

export default DistanceBars
