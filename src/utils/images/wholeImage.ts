import type { EncodedImage, Size } from "@/types"
import { crc32 } from "@/utils/crc32"
import { layoutOf, viewOf, type ImagePart } from "@/utils/images/imageParts"

const JPEG_FRAMES = ["c0", "c1", "c2"]

const matchesChecksum = (bytes: Uint8Array, { start, end }: ImagePart): boolean =>
  crc32(bytes.subarray(start + 4, end - 4)) === viewOf(bytes).getUint32(end - 4)

const sizeIn = (view: DataView, { type, contentStart: at, end }: ImagePart): Size | null => {
  if (at + 8 > end) return null
  if (type === "IHDR") return { width: view.getUint32(at), height: view.getUint32(at + 4) }
  return JPEG_FRAMES.includes(type) ? { width: view.getUint16(at + 3), height: view.getUint16(at + 1) } : null
}

/**
 * A JPEG or PNG file with its type and pixel size, learned without decoding it. Null for anything else, and for one that
 * is cut short or, as a PNG, fails its checksum, which a decoder would draw as far as it goes without a word.
 */
export const wholeImage = (bytes: Uint8Array | null): EncodedImage | null => {
  const layout = bytes && layoutOf(bytes)
  if (!layout?.isWhole || !bytes) return null
  const view = viewOf(bytes)
  if (layout.parts.some((part) => part.type === "IDAT" && !matchesChecksum(bytes, part))) return null
  const size = layout.parts.map((part) => sizeIn(view, part)).find(Boolean)
  return size && size.width > 0 && size.height > 0 ? { ...size, bytes, extension: layout.extension } : null
}
