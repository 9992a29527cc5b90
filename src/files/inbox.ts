import { getDocumentAsync } from "expo-document-picker"
import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system"
import type { Inbox } from "@/files/contracts"
import { removeIfPresent } from "@/files/fileWriter"

const openHandles: FileHandle[] = []
let isPicking = false

export const inbox: Inbox = {
  pick: async () => {
    // The picker throws at a second tap.
    if (isPicking) return null
    isPicking = true
    // Any type, since a backup that went through a mail or chat app may have lost its own.
    const { assets } = await getDocumentAsync().finally(() => (isPicking = false))
    if (!assets) return null

    const handle = new File(assets[0].uri).open(FileMode.ReadOnly)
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
    removeIfPresent(new Directory(Paths.cache, "DocumentPicker"))
  },
}
