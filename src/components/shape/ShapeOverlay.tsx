import type { ReactElement } from "react"
import Animated, { useAnimatedProps, type SharedValue } from "react-native-reanimated"
import Svg, { Path } from "react-native-svg"
import { svgLine, svgSurround } from "@/components/shape/stageFrame"
import theme from "@/theme"
import type { Point, Size } from "@/types"

const AnimatedPath = Animated.createAnimatedComponent(Path)

interface Props {
  /** An open line is a stroke still being drawn. */
  drawing: Readonly<SharedValue<{ points: Point[]; isClosed: boolean }>>
  size: Size
}

/** The gold line, and the shade over what will be cut away. */
const ShapeOverlay = ({ drawing, size }: Props): ReactElement => {
  const shade = useAnimatedProps(() => {
    const { points, isClosed } = drawing.get()
    return { d: svgSurround(isClosed ? points : [], size) }
  })
  const line = useAnimatedProps(() => {
    const { points, isClosed } = drawing.get()
    return { d: points.length === 0 ? "M0 0" : svgLine(points, size) + (isClosed ? "Z" : "") }
  })
  return (
    <Svg width={size.width} height={size.height}>
      <AnimatedPath animatedProps={shade} fill={theme.colors.scrim} fillRule="evenodd" />
      <AnimatedPath animatedProps={line} fill="none" stroke={theme.colors.gold} strokeWidth={2.5} strokeLinejoin="round" />
    </Svg>
  )
}

export default ShapeOverlay
