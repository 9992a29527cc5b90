import type { ImageExtension } from "@/types"

/** A JPEG's segment or a PNG's chunk. */
export interface ImagePart {
  /** A JPEG's marker in hex, such as "e1", or a PNG's chunk type. */
  type: string
  start: number
  /** Where its content starts, after the type and the length. */
  contentStart: number
  end: number
}

export interface ImageLayout {
  extension: ImageExtension
  /** Those that are there in full. */
  parts: ImagePart[]
  /** The parts reach the end marker. Whatever follows that isn't part of the picture. */
  isWhole: boolean
}

const PNG_START = "\x89PNG\r\n\x1a\n"
const JPEG_START = "\xff\xd8"
const JPEG_END = 0xd9
const JPEG_SCAN = 0xda

export const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)

export const lettersAt = (bytes: Uint8Array, at: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + length))

const pngLayout = (bytes: Uint8Array): ImageLayout => {
  const view = viewOf(bytes)
  const parts: ImagePart[] = []
  let start = PNG_START.length
  while (start + 12 <= bytes.length) {
    const end = start + 12 + view.getUint32(start)
    const type = lettersAt(bytes, start + 4, 4)
    if (end > bytes.length || !/^[a-z]{4}$/i.test(type)) break
    parts.push({ type, start, contentStart: start + 8, end })
    if (type === "IEND") return { extension: "png", parts, isWhole: parts.some((part) => part.type === "IDAT") }
    start = end
  }
  return { extension: "png", parts, isWhole: false }
}

/** Compressed pixels have no stated length. In them 0xff is followed by 0, or is a restart marker. */
const nextMarker = (bytes: Uint8Array, from: number): number => {
  for (let at = bytes.indexOf(0xff, from); at !== -1; at = bytes.indexOf(0xff, at + 1)) {
    const next = bytes[at + 1]
    if (next >= 0xc0 && next !== 0xff && (next < 0xd0 || next > 0xd7)) return at
  }
  return bytes.length
}

const jpegLayout = (bytes: Uint8Array): ImageLayout => {
  const parts: ImagePart[] = []
  let start = nextMarker(bytes, JPEG_START.length)
  while (start < bytes.length) {
    const marker = bytes[start + 1]
    const length = marker === JPEG_END ? 0 : bytes[start + 2] * 0x100 + bytes[start + 3]
    const statedEnd = start + 2 + length
    if (!(statedEnd <= bytes.length)) break
    // Decoders pass over padding between segments, so it counts with the segment before it.
    const end = marker === JPEG_END ? statedEnd : nextMarker(bytes, statedEnd)
    parts.push({ type: marker.toString(16), start, contentStart: start + 4, end })
    if (marker === JPEG_END)
      return { extension: "jpg", parts, isWhole: parts.some((part) => bytes[part.start + 1] === JPEG_SCAN) }
    start = end
  }
  return { extension: "jpg", parts, isWhole: false }
}

/** How a file is built, learned without decoding it. Null where it is neither a JPEG nor a PNG. */
export const layoutOf = (bytes: Uint8Array): ImageLayout | null => {
  const start = lettersAt(bytes, 0, PNG_START.length)
  if (start === PNG_START) return pngLayout(bytes)
  return start.startsWith(JPEG_START) ? jpegLayout(bytes) : null
}
