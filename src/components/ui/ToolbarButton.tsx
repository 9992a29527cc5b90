import type { ComponentProps, ReactElement } from "react"
import { StyleSheet } from "react-native"
import AppText from "@/components/ui/AppText"
import Icon, { type IconName } from "@/components/ui/Icon"
import Tappable from "@/components/ui/Tappable"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"

interface Props extends ComponentProps<typeof Tappable> {
  icon: IconName
  label: string
  color?: string
}

/** A quiet action: an icon over its label. Large text leaves no room for the icon, unless that shows a switch's state. */
const ToolbarButton = ({ icon, label, color = theme.colors.onBackgroundMuted, style, ...rest }: Props): ReactElement => {
  const { hasLargeText } = useWindowClass()
  return (
    <Tappable aria-label={label} {...rest} style={[styles.button, style]}>
      {(!hasLargeText || rest.role === "switch") && <Icon name={icon} size={22} color={color} />}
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
  label: { textAlign: "center" },
})

export default ToolbarButton
