import { getPendingResultAsync } from "expo-image-picker"
import { router } from "expo-router"
import { useEffect } from "react"
import { useAppDispatch } from "@/hooks/storeHooks"
import { openPhoto } from "@/reducers/draftSlice"

/** Android may close the app behind the photo picker. This carries on with the photo that was picked. */
export const useInterruptedPick = (): void => {
  const dispatch = useAppDispatch()
  useEffect(() => {
    void getPendingResultAsync().then(async (result) => {
      const photo = result && "assets" in result ? result.assets?.[0] : undefined
      if (photo && (await dispatch(openPhoto(photo)))) router.navigate("/shape")
    })
  }, [dispatch])
}
