import type { Distance, Race, RaceDetails } from "@/types"
import type { TimeDoubt } from "@/utils/parse/typedDuration"
import { distanceGroup, PRESETS } from "@/utils/race/distances"
import { FASTEST_RUN, paceOf } from "@/utils/race/durations"
import { racesNamed } from "@/utils/race/earlierRaces"
import { entryOf, readRaceFields, type RaceFormContext, type RaceFormValues } from "@/utils/race/raceForm"

// Few run a distance faster than this, and many run a shorter one at the event that is named after it.
const FASTEST_LIKELY_SECONDS: Partial<Record<Distance["distanceCategory"], number>> = { MARATHON: 165 * 60, HALF: 70 * 60 }
// Paces, in seconds per km.
const FASTEST_LIKELY_PACE = 160
const USUAL_PACE = 330

export interface DistanceQuestion {
  about: "distance"
  /** What the name states. */
  named?: Distance
  /** The finish time, if it speaks against that. */
  tooFast?: number
  /** The likeliest first. An earlier race stands for its distance. */
  offers: (Distance | Race)[]
}

/** What Save has to ask before it can go on. */
export type SaveQuestion = ({ about: "time" } & TimeDoubt) | DistanceQuestion | { about: "twin"; twin: Race }

/** What the person has said already, and isn't asked again. */
export interface Answers {
  seconds?: number
  twinId?: string
}

const isSameDistance = (one: Distance, other: Distance): boolean => distanceGroup(one) === distanceGroup(other)

const isTooFast = (seconds: number, { distanceCategory, distanceMeters }: Distance): boolean =>
  seconds < (FASTEST_LIKELY_SECONDS[distanceCategory] ?? (FASTEST_LIKELY_PACE * distanceMeters) / 1000)

/** The distance that the time fits best, unless it is too short for any. */
const bestFit = (seconds: number, distances: Distance[]): Distance | undefined => {
  const misfit = ({ distanceMeters }: Distance): number => Math.abs(paceOf(seconds, distanceMeters) - USUAL_PACE)
  const possible = distances.filter(({ distanceMeters }) => paceOf(seconds, distanceMeters) >= FASTEST_RUN)
  return possible.sort((one, other) => misfit(one) - misfit(other))[0]
}

const distanceQuestion = (named: Distance | undefined, seconds: number | null, earlier: Race[]): DistanceQuestion | undefined => {
  const tooFast = named && seconds && isTooFast(seconds, named) ? seconds : undefined
  if (named && !tooFast && earlier.every((race) => isSameDistance(race, named))) return undefined

  const fitting = tooFast ? bestFit(tooFast, [...earlier, ...PRESETS]) : undefined
  const offers = [fitting, ...earlier, named, ...PRESETS]
    .filter((offer) => offer !== undefined)
    .filter((offer, index, all) => index === all.findIndex((other) => isSameDistance(offer, other)))
  return { about: "distance", named, tooFast, offers }
}

const isSameStart = (one: RaceDetails, other: RaceDetails): boolean =>
  one.date === other.date && one.datePrecision === other.datePrecision && isSameDistance(one, other)

/** For values without a problem. The time comes first, since the distance is checked against it. */
export const nextQuestion = (
  values: RaceFormValues,
  context: RaceFormContext,
  races: Race[],
  answers: Answers,
): SaveQuestion | undefined => {
  const { value: seconds = null, doubt } = readRaceFields(values, context).finishSeconds
  if (doubt && seconds !== answers.seconds) return { about: "time", ...doubt }

  const details = entryOf(values, context)?.details
  const namesakes = racesNamed(values.name, values.runnerId, races)
  if (!details) return distanceQuestion(undefined, seconds, namesakes)
  const { distanceCategory, distanceMeters } = details
  const question = !values.isDistancePicked && distanceQuestion({ distanceCategory, distanceMeters }, seconds, namesakes)
  if (question) return question

  // A race that is among them itself was saved like this before.
  const twins = namesakes.filter((race) => race.runnerId === values.runnerId && isSameStart(race, details))
  const isKnown = twins.some(({ id }) => id === context.stored?.id || id === answers.twinId)
  return twins.length > 0 && !isKnown ? { about: "twin", twin: twins[0] } : undefined
}
