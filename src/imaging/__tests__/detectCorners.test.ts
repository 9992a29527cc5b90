import { readFileSync } from "node:fs"
import { join } from "node:path"
import { ImageFormat } from "@shopify/react-native-skia"
import { decodeImage, drawOffscreen, drawScaled, encodeImage, withSkia } from "@/imaging/canvas"
import { cornersIn } from "@/imaging/detectCorners"
import type { Corners, EncodedImage, Point, Size } from "@/types"
import { WHOLE_PHOTO } from "@/utils/shape/corners"
import { distanceBetween, fromBox, mapCorners, meanOf } from "@/utils/shape/geometry"
import { FOUND_OVERLAP, overlap, tally } from "@testing/overlap"
import labels from "@testing/photos/corners.json"
import { runAtOnce } from "@testing/runAtOnce"
import { brushFor, type Brush } from "@training/scenes/brush"
import { BLACK, WHITE, type Rgb } from "@training/scenes/colors"
import { randomFrom } from "@training/scenes/random"
import type { KindName } from "@training/scenes/kinds"
import { renderScene, UNSEEN_SEED } from "@training/scenes/renderScene"
import { paintMarginedBib, paintRaceBib } from "@training/scenes/raceBib"

const PHOTO = { width: 640, height: 480 }
const TABLE: Rgb = [120, 85, 55]

const paintPhoto = (size: Size, paint: (brush: Brush) => void): EncodedImage =>
  withSkia((hold) =>
    encodeImage(
      drawOffscreen(size, hold, (canvas) => paint(brushFor(canvas, randomFrom(1), hold))),
      "png",
    ),
  )

const framedBib = (x: number, y: number, width: number, height: number): { photo: EncodedImage; corners: Corners } => {
  const [left, top, right, bottom] = [x / PHOTO.width, y / PHOTO.height, (x + width) / PHOTO.width, (y + height) / PHOTO.height]
  const photo = paintPhoto(PHOTO, (brush) => {
    brush.fill(TABLE)
    brush.box(x, y, width, height, [20, 70, 170])
    brush.box(x + width * 0.1, y + height * 0.25, width * 0.8, height * 0.55, WHITE)
    brush.text("418", x + width / 2, y + height * 0.66, height * 0.4, BLACK)
  })
  return {
    photo,
    corners: [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ],
  }
}

const detect = (bytes: Uint8Array, around?: Point): Corners | null =>
  withSkia((hold) => runAtOnce(cornersIn(decodeImage(bytes, hold), around)))

const overlapFound = (bytes: Uint8Array, truth: Corners | null, around?: Point): number => {
  const corners = detect(bytes, around)
  return corners && truth ? overlap(corners, truth) : 0
}

const PHOTOS = labels.map(({ file, corners }) => ({
  file,
  corners: corners as Corners,
  bytes: new Uint8Array(readFileSync(join(__dirname, "../../../testing/photos", file))),
}))

/** Draws photos into boxes of a black canvas. */
const collage = (size: Size, parts: [Uint8Array, Size & { x?: number; y?: number }][]): Uint8Array =>
  paintPhoto(size, (brush) => {
    brush.fill(BLACK)
    withSkia((hold) => parts.forEach(([bytes, box]) => drawScaled(brush.canvas, decodeImage(bytes, hold), box)))
  }).bytes

