import { router } from "expo-router"
import { useEffect, useEffectEvent, type ReactElement } from "react"
import { STYLE_LABELS } from "@/components/bibs/styleLabels"
import { useDraftExit } from "@/components/capture/useDraftExit"
import { useDraftTyping } from "@/components/capture/useDraftTyping"
import DateField from "@/components/forms/DateField"
import DistanceFields from "@/components/forms/DistanceFields"
import FormScreen from "@/components/forms/FormScreen"
import LiveGeneratedBib from "@/components/forms/LiveGeneratedBib"
import NameField from "@/components/forms/NameField"
import RaceField from "@/components/forms/RaceField"
import Panel from "@/components/ui/Panel"
import Segments from "@/components/ui/Segments"
import { useAppDispatch } from "@/hooks/storeHooks"
import { useRaceForm } from "@/components/forms/useRaceForm"
import { changeDraft, editDraft } from "@/reducers/draftThunks"
import { BIB_STYLES } from "@/types"
import type { Draft } from "@/utils/drafts/draft"

/** The first screen of a generated bib's draft. */
const BibGenerator = ({ draft }: { draft: Draft }): ReactElement => {
  const dispatch = useAppDispatch()
  const { id } = draft
  const typing = useDraftTyping(id, "image")
  const race = useRaceForm(draft.typed, undefined, typing.put)
  const style = draft.style ?? "CLASSIC"
  const exit = useDraftExit(draft)

  // The race form works on the same draft while it covers this screen, and may write its last keys only as it leaves.
  const catchUp = useEffectEvent(() => {
    if (draft.typed !== typing.lastPassed()) race.form.reset({ ...race.form.getValues(), ...draft.typed })
  })
  useEffect(() => catchUp(), [draft.typed])

  // Whatever is missing or wrong is asked for on the race form, which gets the text as typed.
  const goOn = (): void => {
    typing.flush()
    void dispatch(changeDraft(id, { step: "form" }))
    router.navigate("/new-race")
  }

  return (
    <FormScreen title="Generate a bib" submitLabel="Continue" onSubmit={goOn} scroll={race.scroll}>
      <LiveGeneratedBib race={race} style={style} />
      <Segments
        options={BIB_STYLES}
        labels={STYLE_LABELS}
        chosen={style}
        onChoose={(chosen) => void dispatch(editDraft(id, { style: chosen }))}
      />
      <Panel>
        <NameField race={race} next="bibNumber" />
        <RaceField race={race} name="bibNumber" next="date" />
        <DateField race={race} />
        <DistanceFields race={race} />
      </Panel>
      {exit.question}
    </FormScreen>
  )
}

export default BibGenerator
