import type { Corners, Point, Shape, ShapeMode } from "@/types"
import { areSoundCorners, INSET_CORNERS, turnCorners } from "@/utils/shape/corners"
import { turnPoint } from "@/utils/shape/geometry"
import { isOutlineTooSmall, outlineOf } from "@/utils/shape/outline"

/** What the editor shows. Points run from 0 to 1 across the photo as it stands after its turns. */
export interface Sketch {
  quarterTurns: number
  corners: Corners
  /** The finger's own points, over every stroke so far. */
  trace: Point[]
  outline: Point[]
}

export interface Editing {
  mode: ShapeMode
  sketch: Sketch
  /** For Undo, oldest first. */
  earlier: Sketch[]
  /** For Reset, on the unturned photo. */
  startCorners: Corners
  awaitsDetection: boolean
}

export type Edit =
  | { type: "chooseMode"; mode: ShapeMode }
  | { type: "detect" | "moveCorners"; corners: Corners }
  | { type: "trace"; trace: Point[] }
  | { type: "touchHandle" | "rotate" | "undo" | "reset" }

const freshSketch = (corners: Corners): Sketch => ({ quarterTurns: 0, corners, trace: [], outline: [] })

export const startEditing = (shape: Shape | null): Editing => {
  const leftCorners = shape?.mode === "CORNERS" && areSoundCorners(shape.corners) ? shape.corners : undefined
  const startCorners = leftCorners ?? INSET_CORNERS
  return {
    mode: shape?.mode ?? "CORNERS",
    sketch: { ...freshSketch(startCorners), outline: shape?.mode === "TRACE" ? shape.outline : [] },
    earlier: [],
    startCorners,
    awaitsDetection: !leftCorners,
  }
}

const turned = ({ quarterTurns, corners, trace, outline }: Sketch): Sketch => ({
  quarterTurns: (quarterTurns + 1) % 4,
  corners: turnCorners(corners),
  trace: trace.map(turnPoint),
  outline: outline.map(turnPoint),
})

const withDetected = (sketch: Sketch, detected: Corners): Sketch => {
  let corners = detected
  for (let turn = 0; turn < sketch.quarterTurns; turn++) corners = turnCorners(corners)
  return { ...sketch, corners }
}

export const applyEdit = (editing: Editing, edit: Edit): Editing => {
  const { sketch, earlier } = editing
  const stepTo = (next: Sketch): Editing => ({ ...editing, sketch: next, earlier: [...earlier, sketch] })

  switch (edit.type) {
    case "chooseMode":
      return { ...editing, mode: edit.mode }
    case "touchHandle":
      return editing.awaitsDetection ? { ...editing, awaitsDetection: false } : editing
    case "detect":
      if (!editing.awaitsDetection || !areSoundCorners(edit.corners)) return editing
      return {
        ...editing,
        sketch: withDetected(sketch, edit.corners),
        earlier: earlier.map((step) => withDetected(step, edit.corners)),
        startCorners: edit.corners,
        awaitsDetection: false,
      }
    case "moveCorners":
      return { ...stepTo({ ...sketch, corners: edit.corners }), awaitsDetection: false }
    case "trace":
      return stepTo({ ...sketch, trace: edit.trace, outline: outlineOf(edit.trace) })
    case "rotate":
      return stepTo(turned(sketch))
    case "reset":
      return stepTo(freshSketch(editing.startCorners))
    case "undo":
      return earlier.length === 0 ? editing : { ...editing, sketch: earlier[earlier.length - 1], earlier: earlier.slice(0, -1) }
  }
}

/** Null where the outline is too small. */
export const finishedShape = ({ mode, sketch: { corners, trace, outline } }: Editing): Shape | null => {
  if (mode === "CORNERS") return { mode, corners }
  // An outline that was reopened and left alone has no trace.
  return isOutlineTooSmall(trace.length > 0 ? trace : outline, outline) ? null : { mode, outline }
}
