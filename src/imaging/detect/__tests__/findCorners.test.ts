import * as fc from "fast-check"
import { findCorners, workingSize } from "@/imaging/detect/findCorners"
import { findPictureArea } from "@/imaging/detect/pictureArea"
import type { Pixels } from "@/imaging/pixels"
import type { Size } from "@/types"
import { areSoundCorners } from "@/utils/shape/corners"
import { WHOLE_FRAME } from "@/utils/shape/geometry"
import { runAtOnce } from "@testing/runAtOnce"
import { randomFrom } from "@training/scenes/random"

const SIZE = { width: 256, height: 192 }

const pixelsOf = (size: Size, colorAt: (x: number, y: number) => number[]): Pixels => {
  const rgba = new Uint8Array(size.width * size.height * 4).fill(255)
  for (let pixel = 0; pixel < size.width * size.height; pixel++) {
    rgba.set(colorAt(pixel % size.width, Math.floor(pixel / size.width)), pixel * 4)
  }
  return { ...size, rgba }
}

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
        return corners === null || areSoundCorners(corners)
      }),
      { numRuns: 25, seed: 1 },
    )
    expect(answers).toBeGreaterThan(0)
  })
})

describe("findPictureArea", () => {
  const SCREEN = { width: 150, height: 325 }
  const picture = (x: number, y: number) => [80 + (x % 50), 90 + (y % 40), 70]

  it.each([0, 60, 125])("finds a picture %d rows down a screenshot, whatever its status bar shows", (top) => {
    const isClock = (x: number, y: number) => y > 4 && y < 10 && x > 10 && x < 30
    const area = findPictureArea(
      pixelsOf(SCREEN, (x, y) => (y >= top && y < top + 200 ? picture(x, y) : isClock(x, y) ? [255, 255, 255] : [0, 0, 0])),
    )
    expect(area).toEqual({ left: 0, width: 1, top: expect.closeTo(top / 325, 2), height: expect.closeTo(0.612, 2) })
  })

  it("finds a picture between white bars at its sides", () => {
    const area = findPictureArea(pixelsOf(SIZE, (x, y) => (x >= 64 && x < 192 ? picture(x, y) : [255, 255, 255])))
    expect(area).toEqual({ top: 0, height: 1, left: expect.closeTo(0.25, 2), width: expect.closeTo(0.495, 2) })
  })

  it.each([0, 10, 20])("doesn't take a scanner's lid for bars, with the bib %d pixels from its edge", (left) => {
    const isBib = (x: number, y: number) => x >= left && x < left + 172 && y < 120
    const page = pixelsOf({ width: 192, height: 256 }, (x, y) => (isBib(x, y) ? picture(x, y) : [255, 255, 255]))
    expect(findPictureArea(page)).toEqual(WHOLE_FRAME)
  })

  it("doesn't take a black table for bars", () => {
    const isBib = (x: number, y: number) => Math.abs(x - 128) < 70 && Math.abs(y - 96) < 50
    expect(findPictureArea(pixelsOf(SIZE, (x, y) => (isBib(x, y) ? picture(x, y) : [0, 0, 0])))).toEqual(WHOLE_FRAME)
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
