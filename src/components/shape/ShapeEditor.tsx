import { useEffect, useEffectEvent, useMemo, useState, type ReactElement, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { editorHint, TOO_SMALL } from "@/components/shape/editorHint"
import EditorLayout from "@/components/shape/EditorLayout"
import EditorToolbar from "@/components/shape/EditorToolbar"
import OptionButton from "@/components/shape/OptionButton"
import ResultPreview from "@/components/shape/ResultPreview"
import ShapeStage from "@/components/shape/ShapeStage"
import { usePhotoShown } from "@/components/shape/usePhotoShown"
import { usePreviewPhoto } from "@/components/shape/usePreviewPhoto"
import { useShapeEditing, type Subject } from "@/components/shape/useShapeEditing"
import AppText from "@/components/ui/AppText"
import ConfirmDialog from "@/components/ui/ConfirmDialog"
import Segments from "@/components/ui/Segments"
import TextButton from "@/components/ui/TextButton"
import { useOneAtATime } from "@/hooks/useOneAtATime"
import theme from "@/theme"
import { SHAPE_MODES, type Box, type ShapeChoice } from "@/types"
import { WHOLE_PHOTO } from "@/utils/shape/corners"
import { choiceOf, isSearching, shownTrace, type Edit, type Editing } from "@/utils/shape/shapeEditing"

const MODE_LABELS = { CORNERS: "Corners", TRACE: "Trace" }

interface Props extends Subject {
  /** Where the photo lay in the camera's frame, if it is only a part of that. */
  placeInFrame?: Box | null
  /** Buttons of the flow that the editor is a part of. */
  actions?: ReactNode
  /** Told after each change that the person makes. */
  onChange: (choice: ShapeChoice) => void
  /** `isChanged` includes a stroke that was still being snapped at the tap, of which `onChange` hadn't told. */
  onSave: (choice: ShapeChoice, isChanged: boolean) => Promise<void>
}

const ShapeEditor = ({ placeInFrame = null, actions, onChange, onSave, ...subject }: Props): ReactElement => {
  const { photo } = subject
  const [photoShown, onPhotoLoaded] = usePhotoShown()
  const { editing, tapSearch, edit, lookAround, draw, settle } = useShapeEditing(subject, photoShown)
  const [isSnapped, setSnapped] = useState(true)
  const [refused, setRefused] = useState<Editing>()
  const [unfinished, setUnfinished] = useState<ShapeChoice>()
  const [zoomResets, setZoomResets] = useState(0)
  const [isSaving, runSave] = useOneAtATime()

  const isWaiting = isSearching(editing)
  const { previewPhoto, sceneNow } = usePreviewPhoto(photo, placeInFrame, isWaiting ? null : photoShown)
  const scene = previewPhoto?.scene
  // By value, so that a finding which changes nothing on screen is neither drawn again nor reported.
  const choiceJson = useMemo(() => JSON.stringify(choiceOf(editing, scene)), [editing, scene])
  const choice = useMemo(() => JSON.parse(choiceJson) as ShapeChoice | null, [choiceJson])

  const report = useEffectEvent(() => void (choice && editing.isTouched && onChange(choice)))
  useEffect(() => report(), [choice])

  const save = (): Promise<void> =>
    runSave(async () => {
      const settled = await settle()
      const finished = choiceOf(settled, settled.mode === "TRACE" ? sceneNow() : undefined)
      if (finished && settled.mode === "TRACE" && shownTrace(settled).isUnfinished) return setUnfinished(finished)
      if (finished) return onSave(finished, settled.isTouched)
      setRefused(settled)
      edit({ type: "refuse" })
    })
  const saveAnyway = (confirmed: ShapeChoice): void => {
    setUnfinished(undefined)
    void runSave(() => onSave(confirmed, true))
  }
  const editAndZoomOut = (change: Edit): void => {
    edit(change)
    setZoomResets(zoomResets + 1)
  }

  const hint = editorHint(editing, tapSearch, refused?.steps === editing.steps)
  const straightening = choice?.shape.mode === "TRACE" ? choice.shape.straightening : undefined

  return (
    <EditorLayout
      modes={
        <Segments
          options={SHAPE_MODES}
          labels={MODE_LABELS}
          chosen={editing.mode}
          onChoose={(mode) => edit({ type: "chooseMode", mode })}
        />
      }
      stage={(size) => (
        <ShapeStage
          photo={photo}
          editing={editing}
          stage={size}
          zoomResets={zoomResets}
          onPhotoLoaded={onPhotoLoaded}
          onPlaceCorners={(corners) => edit({ type: "placeCorners", corners })}
          onTap={lookAround}
          onStroke={(path, reach) => draw({ path, reach, isSnapped })}
        />
      )}
      actions={actions}
      mainAction={<TextButton label="Save" isBusy={isSaving} onPress={save} />}
    >
      <View style={styles.result}>
        <ResultPreview photo={photo} preview={previewPhoto} choice={choice} isBusy={isWaiting || tapSearch === "searching"} />
        <View style={styles.guidance}>
          <AppText
            aria-live="polite"
            variant={hint === TOO_SMALL ? "label" : "small"}
            color={hint === TOO_SMALL ? theme.colors.gold : theme.colors.onBackground}
          >
            {hint}
          </AppText>
          <View style={styles.options}>
            {editing.mode === "CORNERS" ? (
              <OptionButton
                icon="fullscreen"
                label="Whole photo"
                onPress={() => editAndZoomOut({ type: "placeCorners", corners: WHOLE_PHOTO })}
              />
            ) : (
              <>
                <OptionButton label="Snap" isChecked={isSnapped} onPress={() => setSnapped(!isSnapped)} />
                <OptionButton
                  label="Straighten"
                  isChecked={Boolean(straightening?.isOn)}
                  isDisabled={!straightening}
                  onPress={() => edit({ type: "straighten", isOn: !editing.isStraightened })}
                />
              </>
            )}
          </View>
        </View>
      </View>
      <EditorToolbar editing={editing} onEdit={edit} onReset={() => editAndZoomOut({ type: "reset" })} />
      {unfinished && (
        <ConfirmDialog
          title="The outline isn't finished"
          message="Saving now cuts off whatever lies beyond the dotted line."
          cancelLabel="Keep drawing"
          confirmLabel="Save anyway"
          onConfirm={() => saveAnyway(unfinished)}
          onCancel={() => setUnfinished(undefined)}
        />
      )}
    </EditorLayout>
  )
}

const styles = StyleSheet.create({
  result: { flexDirection: "row", gap: 12 },
  guidance: { flex: 1, justifyContent: "flex-end" },
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: 14 },
})

export default ShapeEditor
