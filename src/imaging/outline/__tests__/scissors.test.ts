import * as fc from "fast-check"
import { resample } from "@/imaging/outline/curves"
import { scissorLine } from "@/imaging/outline/scissors"
import type { Point } from "@/types"
import { distanceBetween, distanceToSegment } from "@/utils/shape/geometry"
import { randomFrom } from "@training/scenes/random"

const NOISE = 0.5

const regular = (sides: number, radius: number, turn: number): Point[] =>
  Array.from({ length: sides }, (_, side) => {
    const angle = turn + (2 * Math.PI * side) / sides
    return [500 + radius * Math.cos(angle), 500 + radius * Math.sin(angle)]
  })

const measured = (points: Point[], seed: number) => {
  const random = randomFrom(seed)
  const even = resample({ points, isClosed: true }, 4)
  return { ...even, points: even.points.map(([x, y]): Point => [x + random.around(NOISE), y + random.around(NOISE)]) }
}

const distanceToOutline = (point: Point, outline: Point[]) =>
  Math.min(...outline.map((from, index) => distanceToSegment(point, from, outline[(index + 1) % outline.length])))

const turns = fc.double({ min: 0, max: 7, noNaN: true })
const RUNS = { seed: 15, numRuns: 25 }

describe("scissorLine", () => {
  it("gives a polygon its corners back, in few points", () =>
    fc.assert(
      fc.property(fc.integer({ min: 3, max: 6 }), turns, fc.nat(), (sides, turn, seed) => {
        const polygon = regular(sides, 250, turn)
        const line = scissorLine(measured(polygon, seed), 2.5, NOISE)
        for (const corner of polygon) expect(Math.min(...line.map((point) => distanceBetween(point, corner)))).toBeLessThan(1.5)
        for (const point of line) expect(distanceToOutline(point, polygon)).toBeLessThan(1.5)
        expect(line.length).toBeLessThan(14 * sides)
      }),
      RUNS,
    ))

  it("keeps a circle round and of its size", () =>
    fc.assert(
      fc.property(fc.integer({ min: 30, max: 400 }), turns, fc.nat(), (radius, turn, seed) => {
        const line = scissorLine(measured(regular(200, radius, turn), seed), 2.5, NOISE)
        for (const point of line) expect(Math.abs(distanceBetween(point, [500, 500]) - radius)).toBeLessThan(0.7)
      }),
      RUNS,
    ))

  it("leaves an open curve's ends where they are", () => {
    const { points } = measured(regular(4, 200, 0.3), 1)
    const stroke = points.slice(20, 150)
    const line = scissorLine({ points: stroke, isClosed: false }, 2.5, NOISE)
    expect(distanceBetween(line[0], stroke[0])).toBeLessThan(1e-6)
    expect(distanceBetween(line[line.length - 1], stroke[stroke.length - 1])).toBeLessThan(1e-6)
  })
})
