import { useEffect, useEffectEvent } from "react"
import { BackHandler, Platform } from "react-native"

/** While active, Android's Back does this in place of leaving the screen. */
export const useAndroidBack = (onBack: () => void, isActive = true): void => {
  const goBack = useEffectEvent(onBack)
  useEffect(() => {
    if (Platform.OS !== "android" || !isActive) return
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      goBack()
      return true
    })
    return () => listener.remove()
  }, [isActive])
}
