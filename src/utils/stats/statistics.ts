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
  /** It stands for many years without a race. */
  isGap?: boolean
}

// More in a row become one gap, so that a race of long ago doesn't squeeze the other bars into hairlines.
const MOST_EMPTY_YEARS = 4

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

const emptyYears = (first: number, last: number): Period[] =>
  last - first >= MOST_EMPTY_YEARS
    ? [{ label: `${first}–${last}`, meters: 0, isGap: true }]
    : Array.from({ length: last - first + 1 }, (_, index) => ({ label: String(first + index), meters: 0 }))

/** From the first race's year to the last one's, with the empty years between. */
const metersByYear = (races: Race[]): Period[] =>
  [...metersBy(races, yearOf)]
    .sort(([one], [other]) => one - other)
    .flatMap(([year, meters], index, sums) => [
      ...(index > 0 ? emptyYears(sums[index - 1][0] + 1, year - 1) : []),
      { label: String(year), meters },
    ])

const hasMonth = ({ datePrecision }: Race): boolean => datePrecision !== "YEAR"

/** All twelve months, for races of one year. */
const metersByMonth = (races: Race[]): Period[] => {
  const sums = metersBy(races.filter(hasMonth), monthOf)
  return Array.from({ length: 12 }, (_, index) => ({ label: monthText(index + 1), meters: sums.get(index + 1) ?? 0 }))
}

export interface Statistics {
  /** The years in which these runners raced and the chosen one, newest first. */
  years: number[]
  all: Totals
  timed: Totals
  periods: Period[]
  /** Races that count in the chosen year, but in none of its months. */
  withoutMonth: Totals
  finishTimes: FinishTimes[]
}

export const statisticsOf = (everyRace: Race[], runners: Runner[], year: number | null): Statistics => {
  const runnerIds = new Set(runners.map(({ id }) => id))
  const theirs = everyRace.filter(({ runnerId }) => runnerIds.has(runnerId))
  const years = new Set(theirs.map(({ date }) => yearOf(date)))
  if (year !== null) years.add(year)
  const races = year === null ? theirs : theirs.filter(({ date }) => yearOf(date) === year)
  const timed = races.filter(isTimed)
  return {
    years: [...years].sort((one, other) => other - one),
    all: totalsOf(races),
    timed: totalsOf(timed),
    periods: year === null ? metersByYear(races) : metersByMonth(races),
    withoutMonth: totalsOf(year === null ? [] : races.filter((race) => !hasMonth(race))),
    finishTimes: finishTimesOf(timed),
  }
}
