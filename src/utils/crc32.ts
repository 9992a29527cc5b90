// Zip's and PNG's checksum, four bytes to a step. Without a JIT the usual loop over bytes is most of a backup's time.
const POLYNOMIAL = 0xedb88320

const afterByte = new Int32Array(256).map((_, byte) => {
  let crc = byte
  for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? POLYNOMIAL : 0)
  return crc
})

const addBytes = (start: number, bytes: Uint8Array): number =>
  bytes.reduce((crc, byte) => (crc >>> 8) ^ afterByte[(crc ^ byte) & 0xff], start)

const shiftByte = (crc: number): number => (crc >>> 8) ^ afterByte[crc & 0xff]

// What each half of a word adds to the checksum once the whole word has been shifted out.
const afterHighHalf = new Int32Array(0x10000).map((_, half) => shiftByte(shiftByte(half)))
const afterLowHalf = afterHighHalf.map((crc) => (crc >>> 16) ^ afterHighHalf[crc & 0xffff])

const BYTES_PER_TURN = 16

/** Words are read little-endian, as every phone and browser stores them. */
export const crc32 = (bytes: Uint8Array): number => {
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes)
  const wordCount = (aligned.length - (aligned.length % BYTES_PER_TURN)) / 4
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, wordCount)
  // An interpreter reaches local variables sooner than the module's.
  const low = afterLowHalf
  const high = afterHighHalf
  let crc = -1
  for (let at = 0; at < wordCount; at += 4) {
    crc ^= words[at]
    crc = low[crc & 0xffff] ^ high[crc >>> 16] ^ words[at + 1]
    crc = low[crc & 0xffff] ^ high[crc >>> 16] ^ words[at + 2]
    crc = low[crc & 0xffff] ^ high[crc >>> 16] ^ words[at + 3]
    crc = low[crc & 0xffff] ^ high[crc >>> 16]
  }
  return ~addBytes(crc, aligned.subarray(wordCount * 4)) >>> 0
}
