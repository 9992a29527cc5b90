import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import type { RaceSave } from "@/components/forms/useRaceSave"
import AppText from "@/components/ui/AppText"
import Dialog from "@/components/ui/Dialog"
import Tappable from "@/components/ui/Tappable"
import TextButton from "@/components/ui/TextButton"
import theme from "@/theme"
import { DISTANCE_CATEGORIES, type DistanceCategory } from "@/types"
import { CATEGORY_LABELS } from "@/utils/race/distances"
import { durationText, durationWords } from "@/utils/race/durations"

interface Props {
  race: RaceFormState
  saving: RaceSave
}

/** Asks for what the form won't assume. The answer finishes the save. */
const SaveQuestionDialog = ({ race, saving: { question, closeQuestion, save } }: Props): ReactElement | null => {
  if (!question) return null

  const chooseDistance = (distanceCategory: DistanceCategory): void => {
    closeQuestion()
    race.change({ distanceCategory, isDistancePicked: true })
    if (distanceCategory !== "CUSTOM") return save()
    // The field can take the focus only once the dialog has gone.
    requestAnimationFrame(() => race.inputs.get("distanceMeters")?.focus())
  }

  const chooseTime = (seconds: number): void => {
    closeQuestion()
    race.change({ finishSeconds: durationText(seconds) })
    save({ isTimeChosen: true })
  }

  const answer = (label: string, onPress: () => void, inWords?: string): ReactElement => (
    <Tappable key={label} onPress={onPress} style={styles.answer}>
      <AppText variant="strong">{label}</AppText>
      {inWords ? <AppText color={theme.colors.textMuted}>{inWords}</AppText> : null}
    </Tappable>
  )

  return (
    <Dialog
      title={question.about === "distance" ? "Which distance was it?" : "Which time did you run?"}
      onDismiss={closeQuestion}
      actions={<TextButton look="link" label="Cancel" onPress={closeQuestion} />}
    >
      {question.about === "distance" ? (
        DISTANCE_CATEGORIES.map((option) => answer(CATEGORY_LABELS[option], () => chooseDistance(option)))
      ) : (
        <>
          <AppText>That is very slow for this distance. Its last two digits may be hundredths, which round up.</AppText>
          {question.seconds.map((seconds) => answer(durationText(seconds), () => chooseTime(seconds), durationWords(seconds)))}
        </>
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
    paddingHorizontal: theme.gap,
    borderRadius: theme.radii.row,
    backgroundColor: theme.colors.row,
  },
})

export default SaveQuestionDialog
