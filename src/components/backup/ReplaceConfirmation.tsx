import { useState, type ReactElement } from "react"
import Copy from "@/components/ui/Copy"
import Prompt from "@/components/ui/Prompt"
import TextButton from "@/components/ui/TextButton"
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
    <Prompt
      title="Replace everything?"
      onDismiss={onCancel}
      actions={
        <>
          <TextButton look="link" label="Cancel" onPress={onCancel} />
          <TextButton look="danger" label="Replace all" isDisabled={!isTyped} onPress={onConfirm} />
        </>
      }
    >
      <Copy>{message}</Copy>
      <TextField
        label="Type REPLACE to confirm"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={(typed) => setTyped(tidyTyped(typed) === "replace")}
        onSubmitEditing={() => isTyped && onConfirm()}
      />
    </Prompt>
  )
}

export default ReplaceConfirmation
