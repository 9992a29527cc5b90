import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import AppText from "@/components/ui/AppText"
import Icon, { type IconName } from "@/components/ui/Icon"
import Tappable from "@/components/ui/Tappable"
import theme from "@/theme"

type Props = { label: string; onPress: () => void; isDisabled?: boolean } & ({ icon: IconName } | { isChecked: boolean })

/** A quiet button for what few bibs need. With `isChecked` it is a checkbox. */
const OptionButton = ({ label, onPress, isDisabled, ...kind }: Props): ReactElement => (
  <Tappable
    aria-label={label}
    {...("isChecked" in kind && { role: "checkbox", "aria-checked": kind.isChecked })}
    disabled={isDisabled}
    onPress={onPress}
    style={styles.button}
  >
    <Icon
      name={"icon" in kind ? kind.icon : kind.isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
      size={22}
      color={theme.colors.onBackgroundMuted}
    />
    <AppText variant="label" color={theme.colors.onBackgroundMuted} style={styles.label}>
      {label}
    </AppText>
  </Tappable>
)

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: theme.touchTarget, maxWidth: "100%" },
  label: { flexShrink: 1 },
})

export default OptionButton
