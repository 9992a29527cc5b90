import { router } from "expo-router"
import { useState, type ReactElement } from "react"
import { STYLE_LABELS } from "@/components/bibs/styleLabels"
import DateField from "@/components/forms/DateField"
import DistanceFields from "@/components/forms/DistanceFields"
import FormScreen from "@/components/forms/FormScreen"
import LiveGeneratedBib from "@/components/forms/LiveGeneratedBib"
import RaceField from "@/components/forms/RaceField"
import LeaveDialog from "@/components/ui/LeaveDialog"
import Panel from "@/components/ui/Panel"
import Segments from "@/components/ui/Segments"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useDraftOwner } from "@/components/capture/useDraftOwner"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { useRaceForm } from "@/components/forms/useRaceForm"
import { imageChosen, typedKept } from "@/reducers/draftSlice"
import { BIB_STYLES, type BibStyle } from "@/types"
import { raceFormValues } from "@/utils/race/raceForm"

const BibGenerator = (): ReactElement => {
  const dispatch = useAppDispatch()
  const { unit, lastRunnerId } = useAppSelector((state) => state.settings)
  const [style, setStyle] = useState<BibStyle>("CLASSIC")
  const race = useRaceForm(raceFormValues(undefined, unit, lastRunnerId))
  const guard = useLeaveGuard(race.form.formState.isDirty)
  useDraftOwner()

  // Whatever is missing or wrong is asked for on the race form, which gets the text as typed.
  const goOn = (): void => {
    dispatch(imageChosen({ kind: "GENERATED", style }))
    dispatch(typedKept(race.form.getValues()))
    router.navigate("/new-race")
  }

  return (
    <FormScreen title="Generate a bib" submitLabel="Continue" onSubmit={goOn}>
      <LiveGeneratedBib race={race} style={style} />
      <Segments options={BIB_STYLES} labels={STYLE_LABELS} chosen={style} onChoose={setStyle} />
      <Panel>
        <RaceField race={race} name="name" next="bibNumber" />
        <RaceField race={race} name="bibNumber" next="date" />
        <DateField race={race} />
        <DistanceFields race={race} />
      </Panel>
      <LeaveDialog guard={guard} message="What you typed will be lost." />
    </FormScreen>
  )
}

export default BibGenerator
