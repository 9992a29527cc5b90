import type { ReactElement } from "react"
import ConfirmDialog from "@/components/ui/ConfirmDialog"
import type { LeaveGuard } from "@/hooks/useLeaveGuard"

const LeaveDialog = ({ guard, message }: { guard: LeaveGuard; message: string }): ReactElement | null =>
  guard.isAsking ? (
    <ConfirmDialog
      title="Leave without saving?"
      message={message}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onCancel={guard.stay}
      onConfirm={guard.discard}
    />
  ) : null

export default LeaveDialog
