import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Chip } from "react-native-paper"
import Glyph from "@/components/ui/Glyph"
import RunnerDot from "@/components/ui/RunnerDot"
import theme from "@/theme"

const { colors } = theme

interface Props {
  label: string
  isChosen: boolean
  onPress: () => void
  /** A runner's colour. */
  dotColor?: string
  /** On the navy ground, not on a card or a sheet. */
  isOnGround?: boolean
}

const ChoiceChip = ({ label, isChosen, onPress, dotColor, isOnGround }: Props): ReactElement => {
  const mark = isChosen ? <Glyph name="check" size={18} color={colors.ink} /> : dotColor && <RunnerDot color={dotColor} />
  return (
    <Chip
      mode="outlined"
      accessibilityLabel={label}
      selected={isChosen}
      showSelectedCheck={false}
      icon={mark ? () => mark : undefined}
      onPress={onPress}
      style={[styles.chip, isOnGround && styles.onGround, isChosen && styles.chosen]}
      textStyle={[styles.label, isOnGround && !isChosen && styles.labelOnGround]}
    >
      {label}
    </Chip>
  )
}

const styles = StyleSheet.create({
  chip: { borderRadius: theme.radii.control, borderColor: colors.border, backgroundColor: colors.card, maxWidth: "100%" },
  onGround: { borderColor: colors.onGroundMuted, backgroundColor: colors.ground },
  chosen: { borderColor: colors.ink, backgroundColor: colors.row },
  label: { color: colors.ink, marginVertical: 13, flexShrink: 1 },
  labelOnGround: { color: colors.onGround },
})

export default ChoiceChip
