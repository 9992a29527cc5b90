import { getDocumentAsync } from "expo-document-picker"
import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system"
import { Platform } from "react-native"
import type { BackupPicker } from "@/files/contracts"
import { removeIfPresent } from "@/files/fileWriter"

const openHandles: FileHandle[] = []
let isPicking = false

const folder = (): Directory => new Directory(Paths.cache, "inbox")

// The picker's own copying would freeze Android's main thread, and on iOS be a second copy.
const pickIntoCache = async (): Promise<File | null> => {
  // Any type, since a backup that went through a mail or chat app may have lost its own.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false })
  if (!assets) return null
  folder().create({ idempotent: true })
  const copy = new File(folder(), "backup")
  const picked = new File(assets[0].uri)
  // iOS hands over a copy that is the app's to take. Android hands over the person's own file.
  await (Platform.OS === "ios" ? picked.move(copy, { overwrite: true }) : picked.copy(copy, { overwrite: true }))
  return copy
}

export const backupPicker: BackupPicker = {
  pick: async () => {
    // The picker throws at a second tap.
    if (isPicking) return null
    isPicking = true
    const copy = await pickIntoCache().finally(() => (isPicking = false))
    if (!copy) return null

    const handle = copy.open(FileMode.ReadOnly)
    openHandles.push(handle)
    return {
      size: handle.size ?? 0,
      read: async (offset, length) => {
        handle.offset = offset
        return handle.readBytes(length)
      },
    }
  },

  clear: async () => {
    openHandles.splice(0).forEach((handle) => handle.close())
    removeIfPresent(folder())
  },
}
