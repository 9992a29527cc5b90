import { getDocumentAsync } from "expo-document-picker"
import { Directory, File, FileMode, Paths } from "expo-file-system"
import { copyAsync } from "expo-file-system/legacy"
import { Platform } from "react-native"
import type { BackupPicker, PickedFolder } from "@/files/contracts"
import { removeIfPresent } from "@/files/fileWriter"
import { PlainError } from "@/utils/failures"

const COPY_STEP_BYTES = 2 ** 22

const cacheFolder = (): Directory => new Directory(Paths.cache, "inbox")

const readPart = (file: File, offset: number, length: number): Uint8Array => {
  const handle = file.open(FileMode.ReadOnly)
  try {
    handle.offset = offset
    return handle.readBytes(length)
  } finally {
    handle.close()
  }
}

const bringInto = async (copy: File, uri: string): Promise<void> => {
  // iOS hands over a copy that is the app's to take. Android hands over the person's own file.
  if (Platform.OS === "ios") return new File(uri).move(copy, { overwrite: true })
  await new File(uri).copy(copy, { overwrite: true })
  // That takes as many bytes as the provider reports, and one that streams reports none. The older call reads to the end.
  if (copy.size === 0) await copyAsync({ from: uri, to: copy.uri })
}

// Not File.copy, which fails at a name that is taken or deletes that file first. createFile has Android number the name.
const savingInto =
  (directory: Directory): PickedFolder =>
  async ({ name, uri }, progress) => {
    const source = new File(uri)
    const target = directory.createFile(name, "application/zip")
    try {
      for (let offset = 0; offset < source.size; offset += COPY_STEP_BYTES) {
        await progress(offset / source.size)
        target.write(readPart(source, offset, COPY_STEP_BYTES), { append: true })
      }
      if (target.size !== source.size) throw new PlainError("The folder didn't take the whole file. Choose another.")
    } catch (error) {
      removeIfPresent(target)
      throw error
    }
  }

export const backupPicker: BackupPicker = {
  pick: async () => {
    // Any type, since a backup that went through a mail or chat app may have lost its own.
    // The picker's own copying would freeze Android's main thread, and on iOS be a second copy.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false })
    if (!assets) return null
    cacheFolder().create({ idempotent: true })
    const copy = new File(cacheFolder(), "backup")
    await bringInto(copy, assets[0].uri)
    return { size: copy.size, read: async (offset, length) => readPart(copy, offset, length) }
  },

  pickFolder: () =>
    Directory.pickDirectoryAsync().then(savingInto, (error: { code?: string }) =>
      error.code === "ERR_PICKER_CANCELLED" ? null : Promise.reject(error),
    ),

  clear: async () => removeIfPresent(cacheFolder()),
}
