import type { ReactElement } from "react"
import { StyleSheet, type AccessibilityActionEvent } from "react-native"
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated"
import theme from "@/theme"
import type { Corners, Point, Size } from "@/types"
import { moveCorner } from "@/utils/shape/corners"

const DIAMETER = 32
const NAMES = ["Top left", "Top right", "Bottom right", "Bottom left"]
const NUDGES: Record<string, Point> = { left: [-0.02, 0], right: [0.02, 0], up: [0, -0.02], down: [0, 0.02] }
const NUDGE_ACTIONS = Object.keys(NUDGES).map((name) => ({ name, label: `Move ${name}` }))

interface Props {
  index: number
  corners: SharedValue<Corners>
  grabbed: SharedValue<number>
  size: Size
  onMove: (corners: Corners) => void
}

const CornerHandle = ({ index, corners, grabbed, size, onMove }: Props): ReactElement => {
  const placement = useAnimatedStyle(() => {
    const [x, y] = corners.get()[index]
    return {
      transform: [{ translateX: x * size.width }, { translateY: y * size.height }, { scale: grabbed.get() === index ? 1.4 : 1 }],
    }
  })

  const nudge = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const [x, y] = corners.get()[index]
    const [right, down] = NUDGES[nativeEvent.actionName]
    onMove(moveCorner(corners.get(), index, [x + right, y + down]))
  }

  return (
    <Animated.View
      testID={`corner-handle-${index}`}
      accessible
      role="img"
      aria-label={`${NAMES[index]} corner`}
      accessibilityActions={NUDGE_ACTIONS}
      onAccessibilityAction={nudge}
      style={[styles.handle, placement]}
    />
  )
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    left: -DIAMETER / 2,
    top: -DIAMETER / 2,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    borderWidth: 3,
    borderColor: theme.colors.gold,
    backgroundColor: theme.colors.goldWash,
    boxShadow: theme.shadow,
  },
})

export default CornerHandle
