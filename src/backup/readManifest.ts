import { z } from "zod"
import { LIMITS } from "@/backup/limits"
import { FORMAT, FORMAT_VERSION, imageSchema, type Manifest } from "@/backup/manifest"
import { mapInTurn, stretchOf, type Progress } from "@/backup/progress"
import { quoted, Refusal } from "@/backup/refusal"
import type { Race, Runner } from "@/types"
import { wholeText } from "@/utils/numbers"
import { momentSchema, raceSchema, runnerSchema } from "@/utils/race/recordSchemas"
import { repairRace, repairRunner } from "@/utils/race/repairText"

const formatSchema = z.object({ format: z.literal(FORMAT) })
const versionSchema = z.object({ version: z.int().positive() })
const records = z.array(z.unknown())
const listsSchema = z.object({ exportedAt: momentSchema, runners: records, races: records, images: records })
const namedSchema = z.object({ name: z.string().trim().min(1) })

const optionalText = z.string().nullish()
const textsSchema = z.object({
  name: z.string().min(1),
  location: optionalText,
  bibNumber: optionalText,
  notes: optionalText,
  resultsUrl: optionalText,
})

/** Text is repaired before it is checked, since half an emoji can make a name too long, and an invisible one is blank. */
const withRepairedText = <Row>(schema: z.ZodType<Row>, repair: (row: Row) => Row): z.ZodType<Row> =>
  z.preprocess((given) => (textsSchema.safeParse(given).success ? repair(given as Row) : given), schema)

/** The precision says how much of the date is known, so a day or month beyond it is dropped. */
const onFirstDay = (race: Race): Race =>
  race.datePrecision === "DAY"
    ? race
    : { ...race, date: race.datePrecision === "YEAR" ? `${race.date.slice(0, 4)}-01-01` : `${race.date.slice(0, 7)}-01` }

const importedRunnerSchema = withRepairedText<Runner>(runnerSchema, repairRunner)
const importedRaceSchema = withRepairedText<Race>(raceSchema, repairRace).transform(onFirstDay)

const faultOf = (issue: z.core.$ZodRawIssue): string => {
  if (issue.input === undefined || issue.input === null) return "is missing"
  if (issue.code === "invalid_value") return `isn't one of ${issue.values.join(", ")}`
  if (issue.code === "invalid_type") return `isn't of type ${issue.expected}`
  if (issue.code !== "invalid_format") return "is out of range"
  return issue.format === "datetime" ? "isn't written like 2026-12-01T10:00:00Z" : "isn't a UUID"
}

// For the checks that have no words of their own, since a form can't break them.
const plainWords: z.core.$ZodErrorMap = (issue) =>
  issue.path?.length ? `Its ${issue.path.join(".")} field ${faultOf(issue)}` : "It isn't a record"

const checked = <Value>(schema: z.ZodType<Value>, value: unknown, subject: () => string): Value => {
  const result = schema.safeParse(value, { error: plainWords })
  if (result.success) return result.data
  const [{ path, message }] = result.error.issues
  // A form reads a day in any spelling, so the schema's own words don't name the one that a backup needs.
  throw new Refusal(`${subject()}: ${message}${path[0] === "date" ? ", written like 2023-04-02" : ""}.`)
}

const checkedList = <Row extends { id: string }>(
  noun: string,
  schema: z.ZodType<Row>,
  rows: unknown[],
  progress: Progress,
): Promise<Row[]> => {
  const ids = new Set<string>()
  return mapInTurn(rows, progress, (given, index) => {
    const subject = (): string => {
      const name = namedSchema.safeParse(given).data?.name
      return `${noun} ${wholeText(index + 1)}${name ? `, ${quoted(name)}` : ""}`
    }
    const row = checked(schema, given, subject)
    if (ids.has(row.id)) throw new Refusal(`${subject()}: Its id is used twice.`)
    ids.add(row.id)
    return row
  })
}

const checkReferences = ({ runners, races, images }: Manifest): void => {
  const runnerIds = new Set(runners.map(({ id }) => id))
  const orphan = races.find(({ runnerId }) => !runnerIds.has(runnerId))
  if (orphan) throw new Refusal(`The runner of ${quoted(orphan.name)} isn't in the backup.`)

  const bareRaceIds = new Set(races.map(({ id }) => id))
  const spare = images.findIndex(({ raceId }) => !bareRaceIds.delete(raceId))
  if (spare !== -1) throw new Refusal(`Image ${wholeText(spare + 1)}: Its race isn't in the backup, or has another image.`)
}

const parseJson = (bytes: Uint8Array): unknown => {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes))
  } catch {
    throw new Refusal("The manifest isn't JSON in UTF-8.")
  }
}

/** Holds every record to the rules for stored values, and refuses the whole at the first that breaks one. */
export const readManifest = async (bytes: Uint8Array, progress: Progress): Promise<Manifest> => {
  const json = parseJson(bytes)
  if (!formatSchema.safeParse(json).success) throw new Refusal("The file wasn't made by Bib Wall.")
  if (checked(versionSchema, json, () => "The manifest").version > FORMAT_VERSION)
    throw new Refusal("It was made by a newer version of Bib Wall. Update the app, then try again.")

  const { exportedAt, runners, races, images } = checked(listsSchema, json, () => "The manifest")
  if (races.length > LIMITS.races) throw new Refusal(`It holds more than ${wholeText(LIMITS.races)} races.`)
  const manifest = {
    exportedAt,
    runners: await checkedList("Runner", importedRunnerSchema, runners, stretchOf(progress, 0, 0.02)),
    races: await checkedList("Race", importedRaceSchema, races, stretchOf(progress, 0.02, 0.6)),
    images: await checkedList("Image", imageSchema, images, stretchOf(progress, 0.6, 1)),
  }
  checkReferences(manifest)
  return manifest
}
