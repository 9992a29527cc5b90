import { Children, type ReactElement, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"

/** Buttons that fill a row, and wrap where large text needs it. */
const ButtonRow = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.row}>{Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}</View>
)

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  cell: { flexGrow: 1, maxWidth: "100%" },
})

export default ButtonRow
