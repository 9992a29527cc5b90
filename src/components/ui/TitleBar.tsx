import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"

const LONG_TITLE = 20

interface Props {
  title: string
  left?: ReactNode
  right?: ReactNode
}

const TitleBar = ({ title, left, right }: Props): ReactElement => {
  const { isShort, textScale, hasLargeText } = useWindowClass()
  const isTight = title.length * textScale > LONG_TITLE
  return (
    <View style={[styles.bar, !isShort && styles.roomy]}>
      <View style={styles.side}>{left}</View>
      <AppText
        role="heading"
        aria-live="polite"
        variant={isTight ? (hasLargeText ? "strong" : "heading") : "title"}
        color={theme.colors.gold}
        numberOfLines={isShort ? 1 : 2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{right}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", minHeight: theme.touchTarget, paddingHorizontal: 4 },
  roomy: { minHeight: 56 },
  side: { minWidth: theme.touchTarget },
  title: { flex: 1, textAlign: "center" },
})

export default TitleBar
