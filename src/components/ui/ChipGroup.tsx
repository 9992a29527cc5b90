import type { ReactElement, ReactNode, Ref } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"

interface Props {
  label: string
  ref?: Ref<View>
  children: ReactNode
}

/** Chips under a label, wrapping onto as many lines as they need. */
const ChipGroup = ({ label, ref, children }: Props): ReactElement => (
  <View ref={ref} collapsable={false} role="group" style={styles.group}>
    <AppText variant="label">{label}</AppText>
    <View style={styles.chips}>{children}</View>
  </View>
)

const styles = StyleSheet.create({
  group: { gap: 6, paddingBottom: 12 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
})

export default ChipGroup
