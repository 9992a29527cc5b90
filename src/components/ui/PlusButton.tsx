import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import Icon from "@/components/ui/Icon"
import Tappable from "@/components/ui/Tappable"
import theme from "@/theme"

const SIZE = 56
const INSET = 20

/** How far the button and its margin reach into their corner. Content leaves this free at its end. */
export const PLUS_BUTTON_ROOM = SIZE + INSET + 12

interface Props {
  label: string
  onPress: () => void
  /** Moves the button left of something at the right edge. */
  clearance?: number
}

const PlusButton = ({ label, onPress, clearance = 0 }: Props): ReactElement => (
  <Tappable aria-label={label} onPress={onPress} style={[styles.button, { right: INSET + clearance }]}>
    <Icon name="plus" size={30} />
  </Tappable>
)

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    bottom: INSET,
    width: SIZE,
    height: SIZE,
    borderRadius: 20,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.colors.action,
    boxShadow: theme.shadow,
  },
})

export default PlusButton
