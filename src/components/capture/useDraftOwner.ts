import { useEffect } from "react"
import { useAppDispatch } from "@/hooks/storeHooks"
import { draftDropped } from "@/reducers/draftSlice"

/** For the first screen of a flow: the draft, and its photo's memory, go when that screen does. */
export const useDraftOwner = (): void => {
  const dispatch = useAppDispatch()
  useEffect(
    () => () => {
      dispatch(draftDropped())
    },
    [dispatch],
  )
}
