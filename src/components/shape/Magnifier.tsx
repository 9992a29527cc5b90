import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated"
import TurnedPhoto from "@/components/shape/TurnedPhoto"
import theme from "@/theme"
import type { Box, Point } from "@/types"

const DIAMETER = 116
const RIM = 3
const MARGIN = 8
const ZOOM = 3
const CROSS = 28

/** What is being placed, and where the finger is. Both run from 0 to 1 across the photo. */
export interface Aim {
  at: Point
  finger: Point
}

interface Props {
  uri: string
  quarterTurns: number
  frame: Box
  aim: SharedValue<Aim | null>
}

/** A loupe in the top corner of the stage that is further from the finger. */
const Magnifier = ({ uri, quarterTurns, frame, aim }: Props): ReactElement => {
  const zoomed = { width: frame.width * ZOOM, height: frame.height * ZOOM }
  const farSide = frame.width + 2 * frame.left - DIAMETER - MARGIN

  const placement = useAnimatedStyle(() => {
    const current = aim.get()
    return { opacity: current ? 1 : 0, transform: [{ translateX: current && current.finger[0] < 0.5 ? farSide : MARGIN }] }
  })
  const panning = useAnimatedStyle(() => {
    const [x, y] = aim.get()?.at ?? [0, 0]
    const centre = DIAMETER / 2 - RIM
    return { transform: [{ translateX: centre - x * zoomed.width }, { translateY: centre - y * zoomed.height }] }
  })

  return (
    <Animated.View testID="magnifier" aria-hidden style={[styles.loupe, placement]}>
      <Animated.View style={[styles.picture, zoomed, panning]}>
        <TurnedPhoto uri={uri} quarterTurns={quarterTurns} size={zoomed} />
      </Animated.View>
      <View style={[styles.hair, { width: CROSS, height: 2 }]} />
      <View style={[styles.hair, { width: 2, height: CROSS }]} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  loupe: {
    position: "absolute",
    left: 0,
    top: 0,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    borderWidth: RIM,
    borderColor: theme.colors.card,
    backgroundColor: theme.colors.background,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  picture: { position: "absolute", left: 0, top: 0 },
  hair: { position: "absolute", backgroundColor: theme.colors.gold },
})

export default Magnifier
