import { useState } from "react"
import { useForm, type FieldErrors, type ResolverResult, type UseFormReturn } from "react-hook-form"
import type { TextInput } from "react-native"
import { shallowEqual } from "react-redux"
import { useFormScroll, type FormScroll } from "@/components/forms/useFormScroll"
import { useAppSelector } from "@/hooks/storeHooks"
import { selectAllBibs, selectAllRunners } from "@/reducers/selectors"
import type { Race } from "@/types"
import { localDay } from "@/utils/race/days"
import { followName } from "@/utils/race/followName"
import { raceFormValues, readRaceFields, type RaceFormContext, type RaceFormValues } from "@/utils/race/raceForm"

type ValueName = keyof RaceFormValues

export type RaceFormListener = (values: RaceFormValues, isChanged: boolean) => void

export interface RaceFormState {
  form: UseFormReturn<RaceFormValues>
  context: RaceFormContext
  /** The one way to change values, so that the rest follows the name and problems stay current. */
  change: (changes: Partial<RaceFormValues>) => void
  /** The text fields on screen. The form's own setFocus waits a moment, and keys typed in it would land in the old field. */
  inputs: Map<ValueName, TextInput | null>
  /** The text field that has the focus, or had it last. */
  activeField: ValueName | undefined
  setActiveField: (field: ValueName) => void
  scroll: FormScroll
}

const validate = (values: RaceFormValues, context: RaceFormContext): ResolverResult<RaceFormValues> => {
  const problems = Object.entries(readRaceFields(values, context))
    // A missing distance is no mistake: Save asks for it.
    .filter(([field, { problem }]) => problem && (values.distanceCategory || !field.startsWith("distance")))
    .map(([field, { problem }]) => [field, { type: "validate", message: problem }])
  return problems.length ? { values: {}, errors: Object.fromEntries(problems) as FieldErrors } : { values, errors: {} }
}

/** The state of a race's fields, starting from what was typed before or from the race being edited. */
export const useRaceForm = (typed?: Partial<RaceFormValues>, stored?: Race, onChange?: RaceFormListener): RaceFormState => {
  const races = useAppSelector(selectAllBibs)
  const runners = useAppSelector(selectAllRunners)
  const { unit, lastDistanceUnit, lastRunnerId } = useAppSelector((state) => state.settings)
  const usualUnit = stored?.distanceCategory === "CUSTOM" ? unit : (lastDistanceUnit ?? unit)
  const context = { today: localDay(), stored }
  const follow = (values: RaceFormValues): RaceFormValues => ({ ...values, ...followName(values, races, usualUnit) })

  const [defaultValues] = useState(() => {
    const values = { ...raceFormValues(stored, usualUnit, lastRunnerId), ...typed }
    // A draft may name a runner who has since been deleted, or none where it showed the first one.
    const runnerIds = runners.map(({ id }) => id)
    const runnerId =
      [values.runnerId ?? runnerIds[0], lastRunnerId, runnerIds[0]].find((id) => id && runnerIds.includes(id)) ?? null
    return follow({ ...values, runnerId })
  })
  const form = useForm<RaceFormValues>({
    defaultValues,
    mode: "onBlur",
    shouldFocusError: false,
    resolver: (values) => validate(values, context),
  })
  const [inputs] = useState<RaceFormState["inputs"]>(() => new Map())
  const [activeField, setActiveField] = useState<ValueName>()
  const scroll = useFormScroll()

  const change = (changes: Partial<RaceFormValues>): void => {
    const before = { ...form.getValues() }
    const values = follow({ ...before, ...changes })
    const fields = Object.keys(values) as ValueName[]
    for (const field of fields) {
      if (values[field] !== before[field]) form.setValue(field, values[field])
    }
    // A field that is being typed in isn't judged until it is left. Validation draws every field, so it runs only for news.
    const { errors } = validate(values, context)
    const outdated = fields.filter((field) => {
      const { error, isTouched } = form.getFieldState(field)
      const isJudged = error || (isTouched && values[field] && !(field in changes))
      return isJudged && error?.message !== (errors as FieldErrors<RaceFormValues>)[field]?.message
    })
    if (outdated.length > 0) void form.trigger(outdated)
    onChange?.(values, !shallowEqual(values, defaultValues))
  }

  return { form, context, change, inputs, activeField, setActiveField, scroll }
}
