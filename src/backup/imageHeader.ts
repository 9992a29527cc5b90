import type { EncodedImage, Size } from "@/types"

const PNG_START = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0, 0, 0, 13, 0x49, 0x48, 0x44, 0x52]
const JPEG_START = [0xff, 0xd8]
const JPEG_FRAME_MARKERS = [0xc0, 0xc1, 0xc2]
const JPEG_SCAN_MARKER = 0xda

const pngSize = (view: DataView): Size | null =>
  view.byteLength < 24 ? null : { width: view.getUint32(16), height: view.getUint32(20) }

const jpegSize = (view: DataView): Size | null => {
  let at = JPEG_START.length
  while (at + 9 <= view.byteLength && view.getUint8(at) === 0xff) {
    const marker = view.getUint8(at + 1)
    if (JPEG_FRAME_MARKERS.includes(marker)) return { width: view.getUint16(at + 7), height: view.getUint16(at + 5) }
    if (marker === JPEG_SCAN_MARKER) return null
    // A marker may be padded with further 0xff bytes.
    at += marker === 0xff ? 1 : 2 + view.getUint16(at + 2)
  }
  return null
}

/** A file's type and pixel size, learned without decoding it. Null where it is neither a JPEG nor a PNG. */
export const identifyImage = (bytes: Uint8Array): EncodedImage | null => {
  const startsWith = (start: number[]): boolean => start.every((byte, at) => bytes[at] === byte)
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  const isPng = startsWith(PNG_START)
  const size = isPng ? pngSize(view) : startsWith(JPEG_START) ? jpegSize(view) : null
  return size && size.width > 0 && size.height > 0 ? { ...size, bytes, extension: isPng ? "png" : "jpg" } : null
}
