import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Copy from "@/components/ui/Copy"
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
      <Copy variant="small" color={theme.colors.inkMuted}>
        {label}
      </Copy>
      <Copy variant={isLarge ? "title" : "strong"}>{value}</Copy>
      {note ? (
        <Copy variant="small" color={theme.colors.inkMuted}>
          {note}
        </Copy>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: "100%", gap: 2 },
})

export default Figure
