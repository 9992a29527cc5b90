import { BlendMode, Skia } from "@shopify/react-native-skia"
import * as fc from "fast-check"
import { drawOffscreen, encodeImage, withSkia } from "@/imaging/canvas"
import { analysePhoto } from "@/imaging/photoAnalysis"
import type { EncodedImage, ImageExtension, Point, Size } from "@/types"
import { distanceBetween, distanceToSegment, isOnPhoto, normalisePoint, scalePoint } from "@/utils/shape/geometry"
import { spreadEvenly } from "@/utils/shape/outline"
import { DIE_CUTS, type DieCutName } from "@training/outlines/dieCuts"
import { FINGERTIP, heartAt, unsteadyFinger } from "@training/outlines/fingers"
import { renderShapedScene, UNSEEN_SEED } from "@training/outlines/shapedScene"
import { CLEAN_PERCENT, strayPercent } from "@training/outlines/stray"
import { brushFor, type Brush } from "@training/scenes/brush"
import { BLACK, WHITE, type Rgb } from "@training/scenes/colors"
import { randomFrom } from "@training/scenes/random"

const PHOTO = { width: 800, height: 600 }
const TABLE: Rgb = [120, 85, 55]
const BLUE: Rgb = [20, 70, 170]
const LOOP = { reach: FINGERTIP, isClosed: true }
const STROKE = { reach: FINGERTIP, isClosed: false }

let controller: AbortController
beforeEach(() => void (controller = new AbortController()))
afterEach(() => controller.abort())
const analyse = (photo: EncodedImage) => analysePhoto(photo, controller.signal)

const paint = (draw: (brush: Brush) => void, extension: ImageExtension = "jpg", size: Size = PHOTO) =>
  withSkia((hold) =>
    encodeImage(
      drawOffscreen(size, hold, (canvas) => draw(brushFor(canvas, randomFrom(1), hold))),
      extension,
    ),
  )

const pixels = (...values: number[]): Point[] =>
  values.flatMap((x, index): Point[] => (index % 2 ? [] : [[x, values[index + 1]]]))
const onPhoto = (points: Point[]) => points.map((point) => normalisePoint(point, PHOTO))
const inPixels = (points: Point[]) => points.map((point) => scalePoint(point, PHOTO))
const distanceToPath = (point: Point, path: Point[]) =>
  Math.min(...path.slice(1).map((to, index) => distanceToSegment(point, path[index], to)))

const CORNERS = pixels(150, 120, 650, 120, 650, 480, 150, 480)
const paintPlainBib = (brush: Brush) => {
  brush.polygon(CORNERS, [245, 245, 245])
  brush.box(162, 132, 476, 336, BLUE)
  brush.box(200, 215, 400, 180, WHITE)
  brush.text("418", 400, 365, 170, BLACK)
}
/** Its white margin is much fainter against the table than the print is against the margin. */
const marginedBib = paint((brush) => {
  brush.fill([205, 198, 185])
  paintPlainBib(brush)
  brush.mottle(2, 2, 0.03)
})

