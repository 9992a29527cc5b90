import type { ReactElement } from "react"
import DamageNotice from "@/components/backup/DamageNotice"
import ImportChoice from "@/components/backup/ImportChoice"
import ImportResult from "@/components/backup/ImportResult"
import ProgressDialog from "@/components/backup/ProgressDialog"
import { reportLines } from "@/components/backup/reportLines"
import SamePersonQuestion from "@/components/backup/SamePersonQuestion"
import SavedQuestion from "@/components/backup/SavedQuestion"
import AppText from "@/components/ui/AppText"
import { useAppSelector } from "@/hooks/storeHooks"
import type { BackupJob } from "@/reducers/backupSlice"
import theme from "@/theme"

const JOB_TITLES: Record<BackupJob, string> = {
  exporting: "Creating backup",
  saving: "Saving backup",
  checking: "Checking backup",
  importing: "Importing backup",
}

/** The dialogs of an export or an import, over whatever screen started it. */
const BackupFlow = (): ReactElement | null => {
  const flow = useAppSelector((state) => state.backup)
  switch (flow.stage) {
    case "idle":
    case "picking":
      return null
    case "working":
      return (
        <ProgressDialog title={JOB_TITLES[flow.job]} fraction={flow.fraction}>
          <AppText color={theme.colors.textMuted}>{Math.floor(flow.fraction * 100)}% done. Keep Bib Wall open.</AppText>
        </ProgressDialog>
      )
    case "confirming":
      return <SavedQuestion />
    case "damaged":
      return <DamageNotice summary={flow.summary} />
    case "choosing":
      return <ImportChoice summary={flow.summary} />
    case "matching":
      return <SamePersonQuestion key={flow.unanswered.length} match={flow.unanswered[0]} />
    case "imported":
      return <ImportResult title="Backup imported" lines={reportLines(flow.report)} />
    case "failed":
      return <ImportResult title={flow.title} lines={[flow.reason, "Nothing on this device has changed."]} />
  }
}

export default BackupFlow
