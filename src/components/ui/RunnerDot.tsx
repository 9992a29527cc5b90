import type { ReactElement } from "react"
import { View } from "react-native"

const RunnerDot = ({ color, size = 14 }: { color: string; size?: number }): ReactElement => (
  <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />
)

export default RunnerDot
