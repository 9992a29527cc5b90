import { z } from "zod"
import { BIB_STYLES, type ShapeChoice } from "@/types"
import { DRAFT_SOURCES, type Draft } from "@/utils/drafts/draft"
import { typedSchema } from "@/utils/race/typedSchema"

/** The columns have types of their own, so they hold whatever becomes of the JSON in `draft`. */
export interface DraftRow {
  id: string
  replacesRaceId: string | null
  fileName: string | null
  previewFileName: string | null
  draft: unknown
}

const point = z.tuple([z.number(), z.number()])
const corners = z.tuple([point, point, point, point])

const choiceSchema: z.ZodType<ShapeChoice> = z.object({
  quarterTurns: z.int(),
  shape: z.union([
    z.object({ mode: z.literal("CORNERS"), corners }),
    z.object({
      mode: z.literal("TRACE"),
      outline: z.array(point),
      straightening: z.object({ isOn: z.boolean(), corners }).optional(),
    }),
  ]),
  isBrightened: z.boolean().optional(),
})

const orNothing = <T>(schema: z.ZodType<T>): z.ZodType<T | null> => schema.nullable().catch(null)

const photoSchema = z.object({
  width: z.number().positive().catch(1),
  height: z.number().positive().catch(1),
  placeInFrame: orNothing(z.object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() })),
  cutEdge: z.number().optional().catch(undefined),
})

const draftSchema = z.object({
  // A shot exists nowhere else, so it is the most careful guess.
  source: z.enum(DRAFT_SOURCES).catch("camera"),
  label: z.string().catch(""),
  batch: orNothing(z.object({ id: z.string(), number: z.int(), count: z.int() })),
  picked: orNothing(z.object({ uri: z.string(), fileSize: z.number().optional() })),
  photo: photoSchema.catch(() => photoSchema.parse({})),
  shape: orNothing(choiceSchema),
  style: orNothing(z.enum(BIB_STYLES)),
  typed: typedSchema,
  step: z.enum(["image", "form"]).catch("image"),
  isEdited: z.boolean().catch(true),
})

/** Never fails: what can't be read starts afresh, and the photo stays. */
export const readDraft = ({ id, replacesRaceId, fileName, previewFileName, draft }: DraftRow): Draft => {
  const read = draftSchema.safeParse(draft).data ?? draftSchema.parse({})
  const photo = fileName ? { ...read.photo, fileName, previewFileName: previewFileName ?? fileName } : null
  const style = photo ? null : (read.style ?? (read.source === "generated" ? "CLASSIC" : null))
  return { ...read, id, replacesRaceId, photo, style, step: read.shape || style ? read.step : "image" }
}
