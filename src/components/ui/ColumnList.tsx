import type { ReactElement } from "react"
import { FlatList, View, type FlatListProps } from "react-native"
import { columnStyle } from "@/components/ui/columnStyle"
import theme from "@/theme"

interface Props<Row> extends FlatListProps<Row> {
  rowGap?: number
  roomBelow?: number
}

/** A page's column as a virtualised list. The rows carry the spacing, since the list leaves a gap out of its sums. */
const ColumnList = <Row,>({ rowGap = 8, roomBelow = theme.gap, renderItem, ...rest }: Props<Row>): ReactElement => (
  <FlatList
    windowSize={5}
    {...rest}
    renderItem={(row) => <View style={{ paddingTop: rowGap }}>{renderItem?.(row)}</View>}
    contentContainerStyle={{ ...columnStyle, flexGrow: 1, gap: 0, paddingTop: 4, paddingBottom: roomBelow }}
  />
)

export default ColumnList
