import { useCallback, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import BibTile from "@/components/wall/BibTile"
import YearHeader from "@/components/wall/YearHeader"
import { useAppSelector } from "@/hooks/storeHooks"
import { selectAllRunners, selectBestIdSet, selectUnit } from "@/reducers/selectors"
import { distanceText } from "@/utils/race/distances"
import { countText } from "@/utils/numbers"
import type { WallItem } from "@/utils/wall/wallLayout"

type DrawItem = (info: { item: WallItem; target?: string }) => ReactElement

/** Draws a header or a row of tiles. Tiles are keyed by column, so a recycled row reuses them. */
export const useWallItem = (cellWidth: number): DrawItem => {
  const bestIds = useAppSelector(selectBestIdSet)
  const runners = useAppSelector(selectAllRunners)
  const unit = useAppSelector(selectUnit)

  return useCallback(
    ({ item, target }) => {
      if (item.type === "header") {
        const summary = `${countText(item.count, "race")} · ${distanceText(item.meters, unit)}`
        return (
          <YearHeader
            year={item.year}
            summary={summary}
            height={item.height}
            isStacked={item.isStacked}
            isPinned={target === "StickyHeader"}
          />
        )
      }
      return (
        <View style={styles.row}>
          {item.bibs.map((bib, column) => (
            <BibTile
              key={column}
              bib={bib}
              isBest={bestIds.has(bib.id)}
              runner={runners.length > 1 ? runners.find(({ id }) => id === bib.runnerId) : undefined}
              width={cellWidth}
              height={item.height}
            />
          ))}
        </View>
      )
    },
    [bestIds, runners, unit, cellWidth],
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
})
