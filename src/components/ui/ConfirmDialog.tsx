import type { ReactElement, ReactNode } from "react"
import AppText from "@/components/ui/AppText"
import Dialog from "@/components/ui/Dialog"
import TextButton from "@/components/ui/TextButton"

interface Props {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  /** Holds back the confirming button, as until something is typed into `children`. */
  isLocked?: boolean
  children?: ReactNode
  onConfirm: () => void
  onCancel: () => void
}

/** Asks before something that can't be undone. */
const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isLocked,
  children,
  onConfirm,
  onCancel,
}: Props): ReactElement => (
  <Dialog
    title={title}
    onDismiss={onCancel}
    actions={
      <>
        <TextButton look="link" label={cancelLabel} onPress={onCancel} />
        <TextButton look="danger" label={confirmLabel} isDisabled={isLocked} onPress={onConfirm} />
      </>
    }
  >
    <AppText>{message}</AppText>
    {children}
  </Dialog>
)

export default ConfirmDialog
