import type { ReactElement, ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"
import theme from "@/theme"

interface Props {
  picture?: ReactNode
  title: string
  message?: string
  /** Buttons that say what to do next. */
  children?: ReactNode
}

/** An empty or failed state, in the middle of the background. */
const EmptyState = ({ picture, title, message, children }: Props): ReactElement => (
  <ScrollView contentContainerStyle={styles.content}>
    {picture}
    <AppText role="heading" variant="title" color={theme.colors.onBackground} style={styles.text}>
      {title}
    </AppText>
    {message ? (
      <AppText color={theme.colors.onBackgroundMuted} style={styles.text}>
        {message}
      </AppText>
    ) : null}
    <View style={styles.buttons}>{children}</View>
  </ScrollView>
)

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 10, paddingHorizontal: 24, paddingVertical: 12 },
  text: { textAlign: "center", maxWidth: 420 },
  buttons: { width: "100%", maxWidth: 340, gap: 10, marginTop: 10 },
})

export default EmptyState
