import { router } from "expo-router"
import { useAppDispatch } from "@/hooks/storeHooks"
import { draftOpened } from "@/reducers/draftSlice"
import type { Draft } from "@/utils/drafts/draft"

/** Opens a draft where it was left, with the screens behind it that Back would have led to. */
export const useContinueDraft = (): ((draft: Draft) => void) => {
  const dispatch = useAppDispatch()
  return ({ id, replacesRaceId, style, step }) => {
    dispatch(draftOpened(id))
    if (replacesRaceId) router.push(`/bib/${replacesRaceId}`)
    router.navigate(style ? "/generate" : "/shape")
    if (step === "form") router.navigate("/new-race")
  }
}
