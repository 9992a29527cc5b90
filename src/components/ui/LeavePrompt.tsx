import type { ReactElement } from "react"
import ConfirmPrompt from "@/components/ui/ConfirmPrompt"
import type { LeaveGuard } from "@/hooks/useLeaveGuard"

const LeavePrompt = ({ guard, message }: { guard: LeaveGuard; message: string }): ReactElement | null =>
  guard.isAsking ? (
    <ConfirmPrompt
      title="Leave without saving?"
      message={message}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onCancel={guard.stay}
      onConfirm={guard.discard}
    />
  ) : null

export default LeavePrompt
