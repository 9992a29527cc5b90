import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Chip } from "react-native-paper"
import { useGuardedPress } from "@/components/ui/doubleTap"
import Icon from "@/components/ui/Icon"
import RunnerDot from "@/components/ui/RunnerDot"
import theme from "@/theme"

const { colors } = theme

interface Props {
  label: string
  isChosen: boolean
  onPress: () => void
  /** A runner's colour. */
  dotColor?: string
  /** On the navy background, not on a card or a sheet. */
  isOnBackground?: boolean
}

const ChoiceChip = ({ label, isChosen, onPress, dotColor, isOnBackground }: Props): ReactElement => {
  const mark = isChosen ? <Icon name="check" size={18} color={colors.text} /> : dotColor && <RunnerDot color={dotColor} />
  return (
    <Chip
      mode="outlined"
      accessibilityLabel={label}
      selected={isChosen}
      showSelectedCheck={false}
      icon={mark ? () => mark : undefined}
      onPress={useGuardedPress(onPress)}
      style={[styles.chip, isOnBackground && styles.onBackground, isChosen && styles.chosen]}
      textStyle={[styles.label, isOnBackground && !isChosen && styles.labelOnBackground]}
    >
      {label}
    </Chip>
  )
}

const styles = StyleSheet.create({
  chip: { borderRadius: theme.radii.control, borderColor: colors.border, backgroundColor: colors.card, maxWidth: "100%" },
  onBackground: { borderColor: colors.onBackgroundMuted, backgroundColor: colors.background },
  chosen: { borderColor: colors.text, backgroundColor: colors.row },
  label: { color: colors.text, marginVertical: 13, flexShrink: 1 },
  labelOnBackground: { color: colors.onBackground },
})

export default ChoiceChip
