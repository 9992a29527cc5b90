import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Chip } from "react-native-paper"
import { useGuardedPress } from "@/components/ui/doubleTap"
import Icon, { type IconName } from "@/components/ui/Icon"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"

const { colors } = theme
const LINE_HEIGHT = 20
const HEIGHT = 44

interface Props {
  icon: IconName
  /** Empty where the icon has to do. */
  text: string
  label: string
  onPress: () => void
  /** A filter that is in force. */
  isActive?: boolean
}

const BarChip = ({ icon, text, label, onPress, isActive }: Props): ReactElement => {
  const color = isActive ? colors.text : colors.onBackground
  const marginVertical = Math.max(4, (HEIGHT - LINE_HEIGHT * useWindowClass().textScale) / 2)
  return (
    <Chip
      mode="outlined"
      accessibilityLabel={label}
      icon={() => <Icon name={icon} size={text ? 18 : 24} color={color} />}
      onPress={useGuardedPress(onPress)}
      style={[styles.chip, isActive && styles.active]}
      textStyle={[styles.text, { color, marginVertical }, !text && styles.noText]}
    >
      {text || "\u00a0"}
    </Chip>
  )
}

const styles = StyleSheet.create({
  chip: { borderRadius: theme.radii.control, borderColor: colors.onBackgroundMuted, backgroundColor: colors.background },
  active: { backgroundColor: colors.row },
  text: { maxWidth: 200, marginLeft: 6, marginRight: 12 },
  noText: { width: 0, marginLeft: 0 },
})

export default BarChip
