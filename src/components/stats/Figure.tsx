import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"

const NARROWEST = 78

interface Props {
  label: string
  value: string
  note?: string
  isLarge?: boolean
}

/** A number under its label. */
const Figure = ({ label, value, note, isLarge }: Props): ReactElement => {
  const { textScale } = useWindowClass()
  return (
    <View accessible style={[styles.figure, !isLarge && { flexBasis: NARROWEST * textScale }]}>
      <AppText variant="small" color={theme.colors.textMuted}>
        {label}
      </AppText>
      <AppText variant={isLarge ? "title" : "strong"}>{value}</AppText>
      {note ? (
        <AppText variant="small" color={theme.colors.textMuted}>
          {note}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: "100%", gap: 2 },
})

export default Figure
