import { useState, type ReactElement } from "react"
import ConfirmPrompt from "@/components/ui/ConfirmPrompt"
import TextField from "@/components/ui/TextField"
import { tidyTyped } from "@/utils/typedText"

interface Props {
  message: string
  onConfirm: () => void
  onCancel: () => void
}

const ReplaceConfirmation = ({ message, onConfirm, onCancel }: Props): ReactElement => {
  const [isTyped, setTyped] = useState(false)
  return (
    <ConfirmPrompt
      title="Replace everything?"
      message={message}
      confirmLabel="Replace all"
      isLocked={!isTyped}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <TextField
        label="Type REPLACE to confirm"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={(typed) => setTyped(tidyTyped(typed) === "replace")}
        onSubmitEditing={() => isTyped && onConfirm()}
      />
    </ConfirmPrompt>
  )
}

export default ReplaceConfirmation
