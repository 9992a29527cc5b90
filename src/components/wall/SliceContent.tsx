import { use, type ReactNode } from "react"
import { View } from "react-native"
import TileRow from "@/components/wall/TileRow"
import { DrawnSlices } from "@/components/wall/useFillIn"
import YearHeader from "@/components/wall/YearHeader"
import { SLICE_HEIGHT, type WallSlice } from "@/utils/wall/wallSlices"

/** Rows and headers are keyed by their order in the slice, so that a recycled slice reuses them. */
const SliceContent = ({ slice: { index, items } }: { slice: WallSlice }): ReactNode => {
  const drawn = use(DrawnSlices)
  if (items.length === 0 || (drawn && !drawn.has(index))) return null
  const countByType = { header: 0, row: 0 }
  return (
    <View style={{ position: "absolute", left: 0, right: 0, top: items[0].top - index * SLICE_HEIGHT }}>
      {items.map((item) => {
        const key = `${item.type} ${countByType[item.type]++}`
        return item.type === "header" ? <YearHeader key={key} section={item} /> : <TileRow key={key} row={item} />
      })}
    </View>
  )
}

export default SliceContent
