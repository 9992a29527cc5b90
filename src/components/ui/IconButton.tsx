import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import Icon, { type IconName } from "@/components/ui/Icon"
import Tappable from "@/components/ui/Tappable"
import theme from "@/theme"

interface Props {
  icon: IconName
  label: string
  onPress: () => void
  color?: string
}

const IconButton = ({ icon, label, onPress, color = theme.colors.onBackground }: Props): ReactElement => (
  <Tappable aria-label={label} onPress={onPress} style={styles.button}>
    <Icon name={icon} size={26} color={color} />
  </Tappable>
)

const styles = StyleSheet.create({
  button: { width: theme.touchTarget, height: theme.touchTarget, alignItems: "center", justifyContent: "center" },
})

export default IconButton
