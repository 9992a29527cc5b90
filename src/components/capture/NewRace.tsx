import { router } from "expo-router"
import { usePreventRemove } from "expo-router/react-navigation"
import { useState, type ReactElement } from "react"
import { useCut } from "@/components/capture/useCut"
import { useDraftTyping } from "@/components/capture/useDraftTyping"
import { useLookAhead } from "@/components/capture/useLookAhead"
import CutPicture from "@/components/forms/CutPicture"
import RaceForm from "@/components/forms/RaceForm"
import type { FormPhoto } from "@/components/forms/ZoomedPhoto"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useBrowserExits } from "@/hooks/useBrowserExits"
import { saveAsBib } from "@/reducers/draftThunks"
import { bibToShow } from "@/reducers/wallSlice"
import type { Bib, RaceEntry } from "@/types"
import type { Draft } from "@/utils/drafts/draft"

/** The race form, on a draft. Back loses nothing: it leads to the draft's first screen. */
const NewRace = ({ draft }: { draft: Draft }): ReactElement => {
  const dispatch = useAppDispatch()
  const { id, photo, style } = draft
  const [isSaving, setSaving] = useState(false)
  const areStored = useAppSelector((state) => state.drafts.areStored)
  usePreventRemove(isSaving, () => undefined)
  useBrowserExits(isSaving || !areStored, areStored)
  useLookAhead()
  const typing = useDraftTyping(id, "form")

  const cut = useCut(draft)
  const picture: FormPhoto = {
    size: cut?.image ?? photo ?? { width: 1, height: 1 },
    draw: (size, isZoomable) => cut && <CutPicture image={isZoomable ? cut.image : cut.thumbnail} size={size} />,
  }

  const save = async (entry: RaceEntry): Promise<Bib | undefined> => {
    setSaving(true)
    return dispatch(saveAsBib(id, entry)).finally(() => setSaving(false))
  }

  // The finished flow leaves the stack, so Back from the new bib goes to the wall.
  const showBib = ({ id: raceId }: Bib): void => {
    dispatch(bibToShow({ raceId, reason: "added" }))
    router.dismissAll()
    router.push({ pathname: "/bib/[raceId]", params: { raceId, added: "1" } })
  }

  return (
    <RaceForm
      title="Race details"
      preview={style ?? picture}
      typed={draft.typed}
      onChange={typing.put}
      onSave={save}
      onSaved={showBib}
      onReshape={router.back}
    />
  )
}

export default NewRace
