import { useState, type ReactElement } from "react"
import BibPicture from "@/components/bibs/BibPicture"
import RaceForm from "@/components/forms/RaceForm"
import type { FormPhoto } from "@/components/forms/ZoomedPhoto"
import { goBack } from "@/components/ui/goBack"
import LeaveDialog from "@/components/ui/LeaveDialog"
import { useAppDispatch } from "@/hooks/storeHooks"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { editBib } from "@/reducers/bibsSlice"
import { bibToShow } from "@/reducers/wallSlice"
import type { Bib, RaceEntry } from "@/types"

const EditRace = ({ bib }: { bib: Bib }): ReactElement => {
  const dispatch = useAppDispatch()
  const [isChanged, setChanged] = useState(false)
  const [isSaving, setSaving] = useState(false)
  const guard = useLeaveGuard(isChanged || isSaving)

  const save = async (entry: RaceEntry): Promise<Bib | undefined> => {
    setSaving(true)
    const saved = await dispatch(editBib(bib.id, entry))
    if (!saved) setSaving(false)
    return saved
  }

  const leave = (): void => {
    dispatch(bibToShow({ raceId: bib.id, reason: "edited" }))
    guard.finish(goBack)
  }

  const photo: FormPhoto = {
    size: bib.front,
    draw: (size, isZoomable) => <BibPicture bib={bib} box={{ left: 0, top: 0, ...size }} isZoomable={isZoomable} />,
  }
  return (
    <>
      <RaceForm
        title="Edit race"
        preview={bib.front.style ?? photo}
        stored={bib}
        onChange={(_, differs) => setChanged(differs)}
        onSave={save}
        onSaved={leave}
      />
      {/* A save that has begun can't be discarded, so Back waits for it. */}
      {!isSaving && <LeaveDialog guard={guard} message="Your changes will be lost. The race stays as it was." />}
    </>
  )
}

export default EditRace
