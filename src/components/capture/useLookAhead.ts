import { useEffect } from "react"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { selectNextDraft } from "@/reducers/draftSlice"
import { lookAhead } from "@/reducers/draftThunks"

/** Finds the next draft's corners while the person is busy with something else. */
export const useLookAhead = (): void => {
  const dispatch = useAppDispatch()
  const photo = useAppSelector((state) => selectNextDraft(state)?.photo)

  useEffect(() => {
    if (!photo) return
    const looking = new AbortController()
    void dispatch(lookAhead(photo, looking.signal))
    return () => looking.abort()
  }, [dispatch, photo])
}
