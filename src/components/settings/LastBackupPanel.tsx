import type { ReactElement } from "react"
import AppText from "@/components/ui/AppText"
import Panel from "@/components/ui/Panel"
import { useAppSelector } from "@/hooks/storeHooks"
import { selectIsBackupDue } from "@/reducers/lastBackupSlice"
import theme from "@/theme"
import { countText } from "@/utils/numbers"
import { localDay, longDayText } from "@/utils/race/days"

const LastBackupPanel = (): ReactElement => {
  const { madeAt, changedCount } = useAppSelector((state) => state.lastBackup)
  const isDue = useAppSelector(selectIsBackupDue)
  const bibs = changedCount === 0 ? "No bibs" : countText(changedCount, "bib")
  const [have, are] = changedCount === 1 ? ["has", "is"] : ["have", "are"]
  return (
    <Panel testID="last-backup">
      <AppText variant="strong">{madeAt ? `Last backup: ${longDayText(localDay(new Date(madeAt)))}` : "No backup yet"}</AppText>
      {(madeAt !== null || changedCount > 0) && (
        <AppText variant="small" color={isDue ? theme.colors.danger : theme.colors.textMuted}>
          {madeAt ? `${bibs} ${have} changed since.` : `${bibs} ${are} waiting for one.`}
        </AppText>
      )}
    </Panel>
  )
}

export default LastBackupPanel
