import { getDocumentAsync } from "expo-document-picker"
import type { NewPhotos } from "@/reducers/photoThunks"

export const PICKER_COPIES_FIRST: boolean = false

// Not expo-image-picker: in a browser it loads every photo at once, and one file with the wrong name fails the whole pick.
export const pickPhotos = async (most: number): Promise<NewPhotos["files"]> => {
  const { assets } = await getDocumentAsync({ type: "image/*", multiple: most > 1, base64: false })
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, fileName: name, fileSize: size }))
}

export const isLibraryRestricted = async (): Promise<boolean> => false
