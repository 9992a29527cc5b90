import { router } from "expo-router"
import { useAppDispatch } from "@/hooks/storeHooks"
import { useOneAtATime } from "@/hooks/useOneAtATime"
import { startAdjusting } from "@/reducers/draftThunks"

/** Opens a saved bib's photo in the shape editor. */
export const useAdjustShape = (): ((raceId: string) => Promise<void>) => {
  const dispatch = useAppDispatch()
  const [, run] = useOneAtATime()
  return (raceId) =>
    run(async () => {
      if (await dispatch(startAdjusting(raceId))) router.navigate("/shape")
    })
}
