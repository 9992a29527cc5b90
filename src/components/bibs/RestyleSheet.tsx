import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import GeneratedBibPicture from "@/components/bibs/GeneratedBibPicture"
import { STYLE_LABELS } from "@/components/bibs/styleLabels"
import ChevronRow from "@/components/ui/ChevronRow"
import Sheet from "@/components/ui/Sheet"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { generatedContentOf } from "@/imaging/generatedBib"
import { replaceImage } from "@/reducers/bibsSlice"
import { selectUnit } from "@/reducers/selectors"
import { BIB_STYLES, type Bib, type BibStyle } from "@/types"

const RestyleSheet = ({ bib, onClose }: { bib: Bib; onClose: () => void }): ReactElement => {
  const dispatch = useAppDispatch()
  const unit = useAppSelector(selectUnit)

  const choose = (style: BibStyle): void => {
    onClose()
    if (style !== bib.front.style) void dispatch(replaceImage(bib.id, { kind: "GENERATED", style }))
  }

  return (
    <Sheet title="Change style" onClose={onClose}>
      {BIB_STYLES.map((style) => (
        <ChevronRow
          key={style}
          title={STYLE_LABELS[style]}
          detail={style === bib.front.style ? "Current style" : undefined}
          leading={<GeneratedBibPicture content={generatedContentOf(bib, style, unit)} longEdge={240} style={styles.sample} />}
          onPress={() => choose(style)}
        />
      ))}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  sample: { width: 80, height: 60 },
})

export default RestyleSheet
