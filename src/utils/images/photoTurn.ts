import { orientationInExif, orientationOf, UPRIGHT, withoutMetadata } from "@/utils/images/imageMetadata"
import { lettersAt, viewOf } from "@/utils/images/imageParts"

/** Mirrored from left to right first, then turned clockwise. */
export interface Turn {
  isMirrored: boolean
  quarterTurns: number
}

// By EXIF orientation, from 1 to 8.
const QUARTER_TURNS = [0, 0, 2, 2, 3, 1, 1, 3]
const MIRRORED = [2, 4, 5, 7]

const WEBP_CHUNKS_AT = 12
const WEBP_FLAGS_AT = 20
const WEBP_HAS_EXIF = 0x08

const turnFor = (orientation: number): Turn => ({
  isMirrored: MIRRORED.includes(orientation),
  quarterTurns: QUARTER_TURNS[orientation - 1],
})

const fromWebp = (file: Uint8Array): [Uint8Array, number] => {
  for (let at = WEBP_CHUNKS_AT; at + 8 <= file.length;) {
    const end = at + 8 + viewOf(file).getUint32(at + 4, true)
    const orientation = lettersAt(file, at, 4) === "EXIF" ? orientationInExif(file.subarray(at + 8, end)) : UPRIGHT
    if (orientation !== UPRIGHT) {
      // Decoders pass over a chunk whose name they don't know.
      const bytes = file.slice().fill("X".charCodeAt(0), at, at + 4)
      bytes[WEBP_FLAGS_AT] &= ~WEBP_HAS_EXIF
      return [bytes, orientation]
    }
    at = end + (end % 2)
  }
  return [file, UPRIGHT]
}

const fromPng = (file: Uint8Array): [Uint8Array, number] => {
  const orientation = orientationOf(file)
  return [orientation === UPRIGHT ? file : withoutMetadata(file), orientation]
}

/**
 * Every decoder follows a JPEG's orientation, but only some a WebP's or a PNG's. So that is taken out of the file, for the
 * caller to apply. Where there is none, `bytes` is the same array.
 */
export const takeOutTurn = (file: Uint8Array): { bytes: Uint8Array; turn: Turn } => {
  const takeOut = lettersAt(file, 8, 4) === "WEBP" ? fromWebp : lettersAt(file, 1, 3) === "PNG" && fromPng
  const [bytes, orientation] = takeOut ? takeOut(file) : [file, UPRIGHT]
  return { bytes, turn: turnFor(orientation) }
}
