import { Directory, File, Paths } from "expo-file-system"
import { getFreeDiskStorageAsync } from "expo-file-system/legacy"
import type { Disk, Folder } from "@/files/contracts"
import { removeIfPresent, writeFile } from "@/files/fileWriter"

const openFolder = async (folderName: string): Promise<Folder> => {
  const directory = new Directory(Paths.document, folderName)
  directory.create({ idempotent: true })
  const directoryUri = directory.uri.replace(/\/?$/, "/")
  return {
    write: async (name, bytes) => writeFile(new File(directory, name), bytes),
    read: async (name) => {
      const file = new File(directory, name)
      return file.exists ? file.bytes() : null
    },
    size: async (name) => {
      const file = new File(directory, name)
      return file.exists ? file.size : null
    },
    remove: async (name) => removeIfPresent(new File(directory, name)),
    list: async () => directory.list().map((entry) => entry.name),
    // Tiles ask while scrolling, so this makes no native call.
    locate: (name) => directoryUri + name,
  }
}

export const disk: Disk = {
  claim: async () => undefined,
  folder: openFolder,
  // Not Paths.availableDiskSpace, which on iOS leaves out what the system would free for the app.
  freeBytes: getFreeDiskStorageAsync,
}
