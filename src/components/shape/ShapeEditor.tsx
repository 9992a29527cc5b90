import { useEffect, useEffectEvent, useReducer, useState, type ReactElement, type ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import ShapeStage from "@/components/shape/ShapeStage"
import ButtonRow from "@/components/ui/ButtonRow"
import AppText from "@/components/ui/AppText"
import Segments from "@/components/ui/Segments"
import TextButton from "@/components/ui/TextButton"
import { useFrameSize } from "@/hooks/useFrameSize"
import { useOneAtATime } from "@/hooks/useOneAtATime"
import { useWindowClass } from "@/hooks/useWindowClass"
import { detectCorners } from "@/imaging/detectCorners"
import theme from "@/theme"
import { SHAPE_MODES, type Box, type Corners, type Photo, type ShapeChoice } from "@/types"
import { applyEdit, finishedShape, startEditing, type Editing } from "@/utils/shape/shapeEditing"

const MODE_LABELS = { CORNERS: "Corners", TRACE: "Trace" }
const HINTS = { CORNERS: "Drag each handle to a corner of the bib", TRACE: "Draw around the bib with a finger" }

interface Props {
  photo: Photo
  /** The shape to open on, for a photo that has been shaped before. */
  start: ShapeChoice | null
  /** Corners that were searched for ahead of time: null where none were found, absent where no search was made. */
  foundCorners?: Corners | null
  /** Where the photo lay in the camera's frame, if it is only a part of that. */
  placeInFrame?: Box | null
  /** Buttons of the flow that the editor is a part of. */
  actions?: ReactNode
  /** Told after each change that the person makes. */
  onChange: (choice: ShapeChoice) => void
  onSave: (choice: ShapeChoice) => Promise<void>
}

const ShapeEditor = ({ photo, start, actions, onChange, onSave }: Props): ReactElement => {
  const [editing, edit] = useReducer(applyEdit, start?.shape ?? null, startEditing)
  const [refused, setRefused] = useState<Editing>()
  const [stage, measureStage] = useFrameSize()
  const [isSaving, runSave] = useOneAtATime()
  const { isShort } = useWindowClass()

  const report = useEffectEvent(() => {
    const shape = editing.earlier.length > 0 && finishedShape(editing)
    if (shape) onChange({ quarterTurns: editing.sketch.quarterTurns, shape })
  })
  useEffect(() => report(), [editing])

  // Once the stage is drawn. If detection fails, the handles stay where they are.
  const shouldDetect = editing.awaitsDetection && stage !== undefined
  useEffect(() => {
    if (shouldDetect) void detectCorners(photo).then((corners) => corners && edit({ type: "detect", corners }), console.warn)
  }, [photo, shouldDetect])

  const save = (): Promise<void> =>
    runSave(async () => {
      const shape = finishedShape(editing)
      if (!shape) return setRefused(editing)
      // What was on screen is what is saved, and what Back returns to.
      edit({ type: "touchHandle" })
      await onSave({ quarterTurns: editing.sketch.quarterTurns, shape })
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
    <View style={[styles.body, isShort && styles.sideBySide]}>
      {!isShort && <View style={styles.controls}>{modes}</View>}
      <View style={styles.body} onLayout={measureStage}>
        {stage && <ShapeStage photo={photo} editing={editing} stage={stage} onEdit={edit} />}
      </View>
      <ScrollView style={isShort ? styles.sidePanel : styles.bottomPanel} contentContainerStyle={styles.controls}>
        {isShort && modes}
        <AppText
          aria-live="polite"
          variant={isTooSmall ? "label" : "small"}
          color={isTooSmall ? theme.colors.gold : theme.colors.onBackground}
          style={styles.hint}
        >
          {isTooSmall ? "Outline too small" : HINTS[editing.mode]}
        </AppText>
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
        {actions}
      </ScrollView>
    </View>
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
