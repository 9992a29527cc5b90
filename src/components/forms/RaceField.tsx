import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { Platform } from "react-native"
import TextField, { type TextFieldProps } from "@/components/ui/TextField"
import type { RaceFormState } from "@/components/forms/useRaceForm"

const NOT_WORDS = { autoCapitalize: "none", autoCorrect: false } as const

// The keypads that have digits along with "/", "-" and ".".
const DIGITS_AND_SIGNS = {
  keyboardType: Platform.select({ ios: "numbers-and-punctuation", android: "phone-pad" } as const),
  ...NOT_WORDS,
} as const

const FIELDS = {
  name: { label: "Race name", isRequired: true, autoCapitalize: "words" },
  date: { label: "Date", isRequired: true, ...DIGITS_AND_SIGNS },
  distanceMeters: { label: "Custom distance", keyboardType: "decimal-pad" },
  finishSeconds: { label: "Finish time", placeholder: "H:MM:SS", keyboardType: "decimal-pad" },
  placement: { label: "Placement", ...DIGITS_AND_SIGNS },
  fieldSize: { label: "Field size", keyboardType: "number-pad" },
  location: { label: "Location", autoCapitalize: "words" },
  bibNumber: { label: "Bib number", autoCapitalize: "characters", autoCorrect: false },
  notes: { label: "Notes", multiline: true },
  resultsUrl: { label: "Results link", placeholder: "https://", keyboardType: "url", ...NOT_WORDS },
} satisfies Record<string, TextFieldProps>

export type FieldName = keyof typeof FIELDS

interface Props extends Omit<TextFieldProps, "label"> {
  race: RaceFormState
  name: FieldName
  /** Where the keyboard's Next key goes. */
  next?: FieldName
}

const RaceField = ({ race: { form, change, inputs, setActiveField, scroll }, name, next, ...rest }: Props): ReactElement => {
  const {
    field: { value, onBlur },
    fieldState,
  } = useController({ control: form.control, name })
  return (
    <TextField
      {...FIELDS[name]}
      {...(next && { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: () => inputs.get(next)?.focus() })}
      ref={(input) => void inputs.set(name, input)}
      frameRef={scroll.mark(name)}
      autoComplete="off"
      value={value}
      onChangeText={(text) => change({ [name]: text })}
      onFocus={() => setActiveField(name)}
      // An empty field may be left for later: only Save calls it missing.
      onBlur={value ? onBlur : undefined}
      problem={fieldState.error?.message}
      {...rest}
    />
  )
}

export default RaceField
