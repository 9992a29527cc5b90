import { router, useFocusEffect } from "expo-router"
import { useCallback, useEffect } from "react"
import { interruptedPick } from "@/components/capture/pickPhotos"
import { useAppDispatch } from "@/hooks/storeHooks"
import { draftOpened } from "@/reducers/draftSlice"
import { loadDrafts } from "@/reducers/draftThunks"
import { addPhotos } from "@/reducers/photoThunks"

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

  // However the wall was reached, no draft is open in front of it.
  useFocusEffect(useCallback(() => void dispatch(draftOpened(null)), [dispatch]))
}
