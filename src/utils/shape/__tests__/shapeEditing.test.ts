import { INSET_CORNERS, WHOLE_PHOTO } from "@/utils/shape/corners"
import { WHOLE_FRAME } from "@/utils/shape/geometry"
import {
  applyEdit,
  applyFinding,
  canUndo,
  choiceOf,
  isSearching,
  shownCorners,
  shownTrace,
  startEditing,
} from "@/utils/shape/shapeEditing"
import { closedTrace } from "@/utils/shape/tracing"
import { turnCorners } from "@/utils/shape/turns"

const FOUND = [
  [0.25, 0.25],
  [0.75, 0.25],
  [0.75, 0.5],
  [0.25, 0.5],
]
const ELSEWHERE = FOUND.map(([x, y]) => [x, y + 0.375])
const SCENE = { picture: WHOLE_FRAME, sample: { width: 3, height: 4, rgba: new Uint8Array(48) } }

const found = { type: "foundCorners", corners: FOUND }
const place = { type: "placeCorners", corners: WHOLE_PHOTO }
const draw = { type: "trace", trace: closedTrace(ELSEWHERE) }
const [toTrace, toCorners] = ["TRACE", "CORNERS"].map((mode) => ({ type: "chooseMode", mode }))
const [undo, reset] = ["undo", "reset"].map((type) => ({ type }))
const [rotate, turnLeft] = [1, -1].map((by) => ({ type: "rotate", by }))
const after = (events, start = null) =>
  events.reduce(
    (editing, event) => (/^found(Corners|Outline|CutOut)/.test(event.type) ? applyFinding : applyEdit)(editing, event),
    startEditing(start),
  )

test("corners that were found ahead of time show at once", () => {
  expect([undefined, null, FOUND].map((corners) => isSearching(startEditing(null, corners)))).toEqual([true, false, false])
  expect(shownCorners(startEditing(null, FOUND))).toEqual(FOUND)
})

test("corners that are found after a handle was moved leave it alone, and Reset or Undo brings them", () => {
  expect(shownCorners(after([place, found]))).toEqual(WHOLE_PHOTO)
  for (const back of [reset, undo]) expect(shownCorners(after([place, found, back]))).toEqual(FOUND)
})

test("corners that are found after a turn are turned too", () =>
  expect(choiceOf(after([rotate, found]))).toEqual({
    quarterTurns: 1,
    shape: { mode: "CORNERS", corners: turnCorners(FOUND, 1) },
    isBrightened: true,
  }))

test("one turn to the left is three to the right, and one Undo takes it back", () => {
  expect(choiceOf(after([found, turnLeft]))).toEqual(choiceOf(after([found, rotate, rotate, rotate])))
  expect(after([turnLeft, undo]).quarterTurns).toBe(0)
})

describe("a shape that was made before", () => {
  const foundOutline = { type: "foundOutline", outline: FOUND }
  const traced = {
    quarterTurns: 0,
    shape: { mode: "TRACE", outline: ELSEWHERE, straightening: { isOn: true, corners: WHOLE_PHOTO } },
  }
  const cornered = { quarterTurns: 0, shape: { mode: "CORNERS", corners: ELSEWHERE } }

  test.each([traced, cornered])(
    "in $shape.mode stays until Reset brings what the app finds, and Undo brings it back",
    (start) => {
      const shapeAfter = (...edits) => choiceOf(after([found, foundOutline, ...edits], start), SCENE).shape
      const fresh = after([found, foundOutline, { type: "chooseMode", mode: start.shape.mode }])
      expect([shapeAfter(), shapeAfter(reset), shapeAfter(reset, undo)]).toEqual([
        start.shape,
        choiceOf(fresh, SCENE).shape,
        start.shape,
      ])
    },
  )

  test("waits for the search only after Reset", () =>
    expect([[], [reset], [reset, found]].map((events) => isSearching(after(events, cornered)))).toEqual([false, true, false]))

  test("keeps the turn and the corners through Reset in Trace", () => {
    const editing = after([foundOutline, toCorners, place, toTrace, rotate, reset], traced)
    expect([shownTrace(editing).outline, editing.quarterTurns, shownCorners(editing)]).toEqual([FOUND, 1, WHOLE_PHOTO])
  })
})

