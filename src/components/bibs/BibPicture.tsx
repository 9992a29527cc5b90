import { useState, type ReactElement } from "react"
import GeneratedBibPicture from "@/components/bibs/GeneratedBibPicture"
import NamePlate from "@/components/bibs/NamePlate"
import StoredImage from "@/components/bibs/StoredImage"
import { useAppSelector } from "@/hooks/storeHooks"
import { generatedContentOf } from "@/imaging/generatedBib"
import { selectUnit } from "@/reducers/selectors"
import type { Bib, Box } from "@/types"

const LARGE_GENERATED_EDGE = 1200

/** A stored bib at full size. Where its image is missing the thumbnail stands in, and then the race's name. */
const BibPicture = ({ bib, box }: { bib: Bib; box: Box }): ReactElement => {
  const unit = useAppSelector(selectUnit)
  const [failed, setFailed] = useState<string[]>([])
  const { style, fileName, thumbnailFileName } = bib.front
  if (style)
    return (
      <GeneratedBibPicture
        content={generatedContentOf(bib, style, unit)}
        longEdge={LARGE_GENERATED_EDGE}
        style={{ position: "absolute", ...box }}
      />
    )

  const shown = [fileName, thumbnailFileName].find((name) => name && !failed.includes(name))
  return shown ? (
    <StoredImage fileName={shown} box={box} onFail={() => setFailed([...failed, shown])} />
  ) : (
    <NamePlate name={bib.name} box={box} />
  )
}

export default BibPicture
