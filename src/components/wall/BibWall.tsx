import { useIsFocused, useScrollToTop } from "expo-router"
import { useCallback, useEffect, useMemo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import PlusButton, { PLUS_BUTTON_ROOM } from "@/components/ui/PlusButton"
import NoMatches from "@/components/wall/NoMatches"
import { stripMetrics } from "@/components/wall/stripMetrics"
import { useWallPinch } from "@/components/wall/useWallPinch"
import { useWallPosition } from "@/components/wall/useWallPosition"
import WallList from "@/components/wall/WallList"
import YearStrip from "@/components/wall/YearStrip"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useWindowClass } from "@/hooks/useWindowClass"
import { selectHiddenBib, selectShownBibs } from "@/reducers/selectors"
import { bibShown, wallPinched } from "@/reducers/wallSlice"
import type { Size } from "@/types"
import { layOutWall } from "@/utils/wall/wallLayout"

const LEFT_MARGIN = 10
const FEWEST_LABELS = 4

interface Props {
  frame: Size
  onAdd: () => void
}

/** The year sections, the "+" over them and the strip beside them, in a frame of known size. */
const BibWall = ({ frame, onAdd }: Props): ReactElement => {
  const dispatch = useAppDispatch()
  const bibs = useAppSelector(selectShownBibs)
  const pinchedStep = useAppSelector((state) => state.wall.pinchedStep)
  const hiddenId = useAppSelector((state) => selectHiddenBib(state)?.id)
  const raceIdToShow = useAppSelector((state) => state.wall.toShowId)
  const { isTablet, isShort, textScale } = useWindowClass()
  const isFocused = useIsFocused()

  const strip = stripMetrics(textScale, isTablet)
  const { height } = frame
  const width = frame.width - LEFT_MARGIN - strip.width
  // In a low frame the strip needs the whole height, so the "+" stands beside it and not below.
  const isLow = isShort || height - PLUS_BUTTON_ROOM < FEWEST_LABELS * strip.labelHeight
  const plusClearance = isLow ? strip.width : 0
  const coveredWidth = PLUS_BUTTON_ROOM + plusClearance - strip.width
  const layout = useMemo(
    () =>
      layOutWall(
        bibs,
        { width, height, isTablet, textScale, coveredCorner: { width: coveredWidth, height: PLUS_BUTTON_ROOM } },
        pinchedStep,
      ),
    [bibs, width, height, isTablet, textScale, coveredWidth, pinchedStep],
  )
  const { list, section, onScrolled, scrollTo, reveal, holdBibAt } = useWallPosition(layout)
  const goToYear = useCallback((index: number) => scrollTo(layout.sections[index].top), [scrollTo, layout])
  const stepBy = useCallback(
    (change: number) => void dispatch(wallPinched({ from: layout.step, change })),
    [dispatch, layout.step],
  )
  const pinch = useWallPinch(holdBibAt, stepBy)

  useScrollToTop(useMemo(() => ({ current: { scrollToTop: () => scrollTo(0) } }), [scrollTo]))

  useEffect(() => {
    if (!isFocused || !raceIdToShow || raceIdToShow === hiddenId) return
    reveal(raceIdToShow)
    dispatch(bibShown(hiddenId))
  }, [dispatch, hiddenId, isFocused, raceIdToShow, reveal])

  if (bibs.length === 0) return <NoMatches onAdd={onAdd} />
  return (
    <View style={styles.wall}>
      <GestureDetector gesture={pinch} touchAction="pan-y">
        <View testID="wall" collapsable={false} style={styles.list}>
          <WallList ref={list} layout={layout} onScrolled={onScrolled} />
        </View>
      </GestureDetector>
      <PlusButton label="Add Bib" onPress={onAdd} clearance={plusClearance} />
      <YearStrip
        sections={layout.sections}
        current={section}
        metrics={strip}
        height={height - (isLow ? 4 : PLUS_BUTTON_ROOM)}
        bubbleLimit={height - PLUS_BUTTON_ROOM}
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
