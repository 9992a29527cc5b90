import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from "expo-haptics"
import { Platform } from "react-native"

/** One notch of a dial. A device without a motor stays still. */
export const tickHaptic = (): void => {
  if (Platform.OS === "web") return
  void (Platform.OS === "android" ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync()).catch(
    () => undefined,
  )
}
