import type { ReactElement } from "react"
import AppText from "@/components/ui/AppText"
import Dialog from "@/components/ui/Dialog"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch } from "@/hooks/storeHooks"
import type { BackupSummary } from "@/reducers/backupSlice"
import { closeImport, importTheRest } from "@/reducers/importThunks"
import { countText } from "@/utils/numbers"

const DamageNotice = ({ summary: { damagedPhotoCount, bibCount } }: { summary: BackupSummary }): ReactElement => {
  const dispatch = useAppDispatch()
  const cancel = (): void => void dispatch(closeImport())
  return (
    <Dialog
      title={`${countText(damagedPhotoCount, "photo")} ${damagedPhotoCount === 1 ? "is" : "are"} damaged or missing`}
      onDismiss={cancel}
      actions={
        <>
          <TextButton look="link" label="Cancel" onPress={cancel} />
          <TextButton look="link" label="Import the rest" onPress={() => dispatch(importTheRest())} />
        </>
      }
    >
      <AppText>{`The rest of this backup is sound, with the details of its ${countText(bibCount, "race")}.`}</AppText>
      <AppText>
        A bib without its photo is cut again from the original, or keeps the photo on this device. Failing both, it becomes a
        Classic bib.
      </AppText>
    </Dialog>
  )
}

export default DamageNotice
