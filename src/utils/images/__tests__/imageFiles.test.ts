import * as fc from "fast-check"
import { readFileSync } from "node:fs"
import { orientationOf, withoutMetadata } from "@/utils/images/imageMetadata"
import { wholeImage } from "@/utils/images/wholeImage"
import { cutShort, SECRET, withMetadata } from "@testing/backupImages"
import { inventBibImage } from "@testing/bibImages"
import { pixelsOf } from "@testing/pixels"

const own = (isTraced) => inventBibImage({ isTraced }).photo.image.bytes

describe.each([
  ["the app's JPEG", "jpg", own(false)],
  ["the app's PNG", "png", own(true)],
  ["another program's JPEG", "jpg", withoutMetadata(new Uint8Array(readFileSync("testing/photos/bib-01.jpg")))],
])("%s", (_, extension, bytes) => {
  test("has the size that Skia decodes", () => {
    const { width, height } = pixelsOf(bytes)
    for (const file of [bytes, withMetadata(bytes)]) expect(wholeImage(file)).toMatchObject({ width, height, extension })
  })

  test("isn't whole when cut anywhere, or when its end was never written", () => {
    const tagged = withMetadata(bytes).subarray(0, -SECRET.length)
    const anywhere = fc.oneof(fc.nat(700), fc.nat(tagged.length - 5))
    fc.assert(
      fc.property(anywhere, (length) => {
        expect(wholeImage(tagged.subarray(0, length))).toBeNull()
        expect(wholeImage(tagged.slice().fill(0, Math.min(length, tagged.length - 12)))).toBeNull()
      }),
      { seed: 1, examples: [[tagged.length - 1]] },
    )
  })

  test("loses its metadata and nothing else", () => {
    expect(withoutMetadata(bytes)).toBe(bytes)
    expect(Buffer.compare(withoutMetadata(withMetadata(bytes)), bytes)).toBe(0)
    expect(Buffer.from(withoutMetadata(cutShort(withMetadata(bytes)))).includes(SECRET)).toBe(false)
  })

  test("tells its orientation in either byte order, and is upright where that is absent or wrong", () => {
    for (const isLittleEndian of [false, true])
      expect([0, 1, 6, 8, 9].map((tag) => orientationOf(withMetadata(bytes, tag, isLittleEndian)))).toEqual([1, 1, 6, 8, 1])
    expect(orientationOf(bytes)).toBe(1)
  })

  test("never throws or grows, whatever is written over its start", () => {
    const tagged = withMetadata(bytes, 6)
    fc.assert(
      fc.property(fc.nat(900), fc.uint8Array({ maxLength: 6 }), (at, noise) => {
        const spoiled = tagged.slice()
        spoiled.set(noise, at)
        expect(wholeImage(spoiled)?.width).not.toBe(0)
        expect(orientationOf(spoiled)).toBeLessThan(9)
        expect(withoutMetadata(spoiled).length).toBeLessThanOrEqual(spoiled.length)
      }),
      { seed: 1, numRuns: 300 },
    )
  })
})

test("a PNG with a flipped bit among its pixels isn't whole", () => {
  const bytes = own(true).slice()
  bytes[bytes.length >> 1] ^= 4
  expect(wholeImage(bytes)).toBeNull()
})
