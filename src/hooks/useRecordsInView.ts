import { createSelector, lruMemoize } from "@reduxjs/toolkit"
import { useIsFocused } from "expo-router"
import { useAppSelector } from "@/hooks/storeHooks"
import { useKept } from "@/hooks/useKept"
import { selectAllBibs, selectAllRunners, selectBestIdSet, selectFilter, selectUnit } from "@/reducers/selectors"
import type { Bib, Runner, Unit } from "@/types"

export interface Records {
  bibs: Bib[]
  runners: Runner[]
  bestIds: ReadonlySet<string>
  unit: Unit
  wallRunnerIds: string[]
}

const selectRecords = createSelector(
  [selectAllBibs, selectAllRunners, selectBestIdSet, selectUnit, selectFilter],
  (bibs, runners, bestIds, unit, { runnerIds }): Records => ({ bibs, runners, bestIds, unit, wallRunnerIds: runnerIds }),
  { memoize: lruMemoize },
)

const NO_RECORDS: Records = { bibs: [], runners: [], bestIds: new Set(), unit: "KM", wallRunnerIds: [] }

/** The collection as the tab last saw it. A hidden tab stays mounted, and this spares it all work until it is shown again. */
export const useRecordsInView = (): Records => {
  const isShown = useIsFocused()
  return useKept(useAppSelector((state) => (isShown ? selectRecords(state) : null))) ?? NO_RECORDS
}
