import type { ReactElement } from "react"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch } from "@/hooks/storeHooks"
import { chooseBackup } from "@/reducers/importThunks"

const ImportButton = (): ReactElement => {
  const dispatch = useAppDispatch()
  return <TextButton look="outline" label="Import Backup" onPress={() => dispatch(chooseBackup())} />
}

export default ImportButton
