import type { z } from "zod"
import type { CourseType, DistanceCategory, Race, RaceDetails, Unit } from "@/types"
import { editableDistance, PRESET_METERS, readDistance } from "@/utils/race/distances"
import { durationText, readDuration } from "@/utils/race/durations"
import { PLACEMENT_OUTSIDE_FIELD, placementFitsField, raceFieldSchemas } from "@/utils/race/recordSchemas"
import { readDay, type DayHabits } from "@/utils/parse/typedDay"
import { readCount, type Reading } from "@/utils/parse/typedText"

/** The race form as it is typed. */
export interface RaceFormValues {
  /** Null until the first runner exists. */
  runnerId: string | null
  name: string
  date: string
  location: string
  distanceCategory: DistanceCategory
  distanceMeters: string
  distanceUnit: Unit
  courseType: CourseType
  finishSeconds: string
  placement: string
  fieldSize: string
  bibNumber: string
  notes: string
  resultsUrl: string
}

export type RaceReadings = { [Field in keyof RaceDetails]: Reading<RaceDetails[Field]> }

export interface RaceFormContext {
  today: string
  dayHabits: DayHabits
  /** The race being edited. What the form shows of it and nobody touched stays exactly as stored. */
  stored?: Race
}

export const raceFormValues = (race: Race | undefined, unit: Unit, lastRunnerId: string | null): RaceFormValues => ({
  runnerId: race?.runnerId ?? lastRunnerId,
  name: race?.name ?? "",
  date: race?.date ?? "",
  location: race?.location ?? "",
  distanceCategory: race?.distanceCategory ?? "10K",
  distanceMeters: race?.distanceCategory === "CUSTOM" ? editableDistance(race.distanceMeters, unit) : "",
  distanceUnit: unit,
  courseType: race?.courseType ?? "ROAD",
  finishSeconds: race?.finishSeconds ? durationText(race.finishSeconds) : "",
  placement: String(race?.placement ?? ""),
  fieldSize: String(race?.fieldSize ?? ""),
  bibNumber: race?.bibNumber ?? "",
  notes: race?.notes ?? "",
  resultsUrl: race?.resultsUrl ?? "",
})

export const showsStoredDistance = (values: RaceFormValues, stored: Race | undefined): stored is Race =>
  stored?.distanceCategory === "CUSTOM" && values.distanceMeters === editableDistance(stored.distanceMeters, values.distanceUnit)

const held = <T>(reading: Reading<T>, rule: z.ZodType<T>): Reading<T> => {
  if (reading.problem) return reading
  const { error } = rule.safeParse(reading.value)
  return error ? { problem: error.issues[0].message } : reading
}

const asText = (typed: string): Reading<string> => ({ value: typed.trim() })

const optional = <T>(typed: string, read: (typed: string) => Reading<T>): Reading<T | null> =>
  typed.trim() ? read(typed) : { value: null }

const readMeters = (values: RaceFormValues, stored: Race | undefined): Reading<number> => {
  if (values.distanceCategory !== "CUSTOM") return { value: PRESET_METERS[values.distanceCategory] }
  return showsStoredDistance(values, stored)
    ? { value: stored.distanceMeters }
    : readDistance(values.distanceMeters, values.distanceUnit)
}

const readRaceDay = (typed: string, { today, dayHabits, stored }: RaceFormContext): Reading<string> => {
  if (!typed.trim()) return { problem: "Date is required" }
  return typed === stored?.date ? { value: typed } : readDay(typed, today, dayHabits)
}

/** How each field is understood. */
export const readRaceFields = (values: RaceFormValues, context: RaceFormContext): RaceReadings => {
  const rules = raceFieldSchemas
  const distanceMeters = held(readMeters(values, context.stored), rules.distanceMeters)
  const placement = held(optional(values.placement, readCount), rules.placement)
  const fieldSize = held(optional(values.fieldSize, readCount), rules.fieldSize)
  const fitsField = placementFitsField({ placement: placement.value, fieldSize: fieldSize.value })
  return {
    name: held(asText(values.name), rules.name),
    date: held(readRaceDay(values.date, context), rules.date),
    datePrecision: { value: context.stored?.datePrecision ?? "DAY" },
    distanceCategory: { value: values.distanceCategory },
    distanceMeters,
    courseType: { value: values.courseType },
    finishSeconds: held(
      optional(values.finishSeconds, (typed) => readDuration(typed, distanceMeters.value)),
      rules.finishSeconds,
    ),
    placement: fitsField ? placement : { problem: PLACEMENT_OUTSIDE_FIELD },
    fieldSize,
    location: held(optional(values.location, asText), rules.location),
    bibNumber: held(optional(values.bibNumber, asText), rules.bibNumber),
    notes: held(optional(values.notes, asText), rules.notes),
    resultsUrl: held(optional(values.resultsUrl, asText), rules.resultsUrl),
  }
}

/** The race, once every field is understood. */
export const detailsOf = (readings: RaceReadings): RaceDetails | undefined => {
  const fields = Object.entries(readings)
  if (fields.some(([, reading]) => reading.problem)) return undefined
  return Object.fromEntries(fields.map(([field, reading]) => [field, reading.value])) as unknown as RaceDetails
}
