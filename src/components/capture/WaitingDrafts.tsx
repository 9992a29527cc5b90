import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useStore } from "react-redux"
import { useContinueDraft } from "@/components/capture/useContinueDraft"
import { useResumeDrafts } from "@/components/capture/useResumeDrafts"
import AppText from "@/components/ui/AppText"
import ConfirmDialog from "@/components/ui/ConfirmDialog"
import IconButton from "@/components/ui/IconButton"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { selectUnpreparedCount, selectWaitingDrafts, type WithDrafts } from "@/reducers/draftSlice"
import { discardDrafts } from "@/reducers/draftThunks"
import theme from "@/theme"
import { lossText, NOT_STORED, waitingText } from "@/utils/drafts/draftTexts"
import { wholeText } from "@/utils/numbers"

/** The wall's reminder of unfinished bibs. */
const WaitingDrafts = (): ReactElement | null => {
  const dispatch = useAppDispatch()
  const store = useStore<WithDrafts>()
  const count = useAppSelector((state) => selectWaitingDrafts(state).length)
  const unprepared = useAppSelector(selectUnpreparedCount)
  const areStored = useAppSelector((state) => state.drafts.areStored)
  const [isAsking, setAsking] = useState(false)
  const continueDraft = useContinueDraft()
  useResumeDrafts()
  if (count === 0) return null

  // Read when needed, so that typing in another draft doesn't redraw the wall's bar.
  const waiting = (): ReturnType<typeof selectWaitingDrafts> => selectWaitingDrafts(store.getState())
  const discard = (): void => {
    setAsking(false)
    void dispatch(discardDrafts(waiting()))
  }

  return (
    <View style={styles.bar}>
      <View style={styles.words}>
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
      </View>
      <View style={styles.buttons}>
        <TextButton look="link" label="Continue" onPress={() => continueDraft(waiting()[0])} />
        <IconButton
          icon="trash-can-outline"
          label="Discard waiting bibs"
          color={theme.colors.textMuted}
          onPress={() => setAsking(true)}
        />
      </View>
      {isAsking && (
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
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginHorizontal: 14,
    marginVertical: 6,
    paddingLeft: theme.gap,
    borderRadius: theme.radii.row,
    backgroundColor: theme.colors.row,
  },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: 4 },
  buttons: { flexDirection: "row", alignItems: "center", marginLeft: "auto" },
})

export default WaitingDrafts
