import { useAppDispatch } from "@/hooks/storeHooks"
import { loadCollection } from "@/reducers/startupSlice"

export const useRetryStartup = (): (() => void) => {
  const dispatch = useAppDispatch()
  return () => void dispatch(loadCollection())
}
