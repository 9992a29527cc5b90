import { UNITS, type Distance, type Race, type Unit } from "@/types"
import { courseInName, distanceInName } from "@/utils/parse/raceName"
import { COURSE_LABELS } from "@/utils/race/courses"
import { CATEGORY_LABELS, editableDistance, UNIT_LABELS } from "@/utils/race/distances"
import { namesRaceAt, racesNamed } from "@/utils/race/earlierRaces"
import type { RaceFormValues } from "@/utils/race/raceForm"

// Enough to give a distance back to the millimetre.
const EXACT_DIGITS = 6

type DistanceValues = Pick<RaceFormValues, "distanceCategory" | "distanceMeters" | "distanceUnit">

/** A custom distance comes in the unit that it was measured in, which needs fewer digits: 10 mi, not 16.09344 km. */
export const distanceValues = (distance: Distance | undefined, usualUnit: Unit): DistanceValues => {
  const distanceCategory = distance?.distanceCategory ?? null
  if (distance?.distanceCategory !== "CUSTOM") return { distanceCategory, distanceMeters: "", distanceUnit: usualUnit }
  return [usualUnit, ...UNITS]
    .map((unit) => ({
      distanceCategory,
      distanceUnit: unit,
      distanceMeters: editableDistance(distance.distanceMeters, unit, EXACT_DIGITS),
    }))
    .reduce((shortest, other) => (other.distanceMeters.length < shortest.distanceMeters.length ? other : shortest))
}

/** "Marathon" or "12 km". */
export const distanceLabel = ({ distanceCategory, distanceMeters, distanceUnit }: DistanceValues): string => {
  if (!distanceCategory) return ""
  return distanceCategory === "CUSTOM" ? `${distanceMeters} ${UNIT_LABELS[distanceUnit]}` : CATEGORY_LABELS[distanceCategory]
}

/** What the person hasn't picked follows the name. Events have several distances, so an earlier race gives only its course. */
export const followName = (values: RaceFormValues, races: Race[], usualUnit: Unit): Partial<RaceFormValues> => {
  const { name, location, suggestedLocation } = values
  const earlierCourse = racesNamed(name, values.runnerId, races)[0]?.courseType
  return {
    ...(!values.isDistancePicked && distanceValues(distanceInName(name), usualUnit)),
    ...(!values.isCoursePicked && { courseType: earlierCourse ?? courseInName(name) ?? "ROAD" }),
    ...(suggestedLocation &&
      [suggestedLocation, ""].includes(location) && {
        location: namesRaceAt(name, suggestedLocation, races) ? suggestedLocation : "",
      }),
  }
}

/** What would be saved without having been picked: "Marathon · Road". */
export const guessText = (values: RaceFormValues): string =>
  [!values.isDistancePicked && distanceLabel(values), !values.isCoursePicked && COURSE_LABELS[values.courseType]]
    .filter(Boolean)
    .join(" · ")

/** A chosen suggestion brings its location too, unless one was typed. */
export const takeSuggestion = (name: string, values: RaceFormValues, races: Race[]): Partial<RaceFormValues> => {
  if (values.location && values.location !== values.suggestedLocation) return { name }
  const location = racesNamed(name, values.runnerId, races)[0]?.location ?? null
  return { name, location: location ?? "", suggestedLocation: location }
}
