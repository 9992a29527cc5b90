import { Skia } from "@shopify/react-native-skia"
import { JsiSkPicture } from "@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkPicture"
import { shapePhoto } from "@/imaging/shapePhoto"
import { INSET_CORNERS } from "@/utils/shape/corners"
import { pixelsOf } from "@testing/pixels"

const SIZE = { width: 40, height: 30 }
const IN_P3 = [200, 80, 60]
const IN_SRGB = [216, 69, 50]

const { CanvasKit } = globalThis
const FORMAT = { ...SIZE, colorType: CanvasKit.ColorType.RGBA_8888, alphaType: CanvasKit.AlphaType.Premul }

const p3Photo = () => {
  const pixels = Uint8Array.from({ length: 4 * SIZE.width * SIZE.height }, (_, byte) => [...IN_P3, 255][byte % 4])
  const image = CanvasKit.MakeImage({ ...FORMAT, colorSpace: CanvasKit.ColorSpace.DISPLAY_P3 }, pixels, 4 * SIZE.width)
  return { ...SIZE, extension: "jpg", bytes: image.encodeToBytes(CanvasKit.ImageFormat.JPEG, 100) }
}

const distanceFrom = (color, { bytes }) => {
  const middle = pixelsOf(bytes).at(0.05, 0.5)
  return Math.max(...color.map((value, channel) => Math.abs(value - middle[channel])))
}

describe.each([
  ["corners", { mode: "CORNERS", corners: INSET_CORNERS }],
  ["a trace", { mode: "TRACE", outline: INSET_CORNERS }],
  ["a side outside the photo", { mode: "CORNERS", corners: INSET_CORNERS.map(([x, y]) => [x - 0.2, y]) }],
])("a Display P3 photo shaped by %s", (_, shape) => {
  const savedImages = () => {
    const { image, thumbnail, original } = shapePhoto(p3Photo(), { quarterTurns: 1, shape })
    return [image, thumbnail, original]
  }

  test("is converted to sRGB", () => savedImages().forEach((saved) => expect(distanceFrom(IN_SRGB, saved)).toBeLessThan(4)))

  // CanvasKit can't make a surface without a colour space, as phones do, so this checks the route that converts there.
  test("reaches a surface only through a picture's shader", () => {
    const makeShader = jest
      .spyOn(JsiSkPicture.prototype, "makeShader")
      .mockImplementation(() => Skia.Shader.MakeColor(Skia.Color("blue")))
    const saved = savedImages()
    makeShader.mockRestore()
    saved.forEach((image) => expect(distanceFrom([0, 0, 255], image)).toBeLessThan(4))
  })
})
