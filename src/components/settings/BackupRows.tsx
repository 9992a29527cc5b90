import type { ReactElement } from "react"
import { Platform } from "react-native"
import LastBackupPanel from "@/components/settings/LastBackupPanel"
import ChevronRow from "@/components/ui/ChevronRow"
import { useAppDispatch } from "@/hooks/storeHooks"
import { exportBackup, saveBackupToFolder } from "@/reducers/exportThunks"
import { chooseBackup } from "@/reducers/importThunks"

const BackupRows = (): ReactElement => {
  const dispatch = useAppDispatch()
  return (
    <>
      <LastBackupPanel />
      <ChevronRow title="Export backup" onPress={() => dispatch(exportBackup())} />
      {/* Android's share sheet may have no target that saves a file. */}
      {Platform.OS === "android" && <ChevronRow title="Save backup to a folder" onPress={() => dispatch(saveBackupToFolder())} />}
      <ChevronRow title="Import backup" onPress={() => dispatch(chooseBackup())} />
    </>
  )
}

export default BackupRows
