import { joinBytes } from "@/utils/bytes"
import { layoutOf, lettersAt, viewOf, type ImagePart } from "@/utils/images/imageParts"

// Lists of what stays, since any other part may hold a position: the pixels, and what says how to show them.
const PNG_CHUNKS = "IHDR PLTE IDAT IEND tRNS cHRM gAMA iCCP sBIT sRGB cICP mDCV cLLI bKGD hIST pHYs".split(" ")
const JPEG_EXTENSIONS: Record<string, string> = { e0: "JFIF\0", e2: "ICC_PROFILE\0", ee: "Adobe" }
const JPEG_EXTENSION_OR_COMMENT = /^(e.|fe)$/

const EXIF_LABEL = "Exif\0\0"
const ORIENTATION_TAG = 0x0112
export const UPRIGHT = 1

const isLabelled = (bytes: Uint8Array, { contentStart }: ImagePart, label: string | undefined): boolean =>
  label !== undefined && lettersAt(bytes, contentStart, label.length) === label

/** Without EXIF, XMP, text and whatever follows the picture. The colour profile stays. The same array where there is none. */
export const withoutMetadata = (bytes: Uint8Array): Uint8Array => {
  const layout = layoutOf(bytes)
  if (!layout || layout.parts.length === 0) return bytes
  const { extension, parts } = layout
  const kept = parts.filter((part) =>
    extension === "png"
      ? PNG_CHUNKS.includes(part.type)
      : !JPEG_EXTENSION_OR_COMMENT.test(part.type) || isLabelled(bytes, part, JPEG_EXTENSIONS[part.type]),
  )
  const end = parts[parts.length - 1].end
  // In a damaged file, what can't be told apart may still be drawn.
  const rest = bytes.subarray(layout.isWhole ? bytes.length : end)
  if (kept.length === parts.length && end + rest.length === bytes.length) return bytes
  return joinBytes([bytes.subarray(0, parts[0].start), ...kept.map((part) => bytes.subarray(part.start, part.end)), rest])
}

const orientationInTiff = (tiff: DataView): number => {
  if (tiff.byteLength < 8) return UPRIGHT
  const isLittleEndian = tiff.getUint16(0) === 0x4949
  const directory = tiff.getUint32(4, isLittleEndian)
  const count = directory + 2 <= tiff.byteLength ? tiff.getUint16(directory, isLittleEndian) : 0
  const end = Math.min(directory + 2 + 12 * count, tiff.byteLength)
  for (let at = directory + 2; at + 12 <= end; at += 12)
    if (tiff.getUint16(at, isLittleEndian) === ORIENTATION_TAG) return tiff.getUint16(at + 8, isLittleEndian)
  return UPRIGHT
}

/** EXIF's number, from 1 to 8, for how the pixels must be turned or mirrored. */
export const orientationInExif = (exif: Uint8Array): number => {
  const start = lettersAt(exif, 0, EXIF_LABEL.length) === EXIF_LABEL ? EXIF_LABEL.length : 0
  const orientation = orientationInTiff(viewOf(exif.subarray(start)))
  return orientation >= 1 && orientation <= 8 ? orientation : UPRIGHT
}

export const orientationOf = (bytes: Uint8Array): number => {
  const exif = layoutOf(bytes)?.parts.find(
    (part) => part.type === "eXIf" || (part.type === "e1" && isLabelled(bytes, part, EXIF_LABEL)),
  )
  return exif ? orientationInExif(bytes.subarray(exif.contentStart, exif.end)) : UPRIGHT
}
