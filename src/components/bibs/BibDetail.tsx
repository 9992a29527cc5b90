import { useState, type ReactElement } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import BibPager from "@/components/bibs/BibPager"
import BibToolbar from "@/components/bibs/BibToolbar"
import FavoriteButton from "@/components/bibs/FavoriteButton"
import PagerControls from "@/components/bibs/PagerControls"
import { useArrowKeys } from "@/components/bibs/useArrowKeys"
import { useFlip } from "@/components/bibs/useFlip"
import { useBibPages } from "@/components/bibs/useBibPages"
import { usePager } from "@/components/bibs/usePager"
import AddNextBib from "@/components/capture/AddNextBib"
import WaitingChange from "@/components/capture/WaitingChange"
import { goBack } from "@/components/ui/goBack"
import { outOfReach } from "@/components/ui/overlays"
import TitledScreen from "@/components/ui/TitledScreen"
import { useAppDispatch } from "@/hooks/storeHooks"
import { useFrameSize } from "@/hooks/useFrameSize"
import { useWindowClass } from "@/hooks/useWindowClass"
import { deleteBib } from "@/reducers/bibsSlice"
import { bibToShow } from "@/reducers/wallSlice"
import theme from "@/theme"
import type { Bib } from "@/types"

const SIDEBAR_WIDTH = 260

interface Props {
  opened: Bib
  isJustAdded: boolean
  /** It was opened from elsewhere than the wall. */
  isAlone: boolean
}

/** Only the first values of its props count: from there on it leafs by itself. */
const BibDetail = ({ opened, isJustAdded, isAlone }: Props): ReactElement => {
  const dispatch = useAppDispatch()
  const { isShort, hasLargeText } = useWindowClass()
  const [frame, measureFrame] = useFrameSize()
  const [addedId] = useState(isJustAdded ? opened.id : null)
  const bibPages = useBibPages(opened, isAlone)
  const pager = usePager(bibPages)
  const flip = useFlip()
  useArrowKeys(pager.turn)
  const { bib, page, bibOn } = bibPages
  const showsAdded = bib.id === addedId

  const remove = async (): Promise<void> => {
    const neighbour = bibOn(page + 1) ?? bibOn(page - 1)
    if (!(await dispatch(deleteBib(bib.id)))) return
    if (page !== 0 && neighbour) dispatch(bibToShow({ raceId: neighbour.id, reason: "viewed" }))
    goBack()
  }

  return (
    <TitledScreen title={bib.name} right={<FavoriteButton bib={bib} />}>
      <View style={[styles.content, isShort && styles.sideBySide]}>
        <View onLayout={measureFrame} style={styles.frame}>
          {frame && <BibPager bibPages={bibPages} pager={pager} flip={flip} frame={frame} />}
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={isShort ? [styles.beside, hasLargeText && styles.wide] : styles.below}
          contentContainerStyle={styles.controls}
        >
          <PagerControls bibPages={bibPages} flip={flip} onTurn={pager.turn} />
          {/* It keeps its room on the other pages, so that they don't change size as they slide. */}
          {addedId && (
            <View {...outOfReach(!showsAdded)} style={[styles.addNext, !showsAdded && styles.hidden]}>
              <AddNextBib />
            </View>
          )}
          <WaitingChange raceId={bib.id} />
          <BibToolbar
            bib={bib}
            suggestsPhoto={!showsAdded}
            onChangePicture={() => flip.showsBack && flip.toggle()}
            onDelete={remove}
          />
        </ScrollView>
      </View>
    </TitledScreen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  frame: { flex: 1 },
  below: { flexGrow: 0, width: "100%", maxWidth: theme.contentWidth, maxHeight: "50%", alignSelf: "center" },
  beside: { flexGrow: 0, width: SIDEBAR_WIDTH },
  wide: { width: "36%" },
  controls: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 4 },
  addNext: { paddingHorizontal: 12, paddingBottom: 12 },
  hidden: { opacity: 0, pointerEvents: "none" },
})

export default BibDetail
