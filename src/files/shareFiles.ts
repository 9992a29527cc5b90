import { isRunningInExpoGo } from "expo"
import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import type { ShareFolder } from "@/files/contracts"
import { removeIfPresent, startFile } from "@/files/fileWriter"

const share: ShareFolder["share"] = async (files, mimeType) => {
  // expo-sharing takes one file. react-native-share takes several, but throws on import in Expo Go.
  if (files.length === 1 || isRunningInExpoGo()) {
    for (const { uri } of files) await shareAsync(uri, { mimeType })
    return "unknown"
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { default: Share }: typeof import("react-native-share") = require("react-native-share")
  await Share.open({ urls: files.map(({ uri }) => uri), type: mimeType, failOnCancel: false })
  return "unknown"
}

export const createShareFolder = (folderName: string): ShareFolder => {
  // react-native-share reads only from the cache.
  const directory = new Directory(Paths.cache, folderName)
  return {
    create: async (name) => {
      const file = new File(directory, name)
      const writer = startFile(file)
      return {
        write: async (bytes) => writer.write(bytes),
        finish: async () => {
          writer.close()
          return { name, uri: file.uri }
        },
        abandon: async () => {
          writer.close()
          removeIfPresent(file)
        },
      }
    },
    share,
    clear: async () => removeIfPresent(directory),
  }
}
