import { useState, type ReactElement, type ReactNode } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import type { FormScroll } from "@/components/forms/useFormScroll"
import { columnStyle } from "@/components/ui/columnStyle"
import { outOfReach } from "@/components/ui/overlays"
import TitledScreen from "@/components/ui/TitledScreen"
import TextButton from "@/components/ui/TextButton"
import { useFrameSize } from "@/hooks/useFrameSize"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"

// Room below the field being typed in, where its problem or its suggestions appear.
const NOTE_ROOM = 80
// From here on, the name at the top of the large picture is out of sight.
const SCROLLED = 16
// What the title and the way back leave of the title bar.
const SHARE_OF_BAR = 0.7

interface Props {
  title: string
  submitLabel: string
  isBusy?: boolean
  onSubmit: () => void
  scroll: FormScroll
  /** Shows in the title bar once the form has scrolled. */
  picture?: ReactNode
  /** Stays beside the button. */
  remark?: ReactNode
  children: ReactNode
}

/** Fields that scroll clear of the keyboard, and a button that rides above it. On its side, a phone has room for it only in the title bar. */
const FormScreen = ({
  title,
  submitLabel,
  isBusy,
  onSubmit,
  scroll: { scrollerRef, contentRef },
  picture,
  remark,
  children,
}: Props): ReactElement => {
  const { bottom } = useSafeAreaInsets()
  const { isShort } = useWindowClass()
  const [footer, measureFooter] = useFrameSize()
  const [isScrolled, setScrolled] = useState(false)
  const maxWidth = useWindowDimensions().width * SHARE_OF_BAR
  const submit = (
    <>
      {remark}
      <TextButton label={submitLabel} isBusy={isBusy} onPress={onSubmit} style={styles.button} />
    </>
  )
  return (
    <TitledScreen
      title={title}
      right={
        <View style={[styles.row, { maxWidth }]}>
          {picture && (
            <View {...outOfReach(!isScrolled)} style={!isScrolled && styles.unseen}>
              {picture}
            </View>
          )}
          {isShort && submit}
        </View>
      }
    >
      <KeyboardAwareScrollView
        ref={scrollerRef}
        bottomOffset={(isShort ? 0 : (footer?.height ?? 0)) + NOTE_ROOM}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > SCROLLED)}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {!isShort && (
        <KeyboardStickyView offset={{ opened: bottom }} onLayout={measureFooter} style={styles.footer}>
          <View style={[styles.row, styles.submit]}>{submit}</View>
        </KeyboardStickyView>
      )}
    </TitledScreen>
  )
}

const styles = StyleSheet.create({
  fields: { ...columnStyle, paddingTop: 4 },
  footer: { backgroundColor: theme.colors.background },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  // It keeps its height, so that the fields don't jump when it appears.
  unseen: { width: 0, overflow: "hidden" },
  submit: { ...columnStyle, paddingVertical: 10 },
  button: { flexGrow: 1, minWidth: 96 },
})

export default FormScreen
