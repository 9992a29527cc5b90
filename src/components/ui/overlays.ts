import type { ViewProps } from "react-native"
import { createObservable } from "@/components/ui/observable"

/** The ids of the open sheets and dialogs, the topmost last. */
export const openOverlays = createObservable<readonly string[]>([])

/** Props that keep screen readers out of a view, and in the browser the keyboard too. */
export const outOfReach = (isHidden: boolean): ViewProps & { inert: boolean } => ({
  "aria-hidden": isHidden,
  inert: isHidden,
  collapsable: false,
})
