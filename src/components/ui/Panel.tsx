import type { ReactElement } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import theme from "@/theme"

/** A white card. */
const Panel = ({ style, ...rest }: ViewProps): ReactElement => <View {...rest} style={[styles.card, style]} />

const styles = StyleSheet.create({
  card: { backgroundColor: theme.colors.card, borderRadius: theme.radii.card, padding: theme.gap, gap: 8 },
})

export default Panel
