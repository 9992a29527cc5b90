import { useState, type ReactElement } from "react"
import ConfirmDialog from "@/components/ui/ConfirmDialog"
import TextField from "@/components/ui/TextField"
import { tidyTyped } from "@/utils/parse/typedText"

interface Props {
  message: string
  onConfirm: () => void
  onCancel: () => void
}

const ReplaceConfirmation = ({ message, onConfirm, onCancel }: Props): ReactElement => {
  const [isTyped, setTyped] = useState(false)
  return (
    <ConfirmDialog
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
    </ConfirmDialog>
  )
}

export default ReplaceConfirmation
