import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Copy from "@/components/ui/Copy"
import Glyph from "@/components/ui/Glyph"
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
    onPress={onPress}
    style={styles.row}
  >
    {leading}
    <View style={styles.words}>
      <Copy variant="strong">{title}</Copy>
      {detail ? (
        <Copy variant="small" color={theme.colors.inkMuted}>
          {detail}
        </Copy>
      ) : null}
    </View>
    {trailing}
    <Glyph name="chevron-right" />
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
  words: { flex: 1, gap: 2 },
})

export default ChevronRow
