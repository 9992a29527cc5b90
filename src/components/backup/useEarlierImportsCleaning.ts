import { useEffect } from "react"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { cleanEarlierImports } from "@/reducers/importThunks"

const FIRST_SCREEN_MS = 3000

/** Starts once at each launch, after the first screen has had the device to itself. */
export const useEarlierImportsCleaning = (): void => {
  const dispatch = useAppDispatch()
  const isReady = useAppSelector((state) => state.startup.status === "ready")
  useEffect(() => {
    if (!isReady) return
    const timer = setTimeout(() => void dispatch(cleanEarlierImports()), FIRST_SCREEN_MS)
    return () => clearTimeout(timer)
  }, [dispatch, isReady])
}
