import { useAppSelector } from "@/hooks/storeHooks"
import { useKept } from "@/hooks/useKept"
import { selectOpenDraft } from "@/reducers/draftSlice"
import type { Draft } from "@/utils/drafts/draft"

/** Undefined on a screen that was reached without one, as by the browser's Forward after a save. */
export const useOpenDraft = (): Draft | undefined => useKept(useAppSelector(selectOpenDraft))
