import { useCallback } from "react"
import { useAppDispatch } from "@/hooks/storeHooks"
import { useLoaded } from "@/hooks/useLoaded"
import { cutDraft } from "@/reducers/draftThunks"
import type { ShapedPhoto } from "@/types"
import type { Draft } from "@/utils/drafts/draft"

/** Undefined for a generated bib, and while a resumed draft is being cut. */
export const useCut = ({ id, photo, shape }: Draft): ShapedPhoto | undefined => {
  const dispatch = useAppDispatch()
  return useLoaded(
    useCallback(() => (photo ? dispatch(cutDraft({ id, photo, shape })) : undefined), [dispatch, id, photo, shape]),
  ).value
}
