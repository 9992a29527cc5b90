import { useIsFocused } from "expo-router"
import type { ReactNode } from "react"
import { Freeze } from "react-freeze"

/**
 * The browser gives a covered screen no size, and FlashList would take every row for 0 high and draw them all.
 * React's Activity won't do: it runs the list's cleanup and goes on rendering it, with indices of rows that are gone.
 */
const FreezeWhileCovered = ({ children }: { children: ReactNode }): ReactNode => (
  <Freeze freeze={!useIsFocused()}>{children}</Freeze>
)

export default FreezeWhileCovered
