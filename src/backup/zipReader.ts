import { Inflate } from "pako/lib/inflate"
import { crc32 } from "@/utils/crc32"
import { quoted, Refusal } from "@/backup/refusal"
import { entriesIn, findDirectory, STORED, type DirectoryEntry } from "@/backup/zipDirectory"

/** A file that can be read in pieces, in any order. */
export interface ByteSource {
  size: number
  read: (offset: number, length: number) => Promise<Uint8Array>
}

export interface ZippedFile {
  path: string
  /** Unpacked, as the archive states it. `read` gives exactly this many bytes, with the stated checksum, or refuses. */
  size: number
  read: () => Promise<Uint8Array>
}

const DEFLATED = 8
const LOCAL_HEADER_BYTES = 30

// More than any entry or directory within the limits needs.
const LONGEST_READ = 2 ** 26
// The directory of the largest backup fits in this.
const TAIL_BYTES = 2 ** 23

const readExactly = async (source: ByteSource, offset: number, length: number): Promise<Uint8Array> => {
  if (length > LONGEST_READ || offset + length > source.size)
    throw new Refusal("The file is damaged: its list of contents is wrong.")
  return source.read(offset, length)
}

const inflate = (packed: Uint8Array, { name, size }: DirectoryEntry): Uint8Array | null => {
  const bytes = new Uint8Array(size)
  let filled = 0
  const inflater = new Inflate({ raw: true })
  inflater.onData = (chunk) => {
    if (filled + chunk.length > size) throw new Refusal(`${quoted(name)} unpacks to more than its stated size.`)
    bytes.set(chunk, filled)
    filled += chunk.length
  }
  return inflater.push(packed, true) && filled === size ? bytes : null
}

const readEntry = async (source: ByteSource, entry: DirectoryEntry): Promise<Uint8Array> => {
  if (entry.encrypted) throw new Refusal("The file is protected by a password. Unzip it, and zip it again without one.")
  if (![STORED, DEFLATED].includes(entry.compressionMethod))
    throw new Refusal("The file is compressed in a way that can't be read. Unzip it, and zip it again with Deflate.")

  const { crc32: statedCrc, start } = entry
  const header = await readExactly(source, start, LOCAL_HEADER_BYTES)
  const nameAndExtraBytes = header[26] + header[28] + (header[27] + header[29]) * 0x100
  const packed = await readExactly(source, start + LOCAL_HEADER_BYTES + nameAndExtraBytes, entry.compressedSize)
  const bytes = entry.compressionMethod === DEFLATED ? inflate(packed, entry) : packed
  if (!bytes || crc32(bytes) !== statedCrc) throw new Refusal(`${quoted(entry.name)} is damaged.`)
  return bytes
}

/** Where the end record's figures don't add up, the entries are sought in all of the archive's tail. */
const readDirectory = async (source: ByteSource): Promise<DirectoryEntry[]> => {
  const tailStart = Math.max(0, source.size - TAIL_BYTES)
  const tail = await source.read(tailStart, source.size - tailStart)
  const place = findDirectory(tail)
  if (place && place.start + place.length === tailStart + place.end)
    return entriesIn(await readExactly(source, place.start, place.length))

  const entries = place ? entriesIn(tail) : []
  if (entries.length > 0) return entries
  const startsAsZip = String.fromCharCode(...(await source.read(0, Math.min(2, source.size)))) === "PK"
  throw new Refusal(startsAsZip ? "The file is damaged or was cut short." : "The file isn't a zip archive.")
}

/** Reads only the archive's directory. */
export const listZip = async (source: ByteSource): Promise<ZippedFile[]> => {
  const entries = await readDirectory(source)
  return entries.map((entry) => ({
    // Some Windows tools write backslashes.
    path: entry.name.replace(/\\/g, "/"),
    size: entry.size,
    read: () => readEntry(source, entry),
  }))
}
