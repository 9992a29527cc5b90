import type { Bib, Runner, WallFilter } from "@/types"
import { yearOf } from "@/utils/race/days"

export const NO_FILTER: WallFilter = {
  runnerIds: [],
  year: null,
  distanceCategory: null,
  favoritesOnly: false,
  recordsOnly: false,
}

export const isFiltering = ({ runnerIds, year, distanceCategory, favoritesOnly, recordsOnly }: WallFilter): boolean =>
  runnerIds.length > 0 || year !== null || distanceCategory !== null || favoritesOnly || recordsOnly

const passesFilter = (bib: Bib, filter: WallFilter, bestIds: ReadonlySet<string>): boolean =>
  (!filter.favoritesOnly || bib.isFavorite) &&
  (!filter.recordsOnly || bestIds.has(bib.id)) &&
  (filter.distanceCategory === null || bib.distanceCategory === filter.distanceCategory) &&
  (filter.runnerIds.length === 0 || filter.runnerIds.includes(bib.runnerId)) &&
  (filter.year === null || yearOf(bib.date) === filter.year)

export const filterBibs = (bibs: Bib[], filter: WallFilter, bestIds: ReadonlySet<string>): Bib[] =>
  isFiltering(filter) ? bibs.filter((bib) => passesFilter(bib, filter, bestIds)) : bibs

/** Drops the parts that name a runner, year or distance which the collection no longer has. The same object if none does. */
export const pruneFilter = (filter: WallFilter, bibs: Bib[], runners: Runner[]): WallFilter => {
  const runnerIds = filter.runnerIds.filter((id) => runners.some((runner) => runner.id === id))
  const year = filter.year !== null && bibs.some((bib) => yearOf(bib.date) === filter.year) ? filter.year : null
  const wanted = filter.distanceCategory
  const distanceCategory = wanted !== null && bibs.some((bib) => bib.distanceCategory === wanted) ? wanted : null
  const isUnchanged = runnerIds.length === filter.runnerIds.length && year === filter.year && distanceCategory === wanted
  return isUnchanged ? filter : { ...filter, runnerIds, year, distanceCategory }
}

/** Whether `after` lets through every bib that `before` does. */
export const isNoStricterThan = (after: WallFilter, before: WallFilter): boolean =>
  (after.runnerIds.length === 0 ||
    (before.runnerIds.length > 0 && before.runnerIds.every((id) => after.runnerIds.includes(id)))) &&
  (["year", "distanceCategory", "favoritesOnly", "recordsOnly"] as const).every(
    (part) => after[part] === NO_FILTER[part] || after[part] === before[part],
  )
