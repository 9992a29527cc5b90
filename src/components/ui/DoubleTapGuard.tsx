import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View, type GestureResponderEvent } from "react-native"
import { forgetTapIn, rememberTap } from "@/components/ui/doubleTap"
import DoubleTapShield from "@/components/ui/DoubleTapShield"

const watchTouch = (event: GestureResponderEvent): false => {
  rememberTap(event)
  return false
}

/**
 * Keeps the second tap of a double tap from pressing what the first one brought there: another screen, a sheet,
 * a dialog or a neighbouring control. A control that stays in place takes taps as fast as they come.
 */
const DoubleTapGuard = ({ children }: { children: ReactNode }): ReactElement => (
  <>
    <View style={styles.app} onStartShouldSetResponderCapture={watchTouch} onTouchEnd={() => forgetTapIn()}>
      {children}
    </View>
    <DoubleTapShield />
  </>
)

const styles = StyleSheet.create({
  app: { flex: 1 },
})

export default DoubleTapGuard
