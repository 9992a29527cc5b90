import { memo, type ReactElement } from "react"
import { StyleSheet, Text } from "react-native"
import theme from "@/theme"

interface Props {
  year: number
  top: number
  height: number
  fontSize: number
  isCurrent: boolean
}

// The strip works its own text size into fontSize, since its gutter can only grow so far.
const StripLabel = ({ year, top, height, fontSize, isCurrent }: Props): ReactElement => (
  <Text
    testID={`year-jump-${year}`}
    allowFontScaling={false}
    style={[styles.label, isCurrent && styles.current, { top, fontSize, lineHeight: height }]}
  >
    {year}
  </Text>
)

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    left: 2,
    right: 6,
    borderRadius: theme.radii.badge,
    overflow: "hidden",
    textAlign: "center",
    fontFamily: theme.fonts.regular,
    color: theme.colors.onBackgroundMuted,
    userSelect: "none",
  },
  current: { fontFamily: theme.fonts.bold, color: theme.colors.text, backgroundColor: theme.colors.gold },
})

export default memo(StripLabel)
