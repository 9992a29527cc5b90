import type { ReactElement } from "react"
import Svg, { Circle, G, Rect, Text } from "react-native-svg"
import theme from "@/theme"

const { colors, runnerColors, fonts } = theme

const BIBS = [
  { number: "5", color: runnerColors.Green, place: "translate(52 102) scale(0.8) rotate(-13)" },
  { number: "21", color: runnerColors.Pink, place: "translate(229 102) scale(0.8) rotate(12)" },
  { number: "42", color: colors.gold, place: "translate(140 62) scale(1.12) rotate(-2)" },
]
const PIN_HOLES = [
  [-44, -32],
  [44, -32],
  [-44, 33],
  [44, 33],
]

/** The drawing on the empty wall. */
const SampleBibs = (): ReactElement => (
  <Svg width={280} height={150} viewBox="0 0 280 150" aria-hidden>
    {BIBS.map(({ number, color, place }) => (
      <G key={number} transform={place}>
        <Rect x={-56} y={-43} width={112} height={86} rx={7} fill={color} stroke={colors.background} strokeWidth={3} />
        <Rect x={-54.5} y={-22} width={109} height={46} fill={colors.card} />
        {PIN_HOLES.map(([x, y]) => (
          <Circle key={`${x} ${y}`} cx={x} cy={y} r={3} fill={colors.background} />
        ))}
        <Text y={14} textAnchor="middle" fontFamily={fonts.bold} fontSize={36} fill={colors.text}>
          {number}
        </Text>
      </G>
    ))}
  </Svg>
)

export default SampleBibs
