import { useEffect, type ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { Keyboard, StyleSheet, View } from "react-native"
import DateField from "@/components/forms/DateField"
import DistanceFields from "@/components/forms/DistanceFields"
import FinishField from "@/components/forms/FinishField"
import FormScreen from "@/components/forms/FormScreen"
import LiveGeneratedBib from "@/components/forms/LiveGeneratedBib"
import RaceField from "@/components/forms/RaceField"
import ChipGroup from "@/components/ui/ChipGroup"
import ChoiceChip from "@/components/ui/ChoiceChip"
import LeaveDialog from "@/components/ui/LeaveDialog"
import Panel from "@/components/ui/Panel"
import TextButton from "@/components/ui/TextButton"
import { useAppSelector } from "@/hooks/storeHooks"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { useOneAtATime } from "@/hooks/useOneAtATime"
import { useRaceForm } from "@/components/forms/useRaceForm"
import { useWindowClass } from "@/hooks/useWindowClass"
import { selectAllRunners } from "@/reducers/selectors"
import { COURSE_TYPES, type Bib, type BibStyle, type RaceEntry } from "@/types"
import { COURSE_LABELS } from "@/utils/race/courses"
import { raceFormValues, type RaceFormValues } from "@/utils/race/raceForm"
import { FIRST_RUNNER_NAME } from "@/utils/race/recordSchemas"

interface Props {
  title: string
  /** A photo's picture, or the style of a bib that is drawn from the form. */
  preview: ReactElement | BibStyle
  stored?: Bib
  typed?: Partial<RaceFormValues>
  onChange?: (values: RaceFormValues) => void
  /** Resolves to undefined if the save failed. The form then stays as it is. */
  onSave: (entry: RaceEntry) => Promise<Bib | undefined>
  onSaved: (bib: Bib) => void
  /** Offers the way back to the shape editor that keeps what was typed. */
  onReshape?: () => void
}

/** The one form for adding and editing a race. */
const RaceForm = ({ title, preview, stored, typed, onChange, onSave, onSaved, onReshape }: Props): ReactElement => {
  const runners = useAppSelector(selectAllRunners)
  const { unit, lastRunnerId } = useAppSelector((state) => state.settings)
  const race = useRaceForm({ ...raceFormValues(stored, unit, lastRunnerId), ...typed }, stored)
  const { form } = race
  const [runnerId, courseType] = useWatch({ control: form.control, name: ["runnerId", "courseType"] })
  const guard = useLeaveGuard(form.formState.isDirty && stored !== undefined)
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => onChange?.({ ...values }) }),
    [form, onChange],
  )
  const isRoomy = !useWindowClass().hasLargeText
  const [isSaving, runSave] = useOneAtATime()

  const save = form.handleSubmit(async (entry) => {
    const bib = guard.isFinished ? undefined : await onSave(entry)
    if (!bib) return
    Keyboard.dismiss()
    guard.finish(() => onSaved(bib))
  })

  return (
    <FormScreen title={title} submitLabel="Save" isBusy={isSaving} onSubmit={() => runSave(() => save())}>
      {typeof preview === "string" ? <LiveGeneratedBib race={race} style={preview} /> : preview}
      {onReshape && (
        <TextButton look="quiet" icon="vector-square" label="Adjust shape" onPress={onReshape} style={styles.reshape} />
      )}
      <Panel>
        <RaceField race={race} name="name" next="date" />
        <DateField race={race} next="finishSeconds" />
        <DistanceFields race={race} />
        <FinishField race={race} />
        <ChipGroup label="Runner">
          {runners.length === 0 && <ChoiceChip label={FIRST_RUNNER_NAME} isChosen onPress={Keyboard.dismiss} />}
          {runners.map(({ id, name, color }) => (
            <ChoiceChip
              key={id}
              label={name}
              dotColor={color}
              isChosen={id === (runnerId ?? runners[0].id)}
              onPress={() => form.setValue("runnerId", id, { shouldDirty: true })}
            />
          ))}
        </ChipGroup>
        <ChipGroup label="Course">
          {COURSE_TYPES.map((option) => (
            <ChoiceChip
              key={option}
              label={COURSE_LABELS[option]}
              isChosen={option === courseType}
              onPress={() => form.setValue("courseType", option, { shouldDirty: true })}
            />
          ))}
        </ChipGroup>
      </Panel>
      <Panel>
        <View style={isRoomy && styles.pair}>
          <View style={isRoomy && styles.half}>
            <RaceField race={race} name="placement" next="fieldSize" />
          </View>
          <View style={isRoomy && styles.half}>
            <RaceField race={race} name="fieldSize" next="location" />
          </View>
        </View>
        <RaceField race={race} name="location" next="bibNumber" />
        <RaceField race={race} name="bibNumber" next="resultsUrl" />
        <RaceField race={race} name="resultsUrl" next="notes" />
        <RaceField race={race} name="notes" />
      </Panel>
      <LeaveDialog guard={guard} message="What you typed will be lost." />
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: 12 },
  reshape: { alignSelf: "center", marginVertical: -12 },
  half: { flex: 1 },
})

export default RaceForm
