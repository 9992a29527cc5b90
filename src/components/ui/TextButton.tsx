import type { ReactElement } from "react"
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native"
import { Button } from "react-native-paper"
import { useGuardedPress } from "@/components/ui/doubleTap"
import Icon, { type IconName } from "@/components/ui/Icon"
import theme from "@/theme"

const { colors } = theme

const LOOKS = {
  /** A screen's main action. */
  main: { mode: "contained", buttonColor: colors.action, textColor: colors.text },
  /** On the navy background. */
  outline: { mode: "outlined", buttonColor: undefined, textColor: colors.onBackground },
  quiet: { mode: "text", buttonColor: undefined, textColor: colors.onBackgroundMuted },
  /** On a card, a sheet or a dialog. */
  link: { mode: "text", buttonColor: undefined, textColor: colors.link },
  danger: { mode: "text", buttonColor: undefined, textColor: colors.danger },
} as const

interface Props {
  label: string
  onPress: () => void
  look?: keyof typeof LOOKS
  icon?: IconName
  isBusy?: boolean
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

const TextButton = ({ label, onPress, look = "main", icon, isBusy, isDisabled, style }: Props): ReactElement => (
  <Button
    {...LOOKS[look]}
    accessibilityLabel={label}
    icon={icon && (() => <Icon name={icon} size={20} color={LOOKS[look].textColor} />)}
    loading={isBusy}
    disabled={isDisabled}
    onPress={useGuardedPress(onPress)}
    theme={{ colors: { surfaceDisabled: LOOKS[look].buttonColor, onSurfaceDisabled: LOOKS[look].textColor } }}
    style={[styles.button, look === "outline" && styles.outline, isDisabled && styles.disabled, style]}
    contentStyle={styles.content}
    labelStyle={[styles.label, !icon && !isBusy && styles.labelAlone]}
  >
    {label}
  </Button>
)

const styles = StyleSheet.create({
  button: { borderRadius: theme.radii.control, maxWidth: "100%" },
  outline: { borderColor: colors.onBackgroundMuted },
  disabled: { opacity: theme.pressedOpacity },
  content: { minHeight: theme.touchTarget },
  label: {
    fontFamily: theme.fonts.medium,
    fontSize: theme.fontSizes.body,
    lineHeight: theme.fontSizes.body * 1.4,
    flexShrink: 1,
  },
  labelAlone: { marginHorizontal: 10 },
})

export default TextButton
