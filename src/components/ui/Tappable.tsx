import type { ReactElement } from "react"
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native"
import { useGuardedPress } from "@/components/ui/doubleTap"
import theme from "@/theme"

interface Props extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>
}

/** A button of any shape, at half opacity while pressed or disabled. */
const Tappable = ({ style, disabled, onPress, ...rest }: Props): ReactElement => (
  <Pressable
    role="button"
    {...rest}
    disabled={disabled}
    onPress={useGuardedPress(onPress)}
    style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
  />
)

const styles = StyleSheet.create({
  dimmed: { opacity: theme.pressedOpacity },
})

export default Tappable
