import { z } from "zod"
import { COURSE_TYPES, DISTANCE_CATEGORIES, UNITS } from "@/types"
import type { RaceFormValues } from "@/utils/race/raceForm"

const VALUE_SCHEMAS: { [Name in keyof RaceFormValues]: z.ZodType<RaceFormValues[Name]> } = {
  runnerId: z.string().nullable(),
  name: z.string(),
  date: z.string(),
  location: z.string(),
  suggestedLocation: z.string().nullable(),
  distanceCategory: z.enum(DISTANCE_CATEGORIES).nullable(),
  distanceMeters: z.string(),
  distanceUnit: z.enum(UNITS),
  courseType: z.enum(COURSE_TYPES),
  isDistancePicked: z.boolean(),
  isUnitPicked: z.boolean(),
  isCoursePicked: z.boolean(),
  finishSeconds: z.string(),
  placement: z.string(),
  fieldSize: z.string(),
  bibNumber: z.string(),
  notes: z.string(),
  resultsUrl: z.string(),
}

/** What a stored draft holds of the form. A value that isn't sound is left out, and the rest is kept. */
export const typedSchema = z
  .record(z.string(), z.unknown())
  .catch({})
  .transform((stored): Partial<RaceFormValues> => {
    const sound = Object.entries(VALUE_SCHEMAS).filter(([name, schema]) => schema.safeParse(stored[name]).success)
    return Object.fromEntries(sound.map(([name]) => [name, stored[name]]))
  })
