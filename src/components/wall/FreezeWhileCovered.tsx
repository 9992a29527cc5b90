import type { ReactNode } from "react"

/** Phones keep a covered screen laid out, so the list needs no care there. See the browser's twin. */
const FreezeWhileCovered = ({ children }: { children: ReactNode }): ReactNode => children

export default FreezeWhileCovered
