import { useState } from "react"

/** The value, or the last one there was, so that a screen stays whole while it slides away after its subject has gone. */
export const useKept = <T>(value: T | null | undefined): T | undefined => {
  const [kept, setKept] = useState(value ?? undefined)
  if (value && value !== kept) setKept(value)
  return value ?? kept
}
