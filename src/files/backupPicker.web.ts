import { getDocumentAsync } from "expo-document-picker"
import type { BackupPicker } from "@/files/contracts"

export const backupPicker: BackupPicker = {
  pick: async () => {
    // With base64 the picker would read the whole file into memory.
    const { assets } = await getDocumentAsync({ base64: false })
    const file = assets?.[0]?.file
    if (!file) return null
    URL.revokeObjectURL(assets[0].uri)
    return {
      size: file.size,
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    }
  },

  // An export is a download here, so the screens offer no folder.
  pickFolder: async () => null,

  // The browser reads the file where it is, and makes no copy.
  clear: async () => undefined,
}
