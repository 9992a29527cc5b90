import { useIsFocused, useScrollToTop } from "expo-router"
import { useCallback, useEffect, useMemo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import PlusButton, { PLUS_BUTTON_ROOM } from "@/components/ui/PlusButton"
import { stripMetrics } from "@/components/wall/stripMetrics"
import { useLandingThumbnails } from "@/components/wall/useLandingThumbnails"
import { useWallPosition } from "@/components/wall/useWallPosition"
import WallList from "@/components/wall/WallList"
import YearStrip from "@/components/wall/YearStrip"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useWindowClass } from "@/hooks/useWindowClass"
import { selectFilter, selectHiddenBib, selectSearch } from "@/reducers/selectors"
import { bibShown } from "@/reducers/wallSlice"
import type { Bib, Size } from "@/types"
import { layOutWall } from "@/utils/wall/wallLayout"

const LEFT_MARGIN = 10
const FEWEST_LABELS = 4

interface Props {
  /** At least one. */
  bibs: Bib[]
  frame: Size
  onAdd: () => void
}

/** The year sections, the "+" over them and the strip beside them, in a frame of known size. */
const BibWall = ({ bibs, frame, onAdd }: Props): ReactElement => {
  const dispatch = useAppDispatch()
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
      layOutWall(bibs, { width, height, isTablet, textScale, coveredCorner: { width: coveredWidth, height: PLUS_BUTTON_ROOM } }),
    [bibs, width, height, isTablet, textScale, coveredWidth],
  )
  const { list, section, onScrolled, scrollTo, reveal } = useWallPosition(
    layout,
    useAppSelector(selectFilter),
    useAppSelector(selectSearch),
  )
  const goToYear = useCallback((index: number) => scrollTo(layout.sections[index].top), [scrollTo, layout])

  useLandingThumbnails(layout)
  useScrollToTop(useMemo(() => ({ current: { scrollToTop: () => scrollTo(0) } }), [scrollTo]))

  useEffect(() => {
    if (!isFocused || !raceIdToShow || raceIdToShow === hiddenId) return
    reveal(raceIdToShow)
    dispatch(bibShown(hiddenId))
  }, [dispatch, hiddenId, isFocused, raceIdToShow, reveal])

  return (
    <View style={styles.wall}>
      <View testID="wall" style={styles.list}>
        <WallList ref={list} layout={layout} section={section} onScrolled={onScrolled} />
      </View>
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
