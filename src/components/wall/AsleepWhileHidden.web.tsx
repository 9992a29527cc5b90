import { useIsFocused } from "expo-router"
import { Activity, type ReactNode } from "react"

/** The browser gives a covered screen no size, and FlashList would take every row for 0 high and draw them all. */
const AsleepWhileHidden = ({ children }: { children: ReactNode }): ReactNode => (
  <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>
)

export default AsleepWhileHidden
