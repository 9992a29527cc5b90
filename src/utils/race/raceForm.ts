import type { CourseType, DistanceCategory, Race, RaceDetails, RaceEntry, Unit } from "@/types"
import { readCount, splitPlacement } from "@/utils/parse/typedCount"
import { editableDate, readDate } from "@/utils/parse/typedDate"
import { readDistance } from "@/utils/parse/typedDistance"
import { readDuration, type DurationReading } from "@/utils/parse/typedDuration"
import { checked, readText, type Reading } from "@/utils/parse/typedText"
import { editableDistance, PRESET_METERS } from "@/utils/race/distances"
import { durationText } from "@/utils/race/durations"
import type { RaceDate } from "@/utils/race/raceDates"
import { PLACEMENT_OUTSIDE_FIELD, placementFitsField, raceFieldSchemas as schemas } from "@/utils/race/recordSchemas"
import { hasVisibleText } from "@/utils/race/repairText"

/** The race form as it is typed. Plain JSON, since a draft stores it. */
export interface RaceFormValues {
  /** Null until the first runner exists. */
  runnerId: string | null
  name: string
  date: string
  location: string
  /** The location that came with a suggested name, and goes with it. */
  suggestedLocation: string | null
  /** Null while nothing says how far the race was. */
  distanceCategory: DistanceCategory | null
  distanceMeters: string
  distanceUnit: Unit
  courseType: CourseType
  /** Until they are picked, the distance and the course follow the name. */
  isDistancePicked: boolean
  isCoursePicked: boolean
  /** A unit that only came with a name isn't remembered for the next race. */
  isUnitPicked: boolean
  finishSeconds: string
  placement: string
  fieldSize: string
  bibNumber: string
  notes: string
  resultsUrl: string
}

export type RaceReadings = { [Field in keyof RaceDetails]: Reading<RaceDetails[Field]> } & {
  finishSeconds: Pick<DurationReading, "doubt">
}

export interface RaceFormContext {
  today: string
  /** The race being edited. What the form shows of it and nobody touched stays exactly as stored. */
  stored?: Race
}

export const raceFormValues = (race: Race | undefined, unit: Unit, lastRunnerId: string | null): RaceFormValues => ({
  runnerId: race?.runnerId ?? lastRunnerId,
  name: race?.name ?? "",
  date: race ? editableDate(race) : "",
  location: race?.location ?? "",
  suggestedLocation: null,
  distanceCategory: race?.distanceCategory ?? null,
  distanceMeters: race?.distanceCategory === "CUSTOM" ? editableDistance(race.distanceMeters, unit) : "",
  distanceUnit: unit,
  courseType: race?.courseType ?? "ROAD",
  isDistancePicked: Boolean(race),
  isCoursePicked: Boolean(race),
  isUnitPicked: false,
  finishSeconds: race?.finishSeconds ? durationText(race.finishSeconds) : "",
  placement: String(race?.placement ?? ""),
  fieldSize: String(race?.fieldSize ?? ""),
  bibNumber: race?.bibNumber ?? "",
  notes: race?.notes ?? "",
  resultsUrl: race?.resultsUrl ?? "",
})

export const showsStoredDistance = (values: RaceFormValues, stored: Race | undefined): stored is Race =>
  stored?.distanceCategory === "CUSTOM" && values.distanceMeters === editableDistance(stored.distanceMeters, values.distanceUnit)

const NO_DISTANCE = { problem: "Choose a distance" }

const optional = <T>(typed: string, read: (typed: string) => Reading<T>): Reading<T | null> =>
  hasVisibleText(typed) ? read(typed) : { value: null }

const readMeters = (values: RaceFormValues, stored: Race | undefined): Reading<number> => {
  if (!values.distanceCategory) return NO_DISTANCE
  if (values.distanceCategory !== "CUSTOM") return { value: PRESET_METERS[values.distanceCategory] }
  return showsStoredDistance(values, stored)
    ? { value: stored.distanceMeters }
    : readDistance(values.distanceMeters, values.distanceUnit)
}

const readRaceDate = (typed: string, { today, stored }: RaceFormContext): Reading<RaceDate> => {
  if (!hasVisibleText(typed)) return { problem: "Date is required" }
  return stored && typed === editableDate(stored) ? { value: stored } : readDate(typed, today)
}

const readFinish = (
  values: RaceFormValues,
  meters: number | undefined,
  stored: Race | undefined,
): RaceReadings["finishSeconds"] => {
  const reading = checked(
    optional<number>(values.finishSeconds, (text) => readDuration(text, meters, !values.isDistancePicked)),
    schemas.finishSeconds,
  )
  // A time that was saved for this distance isn't questioned again.
  const isAsStored = stored && reading.value === stored.finishSeconds && meters === stored.distanceMeters
  return isAsStored ? { value: stored.finishSeconds } : reading
}

const readPlacing = (values: RaceFormValues): Pick<RaceReadings, "placement" | "fieldSize"> => {
  const [placeText, sizeText = ""] = splitPlacement(values.placement)
  const placement = checked(optional(placeText, readCount), schemas.placement)
  const [sizeAfterPlace, ownSize] = [sizeText, values.fieldSize].map((text) =>
    checked(optional(text, readCount), schemas.fieldSize),
  )
  const fieldSize = ownSize.value === null && sizeAfterPlace.value ? sizeAfterPlace : ownSize
  if (sizeAfterPlace.problem) return { placement: sizeAfterPlace, fieldSize }
  if (sizeAfterPlace.value && ownSize.value && sizeAfterPlace.value !== ownSize.value) {
    return { placement, fieldSize: { problem: `Placement gives another field size, ${sizeAfterPlace.value}` } }
  }
  const fitsField = placementFitsField({ placement: placement.value, fieldSize: fieldSize.value })
  return { placement: fitsField ? placement : { problem: PLACEMENT_OUTSIDE_FIELD }, fieldSize }
}

/** How each field is understood. */
export const readRaceFields = (values: RaceFormValues, context: RaceFormContext): RaceReadings => {
  const date = readRaceDate(values.date, context)
  const distanceMeters = checked(readMeters(values, context.stored), schemas.distanceMeters)
  return {
    name: checked(readText(values.name), schemas.name),
    date: date.value ? { value: date.value.date } : date,
    datePrecision: { value: date.value?.datePrecision ?? "DAY" },
    distanceCategory: values.distanceCategory ? { value: values.distanceCategory } : NO_DISTANCE,
    distanceMeters,
    courseType: { value: values.courseType },
    finishSeconds: readFinish(values, distanceMeters.value, context.stored),
    ...readPlacing(values),
    location: checked(optional(values.location, readText), schemas.location),
    bibNumber: checked(optional(values.bibNumber, readText), schemas.bibNumber),
    notes: checked(optional(values.notes, readText), schemas.notes),
    resultsUrl: checked(optional(values.resultsUrl, readText), schemas.resultsUrl),
  }
}

/** What there is to save, once every field is understood. */
export const entryOf = (values: RaceFormValues, context: RaceFormContext): RaceEntry | undefined => {
  const fields = Object.entries(readRaceFields(values, context))
  if (fields.some(([, reading]) => reading.problem)) return undefined
  const hasNewCustomDistance = values.distanceCategory === "CUSTOM" && !showsStoredDistance(values, context.stored)
  return {
    details: Object.fromEntries(fields.map(([field, reading]) => [field, reading.value])) as unknown as RaceDetails,
    runnerId: values.runnerId,
    ...(hasNewCustomDistance && values.isUnitPicked && { distanceUnit: values.distanceUnit }),
  }
}
