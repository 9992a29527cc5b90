import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"
import Dialog from "@/components/ui/Dialog"
import type { BackupJob } from "@/reducers/backupSlice"
import theme from "@/theme"

const TITLES: Record<BackupJob, string> = {
  exporting: "Creating backup",
  checking: "Checking backup",
  importing: "Importing backup",
}

const BackupProgress = ({ job, share }: { job: BackupJob; share: number }): ReactElement => {
  const percent = Math.floor(share * 100)
  return (
    <Dialog title={TITLES[job]}>
      {/* Paper's bar is animated from JavaScript in the browser, which is busy with the job. */}
      <View
        accessible
        role="progressbar"
        aria-label={TITLES[job]}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${share * 100}%` }]} />
      </View>
      <AppText color={theme.colors.textMuted}>{percent}% done. Keep Bib Wall open.</AppText>
    </Dialog>
  )
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: "hidden", backgroundColor: theme.colors.row },
  done: { height: "100%", backgroundColor: theme.colors.link },
})

export default BackupProgress
