import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import ChoiceChip from "@/components/ui/ChoiceChip"
import AppText from "@/components/ui/AppText"
import Icon from "@/components/ui/Icon"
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

/** A button on the background that names a choice, and opens a sheet to change it. */
const Picker = ({ title, summary, options }: Props): ReactElement => {
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <Tappable aria-label={`${title}: ${summary}`} onPress={() => setOpen(true)} style={styles.button}>
        <AppText variant="label" color={theme.colors.onBackground} numberOfLines={1} style={styles.summary}>
          {summary}
        </AppText>
        <Icon name="menu-down" color={theme.colors.onBackground} />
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
    borderColor: theme.colors.onBackgroundMuted,
    borderRadius: theme.radii.control,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
})

export default Picker
