import type { Unit } from "@/types"
import { METERS_PER, UNIT_LABELS } from "@/utils/race/distances"
import { tidyTyped, type Reading } from "@/utils/parse/typedText"

const FASTEST_SECONDS_PER_KM = 120
const ASK_FOR_CLOCK_TIME = "Enter the time in digits as H:MM:SS, such as 1:45:07"

const twoDigits = (value: number): string => String(value).padStart(2, "0")

/** "0:48:10". The hours never wrap. */
export const durationText = (seconds: number): string => {
  const rounded = Math.round(seconds)
  return `${Math.floor(rounded / 3600)}:${twoDigits(Math.floor(rounded / 60) % 60)}:${twoDigits(rounded % 60)}`
}

/** "4:49 /km". */
export const paceText = (seconds: number, meters: number, unit: Unit): string => {
  const perUnit = Math.round((seconds * METERS_PER[unit]) / meters)
  return `${Math.floor(perUnit / 60)}:${twoDigits(perUnit % 60)} /${UNIT_LABELS[unit]}`
}

// Each has the groups hours, minutes, seconds and fraction, in that order.
const SPELLINGS = [
  /^(?:(\d+) ?: ?)?(\d+) ?: ?(\d\d)(?:[.,](\d+))?$/,
  /^(\d+):(\d\d?):(\d)()$/,
  // A number pad has no colon: any separator will do, or none.
  /^(?:(\d+)[., -](?=\d\d\D))?(\d+)[., -](\d\d)()$/,
  /^(\d+)[., -](\d\d)[., -](\d\d)[.,](\d+)$/,
  /^(\d+)(\d\d)(\d\d)()$/,
  /^()(\d{0,2}?)(\d\d?)()$/,
  /^(\d+) ?h(?:ours?|rs?)? ?(?:(\d\d?) ?(?:m(?:ins?)?|['’′:])? ?(?:(\d\d?)(?:[.,](\d+))? ?(?:s(?:ecs?)?|["”])?)?)?$/,
  /^()(\d+) ?(?:m(?:ins?)?|['’′]) ?(?:(\d\d?)(?:[.,](\d+))? ?(?:s(?:ecs?)?|["”])?)?$/,
]

/** Seconds. The distance, where known, tells a time that lacks its seconds from one that lacks its hours. */
export const readDuration = (typed: string, meters: number | undefined): Reading<number> => {
  const text = tidyTyped(typed)
  const match = SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean)
  if (!match) return { problem: ASK_FOR_CLOCK_TIME }

  const hasHours = Boolean(match[1])
  const [hours, minutes, seconds, fraction] = match.slice(1).map((part) => Number(part ?? 0))
  if (hasHours && minutes > 59) return { problem: "Minutes go up to 59" }
  if (seconds > 59) return { problem: "Seconds go up to 59" }

  // Road results round any fraction up.
  const value = hours * 3600 + minutes * 60 + seconds + (fraction > 0 ? 1 : 0)
  if (!hasHours && value > 0 && meters && value / (meters / 1000) < FASTEST_SECONDS_PER_KM) {
    return { problem: `${durationText(value)} is too fast for this distance. Enter it with hours, as H:MM:SS` }
  }
  return { value }
}
