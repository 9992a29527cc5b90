import type { ReactElement } from "react"
import ChevronRow from "@/components/ui/ChevronRow"
import { useAppDispatch } from "@/hooks/storeHooks"
import { chooseBackup, exportBackup } from "@/reducers/backupSlice"

const BackupRows = (): ReactElement => {
  const dispatch = useAppDispatch()
  return (
    <>
      <ChevronRow title="Export backup" onPress={() => dispatch(exportBackup())} />
      <ChevronRow title="Import backup" onPress={() => dispatch(chooseBackup())} />
    </>
  )
}

export default BackupRows
