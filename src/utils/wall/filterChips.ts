import type { Runner, WallFilter } from "@/types"
import { CATEGORY_LABELS } from "@/utils/race/distances"

export const FAVORITES_LABEL = "Favorites"
export const RECORDS_LABEL = "Personal records"

export interface FilterChip {
  key: string
  label: string
  /** The filter with this one part taken out. */
  without: WallFilter
}

export const toggleRunner = (filter: WallFilter, runnerId: string): WallFilter => ({
  ...filter,
  runnerIds: filter.runnerIds.includes(runnerId)
    ? filter.runnerIds.filter((id) => id !== runnerId)
    : [...filter.runnerIds, runnerId],
})

export const chipsOf = (filter: WallFilter, runners: Runner[]): FilterChip[] => {
  const { runnerIds, year, distanceCategory, favoritesOnly, recordsOnly } = filter
  const part = (key: keyof WallFilter, label: string | false | null, off: null | false): FilterChip[] =>
    label ? [{ key, label, without: { ...filter, [key]: off } }] : []
  return [
    ...runners
      .filter(({ id }) => runnerIds.includes(id))
      .map(({ id, name }) => ({ key: id, label: name, without: toggleRunner(filter, id) })),
    ...part("year", year !== null && String(year), null),
    ...part("distanceCategory", distanceCategory && CATEGORY_LABELS[distanceCategory], null),
    ...part("favoritesOnly", favoritesOnly && FAVORITES_LABEL, false),
    ...part("recordsOnly", recordsOnly && RECORDS_LABEL, false),
  ]
}
