import { router } from "expo-router"
import { useState, type ReactElement } from "react"
import { STYLE_LABELS } from "@/components/bibs/styleLabels"
import DateField from "@/components/forms/DateField"
import DistanceFields from "@/components/forms/DistanceFields"
import FormPage from "@/components/forms/FormPage"
import LiveFace from "@/components/forms/LiveFace"
import RaceField from "@/components/forms/RaceField"
import LeavePrompt from "@/components/ui/LeavePrompt"
import Panel from "@/components/ui/Panel"
import Segments from "@/components/ui/Segments"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useDraftOwner } from "@/hooks/useDraftOwner"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { useRaceForm } from "@/hooks/useRaceForm"
import { artworkChosen, typedKept } from "@/reducers/draftSlice"
import { BIB_STYLES, type BibStyle } from "@/types"
import { raceFormValues } from "@/utils/raceForm"

const BibGenerator = (): ReactElement => {
  const dispatch = useAppDispatch()
  const { unit, lastRunnerId } = useAppSelector((state) => state.settings)
  const [style, setStyle] = useState<BibStyle>("CLASSIC")
  const race = useRaceForm(raceFormValues(undefined, unit, lastRunnerId))
  const guard = useLeaveGuard(race.form.formState.isDirty)
  useDraftOwner()

  // Whatever is missing or wrong is asked for on the race form, which gets the text as typed.
  const goOn = (): void => {
    dispatch(artworkChosen({ kind: "GENERATED", style }))
    dispatch(typedKept(race.form.getValues()))
    router.navigate("/new-race")
  }

  return (
    <FormPage title="Generate a bib" submitLabel="Continue" onSubmit={goOn}>
      <LiveFace race={race} style={style} />
      <Segments options={BIB_STYLES} labels={STYLE_LABELS} chosen={style} onChoose={setStyle} />
      <Panel>
        <RaceField race={race} name="name" next="bibNumber" />
        <RaceField race={race} name="bibNumber" next="date" />
        <DateField race={race} />
        <DistanceFields race={race} />
      </Panel>
      <LeavePrompt guard={guard} message="What you typed will be lost." />
    </FormPage>
  )
}

export default BibGenerator
