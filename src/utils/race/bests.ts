import { COURSE_TYPES, DISTANCE_CATEGORIES, type Distance, type Race, type Runner } from "@/types"
import { distanceGroup } from "@/utils/race/distances"

export type TimedRace = Race & { finishSeconds: number }

export const isTimed = (race: Race): race is TimedRace => race.finishSeconds !== null

/** The presets from short to long, then the custom groups from short to long. Equal within a group. */
export const byDistanceGroup = (one: Distance, other: Distance): number =>
  DISTANCE_CATEGORIES.indexOf(one.distanceCategory) - DISTANCE_CATEGORIES.indexOf(other.distanceCategory) ||
  (distanceGroup(one) === distanceGroup(other) ? 0 : one.distanceMeters - other.distanceMeters)

const byDistanceThenCourse = (one: Race, other: Race): number =>
  byDistanceGroup(one, other) || COURSE_TYPES.indexOf(one.courseType) - COURSE_TYPES.indexOf(other.courseType)

export interface RunnerBests {
  runner: Runner
  races: TimedRace[]
}

/** Lays out the bests that the database has picked. A runner without any is left out. */
export const bestsByRunner = (races: Race[], bestIds: ReadonlySet<string>, runners: Runner[]): RunnerBests[] => {
  const bests = races
    .filter(({ id }) => bestIds.has(id))
    .filter(isTimed)
    .sort(byDistanceThenCourse)
  return runners
    .map((runner) => ({ runner, races: bests.filter(({ runnerId }) => runnerId === runner.id) }))
    .filter((table) => table.races.length > 0)
}
