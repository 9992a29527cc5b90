import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions } from "react-native"
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated"
import AppText from "@/components/ui/AppText"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"
import { clamp, countText } from "@/utils/numbers"
import type { YearSection } from "@/utils/wall/wallLayout"

const WIDTH = 116
const HEIGHT = 72
// Far enough from the strip that a thumb doesn't cover it.
const GAP_FROM_STRIP = 28
const LEFT_MARGIN = 8

interface Props {
  section: YearSection
  fingerY: SharedValue<number | null>
  stripWidth: number
  /** The lowest that its lower edge goes. */
  limit: number
}

const YearBubble = ({ section, fingerY, stripWidth, limit }: Props): ReactElement => {
  const { textScale } = useWindowClass()
  const width = WIDTH * textScale
  const height = HEIGHT * textScale
  const right = Math.min(stripWidth + GAP_FROM_STRIP, useWindowDimensions().width - width - LEFT_MARGIN)
  const following = useAnimatedStyle(() => {
    const y = fingerY.get()
    return {
      opacity: y === null ? 0 : 1,
      transform: [{ translateY: clamp((y ?? 0) - height / 2, 0, Math.max(0, limit - height)) }],
    }
  })
  return (
    <Animated.View testID="year-bubble" aria-hidden style={[styles.bubble, { right, width, height }, following]}>
      <AppText variant="display">{section.year}</AppText>
      <AppText variant="small" color={theme.colors.textMuted}>
        {countText(section.count, "race")}
      </AppText>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  bubble: {
    position: "absolute",
    top: 0,
    zIndex: 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.card,
    boxShadow: theme.shadow,
    pointerEvents: "none",
  },
})

export default YearBubble
