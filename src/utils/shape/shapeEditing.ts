import type { Box, Corners, Point, Shape, ShapeChoice, ShapeMode, Straightening } from "@/types"
import { areSoundCorners, INSET_CORNERS, limitOverhang, WHOLE_PHOTO } from "@/utils/shape/corners"
import { areaOf, boundsOf, distanceBetween, mapCorners } from "@/utils/shape/geometry"
import { SMALLEST_AREA } from "@/utils/shape/outline"
import { straighteningCorners, type Scene } from "@/utils/shape/straightening"
import { BLANK_TRACE, closedTrace, type Trace } from "@/utils/shape/tracing"
import { turnShape } from "@/utils/shape/turns"

/** What Undo can take back. Null stands for what the app finds, which it may still be searching for. */
interface Sketch {
  quarterTurns: number
  corners: Corners | null
  trace: Trace | null
}

/** The editor's state. Points run from 0 to 1 across the unturned photo. */
export interface Editing extends Sketch {
  mode: ShapeMode
  /** Undefined while they are searched for, and null where none were found. */
  foundCorners: Corners | null | undefined
  /** Undefined while it is searched for. */
  foundTrace: Trace | undefined
  /** Only of an image with a transparent surround. */
  cutOutBounds?: Box
  /** The traced shape that the editor opened on. */
  savedTrace?: { outline: Point[]; straightening?: Straightening }
  isStraightened: boolean
  isBrightened: boolean
  /** For Undo, oldest first: the one value that each step replaced. */
  steps: Partial<Sketch>[]
  /** Whether the person has changed anything. */
  isTouched: boolean
}

/** What the photo's analysis reports. */
export type Finding =
  | { type: "foundCorners"; corners: Corners | null }
  | { type: "foundOutline"; outline: Point[] | null }
  | { type: "foundCutOut"; outline: Point[]; isNew: boolean }

export type Edit =
  | { type: "chooseMode"; mode: ShapeMode }
  | { type: "placeCorners"; corners: Corners }
  | { type: "foundAtTap"; corners: Corners }
  | { type: "trace"; trace: Trace }
  | { type: "straighten" | "brighten"; isOn: boolean }
  | { type: "rotate"; by: 1 | -1 }
  | { type: "undo" | "reset" | "refuse" }

const SKETCH_PART = { CORNERS: "corners", TRACE: "trace" } as const
/** Two searches whose corners are this close have found the same thing. */
const SAME_FIND = 0.02
/** A stray tap mustn't take back moves of the handles that are this small. */
const FINE_TUNING = 0.06
const UNMOVED = 1e-9

const usable = (corners: Corners | null): Corners | null => {
  const limited = corners && mapCorners(corners, limitOverhang)
  return limited && areSoundCorners(limited) ? limited : null
}

const areClose = (one: Corners, other: Corners, distance: number): boolean =>
  one.every((corner, index) => distanceBetween(corner, other[index]) <= distance)

/** `start` is the shape that a photo was given before. A saved bib may lack one, and isn't brightened unasked either. */
export const startEditing = (start: ShapeChoice | null, foundCorners?: Corners | null, isSaved = false): Editing => {
  const shape = start && turnShape(start.shape, -start.quarterTurns)
  const traced = shape?.mode === "TRACE" ? shape : undefined
  return {
    mode: shape?.mode ?? "CORNERS",
    quarterTurns: start?.quarterTurns ?? 0,
    corners: shape?.mode === "CORNERS" ? usable(shape.corners) : null,
    trace: traced ? closedTrace(traced.outline) : null,
    foundCorners: foundCorners && usable(foundCorners),
    foundTrace: undefined,
    savedTrace: traced,
    isStraightened: !traced || Boolean(traced.straightening?.isOn),
    isBrightened: start ? Boolean(start.isBrightened) : !isSaved,
    steps: [],
    isTouched: false,
  }
}

export const shownCorners = ({ corners, foundCorners }: Editing): Corners => corners ?? foundCorners ?? INSET_CORNERS

export const shownTrace = ({ trace, foundTrace }: Editing): Trace => trace ?? foundTrace ?? BLANK_TRACE

/** Whether the chosen mode is to show what the app finds, and that is still being searched for. */
export const isSearching = ({ mode, corners, trace, foundCorners, foundTrace }: Editing): boolean =>
  (mode === "CORNERS" ? (corners ?? foundCorners) : (trace ?? foundTrace)) === undefined

