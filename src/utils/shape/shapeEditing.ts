import type { Corners, Point, Shape, ShapeChoice, ShapeMode, Straightening } from "@/types"
import { areSoundCorners, INSET_CORNERS, limitOverhang, WHOLE_PHOTO } from "@/utils/shape/corners"
import { distanceBetween, mapCorners } from "@/utils/shape/geometry"
import { straighteningCorners, type Scene } from "@/utils/shape/straightening"
import { BLANK_TRACE, closedTrace, type Trace } from "@/utils/shape/tracing"
import { turnShape } from "@/utils/shape/turns"

/** What Undo can take back. Null stands for the starting shape, which may not have been found yet. */
interface Sketch {
  quarterTurns: number
  corners: Corners | null
  trace: Trace | null
}

/** The editor's state. Points run from 0 to 1 across the unturned photo. */
export interface Editing extends Sketch {
  mode: ShapeMode
  /** Undefined while they are searched for, and null where none were found. */
  startCorners: Corners | null | undefined
  /** Undefined while it is searched for. */
  startTrace: Trace | undefined
  /** How the starting trace was straightened when it was saved. */
  startStraightening: Straightening | undefined
  isStraightened: boolean
  /** For Undo, oldest first: the one value that each step replaced. */
  steps: Partial<Sketch>[]
  /** Whether the person has changed anything. */
  isTouched: boolean
}

/** What the photo's analysis reports. */
export type Finding =
  { type: "foundCorners"; corners: Corners | null } | { type: "foundOutline"; outline: Point[] | null; isCutOut: boolean }

export type Edit =
  | { type: "chooseMode"; mode: ShapeMode }
  | { type: "placeCorners"; corners: Corners }
  | { type: "foundAtTap"; corners: Corners }
  | { type: "trace"; trace: Trace }
  | { type: "straighten"; isOn: boolean }
  | { type: "rotate" | "undo" | "reset" | "refuse" }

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

export const startEditing = (start: ShapeChoice | null, foundCorners?: Corners | null): Editing => {
  const shape = start && turnShape(start.shape, -start.quarterTurns)
  const traced = shape?.mode === "TRACE" ? shape : undefined
  return {
    mode: shape?.mode ?? "CORNERS",
    quarterTurns: start?.quarterTurns ?? 0,
    corners: null,
    trace: null,
    startCorners: (shape?.mode === "CORNERS" && usable(shape.corners)) || (foundCorners && usable(foundCorners)),
    startTrace: traced && closedTrace(traced.outline),
    startStraightening: traced?.straightening,
    isStraightened: !traced || Boolean(traced.straightening?.isOn),
    steps: [],
    isTouched: false,
  }
}

export const shownCorners = ({ corners, startCorners }: Editing): Corners => corners ?? startCorners ?? INSET_CORNERS

export const shownTrace = ({ trace, startTrace }: Editing): Trace => trace ?? startTrace ?? BLANK_TRACE

/** Whether the chosen mode's starting shape is still being searched for. */
export const isSearching = ({ mode, startCorners, startTrace }: Editing): boolean =>
  (mode === "CORNERS" ? startCorners : startTrace) === undefined

/** Whether the chosen mode shows its starting shape. */
export const isAtStart = (editing: Editing): boolean => editing[SKETCH_PART[editing.mode]] === null

/** The last step whose effect shows in the chosen mode, or -1. */
const stepToUndo = ({ steps, mode }: Editing): number =>
  steps.map((step) => "quarterTurns" in step || SKETCH_PART[mode] in step).lastIndexOf(true)

export const canUndo = (editing: Editing): boolean => stepToUndo(editing) >= 0

export const applyFinding = (editing: Editing, finding: Finding): Editing => {
  if (finding.type === "foundCorners") return { ...editing, startCorners: usable(finding.corners) }
  const found = { ...editing, startTrace: finding.outline ? closedTrace(finding.outline) : BLANK_TRACE }
  // A cut-out was given its shape already, so it opens on that and isn't straightened unasked.
  return finding.isCutOut && !editing.isTouched ? { ...found, mode: "TRACE", isStraightened: false } : found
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
      return step("trace", edit.trace)
    case "refuse":
      // Closed, so that the next stroke starts a new outline and doesn't carry this one on.
      return editing.trace ? { ...editing, trace: { ...editing.trace, openStrokes: [] } } : editing
    case "straighten":
      return changed({ isStraightened: edit.isOn })
    case "rotate":
      return step("quarterTurns", (editing.quarterTurns + 1) % 4)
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
  const { trace, startStraightening, isStraightened } = editing
  const { outline, isTooSmall } = shownTrace(editing)
  if (isTooSmall) return null
  const known = startStraightening?.corners ?? bibCorners(shownCorners(editing))
  const upright = startStraightening && !trace ? known : scene && straighteningCorners(outline, known, scene)
  return { mode: "TRACE", outline, ...(upright && { straightening: { isOn: isStraightened, corners: upright } }) }
}

/** What Save would hand over, or null where the outline is too small. Nothing new is straightened without the scene. */
export const choiceOf = (editing: Editing, scene: Scene | undefined): ShapeChoice | null => {
  const { mode, quarterTurns } = editing
  const shape = mode === "CORNERS" ? { mode, corners: shownCorners(editing) } : tracedShape(editing, scene)
  return shape && { quarterTurns, shape: turnShape(shape, quarterTurns) }
}
