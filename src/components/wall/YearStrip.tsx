import { useMemo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import DragSurface from "@/components/ui/DragSurface"
import StripLabel from "@/components/wall/StripLabel"
import type { StripMetrics } from "@/components/wall/stripMetrics"
import { useScrub } from "@/components/wall/useScrub"
import YearBubble from "@/components/wall/YearBubble"
import { clamp, countText } from "@/utils/numbers"
import type { YearSection } from "@/utils/wall/wallLayout"
import { stripLabels, stripScale } from "@/utils/wall/yearStrip"

const TOP_MARGIN = 12
const STEP_ACTIONS = [{ name: "increment" }, { name: "decrement" }]

/** How far down the strip a screen reader's action or a key moves. The newest year is at the top. */
const STEPS: Record<string, number> = {
  increment: -1,
  ArrowUp: -1,
  ArrowRight: -1,
  PageUp: -5,
  Home: -Infinity,
  decrement: 1,
  ArrowDown: 1,
  ArrowLeft: 1,
  PageDown: 5,
  End: Infinity,
}

interface Props {
  sections: YearSection[]
  current: number
  metrics: StripMetrics
  height: number
  /** How far down the bubble may go. */
  bubbleLimit: number
  onPick: (index: number) => void
}

const YearStrip = ({
  sections,
  current,
  metrics: { width, fontSize, labelHeight },
  height,
  bubbleLimit,
  onPick,
}: Props): ReactElement => {
  const last = sections.length - 1
  const length = height - TOP_MARGIN
  const scale = useMemo(() => stripScale(last + 1, length, labelHeight), [last, length, labelHeight])
  const labels = useMemo(() => stripLabels(scale, current), [scale, current])
  const { gesture, fingerY } = useScrub(scale, labels, onPick)
  const section = sections[current]

  const step = (command: string): void => {
    if (command in STEPS) onPick(clamp(current + STEPS[command], 0, last))
  }
  const keyboard = { onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => step(nativeEvent.key) }

  return (
    <View style={[styles.gutter, { width, height: length }]}>
      <DragSurface
        gesture={gesture}
        testID="year-strip"
        accessible
        // iOS knows no role "slider".
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label="Year"
        aria-valuemin={sections[last].year}
        aria-valuemax={sections[0].year}
        aria-valuenow={section.year}
        aria-valuetext={`${section.year}, ${countText(section.count, "race")}`}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        {...keyboard}
        style={styles.strip}
      >
        {labels.map(({ index, top }) => (
          <StripLabel
            key={index}
            year={sections[index].year}
            top={top}
            height={labelHeight}
            fontSize={fontSize}
            isCurrent={index === current}
          />
        ))}
      </DragSurface>
      <YearBubble section={section} fingerY={fingerY} stripWidth={width} limit={bubbleLimit - TOP_MARGIN} />
    </View>
  )
}

const styles = StyleSheet.create({
  gutter: { marginTop: TOP_MARGIN, zIndex: 2 },
  strip: { flex: 1 },
})

export default YearStrip
