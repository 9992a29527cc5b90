import { useWatch } from "react-hook-form"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import { readRaceFields, type RaceFormValues, type RaceReadings } from "@/utils/race/raceForm"

/** How the form is understood, read again whenever one of the named values changes. */
export const useReadings = ({ form, context }: RaceFormState, names: readonly (keyof RaceFormValues)[]): RaceReadings => {
  useWatch({ control: form.control, name: names })
  return readRaceFields(form.getValues(), context)
}

export const DISTANCE_VALUES = ["distanceCategory", "distanceMeters", "distanceUnit"] as const