describe("cornersIn", () => {
  it.each(PHOTOS)("finds the bib in $file unsheared, and again when it is saved as a coarse JPEG", ({ bytes, corners }) => {
    const savedAgain = withSkia((hold) => decodeImage(bytes, hold).encodeToBytes(ImageFormat.JPEG, 50))
    const found = detect(bytes) ?? WHOLE_PHOTO
    expect(overlap(found, corners)).toBeGreaterThan(FOUND_OVERLAP)
    found.forEach((corner, index) => expect(distanceBetween(corner, corners[index])).toBeLessThan(0.02))
    expect(overlapFound(savedAgain, found)).toBeGreaterThan(0.95)
  })

  it("leaves no wedge of lid above a bib in a scanner's corner", () => {
    const [{ bytes, corners }] = PHOTOS.filter(({ file }) => file === "flatbed-corner.jpg")
    const found = detect(bytes) ?? WHOLE_PHOTO
    for (const top of [0, 1]) expect(Math.abs(found[top][1] - corners[top][1])).toBeLessThan(0.001)
  })

  it("finds most bibs in the kinds of photo that runners take, and is never far wrong", () => {
    const kinds: KindName[] = ["table", "shirt", "sameColorBand", "medal", "cutOff", "paper", "bed", "handlebar"]
    const attempts = [...kinds, ...kinds].map((kind, index) => {
      const { photo, corners } = renderScene(UNSEEN_SEED + index, kind, 400)
      return { truth: corners as Corners, answer: detect(photo.bytes) }
    })
    expect(tally(attempts)["found %"]).toBeGreaterThanOrEqual(75)
    expect(tally(attempts)["wrong %"]).toBe(0)
  })

  it("gives the outer edge and not the white panel, within two pixels, clockwise from the top left", () => {
    const { photo, corners } = framedBib(123, 96, 400, 290)
    const found = detect(photo.bytes)
    expect(found).toHaveLength(4)
    found?.forEach(([x, y], index) => {
      expect(Math.hypot((x - corners[index][0]) * PHOTO.width, (y - corners[index][1]) * PHOTO.height)).toBeLessThan(2)
    })
  })

  it.each([
    ["lies in a corner of the photo", framedBib(30, 30, 240, 180)],
    ["covers a twentieth of the photo", framedBib(240, 190, 143, 107)],
    ["nearly fills the photo", framedBib(24, 20, 592, 440)],
  ])("finds a bib that %s", (_, { photo, corners }) => {
    expect(overlapFound(photo.bytes, corners)).toBeGreaterThan(0.95)
  })

  it("gives the whole frame where only a sliver lies around the bib, as a scan's own margin does", () => {
    expect(detect(framedBib(8, 8, 624, 464).photo.bytes)).toEqual(WHOLE_PHOTO)
  })

  it("puts a corner outside the photo where the frame has cut it off", () => {
    const photo = paintPhoto(PHOTO, (brush) => {
      brush.fill(TABLE)
      brush.turned([330, 20], 25, () => paintRaceBib(brush, randomFrom(1), { width: 400, height: 290 }))
    })
    expect(detect(photo.bytes)?.[1][0]).toBeCloseTo((330 + 400 * Math.cos((25 * Math.PI) / 180)) / PHOTO.width, 1)
  })

  it.each([1, 2, 3, 4, 5, 6])("gives the whole frame for scan %d", (seed) => {
    const size = { width: 560, height: 440 }
    expect(detect(paintPhoto(size, (brush) => paintRaceBib(brush, randomFrom(seed), size)).bytes)).toEqual(WHOLE_PHOTO)
  })

  it.each([1, 2, 3])("gives the whole frame for scan %d with wide white margins", (seed) => {
    const size = { width: 560, height: 440 }
    expect(detect(paintPhoto(size, (brush) => paintMarginedBib(brush, randomFrom(seed), size)).bytes)).toEqual(WHOLE_PHOTO)
  })

  it("gives the whole frame for a scan whose plain head and foot look like a screenshot's bars", () => {
    const scan = paintPhoto({ width: 800, height: 600 }, (brush) => {
      brush.fill([255, 255, 255])
      brush.box(0, 132, 800, 336, [20, 130, 70])
      brush.text("CITY 10K 2019", 400, 90, 64, [0, 0, 0])
      brush.text("1234", 400, 385, 240, [255, 255, 255])
    })
    expect(detect(scan.bytes)).toEqual(WHOLE_PHOTO)
  })

  it("finds the bib in a screenshot", () => {
    const [{ bytes, corners }] = PHOTOS
    const screenshot = collage({ width: 390, height: 844 }, [[bytes, { y: 162, width: 390, height: 520 }]])
    const truth = mapCorners(corners, (corner) => fromBox(corner, { left: 0, top: 162 / 844, width: 1, height: 520 / 844 }))
    expect(overlapFound(screenshot, truth)).toBeGreaterThan(0.95)
  })

  it.each([0, 1])("gives bib %d of two when it is tapped", (place) => {
    const [{ bytes, corners }] = PHOTOS
    const half = { width: 360, height: 480 }
    const pair = collage({ width: 720, height: 480 }, [
      [bytes, half],
      [bytes, { ...half, x: 360 }],
    ])
    const truth = mapCorners(corners, ([x, y]) => [(x + place) / 2, y])
    expect(overlapFound(pair, truth, meanOf(truth))).toBeGreaterThan(FOUND_OVERLAP)
  })

  it("declines a tap on the bare table", () => {
    expect(detect(framedBib(30, 30, 240, 180).photo.bytes, [0.8, 0.8])).toBeNull()
  })

  it.each([
    ["a blank photo", paintPhoto(PHOTO, (brush) => brush.fill(WHITE))],
    ["a transparent image", paintPhoto(PHOTO, () => {})],
    ["a 1 by 1 image", paintPhoto({ width: 1, height: 1 }, (brush) => brush.fill(TABLE))],
    ["a thin strip", paintPhoto({ width: 2000, height: 33 }, (brush) => brush.fill(TABLE))],
    ["a photo with no bib", renderScene(UNSEEN_SEED, "nothing", 400).photo],
  ])("declines %s", (_, photo) => {
    expect(detect(photo.bytes)).toBeNull()
  })
})
