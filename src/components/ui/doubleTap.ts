import { useLayoutEffect, useRef } from "react"
import type { GestureResponderEvent } from "react-native"
import { createObservable } from "@/components/ui/observable"
import type { Point } from "@/types"

const DOUBLE_TAP_MS = 350

/** The spot that DoubleTapShield covers. */
export const shieldedSpot = createObservable<Point | null>(null)

let recentTap: Point | null = null
let expiry: ReturnType<typeof setTimeout> | undefined

/** Whatever is tapped next is meant. */
export const forgetTap = (): void => {
  clearTimeout(expiry)
  recentTap = null
  shieldedSpot.set(null)
}

// A timer and not the clock: a second tap that was queued behind slow work is delivered before the timer fires.
export const forgetTapIn = (delayMs = DOUBLE_TAP_MS): void => {
  clearTimeout(expiry)
  if (recentTap) expiry = setTimeout(forgetTap, delayMs)
}

export const rememberTap = ({ nativeEvent }: GestureResponderEvent): void => {
  forgetTap()
  recentTap = [nativeEvent.pageX, nativeEvent.pageY]
  forgetTapIn()
}

/** Call when something else has come to lie under the finger. If a tap did that, a second one there is ignored. */
export const ignoreSecondTap = (): void => shieldedSpot.set(recentTap)

/** For a control that its own press may remove, which would leave the second tap to whatever takes its place. */
export const useGuardedPress = <Event>(onPress: ((event: Event) => void) | null | undefined): ((event: Event) => void) => {
  const ownTap = useRef<Point | null>(null)
  useLayoutEffect(
    () => () => {
      if (ownTap.current === recentTap) ignoreSecondTap()
    },
    [],
  )
  return (event) => {
    ownTap.current = recentTap
    onPress?.(event)
  }
}
