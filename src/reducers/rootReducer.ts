import { combineReducers, type Reducer } from "@reduxjs/toolkit"
import backup from "@/reducers/backupSlice"
import banner from "@/reducers/bannerSlice"
import bestIds from "@/reducers/bestsSlice"
import bibs from "@/reducers/bibsSlice"
import drafts from "@/reducers/draftSlice"
import images from "@/reducers/imagesSlice"
import lastBackup from "@/reducers/lastBackupSlice"
import runners from "@/reducers/runnersSlice"
import settings from "@/reducers/settingsSlice"
import sharing from "@/reducers/sharingSlice"
import startup from "@/reducers/startupSlice"
import wall, { filterApplied, filterCleared } from "@/reducers/wallSlice"
import { pruneFilter } from "@/utils/wall/wallFilter"

const slices = combineReducers({
  backup,
  banner,
  bestIds,
  bibs,
  drafts,
  images,
  lastBackup,
  runners,
  settings,
  sharing,
  startup,
  wall,
})

export type RootState = ReturnType<typeof slices>

/** The slices, and the one rule that spans them: the wall's filter names nothing that is gone. */
const rootReducer: Reducer<RootState> = (before, action) => {
  const state = slices(before, action)
  if (state.bibs === before?.bibs && state.runners === before.runners) return state
  if (state.bibs.length === 0) return slices(state, filterCleared())
  const filter = pruneFilter(state.wall.filter, state.bibs, state.runners)
  return filter === state.wall.filter ? state : slices(state, filterApplied(filter))
}

export default rootReducer
