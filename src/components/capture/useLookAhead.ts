import { useEffect } from "react"
import { useAppSelector } from "@/hooks/storeHooks"
import { useServices } from "@/hooks/useServices"
import { selectNextDraft } from "@/reducers/draftSlice"

/** Finds the next draft's corners while the person is busy with something else. If that fails, its editor looks itself. */
export const useLookAhead = (): void => {
  const { photos } = useServices()
  const photo = useAppSelector((state) => selectNextDraft(state)?.photo)

  useEffect(() => {
    if (!photo) return
    const looking = new AbortController()
    photos.lookAhead(photo, looking.signal).catch(() => undefined)
    return () => looking.abort()
  }, [photos, photo])
}
