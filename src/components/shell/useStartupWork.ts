import { useEffect } from "react"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { resumeDrafts } from "@/reducers/draftResumeThunks"
import { storeDrafts } from "@/reducers/draftThunks"

const RETRY_MS = 2000

/** What runs behind the screens once the collection has loaded. */
export const useStartupWork = (): void => {
  const dispatch = useAppDispatch()

  const isReady = useAppSelector((state) => state.startup.status === "ready")
  useEffect(() => {
    if (isReady) void dispatch(resumeDrafts())
  }, [dispatch, isReady])

  // Space may be freed at any moment, in this app or in another.
  const areStored = useAppSelector((state) => state.drafts.areStored)
  useEffect(() => {
    if (areStored) return
    const timer = setInterval(() => void dispatch(storeDrafts([])), RETRY_MS)
    return () => clearInterval(timer)
  }, [dispatch, areStored])
}
