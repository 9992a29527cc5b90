import { z } from "zod"
import { COURSE_TYPES, DATE_PRECISIONS, DISTANCE_CATEGORIES, type Race, type RaceDetails, type Runner } from "@/types"
import { MOST_METERS, PRESET_METERS } from "@/utils/race/distances"
import { wholeText } from "@/utils/numbers"

// The schemas of stored values. Forms and backups both answer to them.
export const LONGEST = { runnerName: 40, raceName: 80, location: 200, bibNumber: 40, notes: 2000, resultsUrl: 2000 } as const
const MOST_SECONDS = 99 * 3600 + 59 * 60 + 59
const MOST_FINISHERS = 99_999_999

const text = (label: string, longest: number): z.ZodString =>
  z
    .string()
    .refine(
      (value) => value.length <= longest || [...value].length <= longest,
      `${label} can have at most ${wholeText(longest)} characters`,
    )
    .refine((value) => !value.includes("\0"), `${label} has a character that can't be stored`)

const requiredText = (label: string, longest: number): z.ZodString =>
  text(label, longest).refine((value) => value.trim() !== "", `${label} is required`)

export const orNull = <T>(schema: z.ZodType<T>): z.ZodType<T | null> => schema.nullish().transform((value) => value ?? null)

const count = (label: string): z.ZodNumber =>
  z
    .number()
    .min(1, `${label} must be 1 or more`)
    .max(MOST_FINISHERS, `${label} can be at most ${wholeText(MOST_FINISHERS)}`)
    .int()

export const idSchema = z.guid()

// One spelling, so that moments sort as text.
export const momentSchema = z.iso.datetime({ offset: true }).transform((moment) => new Date(moment).toISOString())

export const raceFieldSchemas = {
  name: requiredText("Race name", LONGEST.raceName),
  date: z.iso.date("The date isn't a real day"),
  datePrecision: orNull(z.enum(DATE_PRECISIONS)).transform((precision) => precision ?? "DAY"),
  location: orNull(text("Location", LONGEST.location)),
  distanceMeters: z
    .number()
    .positive("Distance must be more than 0")
    .max(MOST_METERS, "Distance can be at most 500 km (310.6 mi)"),
  distanceCategory: z.enum(DISTANCE_CATEGORIES),
  courseType: z.enum(COURSE_TYPES),
  finishSeconds: orNull(
    z.number().min(1, "Finish time must be at least 1 second").max(MOST_SECONDS, "Finish time can be at most 99:59:59").int(),
  ),
  placement: orNull(count("Placement")),
  fieldSize: orNull(count("Field size")),
  bibNumber: orNull(text("Bib number", LONGEST.bibNumber)),
  notes: orNull(text("Notes", LONGEST.notes)),
  resultsUrl: orNull(
    text("The results link", LONGEST.resultsUrl)
      .regex(/^https?:\/\//i, "The results link must start with http:// or https://")
      .regex(/^\w+:\/\/[^\s/?#]+([/?#]|$)/, "The results link needs a web address, without spaces, after http:// or https://"),
  ),
}

export const PLACEMENT_OUTSIDE_FIELD = "Placement can't be higher than the field size"

export const placementFitsField = ({ placement, fieldSize }: Partial<Pick<RaceDetails, "placement" | "fieldSize">>): boolean =>
  !placement || !fieldSize || placement <= fieldSize

export const raceSchema: z.ZodType<Race> = z
  .object({
    id: idSchema,
    runnerId: idSchema,
    ...raceFieldSchemas,
    isFavorite: z.boolean(),
    createdAt: momentSchema,
    updatedAt: momentSchema,
  })
  .refine(placementFitsField, { path: ["placement"], error: PLACEMENT_OUTSIDE_FIELD })
  .refine(
    ({ distanceCategory, distanceMeters }) => distanceCategory === "CUSTOM" || distanceMeters === PRESET_METERS[distanceCategory],
    { path: ["distanceMeters"], error: "The distance doesn't match its preset" },
  )

export const FIRST_RUNNER_NAME = "Me"

export const runnerNameSchema = requiredText("Name", LONGEST.runnerName)

export const runnerSchema: z.ZodType<Runner> = z.object({
  id: idSchema,
  name: runnerNameSchema,
  color: z.string().regex(/^#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})$/i, "A colour must be a hex code"),
  createdAt: momentSchema,
})
