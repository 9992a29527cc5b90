import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import ChipGroup from "@/components/ui/ChipGroup"
import RunnerDot from "@/components/ui/RunnerDot"
import Tappable from "@/components/ui/Tappable"
import theme from "@/theme"

const ColorChoice = ({ chosen, onChoose }: { chosen: string; onChoose: (color: string) => void }): ReactElement => (
  <ChipGroup label="Color">
    <View style={styles.swatches}>
      {Object.entries(theme.runnerColors).map(([name, color]) => {
        const isChosen = color === chosen.toUpperCase()
        return (
          <Tappable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isChosen}
            onPress={() => onChoose(color)}
            style={[styles.swatch, isChosen && styles.chosen]}
          >
            <RunnerDot color={color} size={36} />
          </Tappable>
        )
      })}
    </View>
  </ChipGroup>
)

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", flexWrap: "wrap", gap: 8, width: 4 * (theme.touchTarget + 8) },
  swatch: {
    width: theme.touchTarget,
    height: theme.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.touchTarget / 2,
  },
  chosen: { borderWidth: 3, borderColor: theme.colors.text },
})

export default ColorChoice
