import { FileMode, type File } from "expo-file-system"
import { NOT_ENOUGH_SPACE, PlainError } from "@/utils/failures"

export interface FileWriter {
  write: (bytes: Uint8Array) => void
  close: () => void
}

/** Writes through a handle and checks the size, since Android's File.write() ignores how much was written. */
export const startFile = (file: File): FileWriter => {
  file.create({ intermediates: true, overwrite: true })
  const handle = file.open(FileMode.WriteOnly)
  let expectedSize = 0
  return {
    write: (bytes) => {
      handle.writeBytes(bytes)
      expectedSize += bytes.length
      if (handle.size !== expectedSize) throw new PlainError(NOT_ENOUGH_SPACE)
    },
    close: () => handle.close(),
  }
}

export const writeFile = (file: File, bytes: Uint8Array): void => {
  const writer = startFile(file)
  try {
    writer.write(bytes)
  } finally {
    writer.close()
  }
}

export const removeIfPresent = (entry: { exists: boolean; delete: () => void }): void => {
  if (entry.exists) entry.delete()
}
