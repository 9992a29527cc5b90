import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { ProgressBar } from "react-native-paper"
import Dialog from "@/components/ui/Dialog"
import theme from "@/theme"

interface Props {
  title: string
  /** How much is done, from 0 to 1. */
  fraction: number
  actions?: ReactNode
  children: ReactNode
}

// In the browser Paper animates from JavaScript, which is busy with the job, so the bar jumps to each value instead.
const WITHOUT_ANIMATION = { animation: { scale: 0 } }

const ProgressDialog = ({ title, fraction, actions, children }: Props): ReactElement => (
  <Dialog title={title} actions={actions}>
    {/* In the browser the bar takes its parent's whole height. */}
    <View>
      <ProgressBar
        progress={fraction}
        color={theme.colors.link}
        theme={WITHOUT_ANIMATION}
        aria-label={title}
        aria-valuenow={Math.round(fraction * 100)}
        style={styles.bar}
      />
    </View>
    {children}
  </Dialog>
)

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4, backgroundColor: theme.colors.row },
})

export default ProgressDialog
