import { useSegments } from "expo-router"
import { useLayoutEffect, type ReactElement } from "react"
import { StyleSheet, View, type GestureResponderEvent } from "react-native"
import { forgetTapIn, ignoreSecondTap, shieldedSpot } from "@/components/ui/doubleTap"
import { useObservable } from "@/components/ui/observable"
import theme from "@/theme"

const SIZE = 56
// A browser sends its click just after the finger lifts, to whatever lies there by then.
const CLICK_DELAY_MS = 50

const outlastClick = (event: GestureResponderEvent): void => {
  // Or the browser would take the focus from the field that has just got it.
  event.preventDefault()
  forgetTapIn(CLICK_DELAY_MS)
}

/** A view over the spot just tapped, once that tap has changed what lies there. It takes the second tap of a double tap. */
const DoubleTapShield = (): ReactElement | null => {
  const spot = useObservable(shieldedSpot)
  const screen = useSegments().join("/")
  useLayoutEffect(() => ignoreSecondTap(), [screen])

  return (
    spot && (
      <View
        testID="double-tap-shield"
        onTouchStart={() => forgetTapIn()}
        onTouchEnd={outlastClick}
        style={[styles.shield, { left: spot[0] - SIZE / 2, top: spot[1] - SIZE / 2 }]}
      />
    )
  )
}

const styles = StyleSheet.create({
  shield: { position: "absolute", width: SIZE, height: SIZE, backgroundColor: theme.colors.touchCover },
})

export default DoubleTapShield
