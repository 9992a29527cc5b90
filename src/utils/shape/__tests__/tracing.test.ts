import * as fc from "fast-check"
import { areaOf, isOnPhoto } from "@/utils/shape/geometry"
import { spreadEvenly } from "@/utils/shape/outline"
import { addStroke, BLANK_TRACE, closedTrace } from "@/utils/shape/tracing"

const SETTINGS = { photo: { width: 900, height: 1200 }, reach: 0.05 }
const [A, B, C, D] = [
  [0.2, 0.2],
  [0.8, 0.2],
  [0.8, 0.8],
  [0.2, 0.8],
]
const SQUARE = closedTrace([A, B, C, D])

const line = (...points) => spreadEvenly(points, 30)
/** From one fraction of a turn to another. */
const arc = (radius, from = 0, to = 1, centre = [0.5, 0.5]) =>
  Array.from({ length: 41 }, (_, step) =>
    [Math.cos, Math.sin].map((wave, axis) => centre[axis] + radius * wave(2 * Math.PI * (from + ((to - from) * step) / 40))),
  )
const after = (strokes, trace = BLANK_TRACE, settings = SETTINGS) =>
  strokes.reduce(async (soFar, stroke) => addStroke(await soFar, stroke, settings), trace)
const expectOnly = async (trace, stroke) => expect((await trace).outline).toEqual((await after([stroke])).outline)

describe("a stroke that goes round replaces", () => {
  test.each([
    ["a tiny loop", [arc(0.05, 0, 1, [0.3, 0.3])], arc(0.3)],
    ["a tiny scribble", [line([0.4, 0.4], [0.5, 0.45])], arc(0.3, 0, 0.85)],
    ["a loose loop", [arc(0.4)], arc(0.3)],
    ["a loose loop that was left open, from where that ended", [arc(0.35, 0, 0.85)], arc(0.3, 0.85, 1.7)],
    ["a loop, by going past its own start", [arc(0.4)], arc(0.3, 0, 1.2)],
    ["a loop, by going more than halfway round on it", [arc(0.3)], arc(0.31, 0, 0.6)],
  ])("%s", (_, earlier, stroke) => expectOnly(after([...earlier, stroke]), stroke))

  test("an outline with a tiny loop on its edge, which is too small", async () =>
    expect(await after([arc(0.03, 0, 1, A)], SQUARE)).toMatchObject({ isTooSmall: true, openStrokes: [] }))
})

describe("a short stroke from one place on the outline to another redraws that stretch", () => {
  const bump = line([0.4, 0.21], [0.4, 0.1], [0.6, 0.1], [0.6, 0.19])
  test.each([
    ["outwards", bump, 0.38],
    ["outwards, drawn backwards", [...bump].reverse(), 0.38],
    ["outwards, with its ends close together", line([0.45, 0.2], [0.45, 0.05], [0.55, 0.05], [0.55, 0.2]), 0.375],
    ["inwards", line([0.4, 0.2], [0.4, 0.3], [0.6, 0.3], [0.6, 0.2]), 0.34],
    ["across the first corner", line([0.2, 0.4], [0.4, 0.2]), 0.34],
  ])("%s", async (_, stroke, area) => {
    const { outline, openStrokes } = await after([stroke], SQUARE)
    expect(areaOf(outline)).toBeCloseTo(area, 2)
    expect(outline).toEqual(expect.arrayContaining([B, C, D]))
    expect(openStrokes).toEqual([])
  })
})

