import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useObservable } from "@/components/ui/observable"
import { openOverlays, outOfReach } from "@/components/ui/overlays"

/** Hides the screens from screen readers while a sheet or a dialog is open, since React Native ignores aria-modal. */
const BehindOverlays = ({ children }: { children: ReactNode }): ReactElement => (
  <View {...outOfReach(useObservable(openOverlays).length > 0)} style={styles.screens}>
    {children}
  </View>
)

const styles = StyleSheet.create({
  screens: { flex: 1 },
})

export default BehindOverlays
