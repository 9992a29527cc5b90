import { useMemo } from "react"
import { useForm, type FieldErrors, type ResolverResult, type UseFormReturn } from "react-hook-form"
import type { Race, RaceEntry } from "@/types"
import { localDay } from "@/utils/race/days"
import { detailsOf, readRaceFields, type RaceFormValues, type RaceReadings } from "@/utils/race/raceForm"
import { dayHabitsOf, type DayHabits } from "@/utils/parse/typedDay"

export interface RaceFormState {
  form: UseFormReturn<RaceFormValues, unknown, RaceEntry>
  /** How the values, as they stand, are understood. */
  read: (values: RaceFormValues) => RaceReadings
  dayHabits: DayHabits
  stored: Race | undefined
}

const errorsOf = (readings: RaceReadings): FieldErrors<RaceFormValues> =>
  Object.fromEntries(
    Object.entries(readings).flatMap(([field, { problem }]) => (problem ? [[field, { type: "rule", message: problem }]] : [])),
  )

export const useRaceForm = (defaultValues: RaceFormValues, stored?: Race): RaceFormState => {
  const dayHabits = useMemo(() => dayHabitsOf(), [])
  const read = (values: RaceFormValues): RaceReadings => readRaceFields(values, { today: localDay(), dayHabits, stored })

  const form = useForm<RaceFormValues, unknown, RaceEntry>({
    defaultValues,
    mode: "onTouched",
    resolver: (values): ResolverResult<RaceFormValues, RaceEntry> => {
      const readings = read(values)
      const details = detailsOf(readings)
      return details ? { values: { details, runnerId: values.runnerId }, errors: {} } : { values: {}, errors: errorsOf(readings) }
    },
  })
  return { form, read, dayHabits, stored }
}
