import { useState, type ReactElement } from "react"
import ReplaceConfirmation from "@/components/backup/ReplaceConfirmation"
import AppText from "@/components/ui/AppText"
import Dialog from "@/components/ui/Dialog"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import type { BackupSummary } from "@/reducers/backupSlice"
import { closeImport, importBackup } from "@/reducers/importThunks"
import theme from "@/theme"
import { localDay, longDayText } from "@/utils/race/days"
import { countText } from "@/utils/numbers"

const SET_ASIDE = "The damaged database and its photos are set aside, and nothing is deleted."

const unsavedText = (count: number): string =>
  count > 0 ? ` ${countText(count, "bib")} here ${count === 1 ? "is" : "are"} in no backup, or changed since the last one.` : ""

const ImportChoice = ({ summary }: { summary: BackupSummary }): ReactElement => {
  const { exportedAt, bibCount, soundPhotoCount, runnerCount, unsavedBibCount } = summary
  const dispatch = useAppDispatch()
  const isDamaged = useAppSelector((state) => state.startup.status === "failed")
  const presentCount = useAppSelector((state) => state.bibs.length)
  const [isConfirming, setConfirming] = useState(false)
  const cancel = (): void => void dispatch(closeImport())

  if (isConfirming) {
    const exchange = `This deletes the ${countText(presentCount, "bib")} and all runners on this device, and puts the backup's ${countText(bibCount, "bib")} in their place. It can't be undone.${unsavedText(unsavedBibCount)}`
    const arrival = `The backup's ${countText(bibCount, "bib")} and its runners replace everything on this device, which has no bibs.`
    return (
      <ReplaceConfirmation
        message={isDamaged ? SET_ASIDE : presentCount > 0 ? exchange : arrival}
        onConfirm={() => dispatch(importBackup("replace"))}
        onCancel={() => setConfirming(false)}
      />
    )
  }

  return (
    <Dialog
      title="Import this backup?"
      onDismiss={cancel}
      actions={
        <>
          <TextButton look="link" label="Cancel" onPress={cancel} />
          <TextButton look="danger" label="Replace all" onPress={() => setConfirming(true)} />
          <TextButton look="link" label="Merge" onPress={() => dispatch(importBackup("merge"))} />
        </>
      }
    >
      <AppText variant="strong">
        {[countText(bibCount, "bib"), countText(soundPhotoCount, "photo"), countText(runnerCount, "runner")].join(", ")}
      </AppText>
      <AppText color={theme.colors.textMuted}>Created {longDayText(localDay(new Date(exportedAt)))}</AppText>
      <AppText>
        {isDamaged
          ? `Either choice starts again from this backup. ${SET_ASIDE}`
          : "Merge adds the bibs that you don't have yet. Replace all keeps only what is in the backup."}
      </AppText>
    </Dialog>
  )
}

export default ImportChoice
