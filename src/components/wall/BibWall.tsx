import { useIsFocused, useScrollToTop } from "expo-router"
import { useCallback, useEffect, useMemo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { PLUS_BUTTON_ROOM } from "@/components/ui/PlusButton"
import { stripMetrics } from "@/components/wall/stripMetrics"
import { useLandingThumbnails } from "@/components/wall/useLandingThumbnails"
import { useWallPosition } from "@/components/wall/useWallPosition"
import WallList from "@/components/wall/WallList"
import YearStrip from "@/components/wall/YearStrip"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useWindowClass } from "@/hooks/useWindowClass"
import { selectFilter, selectShownBibs } from "@/reducers/selectors"
import { bibShown } from "@/reducers/wallSlice"
import type { Size } from "@/types"
import { layOutWall } from "@/utils/wall/wallLayout"

const LEFT_MARGIN = 10

/** The year sections and the strip beside them, in a frame of known size. */
const BibWall = ({ frame }: { frame: Size }): ReactElement => {
  const dispatch = useAppDispatch()
  const bibs = useAppSelector(selectShownBibs)
  const collectionSize = useAppSelector((state) => state.bibs.length)
  const filter = useAppSelector(selectFilter)
  const newcomerId = useAppSelector((state) => state.wall.toShow?.raceId)
  const { isTablet, isShort, textScale } = useWindowClass()
  const isFocused = useIsFocused()

  const strip = stripMetrics(textScale, isTablet)
  const { height } = frame
  const width = frame.width - LEFT_MARGIN - strip.width
  const layout = useMemo(
    () => layOutWall(bibs, collectionSize, { width, height, isTablet, textScale, bottomRoom: PLUS_BUTTON_ROOM }),
    [bibs, collectionSize, width, height, isTablet, textScale],
  )
  const { list, section, onOffset, goTo, reveal } = useWallPosition(layout, height, filter)
  const goToYear = useCallback((index: number) => goTo(layout.sections[index].top), [goTo, layout])

  useLandingThumbnails(layout, height)
  useScrollToTop(useMemo(() => ({ current: { scrollToTop: () => goTo(0) } }), [goTo]))

  useEffect(() => {
    if (!isFocused || !newcomerId) return
    reveal(newcomerId)
    dispatch(bibShown())
  }, [dispatch, isFocused, newcomerId, reveal])

  return (
    <View style={styles.wall}>
      <View testID="wall" style={styles.list}>
        <WallList ref={list} layout={layout} onOffset={onOffset} />
      </View>
      <YearStrip
        sections={layout.sections}
        current={section}
        metrics={strip}
        height={height - (isShort ? 4 : PLUS_BUTTON_ROOM)}
        onPick={goToYear}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  wall: { flex: 1, flexDirection: "row", paddingLeft: LEFT_MARGIN },
  list: { flex: 1 },
})

export default BibWall
