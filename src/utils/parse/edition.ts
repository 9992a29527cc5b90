import { DISTANCE_UNIT_WORDS } from "@/utils/parse/typedDistance"

const ORDINAL = "\\d{1,3}(?:st|nd|rd|th|\\.|e|[eè]me|\\.?[ªº°])"
// After these the number is part of the name: "5th Avenue Mile", "4th of July 5K".
const NUMBERED_THINGS =
  "ave(?:nue)?|st(?:reet)?|road|ward|district|precinct|of|july?|juli|juni|mai|century|hour|day|grade|man|hole|heaven|" +
  "division|regiment|battalion|brigade|infantry|airborne|cavalry|wing|fleet|parallel|meridian|inning|amendment|anniversary|birthday"
const EDITION = new RegExp(`^${ORDINAL} (?:annual |edition (?:of (?:the )?)?|(?!(?:${NUMBERED_THINGS})\\b))(?=\\S)`, "i")
// "1st Responders 5K", "2nd Chance Run".
const MAY_BE_A_NAME = /^(?:1st|2nd|[12]\.) $/i
const YEAR = new RegExp(`(?:^|,? (?:[-–] )?)(\\(?(?:19|20|['‘’])\\d\\d\\)?)(?= |$)(?! (?:${DISTANCE_UNIT_WORDS})\\b)`, "i")
// A year further than this from the race's own is part of the name: "1916 Rising 5K".
const MOST_YEARS_OFF = 10

const without = (name: string, part: RegExp): string => name.replace(part, "").replace(/^ (?:[-–] )?/, "") || name

/** The name without anything that may be an edition or a year. */
export const bareName = (name: string): string => without(without(name.trim(), YEAR), EDITION)

/** The name of a race of that year as it would be in any year. What may belong to the name stays. */
export const lastingName = (name: string, raceYear: number): string => {
  const digits = YEAR.exec(name)?.[1].replace(/\D/g, "") ?? ""
  const yearsOff = Math.abs(Number(digits) - (digits.length === 2 ? raceYear % 100 : raceYear))
  const rest = yearsOff <= MOST_YEARS_OFF ? without(name, YEAR) : name
  return MAY_BE_A_NAME.test(EDITION.exec(rest)?.[0] ?? "") ? rest : without(rest, EDITION)
}

/** The name with the edition and the year of a typed text, where it has none of its own. */
export const withEditionOf = (typed: string, name: string): string => {
  const edition = /^\d/.test(name) ? undefined : EDITION.exec(typed.trim())?.[0]
  const year = YEAR.test(name) ? undefined : YEAR.exec(typed.trim())?.[1]
  return [edition?.trim(), name, year].filter(Boolean).join(" ")
}
