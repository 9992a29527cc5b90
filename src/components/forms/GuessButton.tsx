import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { StyleSheet } from "react-native"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import AppText from "@/components/ui/AppText"
import Tappable from "@/components/ui/Tappable"
import theme from "@/theme"
import { guessText } from "@/utils/race/followName"

/** What Save would store although nobody picked it. A tap leads to the chips. */
const GuessButton = ({ race: { form, scroll } }: { race: RaceFormState }): ReactElement | null => {
  const guess = useWatch({ control: form.control, compute: guessText })
  if (!guess) return null
  return (
    <Tappable
      aria-label={`Guessed: ${guess}`}
      accessibilityHint="Shows the choices"
      onPress={() => scroll.reveal(form.getValues("isDistancePicked") ? "courseType" : "distanceCategory")}
      style={styles.guess}
    >
      <AppText variant="small" color={theme.colors.onBackgroundMuted}>
        Guessed
      </AppText>
      <AppText variant="label" color={theme.colors.gold} style={styles.value}>
        {guess}
      </AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  guess: { flexShrink: 1, minWidth: 150, minHeight: theme.touchTarget, justifyContent: "center" },
  value: { textDecorationLine: "underline" },
})

export default GuessButton
