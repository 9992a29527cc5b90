import { tidyTyped, type Reading } from "@/utils/parse/typedText"
import { PRESET_METERS } from "@/utils/race/distances"
import { durationText, FASTEST_RUN, paceOf } from "@/utils/race/durations"

// Paces, in seconds per km.
const FASTEST_SPRINT = 90
const SLOWEST_ULTRA = 1000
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

/** Why a time may not be meant as it stands, and the seconds to offer, the likeliest first. */
export interface TimeDoubt {
  reason: string
  choices: number[]
}

/** A phone's number pad has no colon. */
export const DIGITS_HINT = "Digits are enough: 14507 is 1:45:07"

const TOO_FAST = "That is very fast for this distance. It may be hours and minutes."
const TOO_SLOW = "That is very slow for this distance. Its last two digits may be hundredths, which round up."

export type DurationReading = Reading<number> & { doubt?: TimeDoubt }

/**
 * Seconds. The distance, where known, shows up a time that lacks its seconds or ends in hundredths.
 * Where it is a guess, the race may have been one of the event's shorter ones.
 */
export const readDuration = (typed: string, meters = NaN, isGuess = false): DurationReading => {
  const text = withUnitLetters(tidyTyped(typed))
  const match = SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean)
  if (!match) return { problem: `Enter the time as H:MM:SS. ${DIGITS_HINT}` }

  const [hasHours, hasMinutes] = [Boolean(match[1]), Boolean(match[2])]
  const [hours, minutes, seconds, fraction] = match.slice(1).map((part) => Number(part ?? 0))
  if (hasHours && minutes > 59) return { problem: "Minutes go up to 59" }

  // Road results round any fraction up.
  const value = hours * 3600 + minutes * 60 + seconds + Math.sign(fraction)
  const withHundredths = hours * 60 + minutes + Math.sign(seconds)
  const fits = (time: number, fastest: number, shortest = meters): boolean =>
    hasMinutes && paceOf(time, shortest) >= fastest && paceOf(time, meters) <= SLOWEST_WALK
  const hundredthsFit = fits(withHundredths, FASTEST_SPRINT)

  if (seconds > 59 && (hasHours || hasMinutes)) {
    return hundredthsFit ? { value: withHundredths } : { problem: "Seconds go up to 59" }
  }
  if (!hasHours && value > 0 && paceOf(value, meters) < FASTEST_RUN) {
    const shortest = isGuess ? Math.min(meters, PRESET_METERS["5K"]) : meters
    const choices = [value, ...(fraction ? [] : [value * 60])].filter((time) => fits(time, FASTEST_RUN, shortest))
    // Hours that suit the distance are likelier than a shorter race.
    if (paceOf(value * 60, meters) <= SLOWEST_ULTRA) choices.reverse()
    if (choices.length === 0)
      return { problem: `${durationText(value)} is too fast for this distance. Enter it with hours, as H:MM:SS. ${DIGITS_HINT}` }
    return choices.includes(value * 60) ? { value: choices[0], doubt: { reason: TOO_FAST, choices } } : { value }
  }
  return hundredthsFit && paceOf(value, meters) > SLOWEST_WALK
    ? { value, doubt: { reason: TOO_SLOW, choices: [withHundredths, value] } }
    : { value }
}
