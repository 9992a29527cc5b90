import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { LastBackup } from "@/database/lastBackupTable"
import { carriesOverview } from "@/reducers/collectionEvents"
import { keepIfSame } from "@/reducers/keepIfSame"

const CHANGES_WORTH_A_BACKUP = 10

const lastBackupSlice = createSlice({
  name: "lastBackup",
  initialState: { madeAt: null, changedCount: 0 } as LastBackup,
  reducers: {
    backupRecorded: (_, { payload }: PayloadAction<LastBackup>) => payload,
  },
  extraReducers: (builder) => builder.addMatcher(carriesOverview, (last, { payload }) => keepIfSame(last, payload.lastBackup)),
})

export const { backupRecorded } = lastBackupSlice.actions

export const selectIsBackupDue = ({ lastBackup }: { lastBackup: LastBackup }): boolean =>
  lastBackup.changedCount >= CHANGES_WORTH_A_BACKUP

export default lastBackupSlice.reducer
