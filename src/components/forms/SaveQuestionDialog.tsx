import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import type { RaceSave } from "@/components/forms/useRaceSave"
import AppText from "@/components/ui/AppText"
import Dialog from "@/components/ui/Dialog"
import Tappable from "@/components/ui/Tappable"
import TextButton from "@/components/ui/TextButton"
import { useAppSelector } from "@/hooks/storeHooks"
import { selectUnit } from "@/reducers/selectors"
import theme from "@/theme"
import type { Distance, Race } from "@/types"
import { afterNextPaint } from "@/utils/afterNextPaint"
import { yearOf } from "@/utils/race/days"
import { CATEGORY_LABELS } from "@/utils/race/distances"
import { durationText, durationWords } from "@/utils/race/durations"
import { distanceLabel, distanceValues } from "@/utils/race/followName"
import { longDateText } from "@/utils/race/raceDates"
import type { RaceFormValues } from "@/utils/race/raceForm"
import type { Answers, DistanceQuestion } from "@/utils/race/saveQuestions"

const TITLES = { time: "Which time did you run?", distance: "Which distance was it?", twin: "Save this race twice?" }

interface Props {
  race: RaceFormState
  saving: RaceSave
}

/** Asks for what the form won't assume. The answer carries on with the save. */
const SaveQuestionDialog = ({ race, saving: { question, closeQuestion, save } }: Props): ReactElement | null => {
  const unit = useAppSelector(selectUnit)
  if (!question) return null

  const goOn = (changes: Partial<RaceFormValues>, answers?: Answers): void => {
    closeQuestion()
    race.change(changes)
    save(answers)
  }

  // The field can take the focus only once the dialog has gone.
  const typeDistance = async (): Promise<void> => {
    closeQuestion()
    race.change({ distanceCategory: "CUSTOM", distanceMeters: "", isDistancePicked: true })
    await afterNextPaint()
    race.scroll.reveal("distanceMeters")
    race.inputs.get("distanceMeters")?.focus()
  }

  const answer = (label: string, onPress: () => void, inWords?: string): ReactElement => (
    <Tappable key={label} onPress={onPress} style={styles.answer}>
      <AppText variant="strong">{label}</AppText>
      {inWords ? <AppText color={theme.colors.textMuted}>{inWords}</AppText> : null}
    </Tappable>
  )

  const labelOf = (distance: Distance): string => distanceLabel(distanceValues(distance, unit))

  const offer = (distance: Distance | Race): ReactElement =>
    answer(labelOf(distance) + ("date" in distance ? `, as in ${yearOf(distance.date)}` : ""), () =>
      goOn({ ...distanceValues(distance, unit), isDistancePicked: true }),
    )

  const doubt = ({ named, tooFast }: DistanceQuestion): ReactElement | undefined =>
    named && (
      <AppText>
        The name says {labelOf(named)}, but{" "}
        {tooFast ? `${durationText(tooFast)} is very fast for that` : "an earlier race of this name had another distance"}.
      </AppText>
    )

  return (
    <Dialog
      title={TITLES[question.about]}
      onDismiss={closeQuestion}
      actions={
        <>
          <TextButton look="link" label="Cancel" onPress={closeQuestion} />
          {question.about === "twin" && <TextButton label="Save anyway" onPress={() => goOn({}, { twinId: question.twin.id })} />}
        </>
      }
    >
      {question.about === "time" && (
        <>
          <AppText>{question.reason}</AppText>
          {question.choices.map((seconds) =>
            answer(
              durationText(seconds),
              () => goOn({ finishSeconds: durationText(seconds) }, { seconds }),
              durationWords(seconds),
            ),
          )}
        </>
      )}
      {question.about === "distance" && (
        <>
          {doubt(question)}
          {question.offers.map(offer)}
          {answer(CATEGORY_LABELS.CUSTOM, typeDistance)}
        </>
      )}
      {question.about === "twin" && (
        <AppText>
          This runner already has a bib for {question.twin.name} ({labelOf(question.twin)}, {longDateText(question.twin)}).
        </AppText>
      )}
    </Dialog>
  )
}

const styles = StyleSheet.create({
  answer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: 12,
    minHeight: theme.touchTarget,
    paddingVertical: 4,
    paddingHorizontal: theme.gap,
    borderRadius: theme.radii.row,
    backgroundColor: theme.colors.row,
  },
})

export default SaveQuestionDialog
