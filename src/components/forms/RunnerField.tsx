import { useState, type ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { Keyboard, ScrollView, StyleSheet, View } from "react-native"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import RunnerDialog from "@/components/runners/RunnerDialog"
import AppText from "@/components/ui/AppText"
import ChoiceChip from "@/components/ui/ChoiceChip"
import IconButton from "@/components/ui/IconButton"
import { useAppSelector } from "@/hooks/storeHooks"
import { selectAllRunners } from "@/reducers/selectors"
import theme from "@/theme"
import type { Runner } from "@/types"
import { FIRST_RUNNER_NAME } from "@/utils/race/recordSchemas"

const FIRST_RUNNER = { id: null, name: FIRST_RUNNER_NAME, color: theme.runnerColors.Orange }

/** The runners, starting with the one whom the form opened on or who was just added. One line, so that the name stays in sight. */
const RunnerField = ({ race: { form, change } }: { race: RaceFormState }): ReactElement => {
  const runners = useAppSelector(selectAllRunners)
  const runnerId = useWatch({ control: form.control, name: "runnerId" })
  const [firstId, setFirstId] = useState(runnerId)
  const [isAdding, setAdding] = useState(false)
  const unsaved = runners.length === 0 ? FIRST_RUNNER : undefined
  const ordered = [...runners].sort((one, other) => Number(other.id === firstId) - Number(one.id === firstId))

  const takeAdded = ({ id }: Runner): void => {
    change({ runnerId: id })
    setFirstId(id)
  }

  return (
    <View role="group" aria-label="Runner" style={styles.line}>
      <AppText variant="label">Runner</AppText>
      <ScrollView
        key={firstId}
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {unsaved && <ChoiceChip label={unsaved.name} isChosen onPress={Keyboard.dismiss} />}
        {ordered.map(({ id, name, color }) => (
          <ChoiceChip
            key={id}
            label={name}
            dotColor={color}
            isChosen={id === (runnerId ?? runners[0].id)}
            onPress={() => change({ runnerId: id })}
          />
        ))}
      </ScrollView>
      <IconButton icon="account-plus-outline" label="Add runner" color={theme.colors.link} onPress={() => setAdding(true)} />
      {isAdding && <RunnerDialog unsaved={unsaved} onSaved={takeAdded} onClose={() => setAdding(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 8, paddingBottom: 4 },
  scroller: { flex: 1 },
  chips: { gap: 8 },
})

export default RunnerField
