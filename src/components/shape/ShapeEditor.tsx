import { router } from "expo-router"
import { useEffect, useReducer, useState, type ReactElement } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import ShapeStage from "@/components/shape/ShapeStage"
import ButtonRow from "@/components/ui/ButtonRow"
import Copy from "@/components/ui/Copy"
import { goBack } from "@/components/ui/goBack"
import LeavePrompt from "@/components/ui/LeavePrompt"
import Page from "@/components/ui/Page"
import Segments from "@/components/ui/Segments"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch } from "@/hooks/storeHooks"
import { useDraftOwner } from "@/hooks/useDraftOwner"
import { useFrameSize } from "@/hooks/useFrameSize"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { useOneAtATime } from "@/hooks/useOneAtATime"
import { useWindowClass } from "@/hooks/useWindowClass"
import { detectCorners } from "@/imaging/detectCorners"
import { replaceArtwork } from "@/reducers/bibsSlice"
import { artworkChosen, cutArtwork } from "@/reducers/draftSlice"
import theme from "@/theme"
import { SHAPE_MODES, type Photo, type Shape } from "@/types"
import { applyEdit, finishedShape, startEditing, type Editing } from "@/utils/shapeEditing"

const MODE_LABELS = { CORNERS: "Corners", TRACE: "Trace" }
const HINTS = { CORNERS: "Drag each handle to a corner of the bib", TRACE: "Draw around the bib with a finger" }

interface Props {
  photo: Photo
  earlierShape: Shape | null
  /** The race whose photo is being replaced. */
  raceId?: string
}

const ShapeEditor = ({ photo, earlierShape, raceId }: Props): ReactElement => {
  const dispatch = useAppDispatch()
  const [editing, edit] = useReducer(applyEdit, earlierShape, startEditing)
  const [refused, setRefused] = useState<Editing>()
  const [stage, measureStage] = useFrameSize()
  const [isSaving, runSave] = useOneAtATime()
  const { isShort } = useWindowClass()
  const guard = useLeaveGuard(!earlierShape || editing.earlier.length > 0)
  useDraftOwner()

  // Once the stage is drawn. If detection fails, the handles stay where they are.
  const shouldDetect = editing.awaitsDetection && stage !== undefined
  useEffect(() => {
    if (shouldDetect) void detectCorners(photo).then((corners) => corners && edit({ type: "detect", corners }), console.warn)
  }, [photo, shouldDetect])

  const save = (): Promise<void> =>
    runSave(async () => {
      const shape = finishedShape(editing)
      if (!shape) return setRefused(editing)
      if (guard.isFinished) return
      // What was on screen is what is saved, and what Back returns to.
      edit({ type: "touchHandle" })
      const artwork = await dispatch(cutArtwork(photo, editing.sketch.quarterTurns, shape))
      if (!artwork) return
      if (!raceId) {
        dispatch(artworkChosen(artwork))
        router.navigate("/new-race")
      } else if (await dispatch(replaceArtwork(raceId, artwork))) {
        guard.finish(goBack)
      }
    })

  const isTooSmall = refused?.sketch.outline === editing.sketch.outline && editing.mode === "TRACE"
  const modes = (
    <Segments
      options={SHAPE_MODES}
      labels={MODE_LABELS}
      chosen={editing.mode}
      onChoose={(mode) => edit({ type: "chooseMode", mode })}
    />
  )

  return (
    <Page title="Shape your bib">
      <View style={[styles.body, isShort && styles.sideBySide]}>
        {!isShort && <View style={styles.controls}>{modes}</View>}
        <View style={styles.body} onLayout={measureStage}>
          {stage && <ShapeStage photo={photo} editing={editing} stage={stage} onEdit={edit} />}
        </View>
        <ScrollView style={isShort ? styles.sidePanel : styles.bottomPanel} contentContainerStyle={styles.controls}>
          {isShort && modes}
          <Copy
            aria-live="polite"
            variant={isTooSmall ? "label" : "small"}
            color={isTooSmall ? theme.colors.gold : theme.colors.onGround}
            style={styles.hint}
          >
            {isTooSmall ? "Outline too small" : HINTS[editing.mode]}
          </Copy>
          <ButtonRow>
            <TextButton look="outline" label="Rotate" onPress={() => edit({ type: "rotate" })} />
            <TextButton
              look="outline"
              label="Undo"
              isDisabled={editing.earlier.length === 0}
              onPress={() => edit({ type: "undo" })}
            />
            <TextButton look="outline" label="Reset" onPress={() => edit({ type: "reset" })} />
          </ButtonRow>
          <TextButton label="Save" isBusy={isSaving} onPress={save} />
        </ScrollView>
      </View>
      <LeavePrompt guard={guard} message={earlierShape ? "The bib keeps the shape that it had." : "This photo won't be kept."} />
    </Page>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  controls: {
    width: "100%",
    maxWidth: theme.contentWidth,
    alignSelf: "center",
    gap: 12,
    paddingHorizontal: theme.gap,
    paddingTop: 2,
    paddingBottom: 12,
  },
  bottomPanel: { flexGrow: 0, flexShrink: 0, maxHeight: "55%" },
  sidePanel: { flexGrow: 0, width: "40%" },
  hint: { textAlign: "center" },
})

export default ShapeEditor
