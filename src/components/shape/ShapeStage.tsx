import { useMemo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useDerivedValue, useSharedValue } from "react-native-reanimated"
import CornerHandle from "@/components/shape/CornerHandle"
import Magnifier, { type Aim } from "@/components/shape/Magnifier"
import ShapeOverlay from "@/components/shape/ShapeOverlay"
import { frameOnStage } from "@/components/shape/stageFrame"
import TurnedPhoto from "@/components/shape/TurnedPhoto"
import { useCornerDrag } from "@/components/shape/useCornerDrag"
import { useTracing } from "@/components/shape/useTracing"
import DragSurface from "@/components/ui/DragSurface"
import type { Corners, Photo, Point, Size } from "@/types"
import { turnSize } from "@/utils/shape/geometry"
import type { Edit, Editing } from "@/utils/shape/shapeEditing"

interface Props {
  photo: Photo
  editing: Editing
  stage: Size
  onEdit: (edit: Edit) => void
}

/** The photo and its shape. The whole stage takes touches, so a handle can be moved from beside it. */
const ShapeStage = ({ photo, editing: { mode, sketch }, stage, onEdit }: Props): ReactElement => {
  const { quarterTurns } = sketch
  const frame = useMemo(() => frameOnStage(turnSize(photo, quarterTurns), stage), [photo, quarterTurns, stage])
  const aim = useSharedValue<Aim | null>(null)
  const { gesture: drag, corners, grabbed } = useCornerDrag(sketch.corners, frame, aim, onEdit)
  const { gesture: tracing, drawing: traced } = useTracing(sketch, frame, aim, onEdit)
  const quadrilateral = useDerivedValue(() => ({ points: corners.get() as Point[], isClosed: true }))
  const isTracing = mode === "TRACE"
  const placeCorners = (moved: Corners): void => onEdit({ type: "moveCorners", corners: moved })

  return (
    <DragSurface gesture={isTracing ? tracing : drag} style={StyleSheet.absoluteFill}>
      <View testID="shape-photo" style={[styles.photo, frame]}>
        <TurnedPhoto uri={photo.uri} quarterTurns={quarterTurns} size={frame} />
        <View style={StyleSheet.absoluteFill}>
          <ShapeOverlay key={mode} drawing={isTracing ? traced : quadrilateral} size={frame} />
        </View>
        {!isTracing &&
          sketch.corners.map((_, index) => (
            <CornerHandle key={index} index={index} corners={corners} grabbed={grabbed} size={frame} onMove={placeCorners} />
          ))}
      </View>
      <Magnifier uri={photo.uri} quarterTurns={quarterTurns} frame={frame} aim={aim} />
    </DragSurface>
  )
}

const styles = StyleSheet.create({
  photo: { position: "absolute" },
})

export default ShapeStage