describe("any other stroke starts an outline, which further strokes carry on", () => {
  test("four sides make the whole bib in any order and direction", () => {
    const sides = [line(A, B), line(B, C), line(C, D), line(D, A)]
    const plans = fc.tuple(fc.shuffledSubarray(sides, { minLength: 4 }), fc.array(fc.boolean(), { minLength: 4, maxLength: 4 }))
    return fc.assert(
      fc.asyncProperty(plans, fc.constantFrom(BLANK_TRACE, SQUARE, closedTrace(arc(0.15))), async ([order, flips], start) => {
        const trace = await after(
          order.map((side, index) => (flips[index] ? [...side].reverse() : side)),
          start,
        )
        expect(areaOf(trace.outline)).toBeCloseTo(0.36, 2)
        expect(trace.openStrokes).toEqual([])
      }),
      { numRuns: 60, seed: 1 },
    )
  })

  test.each([
    ["a quarter and three quarters", [arc(0.3, 0, 0.25), arc(0.3, 0.26, 0.99)]],
    ["most of the way, then the rest in two goes", [arc(0.3, 0, 0.7), arc(0.3, 0.71, 0.85), arc(0.3, 0.99, 0.86)]],
    ["two halves after a slip of the finger", [line([0.05, 0.05], [0.08, 0.06]), arc(0.3, 0, 0.48), arc(0.3, 0.5, 0.98)]],
  ])("%s", async (_, strokes) => {
    const trace = await after(strokes)
    expect(areaOf(trace.outline)).toBeCloseTo(Math.PI * 0.09, 2)
    expect(trace.openStrokes).toEqual([])
  })
})

test("a stray stroke beside a sound outline is ignored, wherever it goes", () => {
  const middle = fc.integer({ min: 32, max: 68 }).map((hundredths) => hundredths / 100)
  const step = fc.integer({ min: -3, max: 3 }).map((hundredths) => hundredths / 100)
  return fc.assert(
    fc.asyncProperty(middle, middle, step, step, async (x, y, right, down) => {
      expect(await after([line([x, y], [x + right, y + down])], SQUARE)).toBe(SQUARE)
    }),
    { numRuns: 40, seed: 4 },
  )
})

test("a stray stroke across the outline cuts no slit, while one as short along it redraws", async () => {
  expect(await after([line([0.5, 0.2], [0.505, 0.24])], SQUARE)).toBe(SQUARE)
  expect(areaOf((await after([line([0.47, 0.2], [0.5, 0.22], [0.53, 0.2])], SQUARE)).outline)).toBeCloseTo(0.3594, 4)
})

test.each([
  ["60% of a ring", [arc(0.3, 0, 0.6)], true],
  ["70% of a ring", [arc(0.3, 0, 0.7)], true],
  ["80% of a ring", [arc(0.3, 0, 0.8)], false],
  ["60% of a ring, and a slip on it", [arc(0.3, 0, 0.6), arc(0.3, 0.3, 0.32)], true],
  ["two opposite sides", [line(A, B), line(C, D)], true],
  ["60% of a ring, and then most of the rest", [arc(0.3, 0, 0.6), arc(0.3, 0.61, 0.85)], false],
])("an outline is unfinished where over a quarter is undrawn: %s", async (_, strokes, isUnfinished) =>
  expect(await after(strokes)).toMatchObject({ isTooSmall: false, isUnfinished }),
)

test("a small cut-out can be mended, since it is measured against its own bounds", async () => {
  const small = closedTrace([A, [0.4, 0.2], [0.4, 0.4], [0.2, 0.4]])
  const mended = (whole) => after([line([0.2, 0.26], [0.26, 0.2])], small, { ...SETTINGS, whole })
  expect((await mended({ width: 0.2, height: 0.2 })).isTooSmall).toBe(false)
  expect((await mended(undefined)).isTooSmall).toBe(true)
})

test("the snapped path is the outline, however few points it has, but the finger's points are what counts", async () => {
  const settings = { ...SETTINGS, snap: async () => [A, B, C, D] }
  expect(await after([arc(0.3)], BLANK_TRACE, settings)).toEqual(closedTrace([D, A, B, C]))
  expect((await after([[A, B, C, D, A]], BLANK_TRACE, settings)).isTooSmall).toBe(true)
})

test("no run of scribbles leaves the photo or passes off a tiny outline", () => {
  const fraction = fc.nat(100).map((hundredths) => hundredths / 100)
  const strokes = fc.array(fc.array(fc.tuple(fraction, fraction), { minLength: 2, maxLength: 10 }), {
    minLength: 1,
    maxLength: 4,
  })
  return fc.assert(
    fc.asyncProperty(strokes, fc.constantFrom(BLANK_TRACE, SQUARE), async (paths, start) => {
      const { outline, isTooSmall } = await after(paths, start)
      expect(outline.every(isOnPhoto)).toBe(true)
      expect(isTooSmall || areaOf(outline) > 0.04).toBe(true)
    }),
    { numRuns: 80, seed: 2 },
  )
})
