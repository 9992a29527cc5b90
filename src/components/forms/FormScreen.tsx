import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { columnStyle } from "@/components/ui/columnStyle"
import TitledScreen from "@/components/ui/TitledScreen"
import TextButton from "@/components/ui/TextButton"
import { useFrameSize } from "@/hooks/useFrameSize"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"

// Room below the field being typed in, where its problem or its suggestions appear.
const NOTE_ROOM = 80

interface Props {
  title: string
  submitLabel: string
  isBusy?: boolean
  onSubmit: () => void
  children: ReactNode
}

/** Fields that scroll clear of the keyboard, and a button that rides above it. On its side, a phone has room for it only in the title bar. */
const FormScreen = ({ title, submitLabel, isBusy, onSubmit, children }: Props): ReactElement => {
  const { bottom } = useSafeAreaInsets()
  const { isShort } = useWindowClass()
  const [footer, measureFooter] = useFrameSize()
  const button = <TextButton label={submitLabel} isBusy={isBusy} onPress={onSubmit} />
  return (
    <TitledScreen title={title} right={isShort && button}>
      <KeyboardAwareScrollView
        bottomOffset={(isShort ? 0 : (footer?.height ?? 0)) + NOTE_ROOM}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      {!isShort && (
        <KeyboardStickyView offset={{ opened: bottom }} onLayout={measureFooter} style={styles.footer}>
          <View style={styles.button}>{button}</View>
        </KeyboardStickyView>
      )}
    </TitledScreen>
  )
}

const styles = StyleSheet.create({
  fields: { ...columnStyle, paddingTop: 4 },
  footer: { backgroundColor: theme.colors.background },
  button: { ...columnStyle, paddingVertical: 10 },
})

export default FormScreen
