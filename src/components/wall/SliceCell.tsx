import type { ReactElement, Ref } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import { SLICE_HEIGHT } from "@/utils/wall/wallSlices"

/** The list's frame around a slice. It takes no touch itself, since a neighbour's row may reach into it. */
const SliceCell = ({ ref, style, children }: ViewProps & { ref?: Ref<View> }): ReactElement => (
  <View ref={ref} collapsable={false} style={[style, styles.cell]}>
    {children}
  </View>
)

const styles = StyleSheet.create({
  cell: { height: SLICE_HEIGHT, pointerEvents: "box-none" },
})

export default SliceCell