describe("outline", () => {
  it.each(Object.keys(DIE_CUTS).map((name, index) => [name as DieCutName, index] as const))(
    "finds a %s bib",
    async (dieCut, index) => {
      const { photo, outline } = renderShapedScene(UNSEEN_SEED + index, { dieCut, setting: "wood", isClear: true })
      expect(strayPercent(await analyse(photo).outline(), outline)).toBeLessThan(CLEAN_PERCENT)
    },
  )

  it.each([1, 2, 3])("finds a bib on busy carpet %d", async (index) => {
    const { photo, outline } = renderShapedScene(UNSEEN_SEED + 100 + index, {
      dieCut: "square",
      setting: "carpet",
      isClear: true,
    })
    expect(strayPercent(await analyse(photo).outline(), outline)).toBeLessThan(CLEAN_PERCENT)
  })

  it("finds an oval on a carpet, whose corners are unsure", async () => {
    const { photo, outline } = renderShapedScene(UNSEEN_SEED + 203, { dieCut: "oval", setting: "carpet", isClear: true })
    const analysis = analyse(photo)
    expect(await analysis.corners()).toBeNull()
    expect(strayPercent(await analysis.outline(), outline)).toBeLessThan(CLEAN_PERCENT)
  })

  it("leaves out a ribbon that lies along the bib", async () => {
    const photo = paint((brush) => {
      brush.fill(TABLE)
      brush.stroke(pixels(620, 230, 675, 260, 675, 340, 620, 370), 46, [240, 200, 30])
      paintPlainBib(brush)
    })
    expect(strayPercent(await analyse(photo).outline(), onPhoto(CORNERS))).toBeLessThan(1)
  })

  it("takes in a white margin", async () => {
    expect(strayPercent(await analyse(marginedBib).outline(), onPhoto(CORNERS))).toBeLessThan(0.5)
  })

  it.each([
    [4.7, false],
    [5.3, true],
  ])("for a bib that covers %d%% of the photo, is offered: %s", async (percent, isOffered) => {
    const height = (percent / 100) * PHOTO.height * (PHOTO.width / 180)
    const small = paint((brush) => {
      brush.fill(TABLE)
      brush.box(310, 230, 180, height, WHITE)
      brush.text("418", 400, 320, 70, BLACK)
    })
    expect((await analyse(small).outline()) !== null).toBe(isOffered)
  })

  it.each([
    ["a bare table", paint((brush) => brush.fill(TABLE))],
    ["a 1 by 1 photo", paint((brush) => brush.fill(TABLE), "jpg", { width: 1, height: 1 })],
    ["a thin strip", paint((brush) => brush.fill(TABLE), "jpg", { width: 2000, height: 3 })],
    ["a wholly transparent image", paint(() => {}, "png")],
  ])("offers nothing for %s", async (_, photo) => {
    expect(await analyse(photo).outline()).toBeNull()
  })

  it("rejects bytes that are no image", async () => {
    await expect(analyse({ ...PHOTO, bytes: Uint8Array.of(1, 2, 3), extension: "jpg" }).outline()).rejects.toThrow(
      "can't be read",
    )
  })
})

describe("snap", () => {
  const expectSharpCorners = (snapped: Point[]) => {
    for (const corner of CORNERS)
      expect(Math.min(...inPixels(snapped).map((point) => distanceBetween(point, corner)))).toBeLessThan(2)
  }

  it.each(["clockwise", "anticlockwise"])("moves a loop drawn %s to the outer edge, with sharp corners", async (way) => {
    const finger = unsteadyFinger(onPhoto(CORNERS), PHOTO, randomFrom(3))
    const snapped = await analyse(marginedBib).snap(way === "clockwise" ? finger : finger.reverse(), LOOP)
    expect(strayPercent(snapped, onPhoto(CORNERS))).toBeLessThan(0.5)
    expectSharpCorners(snapped)
  })

  it("sharpens the corners wherever the rays happen to fall", async () => {
    const { snap } = analyse(marginedBib)
    for (let seed = 4; seed < 10; seed++)
      expectSharpCorners(await snap(unsteadyFinger(onPhoto(CORNERS), PHOTO, randomFrom(seed)), LOOP))
  })

  it("leaves a heart across the digits as it was drawn", async () => {
    const heart = heartAt([0.5, 0.5], 0.16, PHOTO)
    const snapped = inPixels(await analyse(marginedBib).snap(heart, LOOP))
    for (const point of snapped) expect(distanceToPath(point, inPixels([...heart, heart[0]]))).toBeLessThan(4)
  })

  it("snaps the sides of a loop that lie near the edge, and keeps the one that cuts across the bib", async () => {
    const loop = spreadEvenly(pixels(140, 110, 440, 110, 440, 490, 140, 490, 140, 110), 80).slice(1)
    const snapped = await analyse(marginedBib).snap(onPhoto(loop), LOOP)
    expect(strayPercent(snapped, onPhoto(pixels(150, 120, 440, 120, 440, 480, 150, 480)))).toBeLessThan(1.5)
  })

  it.each([
    ["left to right", pixels(300, 105, 660, 112, 664, 300)],
    ["right to left", pixels(664, 300, 660, 112, 300, 105)],
  ])("snaps a stroke drawn %s round a corner, in its own direction", async (_, stroke) => {
    const snapped = inPixels(await analyse(marginedBib).snap(onPhoto(spreadEvenly(stroke, 40)), STROKE))
    for (const point of snapped) expect(distanceToPath(point, CORNERS)).toBeLessThan(1.5)
    expect(distanceBetween(snapped[0], stroke[0])).toBeLessThan(25)
    expect(distanceBetween(snapped[snapped.length - 1], stroke[2])).toBeLessThan(25)
  })

  it("leaves a loop that is more than a fingertip from the edge", async () => {
    const loose = onPhoto(pixels(80, 50, 720, 50, 720, 550, 80, 550))
    expect(strayPercent(await analyse(marginedBib).snap(loose, LOOP), loose)).toBeLessThan(0.5)
  })

  it("gives points on the photo for any scribble", async () => {
    const { snap } = analyse(marginedBib)
    const fraction = fc.integer({ min: 0, max: 40 }).map((value) => value / 40)
    const scribble = fc.array(fc.tuple(fraction, fraction), { maxLength: 12 })
    await fc.assert(
      fc.asyncProperty(scribble, fc.constantFrom(0.004, 0.05, 0.2), fc.boolean(), async (path, reach, isClosed) => {
        expect((await snap(path, { reach, isClosed })).every(isOnPhoto)).toBe(true)
      }),
      { seed: 15, numRuns: 40 },
    )
  })
})

