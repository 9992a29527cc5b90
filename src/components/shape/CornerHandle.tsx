import type { ReactElement } from "react"
import { StyleSheet, type AccessibilityActionEvent } from "react-native"
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated"
import type { Drag } from "@/components/shape/useCornerDrag"
import theme from "@/theme"
import type { Box, Corners, Point } from "@/types"
import { moveCorner } from "@/utils/shape/corners"
import { fromBox } from "@/utils/shape/geometry"

const DIAMETER = 32
const NAMES = ["Top left", "Top right", "Bottom right", "Bottom left"]
const NUDGES: Record<string, Point> = { left: [-0.02, 0], right: [0.02, 0], up: [0, -0.02], down: [0, 0.02] }
const NUDGE_ACTIONS = Object.keys(NUDGES).map((name) => ({ name, label: `Move ${name}` }))

interface Props {
  index: number
  corners: SharedValue<Corners>
  drag: SharedValue<Drag | null>
  frame: Readonly<SharedValue<Box>>
  onMove: (corners: Corners) => void
}

const CornerHandle = ({ index, corners, drag, frame, onMove }: Props): ReactElement => {
  const placement = useAnimatedStyle(() => {
    const [x, y] = fromBox(corners.get()[index], frame.get())
    const isHeld = drag.get()?.part === "corner" && drag.get()?.index === index
    return { transform: [{ translateX: x }, { translateY: y }, { scale: isHeld ? 1.4 : 1 }] }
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
