import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { Platform } from "react-native"
import TextField, { type TextFieldProps } from "@/components/ui/TextField"
import type { RaceFormState } from "@/components/forms/useRaceForm"

const NOT_WORDS = { autoCapitalize: "none", autoCorrect: false } as const

const FIELDS = {
  name: { label: "Race name", isRequired: true, autoCapitalize: "words" },
  // The keypads that have digits along with "/", "-" and ".".
  date: {
    label: "Date",
    isRequired: true,
    keyboardType: Platform.select({ ios: "numbers-and-punctuation", android: "phone-pad" }),
    ...NOT_WORDS,
  },
  distanceMeters: { label: "Custom distance", keyboardType: "decimal-pad" },
  finishSeconds: { label: "Finish time", placeholder: "H:MM:SS", keyboardType: "decimal-pad" },
  placement: { label: "Placement", keyboardType: "number-pad" },
  fieldSize: { label: "Field size", keyboardType: "number-pad" },
  location: { label: "Location", autoCapitalize: "words" },
  bibNumber: { label: "Bib number", autoCapitalize: "characters", autoCorrect: false },
  notes: { label: "Notes", multiline: true },
  resultsUrl: { label: "Results link", placeholder: "https://", keyboardType: "url", ...NOT_WORDS },
} satisfies Record<string, TextFieldProps>

export type FieldName = keyof typeof FIELDS

/** The fields whose reading depends on another. */
const DEPENDANTS: Partial<Record<FieldName, FieldName[]>> = { distanceMeters: ["finishSeconds"], fieldSize: ["placement"] }

interface Props extends Pick<TextFieldProps, "note" | "beside" | "placeholder"> {
  race: RaceFormState
  name: FieldName
  /** Where the keyboard's Next key goes. */
  next?: FieldName
}

const RaceField = ({ race: { form }, name, next, ...rest }: Props): ReactElement => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name, rules: { deps: DEPENDANTS[name] } })
  return (
    <TextField
      {...FIELDS[name]}
      {...rest}
      {...(next && { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: () => form.setFocus(next) })}
      ref={ref}
      autoComplete="off"
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      problem={fieldState.error?.message}
    />
  )
}

export default RaceField
