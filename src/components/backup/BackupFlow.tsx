import type { ReactElement } from "react"
import BackupProgress from "@/components/backup/BackupProgress"
import ImportChoice from "@/components/backup/ImportChoice"
import ImportResult from "@/components/backup/ImportResult"
import { useAppSelector } from "@/hooks/storeHooks"
import type { ImportCounts } from "@/reducers/backupSlice"
import { countText } from "@/utils/numbers"

const bibsAndRunners = (bibs: number, runners: number): string =>
  countText(bibs, "bib") + (runners > 0 ? ` and ${countText(runners, "runner")}` : "")

const countLines = ({ addedBibs, addedRunners, skippedBibs, skippedRunners }: ImportCounts): string[] => [
  `Added ${bibsAndRunners(addedBibs, addedRunners)}.`,
  ...(skippedBibs + skippedRunners > 0 ? [`Skipped ${bibsAndRunners(skippedBibs, skippedRunners)} already on this device.`] : []),
]

/** The dialogs of an export or an import, over whatever screen started it. */
const BackupFlow = (): ReactElement | null => {
  const backup = useAppSelector((state) => state.backup)
  switch (backup.stage) {
    case "idle":
      return null
    case "working":
      return <BackupProgress job={backup.job} share={backup.share} />
    case "choosing":
      return <ImportChoice summary={backup.summary} />
    case "imported":
      return <ImportResult title="Backup imported" lines={countLines(backup.counts)} />
    case "failed":
      return <ImportResult title={backup.title} lines={[backup.reason, "Nothing on this device has changed."]} />
  }
}

export default BackupFlow
