import type { ShareFolder } from "@/files/contracts"
import { nullIfMissing, openOriginFolder } from "@/files/originFiles.web"

// Browsers drop downloads that start in a burst.
const PAUSE_BETWEEN_DOWNLOADS_MS = 150

const download: ShareFolder["share"] = async (files) => {
  for (const { name, uri } of files) {
    Object.assign(document.createElement("a"), { href: uri, download: name }).click()
    await new Promise((resolve) => setTimeout(resolve, PAUSE_BETWEEN_DOWNLOADS_MS))
  }
  return "saved"
}

export const createShareFolder = (folderName: string): ShareFolder => {
  const addresses: string[] = []
  return {
    create: async (name) => {
      const directory = await openOriginFolder(folderName)
      const handle = await directory.getFileHandle(name, { create: true })
      const stream = await handle.createWritable()
      return {
        write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
        finish: async () => {
          await stream.close()
          const uri = URL.createObjectURL(await handle.getFile())
          addresses.push(uri)
          return { name, uri }
        },
        abandon: async () => {
          await stream.abort()
          await nullIfMissing(directory.removeEntry(name))
        },
      }
    },
    share: download,
    clear: async () => {
      addresses.splice(0).forEach((address) => URL.revokeObjectURL(address))
      await nullIfMissing((await navigator.storage.getDirectory()).removeEntry(folderName, { recursive: true }))
    },
  }
}
