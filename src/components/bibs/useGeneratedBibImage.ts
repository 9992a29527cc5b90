import { useEffect, useState } from "react"
import { useAppDispatch } from "@/hooks/storeHooks"
import { useServices } from "@/hooks/useServices"
import type { GeneratedBibContent } from "@/imaging/generatedBib"
import { failureShown } from "@/reducers/bannerSlice"
import { dataUriOf } from "@/utils/images/dataUri"

// Long enough that a word being typed is drawn once, not for each letter.
const TYPING_PAUSE_MS = 120

/** The address of a generated bib's picture. The last picture stays until the next is drawn. */
export const useGeneratedBibImage = (
  { style, name, number, footer }: GeneratedBibContent,
  longEdge: number,
): string | undefined => {
  const dispatch = useAppDispatch()
  const { images } = useServices()
  const [address, setAddress] = useState<string>()

  useEffect(() => {
    let isWanted = true
    const timer = setTimeout(async () => {
      const drawn = await images
        .drawGenerated({ style, name, number, footer }, longEdge)
        .catch((error) => void dispatch(failureShown(error)))
      if (isWanted) setAddress(drawn && dataUriOf(drawn))
    }, TYPING_PAUSE_MS)
    return () => {
      isWanted = false
      clearTimeout(timer)
    }
  }, [dispatch, images, style, name, number, footer, longEdge])

  return address
}
