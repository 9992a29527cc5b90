import type { Race, Unit } from "@/types"
import { COURSE_LABELS } from "@/utils/race/courses"
import { longDateText } from "@/utils/race/raceDates"
import { CATEGORY_LABELS, distanceText } from "@/utils/race/distances"
import { durationText, paceText } from "@/utils/race/durations"
import { wholeText } from "@/utils/numbers"

export interface Fact {
  label: string
  value: string
}

/** "58 of 612". */
export const placingText = (placement: number, fieldSize: number | null): string =>
  fieldSize === null ? wholeText(placement) : `${wholeText(placement)} of ${wholeText(fieldSize)}`

const placingOf = ({ placement, fieldSize }: Race): [string, string | null] => {
  if (placement === null) return ["Field size", fieldSize === null ? null : wholeText(fieldSize)]
  return ["Placement", placingText(placement, fieldSize)]
}

/** The short facts on a bib's back, without those that were left empty. */
export const factsOf = (race: Race, runnerName: string, unit: Unit): Fact[] => {
  const { finishSeconds, distanceMeters, distanceCategory } = race
  const length = distanceText(distanceMeters, unit)
  const facts: [string, string | null][] = [
    ["Finish time", finishSeconds === null ? null : durationText(finishSeconds)],
    ["Pace", finishSeconds === null ? null : paceText(finishSeconds, distanceMeters, unit)],
    ["Date", longDateText(race)],
    ["Distance", distanceCategory === "CUSTOM" ? length : `${CATEGORY_LABELS[distanceCategory]} · ${length}`],
    ["Runner", runnerName],
    ["Course", COURSE_LABELS[race.courseType]],
    ["Location", race.location],
    placingOf(race),
    ["Bib number", race.bibNumber],
  ]
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []))
}
