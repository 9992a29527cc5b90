import { useCallback, useEffect, useRef, type ReactElement } from "react"
import { CREATING_IMAGE, IMAGE_FAILED } from "@/components/sharing/wording"
import AppText from "@/components/ui/AppText"
import Dialog from "@/components/ui/Dialog"
import ProgressDialog from "@/components/backup/ProgressDialog"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useOneAtATime } from "@/hooks/useOneAtATime"
import { drawingEnded, sharePages } from "@/reducers/sharingSlice"
import type { SharePage } from "@/utils/images/sharePages"

/** The way to the share sheet, with the progress or the failure on the way there. */
const ShareButton = ({ pages }: { pages: SharePage[] }): ReactElement => {
  const dispatch = useAppDispatch()
  const sharing = useAppSelector((state) => state.sharing)
  const drawing = useRef<AbortController>(undefined)
  const [isBusy, run] = useOneAtATime()

  const share = (): void =>
    void run(() => {
      drawing.current = new AbortController()
      return dispatch(sharePages(pages, drawing.current.signal))
    })

  const stop = useCallback(() => {
    drawing.current?.abort()
    dispatch(drawingEnded())
  }, [dispatch])

  // No share sheet may spring open after the screen has been left.
  useEffect(() => stop, [stop])

  const cancel = <TextButton look="link" label="Cancel" onPress={stop} />
  return (
    <>
      <TextButton label="Share" isBusy={isBusy} isDisabled={pages.length === 0} onPress={share} />
      {sharing.status === "drawing" && (
        <ProgressDialog title={CREATING_IMAGE} fraction={(sharing.number - 1) / sharing.pageCount} actions={cancel}>
          <AppText aria-live="polite">{`${sharing.number} of ${sharing.pageCount}`}</AppText>
        </ProgressDialog>
      )}
      {sharing.status === "failed" && (
        <Dialog
          title={IMAGE_FAILED}
          onDismiss={stop}
          actions={
            <>
              {cancel}
              <TextButton label="Retry" onPress={share} />
            </>
          }
        >
          <AppText>{sharing.explanation}</AppText>
        </Dialog>
      )}
    </>
  )
}

export default ShareButton
