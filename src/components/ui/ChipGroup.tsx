import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"

/** Chips under a label, wrapping onto as many lines as they need. */
const ChipGroup = ({ label, children }: { label: string; children: ReactNode }): ReactElement => (
  <View role="group" style={styles.group}>
    <AppText variant="label">{label}</AppText>
    <View style={styles.chips}>{children}</View>
  </View>
)

const styles = StyleSheet.create({
  group: { gap: 6, paddingBottom: 12 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
})

export default ChipGroup
