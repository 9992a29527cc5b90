import { UNITS, type Race, type Unit } from "@/types"
import { courseInName, distanceInName } from "@/utils/parse/raceName"
import { editableDistance } from "@/utils/race/distances"
import { earlierRaceNamed } from "@/utils/race/earlierRaces"
import type { RaceFormValues } from "@/utils/race/raceForm"

// Enough to give a distance back to the millimetre.
const EXACT_DIGITS = 6

/** In the unit that it was measured in, which is the one that needs fewer digits: 10 mi, not 16.09344 km. */
const customDistance = (meters: number, usualUnit: Unit): Partial<RaceFormValues> =>
  [usualUnit, ...UNITS]
    .map((distanceUnit) => ({ distanceUnit, distanceMeters: editableDistance(meters, distanceUnit, EXACT_DIGITS) }))
    .reduce((shortest, other) => (other.distanceMeters.length < shortest.distanceMeters.length ? other : shortest))

/** What the person hasn't picked follows an earlier race of the same name, else the name itself. */
export const followName = (values: RaceFormValues, races: Race[], usualUnit: Unit): Partial<RaceFormValues> => {
  const earlier = earlierRaceNamed(values.name, values.runnerId, races)
  const distance = earlier ?? distanceInName(values.name)
  const losesLocation = values.location === values.suggestedLocation && values.location !== earlier?.location
  return {
    ...(!values.isDistancePicked && {
      distanceCategory: distance?.distanceCategory ?? null,
      ...(distance?.distanceCategory === "CUSTOM"
        ? customDistance(distance.distanceMeters, usualUnit)
        : { distanceMeters: "", distanceUnit: usualUnit }),
    }),
    ...(!values.isCoursePicked && { courseType: earlier?.courseType ?? courseInName(values.name) ?? "ROAD" }),
    ...(losesLocation && { location: "", suggestedLocation: null }),
  }
}

/** A chosen suggestion brings its location too, unless one was typed. */
export const takeSuggestion = (name: string, values: RaceFormValues, races: Race[]): Partial<RaceFormValues> => {
  if (values.location && values.location !== values.suggestedLocation) return { name }
  const location = earlierRaceNamed(name, values.runnerId, races)?.location ?? null
  return { name, location: location ?? "", suggestedLocation: location }
}
