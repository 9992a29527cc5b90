import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView, type BottomSheetBackdropProps } from "@gorhom/bottom-sheet"
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react"
import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Overlay from "@/components/ui/Overlay"
import SheetHeader, { SheetHeaderContext } from "@/components/ui/SheetHeader"
import { useAndroidBack } from "@/components/ui/useAndroidBack"
import theme from "@/theme"

const MAX_HEIGHT = 680
// The sheet must never stay covered, should its arrival go unreported.
const LONGEST_SLIDE_MS = 1500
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

// The library's own background announces itself as a slider.
const Background = ({ style }: ViewProps): ReactElement => <View style={[style, styles.background]} />

/** The app's bottom sheet. It is open while it is mounted. */
const Sheet = ({ title, onClose, footer, children }: Props): ReactElement => {
  const sheet = useRef<BottomSheet>(null)
  const insets = useSafeAreaInsets()
  const window = useWindowDimensions()
  const margin = Math.max(insets.left, insets.right, (window.width - theme.contentWidth) / 2)
  const maxHeight = Math.min(MAX_HEIGHT, window.height - insets.top - theme.gap)
  const clearOfHomeBar = { paddingBottom: insets.bottom + theme.gap }

  useAndroidBack(() => sheet.current?.close())

  // A tap on a sheet that is still sliding in would land on whatever passes under the finger.
  const [hasArrived, setArrived] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setArrived(true), LONGEST_SLIDE_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <Overlay title={title} onDismiss={onClose}>
      <SheetHeaderContext value={{ title, onClose }}>
        <BottomSheet
          ref={sheet}
          onChange={() => setArrived(true)}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          enablePanDownToClose
          enableDynamicSizing={!footer}
          maxDynamicContentSize={maxHeight}
          snapPoints={footer ? [maxHeight] : undefined}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={SheetHeader}
          style={{ marginHorizontal: margin }}
        >
          <BottomSheetScrollView contentContainerStyle={StyleSheet.flatten([styles.content, !footer && clearOfHomeBar])}>
            {children}
          </BottomSheetScrollView>
          {footer ? <View style={[styles.footer, clearOfHomeBar]}>{footer}</View> : null}
        </BottomSheet>
      </SheetHeaderContext>
      {!hasArrived && <View testID="sheet-cover" style={[StyleSheet.absoluteFill, styles.cover]} />}
    </Overlay>
  )
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: theme.colors.card,
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
    pointerEvents: "none",
  },
  cover: { backgroundColor: theme.colors.touchCover },
  content: { paddingHorizontal: theme.gap, paddingTop: 4, gap: 8 },
  footer: { paddingHorizontal: theme.gap, paddingTop: 12, borderTopWidth: 1, borderTopColor: theme.colors.row },
})

export default Sheet
