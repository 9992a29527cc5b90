import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"
import theme from "@/theme"

const StorageNote = (): ReactElement => (
  <View style={styles.note}>
    <AppText variant="strong" color={theme.colors.onBackground}>
      Your data stays on this device
    </AppText>
    <AppText variant="small" color={theme.colors.onBackgroundMuted}>
      {"There is no cloud sync, and your phone's own backups don't include your bibs. " +
        "Use Export backup to keep a copy or to move to another device."}
    </AppText>
  </View>
)

const styles = StyleSheet.create({
  note: { gap: 4, padding: 4 },
})

export default StorageNote
