import { useIsFocused } from "expo-router"
import { useEffect, type ReactElement } from "react"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"
import IconButton from "@/components/ui/IconButton"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useWindowClass } from "@/hooks/useWindowClass"
import { selectFoundBibs, selectHiddenBib } from "@/reducers/selectors"
import { bibShown, filterCleared } from "@/reducers/wallSlice"
import theme from "@/theme"

/** A bib that was saved and isn't on the wall looks lost, so the wall says why. Once nothing hides it, the wall goes to it. */
const HiddenBibNotice = (): ReactElement | null => {
  const dispatch = useAppDispatch()
  const bib = useAppSelector(selectHiddenBib)
  const cause = useAppSelector((state) => (bib && selectFoundBibs(state).includes(bib) ? "filters hide" : "search hides"))
  const { hasLargeText } = useWindowClass()
  const message = useIsFocused() && bib && `${hasLargeText ? "Saved" : `“${bib.name}” is saved`}, but your ${cause} it.`

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  if (!message) return null
  return (
    <View role="status" style={styles.notice}>
      <AppText variant="small" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.buttons}>
        <TextButton look="link" label="Show it" onPress={() => dispatch(filterCleared())} />
        <IconButton icon="close" label="Dismiss" color={theme.colors.text} onPress={() => dispatch(bibShown())} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    margin: 8,
    paddingLeft: 12,
    borderRadius: theme.radii.banner,
    backgroundColor: theme.colors.card,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: 8 },
  buttons: { flexDirection: "row", alignItems: "center" },
})

export default HiddenBibNotice
