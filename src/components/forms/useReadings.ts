import { useWatch } from "react-hook-form"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import type { RaceReadings } from "@/utils/race/raceForm"

/** How the form is understood, kept up to date as it is typed. */
export const useReadings = ({ form, read }: RaceFormState): RaceReadings => {
  useWatch({ control: form.control })
  return read(form.getValues())
}
