import { useIsFocused, useNavigation } from "expo-router"
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation"
import { useEffect, useState } from "react"
import { useBrowserExits } from "@/hooks/useBrowserExits"

export interface LeaveGuard {
  isAsking: boolean
  stay: () => void
  discard: () => void
  /** True from the call of `finish` on. */
  isFinished: boolean
  /** The work is saved: lifts the guard, then navigates. */
  finish: (navigate: () => void) => void
}

/** Holds back every way out of a screen while it has unsaved work. */
export const useLeaveGuard = (hasUnsavedWork: boolean, { survivesReload = false } = {}): LeaveGuard => {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const [heldAction, setHeldAction] = useState<NavigationAction>()
  const [exit, setExit] = useState<{ navigate: () => void }>()

  const isGuarding = hasUnsavedWork && isFocused && !exit
  usePreventRemove(isGuarding, ({ data }) => setHeldAction(data.action))
  useBrowserExits(isGuarding, survivesReload)
  useEffect(() => exit?.navigate(), [exit])

  return {
    isAsking: heldAction !== undefined,
    stay: () => setHeldAction(undefined),
    discard: () => {
      setHeldAction(undefined)
      if (heldAction) navigation.dispatch(heldAction)
    },
    isFinished: exit !== undefined,
    finish: (navigate) => setExit({ navigate }),
  }
}
