import type { GestureResponderEvent } from "react-native"

/** Where and when the screen was last touched. */
export const lastTouch = { x: 0, y: 0, time: 0 }

/** For the root view's onStartShouldSetResponderCapture. It only listens. */
export const noteTouch = ({ nativeEvent }: GestureResponderEvent): false => {
  Object.assign(lastTouch, { x: nativeEvent.pageX, y: nativeEvent.pageY, time: Date.now() })
  return false
}
