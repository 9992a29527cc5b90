import * as fc from "fast-check"
import { planCut } from "@/utils/shape/cutPlan"
import { WHOLE_FRAME } from "@/utils/shape/geometry"
import { invertMatrix, rectangleToCorners, transformPoint } from "@/utils/shape/homography"
import { spreadAround } from "@/utils/shape/outline"
import { straighteningCorners } from "@/utils/shape/straightening"

const PHOTO = { width: 192, height: 256 }
const DEGREE = Math.PI / 180

// Bibs as they lie flat, 1.3 wide and 1 high round the origin.
const RECTANGLE = [
  [-0.65, -0.5],
  [0.65, -0.5],
  [0.65, 0.5],
  [-0.65, 0.5],
]
const round = (point) => Array.from({ length: 80 }, (_, step) => point(((step + 0.5) * Math.PI) / 40))
const OVAL = round((angle) => [0.65 * Math.cos(angle), 0.5 * Math.sin(angle)])
const BIBS = {
  rounded: round((angle) =>
    [Math.cos(angle), Math.sin(angle)].map((wave, axis) => Math.sign(wave) * [0.53, 0.38][axis] + 0.12 * wave),
  ),
  shield: [...RECTANGLE.slice(0, 2), ...round((angle) => [0.65 * Math.cos(angle / 2), 0.1 + 0.4 * Math.sin(angle / 2)])],
  torn: [...RECTANGLE.slice(0, 2), [0.65, 0.3], [0.4, 0.2], [0.2, 0.42], [-0.1, 0.25], [-0.4, 0.5], [-0.65, 0.35]],
  "without its tag": [...RECTANGLE.slice(0, 2), [0.65, 0.3], [0.2, 0.3], [0.2, 0.5], RECTANGLE[3]],
}

/** Where a phone's camera sees a bib that is rolled on the table and leans away. */
const photographed = (bib, { roll, lean }) =>
  bib.map(([x, y]) => {
    const [across, down] = [x * Math.cos(roll) - y * Math.sin(roll), x * Math.sin(roll) + y * Math.cos(roll)]
    const scale = (0.8 * PHOTO.height) / (2.4 - down * Math.sin(lean))
    return [0.5 + (across * scale) / PHOTO.width, 0.5 + (down * Math.cos(lean) * scale) / PHOTO.height]
  })

const sceneWith = (brightness = () => 200) => {
  const rgba = Uint8Array.from({ length: 4 * PHOTO.width * PHOTO.height }, (_, byte) =>
    brightness((byte >> 2) % PHOTO.width, Math.floor((byte >> 2) / PHOTO.width)),
  )
  return { picture: WHOLE_FRAME, sample: { ...PHOTO, rgba } }
}
const BLANK = sceneWith()

test.each(Object.keys(BIBS))("a %s bib comes out as it lies flat, from any usual angle", (kind) => {
  const angle = (most) => fc.integer({ min: -most, max: most }).map((degrees) => degrees * DEGREE)
  fc.assert(
    fc.property(fc.record({ roll: angle(25), lean: angle(30) }), (view) => {
      const flat = spreadAround(BIBS[kind], 200)
      const outline = photographed(flat, view)
      const corners = straighteningCorners(outline, null, BLANK)
      const { mask, size } = planCut({ mode: "TRACE", outline, straightening: { isOn: true, corners } }, PHOTO, WHOLE_FRAME)
      const errors = mask.map(([x, y], index) => Math.hypot(x - 0.5 - flat[index][0] / 1.3, y - 0.5 - flat[index][1]))
      expect(Math.max(...errors)).toBeLessThan(0.04)
      expect(size.width / size.height / 1.3).toBeCloseTo(1, 1)
    }),
    { numRuns: 20, seed: 3 },
  )
})

test("an oval is levelled by its print, and left alone without any", () => {
  const roll = 20 * DEGREE
  const outline = photographed(OVAL, { roll, lean: 0 })
  const banded = sceneWith((x, y) => (Math.sin((y * Math.cos(roll) - x * Math.sin(roll)) / 6) > 0 ? 220 : 40))
  const [from, to] = straighteningCorners(outline, null, banded)
  expect(Math.atan2((to[1] - from[1]) * PHOTO.height, (to[0] - from[0]) * PHOTO.width)).toBeCloseTo(roll, 1)
  expect(straighteningCorners(outline, null, BLANK)).toBeNull()
})

describe("a bib with bands of print", () => {
  const bandedAt = (roll) => sceneWith((x, y) => (Math.sin((y * Math.cos(roll) - x * Math.sin(roll)) / 4) > 0 ? 220 : 40))
  /** In degrees: how far the bib's worst side is from level or upright once it is cut. */
  const skewOf = (outline, known, view) => {
    const corners = straighteningCorners(outline, known, bandedAt(view.roll))
    const cut = planCut({ mode: "TRACE", outline, straightening: corners && { isOn: true, corners } }, PHOTO, WHOLE_FRAME)
    const toCut = invertMatrix(rectangleToCorners(cut.size, cut.corners))
    const bib = photographed(RECTANGLE, view).map((corner) => transformPoint(toCut, corner))
    const slants = bib.map(([x, y], index) => Math.atan2(bib[(index + 1) % 4][1] - y, bib[(index + 1) % 4][0] - x))
    return Math.max(...slants.map((slant) => Math.abs(Math.asin(Math.sin(2 * slant))) / 2 / DEGREE))
  }

  test.each([0, 1, 8])("rolled by %d° isn't skewed by a medal that bends a side", (degrees) => {
    const view = { roll: degrees * DEGREE, lean: 0 }
    const withMedal = photographed([...RECTANGLE.slice(0, 2), [0.65, 0.5], [-0.6, 0.68], RECTANGLE[3]], view)
    expect(skewOf(withMedal, photographed(RECTANGLE, view), view)).toBeLessThan(1)
    expect(skewOf(withMedal, null, view)).toBeLessThan(Math.max(1, degrees))
  })

  test("that is oval is levelled by them where the corners that were found are askew", () => {
    const view = { roll: 5 * DEGREE, lean: 0 }
    expect(skewOf(photographed(OVAL, view), photographed(RECTANGLE, { roll: 9 * DEGREE, lean: 0 }), view)).toBeLessThan(1)
  })

  test("that are set aslant hangs by its sides", () => {
    const outline = photographed(RECTANGLE, { roll: 0.1, lean: 0 })
    expect(straighteningCorners(outline, null, bandedAt(0.4))).toEqual(straighteningCorners(outline, null, BLANK))
  })
})

test("a shape drawn on a bib takes the bib's corners, and a diamond isn't made a square", () => {
  const view = { roll: 0.2, lean: 0.3 }
  const corners = photographed(RECTANGLE, view)
  const diamond = [
    [0, -0.4],
    [0.6, 0],
    [0, 0.4],
    [-0.6, 0],
  ]
  expect(straighteningCorners(photographed(diamond, view), corners, BLANK)).toBe(corners)
  expect(straighteningCorners(photographed(diamond, { roll: 0, lean: 0 }), null, BLANK)).toBeNull()
})
