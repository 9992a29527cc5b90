import { viewOf } from "@/utils/images/imageParts"

/** What it takes to read one file of an archive. */
export interface DirectoryEntry {
  name: string
  encrypted: boolean
  compressionMethod: number
  crc32: number
  compressedSize: number
  size: number
  start: number
}

const ENTRY_SIGNATURE = 0x02014b50
const END_SIGNATURE = 0x06054b50
const ENTRY_BYTES = 46
const END_BYTES = 22
export const STORED = 0

/**
 * The entries that can be made out in the last part of an archive whose directory is damaged. Each is found by its own
 * signature, so one that is spoiled hides no other. None where the end record is missing: that archive was cut short.
 */
export const salvageDirectory = (tail: Uint8Array): DirectoryEntry[] => {
  const view = viewOf(tail)
  if (tail.length < END_BYTES || view.getUint32(tail.length - END_BYTES, true) !== END_SIGNATURE) return []

  const entries: DirectoryEntry[] = []
  for (let at = tail.indexOf(0x50); at !== -1 && at + ENTRY_BYTES < tail.length; at = tail.indexOf(0x50, at + 1)) {
    if (view.getUint32(at, true) !== ENTRY_SIGNATURE) continue
    const entry = {
      name: new TextDecoder().decode(tail.subarray(at + ENTRY_BYTES, at + ENTRY_BYTES + view.getUint16(at + 28, true))),
      encrypted: (tail[at + 8] & 1) === 1,
      compressionMethod: view.getUint16(at + 10, true),
      crc32: view.getUint32(at + 16, true),
      compressedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      start: view.getUint32(at + 42, true),
    }
    if (entry.compressionMethod !== STORED || entry.size === entry.compressedSize) entries.push(entry)
  }
  return entries
}
