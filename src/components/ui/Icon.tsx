import MaterialIcon, { type MaterialDesignIconsIconName } from "@react-native-vector-icons/material-design-icons"
import type { ReactElement } from "react"
import theme from "@/theme"

export type IconName = MaterialDesignIconsIconName

interface Props {
  name: IconName
  size?: number
  color?: string
}

/** An icon. It is decoration: whatever holds it carries the label. */
const Icon = ({ name, size = 24, color = theme.colors.text }: Props): ReactElement => (
  <MaterialIcon name={name} size={size} color={color} aria-hidden />
)

export default Icon
