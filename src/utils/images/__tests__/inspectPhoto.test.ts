import * as fc from "fast-check"
import { PlainError } from "@/utils/failures"
import { inspectPhoto } from "@/utils/images/inspectPhoto"
import { inventBibImage } from "@testing/bibImages"

const pngOf = (width, height) => {
  const bytes = inventBibImage({ isTraced: true }).photo.image.bytes.slice()
  new DataView(bytes.buffer).setUint32(16, width)
  new DataView(bytes.buffer).setUint32(20, height)
  return bytes
}

test("what may be transparent is kept as a PNG, and a JPEG as a JPEG", () => {
  expect(inspectPhoto(pngOf(400, 300)).extension).toBe("png")
  expect(inspectPhoto(inventBibImage().photo.image.bytes).extension).toBe("jpg")
})

test("a 200 MP photo passes, and 20,000 px square is refused by its header", () => {
  expect(inspectPhoto(pngOf(16_320, 12_240)).extension).toBe("png")
  expect(() => inspectPhoto(pngOf(20_000, 20_000))).toThrow("over 250 megapixels")
})

test("text is refused in plain words", () => {
  fc.assert(
    fc.property(fc.lorem(), (text) => expect(() => inspectPhoto(Uint8Array.from(Buffer.from(text)))).toThrow(PlainError)),
    { seed: 1 },
  )
})
