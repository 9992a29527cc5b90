import { createContext, use, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"
import IconButton from "@/components/ui/IconButton"
import theme from "@/theme"

// The bottom sheet takes its handle as a component, and passes it none of our props.
export const SheetHeaderContext = createContext({ title: "", onClose: (): void => undefined })

/** A sheet's handle, title and Close, which stay while its content scrolls. */
const SheetHeader = (): ReactElement => {
  const { title, onClose } = use(SheetHeaderContext)
  return (
    <View>
      <View style={styles.handle} />
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" color={theme.colors.text} onPress={onClose} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  handle: { alignSelf: "center", width: 36, height: 4, marginTop: 8, borderRadius: 2, backgroundColor: theme.colors.border },
  titleRow: { flexDirection: "row", alignItems: "center", paddingLeft: theme.gap, paddingRight: 6, paddingBottom: 4 },
  title: { flex: 1 },
})

export default SheetHeader
