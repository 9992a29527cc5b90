import type { ReactElement } from "react"
import AppText from "@/components/ui/AppText"
import Dialog from "@/components/ui/Dialog"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch } from "@/hooks/storeHooks"
import { confirmBackup } from "@/reducers/exportThunks"

const SavedQuestion = (): ReactElement => {
  const dispatch = useAppDispatch()
  const answer = (wasSaved: boolean) => (): void => void dispatch(confirmBackup(wasSaved))
  return (
    <Dialog
      title="Did you save the backup?"
      onDismiss={answer(false)}
      actions={
        <>
          <TextButton look="link" label="No" onPress={answer(false)} />
          <TextButton look="link" label="Yes" onPress={answer(true)} />
        </>
      }
    >
      <AppText>It counts as your last backup only if you saved or sent it somewhere.</AppText>
    </Dialog>
  )
}

export default SavedQuestion
