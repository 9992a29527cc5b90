import { useCallback } from "react"
import { useAppSelector } from "@/hooks/storeHooks"
import { useLoaded, type Loaded } from "@/hooks/useLoaded"
import { useServices } from "@/hooks/useServices"
import { selectUnit } from "@/reducers/selectors"
import { dataUriOf } from "@/utils/images/dataUri"
import type { SharePage } from "@/utils/images/sharePages"

/** The address of a share page's picture. */
export const useDrawnPage = (page: SharePage): Loaded<string> => {
  const { sharing } = useServices()
  const unit = useAppSelector(selectUnit)
  return useLoaded(
    useCallback((signal: AbortSignal) => sharing.drawPage(page, unit, signal).then(dataUriOf), [sharing, page, unit]),
  )
}
