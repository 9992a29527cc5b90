import { router, useIsFocused } from "expo-router"
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from "react"
import { ActivityIndicator } from "react-native"
import BatchProgress from "@/components/capture/BatchProgress"
import DraftActions from "@/components/capture/DraftActions"
import { useDraftExit } from "@/components/capture/useDraftExit"
import ShapeEditor from "@/components/shape/ShapeEditor"
import EmptyState from "@/components/ui/EmptyState"
import { goBack } from "@/components/ui/goBack"
import TitledScreen from "@/components/ui/TitledScreen"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useLoaded } from "@/hooks/useLoaded"
import { useServices } from "@/hooks/useServices"
import { reportingFailure } from "@/reducers/bannerSlice"
import { cutDraft, editDraft, saveAsReplacement } from "@/reducers/draftThunks"
import theme from "@/theme"
import type { ShapeChoice } from "@/types"
import { isWorthKeeping, type Draft } from "@/utils/drafts/draft"
import { editorTitle } from "@/utils/drafts/draftTexts"

/** The shape editor, on a draft. */
const ShapeScreen = ({ draft }: { draft: Draft }): ReactElement => {
  const dispatch = useAppDispatch()
  const { photos } = useServices()
  const { id, photo, batch, replacesRaceId } = draft
  const { value: opened, problem } = useLoaded(useCallback(() => (photo ? photos.open(photo) : undefined), [photos, photo]))
  const [isSaving, setSaving] = useState(false)
  const exit = useDraftExit(draft, isSaving)

  // The last of a batch was skipped, or turned out to be unreadable.
  const isFocused = useIsFocused()
  const isLeftEmpty = useAppSelector((state) => state.drafts.openId === null) && isFocused
  const leave = useEffectEvent(() => exit.finish(goBack))
  useEffect(() => void (isLeftEmpty && leave()), [isLeftEmpty])

  const save = async (shape: ShapeChoice, isChanged: boolean): Promise<void> => {
    // Nothing has changed, and the saved bib may have been cut from a larger photo than its original.
    if (!isChanged && !isWorthKeeping(draft)) return goBack()
    void dispatch(editDraft(id, { shape }))
    setSaving(true)
    if (replacesRaceId) {
      if (await dispatch(saveAsReplacement(id, replacesRaceId))) return exit.finish(goBack)
    } else if (await dispatch(reportingFailure(cutDraft({ id, photo, shape })))) {
      void dispatch(editDraft(id, { step: "form" }))
      router.navigate("/new-race")
    }
    setSaving(false)
  }

  const actions = draft.source !== "stored" && <DraftActions draft={draft} />
  return (
    <TitledScreen title={editorTitle(draft)}>
      {batch && <BatchProgress batch={batch} />}
      {opened && (
        <ShapeEditor
          key={photo?.fileName}
          {...opened}
          placeInFrame={photo?.placeInFrame}
          start={draft.shape}
          isSaved={draft.source === "stored"}
          actions={actions}
          onChange={(shape) => void dispatch(editDraft(id, { shape, step: "image" }))}
          onSave={save}
        />
      )}
      {problem && (
        <EmptyState title="The photo can't be opened" message={problem}>
          {actions}
        </EmptyState>
      )}
      {!photo && (
        <EmptyState picture={<ActivityIndicator aria-hidden color={theme.colors.gold} />} title="Preparing the photo…" />
      )}
      {exit.question}
    </TitledScreen>
  )
}

export default ShapeScreen
