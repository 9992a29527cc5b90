import { useEffect, type ReactElement } from "react"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { Portal } from "react-native-paper"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Copy from "@/components/ui/Copy"
import Glyph from "@/components/ui/Glyph"
import Tappable from "@/components/ui/Tappable"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { bannerDismissed } from "@/reducers/bannerSlice"
import theme from "@/theme"

const SHOWN_FOR_MS = 8000
const BELOW_TITLE = 56

const { colors } = theme

const TONES = {
  success: { ground: colors.success, ink: colors.onGround, glyph: "check-circle-outline" },
  failure: { ground: colors.failure, ink: colors.onGround, glyph: "alert-circle-outline" },
  warning: { ground: colors.warning, ink: colors.ink, glyph: "alert-outline" },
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
  const { ground, ink, glyph } = TONES[message.tone]
  return (
    <Portal>
      <View role="alert" style={[styles.place, { top: top + BELOW_TITLE }]}>
        <Tappable
          accessibilityHint="Dismisses the message"
          onPress={() => dispatch(bannerDismissed())}
          style={[styles.banner, { backgroundColor: ground }]}
        >
          <Glyph name={glyph} color={ink} />
          <Copy color={ink} style={styles.text}>
            {message.text}
          </Copy>
          <Glyph name="close" size={20} color={ink} />
        </Tappable>
      </View>
    </Portal>
  )
}

const styles = StyleSheet.create({
  place: { position: "absolute", alignSelf: "center", width: "92%", maxWidth: theme.contentWidth },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: theme.touchTarget,
    padding: 12,
    borderWidth: 1,
    borderColor: colors.onGroundMuted,
    borderRadius: theme.radii.banner,
    boxShadow: theme.shadow,
  },
  text: { flex: 1 },
})

export default Banner
