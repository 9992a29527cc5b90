import { useEffect, type ReactElement } from "react"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { Portal } from "react-native-paper"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import AppText from "@/components/ui/AppText"
import Icon from "@/components/ui/Icon"
import Tappable from "@/components/ui/Tappable"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { bannerDismissed } from "@/reducers/bannerSlice"
import theme from "@/theme"

const SHOWN_FOR_MS = 8000
const BELOW_TITLE = 56

const { colors } = theme

const TONES = {
  success: { background: colors.success, color: colors.onBackground, icon: "check-circle-outline" },
  failure: { background: colors.failure, color: colors.onBackground, icon: "alert-circle-outline" },
  warning: { background: colors.warning, color: colors.text, icon: "alert-outline" },
} as const

/** Results and failures, over whatever is on screen. Gone after a tap or a few seconds. */
const Banner = (): ReactElement | null => {
  const dispatch = useAppDispatch()
  const message = useAppSelector((state) => state.banner)
  const { top } = useSafeAreaInsets()

  useEffect(() => {
    if (!message) return
    AccessibilityInfo.announceForAccessibility(message.text)
    const timer = setTimeout(() => dispatch(bannerDismissed()), SHOWN_FOR_MS)
    return () => clearTimeout(timer)
  }, [dispatch, message])

  if (!message) return null
  const { background, color, icon } = TONES[message.tone]
  return (
    <Portal>
      <View role="alert" style={[styles.position, { top: top + BELOW_TITLE }]}>
        <Tappable
          accessibilityHint="Dismisses the message"
          onPress={() => dispatch(bannerDismissed())}
          style={[styles.banner, { backgroundColor: background }]}
        >
          <Icon name={icon} color={color} />
          <AppText color={color} style={styles.text}>
            {message.text}
          </AppText>
          <Icon name="close" size={20} color={color} />
        </Tappable>
      </View>
    </Portal>
  )
}

const styles = StyleSheet.create({
  position: { position: "absolute", alignSelf: "center", width: "92%", maxWidth: theme.contentWidth },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: theme.touchTarget,
    padding: 12,
    borderWidth: 1,
    borderColor: colors.onBackgroundMuted,
    borderRadius: theme.radii.banner,
    boxShadow: theme.shadow,
  },
  text: { flex: 1 },
})

export default Banner
