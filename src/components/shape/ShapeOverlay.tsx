import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import Animated, { useAnimatedProps, type SharedValue } from "react-native-reanimated"
import Svg, { Path } from "react-native-svg"
import { svgLine } from "@/components/shape/stageFrame"
import theme from "@/theme"
import type { Box, Point, Size } from "@/types"
import { WHOLE_PHOTO } from "@/utils/shape/corners"

const AnimatedPath = Animated.createAnimatedComponent(Path)
const LINE = { fill: "none", stroke: theme.colors.gold, strokeLinejoin: "round", strokeLinecap: "round" } as const

interface Props {
  /** The closed shape that would be saved. */
  shape: Readonly<SharedValue<Point[]>>
  /** Dashes it, while it is only a guess at how the strokes will close. */
  isOpen: boolean
  /** Thicker lines: strokes, or the grips on the sides. */
  lines: Readonly<SharedValue<Point[][]>>
  lineWidth: number
  frame: Readonly<SharedValue<Box>>
  stage: Size
}

/** The gold lines, and the shade over what will be cut away. They are drawn on the stage, so a zoom doesn't thicken them. */
const ShapeOverlay = ({ shape, isOpen, lines, lineWidth, frame, stage }: Props): ReactElement => {
  const edge = useAnimatedProps(() => ({ d: svgLine(shape.get(), frame.get()) + (shape.get().length > 0 ? "Z" : "") }))
  // With the even-odd rule, this fills the photo outside the shape, and also the part of the shape that the photo lacks.
  const shade = useAnimatedProps(() => ({
    d: shape.get().length > 0 ? `${svgLine(WHOLE_PHOTO, frame.get())}Z${svgLine(shape.get(), frame.get())}Z` : "M0 0",
  }))
  const thick = useAnimatedProps(() => ({ d: lines.get().reduce((d, line) => d + svgLine(line, frame.get()), "M0 0") }))
  return (
    <Svg width={stage.width} height={stage.height} style={StyleSheet.absoluteFill}>
      <AnimatedPath animatedProps={shade} fill={theme.colors.scrim} fillRule="evenodd" />
      <AnimatedPath animatedProps={edge} {...LINE} strokeWidth={2} strokeDasharray={isOpen ? [2, 7] : undefined} />
      <AnimatedPath animatedProps={thick} {...LINE} strokeWidth={lineWidth} />
    </Svg>
  )
}

export default ShapeOverlay