/** The last step whose effect shows in the chosen mode, or -1. */
const stepToUndo = ({ steps, mode }: Editing): number =>
  steps.map((step) => "quarterTurns" in step || SKETCH_PART[mode] in step).lastIndexOf(true)

export const canUndo = (editing: Editing): boolean => stepToUndo(editing) >= 0

export const applyFinding = (editing: Editing, finding: Finding): Editing => {
  switch (finding.type) {
    case "foundCorners":
      return { ...editing, foundCorners: usable(finding.corners) }
    case "foundOutline": {
      const { outline } = finding
      return { ...editing, foundTrace: outline && areaOf(outline) >= SMALLEST_AREA ? closedTrace(outline) : BLANK_TRACE }
    }
    case "foundCutOut": {
      const found = { ...editing, foundTrace: closedTrace(finding.outline), cutOutBounds: boundsOf(finding.outline) }
      // A cut-out was finished elsewhere, so it opens on its own shape, and isn't straightened or brightened unasked.
      return finding.isNew && !editing.isTouched ? { ...found, mode: "TRACE", isStraightened: false, isBrightened: false } : found
    }
  }
}

/** An edit that would change nothing gives the same state back, and so adds no step. */
export const applyEdit = (editing: Editing, edit: Edit): Editing => {
  const changed = (change: Partial<Editing>): Editing => ({ ...editing, ...change, isTouched: true })
  const step = <Part extends keyof Sketch>(part: Part, value: Sketch[Part]): Editing =>
    value === editing[part] ? editing : changed({ [part]: value, steps: [...editing.steps, { [part]: editing[part] }] })

  switch (edit.type) {
    case "chooseMode":
      return edit.mode === editing.mode ? editing : changed({ mode: edit.mode })
    case "placeCorners":
      return areClose(edit.corners, shownCorners(editing), UNMOVED) ? editing : step("corners", edit.corners)
    case "foundAtTap": {
      const corners = usable(edit.corners)
      const tolerance = editing.corners ? FINE_TUNING : SAME_FIND
      return !corners || areClose(corners, shownCorners(editing), tolerance) ? editing : step("corners", corners)
    }
    case "trace":
      return edit.trace === shownTrace(editing) ? editing : step("trace", edit.trace)
    case "refuse":
      // Closed, so that the next stroke starts a new outline and doesn't carry this one on.
      return editing.trace ? { ...editing, trace: { ...editing.trace, openStrokes: [] } } : editing
    case "straighten":
      return changed({ isStraightened: edit.isOn })
    case "brighten":
      return changed({ isBrightened: edit.isOn })
    case "rotate":
      return step("quarterTurns", (editing.quarterTurns + edit.by + 4) % 4)
    case "reset":
      return step(SKETCH_PART[editing.mode], null)
    case "undo": {
      const index = stepToUndo(editing)
      return index < 0 ? editing : changed({ ...editing.steps[index], steps: editing.steps.filter((_, at) => at !== index) })
    }
  }
}

/** Handles say where the bib's corners are only once each has left the inset, and unless they frame the whole photo. */
const bibCorners = (handles: Corners): Corners | null => {
  const isUnplaced = (corner: Point, index: number): boolean => distanceBetween(corner, INSET_CORNERS[index]) <= UNMOVED
  return handles.some(isUnplaced) || areClose(handles, WHOLE_PHOTO, SAME_FIND) ? null : handles
}

const tracedShape = (editing: Editing, scene: Scene | undefined): Shape | null => {
  const { trace, savedTrace, isStraightened } = editing
  const { outline, isTooSmall } = shownTrace(editing)
  if (isTooSmall) return null
  const saved = trace ? savedTrace?.straightening?.corners : undefined
  const known = saved ?? bibCorners(shownCorners(editing))
  const upright = saved && outline === savedTrace?.outline ? saved : scene && straighteningCorners(outline, known, scene)
  return { mode: "TRACE", outline, ...(upright && { straightening: { isOn: isStraightened, corners: upright } }) }
}

/** What Save would hand over, or null where the outline is too small. Nothing new is straightened without the scene. */
export const choiceOf = (editing: Editing, scene: Scene | undefined): ShapeChoice | null => {
  const { mode, quarterTurns, isBrightened } = editing
  const shape = mode === "CORNERS" ? { mode, corners: shownCorners(editing) } : tracedShape(editing, scene)
  return shape && { quarterTurns, shape: turnShape(shape, quarterTurns), isBrightened }
}
