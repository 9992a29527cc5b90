import { useWatch } from "react-hook-form"
import type { RaceFormState } from "@/hooks/useRaceForm"
import type { RaceReadings } from "@/utils/raceForm"

/** How the form is understood, kept up to date as it is typed. */
export const useReadings = ({ form, read }: RaceFormState): RaceReadings => {
  useWatch({ control: form.control })
  return read(form.getValues())
}
