import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import BibTile from "@/components/wall/BibTile"
import { useAppSelector } from "@/hooks/storeHooks"
import { selectAllRunners, selectBestIdSet } from "@/reducers/selectors"
import type { BibRow } from "@/utils/wall/wallLayout"

/** Tiles are keyed by column, so that a recycled row reuses them. */
const TileRow = ({ row: { bibs, cellWidth, height, caption } }: { row: BibRow }): ReactElement => {
  const bestIds = useAppSelector(selectBestIdSet)
  const runners = useAppSelector(selectAllRunners)
  return (
    <View style={styles.row}>
      {bibs.map((bib, column) => (
        <BibTile
          key={column}
          bib={bib}
          isBest={bestIds.has(bib.id)}
          runner={runners.length > 1 ? runners.find(({ id }) => id === bib.runnerId) : undefined}
          width={cellWidth}
          height={height}
          caption={caption}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
})

export default memo(TileRow)
