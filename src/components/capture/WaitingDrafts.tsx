import { useFocusEffect } from "expo-router"
import { useCallback, useState, type ReactElement } from "react"
import { useStore } from "react-redux"
import DraftNotice from "@/components/capture/DraftNotice"
import LostPhotos from "@/components/capture/LostPhotos"
import { useContinueDraft } from "@/components/capture/useContinueDraft"
import AppText from "@/components/ui/AppText"
import ConfirmDialog from "@/components/ui/ConfirmDialog"
import IconButton from "@/components/ui/IconButton"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { draftOpened, selectUnpreparedCount, selectWaitingDrafts, type WithDrafts } from "@/reducers/draftSlice"
import { discardDrafts } from "@/reducers/draftThunks"
import theme from "@/theme"
import { lossText, NOT_STORED, waitingText } from "@/utils/drafts/draftTexts"
import { wholeText } from "@/utils/numbers"

/** The wall's reminder of unfinished bibs. */
const WaitingDrafts = (): ReactElement => {
  const dispatch = useAppDispatch()
  const store = useStore<WithDrafts>()
  const count = useAppSelector((state) => selectWaitingDrafts(state).length)
  const unprepared = useAppSelector(selectUnpreparedCount)
  const areStored = useAppSelector((state) => state.drafts.areStored)
  const [isAsking, setAsking] = useState(false)
  const continueDraft = useContinueDraft()
  // However the wall was reached, no draft is open in front of it.
  useFocusEffect(useCallback(() => void dispatch(draftOpened(null)), [dispatch]))

  // Read when needed, so that typing in another draft doesn't redraw the wall's bar.
  const waiting = (): ReturnType<typeof selectWaitingDrafts> => selectWaitingDrafts(store.getState())
  const discard = (): void => {
    setAsking(false)
    void dispatch(discardDrafts(waiting()))
  }

  return (
    <>
      <LostPhotos />
      {count > 0 && (
        <DraftNotice
          buttons={
            <>
              <TextButton look="link" label="Continue" onPress={() => continueDraft(waiting()[0])} />
              <IconButton
                icon="trash-can-outline"
                label="Discard waiting bibs"
                color={theme.colors.textMuted}
                onPress={() => setAsking(true)}
              />
            </>
          }
        >
          <AppText variant="strong">{waitingText(count)}</AppText>
          {!areStored && (
            <AppText variant="small" color={theme.colors.danger}>
              {NOT_STORED}
            </AppText>
          )}
          {unprepared > 0 && (
            <AppText variant="small" color={theme.colors.textMuted}>
              {`Preparing ${wholeText(unprepared)} more`}
            </AppText>
          )}
        </DraftNotice>
      )}
      {isAsking && count > 0 && (
        <ConfirmDialog
          title={count === 1 ? "Discard the waiting bib?" : `Discard all ${wholeText(count)} waiting bibs?`}
          message={
            count === 1
              ? lossText(waiting()[0])
              : "What you typed for them is lost, and so are photos taken with this app. Photos from your library stay there."
          }
          confirmLabel="Discard"
          onConfirm={discard}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  )
}

export default WaitingDrafts
