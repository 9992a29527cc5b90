import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"
import { ignoreSecondTap } from "@/components/ui/doubleTap"
import Icon from "@/components/ui/Icon"
import Tappable from "@/components/ui/Tappable"
import theme from "@/theme"

interface Props {
  title: string
  detail?: string
  /** What a screen reader says, where the title and the detail aren't enough. */
  label?: string
  leading?: ReactNode
  trailing?: ReactNode
  isDisabled?: boolean
  onPress: () => void
}

/** A pale row that leads somewhere. */
const ChevronRow = ({ title, detail, label, leading, trailing, isDisabled, onPress }: Props): ReactElement => (
  <Tappable
    aria-label={label ?? [title, detail].filter(Boolean).join(", ")}
    disabled={isDisabled}
    onPress={() => {
      // It may lead out of the app, as to a picker of the system, and then nothing here changes.
      ignoreSecondTap()
      onPress()
    }}
    style={styles.row}
  >
    {leading}
    <View style={styles.text}>
      <AppText variant="strong">{title}</AppText>
      {detail ? (
        <AppText variant="small" color={theme.colors.textMuted}>
          {detail}
        </AppText>
      ) : null}
    </View>
    {trailing}
    <Icon name="chevron-right" />
  </Tappable>
)

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 56,
    paddingVertical: 10,
    paddingLeft: theme.gap,
    paddingRight: 10,
    borderRadius: theme.radii.row,
    backgroundColor: theme.colors.row,
  },
  text: { flex: 1, gap: 2 },
})

export default ChevronRow
