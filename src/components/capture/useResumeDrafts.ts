import { router, useFocusEffect } from "expo-router"
import { useCallback, useEffect } from "react"
import { interruptedPick } from "@/components/capture/pickPhotos"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { draftOpened } from "@/reducers/draftSlice"
import { loadDrafts, storeDrafts } from "@/reducers/draftThunks"
import { addPhotos } from "@/reducers/photoThunks"

const RETRY_MS = 2000

/** For the wall: takes up the drafts of an earlier run, and carries on with a pick that Android interrupted. */
export const useResumeDrafts = (): void => {
  const dispatch = useAppDispatch()

  useEffect(() => {
    void dispatch(loadDrafts()).then(async (purpose = {}) => {
      const files = await interruptedPick()
      if (files.length === 0 || !(await dispatch(addPhotos({ source: "library", files, purpose })))) return
      if (purpose.replacesRaceId) router.push(`/bib/${purpose.replacesRaceId}`)
      router.navigate("/shape")
    })
  }, [dispatch])

  // Space may be freed at any moment, in this app or in another.
  const areStored = useAppSelector((state) => state.drafts.areStored)
  useEffect(() => {
    if (areStored) return
    const timer = setInterval(() => void dispatch(storeDrafts([])), RETRY_MS)
    return () => clearInterval(timer)
  }, [dispatch, areStored])

  // However the wall was reached, no draft is open in front of it.
  useFocusEffect(useCallback(() => void dispatch(draftOpened(null)), [dispatch]))
}
