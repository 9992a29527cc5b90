import { useFocusEffect } from "expo-router"
import { useCallback, useMemo } from "react"
import { AppState } from "react-native"
import { useAppDispatch } from "@/hooks/storeHooks"
import { editDraft } from "@/reducers/draftThunks"
import type { Draft } from "@/utils/drafts/draft"
import { throttle, type Throttled } from "@/utils/throttle"

const WRITE_PAUSE_MS = 1000

/** Typed text lives in the form. The draft gets a copy at most once a second, and when the screen or the app is left. */
export const useDraftTyping = (draftId: string, step: Draft["step"]): Throttled<Draft["typed"]> => {
  const dispatch = useAppDispatch()
  const typing = useMemo(
    () => throttle((typed: Draft["typed"]) => void dispatch(editDraft(draftId, { typed, step })), WRITE_PAUSE_MS),
    [dispatch, draftId, step],
  )

  useFocusEffect(
    useCallback(() => {
      const listener = AppState.addEventListener("change", typing.flush)
      return () => {
        listener.remove()
        typing.flush()
      }
    }, [typing]),
  )
  return typing
}
