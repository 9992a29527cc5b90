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

/** An archive's end record, and what it says of the directory. */
export interface DirectoryPlace {
  start: number
  length: number
  /** Where the record lies in the tail. A sound directory ends there. */
  end: number
}

export const STORED = 0

const SIGNATURE_START = 0x50
const ENTRY_SIGNATURE = 0x02014b50
const END_SIGNATURE = 0x06054b50
const ZIP64_END_SIGNATURE = 0x06064b50
const ENTRY_BYTES = 46
const END_BYTES = 22
// With its locator.
const ZIP64_END_BYTES = 76
const ZIP64_FIELD = 1
const IN_ZIP64_FIELD = 0xffffffff

// Some tools write Zip64 for any archive. Ours are under 4 GiB, so the low half of each of its figures is enough.

/** A comment or other bytes may follow the end record. Null where there is none: that archive was cut short. */
export const findDirectory = (tail: Uint8Array): DirectoryPlace | null => {
  const view = viewOf(tail)
  let end = tail.length - END_BYTES
  while (end >= 0 && view.getUint32(end, true) !== END_SIGNATURE) end = tail.subarray(0, end).lastIndexOf(SIGNATURE_START)
  if (end < 0) return null

  const zip64 = end - ZIP64_END_BYTES
  return zip64 >= 0 && view.getUint32(zip64, true) === ZIP64_END_SIGNATURE
    ? { start: view.getUint32(zip64 + 48, true), length: view.getUint32(zip64 + 40, true), end: zip64 }
    : { start: view.getUint32(end + 16, true), length: view.getUint32(end + 12, true), end }
}

/** Each figure that the entry leaves to its Zip64 field comes from there, in order. */
const withZip64 = (figures: number[], extraFields: Uint8Array): number[] => {
  const view = viewOf(extraFields)
  let at = 0
  while (at + 4 <= view.byteLength && view.getUint16(at, true) !== ZIP64_FIELD) at += 4 + view.getUint16(at + 2, true)
  return figures.map((figure) => {
    if (figure !== IN_ZIP64_FIELD || at + 8 > view.byteLength) return figure
    at += 8
    return view.getUint32(at - 4, true)
  })
}

const readEntry = (record: Uint8Array): DirectoryEntry => {
  const view = viewOf(record)
  const nameEnd = ENTRY_BYTES + view.getUint16(28, true)
  const stated = [24, 20, 42].map((at) => view.getUint32(at, true))
  const [size, compressedSize, start] = stated.includes(IN_ZIP64_FIELD) ? withZip64(stated, record.subarray(nameEnd)) : stated
  const compressionMethod = view.getUint16(10, true)
  // A stored file states its size twice. Where one is spoiled, it must not get the whole backup refused as too large.
  const storedSize = Math.min(size, compressedSize)
  return {
    name: new TextDecoder().decode(record.subarray(ENTRY_BYTES, nameEnd)),
    encrypted: (record[8] & 1) === 1,
    compressionMethod,
    crc32: view.getUint32(16, true),
    start,
    ...(compressionMethod === STORED ? { size: storedSize, compressedSize: storedSize } : { size, compressedSize }),
  }
}

/** Each entry is found by its own signature, so one that is spoiled hides no other. */
export const entriesIn = (directory: Uint8Array): DirectoryEntry[] => {
  const view = viewOf(directory)
  const starts: number[] = []
  let at = directory.indexOf(SIGNATURE_START)
  while (at !== -1 && at + ENTRY_BYTES < directory.length) {
    const isEntry = view.getUint32(at, true) === ENTRY_SIGNATURE
    if (isEntry) starts.push(at)
    at = directory.indexOf(SIGNATURE_START, at + (isEntry ? ENTRY_BYTES : 1))
  }
  return starts.map((start, index) => readEntry(directory.subarray(start, starts[index + 1])))
}
