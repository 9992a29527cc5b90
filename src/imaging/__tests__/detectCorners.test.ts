import { readFileSync } from "node:fs"
import { join } from "node:path"
import { drawOffscreen, encodeImage, withSkia } from "@/imaging/canvas"
import { detectCorners } from "@/imaging/detectCorners"
import type { Corners, EncodedImage, Size } from "@/types"
import { FOUND_OVERLAP, overlap, tally, type Attempt } from "@testing/overlap"
import labels from "@testing/photos/corners.json"
import { brushFor, type Brush } from "@testing/scenes/brush"
import { BLACK, WHITE, type Rgb } from "@testing/scenes/colors"
import { randomFrom } from "@testing/scenes/random"
import { renderScene, SURFACE_NAMES, UNSEEN_SEED } from "@testing/scenes/renderScene"
import { paintBib } from "@testing/scenes/sheets"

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

const overlapFound = async (photo: EncodedImage, truth: Corners | null): Promise<number> => {
  const corners = await detectCorners(photo)
  return corners && truth ? overlap(corners, truth) : 0
}

describe("detectCorners", () => {
  it.each(labels)("finds the bib in $file", async ({ file, width, height, corners }) => {
    const bytes = new Uint8Array(readFileSync(join(__dirname, "../../../testing/photos", file)))
    expect(await overlapFound({ bytes, width, height, extension: "jpg" }, corners as Corners)).toBeGreaterThan(FOUND_OVERLAP)
  })

  it("finds most bibs across every kind of surface, and is never far wrong", async () => {
    const attempts: Attempt[] = []
    for (const [index, surface] of SURFACE_NAMES.entries()) {
      const { photo, corners } = renderScene(UNSEEN_SEED + index, { surface, longSide: 400 })
      if (corners) attempts.push({ truth: corners, answer: await detectCorners(photo) })
    }
    expect(tally(attempts)["found %"]).toBeGreaterThan(80)
    expect(tally(attempts)["wrong %"]).toBe(0)
  })

  it("gives the outer edge and not the white panel, within two pixels, clockwise from the top left", async () => {
    const { photo, corners } = framedBib(123, 96, 400, 290)
    const found = await detectCorners(photo)
    expect(found).toHaveLength(4)
    found?.forEach(([x, y], index) => {
      expect(Math.hypot((x - corners[index][0]) * PHOTO.width, (y - corners[index][1]) * PHOTO.height)).toBeLessThan(2)
    })
  })

  it.each([
    ["lies in a corner of the photo", framedBib(30, 30, 240, 180)],
    ["covers a twentieth of the photo", framedBib(240, 190, 143, 107)],
    ["nearly fills the photo", framedBib(12, 12, 616, 456)],
  ])("finds a bib that %s", async (_, { photo, corners }) => {
    expect(await overlapFound(photo, corners)).toBeGreaterThan(0.95)
  })

  it.each([1, 2, 3, 4, 5, 6])("doesn't cut a piece out of bib %d when it fills the frame", async (seed) => {
    const corners = await detectCorners(paintPhoto(PHOTO, (brush) => paintBib(brush, randomFrom(seed), PHOTO)))
    expect(
      corners
        ? overlap(corners, [
            [0, 0],
            [1, 0],
            [1, 1],
            [0, 1],
          ])
        : 1,
    ).toBeGreaterThan(0.75)
  })

  it.each([
    ["a blank photo", paintPhoto(PHOTO, (brush) => brush.fill(WHITE))],
    ["a transparent image", paintPhoto(PHOTO, () => {})],
    ["a 1 by 1 image", paintPhoto({ width: 1, height: 1 }, (brush) => brush.fill(TABLE))],
    ["a thin strip", paintPhoto({ width: 2000, height: 33 }, (brush) => brush.fill(TABLE))],
    ["bare tiles", renderScene(UNSEEN_SEED, { surface: "tiles", subject: "nothing", longSide: 400 }).photo],
  ])("declines %s", async (_, photo) => {
    expect(await detectCorners(photo)).toBeNull()
  })

  it("rejects bytes that are no image", async () => {
    await expect(detectCorners({ ...PHOTO, bytes: Uint8Array.of(1, 2, 3), extension: "jpg" })).rejects.toThrow("can't be read")
  })
})
