import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView, type BottomSheetBackdropProps } from "@gorhom/bottom-sheet"
import { useEffect, useRef, type ReactElement, type ReactNode } from "react"
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native"
import { Portal } from "react-native-paper"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import AppText from "@/components/ui/AppText"
import IconButton from "@/components/ui/IconButton"
import theme from "@/theme"

const TALLEST = 680
const SLIDE = { duration: 220 }

interface Props {
  title: string
  onClose: () => void
  /** Stays in view while the content scrolls. */
  footer?: ReactNode
  children: ReactNode
}

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.5} accessibilityLabel="Dismiss" />
)

// The library's own background and handle announce themselves as sliders.
const Backing = ({ style }: ViewProps): ReactElement => <View style={[style, styles.backing]} />
const Grip = (): ReactElement => <View style={styles.grip} />

/** The app's bottom sheet. It is open while it is mounted. */
const Sheet = ({ title, onClose, footer, children }: Props): ReactElement => {
  const sheet = useRef<BottomSheet>(null)
  const insets = useSafeAreaInsets()
  const window = useWindowDimensions()
  const margin = Math.max(insets.left, insets.right, (window.width - theme.contentWidth) / 2)
  const tallest = Math.min(TALLEST, window.height - insets.top - theme.gap)
  const clearOfHomeBar = { paddingBottom: insets.bottom + theme.gap }

  useEffect(() => {
    if (Platform.OS !== "android") return
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      sheet.current?.close()
      return true
    })
    return () => listener.remove()
  }, [])

  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          enablePanDownToClose
          enableDynamicSizing={!footer}
          maxDynamicContentSize={tallest}
          snapPoints={footer ? [tallest] : undefined}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundComponent={Backing}
          handleComponent={Grip}
          style={{ marginHorizontal: margin }}
        >
          <BottomSheetScrollView contentContainerStyle={StyleSheet.flatten([styles.content, !footer && clearOfHomeBar])}>
            <View style={styles.titleRow}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" color={theme.colors.text} onPress={onClose} />
            </View>
            {children}
          </BottomSheetScrollView>
          {footer ? <View style={[styles.footer, clearOfHomeBar]}>{footer}</View> : null}
        </BottomSheet>
      </View>
    </Portal>
  )
}

const styles = StyleSheet.create({
  backing: {
    backgroundColor: theme.colors.card,
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
    pointerEvents: "none",
  },
  grip: { alignSelf: "center", width: 36, height: 4, marginTop: 8, borderRadius: 2, backgroundColor: theme.colors.border },
  content: { paddingHorizontal: theme.gap, gap: 8 },
  titleRow: { flexDirection: "row", alignItems: "center", marginRight: -10 },
  title: { flex: 1 },
  footer: { paddingHorizontal: theme.gap, paddingTop: 12, borderTopWidth: 1, borderTopColor: theme.colors.row },
})

export default Sheet
