import { tidyTyped, type Reading } from "@/utils/parse/typedText"
import { durationText } from "@/utils/race/durations"

// Paces, in seconds per km.
const FASTEST_SPRINT = 90
const FASTEST_RUN = 120
const SLOWEST_WALK = 1800

// Each has the groups hours, minutes, seconds and fraction, in that order. Units are h, m and s by now.
const SPELLINGS = [
  /^(\d+):(\d\d?):(\d\d?)(?:[.,](\d+))?h?$/,
  /^()(\d+):(\d\d)(?:[.,](\d+))?m?$/,
  /^(\d+):(\d\d)()()h$/,
  /^(\d+)h(?:(\d\d?)m?)?()()$/,
  /^(?:(\d+)h)?()(\d+)(?:[.,](\d+))?s$/,
  /^(\d+)h(\d\d?)(?:[m: ]|[.,](?=\d\d))(\d\d?)(?:[.,s](\d+))?s?$/,
  /^()(\d+)m(?:(\d\d?)(?:[.,s](\d+))?s?)?$/,
  /^()()(\d+)s(\d+)$/,
  // A number pad has no colon: any separator will do, or none. A change to a point or comma starts the fraction.
  /^()(\d+)[. -](\d\d),(\d+)m?$/,
  /^()(\d+)[, -](\d\d)\.(\d+)m?$/,
  /^(\d+)[., m-](\d\d)[., m-](\d\d)(?:[.,](\d+))?[hs]?$/,
  /^()(\d+)[., -](\d\d)()m?$/,
  /^()()(\d+)[.,](\d)$/,
  /^(\d+)(\d\d)(\d\d)()$/,
  /^()(\d{0,2}?)(\d\d?)()$/,
]

const withUnitLetters = (text: string): string =>
  text
    .replace(/ ?(?:h(?:ours?|rs?)?|std)\.? ?/g, "h")
    .replace(/ ?(?:s(?:ec(?:ond)?s?)?|["“”]|'') ?/g, "s")
    .replace(/ ?(?:m(?:in(?:ute)?s?|n)?\.?|') ?/g, "m")
    .replace(/ ?: ?/g, ":")

export type DurationReading = Reading<number> & {
  /** The seconds that were more likely meant, if the last two digits are hundredths. */
  withHundredths?: number
}

/** Seconds. The distance, where known, shows up a time that lacks its seconds or ends in hundredths. */
export const readDuration = (typed: string, meters: number | undefined): DurationReading => {
  const text = withUnitLetters(tidyTyped(typed))
  const match = SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean)
  if (!match) return { problem: "Enter the time in digits as H:MM:SS, such as 1:45:07" }

  const [hasHours, hasMinutes] = [Boolean(match[1]), Boolean(match[2])]
  const [hours, minutes, seconds, fraction] = match.slice(1).map((part) => Number(part ?? 0))
  if (hasHours && minutes > 59) return { problem: "Minutes go up to 59" }

  // Road results round any fraction up.
  const value = hours * 3600 + minutes * 60 + seconds + Math.sign(fraction)
  const withHundredths = hours * 60 + minutes + Math.sign(seconds)
  const paceOf = (time: number): number => (meters ? (time * 1000) / meters : NaN)
  const hundredthsFit = hasMinutes && paceOf(withHundredths) >= FASTEST_SPRINT && paceOf(withHundredths) <= SLOWEST_WALK

  if (seconds > 59 && (hasHours || hasMinutes)) {
    return hundredthsFit ? { value: withHundredths } : { problem: "Seconds go up to 59" }
  }
  if (!hasHours && value > 0 && paceOf(value) < FASTEST_RUN) {
    return { problem: `${durationText(value)} is too fast for this distance. Enter it with hours, as H:MM:SS` }
  }
  return hundredthsFit && paceOf(value) > SLOWEST_WALK ? { value, withHundredths } : { value }
}
