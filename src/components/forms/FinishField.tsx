import type { ReactElement } from "react"
import RaceField from "@/components/forms/RaceField"
import { DISTANCE_VALUES, useReadings } from "@/components/forms/useReadings"
import { useAppSelector } from "@/hooks/storeHooks"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import { selectUnit } from "@/reducers/selectors"
import { DIGITS_HINT } from "@/utils/parse/typedDuration"
import { durationText, paceText } from "@/utils/race/durations"

const FinishField = ({ race }: { race: RaceFormState }): ReactElement => {
  const unit = useAppSelector(selectUnit)
  const {
    finishSeconds: { value: seconds },
    distanceMeters: { value: meters },
  } = useReadings(race, ["finishSeconds", ...DISTANCE_VALUES])
  const understood = seconds && [durationText(seconds), meters && paceText(seconds, meters, unit)].filter(Boolean).join(" · ")
  return <RaceField race={race} name="finishSeconds" next="placement" note={understood || DIGITS_HINT} />
}

export default FinishField