describe("cutOutOutline", () => {
  const SHIELD = pixels(100, 50, 700, 50, 700, 400, 400, 600, 100, 400)

  it("follows the transparent surround, past holes and specks, and is the outline offered", async () => {
    const analysis = analyse(
      paint((brush) => {
        brush.polygon(SHIELD, BLACK)
        brush.box(20, 300, 3, 3, BLUE)
        const hole = Skia.Paint()
        hole.setBlendMode(BlendMode.Clear)
        brush.canvas.drawCircle(150, 100, 20, hole)
      }, "png"),
    )
    const outline = await analysis.cutOutOutline()
    expect(strayPercent(outline, onPhoto(SHIELD))).toBeLessThan(0.2)
    expect(await analysis.outline()).toEqual(outline)
  })

  it("keeps every piece of a bib that is in two", async () => {
    const pieces = paint((brush) => [100, 450].forEach((left) => brush.box(left, 100, 250, 400, BLUE)), "png")
    expect(
      strayPercent(await analyse(pieces).cutOutOutline(), onPhoto(pixels(100, 100, 700, 100, 700, 500, 100, 500))),
    ).toBeLessThan(0.1)
  })

  it.each(["jpg", "png"] as const)("is null for an opaque %s", async (extension) => {
    expect(await analyse(paint((brush) => brush.fill(TABLE), extension)).cutOutOutline()).toBeNull()
  })
})

describe("an analysis", () => {
  afterEach(() => jest.restoreAllMocks())

  it("decodes the photo once, when first asked, and frees it when cancelled", async () => {
    const decode = jest.spyOn(Skia.Image, "MakeImageFromEncoded")
    const analysis = analyse(marginedBib)
    expect(decode).not.toHaveBeenCalled()
    await Promise.all([analysis.corners(), analysis.outline(), analysis.snap(onPhoto(CORNERS), LOOP)])
    expect(decode).toHaveBeenCalledTimes(1)
    const dispose = jest.spyOn(decode.mock.results[0].value, "dispose")
    controller.abort()
    expect(dispose).toHaveBeenCalledTimes(1)
  })

  it("gives up what is under way when cancelled", async () => {
    const analysis = analyse(marginedBib)
    await analysis.corners()
    const path = onPhoto(CORNERS)
    const answers = Promise.all([analysis.outline(), analysis.cornersAround([0.5, 0.5]), analysis.snap(path, LOOP)])
    controller.abort()
    expect(await answers).toEqual([null, null, path])
  })
})
