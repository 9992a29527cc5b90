import { confirmsCorners, heldToCorners } from "@/imaging/outline/cornersLine"
import { resample } from "@/imaging/outline/curves"
import type { FoundEdge } from "@/imaging/outline/edgeSearch"
import { joined } from "@/imaging/outline/stretches"
import type { Point } from "@/types"
import { areaOf, cornersOf } from "@/utils/shape/geometry"

const QUAD = cornersOf({ left: 100, top: 100, width: 600, height: 400 })

const edgeAlong = (...values: number[]): FoundEdge => {
  const points = values.flatMap((x, index): Point[] => (index % 2 ? [] : [[x, values[index + 1]]]))
  const guide = resample({ points, isClosed: true }, 9)
  const route = guide.points.map((point, ray) => ({ ray, point, cell: 0, isPhotoBorder: false, features: [], probability: 1 }))
  return { guide, route, reach: 54, support: 1 }
}

const RIBBON = edgeAlong(100, 100, 700, 100, 700, 200, 780, 240, 780, 360, 700, 400, 700, 500, 100, 500)
const MEDAL_ON_CORNER = edgeAlong(100, 100, 700, 100, 700, 420, 770, 470, 750, 560, 660, 570, 620, 500, 100, 500)
const TAG = edgeAlong(100, 100, 700, 100, 700, 500, 350, 500, 350, 580, 100, 580)
const TORN_CORNER = edgeAlong(100, 100, 700, 100, 700, 420, 450, 420, 450, 500, 100, 500)
const FLARED_TIP = edgeAlong(100, 100, 600, 100, 725, 75, 700, 200, 700, 500, 100, 500)
const SHIELD = edgeAlong(100, 100, 700, 100, 700, 400, 400, 600, 100, 400)

const areaWithin = (edge: FoundEdge) => areaOf(joined(edge).points)

describe("confirmsCorners", () => {
  it("holds where the edge follows a part of every side", () => expect(confirmsCorners(RIBBON, QUAD)).toBe(true))
  it("fails where the edge only crosses a side", () => expect(confirmsCorners(SHIELD, QUAD)).toBe(false))
})

describe("heldToCorners", () => {
  it.each([
    ["a ribbon", RIBBON],
    ["a medal on a corner", MEDAL_ON_CORNER],
  ])("cuts off %s", (_, edge) => {
    expect(Math.abs(areaWithin(heldToCorners(edge, QUAD)) / areaOf(QUAD) - 1)).toBeLessThan(0.01)
  })

  it.each([
    ["a tag that sticks out", TAG],
    ["a torn corner", TORN_CORNER],
    ["a flared tip", FLARED_TIP],
  ])("keeps %s", (_, edge) => expect(areaWithin(heldToCorners(edge, QUAD))).toBeCloseTo(areaWithin(edge)))
})
