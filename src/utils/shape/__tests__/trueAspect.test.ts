import * as fc from "fast-check"
import type { Corners, Point, Size } from "@/types"
import { fromBox, mapCorners } from "@/utils/shape/geometry"
import { trueAspect } from "@/utils/shape/trueAspect"
import { normalised, cornersOf, viewOf, type Pose } from "@training/scenes/camera"

const PHOTO = { width: 2000, height: 1500 }
const BIB = { width: 200, height: 150 }
const STRAIGHT_ON: Pose = { pitch: 0, yaw: 0, roll: 0, distance: 280, shift: [0, 0], focalLength: 0.78 }

const between = (min: number, max: number) => fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000)
const fourPoints = (reach: number) =>
  fc.array(fc.tuple(between(-reach, reach), between(-reach, reach)), { minLength: 4, maxLength: 4 })
const sheets = between(0.6, 1.8).map((aspect) => ({ width: 150 * aspect, height: 150 }))

const shoot = (sheet: Size, pose: Partial<Pose>, slips: Point[] = []): Corners => {
  const corners = cornersOf(viewOf(sheet, PHOTO, { ...STRAIGHT_ON, ...pose }))
  return normalised(
    corners.map(([x, y], index) => [x + (slips[index]?.[0] ?? 0), y + (slips[index]?.[1] ?? 0)]) as Corners,
    PHOTO,
  )
}
const errorOf = (corners: Corners, sheet: Size, photo = PHOTO): number =>
  Math.abs(trueAspect(corners, photo) / (sheet.width / sheet.height) - 1)

describe("trueAspect", () => {
  it("measures an upright rectangle in pixels, not in fractions of the photo", () => {
    expect(
      trueAspect(
        [
          [0.1, 0.1],
          [0.9, 0.1],
          [0.9, 0.9],
          [0.1, 0.9],
        ],
        PHOTO,
      ),
    ).toBeCloseTo(4 / 3, 6)
  })

  it.each([
    ["away", { pitch: Math.PI / 4 }],
    ["sideways", { yaw: Math.PI / 4 }],
  ])("gives about 4:3 for a 200 by 150 mm bib tilted 45 degrees %s", (_, pose) =>
    expect(errorOf(shoot(BIB, pose), BIB)).toBeLessThan(0.03),
  )

  it("is within 3% through any usual lens when both pairs of sides converge", () => {
    const poses = fc.record({
      pitch: between(0.3, 0.7),
      yaw: between(0.25, 0.5),
      roll: between(-0.6, 0.6),
      focalLength: between(0.6, 1.3),
    })
    fc.assert(fc.property(sheets, poses, (sheet, pose) => errorOf(shoot(sheet, pose), sheet) < 0.03))
  })

  it("stays within 3% when nearly straight on, with corners a few pixels off", () => {
    const poses = fc.record({ pitch: between(-0.1, 0.1), yaw: between(-0.1, 0.1), roll: between(-0.6, 0.6) })
    fc.assert(fc.property(sheets, poses, fourPoints(5), (sheet, pose, slips) => errorOf(shoot(sheet, pose, slips), sheet) < 0.03))
  })

  it("stays within 5% when one pair of sides converges, with corners a few pixels off", () => {
    fc.assert(
      fc.property(
        sheets,
        between(-0.7, 0.7),
        fourPoints(5),
        (sheet, pitch, slips) => errorOf(shoot(sheet, { pitch }, slips), sheet) < 0.05,
      ),
    )
  })

  it("stays within 12% in a photo that was cropped off centre", () => {
    const poses = fc.record({ pitch: between(-0.5, 0.5), yaw: between(-0.3, 0.3), roll: between(-0.3, 0.3) })
    fc.assert(
      fc.property(poses, between(0, 0.2), between(0, 0.2), (pose, left, top) => {
        const corners = shoot(BIB, pose).map(([x, y]) => [(x - left) / 0.8, (y - top) / 0.8]) as Corners
        return errorOf(corners, BIB, { width: 1600, height: 1200 }) < 0.12
      }),
    )
  })

  it.each([0, 0.3])("is within 3%% for a slanted bib in a picture %d of the way down a screenshot", (top) => {
    const picture = { left: 0, top, width: 1, height: 1500 / 4328 }
    const corners = mapCorners(shoot(BIB, { pitch: 0.7 }), (corner) => fromBox(corner, picture))
    expect(Math.abs(trueAspect(corners, { width: 2000, height: 4328 }, picture) / (4 / 3) - 1)).toBeLessThan(0.03)
  })

  it("is finite and positive for any four points, even ones that coincide", () => {
    const photos = fc.record({ width: fc.integer({ min: 1, max: 2000 }), height: fc.integer({ min: 1, max: 2000 }) })
    fc.assert(
      fc.property(fourPoints(0.5), photos, (points, photo) => {
        const aspect = trueAspect(points.map(([x, y]) => [x + 0.5, y + 0.5]) as Corners, photo)
        return Number.isFinite(aspect) && aspect > 0
      }),
      {
        numRuns: 500,
        examples: [
          [
            [
              [0, 0],
              [0, 0],
              [0, 0],
              [0, 0],
            ],
            PHOTO,
          ],
        ],
      },
    )
  })
})
