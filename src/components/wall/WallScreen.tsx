import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import SourceSheet from "@/components/capture/SourceSheet"
import WaitingDrafts from "@/components/capture/WaitingDrafts"
import Screen from "@/components/ui/Screen"
import EmptyState from "@/components/ui/EmptyState"
import PlusButton from "@/components/ui/PlusButton"
import TextButton from "@/components/ui/TextButton"
import FreezeWhileCovered from "@/components/wall/FreezeWhileCovered"
import BibWall from "@/components/wall/BibWall"
import EmptyWall from "@/components/wall/EmptyWall"
import FilterSheet from "@/components/wall/FilterSheet"
import { stripMetrics } from "@/components/wall/stripMetrics"
import { useHiddenNewcomerNotice } from "@/components/wall/useHiddenNewcomerNotice"
import WallHeader from "@/components/wall/WallHeader"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useFrameSize } from "@/hooks/useFrameSize"
import { useWindowClass } from "@/hooks/useWindowClass"
import { selectShownBibs } from "@/reducers/selectors"
import { filterApplied } from "@/reducers/wallSlice"
import { NO_FILTER } from "@/utils/wall/wallFilter"

const WallScreen = (): ReactElement => {
  const dispatch = useAppDispatch()
  const hasBibs = useAppSelector((state) => state.bibs.length > 0)
  const hasMatches = useAppSelector((state) => selectShownBibs(state).length > 0)
  const [sheet, setSheet] = useState<"add" | "filter">()
  const [frame, measureFrame] = useFrameSize()
  const { isShort, isTablet, textScale } = useWindowClass()
  const closeSheet = (): void => setSheet(undefined)
  const add = (): void => setSheet("add")
  useHiddenNewcomerNotice()

  return (
    <Screen isTab>
      <WallHeader hasBibs={hasBibs} onFilter={() => setSheet("filter")} />
      <WaitingDrafts />
      <View style={styles.frame} onLayout={measureFrame}>
        {!hasBibs && <EmptyWall onAdd={add} />}
        {hasBibs && !hasMatches && (
          <EmptyState title="No bibs match" message="No race fits all of these filters at once.">
            <TextButton look="outline" label="Clear filters" onPress={() => dispatch(filterApplied(NO_FILTER))} />
          </EmptyState>
        )}
        <FreezeWhileCovered>{hasMatches && frame && <BibWall frame={frame} />}</FreezeWhileCovered>
        {hasBibs && (
          <PlusButton label="Add Bib" onPress={add} clearance={isShort ? stripMetrics(textScale, isTablet).width : 0} />
        )}
      </View>
      {sheet === "add" && <SourceSheet onClose={closeSheet} />}
      {sheet === "filter" && <FilterSheet onClose={closeSheet} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
})

export default WallScreen
