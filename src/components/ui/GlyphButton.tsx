import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import Glyph, { type GlyphName } from "@/components/ui/Glyph"
import Tappable from "@/components/ui/Tappable"
import theme from "@/theme"

interface Props {
  glyph: GlyphName
  label: string
  onPress: () => void
  color?: string
}

const GlyphButton = ({ glyph, label, onPress, color = theme.colors.onGround }: Props): ReactElement => (
  <Tappable aria-label={label} onPress={onPress} style={styles.button}>
    <Glyph name={glyph} size={26} color={color} />
  </Tappable>
)

const styles = StyleSheet.create({
  button: { width: theme.touchTarget, height: theme.touchTarget, alignItems: "center", justifyContent: "center" },
})

export default GlyphButton
