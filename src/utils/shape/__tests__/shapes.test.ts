import * as fc from "fast-check"
import { fromTopLeft, gripAt, INSET_CORNERS, moveCorner, moveSide } from "@/utils/shape/corners"
import { areaOf, turnOf } from "@/utils/shape/geometry"
import { invertMatrix, rectangleToCorners, transformPoint } from "@/utils/shape/homography"
import { outerEdge } from "@/utils/shape/outerEdge"
import { closePath, isOutlineTooSmall } from "@/utils/shape/outline"
import { smoothPath } from "@/utils/shape/smoothing"
import { turnCorners } from "@/utils/shape/turns"

const fraction = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000)
const outlineOf = (path) => closePath(smoothPath(path, true))
const drags = fc.array(fc.tuple(fc.constantFrom(moveCorner, moveSide), fc.nat(3), fc.tuple(fraction(-1, 2), fraction(-1, 2))), {
  maxLength: 12,
})
const dragged = drags.map((moves) =>
  moves.reduce((corners, [move, index, target]) => move(corners, index, target), INSET_CORNERS),
)
const circle = (radius, count = 40) =>
  Array.from({ length: count }, (_, index) =>
    [Math.cos, Math.sin].map((wave) => 0.5 + radius * wave((2 * Math.PI * index) / count)),
  )

const windingRound = (polygon, point) =>
  polygon.reduce((winding, from, index) => {
    const to = polygon[(index + 1) % polygon.length]
    if (from[1] <= point[1] === to[1] <= point[1]) return winding
    const direction = Math.sign(to[1] - from[1])
    return Math.sign(turnOf(from, to, point)) === direction ? winding + direction : winding
  }, 0)

describe("corners", () => {
  test("a corner goes exactly where it is dragged", () => {
    expect(moveCorner(INSET_CORNERS, 2, [0.7, 0.95])).toEqual([
      [0.1, 0.1],
      [0.9, 0.1],
      [0.7, 0.95],
      [0.1, 0.9],
    ])
  })

  test("a corner dragged far off the photo stays a little outside it", () =>
    expect(moveCorner(INSET_CORNERS, 0, [-0.4, 0.2])[0]).toEqual([-0.15, 0.2]))

  test("no run of drags takes a corner further outside, crosses two sides or collapses the shape", () => {
    fc.assert(
      fc.property(dragged, (corners) => {
        expect(corners.flat().every((value) => value >= -0.15 && value <= 1.15)).toBe(true)
        corners.forEach((corner, index) =>
          expect(turnOf(corner, corners[(index + 1) % 4], corners[(index + 2) % 4])).toBeGreaterThan(0.0008),
        )
      }),
    )
  })

  test("a side moves without turning, and its ends stay on the sides next to it", () => {
    const trapezium = [
      [0.3, 0.4],
      [0.7, 0.4],
      [0.9, 0.8],
      [0.1, 0.8],
    ]
    expect(moveSide(trapezium, 0, [0.9, 0.2]).flat()).toEqual(
      [0.4, 0.2, 0.6, 0.2, 0.9, 0.8, 0.1, 0.8].map((value) => expect.closeTo(value)),
    )
  })

  test.each([
    ["on a corner", [0.88, 0.12], { part: "corner", index: 1, isDirect: true }],
    ["on the middle of a side", [0.92, 0.5], { part: "side", index: 1, isDirect: true }],
    ["on a side near its end", [0.22, 0.1], { part: "corner", index: 0, isDirect: false }],
    ["away from both", [0.6, 0.3], { part: "corner", index: 1, isDirect: false }],
  ])("what a finger %s takes hold of", (_, finger, grip) =>
    expect(gripAt(INSET_CORNERS, finger, { width: 300, height: 400 }, 22)).toMatchObject(grip),
  )

  test("four quarter turns change nothing", () => {
    const turned = [1, 2, 3, 4].reduce(
      (corners) => turnCorners(corners, 1),
      [
        [0.25, 0],
        [1, 0.25],
        [0.75, 1],
        [0, 0.5],
      ],
    )
    expect(turned).toEqual([
      [0.25, 0],
      [1, 0.25],
      [0.75, 1],
      [0, 0.5],
    ])
  })

  test("handles that were walked round the bib still save it upright", () => {
    const [topLeft, ...others] = INSET_CORNERS
    expect(fromTopLeft([...others, topLeft], { width: 300, height: 400 })).toEqual(INSET_CORNERS)
  })

  test("the perspective matrix takes each corner to the rectangle's", () => {
    fc.assert(
      fc.property(dragged, (corners) => {
        const matrix = invertMatrix(rectangleToCorners({ width: 400, height: 300 }, corners))
        const mapped = corners.flatMap((corner) => transformPoint(matrix, corner))
        expect(mapped).toEqual([0, 0, 400, 0, 400, 300, 0, 300].map((value) => expect.closeTo(value, 3)))
      }),
    )
  })
})

describe("outlines", () => {
  test("a shaky circle is smoothed", () => {
    const shaky = circle(0.4, 360).map(([x, y], index) => [x + (index % 2 ? 0.004 : -0.004), y])
    const radii = outlineOf(shaky).map(([x, y]) => Math.hypot(x - 0.5, y - 0.5))
    expect(Math.max(...radii) - Math.min(...radii)).toBeLessThan(0.002)
  })

  test.each([
    ["7 points, however large", circle(0.45, 7), true],
    ["8 points", circle(0.45, 8), false],
    ["4.5% of the photo", circle(0.12), true],
    ["5.3% of the photo", circle(0.13), false],
    ["a line drawn to and fro", [...Array(20).keys()].map((index) => [index % 2, index % 2]), true],
    ["a finger that never moved", Array(20).fill([0.5, 0.5]), true],
    ["nothing", [], true],
  ])("too small, or not: %s", (_, trace, isTooSmall) =>
    expect(isOutlineTooSmall(trace.length, closePath(trace))).toBe(isTooSmall),
  )

  test("a figure of eight keeps both halves", () =>
    expect(
      areaOf(
        outerEdge([
          [0, 0],
          [1, 1],
          [1, 0],
          [0, 1],
        ]),
      ),
    ).toBeCloseTo(0.5, 4))

  test("a loop drawn backwards inside the outline leaves no hole", () => {
    expect(areaOf(outlineOf([...circle(0.4), ...circle(0.39).slice(0, 3), ...circle(0.2).reverse()]))).toBeCloseTo(
      Math.PI * 0.4 ** 2,
      1,
    )
  })

  test("a path that runs along the photo's border twice keeps the whole photo", () => {
    const border = [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 1],
    ]
    expect(areaOf(outlineOf([...border, ...border]))).toBeGreaterThan(0.99)
  })

  test("the outer edge holds, once, every point that any scribble goes round", () => {
    const scribbles = fc.array(fc.tuple(fraction(0, 1), fraction(0, 1)), { minLength: 3, maxLength: 25 })
    const probes = Array.from({ length: 100 }, (_, index) => [(index * 0.618034 + 0.0137) % 1, (index * 0.414214 + 0.0071) % 1])
    fc.assert(
      fc.property(scribbles, (path) => {
        const edge = outerEdge(path)
        expect(probes.filter((point) => windingRound(path, point) !== 0 && windingRound(edge, point) !== 1)).toEqual([])
        expect(probes.filter((point) => ![0, 1].includes(windingRound(edge, point)))).toEqual([])
      }),
      { numRuns: 300 },
    )
  })
})
