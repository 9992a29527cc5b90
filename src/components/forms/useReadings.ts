import { useWatch } from "react-hook-form"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import { readRaceFields, type RaceReadings } from "@/utils/race/raceForm"

/** How the form is understood, kept up to date as it is typed. */
export const useReadings = ({ form, context }: RaceFormState): RaceReadings => {
  useWatch({ control: form.control })
  return readRaceFields(form.getValues(), context)
}
