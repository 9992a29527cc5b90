import { useDeferredValue, useEffect, useEffectEvent, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import BibPage from "@/components/bibs/BibPage"
import { pageLayout } from "@/components/bibs/pageLayout"
import { useCaptionHeight } from "@/components/bibs/RaceCaption"
import type { Flip } from "@/components/bibs/useFlip"
import type { BibPages } from "@/components/bibs/useBibPages"
import type { Pager } from "@/components/bibs/usePager"
import { usePagerGesture } from "@/components/bibs/usePagerGesture"
import { useZoom } from "@/components/bibs/useZoom"
import DragSurface from "@/components/ui/DragSurface"
import type { Size } from "@/types"

const PAGES_EACH_SIDE = 2
const NEARBY = Array.from({ length: 2 * PAGES_EACH_SIDE + 1 }, (_, index) => index - PAGES_EACH_SIDE)

interface Props {
  bibPages: BibPages
  pager: Pager
  flip: Flip
  frame: Size
}

/** The bib in view between its neighbours. Pages are added while it stands still, so a swipe finds them drawn. */
const BibPager = ({ bibPages, pager, flip, frame }: Props): ReactElement => {
  const { bib, page, restingPage, bibOn } = bibPages
  const { showsBack } = flip
  const zoom = useZoom()
  const gesture = usePagerGesture(pager, zoom, pageLayout(bib.front, frame, useCaptionHeight()), showsBack)
  // The bib that was opened is drawn first, by itself.
  const hasNeighbours = useDeferredValue(true, false)

  const resetZoom = useEffectEvent(zoom.reset)
  useEffect(() => resetZoom(), [page, showsBack, frame, bib.front.thumbnailFileName])

  const pageAt = (step: number): ReactElement | null => {
    const number = page + step
    const shown = bibOn(number)
    const fromRest = Math.abs(number - restingPage)
    const isWanted = hasNeighbours ? Math.abs(step) <= 1 || fromRest <= PAGES_EACH_SIDE : step === 0
    if (!shown || !isWanted) return null
    return (
      <BibPage
        key={shown.id}
        bib={shown}
        page={number}
        frame={frame}
        zoom={zoom.values}
        position={pager.position}
        degrees={flip.degrees}
        showsBack={showsBack}
        hasBack={flip.hasFlipped}
        isInView={step === 0}
        loadsFullImage={step === 0 || fromRest <= 1}
        onPress={flip.toggle}
      />
    )
  }

  return (
    <DragSurface testID="bib-pager" gesture={gesture} style={styles.pager}>
      {NEARBY.map(pageAt)}
    </DragSurface>
  )
}

const styles = StyleSheet.create({
  pager: { position: "absolute", inset: 0, overflow: "hidden" },
})

export default BibPager