test("Brighten is on for a new photo, and off for a bib that was saved without it, even one that kept no shape", () => {
  const saved = { quarterTurns: 0, shape: { mode: "CORNERS", corners: FOUND } }
  const starts = [
    startEditing(null),
    startEditing(saved),
    startEditing(null, null, true),
    after([{ type: "brighten", isOn: false }]),
  ]
  expect(starts.map((editing) => choiceOf(editing).isBrightened)).toEqual([true, false, false, false])
})

test("an outline under 5% of the photo is offered only where it is a cut-out's", () => {
  const outline = FOUND.map(([x, y]) => [x, 0.38 * y])
  expect(choiceOf(after([{ type: "foundOutline", outline }, toTrace]), SCENE)).toBeNull()
  expect(choiceOf(after([{ type: "foundCutOut", outline, isNew: true }]), SCENE).shape.outline).toEqual(outline)
})

test("a stroke that was ignored adds no step", () => {
  const editing = after([{ type: "foundOutline", outline: FOUND }, toTrace])
  expect(applyEdit(editing, { type: "trace", trace: shownTrace(editing) })).toBe(editing)
})

test("Undo takes back only what shows", () => {
  const editing = after([place, toTrace, draw, toCorners, undo])
  expect([shownCorners(editing), shownTrace(editing).outline, canUndo(editing)]).toEqual([INSET_CORNERS, ELSEWHERE, false])
})

test("what changes nothing adds no step", () =>
  expect(canUndo(after([found, reset, { type: "placeCorners", corners: FOUND }, { type: "foundAtTap", corners: FOUND }]))).toBe(
    false,
  ))

test("a tap brings handles that are far off to the bib, but doesn't undo their fine tuning", () => {
  const tapped = (placed) =>
    shownCorners(after([found, { type: "placeCorners", corners: placed }, { type: "foundAtTap", corners: FOUND }]))
  const tuned = FOUND.map(([x, y]) => [x + 0.03, y])
  expect([tapped(WHOLE_PHOTO), tapped(ELSEWHERE), tapped(tuned)]).toEqual([FOUND, FOUND, tuned])
})

test("a collapsed shape, found or stored, gives four handles at the inset", () => {
  const corners = Array(4).fill([0.5, 0.5])
  const start = { quarterTurns: 0, shape: { mode: "CORNERS", corners } }
  expect(shownCorners(after([{ type: "foundCorners", corners }], start))).toEqual(INSET_CORNERS)
})

test("a trace is straightened by handles that were all placed, not by ones that were given up on", () => {
  const triangle = {
    type: "trace",
    trace: closedTrace([
      [0.3, 0.45],
      [0.5, 0.3],
      [0.7, 0.4],
    ]),
  }
  const straighteningAfter = (corners) =>
    choiceOf(after([{ type: "placeCorners", corners }, toTrace, triangle]), SCENE).shape.straightening?.corners
  expect(straighteningAfter(FOUND)).toEqual(FOUND)
  for (const corners of [WHOLE_PHOTO, [FOUND[0], ...INSET_CORNERS.slice(1)]])
    expect(straighteningAfter(corners)).not.toEqual(corners)
})

test("a cut-out opens in Trace, as it is", () =>
  expect(choiceOf(after([{ type: "foundCutOut", outline: FOUND, isNew: true }]), SCENE)).toMatchObject({
    shape: { outline: FOUND, straightening: { isOn: false } },
    isBrightened: false,
  }))

test.each([
  { quarterTurns: 0, shape: { mode: "CORNERS", corners: [[-0.125, 0.25], ...FOUND.slice(1)] } },
  { quarterTurns: 3, shape: { mode: "CORNERS", corners: FOUND } },
  { quarterTurns: 1, shape: { mode: "TRACE", outline: FOUND, straightening: { isOn: true, corners: WHOLE_PHOTO } } },
  { quarterTurns: 0, shape: { mode: "TRACE", outline: FOUND, straightening: { isOn: false, corners: WHOLE_PHOTO } } },
])("a $shape.mode shape with $quarterTurns turns reopens as it was left", (choice) =>
  [true, false].forEach((isBrightened) =>
    expect(choiceOf(after([], { ...choice, isBrightened }), SCENE)).toEqual({ ...choice, isBrightened }),
  ),
)
