import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import AppText from "@/components/ui/AppText"
import Icon, { type IconName } from "@/components/ui/Icon"
import Tappable from "@/components/ui/Tappable"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"

interface Props {
  icon: IconName
  label: string
  isMain?: boolean
  onPress: () => void
}

/** A quiet action: an icon over its label. Large text leaves no room for the icon. */
const ToolbarButton = ({ icon, label, isMain, onPress }: Props): ReactElement => {
  const { hasLargeText, isShort } = useWindowClass()
  const color = isMain ? theme.colors.text : theme.colors.onBackgroundMuted
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.button, isShort && styles.half, isMain && styles.main]}>
      {!hasLargeText && <Icon name={icon} size={22} color={color} />}
      <AppText variant="small" color={color} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minWidth: theme.touchTarget,
    minHeight: theme.touchTarget,
    paddingHorizontal: 3,
    paddingVertical: 6,
    borderRadius: theme.radii.control,
  },
  half: { minWidth: "50%" },
  main: { backgroundColor: theme.colors.action },
  label: { textAlign: "center" },
})

export default ToolbarButton
