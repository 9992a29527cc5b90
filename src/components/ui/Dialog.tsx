import type { ReactElement, ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { Dialog as PaperDialog } from "react-native-paper"
import AppText from "@/components/ui/AppText"
import Overlay from "@/components/ui/Overlay"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"

const WIDEST = 440

interface Props {
  title: string
  /** Leave it out where the dialog must stay, as while work is running. */
  onDismiss?: () => void
  actions?: ReactNode
  testID?: string
  children: ReactNode
}

/**
 * The app's dialog. It is open while it is mounted.
 * Its content is drawn a render late, so a text field in it keeps its own state.
 */
const Dialog = ({ title, onDismiss, actions, testID, children }: Props): ReactElement => {
  const { hasLargeText, isShort, textScale } = useWindowClass()
  // Where room is tight the buttons come after the content, or they would pass for its end while the rest is out of sight.
  const scrollsWhole = isShort || hasLargeText
  const buttons = <View style={[styles.actions, scrollsWhole && styles.actionsInside]}>{actions}</View>
  return (
    <Overlay title={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <PaperDialog
            visible
            dismissable={Boolean(onDismiss)}
            dismissableBackButton={Boolean(onDismiss)}
            onDismiss={onDismiss}
            style={[styles.dialog, { maxWidth: WIDEST * textScale }]}
          >
            <ScrollView
              testID={testID}
              persistentScrollbar
              style={styles.scroller}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {children}
              {scrollsWhole && buttons}
            </ScrollView>
            {!scrollsWhole && buttons}
          </PaperDialog>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    width: "92%",
    maxHeight: "92%",
    alignSelf: "center",
    marginHorizontal: 0,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.card,
  },
  scroller: { flexGrow: 0, flexShrink: 1 },
  content: { paddingHorizontal: 20, gap: 12 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 4, padding: 12 },
  actionsInside: { marginHorizontal: -20, paddingTop: 0 },
})

export default Dialog
