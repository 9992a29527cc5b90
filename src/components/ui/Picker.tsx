import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import ChoiceChip from "@/components/ui/ChoiceChip"
import Copy from "@/components/ui/Copy"
import Glyph from "@/components/ui/Glyph"
import Sheet from "@/components/ui/Sheet"
import Tappable from "@/components/ui/Tappable"
import theme from "@/theme"

export interface PickerOption {
  key: string
  label: string
  dotColor?: string
  isChosen: boolean
  choose: () => void
}

interface Props {
  title: string
  /** What is chosen now, in words. */
  summary: string
  options: PickerOption[]
}

/** A button on the ground that names a choice, and opens a sheet to change it. */
const Picker = ({ title, summary, options }: Props): ReactElement => {
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <Tappable aria-label={`${title}: ${summary}`} onPress={() => setOpen(true)} style={styles.button}>
        <Copy variant="label" color={theme.colors.onGround} numberOfLines={1} style={styles.summary}>
          {summary}
        </Copy>
        <Glyph name="menu-down" color={theme.colors.onGround} />
      </Tappable>
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <View style={styles.chips}>
            {options.map(({ key, choose, ...chip }) => (
              <ChoiceChip
                key={key}
                {...chip}
                onPress={() => {
                  setOpen(false)
                  choose()
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: theme.touchTarget,
    paddingLeft: 12,
    paddingRight: 6,
    borderWidth: 1,
    borderColor: theme.colors.onGroundMuted,
    borderRadius: theme.radii.control,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
})

export default Picker
