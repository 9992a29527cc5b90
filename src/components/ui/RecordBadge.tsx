import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import Copy from "@/components/ui/Copy"
import theme from "@/theme"

const RecordBadge = (): ReactElement => (
  <Copy variant="strong" accessibilityHint="Personal record" style={styles.badge}>
    PR
  </Copy>
)

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: theme.radii.badge,
    overflow: "hidden",
    backgroundColor: theme.colors.gold,
  },
})

export default RecordBadge
