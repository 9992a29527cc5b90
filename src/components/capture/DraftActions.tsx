import { useState, type ReactElement } from "react"
import SourceChoices from "@/components/capture/SourceChoices"
import { usePhotoSources } from "@/components/capture/usePhotoSources"
import ConfirmDialog from "@/components/ui/ConfirmDialog"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch } from "@/hooks/storeHooks"
import { skipDraft } from "@/reducers/draftThunks"
import type { Draft } from "@/utils/drafts/draft"
import { hasTypedText, lossText } from "@/utils/drafts/draftTexts"

/** Retake, and Skip for a photo of a batch. */
const DraftActions = ({ draft }: { draft: Draft }): ReactElement => {
  const dispatch = useAppDispatch()
  const [overlay, setOverlay] = useState<"retake" | "skip">()
  const close = (): void => setOverlay(undefined)
  const sources = usePhotoSources({ retakesDraftId: draft.id }, close)
  const isFromCamera = draft.source === "camera"
  const skip = (): void => {
    close()
    void dispatch(skipDraft(draft))
  }

  return (
    <>
      <TextButton look="quiet" label="Retake" onPress={isFromCamera ? sources.camera : () => setOverlay("retake")} />
      {draft.batch && (
        <TextButton look="quiet" label="Skip" onPress={isFromCamera || hasTypedText(draft) ? () => setOverlay("skip") : skip} />
      )}
      {(overlay === "retake" || sources.refused) && <SourceChoices title="Another photo" sources={sources} onClose={close} />}
      {overlay === "skip" && (
        <ConfirmDialog
          title="Skip this bib?"
          message={lossText(draft)}
          confirmLabel="Discard"
          onConfirm={skip}
          onCancel={close}
        />
      )}
    </>
  )
}

export default DraftActions
