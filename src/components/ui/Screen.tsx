import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import theme from "@/theme"

interface Props {
  /** The tab bar already keeps clear of the home bar. */
  isTab?: boolean
  children: ReactNode
}

/** A navy screen, with its content clear of the system's bars and the notch. */
const Screen = ({ isTab, children }: Props): ReactElement => {
  const { top, left, right, bottom } = useSafeAreaInsets()
  return (
    <View
      style={[styles.background, { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: isTab ? 0 : bottom }]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: theme.colors.background },
})

export default Screen
