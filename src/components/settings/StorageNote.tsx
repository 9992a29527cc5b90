import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Copy from "@/components/ui/Copy"
import theme from "@/theme"

const StorageNote = (): ReactElement => (
  <View style={styles.note}>
    <Copy variant="strong" color={theme.colors.onGround}>
      Your data stays on this device
    </Copy>
    <Copy variant="small" color={theme.colors.onGroundMuted}>
      {"There is no cloud sync, and your phone's own backups don't include your bibs. " +
        "Use Export backup to keep a copy or to move to another device."}
    </Copy>
  </View>
)

const styles = StyleSheet.create({
  note: { gap: 4, padding: 4 },
})

export default StorageNote
