import { useCallback, useEffect, useRef, type ReactElement } from "react"
import { View } from "react-native"
import { ProgressBar } from "react-native-paper"
import { CREATING_IMAGE, IMAGE_FAILED } from "@/components/sharing/wording"
import Copy from "@/components/ui/Copy"
import Prompt from "@/components/ui/Prompt"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useOneAtATime } from "@/hooks/useOneAtATime"
import { drawingEnded, sharePages } from "@/reducers/sharingSlice"
import theme from "@/theme"
import type { SharePage } from "@/utils/sharePages"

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
        <Prompt title={CREATING_IMAGE} actions={cancel}>
          <Copy aria-live="polite">{`${sharing.number} of ${sharing.pageCount}`}</Copy>
          <View>
            <ProgressBar
              progress={(sharing.number - 1) / sharing.pageCount}
              color={theme.colors.link}
              aria-label={CREATING_IMAGE}
            />
          </View>
        </Prompt>
      )}
      {sharing.status === "failed" && (
        <Prompt
          title={IMAGE_FAILED}
          onDismiss={stop}
          actions={
            <>
              {cancel}
              <TextButton label="Retry" onPress={share} />
            </>
          }
        >
          <Copy>{sharing.explanation}</Copy>
        </Prompt>
      )}
    </>
  )
}

export default ShareButton
