import "@/backup/globalBuffer"
import JSZip from "jszip"
import { crc32 } from "@/utils/crc32"
import { LIMITS } from "@/backup/limits"
import { joinBytes } from "@/utils/bytes"
import { PlainError } from "@/utils/failures"

export interface FileToZip {
  path: string
  /** Called once, when the files before it have been written. */
  load: () => Promise<Uint8Array>
}

export type ByteSink = (bytes: Uint8Array) => Promise<void>

// The stage that jszip puts behind a stream. Its version is pinned.
interface InputStage {
  push: (chunk: { data: Uint8Array; meta: object }) => void
  end: () => void
  withStreamInfo: (key: string, value: unknown) => InputStage
}

/** Adds a stored entry, whose bytes are asked for when jszip reaches it. */
const addLazily = (zip: JSZip, path: string, onTurn: (supply: (bytes: Uint8Array) => void) => void): void => {
  const supply = (data: Uint8Array): void => {
    stage.withStreamInfo("crc32", crc32(data))
    stage.withStreamInfo("compressedSize", data.length).withStreamInfo("uncompressedSize", data.length)
    stage.push({ data, meta: {} })
    stage.end()
  }
  const stream = { on: () => stream, pause: () => undefined, resume: () => onTurn(supply) }
  zip.file(path, stream as never, { createFolders: false })

  // This skips jszip's own checksum stage, which takes several times as long as ours without a JIT.
  const entry = zip.files[path] as unknown as { _data: InputStage; _compressWorker: (method: unknown) => InputStage }
  const stage = entry._data
  entry._compressWorker = (method) => stage.withStreamInfo("compression", method)
}

/** Streams a zip to the sink, with one file in memory at a time. */
export const writeZip = (files: FileToZip[], sink: ByteSink): Promise<void> =>
  new Promise((resolve, reject) => {
    const unwritten: Uint8Array[] = []
    let length = 0
    const flush = async (): Promise<void> => {
      const bytes = joinBytes(unwritten.splice(0))
      length += bytes.length
      // jszip would go on, and write an archive that nothing can read.
      if (length > LIMITS.totalBytes) throw new PlainError("The archive would be larger than 4 GiB.")
      if (bytes.length > 0) await sink(bytes)
    }

    const zip = new JSZip()
    for (const { path, load } of files) addLazily(zip, path, (supply) => void flush().then(load).then(supply).catch(reject))
    zip
      .generateInternalStream({ type: "uint8array", compression: "STORE" })
      .on("data", (chunk) => unwritten.push(chunk))
      .on("error", reject)
      .on("end", () => void flush().then(resolve, reject))
      .resume()
  })
