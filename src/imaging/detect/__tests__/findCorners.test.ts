import * as fc from "fast-check"
import { findCorners, workingSize } from "@/imaging/detect/findCorners"
import type { Pixels } from "@/imaging/detect/planes"
import { runAtOnce } from "@/imaging/detect/stages"
import type { Corners, Size } from "@/types"
import { turnOf } from "@/utils/shape/geometry"
import { randomFrom } from "@testing/scenes/random"

const SIZE = { width: 256, height: 192 }

const pixelsOf = (size: Size, colorAt: (x: number, y: number) => number[]): Pixels => {
  const rgba = new Uint8Array(size.width * size.height * 4).fill(255)
  for (let pixel = 0; pixel < size.width * size.height; pixel++) {
    rgba.set(colorAt(pixel % size.width, Math.floor(pixel / size.width)), pixel * 4)
  }
  return { ...size, rgba }
}

const isConvexAndInside = (corners: Corners): boolean =>
  corners.every(
    (corner, index) =>
      corner.every((fraction) => fraction >= 0 && fraction <= 1) &&
      turnOf(corner, corners[(index + 1) % 4], corners[(index + 2) % 4]) > 0,
  )

describe("findCorners", () => {
  it("declines pure noise", () => {
    const random = randomFrom(7)
    expect(runAtOnce(findCorners(pixelsOf(SIZE, () => [0, 0, 0].map(() => random.between(0, 256)))))).toBeNull()
  })

  it("gives a sound shape or none for any pile of rectangles, also ones that leave the frame", () => {
    const sizes = fc.constantFrom(SIZE, { width: 101, height: 75 }, { width: 33, height: 200 }, { width: 3, height: 2 })
    let answers = 0
    fc.assert(
      fc.property(sizes, fc.nat(), (size, seed) => {
        const random = randomFrom(seed)
        const boxes = Array.from({ length: random.pick([1, 2, 6]) }, () => ({
          x: random.between(0.2, 0.8) * size.width,
          y: random.between(0.2, 0.8) * size.height,
          slant: random.around(1),
          reach: random.between(0.1, 0.5) * Math.min(size.width, size.height),
          color: [0, 0, 0].map(() => random.between(0, 256)),
        }))
        const corners = runAtOnce(
          findCorners(
            pixelsOf(
              size,
              (x, y) =>
                boxes.find(
                  (box) =>
                    Math.abs(x - box.x + box.slant * (y - box.y)) < box.reach &&
                    Math.abs(y - box.y - box.slant * (x - box.x)) < box.reach,
                )?.color ?? [90, 90, 90],
            ),
          ),
        )
        if (corners) answers++
        return corners === null || isConvexAndInside(corners)
      }),
      { numRuns: 40 },
    )
    expect(answers).toBeGreaterThan(3)
  })
})

describe("workingSize", () => {
  it("keeps the photo's proportions", () => {
    expect(workingSize({ width: 1500, height: 2000 })).toEqual({ width: 192, height: 256 })
  })

  it("is null for a photo that is too small or too thin", () => {
    expect(workingSize({ width: 20, height: 20 })).toBeNull()
    expect(workingSize({ width: 4000, height: 40 })).toBeNull()
  })
})
