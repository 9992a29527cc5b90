import { useIsFocused } from "expo-router"
import { shallowEqual } from "react-redux"
import { useAppSelector } from "@/hooks/storeHooks"
import { useKept } from "@/hooks/useKept"
import { selectOpenDraft } from "@/reducers/draftSlice"
import type { Draft } from "@/utils/drafts/draft"

/**
 * Undefined on a screen that was reached without one, as by the browser's Forward after a save.
 * Its typed text is as of the screen's last coming to the front, or every key would draw each of the draft's screens.
 */
export const useOpenDraft = (): Draft | undefined => {
  const isFocused = useIsFocused()
  const { draft } = useAppSelector(
    (state) => ({ draft: selectOpenDraft(state), isFocused }),
    (one, other) =>
      one.isFocused === other.isFocused && shallowEqual({ ...one.draft, typed: null }, { ...other.draft, typed: null }),
  )
  return useKept(draft)
}
