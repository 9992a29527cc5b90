import type { ReactElement } from "react"
import SourceChoices from "@/components/capture/SourceChoices"
import { usePhotoSources } from "@/components/capture/usePhotoSources"
import type { Bib } from "@/types"

interface Props {
  /** The bib whose photo is being replaced. Without one, a new bib is added. */
  bib?: Bib
  onClose: () => void
}

const SourceSheet = ({ bib, onClose }: Props): ReactElement => {
  const sources = usePhotoSources(bib ? { replacesRaceId: bib.id } : {}, onClose)
  return <SourceChoices title={bib ? "Replace photo" : "Add a bib"} sources={sources} onClose={onClose} />
}

export default SourceSheet
