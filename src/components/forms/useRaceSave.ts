import { useRef, useState } from "react"
import { Keyboard } from "react-native"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import { useAppSelector } from "@/hooks/storeHooks"
import { useOneAtATime } from "@/hooks/useOneAtATime"
import { selectAllBibs } from "@/reducers/selectors"
import type { Bib, RaceEntry } from "@/types"
import { afterNextPaint } from "@/utils/afterNextPaint"
import { entryOf, type RaceFormValues } from "@/utils/race/raceForm"
import { nextQuestion, type Answers, type SaveQuestion } from "@/utils/race/saveQuestions"

export interface RaceSave {
  isSaving: boolean
  /** Saves, or asks the next question. What has been answered isn't asked again. */
  save: (answer?: Answers) => void
  question: SaveQuestion | undefined
  closeQuestion: () => void
}

export const useRaceSave = (
  { form, context, inputs, scroll }: RaceFormState,
  onSave: (entry: RaceEntry) => Promise<Bib | undefined>,
  onSaved: (bib: Bib) => void,
): RaceSave => {
  const races = useAppSelector(selectAllBibs)
  const [question, setQuestion] = useState<SaveQuestion>()
  const [isSaving, run] = useOneAtATime()
  const answers = useRef<Answers>({})
  const isSaved = useRef(false)

  const saveValues = async (values: RaceFormValues): Promise<void> => {
    Keyboard.dismiss()
    const entry = entryOf(values, context)
    const next = nextQuestion(values, context, races, answers.current)
    if (next || !entry) return setQuestion(next)

    const bib = await onSave(entry)
    if (!bib) return
    isSaved.current = true
    onSaved(bib)
  }

  // The problems come in the order of the fields. Their messages take room, so they are drawn first.
  const showProblem = async (problems: object): Promise<void> => {
    const [first] = Object.keys(problems) as (keyof RaceFormValues)[]
    await afterNextPaint()
    scroll.reveal(first)
    inputs.get(first)?.focus()
  }

  const save: RaceSave["save"] = (answer) => {
    answers.current = { ...answers.current, ...answer }
    if (!isSaved.current) void run(form.handleSubmit(saveValues, (problems) => void showProblem(problems)))
  }

  return { isSaving, save, question, closeQuestion: () => setQuestion(undefined) }
}
