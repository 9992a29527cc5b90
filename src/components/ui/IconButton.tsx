import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { IconButton as PaperIconButton } from "react-native-paper"
import { useGuardedPress } from "@/components/ui/doubleTap"
import Icon, { type IconName } from "@/components/ui/Icon"
import theme from "@/theme"

const ICON_SIZE = 26
const DOT_SIZE = 12

interface Props {
  icon: IconName
  label: string
  onPress: () => void
  color?: string
  isDisabled?: boolean
  /** Marks that something waits behind the button. */
  hasDot?: boolean
  /** What a screen reader says after the label, such as the dot's meaning. */
  hint?: string
}

const IconButton = ({
  icon,
  label,
  onPress,
  color = theme.colors.onBackground,
  isDisabled,
  hasDot,
  hint,
}: Props): ReactElement => (
  <PaperIconButton
    icon={() => (
      <View>
        <Icon name={icon} size={ICON_SIZE} color={color} />
        {hasDot && <View testID="icon-dot" style={styles.dot} />}
      </View>
    )}
    iconColor={color}
    accessibilityLabel={label}
    accessibilityHint={hint}
    disabled={isDisabled}
    hitSlop={0}
    onPress={useGuardedPress(onPress)}
    style={[styles.button, isDisabled && styles.disabled]}
  />
)

const styles = StyleSheet.create({
  button: { width: theme.touchTarget, height: theme.touchTarget, margin: 0, borderRadius: theme.radii.row },
  disabled: { opacity: theme.pressedOpacity },
  dot: {
    position: "absolute",
    top: -2,
    right: -2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: theme.colors.background,
    backgroundColor: theme.colors.action,
  },
})

export default IconButton
