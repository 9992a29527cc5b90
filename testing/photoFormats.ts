import { crc32 } from "node:zlib"

/** A big-endian TIFF structure whose tags each hold one short number. EXIF is one too. */
const tiffWith = (tags) => {
  const tiff = Buffer.alloc(14 + 12 * tags.length)
  tiff.set([0x4d, 0x4d, 0, 42, 0, 0, 0, 8, 0, tags.length])
  tags.forEach(([tag, value], index) => tiff.set([tag >> 8, tag & 0xff, 0, 3, 0, 0, 0, 1, 0, value], 10 + 12 * index))
  return tiff
}

const exifWith = (orientation) => tiffWith([[0x112, orientation]])

/** The header of a TIFF of 20 by 10 pixels. */
export const SMALL_TIFF = Buffer.concat([
  tiffWith([
    [0x100, 20],
    [0x101, 10],
    [0x102, 8],
  ]),
  Buffer.alloc(200),
])

const riffChunk = (name, content) => {
  const header = Buffer.from(`${name}size`)
  header.writeUInt32LE(content.length, 4)
  return Buffer.concat([header, content, Buffer.alloc(content.length % 2)])
}

export const webpWithOrientation = (webp, { width, height }, orientation) => {
  const isExtended = webp.toString("latin1", 12, 16) === "VP8X"
  const features = Buffer.alloc(10)
  features[0] = (isExtended ? webp[20] : 0) | 0x08
  features.writeUIntLE(width - 1, 4, 3)
  features.writeUIntLE(height - 1, 7, 3)
  const chunks = [riffChunk("VP8X", features), webp.subarray(isExtended ? 30 : 12), riffChunk("EXIF", exifWith(orientation))]
  return riffChunk("RIFF", Buffer.concat([Buffer.from("WEBP"), ...chunks]))
}

export const pngWithOrientation = (png, orientation) => {
  const named = Buffer.concat([Buffer.from("eXIf"), exifWith(orientation)])
  const chunk = Buffer.concat([Buffer.alloc(4), named, Buffer.alloc(4)])
  chunk.writeUInt32BE(named.length - 4)
  chunk.writeUInt32BE(crc32(named), chunk.length - 4)
  return Buffer.concat([png.subarray(0, 33), chunk, png.subarray(33)])
}
