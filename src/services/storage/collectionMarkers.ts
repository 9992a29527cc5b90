import type { Disk } from "@/files/contracts"

// The current collection has the highest number that names a file here. An empty file can't be half written.
const MARKER_FOLDER = "shelves"
const FIRST_COLLECTION = 1

export const collectionName = (number: number): string => `bibwall-${number}`

export const currentCollectionNumber = async (disk: Disk): Promise<number> => {
  const names = await (await disk.folder(MARKER_FOLDER)).list()
  return Math.max(FIRST_COLLECTION, ...names.map(Number).filter(Number.isInteger))
}

export const makeCurrent = async (disk: Disk, number: number): Promise<void> => {
  const markers = await disk.folder(MARKER_FOLDER)
  try {
    await markers.write(String(number), new Uint8Array())
  } catch (error) {
    // The file may have been made all the same, and then it counts.
    if ((await markers.size(String(number))) === null) throw error
  }
}
