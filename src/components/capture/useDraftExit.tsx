import { useEffect, type ReactElement } from "react"
import AppText from "@/components/ui/AppText"
import Dialog from "@/components/ui/Dialog"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useLeaveGuard, type LeaveGuard } from "@/hooks/useLeaveGuard"
import { draftOpened } from "@/reducers/draftSlice"
import { changeDraft, discardDrafts } from "@/reducers/draftThunks"
import { isWorthKeeping, type Draft } from "@/utils/drafts/draft"
import { lossText } from "@/utils/drafts/draftTexts"

/** For a draft's first screen: Back asks whether to keep the draft, and does nothing while it is being saved. */
export const useDraftExit = (draft: Draft, isSaving = false): { question: ReactElement | null; finish: LeaveGuard["finish"] } => {
  const dispatch = useAppDispatch()
  const areStored = useAppSelector((state) => state.drafts.areStored)
  const guard = useLeaveGuard(true, { survivesReload: areStored })
  const later = areStored
    ? "It can wait on the wall for later."
    : "There isn't enough space to store it, so it can wait only while Bib Wall stays open."
  const keep = (): void => {
    guard.discard()
    dispatch(draftOpened(null))
    void dispatch(changeDraft(draft.id, { step: "image" }))
  }
  const discard = (): void => {
    guard.discard()
    void dispatch(discardDrafts([draft]))
  }

  const needsNoAnswer = isSaving || !isWorthKeeping(draft)
  useEffect(() => {
    if (guard.isAsking && needsNoAnswer) (isSaving ? guard.stay : discard)()
  })

  const question =
    guard.isAsking && !needsNoAnswer ? (
      <Dialog
        title="Leave without saving?"
        onDismiss={guard.stay}
        actions={
          <>
            <TextButton look="link" label="Keep editing" onPress={guard.stay} />
            <TextButton look="link" label="Finish later" onPress={keep} />
            <TextButton look="danger" label="Discard" onPress={discard} />
          </>
        }
      >
        <AppText>{`${later} ${lossText(draft)}`}</AppText>
      </Dialog>
    ) : null
  return { question, finish: guard.finish }
}
