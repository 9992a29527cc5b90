import type { Distance, Race, Runner } from "@/types"
import { byDistanceGroup, isTimed, type TimedRace } from "@/utils/race/bests"
import { monthOf, monthText, yearOf } from "@/utils/race/days"
import { distanceGroup } from "@/utils/race/distances"

export interface Totals {
  count: number
  meters: number
}

/** A time, and the distance that its pace is worked out over. */
export interface Effort {
  seconds: number
  meters: number
}

export interface FinishTimes {
  group: string
  distance: Distance
  count: number
  fastest: Effort
  average: Effort
  median: Effort
}

export interface Period {
  label: string
  meters: number
}

// One mistyped year in a backup must not ask for two thousand bars.
const MOST_FILLED_YEARS = 100

const totalsOf = (races: Race[]): Totals => ({
  count: races.length,
  meters: races.reduce((sum, { distanceMeters }) => sum + distanceMeters, 0),
})

const meanOf = (races: TimedRace[]): Effort => ({
  seconds: races.reduce((sum, { finishSeconds }) => sum + finishSeconds, 0) / races.length,
  meters: totalsOf(races).meters / races.length,
})

const summarize = ([group, races]: [string, TimedRace[]]): FinishTimes => {
  races.sort((one, other) => one.finishSeconds - other.finishSeconds)
  const middle = (races.length - 1) / 2
  return {
    group,
    distance: races[0],
    count: races.length,
    fastest: meanOf([races[0]]),
    average: meanOf(races),
    median: meanOf([races[Math.floor(middle)], races[Math.ceil(middle)]]),
  }
}

const finishTimesOf = (races: TimedRace[]): FinishTimes[] => {
  const groups = new Map<string, TimedRace[]>()
  for (const race of races) {
    const group = distanceGroup(race)
    if (!groups.get(group)?.push(race)) groups.set(group, [race])
  }
  return [...groups].map(summarize).sort((one, other) => byDistanceGroup(one.distance, other.distance))
}

const metersBy = (races: Race[], periodOf: (day: string) => number): Map<number, number> => {
  const sums = new Map<number, number>()
  for (const { date, distanceMeters } of races) {
    const period = periodOf(date)
    sums.set(period, (sums.get(period) ?? 0) + distanceMeters)
  }
  return sums
}

/** From the first race's year to the last one's, with the empty years between. */
const metersByYear = (races: Race[]): Period[] => {
  const sums = metersBy(races, yearOf)
  const last = Math.max(...sums.keys())
  const first = Math.max(Math.min(...sums.keys()), last - MOST_FILLED_YEARS)
  for (let year = first; year < last; year++) if (!sums.has(year)) sums.set(year, 0)
  return [...sums].sort(([one], [other]) => one - other).map(([year, meters]) => ({ label: String(year), meters }))
}

/** All twelve months, for races of one year. */
const metersByMonth = (races: Race[]): Period[] => {
  const sums = metersBy(races, monthOf)
  return Array.from({ length: 12 }, (_, index) => ({ label: monthText(index + 1), meters: sums.get(index + 1) ?? 0 }))
}

export interface Statistics {
  /** The years in which these runners raced, in the order of the races. */
  years: number[]
  /** The wanted year, or null for all years where they didn't race in it. */
  year: number | null
  all: Totals
  timed: Totals
  periods: Period[]
  finishTimes: FinishTimes[]
}

export const statisticsOf = (everyRace: Race[], runners: Runner[], wantedYear: number | null): Statistics => {
  const runnerIds = new Set(runners.map(({ id }) => id))
  const theirs = everyRace.filter(({ runnerId }) => runnerIds.has(runnerId))
  const years = [...new Set(theirs.map(({ date }) => yearOf(date)))]
  const year = years.find((raced) => raced === wantedYear) ?? null
  const races = year === null ? theirs : theirs.filter(({ date }) => yearOf(date) === year)
  const timed = races.filter(isTimed)
  return {
    years,
    year,
    all: totalsOf(races),
    timed: totalsOf(timed),
    periods: year === null ? metersByYear(races) : metersByMonth(races),
    finishTimes: finishTimesOf(timed),
  }
}
