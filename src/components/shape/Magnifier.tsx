import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated"
import { zoomedFrame } from "@/components/shape/stageFrame"
import TurnedPhoto from "@/components/shape/TurnedPhoto"
import theme from "@/theme"
import type { Box, Point } from "@/types"
import type { Zoom } from "@/utils/images/zoom"
import { fromBox } from "@/utils/shape/geometry"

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
  /** The photo on the stage, before any zoom. */
  frame: Box
  zoom: SharedValue<Zoom>
  aim: SharedValue<Aim | null>
}

/** A loupe in the top corner of the stage that is further from the finger. */
const Magnifier = ({ uri, quarterTurns, frame, zoom, aim }: Props): ReactElement => {
  const zoomed = { width: frame.width * ZOOM, height: frame.height * ZOOM }
  const stageWidth = frame.width + 2 * frame.left

  const placement = useAnimatedStyle(() => {
    const current = aim.get()
    const isFingerLeft = current && fromBox(current.finger, zoomedFrame(frame, zoom.get()))[0] < stageWidth / 2
    return { opacity: current ? 1 : 0, transform: [{ translateX: isFingerLeft ? stageWidth - DIAMETER - MARGIN : MARGIN }] }
  })
  const panning = useAnimatedStyle(() => {
    const [x, y] = aim.get()?.at ?? [0, 0]
    const centre = DIAMETER / 2 - RIM
    // It never shows less than the stage does.
    const scale = Math.max(1, zoom.get().scale / 2)
    return {
      transform: [
        { translateX: centre - x * scale * zoomed.width },
        { translateY: centre - y * scale * zoomed.height },
        { scale },
      ],
    }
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
    top: MARGIN,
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
  picture: { position: "absolute", left: 0, top: 0, transformOrigin: "top left" },
  hair: { position: "absolute", backgroundColor: theme.colors.gold },
})

export default Magnifier
