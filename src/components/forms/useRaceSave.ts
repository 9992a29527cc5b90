import { useRef, useState } from "react"
import { Keyboard } from "react-native"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import { useOneAtATime } from "@/hooks/useOneAtATime"
import type { Bib, RaceEntry } from "@/types"
import { entryOf, readRaceFields, type RaceFormValues } from "@/utils/race/raceForm"

/** What Save has to ask before it can go on. */
export type SaveQuestion = { about: "distance" } | { about: "time"; seconds: [withHundredths: number, asTyped: number] }

export interface RaceSave {
  isSaving: boolean
  /** A time that the person has just chosen isn't asked about again. */
  save: (options?: { isTimeChosen: boolean }) => void
  question: SaveQuestion | undefined
  closeQuestion: () => void
}

export const useRaceSave = (
  { form, context }: RaceFormState,
  onSave: (entry: RaceEntry) => Promise<Bib | undefined>,
  onSaved: (bib: Bib) => void,
): RaceSave => {
  const [question, setQuestion] = useState<SaveQuestion>()
  const [isSaving, run] = useOneAtATime()
  const isSaved = useRef(false)

  const saveValues = async (values: RaceFormValues, isTimeChosen: boolean): Promise<void> => {
    Keyboard.dismiss()
    // The values are valid, so only the distance can be missing.
    const entry = entryOf(values, context)
    if (!entry) return setQuestion({ about: "distance" })
    const { value, withHundredths } = readRaceFields(values, context).finishSeconds
    if (value && withHundredths && !isTimeChosen) return setQuestion({ about: "time", seconds: [withHundredths, value] })

    const bib = await onSave(entry)
    if (!bib) return
    isSaved.current = true
    onSaved(bib)
  }

  const save: RaceSave["save"] = (options) => {
    if (!isSaved.current) void run(form.handleSubmit((values) => saveValues(values, Boolean(options?.isTimeChosen))))
  }

  return { isSaving, save, question, closeQuestion: () => setQuestion(undefined) }
}
