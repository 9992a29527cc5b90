import type { ReactElement } from "react"
import Copy from "@/components/ui/Copy"
import Prompt from "@/components/ui/Prompt"
import TextButton from "@/components/ui/TextButton"

interface Props {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
  onCancel: () => void
}

/** Asks before something that can't be undone. */
const ConfirmPrompt = ({ title, message, confirmLabel, cancelLabel = "Cancel", onConfirm, onCancel }: Props): ReactElement => (
  <Prompt
    title={title}
    onDismiss={onCancel}
    actions={
      <>
        <TextButton look="link" label={cancelLabel} onPress={onCancel} />
        <TextButton look="danger" label={confirmLabel} onPress={onConfirm} />
      </>
    }
  >
    <Copy>{message}</Copy>
  </Prompt>
)

export default ConfirmPrompt
