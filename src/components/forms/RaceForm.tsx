import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { StyleSheet } from "react-native"
import CourseField from "@/components/forms/CourseField"
import DateField from "@/components/forms/DateField"
import DistanceFields from "@/components/forms/DistanceFields"
import FinishField from "@/components/forms/FinishField"
import FormScreen from "@/components/forms/FormScreen"
import GuessButton from "@/components/forms/GuessButton"
import LiveGeneratedBib from "@/components/forms/LiveGeneratedBib"
import NameField from "@/components/forms/NameField"
import OptionalFields from "@/components/forms/OptionalFields"
import PhotoButton from "@/components/forms/PhotoButton"
import RunnerField from "@/components/forms/RunnerField"
import SaveQuestionDialog from "@/components/forms/SaveQuestionDialog"
import { useRaceForm, type RaceFormListener } from "@/components/forms/useRaceForm"
import { useRaceSave } from "@/components/forms/useRaceSave"
import type { FormPhoto } from "@/components/forms/ZoomedPhoto"
import Panel from "@/components/ui/Panel"
import TextButton from "@/components/ui/TextButton"
import type { Bib, BibStyle, RaceEntry } from "@/types"
import type { RaceFormValues } from "@/utils/race/raceForm"

interface Props {
  title: string
  /** A photo, or the style of a bib that is drawn from the form. */
  preview: FormPhoto | BibStyle
  stored?: Bib
  typed?: Partial<RaceFormValues>
  onChange?: RaceFormListener
  /** Resolves to undefined if the save failed. The form then stays as it is. */
  onSave: (entry: RaceEntry) => Promise<Bib | undefined>
  onSaved: (bib: Bib) => void
  /** Offers the way back to the shape editor, or to a generated bib's styles. */
  onReshape?: () => void
}

/** The one form for adding and editing a race. It saves once, and its screen decides what leaving does. */
const RaceForm = ({ title, preview, stored, typed, onChange, onSave, onSaved, onReshape }: Props): ReactElement => {
  const race = useRaceForm(typed, stored, onChange)
  const saving = useRaceSave(race, onSave, onSaved)
  const { form, inputs, activeField, scroll } = race
  const lacksCustomDistance = useWatch({
    control: form.control,
    compute: ({ distanceCategory, distanceMeters }: RaceFormValues) => distanceCategory === "CUSTOM" && !distanceMeters,
  })
  const isGenerated = typeof preview === "string"

  // Someone who works down the form goes from a chip straight on to the time.
  const goOnToTime = (): void => {
    const { date, finishSeconds } = form.getValues()
    const isInOrder = activeField && ["date", "distanceMeters", "finishSeconds"].includes(activeField)
    if (isInOrder && date && !finishSeconds) inputs.get("finishSeconds")?.focus()
  }

  return (
    <FormScreen
      title={title}
      submitLabel="Save"
      isBusy={saving.isSaving}
      onSubmit={() => saving.save()}
      scroll={scroll}
      picture={!isGenerated && <PhotoButton race={race} photo={preview} isSmall />}
      remark={<GuessButton race={race} />}
    >
      {isGenerated ? <LiveGeneratedBib race={race} style={preview} /> : <PhotoButton race={race} photo={preview} />}
      {onReshape && (
        <TextButton
          look="quiet"
          icon={isGenerated ? "palette-outline" : "vector-square"}
          label={isGenerated ? "Other styles" : "Adjust shape"}
          onPress={() => onReshape()}
          style={styles.reshape}
        />
      )}
      <Panel>
        <RunnerField race={race} />
        <NameField race={race} next="date" />
        <DateField race={race} next={lacksCustomDistance ? "distanceMeters" : "finishSeconds"} />
        <DistanceFields race={race} next="finishSeconds" onPresetChosen={goOnToTime} />
        <CourseField race={race} onChosen={() => lacksCustomDistance || goOnToTime()} />
        <FinishField race={race} />
      </Panel>
      <OptionalFields race={race} onSubmit={() => saving.save()} />
      <SaveQuestionDialog race={race} saving={saving} />
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  reshape: { alignSelf: "center", marginVertical: -12 },
})

export default RaceForm
