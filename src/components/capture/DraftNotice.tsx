import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import theme from "@/theme"

/** A bar with words about unfinished bibs. Its buttons move below them where both don't fit. */
const DraftNotice = ({ children, buttons }: { children: ReactNode; buttons: ReactNode }): ReactElement => (
  <View style={styles.bar}>
    <View style={styles.words}>{children}</View>
    <View style={styles.buttons}>{buttons}</View>
  </View>
)

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginHorizontal: 14,
    marginVertical: 6,
    paddingLeft: theme.gap,
    borderRadius: theme.radii.row,
    backgroundColor: theme.colors.row,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: 8 },
  buttons: { flexDirection: "row", alignItems: "center", marginLeft: "auto" },
})

export default DraftNotice
