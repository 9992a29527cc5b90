import { useEffect, useMemo, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue } from "react-native-reanimated"
import CornerHandle from "@/components/shape/CornerHandle"
import Magnifier, { type Aim } from "@/components/shape/Magnifier"
import ShapeOverlay from "@/components/shape/ShapeOverlay"
import { frameOnStage, zoomedFrame } from "@/components/shape/stageFrame"
import TurnedPhoto from "@/components/shape/TurnedPhoto"
import { useCornerDrag } from "@/components/shape/useCornerDrag"
import { useStageGesture } from "@/components/shape/useStageGesture"
import { useTracing } from "@/components/shape/useTracing"
import DragSurface from "@/components/ui/DragSurface"
import type { Corners, Photo, Point, Size } from "@/types"
import { NO_ZOOM } from "@/utils/images/zoom"
import { isOnPhoto, pointBetween, turnSize } from "@/utils/shape/geometry"
import { shownCorners, shownTrace, type Editing } from "@/utils/shape/shapeEditing"
import { turnCorners, turnPath, turnPoint } from "@/utils/shape/turns"

/** Half of the grip in the middle of each side, as a fraction of the side. */
const HALF_GRIP = 0.05

/** The callbacks' points lie on the unturned photo, as the editor's do. */
interface Props {
  photo: Photo
  editing: Editing
  stage: Size
  /** The stage zooms out whenever this changes. */
  zoomResets: number
  onPhotoLoaded: () => void
  onPlaceCorners: (corners: Corners) => void
  onTap: (point: Point) => void
  onStroke: (path: Point[], reach: number) => Promise<void>
}

/** The photo and its shape. The whole stage takes touches, so a handle can be moved from beside it. */
const ShapeStage = ({
  photo,
  editing,
  stage,
  zoomResets,
  onPhotoLoaded,
  onPlaceCorners,
  onTap,
  onStroke,
}: Props): ReactElement => {
  const { quarterTurns } = editing
  const isTracing = editing.mode === "TRACE"
  const unturnedCorners = shownCorners(editing)
  const placed = useMemo(() => turnCorners(unturnedCorners, quarterTurns), [unturnedCorners, quarterTurns])
  const trace = shownTrace(editing)
  const isOpen = trace.openStrokes.length > 0
  const outline = useMemo(
    () => (isOpen && trace.isTooSmall ? [] : turnPath(trace.outline, quarterTurns)),
    [trace, isOpen, quarterTurns],
  )
  const openStrokes = useMemo(() => trace.openStrokes.map((path) => turnPath(path, quarterTurns)), [trace, quarterTurns])

  const rest = frameOnStage(turnSize(photo, quarterTurns), stage, isTracing ? null : placed)
  const zoom = useSharedValue(NO_ZOOM)
  const frame = useDerivedValue(() => zoomedFrame(rest, zoom.get()))
  useEffect(() => zoom.set(NO_ZOOM), [zoom, zoomResets, quarterTurns, stage, rest.width])
  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  const aim = useSharedValue<Aim | null>(null)
  const placeCorners = (moved: Corners): void => onPlaceCorners(turnCorners(moved, -quarterTurns))
  const tap = (point: Point): void => void (isOnPhoto(point) && onTap(turnPoint(point, -quarterTurns)))
  const { tool: dragging, corners, drag } = useCornerDrag(placed, frame, aim, placeCorners, tap)
  const { tool: tracing, stroke } = useTracing(frame, aim, (path, reach) => onStroke(turnPath(path, -quarterTurns), reach))
  const gesture = useStageGesture(isTracing ? tracing : dragging, frame, zoom, stage)

  const shape = useDerivedValue((): Point[] => (isTracing ? outline : corners.get()))
  const lines = useDerivedValue((): Point[][] =>
    isTracing
      ? [...openStrokes, stroke.get()]
      : corners.get().map((corner, index) => {
          const next = corners.get()[(index + 1) % 4]
          return [pointBetween(corner, next, 0.5 - HALF_GRIP), pointBetween(corner, next, 0.5 + HALF_GRIP)]
        }),
  )

  return (
    <DragSurface gesture={gesture} style={styles.stage}>
      <Animated.View testID="shape-photo" style={[styles.photo, rest, zoomed]}>
        <TurnedPhoto uri={photo.uri} quarterTurns={quarterTurns} size={rest} onLoadEnd={onPhotoLoaded} />
      </Animated.View>
      <ShapeOverlay
        shape={shape}
        isOpen={isTracing && isOpen}
        lines={lines}
        lineWidth={isTracing ? 3 : 7}
        frame={frame}
        stage={stage}
      />
      {!isTracing &&
        placed.map((_, index) => (
          <CornerHandle key={index} index={index} corners={corners} drag={drag} frame={frame} onMove={placeCorners} />
        ))}
      <Magnifier uri={photo.uri} quarterTurns={quarterTurns} frame={rest} zoom={zoom} aim={aim} />
    </DragSurface>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  photo: { position: "absolute" },
})

export default ShapeStage
