import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import AppText from "@/components/ui/AppText"
import theme from "@/theme"

const RecordBadge = (): ReactElement => (
  <AppText variant="strong" accessibilityHint="Personal record" style={styles.badge}>
    PR
  </AppText>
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
