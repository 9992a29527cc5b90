import { useState, type ReactElement } from "react"
import TextField from "@/components/ui/TextField"

interface Props {
  initial: string
  problem: string | undefined
  onChange: (name: string) => void
  onSubmit: () => void
}

/** Keeps its own text: a dialog's content is drawn a render late, which would move the caret. */
const RunnerNameField = ({ initial, problem, onChange, onSubmit }: Props): ReactElement => {
  const [text, setText] = useState(initial)
  return (
    <TextField
      label="Name"
      value={text}
      problem={problem}
      autoFocus={initial === ""}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={(name) => {
        setText(name)
        onChange(name)
      }}
      onSubmitEditing={onSubmit}
    />
  )
}

export default RunnerNameField
