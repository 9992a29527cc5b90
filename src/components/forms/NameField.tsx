import { useState, type ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { ScrollView, StyleSheet } from "react-native"
import RaceField, { type FieldName } from "@/components/forms/RaceField"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import AppText from "@/components/ui/AppText"
import Icon from "@/components/ui/Icon"
import Tappable from "@/components/ui/Tappable"
import { useAppSelector } from "@/hooks/storeHooks"
import { selectAllBibs } from "@/reducers/selectors"
import theme from "@/theme"
import { suggestNames } from "@/utils/race/earlierRaces"
import { takeSuggestion } from "@/utils/race/followName"

/** The race's name, with earlier names to choose from. An empty one takes the focus. */
const NameField = ({ race, next }: { race: RaceFormState; next: FieldName }): ReactElement => {
  const { form, context, change, inputs, activeField } = race
  const races = useAppSelector(selectAllBibs)
  const name = useWatch({ control: form.control, name: "name" })
  const [startsEmpty] = useState(!name)
  // Not hidden on blur: in a browser the tap on a suggestion blurs the field first.
  const suggestions = activeField === "name" && name !== context.stored?.name ? suggestNames(name, races) : []

  const choose = (suggestion: string): void => {
    change(takeSuggestion(suggestion, form.getValues(), races))
    inputs.get(next)?.focus()
  }

  return (
    <>
      <RaceField race={race} name="name" next={next} autoFocus={startsEmpty} />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          testID="name-suggestions"
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.row}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((suggestion) => (
            <Tappable
              key={suggestion}
              aria-label={suggestion}
              accessibilityHint="Fills in this earlier race's name, course and location"
              onPress={() => choose(suggestion)}
              style={styles.suggestion}
            >
              <Icon name="history" size={18} />
              <AppText variant="label">{suggestion}</AppText>
            </Tappable>
          ))}
        </ScrollView>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // It takes the place of the field's empty note.
  row: { flexGrow: 0, marginTop: -theme.fontSizes.small, marginBottom: 8 },
  suggestions: { gap: 8 },
  suggestion: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: theme.touchTarget,
    paddingHorizontal: 12,
    borderRadius: theme.radii.control,
    backgroundColor: theme.colors.row,
  },
})

export default NameField
