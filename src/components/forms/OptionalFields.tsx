import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import RaceField from "@/components/forms/RaceField"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import { useReadings } from "@/components/forms/useReadings"
import Panel from "@/components/ui/Panel"
import { useWindowClass } from "@/hooks/useWindowClass"
import { placingText } from "@/utils/race/raceFacts"

/** The fields below the finish time. The last one's key saves. */
const OptionalFields = ({ race, onSubmit }: { race: RaceFormState; onSubmit: () => void }): ReactElement => {
  const isRoomy = !useWindowClass().hasLargeText
  const { placement, fieldSize } = useReadings(race, ["placement", "fieldSize"])
  const understood = placement.value ? placingText(placement.value, fieldSize.value ?? null) : undefined
  return (
    <Panel>
      <View style={isRoomy && styles.pair}>
        <View style={isRoomy && styles.half}>
          <RaceField race={race} name="placement" next="fieldSize" note={understood} />
        </View>
        <View style={isRoomy && styles.half}>
          <RaceField race={race} name="fieldSize" next="location" />
        </View>
      </View>
      <RaceField
        race={race}
        name="location"
        next="bibNumber"
        onChangeText={(location) => race.change({ location, suggestedLocation: null })}
      />
      <RaceField race={race} name="bibNumber" next="notes" />
      <RaceField race={race} name="notes" />
      <RaceField race={race} name="resultsUrl" returnKeyType="done" onSubmitEditing={onSubmit} />
    </Panel>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: 12 },
  half: { flex: 1 },
})

export default OptionalFields
