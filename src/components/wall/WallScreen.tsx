import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import SourceSheet from "@/components/capture/SourceSheet"
import WaitingDrafts from "@/components/capture/WaitingDrafts"
import Screen from "@/components/ui/Screen"
import FreezeWhileCovered from "@/components/wall/FreezeWhileCovered"
import BibWall from "@/components/wall/BibWall"
import EmptyWall from "@/components/wall/EmptyWall"
import FilterSheet from "@/components/wall/FilterSheet"
import HiddenBibNotice from "@/components/wall/HiddenBibNotice"
import WallHeader from "@/components/wall/WallHeader"
import { useAppSelector } from "@/hooks/storeHooks"
import { useFrameSize } from "@/hooks/useFrameSize"

const WallScreen = (): ReactElement => {
  const hasBibs = useAppSelector((state) => state.bibs.length > 0)
  const importCount = useAppSelector((state) => state.wall.importCount)
  const [sheet, setSheet] = useState<"add" | "filter">()
  const [frame, measureFrame] = useFrameSize()
  const closeSheet = (): void => setSheet(undefined)
  const add = (): void => setSheet("add")

  return (
    <Screen isTab>
      <WallHeader hasBibs={hasBibs} onFilter={() => setSheet("filter")} />
      <WaitingDrafts />
      <View style={styles.frame} onLayout={measureFrame}>
        {!hasBibs && <EmptyWall onAdd={add} />}
        {hasBibs && frame && (
          <FreezeWhileCovered>
            <BibWall key={importCount} frame={frame} onAdd={add} />
          </FreezeWhileCovered>
        )}
      </View>
      <HiddenBibNotice />
      {sheet === "add" && <SourceSheet onClose={closeSheet} />}
      {sheet === "filter" && <FilterSheet onClose={closeSheet} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
})

export default WallScreen
