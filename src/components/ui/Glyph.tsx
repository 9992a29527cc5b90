import Icon, { type MaterialDesignIconsIconName } from "@react-native-vector-icons/material-design-icons"
import type { ReactElement } from "react"
import theme from "@/theme"

export type GlyphName = MaterialDesignIconsIconName

interface Props {
  name: GlyphName
  size?: number
  color?: string
}

/** An icon. It is decoration: whatever holds it carries the label. */
const Glyph = ({ name, size = 24, color = theme.colors.ink }: Props): ReactElement => (
  <Icon name={name} size={size} color={color} aria-hidden />
)

export default Glyph
