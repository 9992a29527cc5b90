import { useIsFocused } from "expo-router"
import { useEffect } from "react"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { bannerShown } from "@/reducers/bannerSlice"
import { selectHiddenBib } from "@/reducers/selectors"
import { bibShown } from "@/reducers/wallSlice"

/** A bib that was saved and isn't on the wall looks lost, so the wall says why. */
export const useHiddenNewcomerNotice = (): void => {
  const dispatch = useAppDispatch()
  const hidden = useAppSelector(selectHiddenBib)
  const isFocused = useIsFocused()

  useEffect(() => {
    if (!isFocused || !hidden) return
    dispatch(bannerShown({ tone: "warning", text: `“${hidden.name}” is saved, but your filters hide it.` }))
    dispatch(bibShown())
  }, [dispatch, hidden, isFocused])
}
