import { useState, type ReactElement } from "react"
import GeneratedBibPicture from "@/components/bibs/GeneratedBibPicture"
import NamePlate from "@/components/bibs/NamePlate"
import StoredImage from "@/components/bibs/StoredImage"
import { useAppSelector } from "@/hooks/storeHooks"
import { generatedContentOf } from "@/imaging/generatedBib"
import { selectUnit } from "@/reducers/selectors"
import type { Bib, Box } from "@/types"

interface Props {
  bib: Bib
  box: Box
  /** Keeps every stored pixel, where otherwise it is drawn no larger than it shows. */
  isZoomable?: boolean
  onLoad?: () => void
}

/** A stored bib at full size. Where its image is missing the thumbnail stands in, and then the race's name. */
const BibPicture = ({ bib, box, isZoomable, onLoad }: Props): ReactElement => {
  const unit = useAppSelector(selectUnit)
  const [failed, setFailed] = useState<string[]>([])
  const { style, fileName, thumbnailFileName } = bib.front
  if (style)
    return (
      <GeneratedBibPicture
        content={generatedContentOf(bib, style, unit)}
        longEdge={isZoomable ? bib.front.width : undefined}
        onLoad={onLoad}
        style={{ position: "absolute", ...box }}
      />
    )

  const shown = [fileName, thumbnailFileName].find((name) => name && !failed.includes(name))
  return shown ? (
    <StoredImage
      fileName={shown}
      box={box}
      isZoomable={isZoomable}
      onLoad={onLoad}
      onFail={() => setFailed([...failed, shown])}
    />
  ) : (
    <NamePlate name={bib.name} box={box} />
  )
}

export default BibPicture
