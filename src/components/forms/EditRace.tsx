import type { ReactElement } from "react"
import BibPicture from "@/components/bibs/BibPicture"
import PreviewFrame from "@/components/forms/PreviewFrame"
import RaceForm from "@/components/forms/RaceForm"
import { goBack } from "@/components/ui/goBack"
import { useAppDispatch } from "@/hooks/storeHooks"
import { editBib } from "@/reducers/bibsSlice"
import type { Bib } from "@/types"

const EditRace = ({ bib }: { bib: Bib }): ReactElement => {
  const dispatch = useAppDispatch()
  const picture = (
    <PreviewFrame of={bib.front}>{(size) => <BibPicture bib={bib} box={{ left: 0, top: 0, ...size }} />}</PreviewFrame>
  )
  return (
    <RaceForm
      title="Edit race"
      preview={bib.front.style ?? picture}
      stored={bib}
      onSave={(entry) => dispatch(editBib(bib.id, entry))}
      onSaved={goBack}
    />
  )
}

export default EditRace
